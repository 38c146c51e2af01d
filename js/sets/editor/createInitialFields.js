import {pickBy} from 'es-toolkit';
import {countDaysBetween} from '../../domain/dates';
import {isExtensionSet, MAX_INFILL_AGE_DAYS} from '../../domain/setSummary';
import {LASH_SET_FIELDS} from '../lashSetFields';

/** @typedef {import('../../Types').LashSet} LashSet */

function isInfill(lastSet, today) {
  return isExtensionSet(lastSet) && countDaysBetween(lastSet.date, today) <= MAX_INFILL_AGE_DAYS;
}

/**
 * @param {object} options
 * @param {LashSet} [options.lastSet] The client's latest set.
 * @param {LashSet} [options.repeatedSet] Any set of the client.
 * @param {string} options.today
 * @returns {Partial<LashSet>} The fields that a new set starts with.
 */
export function createInitialFields({lastSet, repeatedSet, today}) {
  if (!repeatedSet) {
    return {date: today, type: lastSet?.type ?? 'classic', visitType: 'full'};
  }
  const repeatedFields = pickBy(repeatedSet, (_, fieldName) => LASH_SET_FIELDS[fieldName]?.isRepeated);
  return {...repeatedFields, date: today, visitType: isInfill(lastSet, today) ? 'infill' : 'full'};
}
