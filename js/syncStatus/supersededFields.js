import {mapValues} from 'es-toolkit';
import {SCHEMAS} from '../api/generated/constants';
import {CLIENT_FIELDS} from '../domain/clientFields';
import {formatFieldValue, LASH_SET_FIELDS} from '../domain/lashSetFields';
import {strings} from '../strings';

/**
 * @typedef {object} ReviewField
 * @property {string} label
 * @property {(value: *) => string} [format] The default is the value itself.
 * @property {number} [maxLength] Present for text, which can be combined.
 */

/** @type {Record<string, Record<string, ReviewField>>} By entity and field name. */
export const REVIEW_FIELDS = {
  client: mapValues(CLIENT_FIELDS, ({label, format}, fieldName) => ({
    label,
    format,
    maxLength: SCHEMAS.ClientFields.properties[fieldName].maxLength,
  })),
  lashSet: mapValues(LASH_SET_FIELDS, field => ({...field, format: value => formatFieldValue(field, value)})),
  patchTest: {
    notes: {
      label: strings.clients.patchTests.fields.notes,
      maxLength: SCHEMAS.PatchTestFields.properties.notes.maxLength,
    },
  },
  savedMap: {map: {label: LASH_SET_FIELDS.map.label}},
};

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
