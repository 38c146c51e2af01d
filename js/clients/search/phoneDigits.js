import {getSignificantDigits} from '../../domain/contactFields';

const INTERNATIONAL_PREFIX_PATTERN = /^\(?(?:\+|00)/;
// E.164 country codes are prefix-free: the first digits determine whether a code has one, two or three.
const COUNTRY_CODE_PATTERN = /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{1,3})0?/;
const UNPREFIXED_INTERNATIONAL_PATTERN = /^[1-9]\d{10,}$/;
const MIN_QUERY_NATIONAL_DIGIT_COUNT = 4;

function getDigitsAfterCountryCode(phone) {
  return getSignificantDigits(phone).replace(COUNTRY_CODE_PATTERN, '');
}

/**
 * @param {string} phone
 * @returns {string} `phone` with spaces in place of the "(0)" in "+44 (0)20", which is not dialed. Offsets are kept.
 */
export function maskBracketedZero(phone) {
  return phone.replace(/(\d ?)\(0\)/, '$1   ');
}

/**
 * @param {string} phone
 * @returns {string} The digits that are dialed.
 */
export function getDigits(phone) {
  return maskBracketedZero(phone).replace(/\D/g, '');
}

/**
 * @param {string} phone A client's phone number.
 * @returns {string[]} Its digits as written, and in national form: a zero in place of the country code.
 */
export function getIndexedDigits(phone) {
  const digits = getDigits(phone);
  const hasCountryCode = INTERNATIONAL_PREFIX_PATTERN.test(phone) || UNPREFIXED_INTERNATIONAL_PATTERN.test(digits);
  return [digits, `0${hasCountryCode ? getDigitsAfterCountryCode(phone) : getSignificantDigits(phone)}`];
}

/**
 * @param {string} partialPhone All or part of a number, from a query.
 * @returns {string} The digits to search for: the national form once enough of an international number is typed.
 */
export function getQueryDigits(partialPhone) {
  const nationalDigits = INTERNATIONAL_PREFIX_PATTERN.test(partialPhone) ? getDigitsAfterCountryCode(partialPhone) : '';
  return nationalDigits.length >= MIN_QUERY_NATIONAL_DIGIT_COUNT ? `0${nationalDigits}` : getDigits(partialPhone);
}
