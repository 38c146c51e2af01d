import {strings} from '../strings';
import {countDaysBetween, formatAge, formatLongDate} from './dates';

const MIN_INFILL_AGE_DAYS = 14;
export const MAX_INFILL_AGE_DAYS = 28;

/**
 * @param {string} type A value from a newer release is shown as stored.
 * @returns {string}
 */
export function getSetTypeLabel(type) {
  return strings.sets.types[type] ?? type;
}

/**
 * @param {string | null} [visitType] A value from a newer release is shown as stored.
 * @returns {string | null} null without a `visitType`.
 */
export function getVisitTypeLabel(visitType) {
  return strings.sets.visitTypes[visitType] ?? visitType ?? null;
}

/**
 * @param {Pick<import('../Types').LashSet, 'styleName' | 'type' | 'visitType' | 'tint'>} lashSet
 * @returns {string} The style name, or a title for the type, such as "Hybrid set".
 */
export function getSetTitle({styleName, type, visitType, tint}) {
  const {defaultTitles} = strings.sets;
  if (styleName) {
    return styleName;
  }
  if (isLift({type})) {
    return tint ? defaultTitles.liftAndTint : defaultTitles.lift;
  }
  return visitType === 'removal' ? defaultTitles.removal : (defaultTitles[type] ?? defaultTitles.other);
}

/**
 * @param {{result: string, date: string}} patchTest
 * @returns {string} For example "Patch test passed 14 Sep 2026".
 */
export function formatPatchTest({result, date}) {
  const {patchTestSummaries} = strings.sets;
  return `${patchTestSummaries[result] ?? patchTestSummaries.unknown} ${formatLongDate(date)}`;
}

/** @param {{type: string}} lashSet */
export function isLift({type}) {
  return type === 'lift';
}

/**
 * @param {{type: string, visitType?: string | null}} lashSet
 * @returns {string | null} The visit type, which a lift has none of, whatever an earlier release stored.
 */
export function getVisitLabel(lashSet) {
  return isLift(lashSet) ? null : getVisitTypeLabel(lashSet.visitType);
}

/**
 * @param {{type: string, visitType?: string | null}} lashSet
 * @returns {boolean} Whether the client left with extensions.
 */
export function isExtensionSet({type, visitType}) {
  return type !== 'lift' && visitType !== 'removal';
}

/**
 * @param {{lastSetAt: string, type: string, visitType?: string | null} | undefined} summary Of the client's last set.
 * @param {string} today
 * @returns {boolean}
 */
export function isInfillDue(summary, today) {
  if (!summary || !isExtensionSet(summary)) {
    return false;
  }
  const ageDays = countDaysBetween(summary.lastSetAt, today);
  return ageDays >= MIN_INFILL_AGE_DAYS && ageDays <= MAX_INFILL_AGE_DAYS;
}

/**
 * @param {string} date The date of a set.
 * @param {string} today
 * @returns {string} In days while an infill can follow, such as "14 days ago", and then in weeks or longer units.
 */
export function formatSetAge(date, today) {
  const ageDays = countDaysBetween(date, today);
  return ageDays > 1 && ageDays <= MAX_INFILL_AGE_DAYS ? strings.sets.formatDaysAgo(ageDays) : formatAge(date, today);
}
