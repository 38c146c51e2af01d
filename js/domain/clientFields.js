import {mapValues} from 'es-toolkit';
import {SCHEMAS} from '../api/generated/constants';
import {strings} from '../strings';
import {isValidEmail, isValidPhone, normalizeEmail, normalizePhone} from './contactFields';
import {formatHandle, isNonProfileLink, normalizeHandle} from './socialProfiles';
import {createMaxLengthRule, FORMAT_CHARACTER_PATTERN, normalizeText} from './text';

/**
 * @typedef {object} ClientFieldDefinition
 * @property {string} label
 * @property {*} emptyValue What a form holds while the client has no value.
 * @property {(formValue: *) => *} [normalize] Converts a form value to its stored form.
 * @property {(storedValue: *) => true | string} [validate] Returns the error of a value other than null.
 * @property {string} [requiredError] The error of a blank value. Without it the field is optional.
 * @property {Record<string, string>} [optionLabels] The label of each value of an enumeration.
 * @property {(storedValue: *) => string} [format] For display. The default is the value itself.
 * @property {'contact' | 'lashes'} [printSection] Where the client record prints it. Without it the field is private.
 */

const {fields: labels, errors, eyeShapes, lashConditions} = strings.clients;

function createLengthRule(fieldName) {
  return createMaxLengthRule(SCHEMAS.ClientFields.properties[fieldName].maxLength);
}

function defineText(fieldName, overrides) {
  const validate = createLengthRule(fieldName);
  return {label: labels[fieldName], emptyValue: '', normalize: normalizeText, validate, ...overrides};
}

/** A value from a newer release is shown as stored. */
function defineChoice(fieldName, optionLabels, overrides) {
  const format = option => optionLabels[option] ?? option;
  return {label: labels[fieldName], emptyValue: null, optionLabels, format, ...overrides};
}

/** @type {Record<string, ClientFieldDefinition>} The fields that the user edits, in the order of the client record. */
export const CLIENT_FIELDS = {
  name: defineText('name', {requiredError: errors.nameRequired}),
  hasAllergy: {label: labels.hasAllergy, emptyValue: false},
  allergyDetails: defineText('allergyDetails'),
  phone: defineText('phone', {
    normalize: normalizePhone,
    validate: phone => isValidPhone(phone) || errors.invalidPhone,
    printSection: 'contact',
  }),
  email: defineText('email', {
    normalize: normalizeEmail,
    validate: email => isValidEmail(email) || errors.invalidEmail,
    printSection: 'contact',
  }),
  handle: defineText('handle', {
    normalize: normalizeHandle,
    validate: handle => (isNonProfileLink(handle) ? errors.notProfileLink : createLengthRule('handle')(handle)),
    format: formatHandle,
    printSection: 'contact',
  }),
  eyeShape: defineChoice('eyeShape', eyeShapes, {printSection: 'lashes'}),
  lashCondition: defineChoice('lashCondition', lashConditions, {printSection: 'lashes'}),
  preferences: defineText('preferences', {printSection: 'lashes'}),
  notes: defineText('notes'),
};

function normalizeField(formValue, fieldName) {
  const {normalize} = CLIENT_FIELDS[fieldName];
  return normalize ? normalize(formValue) : formValue;
}

/**
 * @param {Record<string, *>} formValues Any subset of `CLIENT_FIELDS`.
 * @returns {Partial<import('../Types').Client>} The same keys, with each value in its stored form.
 */
export function normalizeClientFields(formValues) {
  return mapValues(formValues, normalizeField);
}

/**
 * @param {Partial<import('../Types').Client>} client A saved client, or the prefilled fields of a new one.
 * @returns {Record<string, *>} A form value for each of `CLIENT_FIELDS`.
 */
export function toClientFormValues(client) {
  return mapValues(CLIENT_FIELDS, ({emptyValue}, fieldName) => client[fieldName] ?? emptyValue);
}

/**
 * @param {string} fieldName A key of `CLIENT_FIELDS` that is typed as text.
 * @param {import('../Types').Client} [savedClient] Its value stays valid, so that it never blocks an edit of another field.
 * @returns {{validate: (text: string) => true | string}} Rules for react-hook-form, which check the stored form.
 */
export function createClientFieldRules(fieldName, savedClient) {
  const {normalize, validate, requiredError} = CLIENT_FIELDS[fieldName];
  return {
    validate(text) {
      if (normalize(text) === savedClient?.[fieldName]) {
        return true;
      }
      const isBlank = normalize(text.replace(FORMAT_CHARACTER_PATTERN, '')) === null;
      return isBlank ? (requiredError ?? true) : validate(normalize(text));
    },
  };
}

/**
 * @param {import('../Types').Client} client
 * @param {ClientFieldDefinition['printSection']} printSection
 * @returns {{fieldName: string, label: string, value: string}[]} The fields of that section that have a value.
 */
export function listClientFields(client, printSection) {
  return Object.entries(CLIENT_FIELDS)
    .filter(([fieldName, field]) => field.printSection === printSection && (client[fieldName] ?? null) !== null)
    .map(([fieldName, {label, format = String}]) => ({fieldName, label, value: format(client[fieldName])}));
}
