import {putInIdLists, removeFromIdList} from './idLists';
import {removeRow, setRow} from './indexedTable';
import {CHANGE_TABLE, CLIENT_TABLE, formatChildIdsKey, formatKey, formatSummaryKey, UPLOAD_TABLE} from './keys';
import {updateSummaries} from './summaries';

/** Writing or removing a record changes at most 6 keys, so this many records fit in one transaction. */
export const RECORD_BATCH_SIZE = 150;

/** Writes `records` of one entity, with the indexes and summaries that depend on them. */
export async function putRecords(transaction, entity, records) {
  if (entity === 'client') {
    records.forEach(client => setRow(transaction, CLIENT_TABLE, client.id, client));
    return;
  }
  records.forEach(record => transaction.set(formatKey(entity, record.id), record));
  await putInIdLists(transaction, entity, records);
  if (entity === 'lashSet') {
    await updateSummaries(transaction, records);
  }
}

/** Removes every key of the records with `ids`, their queued work included. Their children must be removed first. */
export async function removeRecords(transaction, entity, ids) {
  const keys = ids.flatMap(id => [formatKey(entity, id), formatChildIdsKey(id), formatSummaryKey(id)]);
  await transaction.load(keys);
  for (const id of ids) {
    const record = transaction.get(formatKey(entity, id));
    if (entity === 'client') {
      removeRow(transaction, CLIENT_TABLE, id);
    } else if (record) {
      await removeFromIdList(transaction, entity, record);
    }
    removeRow(transaction, CHANGE_TABLE, id);
    removeRow(transaction, UPLOAD_TABLE, id);
  }
  keys.forEach(key => transaction.remove(key));
}
