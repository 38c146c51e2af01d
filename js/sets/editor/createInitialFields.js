import {countDaysBetween} from '../../domain/dates';
import {isExtensionSet, MAX_INFILL_AGE_DAYS} from '../../domain/setSummary';

function isInfill(lastSet, today) {
  return isExtensionSet(lastSet) && countDaysBetween(lastSet.date, today) <= MAX_INFILL_AGE_DAYS;
}

/**
 * @param {object} options
 * @param {object} [options.lastSet] The client's latest set.
 * @param {object} [options.repeatedSet] Any of her sets. What describes only that visit is not copied.
 * @param {string} options.today
 * @returns {object} The fields that a new set starts with.
 */
export function createInitialFields({lastSet, repeatedSet, today}) {
  if (!repeatedSet) {
    return {date: today, type: lastSet?.type ?? 'classic', visitType: 'full'};
  }
  const {styleName, type, map, products, glue, durationMin} = repeatedSet;
  const visitType = isInfill(lastSet, today) ? 'infill' : 'full';
  return {date: today, visitType, styleName, type, map, products, glue, durationMin};
}
