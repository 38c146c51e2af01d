import {normalizeClientFields} from '../../domain/clientFields';
import {normalizePhone} from '../../domain/contactFields';
import {getUsername, isLink} from '../../domain/socialProfiles';
import {foldText, normalizeText} from '../../domain/text';
import {getQueryDigits} from './phoneDigits';

// The start of a handle or a phone number that has nothing else yet.
const IGNORED_TERM_PATTERN = /^[@+(]*$/;

/** Whether `text` has digits, and otherwise only the punctuation of a phone number. */
function isPartialPhone(text) {
  return /\d/.test(text) && /^[\d +()-]+$/.test(normalizePhone(text));
}

/**
 * @param {string} text A searchable field.
 * @returns {string} The form in which terms are looked up. It has no hyphens, so that "jiwoo" finds "Ji-woo".
 */
export function foldSearchText(text) {
  return foldText(text).replace(/[-\u2010]/g, '');
}

/**
 * @param {string} term
 * @returns {boolean} Whether `term` can match in the domain of an email. Otherwise "lou" would find all of icloud.com.
 */
export function isAddressTerm(term) {
  return /[@.]/.test(term);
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
 * @returns {string[]} The folded terms that a client must all contain. A spaced phone number is one term, and the
 *   link of a profile stands for its handle.
 */
export function parseQuery(query) {
  const text = normalizeText(query) ?? '';
  const words = foldText(isLink(text) ? `@${getUsername(text)}` : text).split(/[\s,\u2010-]+/);
  return joinPhoneGroups(words)
    .map(word => (isPartialPhone(word) ? getQueryDigits(word) : word))
    .filter(term => !IGNORED_TERM_PATTERN.test(term));
}

function inferFieldName(query) {
  if (isPartialPhone(query)) {
    return 'phone';
  }
  if (/\s/.test(query)) {
    return 'name';
  }
  if (query.startsWith('@') || isLink(query)) {
    return 'handle';
  }
  if (query.includes('@')) {
    return 'email';
  }
  return /_|\w{2}\.\w/.test(query) ? 'handle' : 'name';
}

/**
 * @param {string} query A search that found nobody.
 * @returns {Partial<import('../../Types').Client>} The one field of a new client that `query` looks like.
 */
export function getPrefillFromQuery(query) {
  return normalizeClientFields({[inferFieldName(query.trim())]: query});
}
