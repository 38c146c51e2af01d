import {isEqual, pickBy, union} from 'es-toolkit';
import {SCHEMAS} from '../../api/generated/constants';
import {isFlagged} from '../../domain/allergies';
import {CLIENT_FIELDS} from '../../domain/clientFields';
import {isSamePhone} from '../../domain/contactFields';
import {countCodePoints, foldText} from '../../domain/text';

/** @typedef {import('../../Types').Client} Client */

const {properties: CLIENT_PROPERTIES} = SCHEMAS.ClientFields;

/** Both clients' texts are kept. Any field without a rule here holds one value, and the other goes into the notes. */
const TEXT_FIELD_NAMES = ['allergyDetails', 'healthDetails', 'preferences', 'notes'];

const COMBINERS = {
  hasAllergy: (target, source) => target.hasAllergy || isFlagged(source),
  healthConditions: (target, source) =>
    source.healthConditions ? union(target.healthConditions ?? [], source.healthConditions) : target.healthConditions,
  // A refusal on either record stands.
  hasPhotoConsent: (target, source) =>
    source.hasPhotoConsent === false ? false : (target.hasPhotoConsent ?? source.hasPhotoConsent),
  allergyCheckedDate: (target, source) => target.allergyCheckedDate ?? source.allergyCheckedDate,
  isArchived: (target, source) => target.isArchived && Boolean(source.isArchived),
};

const SINGLE_FIELD_NAMES = Object.keys(CLIENT_PROPERTIES).filter(
  name => !TEXT_FIELD_NAMES.includes(name) && !(name in COMBINERS),
);

function isSameValue(fieldName, targetValue, sourceValue) {
  return fieldName === 'phone'
    ? isSamePhone(targetValue, sourceValue)
    : foldText(String(targetValue)) === foldText(String(sourceValue));
}

/** Skips what `text` already holds as whole lines, so that merging again after an interruption adds nothing twice. */
function appendTexts(text, additions) {
  return additions.filter(Boolean).reduce((joinedText, addition) => {
    if (!joinedText) {
      return addition;
    }
    return foldText(`\n${joinedText}\n`).includes(foldText(`\n${addition}\n`))
      ? joinedText
      : `${joinedText}\n${addition}`;
  }, text);
}

function listSourceValues(source, fieldName) {
  const supersededValues = (source.supersededValues ?? []).filter(({field}) => field === fieldName);
  return [source[fieldName], ...supersededValues.map(({value}) => value)];
}

function listConflictLines(mergedFields, source) {
  return SINGLE_FIELD_NAMES.flatMap(name => {
    const {label, format = String} = CLIENT_FIELDS[name];
    return listSourceValues(source, name)
      .filter(value => value && !isSameValue(name, mergedFields[name], value))
      .map(value => `${label}: ${format(value)}`);
  });
}

/**
 * @param {Client} target The client that stays.
 * @param {Client} source The duplicate.
 * @returns {Partial<Client>} The fields of `target` that change. A text may exceed its limit.
 */
export function mergeFields(target, source) {
  const fields = Object.fromEntries([
    ...SINGLE_FIELD_NAMES.map(name => [name, target[name] ?? source[name]]),
    ...TEXT_FIELD_NAMES.map(name => [name, appendTexts(target[name], listSourceValues(source, name))]),
    ...Object.entries(COMBINERS).map(([name, combineValues]) => [name, combineValues(target, source)]),
  ]);
  fields.notes = appendTexts(fields.notes, listConflictLines(fields, source));
  return pickBy(fields, (value, name) => !isEqual(value ?? null, target[name] ?? null));
}

/**
 * @param {Partial<Client>} fields A result of `mergeFields`.
 * @returns {{fieldName: string, excessLength: number}[]} The texts that are too long to be saved.
 */
export function listOverlongTexts(fields) {
  return TEXT_FIELD_NAMES.map(fieldName => ({
    fieldName,
    excessLength: countCodePoints(fields[fieldName] ?? '') - CLIENT_PROPERTIES[fieldName].maxLength,
  })).filter(({excessLength}) => excessLength > 0);
}
