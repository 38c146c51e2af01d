import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {isConnectionError} from '../api/ApiError';

/**
 * @typedef {object} SyncStatus
 * @property {'upToDate'|'syncing'|'offline'|'pending'|'rejected'} state
 * @property {string|null} lastSyncAt
 * @property {boolean} isFirstSync True until one pull has completed on this device.
 * @property {number} pulledRecordCount The progress of the current or last cycle.
 * @property {boolean} hasFailed Whether the last finished cycle failed.
 */

function deriveState(store, {isSyncing, isUploading, isOnline, error}) {
  if (isSyncing) {
    return 'syncing';
  }
  if (!isOnline || isConnectionError(error)) {
    return 'offline';
  }
  if (store.hasRejectedItems()) {
    return 'rejected';
  }
  if (isUploading) {
    return 'syncing';
  }
  return store.hasUnsyncedItems() ? 'pending' : 'upToDate';
}

/** @returns {SyncStatus} */
function deriveStatus(store, activity) {
  return {
    state: deriveState(store, activity),
    lastSyncAt: store.getLastSyncAt(),
    isFirstSync: store.getLastSyncAt() === null,
    pulledRecordCount: activity.pulledRecordCount,
    hasFailed: activity.error !== null,
  };
}

/** Combines the sync engine's activity with the state of the queues into an observable SyncStatus. */
export function createSyncStatus(store) {
  const activity = {isSyncing: false, isUploading: false, isOnline: true, error: null, pulledRecordCount: 0};
  const statusStore = createStore(() => deriveStatus(store, activity));

  function refreshStatus() {
    const status = deriveStatus(store, activity);
    if (!shallow(status, statusStore.getState())) {
      statusStore.setState(status);
    }
  }

  function updateActivity(fields) {
    Object.assign(activity, fields);
    refreshStatus();
  }

  return {statusStore, refreshStatus, updateActivity, getActivity: () => activity};
}
