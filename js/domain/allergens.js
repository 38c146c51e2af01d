import {strings} from '../strings';
import {foldText} from './text';

/** The names of each common allergen, in folded text. A name is replaced by its key, so that synonyms compare equal. */
const ALLERGEN_PATTERNS = {
  latex: /\b(natural rubber latex|natural rubber|rubber latex|latex|rubber)\b/g,
  cyanoacrylate: /\b([a-z]*acrylates?|pmma)\b/g,
  carbonBlack: /\b(carbon[ -]?black|carbon|(ci[ -]?)?77266)\b/g,
  formaldehyde: /\b((para)?formaldehyde|formalin|methylene glycol)\b/g,
  gelPads: /\b((hydro[ -]?)?gel[ -](under[ -]?)?(eye )?(pads?|patch(es)?)|hydro[ -]?gels?)\b/g,
  tape: /\b(tapes?|micropore|transpore)\b/g,
};

// A negation covers a list of ingredients ("latex and formaldehyde free"), and otherwise one word, so that
// "tape and latex-free glue" still names tape.
const INGREDIENT = '(?:latex|cyanoacrylate|carbonBlack|formaldehyde)';
const NEGATED_WORDS = `(${INGREDIENT}(?:-? ?(?:and|or|&|/) ?${INGREDIENT})+|\\w+)`;
const PREFIX_NEGATION_PATTERN = new RegExp(
  `\\b(?:no|non|without|free (?:from|of)|(?:not|doesnt) contain)[ -]${NEGATED_WORDS}`,
  'g',
);
const SUFFIX_NEGATION_PATTERN = new RegExp(`\\b${NEGATED_WORDS}[ \\u2010-\\u2013-]free\\b`, 'g');

const WORD_PATTERN = /[\p{L}\p{N}_]+/gu;
const CLAUSE_SEPARATOR_PATTERN = /[.,;:!?()/&\n]| [-–—] /;

/** Words of allergy details that surround the name of a substance, as in "Very allergic to lanolin". */
const STOP_WORD_PATTERN = new RegExp(
  '(?:^|\\s)(?:allerg\\w*|sensitiv\\w*|react\\w*|irritat\\w*|sting\\w*|itch\\w*|swell\\w*|burns?|rash|causes?|' +
    'avoid|needs?|uses?|mild|severe|very|possibl[ey]|only|no|not|and|or|to|from|with|after|in|on|of|a|an|the|' +
    'is|has|had|she|her|patch test)(?=\\s|$)',
  'i',
);

/** Words that a name can omit: "Ultra Bond" is "Ultra Bond glue", and "tea tree" is "tea tree oil". */
const GENERIC_TOKENS = new Set(['glue', 'adhesive', 'lash', 'oil', 'extract']);

function replaceSynonyms(text) {
  return Object.entries(ALLERGEN_PATTERNS).reduce(
    (replacedText, [allergenKey, pattern]) => replacedText.replace(pattern, allergenKey),
    foldText(text),
  );
}

function markNegations(text) {
  const markWords = (_match, negatedWords) => negatedWords.replace(/\w+/g, 'no_$&');
  return text.replace(PREFIX_NEGATION_PATTERN, markWords).replace(SUFFIX_NEGATION_PATTERN, markWords);
}

function removePluralSuffix(word) {
  return word.replace(/(\w{3})s$/, '$1');
}

/** For example, "Latex-free hydrogel strips" gives `no_latex`, `gelPad` and `strip`. */
function tokenizeText(text) {
  const words = markNegations(replaceSynonyms(text)).match(WORD_PATTERN) ?? [];
  return words.map(removePluralSuffix);
}

function includesName(productTokens, name) {
  const nameTokens = tokenizeText(name);
  const specificTokens = nameTokens.filter(token => !GENERIC_TOKENS.has(token));
  const requiredTokens = specificTokens.length > 0 ? specificTokens : nameTokens;
  return requiredTokens.length > 0 && requiredTokens.every(token => productTokens.includes(token));
}

function listCommonAllergens(text) {
  const foldedText = foldText(text);
  return Object.entries(ALLERGEN_PATTERNS)
    .filter(([, pattern]) => foldedText.match(pattern))
    .map(([allergenKey]) => strings.sets.allergens[allergenKey]);
}

// Negations are ignored here: in allergy details, "No latex" and "Needs latex-free glue" both state the allergy.
function listAllergens(allergyDetails) {
  const otherAllergens = allergyDetails
    .replace(/[ -]free\b( \w+)?/gi, ',')
    .split(CLAUSE_SEPARATOR_PATTERN)
    .flatMap(clause => clause.split(STOP_WORD_PATTERN))
    .map(phrase => phrase.trim())
    .filter(phrase => /\p{L}{2}/u.test(phrase) && listCommonAllergens(phrase).length === 0);
  return [...new Set([...listCommonAllergens(allergyDetails), ...otherAllergens])];
}

/**
 * An empty result does not mean that the product is safe: labels omit ingredients.
 *
 * @param {string} productText The glue or the products of a set.
 * @param {{hasAllergy?: boolean, allergyDetails?: string | null}} client
 * @returns {string[]} The client's allergens that `productText` names.
 */
export function findMatchingAllergens(productText, client) {
  if (!client.hasAllergy || !client.allergyDetails) {
    return [];
  }
  const productTokens = tokenizeText(productText);
  return listAllergens(client.allergyDetails).filter(allergen => includesName(productTokens, allergen));
}

/**
 * @template {{result: string, productName?: string | null}} PatchTest
 * @param {string} productText The glue or the products of a set.
 * @param {PatchTest[]} patchTests
 * @returns {PatchTest[]} The patch tests with the result `reacted` whose product `productText` names.
 */
export function findMatchingReactions(productText, patchTests) {
  const productTokens = tokenizeText(productText);
  return patchTests.filter(
    ({result, productName}) => result === 'reacted' && productName && includesName(productTokens, productName),
  );
}
