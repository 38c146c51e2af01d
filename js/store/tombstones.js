// A deleted client can own more keys than one transaction may write. Its record is therefore hidden first, and then
// removed in batches, children before parents. After an interruption the cursor has not advanced, so the next pull
// returns the same tombstone and the removal resumes.
import {splitIntoBatches} from '../utilities/splitIntoBatches';
import {discardDraft, hasDraftFor} from './draft';
import {readChildren} from './idLists';
import {getRow} from './indexedTable';
import {CLIENT_TABLE, formatChildIdsKey, formatKey, UPLOAD_TABLE} from './keys';
import {readLiveRecord, readOwnerIds} from './recordReads';
import {putRecords, RECORD_BATCH_SIZE, removeRecords} from './recordWrites';

/** @typedef {{entity: string, clientId?: string, clientName: string|null}} DiscardedWork `entity` was deleted. */

function listIds(records) {
  return records.map(record => record.id);
}

/** @returns {Promise<Array<{entity: string, records: object[]}>>} `roots` and their descendants, children first. */
async function readSubtrees(transaction, entity, roots) {
  const rootIds = listIds(roots);
  const lashSets = await readChildren(transaction, 'lashSet', rootIds);
  return [
    {entity: 'photo', records: await readChildren(transaction, 'photo', [...rootIds, ...listIds(lashSets)])},
    {entity: 'patchTest', records: await readChildren(transaction, 'patchTest', rootIds)},
    {entity: 'lashSet', records: lashSets},
    {entity, records: roots},
  ];
}

/** Returns undefined when the record holds no unsynced work, or when the user deleted it on this device. */
async function findDiscardedWork(transaction, entity, record) {
  if (!(await readLiveRecord(transaction, entity, record.id))) {
    return undefined;
  }
  // The queue cannot tell: the server reports an edit of a deleted record as applied, before the tombstone arrives.
  const hasUnsyncedWork = ({id, hasLocalEdit, deletedAt}) =>
    (hasLocalEdit && !deletedAt) || hasDraftFor(transaction, id) || getRow(transaction, UPLOAD_TABLE, id) !== undefined;
  const subtree = await readSubtrees(transaction, entity, [record]);
  if (!subtree.some(({records}) => records.some(hasUnsyncedWork))) {
    return undefined;
  }
  const {clientId} = await readOwnerIds(transaction, entity, record);
  return {entity, clientId, clientName: clientId ? getRow(transaction, CLIENT_TABLE, clientId).name : null};
}

async function hideRecords(transaction, {entity, tombstones, deletePhotoFiles}) {
  await transaction.load(tombstones.flatMap(({id}) => [formatKey(entity, id), formatChildIdsKey(id)]));
  const discardedWork = [];
  for (const {id, deletedAt} of tombstones) {
    const record = transaction.get(formatKey(entity, id));
    if (record && !record.deletedAt) {
      discardedWork.push(await findDiscardedWork(transaction, entity, record));
      await putRecords(transaction, entity, [{...record, deletedAt}]);
    }
    if (hasDraftFor(transaction, id)) {
      await discardDraft(transaction, deletePhotoFiles);
    }
  }
  const roots = tombstones.map(tombstone => transaction.get(formatKey(entity, tombstone.id)) ?? tombstone);
  return {subtrees: await readSubtrees(transaction, entity, roots), discardedWork: discardedWork.filter(Boolean)};
}

async function purgeRecords({database, deletePhotoFiles}, {entity, records}) {
  for (const batch of splitIntoBatches(records, RECORD_BATCH_SIZE)) {
    if (entity === 'photo') {
      await deletePhotoFiles(batch);
    }
    await database.runTransaction(transaction => removeRecords(transaction, entity, listIds(batch)));
  }
}

/**
 * Removes records of one entity with their children, queued changes, uploads, draft and files.
 *
 * @param {import('./createStore').StoreContext} context
 * @param {string} entity
 * @param {Array<{id: string, deletedAt: string}>} tombstones
 */
export async function applyTombstones(context, entity, tombstones) {
  const {database, deletePhotoFiles, reportDiscardedWork} = context;
  for (const batch of splitIntoBatches(tombstones, RECORD_BATCH_SIZE)) {
    const {subtrees, discardedWork} = await database.runTransaction(transaction =>
      hideRecords(transaction, {entity, tombstones: batch, deletePhotoFiles}),
    );
    discardedWork.forEach(work => reportDiscardedWork(work));
    for (const recordGroup of subtrees) {
      await purgeRecords(context, recordGroup);
    }
  }
}
