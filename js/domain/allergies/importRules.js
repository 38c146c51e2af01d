// Which imported text flags a client. Unclear text does: the preview shows it, with a switch that clears the flag.
import {foldText} from '../text';
import {splitWords} from './words';

const toPhrase = text => splitWords(text).join(' ');
const createPhraseSet = (...lines) => new Set(lines.flatMap(line => line.split(', ')).map(toPhrase));

/** Each begins a word of the folded text. A trailing space ends the word, so that "Rashida" has no rash. */
const ALLERGY_STEMS = [
  ...['allerg', 'alerg', 'react', 'sensitiv', 'intoleran', 'anaphyla', 'latex'],
  ...['swell', 'swollen', 'rash ', 'rashes', 'hives', 'itch', 'irritat', 'blister', 'puffy', 'redness', 'burning'],
  ...['sting ', 'stings', 'stinging', 'stung'],
].map(stem => ` ${stem}`);

const AFFIRMATIVE_ANSWERS = createPhraseSet('yes, y, true, 1, x, ja, oui, si, sim');
const NEGATIVE_ANSWERS = createPhraseSet(
  'no, n, none, nil, nope, nothing, never, false, 0, n/a, na, nka, nkda, none known, not that I know of',
  'no allergy, no allergies, no known allergy, no known allergies, no allergies or sensitivities, not allergic',
  'no reaction, no reaction to the patch test, never had a reaction, never had an allergic reaction',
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
  const spacedText = ` ${foldText(text).replace(/[^a-z]+/g, ' ')} `;
  return ALLERGY_STEMS.some(stem => spacedText.includes(stem));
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
