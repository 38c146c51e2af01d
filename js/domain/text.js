import {strings} from '../strings';

/** Invisible characters, such as the direction marks around a phone number that was copied from Contacts. */
export const FORMAT_CHARACTER_PATTERN = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u206F\uFEFF]/g;

// The group captures a valid surrogate pair, so that only unpaired surrogates reach the second alternative.
const UNSTORABLE_CHARACTER_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
const APOSTROPHE_PATTERN = /['`´‘’ʻʼ]/g;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036F]/g;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

// Lowercase letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS = {ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ'};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/**
 * Trims `text` and removes NUL and unpaired surrogates, which PostgreSQL cannot store.
 *
 * @param {string | null | undefined} text
 * @returns {string | null} Null when nothing remains.
 */
export function normalizeText(text) {
  return text?.replace(UNSTORABLE_CHARACTER_PATTERN, '$1').trim() || null;
}

/**
 * @param {string} text
 * @returns {number} The length of `text` in the unit of the field limits.
 */
export function countCodePoints(text) {
  return Array.from(text).length;
}

/**
 * @param {string} text
 * @returns {string} The form of `text` used for comparison: lowercase, without accents or apostrophes.
 */
export function foldText(text) {
  const textWithoutApostrophes = text.replace(APOSTROPHE_PATTERN, '');
  // On Hermes, normalize() calls into the platform, which ASCII text does not need.
  if (PRINTABLE_ASCII_PATTERN.test(textWithoutApostrophes)) {
    return textWithoutApostrophes.toLowerCase();
  }
  return textWithoutApostrophes
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter]);
}

/**
 * @param {number} maxLength In code points of the normalized text.
 * @returns {(text: string | null) => true | string} A `validate` function for react-hook-form.
 */
export function createMaxLengthRule(maxLength) {
  return text => {
    const excessLength = countCodePoints(normalizeText(text) ?? '') - maxLength;
    return excessLength <= 0 || strings.clients.errors.formatTooLong(maxLength, excessLength);
  };
}
