import {useCallback, useEffect, useState} from 'react';
import {useAccount} from './AccountProvider';

/**
 * @template T
 * @typedef {object} StoreQuery
 * @property {string} key Names what is read. A query that replaces one with the same key inherits its result.
 * @property {T} initialValue
 * @property {(store: import('../store/createStore').Store) => T|undefined} [getCachedValue] For the first render.
 * @property {(store: import('../store/createStore').Store) => Promise<T>} readValue
 * @property {(event: import('../store/storeEvent').StoreEvent, value: T) => boolean} isStale
 */

function createInitialResult(store, query) {
  const cachedValue = query.getCachedValue?.(store);
  return {key: query.key, status: cachedValue ? 'ready' : 'loading', value: cachedValue ?? query.initialValue};
}

/** Keeps the identity of `result` when nothing changes, so that confirming a cached value renders nothing. */
function updateResult(result, {status, value = result.value}) {
  return status === result.status && value === result.value ? result : {...result, status, value};
}

/**
 * Reads a value from storage, and again whenever a store event makes it stale. The previous value stays on screen
 * during a later read, and after a failed one.
 *
 * @template T
 * @param {StoreQuery<T>} query Must keep its identity between renders.
 * @returns {{status: 'loading'|'ready'|'failed', value: T, retry: () => void}}
 */
export function useStoreQuery(query) {
  const {store} = useAccount();
  const [result, setResult] = useState(() => createInitialResult(store, query));
  const [retryCount, setRetryCount] = useState(0);
  if (result.key !== query.key) {
    setResult(createInitialResult(store, query));
  }

  useEffect(() => {
    let isMounted = true;
    let value = query.initialValue;

    // The store runs reads and writes in order, so `value` is current when the next event arrives.
    async function refreshValue() {
      let update;
      try {
        value = await query.readValue(store);
        update = {status: 'ready', value};
      } catch {
        update = {status: 'failed'};
      }
      if (isMounted) {
        setResult(previousResult => updateResult(previousResult, update));
      }
    }

    refreshValue();
    const unsubscribe = store.subscribe(event => {
      if (query.isStale(event, value)) {
        refreshValue();
      }
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [store, query, retryCount]);

  const retry = useCallback(() => {
    setResult(previousResult => updateResult(previousResult, {status: 'loading'}));
    setRetryCount(count => count + 1);
  }, []);

  return {status: result.status, value: result.value, retry};
}
