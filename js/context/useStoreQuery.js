import {useCallback, useEffect, useState} from 'react';
import {useAccount} from './AccountProvider';

/**
 * @template T
 * @typedef {object} StoreQuery
 * @property {T} initialValue
 * @property {(store: import('../store/createStore').Store) => Promise<T>} readValue
 * @property {(event: import('../store/storeEvent').StoreEvent, value: T) => boolean} isStale
 */

/**
 * Reads a value from storage, and again whenever a store event makes it stale. The previous value stays on screen
 * during a later read.
 *
 * @template T
 * @param {StoreQuery<T>} query Must keep its identity between renders.
 * @returns {{status: 'loading'|'ready'|'failed', value: T, retry: () => void}}
 */
export function useStoreQuery(query) {
  const {store} = useAccount();
  const [result, setResult] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    let value = query.initialValue;

    // The store runs reads and writes in order, so `value` is current when the next event arrives.
    async function refreshValue() {
      let status = 'ready';
      try {
        value = await query.readValue(store);
      } catch {
        status = 'failed';
      }
      if (isMounted) {
        setResult({query, status, value});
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
    setResult(null);
    setRetryCount(count => count + 1);
  }, []);

  const {status, value} = result?.query === query ? result : {status: 'loading', value: query.initialValue};
  return {status, value, retry};
}
