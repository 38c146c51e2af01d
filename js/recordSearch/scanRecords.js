import {compareNewestFirst} from '../domain/ordering';
import {isRecordMatch} from './matchRecords';

/**
 * @template T
 * @typedef {(store: import('../Types').Store, entries: import('../clients/clientIndex').ClientEntry[],
 *   control: {signal: AbortSignal, onProgress: (value: T) => void}) => Promise<T>} Scan
 */

/**
 * @typedef {object} SearchResults
 * @property {RegExp[]} patterns
 * @property {{entity: import('./matchRecords').SearchedEntity, record: import('../Types').StoredRecord, clientId: string}[]}
 *   matches Sets and patch tests, newest first, and then clients. At most `MAX_MATCH_COUNT`.
 * @property {number} matchCount This and the other counts include what `matches` leaves out.
 * @property {number} setCount
 * @property {number} patchTestCount
 * @property {number} clientCount The clients with any match.
 */

const MAX_MATCH_COUNT = 500;

// A batch is parsed and searched in about one frame, and the keyboard is served while the next one is read.
const BATCH_RECORD_COUNT = 100;

/**
 * Reads the records of `entries` in order, a few clients at a time, until `signal` aborts.
 *
 * @param {import('../Types').Store} store
 * @param {import('../clients/clientIndex').ClientEntry[]} entries
 * @param {{signal: AbortSignal, includesPhotos: boolean}} options
 * @param {(batch: import('../Types').ClientRecords & {clients: import('../Types').Client[]}) => void} handleBatch
 */
export async function readBatches(store, entries, {signal, includesPhotos}, handleBatch) {
  let entryIndex = 0;
  while (entryIndex < entries.length && !signal.aborted) {
    const clients = [];
    for (let recordCount = 0; entryIndex < entries.length && recordCount < BATCH_RECORD_COUNT; entryIndex++) {
      clients.push(entries[entryIndex].client);
      recordCount += 1 + (entries[entryIndex].summary?.setCount ?? 0);
    }
    const records = await store.readRecordsOfClients(
      clients.map(client => client.id),
      {includesPhotos},
    );
    if (!signal.aborted) {
      handleBatch({clients, ...records});
    }
  }
}

function compareMatches(first, second) {
  if (first.entity === 'client' || second.entity === 'client') {
    return Number(first.entity === 'client') - Number(second.entity === 'client');
  }
  return compareNewestFirst(first.record, second.record);
}

/**
 * @param {RegExp[]} patterns At least one.
 * @returns {Scan<SearchResults>}
 */
export function createSearchScan(patterns) {
  function findMatches(entity, records) {
    return records
      .filter(record => isRecordMatch(entity, record, patterns))
      .map(record => ({entity, record, clientId: record.clientId ?? record.id}));
  }

  return async (store, entries, {signal, onProgress}) => {
    let results = {patterns, matches: [], matchCount: 0, setCount: 0, patchTestCount: 0, clientCount: 0};
    await readBatches(store, entries, {signal, includesPhotos: false}, ({clients, lashSets, patchTests}) => {
      const setMatches = findMatches('lashSet', lashSets);
      const patchTestMatches = findMatches('patchTest', patchTests);
      const matches = [...setMatches, ...patchTestMatches, ...findMatches('client', clients)];
      if (matches.length > 0) {
        results = {
          patterns,
          matches: results.matches.concat(matches).sort(compareMatches).slice(0, MAX_MATCH_COUNT),
          matchCount: results.matchCount + matches.length,
          setCount: results.setCount + setMatches.length,
          patchTestCount: results.patchTestCount + patchTestMatches.length,
          clientCount: results.clientCount + new Set(matches.map(match => match.clientId)).size,
        };
        onProgress(results);
      }
    });
    return results;
  };
}
