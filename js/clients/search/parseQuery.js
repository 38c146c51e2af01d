import {normalizePhone} from '../../domain/contactFields';
import {foldText, normalizeText} from '../../domain/text';
import {getQueryDigits} from './phoneDigits';

// "+" and "(" alone are the start of a phone number that has no digits yet.
const IGNORED_PREFIX_PATTERN = /^@+|^[+(]+$/;

/**
 * @param {string} text
 * @returns {boolean} Whether `text` has digits, and otherwise only the punctuation of a phone number.
 */
export function isPartialPhone(text) {
  return /\d/.test(text) && /^[\d +()-]+$/.test(normalizePhone(text));
}

function joinPhoneGroups(words) {
  const joinedWords = [];
  for (const word of words) {
    const extendedWord = `${joinedWords.at(-1)}${word}`;
    if (joinedWords.length > 0 && isPartialPhone(extendedWord)) {
      joinedWords[joinedWords.length - 1] = extendedWord;
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}

/**
 * @param {string} query The text of the search field.
 * @returns {string[]} The folded terms that a client must all contain. A spaced phone number is one term.
 */
export function parseQuery(query) {
  const words = foldText(normalizeText(query) ?? '').split(/[\s,]+/);
  return joinPhoneGroups(words)
    .map(word => (isPartialPhone(word) ? getQueryDigits(word) : word.replace(IGNORED_PREFIX_PATTERN, '')))
    .filter(term => term !== '');
}
