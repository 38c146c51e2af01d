import {mapValues} from 'es-toolkit';
import {REVIEWABLE_FIELDS, SCHEMAS} from '../api/generated/constants';
import {CLIENT_FIELDS} from '../domain/clientFields';
import {formatLongDate} from '../domain/dates';
import {ENTITIES} from '../domain/entities';
import {formatFieldValue, LASH_SET_FIELDS} from '../domain/lashSetFields';
import {strings} from '../strings';

const {patchTests} = strings.clients;

/** @type {Record<string, Record<string, {label: string, format?: (value: *) => string}>>} By entity and field name. */
export const REVIEW_FIELDS = {
  client: {...CLIENT_FIELDS, allergyCheckedDate: {label: strings.sets.allergyCheck.label, format: formatLongDate}},
  lashSet: mapValues(LASH_SET_FIELDS, field => ({label: field.label, format: value => formatFieldValue(field, value)})),
  patchTest: {
    ...mapValues(patchTests.fields, label => ({label})),
    date: {label: patchTests.fields.date, format: formatLongDate},
    result: {label: patchTests.fields.result, format: result => patchTests.results[result]},
  },
  savedMap: {name: {label: strings.lashMap.savedMaps.name}, map: {label: LASH_SET_FIELDS.map.label}},
};

/** @returns {number | undefined} Undefined unless `fieldName` is a free text, whose two versions can be combined. */
export function getCombinedMaxLength(entity, fieldName) {
  const {maxLength} = SCHEMAS[ENTITIES[entity].schemaName].properties[fieldName];
  return REVIEWABLE_FIELDS[entity].includes(fieldName) ? maxLength : undefined;
}

/** Omits a field from a newer release, which stays on the record for a device that can show it. */
export function listSupersededValues(entity, record) {
  return (record.supersededValues ?? []).filter(({field}) => field in REVIEW_FIELDS[entity]);
}

/** @returns {string} `currentText`, followed by the lines of `otherText` that it lacks. */
export function combineTexts(currentText, otherText) {
  const currentLines = currentText.split('\n');
  return [currentText, ...otherText.split('\n').filter(line => !currentLines.includes(line))].join('\n');
}

/**
 * Superseded allergy details keep a client flagged, so a review that keeps them also sets the flag.
 *
 * @returns {import('../Types').Fields} The fields that a review writes to give `fieldName` the value `value`.
 */
export function getReviewedFields(fieldName, value) {
  return fieldName === 'allergyDetails' ? {hasAllergy: true, allergyDetails: value} : {[fieldName]: value};
}
