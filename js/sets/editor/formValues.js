import {isNotNil, mapValues} from 'es-toolkit';
import {getToday} from '../../domain/dates';
import {LASH_SET_FIELDS} from '../../domain/lashSetFields';
import {createMaxLengthRule, normalizeText} from '../../domain/text';
import {strings} from '../../strings';

/** @typedef {import('../../Types').LashSet} LashSet */
/** @typedef {Object<string, *>} FormValues A set's fields: text and numbers as typed, and the others as stored. */

function isTextField(field) {
  return 'maxLength' in field;
}

export function isIntegerField(field) {
  return 'maximum' in field;
}

/**
 * @param {Partial<LashSet>} fields
 * @returns {FormValues}
 */
export function convertToFormValues(fields) {
  return mapValues(LASH_SET_FIELDS, field => {
    const value = fields[field.name] ?? null;
    return isTextField(field) || isIntegerField(field) ? String(value ?? '') : value;
  });
}

function convertToField(formValue, fieldName) {
  const field = LASH_SET_FIELDS[fieldName];
  if (isIntegerField(field)) {
    return normalizeText(formValue) === null ? null : Number(formValue);
  }
  if (field.section === 'lift' && formValue) {
    const properties = mapValues(formValue, value => (typeof value === 'string' ? normalizeText(value) : value));
    // A tint without details still records that the lashes were tinted.
    return fieldName === 'tint' || Object.values(properties).some(isNotNil) ? properties : null;
  }
  return isTextField(field) ? normalizeText(formValue) : formValue;
}

/**
 * @param {import('../../domain/lashSetFields').FieldDefinition} field
 * @param {Pick<LashSet, 'type' | 'visitType'>} visit The values of the form.
 * @param {LashSet | null} savedSet
 * @returns {boolean} Whether `field` applies to `visit`, or `savedSet` already held it where it did not apply, after
 *   concurrent edits or from an earlier release. The editor shows every field that it keeps.
 */
export function isFieldKept({name, appliesTo}, visit, savedSet) {
  return appliesTo(visit) || (isNotNil(savedSet?.[name]) && !appliesTo(savedSet));
}

/**
 * @param {FormValues} formValues
 * @param {LashSet | null} savedSet
 * @returns {import('../../domain/lashSetFields').FieldDefinition[]} The fields with a value that a save does not keep.
 */
export function listDroppedFields(formValues, savedSet) {
  const lashSet = {...savedSet, ...mapValues(formValues, convertToField)};
  return Object.values(LASH_SET_FIELDS).filter(
    field => isNotNil(lashSet[field.name]) && !isFieldKept(field, lashSet, savedSet),
  );
}

/**
 * @param {FormValues} formValues Valid values: all of them for a new set, and the changed ones for `savedSet`.
 * @param {LashSet | null} savedSet
 * @returns {Partial<LashSet>} The fields in their stored form, with null for each value that the set does not keep.
 */
export function createFieldsToSave(formValues, savedSet) {
  const droppedEntries = listDroppedFields(formValues, savedSet).map(({name}) => [name, null]);
  return {...mapValues(formValues, convertToField), ...Object.fromEntries(droppedEntries)};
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
