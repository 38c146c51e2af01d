// The matcher does not interpret sentences. A warning quotes its source, so a needless one costs the user a glance.
import {difference} from 'es-toolkit';
import {ALLERGENS, COMMON_WORDS} from './allergens';
import {listAllergyDetails} from './clientHistory';
import {createSearchableText, includesName, parseProductText, splitClauses} from './words';

/**
 * @typedef {object} WarningSource One line of the allergy details, or one reaction.
 * @property {string} [line]
 * @property {import('./clientHistory').Reaction} [reaction]
 * @property {import('./allergens').Allergen[]} allergens Those that it names.
 * @property {string[]} names Its distinctive words, and every name of `allergens`.
 */

/**
 * @typedef {object} Warning
 * @property {'treatment' | 'glue' | 'products'} placement The part of the set that raised it.
 * @property {WarningSource} source
 * @property {string} [impliedAllergenKey] Set when no product names the allergen.
 */

const LINE_SEPARATOR_PATTERN = /\n|(?<=[.!?;])\s/;
const MIN_DISTINCTIVE_LENGTH = 3;

function isDistinctive(word) {
  return word.length >= MIN_DISTINCTIVE_LENGTH && !COMMON_WORDS.has(word);
}

/** A name such as "S+" or "Clear" has no distinctive word, so each of its words matches. */
function listMatchingWords(clauseWords) {
  return clauseWords.some(isDistinctive) ? clauseWords.filter(isDistinctive) : clauseWords;
}

function parseSource(text) {
  const clauses = splitClauses(text);
  const searchableText = createSearchableText(clauses.flat());
  const allergens = ALLERGENS.filter(({names}) => names.some(name => includesName(searchableText, name)));
  const names = [...clauses.flatMap(listMatchingWords), ...allergens.flatMap(allergen => allergen.names)];
  return {allergens, names: [...new Set(names)]};
}

/**
 * Call it when the client's records change, and `listWarnings` for each keystroke.
 *
 * @param {import('../../Types').Client} client
 * @param {import('./clientHistory').Reaction[]} reactions
 * @returns {WarningSource[]}
 */
export function listWarningSources(client, reactions) {
  const lines = listAllergyDetails(client).flatMap(details => details.split(LINE_SEPARATOR_PATTERN));
  return [
    ...[...new Set(lines.map(line => line.trim()))].map(line => ({line, ...parseSource(line)})),
    ...reactions.map(reaction => ({reaction, ...parseSource(reaction.text)})),
  ];
}

/**
 * An empty result does not mean that the set is safe: product names omit their ingredients.
 *
 * @param {WarningSource[]} sources
 * @param {Partial<import('../../Types').LashSet>} lashSet
 * @returns {Warning[]}
 */
export function listWarnings(sources, lashSet) {
  const impliedAllergens = ALLERGENS.filter(allergen => allergen.isImpliedBy?.(lashSet));
  const productTexts = [
    {placement: 'glue', text: parseProductText(lashSet.glue)},
    {placement: 'products', text: parseProductText([lashSet.products, lashSet.tint?.shade].join('\n'))},
  ];

  function listSourceWarnings(source) {
    const impliedAllergen = source.allergens.find(allergen => impliedAllergens.includes(allergen));
    // The implied warning already covers a product that names its allergen, as "Sky glue" does.
    const names = difference(source.names, impliedAllergen?.names ?? []);
    const namedWarnings = productTexts
      .filter(({text}) => names.some(name => includesName(text, name)))
      .map(({placement}) => ({placement, source}));
    const warnings = impliedAllergen
      ? [...namedWarnings, {placement: impliedAllergen.placement, source, impliedAllergenKey: impliedAllergen.key}]
      : namedWarnings;
    // Every warning of a reaction would say the same.
    return source.reaction ? warnings.slice(0, 1) : warnings;
  }

  return sources.flatMap(listSourceWarnings);
}
