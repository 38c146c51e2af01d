import {pick} from 'es-toolkit';
import {countDaysBetween} from '../../domain/dates';
import {LASH_SET_FIELDS} from '../../domain/lashSetFields';
import {isExtensionSet, isLift, MAX_INFILL_AGE_DAYS} from '../../domain/setSummary';

/** @typedef {import('../../Types').LashSet} LashSet */

function isInfill(lastSet, today) {
  return isExtensionSet(lastSet) && countDaysBetween(lastSet.date, today) <= MAX_INFILL_AGE_DAYS;
}

function getVisitKind(lashSet) {
  return isLift(lashSet) ? 'lift' : (lashSet.visitType ?? 'full');
}

/**
 * @param {LashSet[]} lashSets Newest first.
 * @param {Pick<LashSet, 'type' | 'visitType'>} visit
 * @returns {number | undefined} The latest recorded duration of the same kind: a full set, infill, removal or lift.
 */
export function findLastDuration(lashSets, visit) {
  return lashSets.find(lashSet => lashSet.durationMin > 0 && getVisitKind(lashSet) === getVisitKind(visit))
    ?.durationMin;
}

/**
 * @param {object} options
 * @param {LashSet[]} options.lashSets The client's sets, newest first.
 * @param {LashSet} [options.repeatedSet] One of `lashSets`.
 * @param {string} options.today
 * @returns {Partial<LashSet>} The fields that a new set starts with.
 */
export function createInitialFields({lashSets, repeatedSet, today}) {
  const [lastSet] = lashSets;
  if (!repeatedSet) {
    return {date: today, type: lastSet?.type ?? 'classic', visitType: 'full'};
  }
  const visit = {type: repeatedSet.type, visitType: isInfill(lastSet, today) ? 'infill' : 'full'};
  const repeatedFields = Object.values(LASH_SET_FIELDS).filter(field => field.isRepeated && field.appliesTo(visit));
  return {
    ...pick(
      repeatedSet,
      repeatedFields.map(field => field.name),
    ),
    ...visit,
    date: today,
    durationMin: findLastDuration(lashSets, visit),
  };
}
