import {foldText} from '../domain/text';
import {createSearchIndex} from './search/searchIndex';

/**
 * @typedef {object} ClientEntry
 * @property {import('../Types').Client} client
 * @property {import('../Types').LastSetSummary | undefined} summary
 * @property {string} lastSetAt Empty when the client has no set.
 * @property {boolean} hasPendingPatchTest
 * @property {string} foldedName
 * @property {import('./search/searchIndex').SearchDocument} document
 */

/** The order of the Client list: most recent set first, then by name. The id makes the order total. */
function compareEntries(first, second) {
  if (first.lastSetAt !== second.lastSetAt) {
    return first.lastSetAt > second.lastSetAt ? -1 : 1;
  }
  if (first.foldedName !== second.foldedName) {
    return first.foldedName < second.foldedName ? -1 : 1;
  }
  return first.client.id < second.client.id ? -1 : 1;
}

/** Merges two sorted arrays in one pass. Sorting their concatenation would compare far more often. */
function mergeSortedEntries(entries, addedEntries) {
  const mergedEntries = [];
  let addedIndex = 0;
  for (const entry of entries) {
    while (addedIndex < addedEntries.length && compareEntries(addedEntries[addedIndex], entry) < 0) {
      mergedEntries.push(addedEntries[addedIndex++]);
    }
    mergedEntries.push(entry);
  }
  return mergedEntries.concat(addedEntries.slice(addedIndex));
}

/**
 * Keeps the clients of `store` sorted and searchable for the lifetime of the store. A store event only records the
 * changed ids, and the next read moves those entries, so a save does no work that grows with the client count.
 *
 * @param {import('../Types').Store} store
 */
export function createClientIndex(store) {
  const searchIndex = createSearchIndex();
  const staleClientIds = new Set();
  let sortedEntries = store.getClients().map(createEntry).sort(compareEntries);

  store.subscribe(({changedClientIds}) => changedClientIds.forEach(clientId => staleClientIds.add(clientId)));

  function createEntry(client) {
    const summary = store.getLastSetSummary(client.id);
    return {
      client,
      summary,
      lastSetAt: summary?.lastSetAt ?? '',
      hasPendingPatchTest: store.hasPendingPatchTest(client.id),
      foldedName: foldText(client.name),
      document: searchIndex.indexClient(client),
    };
  }

  /** @returns {ClientEntry[]} Every client, in list order. The array keeps its identity until a client changes. */
  function getEntries() {
    if (staleClientIds.size > 0) {
      const unchangedEntries = sortedEntries.filter(entry => !staleClientIds.has(entry.client.id));
      const changedClients = [...staleClientIds].map(clientId => store.getClient(clientId)).filter(Boolean);
      sortedEntries = mergeSortedEntries(unchangedEntries, changedClients.map(createEntry).sort(compareEntries));
      staleClientIds.clear();
    }
    return sortedEntries;
  }

  /**
   * @param {ClientEntry[]} entries From `getEntries`.
   * @param {string[]} terms A result of `parseQuery`.
   * @returns {ClientEntry[]} The entries that contain every term, in the same order.
   */
  function searchEntries(entries, terms) {
    const isMatch = searchIndex.createMatcher(terms);
    return entries.filter(entry => isMatch(entry.document));
  }

  return {getEntries, searchEntries};
}
