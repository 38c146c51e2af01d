import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {isConnectionError} from '../api/ApiError';

/**
 * @typedef {object} SyncStatus
 * @property {'upToDate'|'syncing'|'offline'|'failed'|'rejected'|'pending'|'draft'} state
 * @property {'connection'|'busy'|'server'|'storage'|'unknown'|'upload'|null} failureReason Why the last finished cycle
 *   failed, or 'upload' when only a photo did. Null while the device is offline.
 * @property {string|null} lastSyncAt When a cycle last succeeded.
 * @property {boolean} hasUnsyncedWork Whether a change, a photo or the draft exists only on this device.
 * @property {boolean} isFirstSync True until one pull has completed on this device.
 * @property {number} pulledRecordCount The progress of the current or last cycle.
 */

function classifyError(error) {
  if (isConnectionError(error)) {
    return 'connection';
  }
  if (error.code === 'storage_failed') {
    return 'storage';
  }
  if (error.status === 429) {
    return 'busy';
  }
  return error.status >= 500 ? 'server' : 'unknown';
}

function deriveFailureReason(store, {isOnline, error}) {
  if (!isOnline) {
    return null;
  }
  if (error) {
    return classifyError(error);
  }
  return store.getPendingUploads().some(upload => upload.uploadState === 'pending' && upload.errorCode)
    ? 'upload'
    : null;
}

function deriveState(store, {isSyncing, isUploading, isOnline}, failureReason) {
  if (failureReason && failureReason !== 'connection') {
    return 'failed';
  }
  if (isSyncing) {
    return 'syncing';
  }
  if (!isOnline || failureReason) {
    return 'offline';
  }
  if (store.hasRejectedItems()) {
    return 'rejected';
  }
  if (store.hasUnsyncedItems()) {
    return isUploading ? 'syncing' : 'pending';
  }
  return store.getDraft() ? 'draft' : 'upToDate';
}

/** @returns {SyncStatus} */
function deriveStatus(store, activity) {
  const failureReason = deriveFailureReason(store, activity);
  return {
    state: deriveState(store, activity, failureReason),
    failureReason,
    lastSyncAt: store.getLastSyncAt(),
    hasUnsyncedWork: store.hasUnsyncedItems() || store.getDraft() !== null,
    isFirstSync: store.getLastSyncAt() === null,
    pulledRecordCount: activity.pulledRecordCount,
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
