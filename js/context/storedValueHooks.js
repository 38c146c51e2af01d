// Hooks for the values that are read from storage on demand.
import {useCallback, useEffect, useMemo, useState} from 'react';
import {shallow} from 'zustand/vanilla/shallow';
import {createEmptyClientRecords} from '../store/records/recordReads';
import {useAccount} from './AccountProvider';
import {reuseClientRecords} from './reuseClientRecords';

/**
 * @template T
 * @typedef {object} StoreQuery
 * @property {T} initialValue
 * @property {(store: import('../Types').Store, previousValue: T) => Promise<T>} readValue
 * @property {(event: import('../Types').StoreEvent, value: T) => boolean} isStale
 */

const SAVED_MAPS_QUERY = {
  initialValue: [],
  readValue: store => store.readSavedMaps(),
  isStale: event => event.changedTableNames.has('savedMap'),
};

const RECENT_VALUES_QUERY = {
  initialValue: {styleName: [], glue: [], products: [], batchesByGlue: {}},
  readValue: store => store.readRecentValues(),
  isStale: event => event.changedClientIds.size > 0,
};

function createClientRecordsQuery(clientId) {
  return {
    initialValue: createEmptyClientRecords(),
    readValue: async (store, previousRecords) =>
      reuseClientRecords(previousRecords, await store.readClientRecords(clientId)),
    isStale: ({changedClientIds, changedParentIds}, {lashSets}) =>
      changedClientIds.has(clientId) ||
      changedParentIds.has(clientId) ||
      lashSets.some(lashSet => changedParentIds.has(lashSet.id)),
  };
}

/**
 * Reads a value from storage, and again whenever a store event makes it stale. The previous value stays on screen
 * during a later read, and after a failed one.
 *
 * @template T
 * @param {StoreQuery<T>} query Must keep its identity between renders.
 * @returns {{status: 'loading'|'ready'|'failed', value: T, retry: () => void}}
 */
function useStoreQuery(query) {
  const {store} = useAccount();
  const [result, setResult] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    let isReading = false;
    let value = query.initialValue;

    async function refreshValue() {
      isReading = true;
      try {
        value = await query.readValue(store, value);
        showResult({status: 'ready', value});
      } catch {
        // The store has logged the failure.
        showResult({status: 'failed'});
      }
      isReading = false;
    }

    function showResult(fields) {
      if (isMounted) {
        setResult(previous => {
          const next = {...(previous?.query === query && previous), query, ...fields};
          return shallow(previous, next) ? previous : next;
        });
      }
    }

    refreshValue();
    // The store runs reads and writes in order, so a pending read includes every write that is reported before it ends.
    const unsubscribe = store.subscribe(event => !isReading && query.isStale(event, value) && refreshValue());
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [store, query, retryCount]);

  const retry = useCallback(() => {
    setResult(previous => ({...previous, status: 'loading'}));
    setRetryCount(count => count + 1);
  }, []);

  const {status = 'loading', value = query.initialValue} = result?.query === query ? result : {};
  return {status, value, retry};
}

/**
 * A client's whole history.
 *
 * @param {string} clientId
 * @returns {import('../Types').ClientRecords & {status: 'loading'|'ready'|'failed', retry: () => void}}
 */
export function useClientRecords(clientId) {
  const {status, value, retry} = useStoreQuery(useMemo(() => createClientRecordsQuery(clientId), [clientId]));
  return useMemo(() => ({status, ...value, retry}), [status, value, retry]);
}

/** @returns {import('../Types').SavedMap[]} Oldest first. */
export function useSavedMaps() {
  return useStoreQuery(SAVED_MAPS_QUERY).value;
}

/** @returns {import('../Types').RecentValues} */
export function useRecentValues() {
  return useStoreQuery(RECENT_VALUES_QUERY).value;
}
