import {compact} from 'es-toolkit';
import {CHANGE_TABLE, UPLOAD_TABLE} from '../schema';
import {updateChildLists} from './childLists';
import {listIds} from './recordReads';
import {updateSummaries} from './summaries';

/** Brings everything that is derived from the records of `entity` up to date. */
async function updateIndexes(transaction, entity, oldRecords, newRecords) {
  if (entity === 'client') {
    return;
  }
  const parentIds = await updateChildLists(transaction, entity, oldRecords, newRecords);
  if (entity === 'lashSet') {
    await updateSummaries(transaction, parentIds);
  }
}

/** Adds or replaces `records` of one entity. */
export async function putRecords(transaction, entity, records) {
  // A record that was never edited has never had another parent, so its stored version need not be read.
  const editedRecords = records.filter(record => record.updatedAt !== record.createdAt);
  const storedRecords = compact(await transaction.readRows(entity, listIds(editedRecords)));
  records.forEach(record => transaction.setRow(entity, record.id, record));
  await updateIndexes(transaction, entity, storedRecords.concat(records), records);
}

/** Removes the records with `ids` and their queued work. Their children must be removed first. */
export async function removeRecords(transaction, entity, ids) {
  const oldRecords = compact(await transaction.readRows(entity, ids));
  ids.forEach(id => [entity, CHANGE_TABLE, UPLOAD_TABLE].forEach(tableName => transaction.removeRow(tableName, id)));
  await updateIndexes(transaction, entity, oldRecords, []);
}
