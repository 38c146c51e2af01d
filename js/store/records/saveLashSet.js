import {completeDraft} from '../draft';
import {createRecord, deleteRecord, updateRecord} from './localEdits';
import {createPhotos} from './photoEdits';
import {readLiveRecord} from './recordReads';

/**
 * @typedef {object} LashSetEdit
 * @property {string|null} lashSetId Null for a new set.
 * @property {string} clientId
 * @property {import('../../Types').Fields} fields For an existing set, only the changed fields.
 * @property {import('../../Types').Fields} [previousValues] What the user saw of those fields.
 * @property {import('../../Types').PhotoFile[]} [addedPhotos]
 * @property {string[]} [removedPhotoIds]
 */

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
  const {lashSetId, clientId, fields, previousValues, addedPhotos = [], removedPhotoIds = [], now} = edit;
  const lashSet = lashSetId
    ? await updateRecord(transaction, {entity: 'lashSet', id: lashSetId, fields, previousValues, now})
    : await createRecord(transaction, {entity: 'lashSet', fields: {...fields, clientId}, now});
  await removePhotos(transaction, removedPhotoIds, now);
  if (addedPhotos.length > 0) {
    await createPhotos(transaction, {entity: 'photo', parentId: lashSet.id, photoFiles: addedPhotos, now});
  }
  completeDraft(transaction, edit);
  return lashSet;
}
