import {getParentReference} from '../../domain/entities';
import {readOwnerIds} from '../records/recordReads';
import {putRecords} from '../records/recordWrites';
import {UNPULLED_PHOTO_TABLE, UPLOAD_TABLE} from '../schema';

async function updatePhoto(transaction, {entity, photoId}, fields) {
  await putRecords(transaction, entity, [{...(await transaction.readRow(entity, photoId)), ...fields}]);
}

/** Stores `photos` as pending, and queues their uploads. */
export async function enqueueUploads(transaction, entity, photos) {
  const uploadState = 'pending';
  await putRecords(
    transaction,
    entity,
    photos.map(photo => ({...photo, url: null, uploadState})),
  );
  for (const photo of photos) {
    const {id: photoId, position, fileName, createdAt} = photo;
    const {clientId} = await readOwnerIds(transaction, entity, photo);
    const parentId = getParentReference(entity, photo).id;
    const upload = {photoId, entity, parentId, clientId, position, fileName, createdAt};
    transaction.setRow(UPLOAD_TABLE, photoId, {...upload, attempts: 0, uploadState, errorCode: null});
  }
}

/** Does nothing when the photo was deleted or pulled during its upload. */
export async function completeUpload(transaction, photoId, {storageKey, url}) {
  const upload = transaction.getRow(UPLOAD_TABLE, photoId);
  if (upload) {
    transaction.removeRow(UPLOAD_TABLE, photoId);
    transaction.setRow(UNPULLED_PHOTO_TABLE, photoId, true);
    await updatePhoto(transaction, upload, {storageKey, url, uploadState: 'uploaded'});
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
    await updatePhoto(transaction, upload, {uploadState: upload.uploadState});
  }
}
