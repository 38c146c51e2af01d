/** @typedef {import('./clientIndex').ClientEntry} ClientEntry */

/**
 * The order of the Client list: most recent set first, then by name. The id makes the order total.
 *
 * @param {ClientEntry} first
 * @param {ClientEntry} second
 */
export function compareEntries(first, second) {
  if (first.lastSetAt !== second.lastSetAt) {
    return first.lastSetAt > second.lastSetAt ? -1 : 1;
  }
  if (first.foldedName !== second.foldedName) {
    return first.foldedName < second.foldedName ? -1 : 1;
  }
  if (first.client.id !== second.client.id) {
    return first.client.id < second.client.id ? -1 : 1;
  }
  return 0;
}

/**
 * @param {ClientEntry[]} sortedEntries
 * @param {ClientEntry} entry
 * @returns {number} The index of `entry`, or the index at which to insert it, by binary search.
 */
export function findSortedIndex(sortedEntries, entry) {
  let lowIndex = 0;
  let highIndex = sortedEntries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareEntries(sortedEntries[middleIndex], entry) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
