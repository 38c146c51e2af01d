import {foldText} from '../text';

/** @typedef {{words: string[], letters: string}} SearchableText `letters` is the words without spaces. */

const WORD_PATTERN = /[\d.]+%|[\p{L}\p{N}]+/gu;
const PLURAL_SUFFIX_PATTERN = /(?<=[cs]h)es$|(?<=\w{3})s$/;
const CLAUSE_SEPARATOR_PATTERN = /[,;/(\n]|\.\s/;
const NEGATING_WORDS = ['no', '0%'];

/** A shorter name must be a whole word, so that "tape" is not found in "tapered". */
const MIN_PARTIAL_MATCH_LENGTH = 5;

/**
 * @param {string} text
 * @returns {string[]} The words of `text`, folded and in the singular.
 */
export function splitWords(text) {
  return (foldText(text).match(WORD_PATTERN) ?? []).map(word => word.replace(PLURAL_SUFFIX_PATTERN, ''));
}

/**
 * @param {string[]} words
 * @returns {SearchableText}
 */
export function createSearchableText(words) {
  return {words, letters: words.join('')};
}

/**
 * @param {string} text
 * @returns {string[][]} The words of each clause or list item of `text`.
 */
export function splitClauses(text) {
  return text.split(CLAUSE_SEPARATOR_PATTERN).map(splitWords);
}

function isNegated(words, wordIndex) {
  const previousWord = words[wordIndex - 1];
  return NEGATING_WORDS.includes(previousWord) || (words[wordIndex + 1] === 'free' && previousWord !== 'not');
}

/**
 * @param {string | null | undefined} productText
 * @returns {SearchableText} Without the words that "-free", "no" or "0%" negates.
 */
export function parseProductText(productText) {
  const clauses = splitClauses(productText ?? '');
  return createSearchableText(clauses.flatMap(words => words.filter((_, wordIndex) => !isNegated(words, wordIndex))));
}

/**
 * @param {SearchableText} text
 * @param {string} name Folded, in the singular and without spaces. A long one also matches inside "Latexkleber".
 */
export function includesName(text, name) {
  return name.length >= MIN_PARTIAL_MATCH_LENGTH ? text.letters.includes(name) : text.words.includes(name);
}
