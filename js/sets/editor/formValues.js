import {mapValues} from 'es-toolkit';
import {getToday} from '../../domain/dates';
import {createMaxLengthRule, normalizeText} from '../../domain/text';
import {strings} from '../../strings';
import {LASH_SET_FIELDS} from '../lashSetFields';

/** @typedef {Object<string, *>} FormValues A set's fields: text and numbers as typed, and the others as stored. */

function isTextField(field) {
  return 'maxLength' in field;
}

export function isIntegerField(field) {
  return 'maximum' in field;
}

/**
 * @param {Partial<import('../../Types').LashSet>} fields
 * @returns {FormValues}
 */
export function convertToFormValues(fields) {
  return mapValues(LASH_SET_FIELDS, field => {
    const value = fields[field.name] ?? null;
    return isTextField(field) || isIntegerField(field) ? String(value ?? '') : value;
  });
}

/**
 * @param {FormValues} formValues Any subset of valid values.
 * @returns {Partial<import('../../Types').LashSet>} The same fields in their stored form.
 */
export function convertToFields(formValues) {
  return mapValues(formValues, (value, fieldName) => {
    const field = LASH_SET_FIELDS[fieldName];
    if (isIntegerField(field)) {
      return normalizeText(value) === null ? null : Number(value);
    }
    return isTextField(field) ? normalizeText(value) : value;
  });
}

function createIntegerRule({minimum, maximum}) {
  return text => {
    const digits = text.trim();
    if (!/^\d*$/.test(digits)) {
      return strings.sets.errors.notInteger;
    }
    const isValid = digits === '' || (Number(digits) >= minimum && Number(digits) <= maximum);
    return isValid || strings.sets.errors.formatOutOfRange(minimum, maximum);
  };
}

/** @returns The react-hook-form rules of the text or integer field `fieldName`. */
export function createFieldRules(fieldName) {
  const field = LASH_SET_FIELDS[fieldName];
  return {validate: isIntegerField(field) ? createIntegerRule(field) : createMaxLengthRule(field.maxLength)};
}

/** @param {string} [savedDate] Stays valid when it was recorded in a time zone that is a day ahead. */
export function createDateRules(savedDate) {
  return {validate: date => date <= getToday() || date === savedDate || strings.sets.errors.futureDate};
}
