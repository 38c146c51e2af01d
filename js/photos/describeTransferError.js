import {strings} from '../strings';

/**
 * @param {{errorCode: string | null}} upload A pending or failed upload whose last attempt failed.
 * @returns {string} The reason, in the user's words.
 */
export function describeUploadError({errorCode}) {
  const {uploadErrors, transientUploadErrors} = strings.photos;
  return uploadErrors[errorCode] ?? transientUploadErrors[errorCode] ?? transientUploadErrors.server_error;
}

/**
 * @param {Error & {code?: string}} error The rejection of `photoCache.loadPhotoUri`.
 * @returns {string} The reason, in the user's words.
 */
export function describeDownloadError({code, status}) {
  const {downloadErrors} = strings.photos;
  return downloadErrors[code] ?? (status ? downloadErrors.server_error : downloadErrors.storage_failed);
}
