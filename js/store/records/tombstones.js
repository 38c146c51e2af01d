// A deleted client can own more keys than one transaction may write. Its record is therefore hidden first, and then
// removed in batches, children before parents. After an interruption the cursor has not advanced, so the next pull
// returns the same tombstone and the removal resumes.
import {discardDraft, hasDraftFor} from '../draft';
import {UPLOAD_TABLE} from '../schema';
import {listIds, readLiveRecord, readOwnerIds, readSubtree} from './recordReads';
import {putRecords, removeRecords} from './recordWrites';

/** @typedef {{entity: string, clientId?: string, clientName: string|null}} DiscardedWork `entity` was deleted. */

/** Returns undefined when the record holds no unsynced work, or when the user deleted it on this device. */
async function findDiscardedWork(transaction, entity, record) {
  if (!(await readLiveRecord(transaction, entity, record.id))) {
    return undefined;
  }
  // The queue cannot tell: the server reports an edit of a deleted record as applied, before the tombstone arrives.
  const hasUnsyncedWork = ({id, hasLocalEdit, deletedAt}) =>
    (hasLocalEdit && !deletedAt) || hasDraftFor(transaction, id) || transaction.getRow(UPLOAD_TABLE, id) !== undefined;
  const subtree = await readSubtree(transaction, entity, [record]);
  if (!subtree.some(({records}) => records.some(hasUnsyncedWork))) {
    return undefined;
  }
  const {clientId} = await readOwnerIds(transaction, entity, record);
  return {entity, clientId, clientName: clientId ? transaction.getRow('client', clientId).name : null};
}

async function hideRecords(transaction, {entity, tombstones, deletePhotoFiles}) {
  await transaction.loadRows({[entity]: listIds(tombstones)});
  const discardedWork = [];
  for (const {id, deletedAt} of tombstones) {
    const record = transaction.getRow(entity, id);
    if (record && !record.deletedAt) {
      discardedWork.push(await findDiscardedWork(transaction, entity, record));
      await putRecords(transaction, entity, [{...record, deletedAt}]);
    }
    if (hasDraftFor(transaction, id)) {
      await discardDraft(transaction, deletePhotoFiles);
    }
  }
  return discardedWork.filter(Boolean);
}

/**
 * Removes records of one entity with their children, queued changes, uploads, draft and files.
 *
 * @param {import('../openStore').StoreContext} context
 * @param {import('../../Types').Entity} entity
 * @param {Array<{id: string, deletedAt: string}>} tombstones
 */
export async function applyTombstones(context, entity, tombstones) {
  const {database, deletePhotoFiles, reportDiscardedWork} = context;
  const discardedWork = [];
  await database.runBatches(tombstones, async (transaction, batch) => {
    discardedWork.push(...(await hideRecords(transaction, {entity, tombstones: batch, deletePhotoFiles})));
  });
  discardedWork.forEach(work => reportDiscardedWork(work));
  for (const group of await database.runTransaction(transaction => readSubtree(transaction, entity, tombstones))) {
    await database.runBatches(group.records, async (transaction, batch) => {
      if (group.entity === 'photo') {
        await deletePhotoFiles(batch);
      }
      await removeRecords(transaction, group.entity, listIds(batch));
    });
  }
}
