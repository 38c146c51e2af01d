import {isSessionEndError} from '../api/ApiError';
import {StoreError} from '../store/StoreError';
import {createLiveUpdates} from './liveUpdates';
import {pullRecords} from './pullRecords';
import {pushPendingChanges, resendRecords} from './pushChanges';
import {createSyncScheduler} from './syncScheduler';
import {createSyncStatus} from './syncStatus';

/**
 * Keeps one account's store in step with the server: a cycle pushes the queue and then pulls. It cannot be started
 * again after `stop`.
 *
 * @param {object} dependencies
 * @param {import('../Types').Store} dependencies.store
 * @param {import('../Types').Api} dependencies.api
 * @param {import('../Types').Platform} dependencies.platform
 * @param {import('../Types').Config} dependencies.config
 */
export function createSyncEngine({store, api, platform, config}) {
  const status = createSyncStatus(store);
  const scheduler = createSyncScheduler(runCycle);
  const liveUpdates = createLiveUpdates({api, platform, config, onRecordsChanged: scheduler.requestCycle});
  let lastSequence = store.getLastSequence();
  let wasPro = store.getUser().isPro;
  let unsubscribeFunctions = [];

  async function exchangeRecords() {
    await pushPendingChanges({store, api}, scheduler.requestCycle);
    await pullRecords({store, api}, pulledRecordCount => status.updateActivity({pulledRecordCount}));
  }

  /** A full pull that is due waits for an ordinary one, which shows whether the server has lost records. */
  async function syncRecords() {
    try {
      await exchangeRecords();
      if (!store.isFullPullDue()) {
        return;
      }
    } catch (error) {
      if (error.code !== 'history_lost') {
        throw error;
      }
      await resendRecords({store, api, platform});
    }
    await store.startFullPull();
    await exchangeRecords();
  }

  async function runCycle() {
    status.updateActivity({isSyncing: true, pulledRecordCount: 0});
    try {
      await syncRecords();
    } catch (error) {
      // The store logs its own failures.
      if (!(error instanceof StoreError || isSessionEndError(error))) {
        platform.logger.logError('sync records', error);
      }
      status.updateActivity({isSyncing: false, error});
      return false;
    }
    status.updateActivity({isSyncing: false, isOnline: true, error: null});
    return true;
  }

  function handleStoreEvent() {
    const isCycleNeeded = store.getLastSequence() !== lastSequence || store.getUser().isPro !== wasPro;
    lastSequence = store.getLastSequence();
    wasPro = store.getUser().isPro;
    status.refreshStatus();
    // A running cycle may yet prove the connectivity hint wrong.
    const {isOnline, isSyncing} = status.getActivity();
    if (isCycleNeeded && (isOnline || isSyncing)) {
      // The timer lets the save return before the cycle reads the queue.
      scheduler.scheduleCycle(0);
    }
  }

  function handleConnectivity(isOnline) {
    status.updateActivity({isOnline});
    if (isOnline) {
      resumeSync();
    } else {
      liveUpdates.disconnect();
    }
  }

  function handleAppState(appState) {
    if (appState === 'active') {
      resumeSync();
    } else if (appState === 'background') {
      liveUpdates.disconnect();
    }
  }

  function resumeSync() {
    scheduler.requestCycle();
    liveUpdates.connect();
  }

  function start() {
    resumeSync();
    unsubscribeFunctions = [
      store.subscribe(handleStoreEvent),
      platform.connectivity.subscribe(handleConnectivity),
      platform.appState.subscribe(handleAppState),
    ];
  }

  function stop() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    scheduler.stop();
    liveUpdates.disconnect();
  }

  return {
    start,
    stop,
    requestSync: scheduler.requestCycle,
    statusStore: status.statusStore,
    setUploading: isUploading => status.updateActivity({isUploading}),
  };
}
