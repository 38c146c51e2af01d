import {SCHEMAS} from '../../api/generated/constants';
import {normalizeText} from '../../domain/text';

/**
 * The fields of a set as the form holds them: text and numbers as typed, and the others as stored.
 *
 * @typedef {Object<string, *>} FormValues
 */

export const SET_PROPERTIES = SCHEMAS.LashSetFields.properties;

function isTextField(fieldName) {
  return 'maxLength' in SET_PROPERTIES[fieldName];
}

export function isIntegerField(fieldName) {
  return 'maximum' in SET_PROPERTIES[fieldName];
}

function mapFields(getValue) {
  return Object.fromEntries(Object.keys(SET_PROPERTIES).map(fieldName => [fieldName, getValue(fieldName)]));
}

/**
 * @param {object} fields Any subset of a set's fields.
 * @returns {FormValues}
 */
export function convertToFormValues(fields) {
  return mapFields(fieldName => {
    const value = fields[fieldName] ?? null;
    return isTextField(fieldName) || isIntegerField(fieldName) ? String(value ?? '') : value;
  });
}

function convertToField(fieldName, value) {
  if (isIntegerField(fieldName)) {
    return normalizeText(value) === null ? null : Number(value);
  }
  return isTextField(fieldName) ? normalizeText(value) : value;
}

/**
 * @param {FormValues} formValues Any subset of valid values.
 * @returns {object} The same fields in their stored form.
 */
export function convertToFields(formValues) {
  return Object.fromEntries(
    Object.entries(formValues).map(([fieldName, value]) => [fieldName, convertToField(fieldName, value)]),
  );
}
