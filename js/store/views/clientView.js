import {groupBy} from 'es-toolkit';
import {PENDING_PATCH_TEST_TABLE, SUMMARY_TABLE} from '../schema';

/** Synchronous reads of the live clients. `subscribe` delivers the store's events. */
export function createClientView(database, subscribe) {
  const clients = database.getTable('client');
  const summaries = database.getTable(SUMMARY_TABLE);
  const pendingPatchTests = database.getTable(PENDING_PATCH_TEST_TABLE);
  const deletedIds = new Set(clients.listRows().flatMap(client => (client.deletedAt ? client.id : [])));

  subscribe(({changedClientIds}) =>
    changedClientIds.forEach(id => (clients.getRow(id)?.deletedAt ? deletedIds.add(id) : deletedIds.delete(id))),
  );

  /** @returns {import('../../Types').Client|undefined} */
  function getClient(clientId) {
    return deletedIds.has(clientId) ? undefined : clients.getRow(clientId);
  }

  /** @returns {string[]} Those without a set come last. */
  function listClientIdsByLastSet() {
    const idsByDate = groupBy(
      clients.listIds().filter(id => !deletedIds.has(id)),
      id => summaries.getRow(id)?.lastSetAt ?? '',
    );
    return Object.keys(idsByDate)
      .sort()
      .reverse()
      .flatMap(date => idsByDate[date]);
  }

  return {
    getClient,
    listClientIdsByLastSet,
    getClients: () => clients.listRows().filter(client => !client.deletedAt),
    getClientCount: () => clients.getRowCount() - deletedIds.size,
    /** @returns {import('../../Types').LastSetSummary|undefined} */
    getLastSetSummary: clientId => getClient(clientId) && summaries.getRow(clientId),
    /** Whether the client's latest patch test awaits its result. */
    hasPendingPatchTest: clientId => pendingPatchTests.getRow(clientId) === true,
  };
}
