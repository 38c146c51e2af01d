// Hooks for the values that are read from storage on demand.
import {useMemo} from 'react';
import {RECENT_VALUES_KEY} from '../store/keys';
import {createEmptyClientRecords} from '../store/recordReads';
import {areClientRecordsStale} from '../store/storeEvent';
import {useStoreQuery} from './useStoreQuery';

const SAVED_MAPS_QUERY = {
  key: 'savedMaps',
  initialValue: [],
  readValue: store => store.readSavedMaps(),
  isStale: event => event.changedTableNames.has('savedMap'),
};

const RECENT_VALUES_QUERY = {
  key: 'recentValues',
  initialValue: {styleName: [], glue: [], products: []},
  readValue: store => store.readRecentValues(),
  isStale: event => event.changedTableNames.has(RECENT_VALUES_KEY),
};

function createClientRecordsQuery(clientId, {requiredSetId, requiresAllSets}) {
  function hasRequiredSets(store, {lashSets}) {
    if (lashSets.length === (store.getLastSetSummary(clientId)?.setCount ?? 0)) {
      return true;
    }
    return !requiresAllSets && (!requiredSetId || lashSets.some(({id}) => id === requiredSetId));
  }

  return {
    key: `clientRecords:${clientId}:${requiredSetId}`,
    initialValue: createEmptyClientRecords(),
    getCachedValue(store) {
      const recentRecords = store.getRecentRecords(clientId);
      return recentRecords && hasRequiredSets(store, recentRecords) ? recentRecords : undefined;
    },
    async readValue(store) {
      const recentRecords = await store.readRecentRecords(clientId);
      return hasRequiredSets(store, recentRecords) ? recentRecords : store.readClientRecords(clientId);
    },
    isStale: (event, clientRecords) => areClientRecordsStale(event, clientId, clientRecords),
  };
}

/**
 * A client's patch tests and latest sets. Her earlier sets are read only when an option requires them.
 *
 * @param {string} clientId
 * @param {{requiredSetId?: string | null, requiresAllSets?: boolean}} [options]
 * @returns {import('../store/recordReads').ClientRecords & {status: 'loading'|'ready'|'failed', retry: () => void}}
 */
export function useClientRecords(clientId, {requiredSetId, requiresAllSets} = {}) {
  const query = useMemo(
    () => createClientRecordsQuery(clientId, {requiredSetId, requiresAllSets}),
    [clientId, requiredSetId, requiresAllSets],
  );
  const {status, value, retry} = useStoreQuery(query);
  return useMemo(() => ({status, ...value, retry}), [status, value, retry]);
}

/** The saved maps, oldest first. */
export function useSavedMaps() {
  return useStoreQuery(SAVED_MAPS_QUERY).value;
}

/** @returns {{styleName: string[], glue: string[], products: string[]}} Most recent first. */
export function useRecentValues() {
  return useStoreQuery(RECENT_VALUES_QUERY).value;
}
