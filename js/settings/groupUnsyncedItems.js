import {groupBy} from 'es-toolkit';

/** @typedef {import('../Types').UnsyncedItem & {recordIds: string[]}} ItemGroup */

function getGroupKey({entity, recordId, op, state, clientId}) {
  return op === 'upload' && state === 'pending' ? `${entity}:${clientId}` : recordId;
}

/**
 * Merges the pending uploads of each client into one item, which has the first `errorCode` among them. A rejected
 * upload stays separate, for its recovery action.
 *
 * @param {import('../Types').UnsyncedItem[]} items
 * @returns {ItemGroup[]}
 */
export function groupUnsyncedItems(items) {
  return Object.values(groupBy(items, getGroupKey)).map(group => ({
    ...(group.find(item => item.errorCode) ?? group[0]),
    recordIds: group.map(item => item.recordId),
  }));
}
