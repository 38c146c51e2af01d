import {foldText} from './text';

/** The names of each common allergen, in folded text. A name is replaced by its key, so that synonyms compare equal. */
const ALLERGEN_PATTERNS = {
  latex: /\b(natural rubber latex|natural rubber|rubber latex|latex|rubber)\b/g,
  cyanoacrylate: /\b((cyano[ -]|[a-z]*)acrylates?|cyano|acrylics?|super[ -]?glue|pmma)\b/g,
  carbonBlack: /\b(carbon[ -]?black|carbon|(ci[ -]?)?77266)\b/g,
  formaldehyde: /\b((para)?formaldehyde?|formalin|methylene glycol)\b/g,
  gelPads: /\b(((hydro|gel|under|eye)[ -]?){1,4}(pads?|patch(es)?)|pads?|hydro[ -]?gels?)\b/g,
  tape: /\b(tapes?|micropore|transpore)\b/g,
};

// Pads are gel pads unless another material is named.
const NON_GEL_PADS_PATTERN = /(foam|silicone|cotton) (?:(?:under|eye)[ -]?){0,2}(?:pads?|patch(?:es)?)\b/g;

// A negation covers a list of ingredients ("latex, oil and cruelty free"), and otherwise one word, so that
// "tape and latex-free glue" still names tape.
const INGREDIENT = '(?:latex|cyanoacrylate|carbonBlack|formaldehyde|parabens?|oil|alcohol|fragrance|fumes?|cruelty)';
const NEGATED_WORDS = `(${INGREDIENT}(?:-?, ${INGREDIENT})*(?:-?,? ?(?:and|or|&|/) ?${INGREDIENT})+|\\w+)`;
const PREFIX_NEGATION_PATTERN = new RegExp(
  `\\b(?:no added|no|non|without|free (?:from|of):?|(?:not|doesnt) contain)[ -]${NEGATED_WORDS}`,
  'g',
);
const SUFFIX_NEGATION_PATTERN = new RegExp(`\\b(?<!\\b(?:not|isnt) )${NEGATED_WORDS}[ \\u2010-\\u2013-]+free\\b`, 'g');

const QUANTITY_PATTERN = /\b\d+ ?(ml|g)\b/g;
const LIST_SEPARATOR_PATTERN = /[,;\n]| (?:and|[&+]) /;
const WORD_PATTERN = /[\p{L}\p{N}_]+/gu;

function replaceSynonyms(text) {
  const foldedText = foldText(text)
    .replace(NON_GEL_PADS_PATTERN, '$1Pads')
    .replace(/\badhesive/g, 'glue');
  return Object.entries(ALLERGEN_PATTERNS).reduce(
    (replacedText, [allergenKey, pattern]) => replacedText.replace(pattern, allergenKey),
    foldedText,
  );
}

function markNegations(text) {
  const markWords = (_match, negatedWords) => negatedWords.replace(/\w+/g, 'no_$&');
  return text.replace(PREFIX_NEGATION_PATTERN, markWords).replace(SUFFIX_NEGATION_PATTERN, markWords);
}

function removePluralSuffix(word) {
  return word.replace(/(\w{2}(?:sh|ch))es$|(\w{3})s$/, '$1$2');
}

/**
 * @param {string} text
 * @returns {string[][]} The tokens of each listed product. "Latex-free hydrogel" gives `no_latex` and `gelPad`.
 */
export function tokenizeProductList(text) {
  return markNegations(replaceSynonyms(text))
    .replace(QUANTITY_PATTERN, '')
    .split(LIST_SEPARATOR_PATTERN)
    .map(product => (product.match(WORD_PATTERN) ?? []).map(removePluralSuffix));
}

/**
 * @param {string} text
 * @returns {string[]} The keys of the common allergens that `text` mentions, negated or not.
 */
export function listAllergenKeys(text) {
  const words = replaceSynonyms(text).match(WORD_PATTERN) ?? [];
  return Object.keys(ALLERGEN_PATTERNS).filter(allergenKey => words.includes(allergenKey));
}
