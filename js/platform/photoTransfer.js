import {mapKeys} from 'es-toolkit';
import ReactNativeBlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import {convertPathToUri, convertUriToPath, deletePathIfPresent} from './filePaths';

/**
 * @typedef {object} TransferRequest
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {AbortSignal} signal
 * @property {() => void} onProgress
 */

/** Both functions resolve for any HTTP status, and reject when there is no response. */
export const photoTransfer = {
  /**
   * @param {TransferRequest & {fields: Record<string, string>, fileUri: string}} request
   * @returns {Promise<{status: number, headers: Record<string, string>, body: string}>} Header names are lowercase.
   */
  async uploadFile({url, headers, fields, fileUri, signal, onProgress}) {
    const fileData = ReactNativeBlobUtil.wrap(convertUriToPath(fileUri));
    const task = ReactNativeBlobUtil.fetch('POST', url, {...headers, 'Content-Type': 'multipart/form-data'}, [
      ...Object.entries(fields).map(([name, data]) => ({name, data})),
      {name: 'file', filename: 'photo.jpg', type: 'image/jpeg', data: fileData},
    ]).uploadProgress(onProgress);
    signal.addEventListener('abort', () => task.cancel());
    const response = await task;
    return {
      status: response.info().status,
      headers: mapKeys(response.info().headers ?? {}, (_value, name) => name.toLowerCase()),
      body: await response.text(),
    };
  },

  /**
   * @param {TransferRequest} request
   * @returns {Promise<{status: number, temporaryUri: string}>} The caller moves or deletes the file.
   */
  async downloadFile({url, headers, signal, onProgress}) {
    const path = `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${uuid.v4()}.download`;
    const task = ReactNativeBlobUtil.config({path}).fetch('GET', url, headers).progress(onProgress);
    signal.addEventListener('abort', () => task.cancel());
    try {
      const response = await task;
      return {status: response.info().status, temporaryUri: convertPathToUri(path)};
    } catch (error) {
      await deletePathIfPresent(path);
      throw error;
    }
  },
};
