import {readChildren} from './idLists';
import {DRAFT_KEY} from './keys';
import {createRecord, deleteRecord, updateRecord} from './localEdits';
import {addRecentValues} from './recentValues';
import {readLiveRecord} from './recordReads';
import {putRecords} from './recordWrites';
import {enqueueUpload} from './uploadQueue';

/**
 * @typedef {object} LashSetEdit
 * @property {string|null} lashSetId Null for a new set.
 * @property {string} clientId
 * @property {object} fields For an existing set, only the changed fields.
 * @property {Array<{id: string, fileName: string, width: number, height: number}>} [addedPhotos]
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
 * Saves a set with its photos, clears the draft and updates the recent values.
 *
 * @param {import('./transaction').Transaction} transaction
 * @param {LashSetEdit & {now: number}} edit
 */
export async function saveLashSet(transaction, edit) {
  const {lashSetId, clientId, fields, addedPhotos = [], removedPhotoIds = [], now} = edit;
  const lashSet = lashSetId
    ? await updateRecord(transaction, {entity: 'lashSet', id: lashSetId, fields, now})
    : await createRecord(transaction, {entity: 'lashSet', fields: {...fields, clientId}, now});
  await removePhotos(transaction, removedPhotoIds, now);
  await addPhotos(transaction, lashSet, addedPhotos, now);
  await addRecentValues(transaction, [lashSet]);

  // The draft of another set is still unsaved work.
  const draft = transaction.get(DRAFT_KEY);
  if (draft?.clientId === lashSet.clientId && (draft.lashSetId ?? null) === (lashSetId ?? null)) {
    transaction.remove(DRAFT_KEY);
  }
  return lashSet;
}
