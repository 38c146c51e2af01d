import {useCallback, useEffect, useState} from 'react';
import {useAccount, usePlatform} from '../context';
import {strings} from '../strings';
import {getBackoffDelayMs} from '../sync/backoff';

/**
 * @param {Error & {code?: string}} error The rejection of `photoCache.loadPhotoUri`.
 * @returns {string} The reason, in the user's words.
 */
export function describeDownloadError({code, status}) {
  const {downloadErrors} = strings.photos;
  return downloadErrors[code] ?? (status ? downloadErrors.server_error : downloadErrors.storage_failed);
}

/**
 * Resolves a photo to a local file. A failed download is repeated on reconnect and with back-off, and a download by any
 * other caller is picked up.
 *
 * @param {{id: string, url?: string | null}} photo
 * @param {import('../domain/photoFileNames').PhotoVariant} variant
 * @returns {{uri?: string, failureMessage?: string, retryDownload: () => void}} While loading, it has neither value.
 */
export function usePhotoUri({id, url}, variant) {
  const {photoCache} = useAccount();
  const {connectivity, logger} = usePlatform();
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(1);
  const {uri, failureMessage} = result?.id === id ? result : {uri: photoCache.getKnownUri({id}, variant)};

  const startAttempt = useCallback(() => setAttemptCount(count => count + 1), []);

  useEffect(() => {
    const controller = new AbortController();

    async function loadResult() {
      try {
        const loadedUri = await photoCache.loadPhotoUri({id, url}, variant, controller.signal);
        return loadedUri ? {id, uri: loadedUri} : {id, failureMessage: strings.photos.uploadErrors.file_missing};
      } catch (error) {
        logger.logError('load photo', error);
        return {id, failureMessage: describeDownloadError(error)};
      }
    }

    loadResult().then(loadedResult => !controller.signal.aborted && setResult(loadedResult));
    return () => controller.abort();
  }, [photoCache, logger, id, url, variant, attemptCount]);

  useEffect(() => {
    if (!failureMessage) {
      return undefined;
    }
    const timer = setTimeout(startAttempt, getBackoffDelayMs(attemptCount));
    const unsubscribeFunctions = [
      connectivity.subscribe(isOnline => isOnline && startAttempt()),
      photoCache.subscribeToDownloads(photoId => photoId === id && startAttempt()),
    ];
    return () => {
      clearTimeout(timer);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  }, [failureMessage, attemptCount, connectivity, photoCache, id, startAttempt]);

  function retryDownload() {
    setResult({id});
    startAttempt();
  }

  return {uri, failureMessage, retryDownload};
}
