import {getParentReference} from './idLists';
import {CHANGE_TABLE, CLIENT_TABLE, parseKey, SUMMARY_TABLE_NAME, UPLOAD_TABLE} from './keys';

/**
 * @typedef {object} StoreEvent What one transaction changed.
 * @property {Set<string>} changedClientIds Clients that were added, edited or removed, or whose summary changed.
 * @property {Set<string>} changedParentIds Clients with a changed set or patch test, and sets with a changed photo.
 * @property {Set<string>} changedQueueIds Records whose queued changes or upload changed.
 * @property {Set<string>} changedTableNames
 */

/**
 * @param {Map<string, *>} writes
 * @returns {StoreEvent}
 */
export function createStoreEvent(writes) {
  const event = {
    changedClientIds: new Set(),
    changedParentIds: new Set(),
    changedQueueIds: new Set(),
    changedTableNames: new Set(),
  };
  writes.forEach((value, key) => {
    const {tableName, id} = parseKey(key);
    // A removed record has no value. It was hidden by an earlier transaction, which reported its parent.
    const parent = value && getParentReference(tableName, value);
    event.changedTableNames.add(tableName);
    if (parent) {
      event.changedParentIds.add(parent.id);
    } else if (tableName === CLIENT_TABLE.name || tableName === SUMMARY_TABLE_NAME) {
      event.changedClientIds.add(id);
    } else if (tableName === CHANGE_TABLE.name || tableName === UPLOAD_TABLE.name) {
      event.changedQueueIds.add(id);
    }
  });
  return event;
}

/**
 * @param {StoreEvent} event
 * @param {string} clientId
 * @param {import('./recordReads').ClientRecords} clientRecords Read before `event`.
 */
export function areClientRecordsStale({changedClientIds, changedParentIds}, clientId, {lashSets}) {
  return (
    changedClientIds.has(clientId) ||
    changedParentIds.has(clientId) ||
    lashSets.some(lashSet => changedParentIds.has(lashSet.id))
  );
}
