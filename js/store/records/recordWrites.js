import {compact} from 'es-toolkit';
import {ENTITIES} from '../../domain/entities';
import {followMovedSet} from '../draft';
import {CHANGE_TABLE, CHILDREN_TABLE, TOMBSTONE_TABLE, UNPULLED_PHOTO_TABLE, UPLOAD_TABLE} from '../schema';
import {updateChildLists} from './childLists';
import {listIds} from './recordReads';
import {updatePendingPatchTests, updateSummaries} from './summaries';

/** Brings everything that is derived from the records of `entity` up to date. */
async function updateIndexes(transaction, entity, oldRecords, newRecords) {
  if (entity === 'client') {
    return;
  }
  const parentIds = await updateChildLists(transaction, entity, oldRecords, newRecords);
  if (entity === 'lashSet') {
    await updateSummaries(transaction, parentIds);
  } else if (entity === 'patchTest') {
    await updatePendingPatchTests(transaction, parentIds);
  }
}

/**
 * A create is sent under the new client, so that nothing that happens to the old one can take or block it. The move
 * stays queued, in case the create has been applied and its response was lost.
 */
function assignChange(change, clientId) {
  const {payload} = change;
  const isChildCreate = 'createdAt' in payload && 'clientId' in payload;
  return {...change, clientId, payload: isChildCreate ? {...payload, clientId} : payload};
}

/** The queued work of a moved record and of its photos, and its draft, belong to its new client. */
async function followMove(transaction, {id: movedId, clientId}) {
  const childEntries = Object.values((await transaction.readRow(CHILDREN_TABLE, movedId)) ?? {}).flat();
  for (const id of [movedId, ...listIds(childEntries)]) {
    const changes = transaction.getRow(CHANGE_TABLE, id);
    const upload = transaction.getRow(UPLOAD_TABLE, id);
    if (changes) {
      transaction.setRow(
        CHANGE_TABLE,
        id,
        changes.map(change => assignChange(change, clientId)),
      );
    }
    if (upload) {
      transaction.setRow(UPLOAD_TABLE, id, {...upload, clientId, parentId: id === movedId ? clientId : movedId});
    }
  }
  followMovedSet(transaction, movedId, clientId);
}

/**
 * Whether the stored version of `record` may have another `clientId`, and so must be read. That field changes by an
 * edit, or when a lost form photo is uploaded again.
 */
function mayHaveMoved(entity, record) {
  return 'clientId' in record && (record.updatedAt !== record.createdAt || ENTITIES[entity].isPhoto);
}

/** Adds or replaces `records` of one entity. */
export async function putRecords(transaction, entity, records) {
  const movableRecords = records.filter(record => mayHaveMoved(entity, record));
  const storedRecords = compact(await transaction.readRows(entity, listIds(movableRecords)));
  records.forEach(record => transaction.setRow(entity, record.id, record));
  await updateIndexes(transaction, entity, storedRecords.concat(records), records);
  for (const {id, clientId} of storedRecords) {
    const record = transaction.getRow(entity, id);
    if (record.clientId !== clientId) {
      await followMove(transaction, record);
    }
  }
}

/** Removes the records with `ids` and their queued work. Their children must be removed first. */
export async function removeRecords(transaction, entity, ids) {
  const oldRecords = compact(await transaction.readRows(entity, ids));
  for (const tableName of [entity, CHANGE_TABLE, UPLOAD_TABLE, UNPULLED_PHOTO_TABLE, TOMBSTONE_TABLE]) {
    ids.forEach(id => transaction.removeRow(tableName, id));
  }
  await updateIndexes(transaction, entity, oldRecords, []);
}
