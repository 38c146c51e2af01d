import {Semaphore} from 'es-toolkit';
import {ApiError} from '../api/ApiError';
import {getPhotoFileName} from '../domain/photoFileNames';
import {createEmitter} from '../utilities/createEmitter';
import {createPhotoDirectory} from './photoDirectory';
import {getTargetSize} from './photoImporter';
import {createPhotoPrefetcher} from './photoPrefetch';
import {createPhotoRequests} from './photoRequests';
import {createSyncScheduler} from './syncScheduler';

const MAX_CACHE_BYTES = 500 * 1024 * 1024;
const MAX_CONCURRENT_DOWNLOAD_COUNT = 6;
// Handwriting on a page stays legible, and twelve such images fit in one HTML string.
const EMBEDDED_IMAGE_OPTIONS = {quality: 0.7, getTargetSize: size => getTargetSize(size, 1400)};
const DEBOUNCE_DELAY_MS = 1000;

/**
 * Gives each photo a local file. In the background it prefetches recent photos and evicts old ones. It cannot be
 * started again after `stop`.
 */
export function createPhotoCache({store, api, platform, config}) {
  const {accountId} = store.getUser();
  const {photoFiles} = platform;
  const photoRequests = createPhotoRequests({accountId, api, platform, config});
  const directory = createPhotoDirectory({store, photoFiles, maxByteCount: MAX_CACHE_BYTES});
  const prefetcher = createPhotoPrefetcher(store, photo => loadPhotoUri(photo, 'full'));
  const scheduler = createSyncScheduler(runCycle);
  const downloadsByFileName = new Map();
  const downloadSemaphore = new Semaphore(MAX_CONCURRENT_DOWNLOAD_COUNT);
  const downloadEmitter = createEmitter();
  let isEvictionDue = true;
  let unsubscribeFunctions = [];

  async function runCycle() {
    if (isEvictionDue) {
      isEvictionDue = false;
      await directory.evictFiles().catch(error => platform.logger.logError('evict photos', error));
    }
    return prefetcher.prefetchPhotos();
  }

  async function findOrDownloadFile(photo, variant, fileName) {
    const storedUri = await findPhotoUri(photo, variant);
    if (storedUri) {
      return storedUri;
    }
    await photoRequests.downloadPhoto(photo, variant);
    // The photo may have been deleted during the download.
    await directory.deleteFileIfOrphaned(fileName);
    isEvictionDue = true;
    scheduler.scheduleCycle(DEBOUNCE_DELAY_MS);
    downloadEmitter.emit(photo.id);
    return directory.findFileUri(fileName);
  }

  /**
   * @param {{id: string}} photo
   * @param {import('../domain/photoFileNames').PhotoVariant} variant The full file also serves as a thumbnail.
   * @returns {Promise<string | null>} Null when the file is not on this device.
   */
  async function findPhotoUri(photo, variant) {
    const uri = await directory.findFileUri(getPhotoFileName(photo.id, variant));
    return !uri && variant === 'thumbnail' ? findPhotoUri(photo, 'full') : uri;
  }

  /** @returns {string | undefined} The last result of `findPhotoUri`, with which a view can render at once. */
  function getKnownUri(photo, variant) {
    const uri = directory.getKnownUri(getPhotoFileName(photo.id, variant));
    return !uri && variant === 'thumbnail' ? getKnownUri(photo, 'full') : uri;
  }

  function shareDownload(photo, variant) {
    const fileName = getPhotoFileName(photo.id, variant);
    if (!downloadsByFileName.has(fileName)) {
      const download = findOrDownloadFile(photo, variant, fileName).finally(() => downloadsByFileName.delete(fileName));
      downloadsByFileName.set(fileName, download);
    }
    return downloadsByFileName.get(fileName);
  }

  /**
   * Like `findPhotoUri`, but downloads a missing file. Concurrent calls share one download.
   *
   * @param {AbortSignal} [signal] Cancels a download that has not started, such as that of a row that scrolled away.
   * @returns {Promise<string | null>} Null when there is nothing to download. Rejects when the download fails.
   */
  async function loadPhotoUri(photo, variant, signal) {
    const storedUri = await findPhotoUri(photo, variant);
    if (storedUri || !photo.url) {
      return storedUri;
    }
    await downloadSemaphore.acquire();
    try {
      return signal?.aborted ? null : await shareDownload(photo, variant);
    } finally {
      downloadSemaphore.release();
    }
  }

  /** @returns {Promise<string>} A reduced JPEG for a document. Rejects when the file is missing and cannot be downloaded. */
  async function readDataUri(photo) {
    const fullUri = await loadPhotoUri(photo, 'full');
    if (!fullUri) {
      throw new ApiError({code: 'file_missing', message: `embed photo ${photo.id}: its file does not exist`});
    }
    const {uri} = await platform.imageConverter.convertToJpeg(fullUri, EMBEDDED_IMAGE_OPTIONS);
    const base64 = await photoFiles.readBase64(uri).finally(() => photoFiles.deleteTemporaryFile(uri));
    return `data:image/jpeg;base64,${base64}`;
  }

  function handleStoreEvent(event) {
    prefetcher.enqueueChangedClients(event);
    // A file counts towards the bound once its photo is uploaded.
    isEvictionDue ||= event.changedTableNames.has('photo');
    if (event.changedClientIds.size + event.changedParentIds.size > 0) {
      scheduler.scheduleCycle(DEBOUNCE_DELAY_MS);
    }
  }

  function handleConnectivity(isOnline) {
    if (isOnline) {
      scheduler.requestCycle();
    }
  }

  function start() {
    unsubscribeFunctions = [store.subscribe(handleStoreEvent), platform.connectivity.subscribe(handleConnectivity)];
    // This runs only at launch, when no photo is being added. After a failure, eviction removes what is left.
    directory
      .deleteOrphanedFiles()
      .catch(error => platform.logger.logError('delete orphaned photos', error))
      .then(scheduler.requestCycle);
  }

  function stop() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    scheduler.stop();
  }

  return {start, stop, getKnownUri, loadPhotoUri, readDataUri, subscribeToDownloads: downloadEmitter.subscribe};
}
