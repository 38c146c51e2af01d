import {useState} from 'react';
import {useAccount} from '../context';
import {useUploadRetry} from '../syncStatus/useUploadRetry';

/**
 * `syncAccount` runs a sync cycle and then attempts every upload, failed ones included. It resolves with whether the
 * cycle succeeded; an upload that fails stays among the unsynced items.
 *
 * @returns {{isSyncing: boolean, syncAccount: () => Promise<boolean>}}
 */
export function useAccountSync() {
  const {store, syncEngine, photoUploader} = useAccount();
  const retryUpload = useUploadRetry();
  const [isSyncing, setIsSyncing] = useState(false);

  async function uploadPhotos() {
    const failedUploads = store.getPendingUploads().filter(upload => upload.errorCode);
    await Promise.all(failedUploads.map(({photoId}) => retryUpload(photoId)));
    await photoUploader.requestUploads();
  }

  async function syncAccount() {
    setIsSyncing(true);
    const hasSucceeded = await syncEngine.requestSync();
    if (hasSucceeded) {
      await uploadPhotos();
    }
    setIsSyncing(false);
    return hasSucceeded;
  }

  return {isSyncing, syncAccount};
}
