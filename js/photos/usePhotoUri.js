import {useCallback, useEffect, useState} from 'react';
import {useAccount, usePlatform} from '../context';
import {getBackoffDelayMs} from '../sync/backoff';

/**
 * Resolves a photo to a local file. A failed download is repeated on reconnect and with back-off, and a download by
 * any other caller is picked up.
 *
 * @param {{id: string, url?: string | null}} photo
 * @param {import('../domain/photoFileNames').PhotoVariant} variant
 * @returns {{uri: string | null, isUnavailable: boolean, retryDownload: () => void}} While loading, both values are falsy.
 */
export function usePhotoUri({id, url}, variant) {
  const {photoCache} = useAccount();
  const {connectivity, logger} = usePlatform();
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(1);
  const uri = result?.id === id ? result.uri : null;
  const isUnavailable = result?.id === id && !uri;

  const startAttempt = useCallback(() => setAttemptCount(count => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    photoCache
      .loadPhotoUri({id, url}, variant)
      .catch(error => logger.logError('load photo', error))
      .then(loadedUri => isCurrent && setResult({id, uri: loadedUri ?? null}));
    return () => {
      isCurrent = false;
    };
  }, [photoCache, logger, id, url, variant, attemptCount]);

  useEffect(() => {
    if (!isUnavailable) {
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
  }, [isUnavailable, attemptCount, connectivity, photoCache, id, startAttempt]);

  function retryDownload() {
    setResult(null);
    startAttempt();
  }

  return {uri, isUnavailable, retryDownload};
}
