import dayjs from 'dayjs';
import {partition, sortBy} from 'es-toolkit';
import {isFlagged} from '../../domain/allergies';
import {toCalendarDate} from '../../domain/dates';
import {isInfillDue, MAX_INFILL_AGE_DAYS} from '../../domain/setSummary';

/** @typedef {'all' | 'infillDue' | 'allergies' | 'lapsed' | 'patchTestPending' | 'archived'} FilterName */
/** @typedef {import('../clientIndex').ClientEntry} ClientEntry */

const MAX_LAPSED_AGE_DAYS = 180;
const PERMANENT_FILTER_NAMES = ['all', 'infillDue', 'allergies'];

function listLapsedEntries(entries, today) {
  const [earliestDate, infillDate] = [MAX_LAPSED_AGE_DAYS, MAX_INFILL_AGE_DAYS].map(dayCount =>
    toCalendarDate(dayjs(today).subtract(dayCount, 'day')),
  );
  return entries.filter(({lastSetAt}) => lastSetAt >= earliestDate && lastSetAt < infillDate);
}

/**
 * @param {ClientEntry[]} entries
 * @param {string} today
 * @returns {Partial<Record<FilterName, ClientEntry[]>>} In the order of the filter chips. A filter that is not
 *   permanent is left out while it is empty, and only `archived` holds archived clients.
 */
export function groupEntriesByFilter(entries, today) {
  const [archivedEntries, activeEntries] = partition(entries, entry => entry.client.isArchived);
  const dueEntries = activeEntries.filter(entry => isInfillDue(entry.summary, today));
  const entriesByFilter = {
    all: activeEntries,
    infillDue: sortBy(dueEntries, ['lastSetAt', 'foldedName']),
    allergies: activeEntries.filter(entry => isFlagged(entry.client)),
    patchTestPending: activeEntries.filter(entry => entry.hasPendingPatchTest),
    lapsed: listLapsedEntries(activeEntries, today),
    archived: archivedEntries,
  };
  return Object.fromEntries(
    Object.entries(entriesByFilter).filter(([name, {length}]) => length > 0 || PERMANENT_FILTER_NAMES.includes(name)),
  );
}
