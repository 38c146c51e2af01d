import {SCHEMAS} from '../api/generated/constants';
import {countCodePoints, FORMAT_CHARACTER_PATTERN, normalizeText} from './text';

const CLIENT_PROPERTIES = SCHEMAS.ClientFields.properties;
const PHONE_PATTERN = new RegExp(CLIENT_PROPERTIES.phone.pattern);
const EMAIL_PATTERN = new RegExp(CLIENT_PROPERTIES.email.pattern);

const MIN_NATIONAL_DIGIT_COUNT = 7;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];

const PHONE_SEPARATOR_PATTERN = /[./\u00B7\u2010-\u2015\u2212\uFF0D-\uFF0F]/g;

/**
 * Removes invisible format characters from `phone`, and converts its separators to plain spaces and hyphens.
 *
 * @param {string | null | undefined} phone
 * @returns {string | null}
 */
export function normalizePhone(phone) {
  return normalizeText(
    phone?.replace(FORMAT_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').replace(PHONE_SEPARATOR_PATTERN, '-'),
  );
}

/**
 * @param {string | null | undefined} email
 * @returns {string | null}
 */
export function normalizeEmail(email) {
  return normalizeText(email?.replace(FORMAT_CHARACTER_PATTERN, ''));
}

/** @param {string} phone A result of `normalizePhone`. */
export function isValidPhone(phone) {
  return PHONE_PATTERN.test(phone) && /\d/.test(phone);
}

/** @param {string} email A result of `normalizeEmail`. */
export function isValidEmail(email) {
  return countCodePoints(email) <= CLIENT_PROPERTIES.email.maxLength && EMAIL_PATTERN.test(email);
}

/**
 * @param {string} phone
 * @returns {string} The digits of `phone` without leading zeros or a bracketed national zero, as in "+44 (0)20".
 */
export function getSignificantDigits(phone) {
  return phone.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
}

/**
 * @param {string} phone
 * @returns {{digits: string, nationalForms: string[]}} The significant digits of `phone`, and what remains of them
 *   without a country code of each possible length.
 */
export function parsePhone(phone) {
  const digits = getSignificantDigits(phone);
  const nationalForms = COUNTRY_CODE_LENGTHS.map(codeLength => digits.slice(codeLength));
  return {digits, nationalForms: nationalForms.filter(form => form.length >= MIN_NATIONAL_DIGIT_COUNT)};
}

/**
 * @param {string} firstPhone
 * @param {string} secondPhone
 * @returns {boolean} Whether both are one number, ignoring spacing, a national zero and an omitted country code.
 */
export function isSamePhone(firstPhone, secondPhone) {
  const [first, second] = [firstPhone, secondPhone].map(parsePhone);
  return (
    first.digits === second.digits ||
    first.nationalForms.includes(second.digits) ||
    second.nationalForms.includes(first.digits)
  );
}
