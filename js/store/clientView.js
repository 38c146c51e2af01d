import {CLIENT_TABLE, SUMMARY_TABLE_NAME} from './keys';

/** Synchronous reads of the live clients. `subscribe` delivers the store's events. */
export function createClientView(cache, subscribe) {
  const storedClients = cache.getTable(CLIENT_TABLE.name);
  const summaries = cache.getTable(SUMMARY_TABLE_NAME);
  const liveClients = new Map();

  function indexClient(clientId) {
    const client = storedClients.get(clientId);
    if (client && !client.deletedAt) {
      liveClients.set(clientId, client);
    } else {
      liveClients.delete(clientId);
    }
  }

  storedClients.forEach(client => indexClient(client.id));
  subscribe(({changedClientIds, changedTableNames}) => {
    if (changedTableNames.has(CLIENT_TABLE.name)) {
      changedClientIds.forEach(indexClient);
    }
  });

  return {
    getClient: clientId => liveClients.get(clientId),
    getClients: () => [...liveClients.values()],
    getClientCount: () => liveClients.size,
    /** @returns {import('./summaries').LastSetSummary|undefined} */
    getLastSetSummary: clientId => (liveClients.has(clientId) ? summaries.get(clientId) : undefined),
  };
}
