import {ENTITIES} from '../domain/entities';
import {createPhotoRequests} from './photoRequests';
import {createSyncScheduler} from './syncScheduler';

const MAX_RETRY_COUNT = 5;
const PERMANENT_ERROR_CODES = new Set(['invalid_photo', 'payload_too_large', 'photo_limit_exceeded', 'file_missing']);
const UNATTEMPTED_FIELDS = {attempts: 0, uploadState: 'pending', errorCode: null};

/** Uploads the store's pending photos, one at a time. It cannot be started again after `stop`. */
export function createPhotoUploader({store, api, platform, config, onUploadingChange}) {
  const {accountId} = store.getUser();
  const photoRequests = createPhotoRequests({accountId, api, platform, config});
  const scheduler = createSyncScheduler(() => runCycle().finally(() => onUploadingChange(false)));
  /** By photo id: the `uploadedKey` of its parent when the server refused the photo for lack of room. */
  const refusedKeysByPhotoId = new Map();
  let isOnline = true;
  let isIdle = false;
  let isStopped = false;
  let unsubscribeFunctions = [];

  function listPendingUploads() {
    return store.getPendingUploads().filter(upload => upload.uploadState === 'pending');
  }

  function listUploadsWithoutRoom() {
    return store.getPendingUploads().filter(upload => upload.errorCode === 'photo_limit_exceeded');
  }

  /** @returns {Promise<{hasRoom: boolean, uploadedKey: string}>} The key changes with the parent's uploaded photos. */
  async function readParentState({entity, parentId}) {
    const photos = (await store.readPhotos(entity, parentId)).filter(photo => photo.uploadState !== 'failed');
    const uploadedIds = photos.filter(photo => photo.url).map(photo => photo.id);
    return {hasRoom: photos.length < ENTITIES[entity].maxCountPerParent, uploadedKey: uploadedIds.join()};
  }

  /** Room that this device already saw at the refusal does not count: it has yet to pull the photos that fill it. */
  async function requeueUploadsWithRoom() {
    for (const upload of listUploadsWithoutRoom()) {
      const {hasRoom, uploadedKey} = await readParentState(upload);
      if (hasRoom && uploadedKey !== refusedKeysByPhotoId.get(upload.photoId)) {
        await store.updateUpload(upload.photoId, UNATTEMPTED_FIELDS);
      }
    }
  }

  /** The upload with the fewest attempts goes first, so that one that keeps failing blocks no other. */
  function findNextUpload() {
    return listPendingUploads()
      .sort((left, right) => left.attempts - right.attempts)
      .find(({parentId}) => store.isRecordOnServer(parentId) && !store.hasQueuedPhotoDelete(parentId));
  }

  /** @returns {Promise<boolean>} False when the cycle must back off. */
  async function handleUploadError(upload, error) {
    const {photoId, entity, attempts} = upload;
    const errorCode = error.code ?? 'storage_failed';
    if (errorCode === 'record_deleted') {
      await store.discardPhoto(entity, photoId);
      return true;
    }
    if (errorCode === 'photo_limit_exceeded') {
      refusedKeysByPhotoId.set(photoId, (await readParentState(upload)).uploadedKey);
    }
    if (PERMANENT_ERROR_CODES.has(errorCode)) {
      await store.updateUpload(photoId, {attempts: attempts + 1, uploadState: 'failed', errorCode});
      return true;
    }
    // Being offline, signed out or rate limited uses no attempt.
    const isCounted = error.status ? ![401, 429].includes(error.status) : isOnline;
    if (isCounted) {
      const uploadState = attempts < MAX_RETRY_COUNT ? 'pending' : 'failed';
      await store.updateUpload(photoId, {attempts: attempts + 1, uploadState, errorCode});
    }
    return false;
  }

  /** @returns {Promise<boolean>} False when the cycle must back off. */
  async function attemptUpload(upload) {
    try {
      await store.completeUpload(upload.photoId, await photoRequests.uploadPhoto(upload));
      return true;
    } catch (error) {
      return handleUploadError(upload, error);
    }
  }

  async function runCycle() {
    isIdle = false;
    await requeueUploadsWithRoom();
    for (let upload = findNextUpload(); upload; upload = findNextUpload()) {
      onUploadingChange(true);
      const canContinue = await attemptUpload(upload);
      if (!canContinue || isStopped) {
        return false;
      }
    }
    isIdle = true;
    return true;
  }

  function handleStoreEvent({changedParentIds, changedQueueIds}) {
    const mayHaveRoom = listUploadsWithoutRoom().some(upload => changedParentIds.has(upload.parentId));
    if (mayHaveRoom || (isIdle && changedQueueIds.size > 0 && findNextUpload())) {
      scheduler.requestCycle();
    }
  }

  async function handleConnectivity(nextIsOnline) {
    isOnline = nextIsOnline;
    if (isOnline) {
      // NetInfo reports an outage late, so attempts may have been counted while the device was already offline.
      const attemptedUploads = listPendingUploads().filter(upload => upload.attempts > 0);
      await Promise.all(attemptedUploads.map(({photoId}) => store.updateUpload(photoId, UNATTEMPTED_FIELDS))).catch(
        error => platform.logger.logError('reset upload attempts', error),
      );
      scheduler.requestCycle();
    }
  }

  function handleAppState(appState) {
    if (appState === 'active') {
      scheduler.requestCycle();
    }
  }

  function start() {
    unsubscribeFunctions = [
      store.subscribe(handleStoreEvent),
      platform.connectivity.subscribe(handleConnectivity),
      platform.appState.subscribe(handleAppState),
    ];
    scheduler.requestCycle();
  }

  function stop() {
    isStopped = true;
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    scheduler.stop();
  }

  /** Sends a failed or delayed upload now, with all its retries. */
  async function retryUpload(photoId) {
    await store.updateUpload(photoId, UNATTEMPTED_FIELDS);
    scheduler.requestCycle();
  }

  return {start, stop, retryUpload, requestUploads: scheduler.requestCycle};
}
