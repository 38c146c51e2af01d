// A deleted client can own more keys than one transaction may write. Its record is therefore hidden first, and then
// removed in batches, children before parents. A pulled tombstone is removed with its record, so that an interrupted
// removal resumes.
import {ENTITIES, listChildEntities} from '../../domain/entities';
import {discardDraft, hasDraftFor} from '../draft';
import {addNotice} from '../notices';
import {undoQueuedMove} from '../queues/changeQueue';
import {CHILDREN_TABLE, UPLOAD_TABLE} from '../schema';
import {getChildEntries} from './childLists';
import {listIds, readLiveRecord, readSubtree} from './recordReads';
import {putRecords, removeRecords} from './recordWrites';

/** False when the user deleted the record on this device. */
async function hasUnsyncedWork(transaction, entity, record) {
  if (!(await readLiveRecord(transaction, entity, record.id))) {
    return false;
  }
  // The queue cannot tell: the server reports an edit of a deleted record as applied, before the tombstone arrives.
  const isUnsynced = ({id, hasLocalEdit, deletedAt}) =>
    (hasLocalEdit && !deletedAt) || hasDraftFor(transaction, id) || transaction.getRow(UPLOAD_TABLE, id) !== undefined;
  return (await readSubtree(transaction, entity, [record])).some(({records}) => records.some(isUnsynced));
}

/** While a move to a deleted client is queued, the server still has the record under its old client. */
async function undoMovesInto(transaction, entity, parentId) {
  for (const childEntity of listChildEntities(entity)) {
    for (const {id} of getChildEntries(transaction, childEntity, parentId)) {
      await undoQueuedMove(transaction, childEntity, id);
    }
  }
}

async function hideRecords(transaction, {entity, tombstones, deletePhotoFiles}) {
  await transaction.loadRows({[entity]: listIds(tombstones), [CHILDREN_TABLE]: listIds(tombstones)});
  for (const {id, deletedAt} of tombstones) {
    const record = transaction.getRow(entity, id);
    await undoMovesInto(transaction, entity, id);
    if (record && !record.deletedAt) {
      if (await hasUnsyncedWork(transaction, entity, record)) {
        await addNotice(transaction, 'workDiscarded', entity, record);
      }
      await putRecords(transaction, entity, [{...record, deletedAt}]);
    }
    if (hasDraftFor(transaction, id)) {
      await discardDraft(transaction, deletePhotoFiles);
    }
  }
}

/**
 * Removes records of one entity with their children, queued changes, uploads, draft and files.
 *
 * @param {import('../openStore').StoreContext} context
 * @param {import('../../Types').Entity} entity
 * @param {Array<{id: string, deletedAt: string}>} tombstones
 */
export async function applyTombstones(context, entity, tombstones) {
  const {database, deletePhotoFiles} = context;
  await database.runBatches(tombstones, (transaction, batch) =>
    hideRecords(transaction, {entity, tombstones: batch, deletePhotoFiles}),
  );
  for (const group of await database.runTransaction(transaction => readSubtree(transaction, entity, tombstones))) {
    await database.runBatches(group.records, async (transaction, batch) => {
      if (ENTITIES[group.entity].isPhoto) {
        await deletePhotoFiles(batch);
      }
      await removeRecords(transaction, group.entity, listIds(batch));
    });
  }
}

/** Removes a photo that the server does not have, or has deleted, with its file. */
export function discardPhoto(context, entity, photoId) {
  return applyTombstones(context, entity, [{id: photoId, deletedAt: new Date(context.getCurrentTime()).toISOString()}]);
}
