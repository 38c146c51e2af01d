import {getRow, removeRow, setRow} from './indexedTable';
import {formatKey, UPLOAD_TABLE} from './keys';

/**
 * @typedef {object} PendingUpload
 * @property {string} photoId
 * @property {string} setId
 * @property {string} clientId
 * @property {number} position
 * @property {string} fileName
 * @property {number} attempts
 * @property {'pending'|'failed'} uploadState
 * @property {string|null} errorCode
 */

async function updatePhoto(transaction, photoId, fields) {
  const key = formatKey('photo', photoId);
  transaction.set(key, {...(await transaction.read(key)), ...fields});
}

export function enqueueUpload(transaction, {id, setId, position, fileName, uploadState}, clientId) {
  const upload = {photoId: id, setId, clientId, position, fileName, attempts: 0, uploadState, errorCode: null};
  setRow(transaction, UPLOAD_TABLE, id, upload);
}

/** Does nothing when the photo was deleted or pulled during its upload. */
export async function completeUpload(transaction, photoId, {storageKey, url}) {
  if (getRow(transaction, UPLOAD_TABLE, photoId)) {
    removeRow(transaction, UPLOAD_TABLE, photoId);
    await updatePhoto(transaction, photoId, {storageKey, url, uploadState: 'uploaded'});
  }
}

/** Does nothing when the photo was deleted or pulled during its upload. */
export async function updateUpload(transaction, photoId, fields) {
  const storedUpload = getRow(transaction, UPLOAD_TABLE, photoId);
  if (!storedUpload) {
    return;
  }
  const upload = {...storedUpload, ...fields};
  setRow(transaction, UPLOAD_TABLE, photoId, upload);
  if (upload.uploadState !== storedUpload.uploadState) {
    await updatePhoto(transaction, photoId, {uploadState: upload.uploadState});
  }
}
