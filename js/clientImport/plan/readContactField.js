import {isSamePhone, isValidEmail, isValidPhone, normalizeEmail, normalizePhone} from '../../domain/contactFields';
import {isValidHandle, normalizeHandle} from '../../domain/socialProfiles';

const PLACEHOLDER_PATTERN = /^([\s.?/–—-]*|0+|#?n\/?a|nan|no|none|null|unknown)$/i;
const VALUE_SEPARATOR_PATTERN = /:::|[;,|\n]| \/ | or /;

function isSameText(firstText, secondText) {
  return firstText.toLowerCase() === secondText.toLowerCase();
}

/** Undoes the number formats of a spreadsheet. A rounded number such as 4.47701E+11 stays invalid. */
function restoreDigits(text) {
  const [, firstDigit, fraction, exponent] = text.match(/^(\d)[.,](\d+)E\+?(\d+)$/i) ?? [];
  if (fraction?.length === Number(exponent)) {
    return firstDigit + fraction;
  }
  return text
    .replace(/^\d{1,3}(,\d{3})+$/, number => number.replaceAll(',', ''))
    .replace(/^(\d{7,})[.,]00?$/, '$1')
    .replace(/[\uFF01-\uFF5E]/g, fullWidthCharacter => fullWidthCharacter.normalize('NFKC'));
}

const FIELD_RULES = {
  phone: {
    normalize: text => normalizePhone(restoreDigits(text)),
    isValid: isValidPhone,
    isSame: isSamePhone,
  },
  email: {
    normalize: text => normalizeEmail(text.replace(/^mailto:|^[^<@]*<([^<>]+)>$/i, '$1')),
    isValid: isValidEmail,
    isSame: isSameText,
  },
  handle: {
    normalize: normalizeHandle,
    isValid: isValidHandle,
    isSame: isSameText,
  },
};

function parseValue(text, {normalize, isValid}) {
  const value = normalize(text);
  return {text, value: value !== null && isValid(value) ? value : null};
}

/** A cell is a list when all its parts are valid, or when one is and the whole cell is not. */
function parseCell(cell, rules, isExported) {
  const wholeCell = parseValue(cell, rules);
  if (isExported && wholeCell.value) {
    return [wholeCell];
  }
  const parts = cell.split(VALUE_SEPARATOR_PATTERN).map(part => parseValue(part.trim(), rules));
  const filledParts = parts.filter(part => !PLACEHOLDER_PATTERN.test(part.text));
  const validCount = filledParts.filter(part => part.value).length;
  const isList = validCount === filledParts.length || (validCount > 0 && !wholeCell.value);
  return isList ? filledParts : [wholeCell];
}

/**
 * @param {'phone' | 'email' | 'handle'} field
 * @param {string[]} cells Each holds one value or a list.
 * @param {boolean} isExported Whether the app wrote `cells`, so that a valid one is never a list or a placeholder.
 * @returns {{value: string | null, extraValues: {field: string, text: string, isValid: boolean}[]}} The first valid
 *   value, and the others, for which a client has no field.
 */
export function readContactField(field, cells, isExported) {
  const parts = cells.flatMap(cell => parseCell(cell, FIELD_RULES[field], isExported));
  const firstValidPart = parts.find(part => part.value);
  const extraValues = parts
    .filter(part => part !== firstValidPart)
    .filter(part => !part.value || !FIELD_RULES[field].isSame(part.value, firstValidPart.value))
    .map(part => ({field, text: part.text, isValid: part.value !== null}));
  return {value: firstValidPart?.value ?? null, extraValues};
}
