import {completeDraft} from '../draft';
import {enqueueUpload} from '../queues/uploadQueue';
import {createRecord, deleteRecord, updateRecord} from './localEdits';
import {readChildren, readLiveRecord} from './recordReads';
import {putRecords} from './recordWrites';

/**
 * @typedef {object} LashSetEdit
 * @property {string|null} lashSetId Null for a new set.
 * @property {string} clientId
 * @property {import('../../Types').Fields} fields For an existing set, only the changed fields.
 * @property {import('../../Types').PhotoFile[]} [addedPhotos]
 * @property {string[]} [removedPhotoIds]
 */

async function addPhotos(transaction, lashSet, addedPhotos, now) {
  const storedPhotos = await readChildren(transaction, 'photo', [lashSet.id]);
  const firstPosition = Math.max(-1, ...storedPhotos.map(photo => photo.position)) + 1;
  const photos = addedPhotos
    .filter(({id}) => !storedPhotos.some(photo => photo.id === id))
    .map(({id, fileName, width, height}, index) => ({
      id,
      setId: lashSet.id,
      position: firstPosition + index,
      width,
      height,
      fileName,
      url: null,
      uploadState: 'pending',
      createdAt: new Date(now).toISOString(),
    }));
  await putRecords(transaction, 'photo', photos);
  photos.forEach(photo => enqueueUpload(transaction, photo, lashSet.clientId));
}

async function removePhotos(transaction, photoIds, now) {
  for (const id of photoIds) {
    // Another device may have deleted the photo while the editor was open.
    if (await readLiveRecord(transaction, 'photo', id)) {
      await deleteRecord(transaction, {entity: 'photo', id, now});
    }
  }
}

/**
 * Saves a set with its photos, and ends its draft.
 *
 * @param {import('../engine/transaction').Transaction} transaction
 * @param {LashSetEdit & {now: number}} edit
 */
export async function saveLashSet(transaction, edit) {
  const {lashSetId, clientId, fields, addedPhotos = [], removedPhotoIds = [], now} = edit;
  const lashSet = lashSetId
    ? await updateRecord(transaction, {entity: 'lashSet', id: lashSetId, fields, now})
    : await createRecord(transaction, {entity: 'lashSet', fields: {...fields, clientId}, now});
  await removePhotos(transaction, removedPhotoIds, now);
  if (addedPhotos.length > 0) {
    await addPhotos(transaction, lashSet, addedPhotos, now);
  }
  completeDraft(transaction, edit);
  return lashSet;
}
