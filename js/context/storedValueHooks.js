// Hooks for the values that are read from storage on demand.
import {useMemo} from 'react';
import {RECENT_VALUES_KEY} from '../store/keys';
import {useStoreQuery} from './useStoreQuery';

const SAVED_MAPS_QUERY = {
  initialValue: [],
  readValue: store => store.readSavedMaps(),
  isStale: event => event.changedTableNames.has('savedMap'),
};

const RECENT_VALUES_QUERY = {
  initialValue: {styleName: [], glue: [], products: []},
  readValue: store => store.readRecentValues(),
  isStale: event => event.changedTableNames.has(RECENT_VALUES_KEY),
};

function createClientRecordsQuery(clientId) {
  return {
    initialValue: {lashSets: [], patchTests: [], photosBySetId: new Map()},
    readValue: store => store.readClientRecords(clientId),
    isStale: ({changedClientIds, changedParentIds}, {lashSets}) =>
      changedClientIds.has(clientId) ||
      changedParentIds.has(clientId) ||
      lashSets.some(lashSet => changedParentIds.has(lashSet.id)),
  };
}

/**
 * A client's sets and patch tests, newest first. `photosBySetId` has an array for every set.
 *
 * @returns {{status: 'loading'|'ready'|'failed', lashSets: object[], patchTests: object[],
 *   photosBySetId: Map<string, object[]>, retry: () => void}}
 */
export function useClientRecords(clientId) {
  const query = useMemo(() => createClientRecordsQuery(clientId), [clientId]);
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
