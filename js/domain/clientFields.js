import {identity, isNil, mapValues} from 'es-toolkit';
import {SCHEMAS} from '../api/generated/constants';
import {strings} from '../strings';
import {isValidEmail, isValidPhone, normalizeEmail, normalizePhone} from './contactFields';
import {formatLongDate, getToday} from './dates';
import {formatHandle, isNonProfileLink, normalizeHandle} from './socialProfiles';
import {createMaxLengthRule, normalizeText} from './text';
import {formatTypedDate, parseTypedDate} from './typedDates';

/**
 * @typedef {object} ClientFieldDefinition
 * @property {string} label
 * @property {*} emptyValue What a form holds while the client has no value.
 * @property {(storedValue: *) => *} [toFormValue] The default is the value itself.
 * @property {(formValue: *) => *} [normalize] Converts a form value to its stored form.
 * @property {(storedValue: *, fields: import('../Types').Fields) => true | string} [validate] Checks a value other than
 *   null. `fields` are the other values of the form.
 * @property {string} [dependentFieldName] A field whose `validate` reads this one, and runs again when it changes.
 * @property {string} [requiredError] The error of a blank value. Without it the field is optional.
 * @property {Record<string, string>} [optionLabels] The label of each value of an enumeration.
 * @property {(storedValue: *) => string} [format] For display. The default is the value itself.
 * @property {'contact' | 'lashes' | 'consultation'} [printSection] Where the client record prints it, if anywhere.
 */

const {fields: labels, errors, eyeShapes, lashConditions, healthConditions, photoConsent} = strings.clients;

const NAME_PATTERN = new RegExp(SCHEMAS.ClientFields.properties.name.pattern, 'u');
const EARLIEST_DATE = '1900-01-01';
const EXAMPLE_DATE = '1995-04-23';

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

function validateDate(date) {
  if (parseTypedDate(date) === null || date < EARLIEST_DATE) {
    return errors.formatInvalidDate(formatTypedDate(EXAMPLE_DATE));
  }
  return date <= getToday() || errors.futureDate;
}

function isConsentBeforeBirth({birthDate, consentDate}) {
  return [birthDate, consentDate].every(date => date && validateDate(date) === true) && consentDate < birthDate;
}

function validateBirthDate(birthDate, {consentDate}) {
  return isConsentBeforeBirth({birthDate, consentDate}) ? errors.birthAfterConsent : validateDate(birthDate);
}

function validateConsentDate(consentDate, {birthDate}) {
  return isConsentBeforeBirth({birthDate, consentDate}) ? errors.consentBeforeBirth : validateDate(consentDate);
}

/** Text that is no date stays as typed, and fails validation. */
function defineDate(fieldName, overrides) {
  const normalize = text => parseTypedDate(text) ?? normalizeText(text);
  const conversions = {toFormValue: formatTypedDate, normalize, format: formatLongDate};
  return {label: labels[fieldName], emptyValue: '', printSection: 'consultation', ...conversions, ...overrides};
}

/** @type {Record<string, ClientFieldDefinition>} The fields that the user edits, in the order of the client record. */
export const CLIENT_FIELDS = {
  name: defineText('name', {
    requiredError: errors.nameRequired,
    validate: name => (NAME_PATTERN.test(name) ? createLengthRule('name')(name) : errors.nameRequired),
  }),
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
  healthConditions: defineChoice('healthConditions', healthConditions, {
    emptyValue: [],
    normalize: conditions => (conditions.length > 0 ? conditions : null),
    format: conditions => conditions.map(condition => healthConditions[condition] ?? condition).join(', '),
    printSection: 'consultation',
  }),
  healthDetails: defineText('healthDetails', {printSection: 'consultation'}),
  birthDate: defineDate('birthDate', {validate: validateBirthDate, dependentFieldName: 'consentDate'}),
  consentDate: defineDate('consentDate', {validate: validateConsentDate, dependentFieldName: 'birthDate'}),
  hasPhotoConsent: defineChoice('hasPhotoConsent', photoConsent, {printSection: 'consultation'}),
};

/**
 * @param {Record<string, *>} formValues Any subset of `CLIENT_FIELDS`.
 * @returns {Partial<import('../Types').Client>} The same keys, with each value in its stored form.
 */
export function normalizeClientFields(formValues) {
  return mapValues(formValues, (value, fieldName) => (CLIENT_FIELDS[fieldName].normalize ?? identity)(value));
}

/**
 * @param {Partial<import('../Types').Client>} client A saved client, or the prefilled fields of a new one.
 * @returns {Record<string, *>} A form value for each of `CLIENT_FIELDS`.
 */
export function toClientFormValues(client) {
  return mapValues(CLIENT_FIELDS, ({emptyValue, toFormValue = identity}, fieldName) =>
    isNil(client[fieldName]) ? emptyValue : toFormValue(client[fieldName]),
  );
}

/**
 * @param {string} fieldName A key of `CLIENT_FIELDS` that is typed as text.
 * @param {import('../Types').Client} [savedClient] Its value stays valid, so that it never blocks an edit of another field.
 * @returns {import('react-hook-form').RegisterOptions} Rules for react-hook-form, which check the stored form.
 */
export function createClientFieldRules(fieldName, savedClient) {
  const {normalize, validate, requiredError, dependentFieldName} = CLIENT_FIELDS[fieldName];
  return {
    deps: dependentFieldName,
    validate(text, formValues) {
      const value = normalize(text);
      if (value === null) {
        return requiredError ?? true;
      }
      return value === savedClient?.[fieldName] || validate(value, normalizeClientFields(formValues));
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
    .filter(([fieldName, field]) => field.printSection === printSection && !isNil(client[fieldName]))
    .map(([fieldName, {label, format = String}]) => ({fieldName, label, value: format(client[fieldName])}));
}
