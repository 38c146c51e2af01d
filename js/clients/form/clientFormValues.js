import {SCHEMAS} from '../../api/generated/constants';
import {isValidEmail, isValidPhone, normalizeEmail, normalizeHandle, normalizePhone} from '../../domain/clientFields';
import {createMaxLengthRule, FORMAT_CHARACTER_PATTERN, normalizeText} from '../../domain/text';
import {strings} from '../../strings';

const {errors} = strings.clients;

function createLengthRule(fieldName) {
  return createMaxLengthRule(SCHEMAS.ClientFields.properties[fieldName].maxLength);
}

function validateName(text) {
  const visibleText = normalizeText(text.replace(FORMAT_CHARACTER_PATTERN, ''));
  return visibleText === null ? errors.nameRequired : createLengthRule('name')(text);
}

function validatePhone(text) {
  const phone = normalizePhone(text);
  return phone === null || isValidPhone(phone) || errors.invalidPhone;
}

function validateEmail(text) {
  const email = normalizeEmail(text);
  return email === null || isValidEmail(email) || errors.invalidEmail;
}

function validateHandle(text) {
  return createLengthRule('handle')(normalizeHandle(text));
}

/** The react-hook-form rules of each text field. They validate the value as it will be stored. */
export const CLIENT_RULES = {
  name: {validate: validateName},
  allergyDetails: {validate: createLengthRule('allergyDetails')},
  phone: {validate: validatePhone},
  email: {validate: validateEmail},
  handle: {validate: validateHandle},
  preferences: {validate: createLengthRule('preferences')},
  notes: {validate: createLengthRule('notes')},
};

/**
 * @param {object} [client] A saved client, or the prefilled fields of a new one.
 * @returns {object} A value for every field of the form.
 */
export function toClientFormValues(client = {}) {
  return {
    name: client.name ?? '',
    hasAllergy: client.hasAllergy ?? false,
    allergyDetails: client.allergyDetails ?? '',
    phone: client.phone ?? '',
    email: client.email ?? '',
    handle: client.handle ?? '',
    preferences: client.preferences ?? '',
    notes: client.notes ?? '',
    eyeShape: client.eyeShape ?? null,
    lashCondition: client.lashCondition ?? null,
  };
}
