import {putRecords} from '../records/recordWrites';
import {UPLOAD_TABLE} from '../schema';

async function updatePhoto(transaction, photoId, fields) {
  await putRecords(transaction, 'photo', [{...(await transaction.readRow('photo', photoId)), ...fields}]);
}

export function enqueueUpload(transaction, {id, setId, position, fileName, uploadState}, clientId) {
  const upload = {photoId: id, setId, clientId, position, fileName, attempts: 0, uploadState, errorCode: null};
  transaction.setRow(UPLOAD_TABLE, id, upload);
}

/** Does nothing when the photo was deleted or pulled during its upload. */
export async function completeUpload(transaction, photoId, {storageKey, url}) {
  if (transaction.getRow(UPLOAD_TABLE, photoId)) {
    transaction.removeRow(UPLOAD_TABLE, photoId);
    await updatePhoto(transaction, photoId, {storageKey, url, uploadState: 'uploaded'});
  }
}

/** Does nothing when the photo was deleted or pulled during its upload. */
export async function updateUpload(transaction, photoId, fields) {
  const storedUpload = transaction.getRow(UPLOAD_TABLE, photoId);
  if (!storedUpload) {
    return;
  }
  const upload = {...storedUpload, ...fields};
  transaction.setRow(UPLOAD_TABLE, photoId, upload);
  if (upload.uploadState !== storedUpload.uploadState) {
    await updatePhoto(transaction, photoId, {uploadState: upload.uploadState});
  }
}
