import {mapValues} from 'es-toolkit';
import {SCHEMAS} from '../api/generated/constants';
import {formatLongDate} from './dates';
import {formatLift, formatTint} from './formatLift';
import {getSetTypeLabel, getVisitTypeLabel, isExtensionSet, isLift} from './setSummary';

/**
 * @typedef {object} FieldDefinition
 * @property {string} label
 * @property {'title' | 'map' | 'lift' | 'glue' | 'notes' | 'details' | 'extras' | 'reaction'} section The Set editor
 *   lays out `details`, and the collapsed `extras`, from this table. A text or integer field there needs no other code.
 * @property {boolean} [isRepeated] Whether Repeat copies the value.
 * @property {(lashSet: {type: string, visitType?: string | null}) => boolean} [appliesTo] By default, every set.
 * @property {boolean} [isMultiline]
 * @property {string} [placeholder]
 * @property {string} [unit]
 * @property {(value: *) => string} [formatValue] By default the value is followed by its `unit`.
 * @property {import('react-native').TextInputProps} [inputProps]
 */

/** @type {Object<string, FieldDefinition>} In the order of Set detail and the client record. */
const DEFINITIONS = {
  date: {label: 'Date', section: 'title', formatValue: formatLongDate},
  styleName: {label: 'Style name', section: 'title', isRepeated: true, placeholder: 'Name the look'},
  type: {label: 'Set type', section: 'title', isRepeated: true, formatValue: getSetTypeLabel},
  visitType: {
    label: 'Visit type',
    section: 'title',
    appliesTo: lashSet => !isLift(lashSet),
    formatValue: getVisitTypeLabel,
  },
  map: {label: 'Lash map', section: 'map', isRepeated: true, appliesTo: isExtensionSet},
  lift: {label: 'Lift', section: 'lift', isRepeated: true, appliesTo: isLift, formatValue: formatLift},
  tint: {label: 'Tint', section: 'lift', isRepeated: true, appliesTo: isLift, formatValue: formatTint},
  glue: {label: 'Glue', section: 'glue', isRepeated: true, placeholder: 'Brand and name'},
  glueBatch: {label: 'Batch', section: 'glue', inputProps: {autoCapitalize: 'characters', autoCorrect: false}},
  durationMin: {label: 'Duration', section: 'details', unit: 'min'},
  retentionPercent: {
    label: 'Retention',
    section: 'details',
    appliesTo: lashSet => isExtensionSet(lashSet) && lashSet.visitType === 'infill',
    unit: '%',
  },
  humidityPercent: {label: 'Humidity', section: 'extras', unit: '%'},
  products: {
    label: 'Products used',
    section: 'details',
    isRepeated: true,
    isMultiline: true,
    placeholder: 'Lashes, primer, pads, tape',
  },
  notes: {label: 'Notes', section: 'notes', isMultiline: true, placeholder: 'What to remember next time'},
  reactionDetails: {label: 'Reaction', section: 'reaction', isMultiline: true},
};

/** Every field of a set: its definition, its `name`, and its `maxLength`, range or `enum` from the API's schema. */
export const LASH_SET_FIELDS = mapValues(DEFINITIONS, (definition, name) => ({
  name,
  appliesTo: () => true,
  ...SCHEMAS.LashSetFields.properties[name],
  ...definition,
}));

/** @param {FieldDefinition['section'][]} sections */
export function listSectionFields(...sections) {
  return Object.values(LASH_SET_FIELDS).filter(field => sections.includes(field.section));
}

/** @returns {string} `value` as it is read, such as "75 min" or "60%". */
export function formatFieldValue({formatValue = String, unit}, value) {
  const separator = unit === '%' ? '' : ' ';
  return unit ? [value, unit].join(separator) : formatValue(value);
}

/**
 * @param {import('../Types').LashSet} lashSet
 * @param {FieldDefinition[]} fields
 * @returns {(FieldDefinition & {value: string})[]} The `fields` that have a value, 0 included, formatted for reading.
 */
export function listFieldValues(lashSet, fields) {
  return fields
    .filter(({name}) => lashSet[name] !== null && lashSet[name] !== undefined)
    .map(field => ({...field, value: formatFieldValue(field, lashSet[field.name])}));
}
