import dayjs from 'dayjs';
import {orderBy} from 'es-toolkit';
import {mayIncludeLift} from './allergens';
import {splitWords} from './words';

/**
 * @typedef {object} Reaction A patch test or a set that the client reacted to.
 * @property {'patchTest' | 'lashSet'} entity
 * @property {string} id
 * @property {string} date
 * @property {string | null} productName The tested product, or the set's glue.
 * @property {string | null} details What the user saw after the set.
 * @property {string} text Everything that may name the cause.
 */

/** @typedef {Pick<import('../../Types').ClientRecords, 'lashSets' | 'patchTests'>} History Each newest first. */

const joinLines = lines => lines.filter(Boolean).join('\n');

const RETEST_INTERVAL_MONTHS = 6;
const UNNAMED_GLUE_WORD_PATTERN = /^(glue|adhesive|\d*ml)$/;

/**
 * @param {import('../../Types').Client} client
 * @returns {string[]} The allergy details that another device wrote and that the user has not reviewed.
 */
export function listSupersededDetails({supersededValues}) {
  return (supersededValues ?? [])
    .filter(({field, value}) => field === 'allergyDetails' && value)
    .map(({value}) => value);
}

/** @param {import('../../Types').Client} client */
export function isFlagged(client) {
  return Boolean(client.hasAllergy) || listSupersededDetails(client).length > 0;
}

/**
 * @param {import('../../Types').Client} client
 * @returns {string[]} The current allergy details and the superseded ones. Empty unless `client` is flagged.
 */
export function listAllergyDetails(client) {
  return isFlagged(client) ? [client.allergyDetails, ...listSupersededDetails(client)].filter(Boolean) : [];
}

/** A superseded result counts until the user has reviewed it. */
function mayHaveReacted({result, supersededValues}) {
  return result === 'reacted' || supersededValues?.some(({field, value}) => field === 'result' && value === 'reacted');
}

/**
 * @param {History} history
 * @returns {Reaction[]} Newest first. A later pass ends none of them.
 */
export function listReactions({lashSets, patchTests}) {
  const testReactions = patchTests.filter(mayHaveReacted).map(({id, date, productName = null, notes}) => ({
    entity: 'patchTest',
    id,
    date,
    productName,
    details: null,
    text: joinLines([productName, notes]),
  }));
  const setReactions = lashSets
    .filter(({reactionDetails}) => reactionDetails)
    .map(({id, date, type, glue = null, products, lift, tint, reactionDetails}) => ({
      entity: 'lashSet',
      id,
      date,
      productName: glue,
      details: reactionDetails,
      text: joinLines([glue, products, mayIncludeLift({type, lift}) && 'lift', tint && 'tint', reactionDetails]),
    }));
  return orderBy([...testReactions, ...setReactions], ['date'], ['desc']);
}

/**
 * @param {History} history
 * @param {string} today
 * @returns {boolean} Whether the client has passed a test, but has had neither a pass nor a set for six months.
 */
export function isRetestDue({lashSets, patchTests}, today) {
  const passedTests = patchTests.filter(({result}) => result === 'passed');
  const earliestDate = dayjs(today).subtract(RETEST_INTERVAL_MONTHS, 'month').format('YYYY-MM-DD');
  return passedTests.length > 0 && [...passedTests, ...lashSets].every(({date}) => date < earliestDate);
}

function normalizeGlueName(glue) {
  return splitWords(glue ?? '')
    .filter(word => !UNNAMED_GLUE_WORD_PATTERN.test(word))
    .join('');
}

/**
 * @param {History} history Without the set that is being checked.
 * @returns {(glue: string | null) => boolean} Whether the client has a history, and `glue` is in none of the passed
 *   tests and earlier sets. "Lady Bond" is found in "London Lash Lady Bond".
 */
export function createFirstUseCheck({lashSets, patchTests}) {
  const hasHistory = lashSets.length + patchTests.length > 0;
  const testedNames = patchTests.filter(({result}) => result === 'passed').map(({productName}) => productName);
  const knownNames = [...new Set([...testedNames, ...lashSets.map(({glue}) => glue)])].map(normalizeGlueName);
  return glue => {
    const glueName = normalizeGlueName(glue);
    return hasHistory && glueName !== '' && !knownNames.some(knownName => knownName.includes(glueName));
  };
}
