// Hooks for the values that are held in memory. Each renders again only when its own value changes.
import {useNavigation} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import {useCallback, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {countRemainingClients} from '../domain/freeLimits';
import {useAccount} from './AccountProvider';

function useCachedValue(selectValue) {
  const {store} = useAccount();
  return useSyncExternalStore(store.subscribe, () => selectValue(store));
}

export function useUser() {
  return useCachedValue(useShallow(store => store.getUser()));
}

/** Returns undefined once the client is deleted. */
export function useClient(clientId) {
  return useCachedValue(store => store.getClient(clientId));
}

export function useClientCount() {
  return useCachedValue(store => store.getClientCount());
}

/** @returns {number} `Infinity` on Pro. */
export function useRemainingClientCount() {
  return useCachedValue(store =>
    countRemainingClients({isPro: store.getUser().isPro, clientCount: store.getClientCount()}),
  );
}

/** @returns {import('../Types').LastSetSummary|undefined} */
export function useLastSetSummary(clientId) {
  return useCachedValue(store => store.getLastSetSummary(clientId));
}

/** @returns {import('../Types').Draft|null} */
export function useDraft() {
  return useCachedValue(store => store.getDraft());
}

/** @returns {Partial<Pick<import('../Types').Draft, 'addedPhotos' | 'removedPhotoIds'>>} */
export function useDraftPhotos() {
  return useCachedValue(useShallow(store => pick(store.getDraft() ?? {}, ['addedPhotos', 'removedPhotoIds'])));
}

/** @returns {{code: string, message: string}|undefined} Why the server rejected the record's queued change. */
export function useRejection(recordId) {
  return useCachedValue(useShallow(store => store.getRejection(recordId)));
}

/**
 * The whole queue is listed again after each edit, so a covered screen waits until it is focused.
 *
 * @returns {import('../Types').UnsyncedItem[]}
 */
export function useUnsyncedItems() {
  const {store} = useAccount();
  const navigation = useNavigation();
  const subscribe = useCallback(
    onChange => {
      const unsubscribeFunctions = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, store.getUnsyncedItems);
}

/** @returns {import('../Types').PendingUpload[]} */
export function usePendingUploads() {
  return useCachedValue(useShallow(store => store.getPendingUploads()));
}

/** @returns {import('../Types').SyncNotice[]} */
export function useNotices() {
  return useCachedValue(store => store.getNotices());
}

/**
 * A setting of this account on this device.
 *
 * @returns {[*, (value: *) => Promise<void>]} The value, undefined until it is first saved, and its save function.
 */
export function usePreference(name) {
  const {store} = useAccount();
  const savePreference = useCallback(value => store.savePreference(name, value), [store, name]);
  return [useCachedValue(() => store.getPreference(name)), savePreference];
}

/** @returns {import('../sync/syncStatus').SyncStatus} */
export function useSyncStatus() {
  return useStore(useAccount().syncEngine.statusStore);
}

/** Whether records may be missing because no pull has completed. The pull's progress does not cause a render. */
export function useIsFirstSync() {
  return useStore(useAccount().syncEngine.statusStore, syncStatus => syncStatus.isFirstSync);
}
