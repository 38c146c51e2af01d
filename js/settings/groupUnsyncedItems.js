import {groupBy} from 'es-toolkit';

/** @typedef {import('../Types').UnsyncedItem} UnsyncedItem */

function isPendingUpload(item) {
  return item.op === 'upload' && item.state === 'pending';
}

/**
 * Merges the pending uploads of each client into one item. A rejected upload stays separate, for its recovery action.
 *
 * @param {UnsyncedItem[]} items
 * @returns {(UnsyncedItem & {count: number})[]} The first item of each group, with the group's `count`.
 */
export function groupUnsyncedItems(items) {
  const groups = groupBy(items, item => (isPendingUpload(item) ? `uploads:${item.clientId}` : item.recordId));
  return Object.values(groups).map(group => ({...group[0], count: group.length}));
}
