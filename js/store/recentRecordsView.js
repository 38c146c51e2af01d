import {readClientRecords} from './recordReads';
import {areClientRecordsStale} from './storeEvent';

// Exceeds the number of timeline rows that a tablet shows at once.
const RECENT_SET_COUNT = 14;

/**
 * A client's patch tests and latest sets, which cost the same to read however long her history is. Those of the client
 * who was read last stay in memory until they change, so that her screens have them on their first render.
 */
export function createRecentRecordsView(runTransaction, subscribe) {
  let lastRead = null;

  subscribe(event => {
    if (lastRead && areClientRecordsStale(event, lastRead.clientId, lastRead.records)) {
      lastRead = null;
    }
  });

  /** @returns {import('./recordReads').ClientRecords|undefined} Undefined when they are not in memory. */
  function getRecentRecords(clientId) {
    return lastRead?.clientId === clientId ? lastRead.records : undefined;
  }

  /** @returns {Promise<import('./recordReads').ClientRecords>} */
  function readRecentRecords(clientId) {
    return runTransaction(async transaction => {
      const records = getRecentRecords(clientId) ?? (await readClientRecords(transaction, clientId, RECENT_SET_COUNT));
      lastRead = {clientId, records};
      return records;
    });
  }

  return {getRecentRecords, readRecentRecords};
}
