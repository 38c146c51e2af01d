import {isInfillDue} from '../../domain/setSummary';

/** @typedef {'all' | 'infillDue' | 'allergies'} FilterName */

/**
 * @param {import('../clientIndex').ClientEntry[]} entries
 * @param {string} today
 * @returns {Record<FilterName, import('../clientIndex').ClientEntry[]>} In the order of the filter chips.
 */
export function groupEntriesByFilter(entries, today) {
  return {
    all: entries,
    infillDue: entries.filter(entry => isInfillDue(entry.summary, today)),
    allergies: entries.filter(entry => entry.client.hasAllergy),
  };
}
