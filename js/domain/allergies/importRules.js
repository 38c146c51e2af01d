// Which imported text flags a client. Unclear text does: the preview shows it, with a switch that clears the flag.
import {foldText} from '../text';

/** A symbol or a final "?" stays in the phrase, so that "No?" is not a negative. */
const SEPARATOR_PATTERN = /(?:[\s.,:!/()-]|\?(?!$))+/g;

const toPhrase = text => foldText(text.trim()).replace(SEPARATOR_PATTERN, ' ').trim();
const createPhraseSet = (...lines) => new Set(lines.flatMap(line => line.split(', ')).map(toPhrase));

/** Each is tested on folded words. A short word must be whole, so that "Rashida" has no rash. */
const ALLERGY_WORD_PATTERNS = [
  /(?<!hypo ?)all?erg|allegi|sensitiv|intoleran|anaphyla|epi ?pen|latex|acrylat|\breact/,
  /\b(swell|swollen|itch|irritat|inflam|blister|dermatitis|puffy|puffed|redness)/,
  /\b(rash|rashes|hives|sore|burning|burned|burnt|sting|stings|stinging|stung)\b/,
];

const AFFIRMATIVE_ANSWERS = createPhraseSet('yes, y, true, 1, x, ja, oui, si, sim');
const NEGATIVE_ANSWERS = createPhraseSet(
  'no, n, none, nil, nope, nothing, never, false, 0, n/a, na, nka, nkda, none known, not that I know of',
  'no allergy, no allergies, no known allergy, no known allergies, no allergies or sensitivities, not allergic',
  'no reaction, no reactions, no sensitivities, no reaction to the patch test',
  'never had a reaction, never had an allergic reaction',
  'allergy: no, allergy: none, allergies: no, allergies: none, allergies: n/a, allergies: none known',
  'nein, keine, non, aucune, ninguna, nao, nenhuma',
);

/** A line that ends in ":" or "?" continues on the next, as in "Allergies:\nNone". */
const SENTENCE_PATTERN = /(?:[:?]\s*|[^.!;\n])+/g;

/**
 * @param {string} text A column's title, or a sentence.
 * @returns {boolean} Whether `text` speaks of an allergy, a reaction, a symptom or latex.
 */
export function hasAllergyWord(text) {
  const words = foldText(text).replace(/[^a-z]+/g, ' ');
  return ALLERGY_WORD_PATTERNS.some(pattern => pattern.test(words));
}

/** @param {string} labeledText A cell with its title, such as "Patch test: Failed". */
export function isFailedPatchTest(labeledText) {
  return /patch/i.test(labeledText) && /\bfail/i.test(labeledText);
}

/** @param {string} cell */
export function isAffirmativeAnswer(cell) {
  return AFFIRMATIVE_ANSWERS.has(toPhrase(cell));
}

/** @param {string} cell Any other answer in an allergy column flags the client. */
export function isNegativeAnswer(cell) {
  return NEGATIVE_ANSWERS.has(toPhrase(cell));
}

/**
 * @param {string} text Text outside the allergy columns.
 * @returns {number} The offset of the first sentence that flags the client, or -1.
 */
export function findAllergyMention(text) {
  const sentences = hasAllergyWord(text) ? [...text.matchAll(SENTENCE_PATTERN)] : [];
  return sentences.find(([sentence]) => hasAllergyWord(sentence) && !isNegativeAnswer(sentence))?.index ?? -1;
}
