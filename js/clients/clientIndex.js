import {foldText} from '../domain/text';
import {compareEntries, findSortedIndex} from './clientOrder';
import {createSearchIndex} from './search/searchIndex';

/**
 * @typedef {object} ClientEntry
 * @property {import('../api/generated/types').components['schemas']['Client']} client
 * @property {object | undefined} summary The summary of her last set.
 * @property {string} lastSetAt Empty when she has no set.
 * @property {string} foldedName
 * @property {number} documentId Her document in the search index.
 */

/**
 * Keeps the clients of `store` sorted and searchable for the lifetime of the store. A store event only records the
 * changed ids, and the next read moves those entries, so a save does no work that grows with the client count.
 *
 * @param {object} store
 */
export function createClientIndex(store) {
  const searchIndex = createSearchIndex();
  const entriesByClientId = new Map();
  const staleClientIds = new Set();
  let sortedEntries = store.getClients().map(registerClient).sort(compareEntries);

  store.subscribe(({changedClientIds}) => changedClientIds.forEach(clientId => staleClientIds.add(clientId)));

  function registerClient(client) {
    const summary = store.getLastSetSummary(client.id);
    const entry = {
      client,
      summary,
      lastSetAt: summary?.lastSetAt ?? '',
      foldedName: foldText(client.name),
      documentId: searchIndex.indexClient(client),
    };
    entriesByClientId.set(client.id, entry);
    return entry;
  }

  function refreshEntry(clientId) {
    const staleEntry = entriesByClientId.get(clientId);
    if (staleEntry) {
      sortedEntries.splice(findSortedIndex(sortedEntries, staleEntry), 1);
      entriesByClientId.delete(clientId);
    }
    const client = store.getClient(clientId);
    if (client) {
      const entry = registerClient(client);
      sortedEntries.splice(findSortedIndex(sortedEntries, entry), 0, entry);
    }
  }

  /** @returns {ClientEntry[]} Every client, in list order. The array keeps its identity until a client changes. */
  function getEntries() {
    if (staleClientIds.size > 0) {
      sortedEntries = sortedEntries.slice();
      staleClientIds.forEach(refreshEntry);
      staleClientIds.clear();
    }
    return sortedEntries;
  }

  /**
   * @param {ClientEntry[]} entries A result of `getEntries`.
   * @param {string[]} terms A result of `parseQuery`.
   * @returns {ClientEntry[]} The entries that contain every term, in the same order.
   */
  function searchEntries(entries, terms) {
    const documentIds = searchIndex.findDocumentIds(terms);
    return entries.filter(entry => documentIds.has(entry.documentId));
  }

  return {getEntries, searchEntries};
}
