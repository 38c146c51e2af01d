import {useAccount} from '../context';
import {getSaveErrorMessage} from '../components/getSaveErrorMessage';
import {useToast} from '../components/ToastProvider';

/** @returns {(photoId: string) => Promise<void>} Retries a failed upload, or shows a toast when that cannot be stored. */
export function useUploadRetry() {
  const {photoUploader} = useAccount();
  const showToast = useToast();
  return photoId => photoUploader.retryUpload(photoId).catch(error => showToast(getSaveErrorMessage(error)));
}
