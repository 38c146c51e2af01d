// Each edit writes the record and queues its change in the same transaction. `now` is in Unix milliseconds.
// `hasLocalEdit` marks a record until a pull replaces it with the server's version.
import {chunk, isUndefined, omitBy} from 'es-toolkit';
import {getParentReference} from '../../domain/entities';
import {createId} from '../../utilities/createId';
import {discardDraft, hasDraftFor} from '../draft';
import {enqueueChange, hasInvalidChange} from '../queues/changeQueue';
import {UPLOAD_TABLE} from '../schema';
import {readChildren, requireLiveRecord} from './recordReads';
import {putRecords} from './recordWrites';

// Each client writes at most 6 keys, and a transaction at most 999.
const IMPORT_BATCH_SIZE = 150;

/** An edit is newer than the version that it changes, even when the device's clock is slow. */
function getEditTimestamp(record, now) {
  return new Date(Math.max(now, Date.parse(record.updatedAt ?? record.createdAt) + 1)).toISOString();
}

/** The flag and its details are sent together, so that a merge never pairs one device's flag with another's details. */
function pairAllergyFields(record, fields) {
  if (!('hasAllergy' in fields || 'allergyDetails' in fields)) {
    return fields;
  }
  return {hasAllergy: record.hasAllergy ?? false, allergyDetails: record.allergyDetails ?? null, ...fields};
}

export async function createRecord(transaction, {entity, id = createId(), fields, now}) {
  const parent = getParentReference(entity, fields);
  if (parent) {
    await requireLiveRecord(transaction, parent.entity, parent.id);
  }
  const createdAt = new Date(now).toISOString();
  const payload = {...omitBy(fields, isUndefined), createdAt, updatedAt: createdAt};
  const record = {...payload, id, deletedAt: null, hasLocalEdit: true};
  await putRecords(transaction, entity, [record]);
  await enqueueChange(transaction, {entity, record, op: 'upsert', payload});
  return record;
}

/**
 * Creates clients in atomic batches. After a failure, the batches that were reported remain.
 *
 * @param {import('../openStore').StoreContext} context
 * @param {import('../../Types').Fields[]} fieldsList An item may carry an `id`, which no record may have had before.
 * @param {(createdCount: number) => void} [onProgress]
 */
export async function createClients({database, getCurrentTime}, fieldsList, onProgress) {
  const clients = [];
  for (const batch of chunk(fieldsList, IMPORT_BATCH_SIZE)) {
    await database.runTransaction(async transaction => {
      for (const {id, ...fields} of batch) {
        clients.push(await createRecord(transaction, {entity: 'client', id, fields, now: getCurrentTime()}));
      }
    });
    onProgress?.(clients.length);
  }
  return clients;
}

export async function updateRecord(transaction, {entity, id, fields, now}) {
  const storedRecord = await requireLiveRecord(transaction, entity, id);
  const changedFields = omitBy(fields, isUndefined);
  if (Object.keys(changedFields).length === 0 && !hasInvalidChange(transaction, id)) {
    return storedRecord;
  }
  const payload = {...pairAllergyFields(storedRecord, changedFields), updatedAt: getEditTimestamp(storedRecord, now)};
  const record = {...storedRecord, ...payload, hasLocalEdit: true};
  await putRecords(transaction, entity, [record]);
  await enqueueChange(transaction, {entity, record, op: 'upsert', payload});
  return record;
}

/** Hides the record and its children. They are removed when the server's tombstone is pulled. */
export async function deleteRecord(transaction, {entity, id, now, deletePhotoFiles}) {
  const record = await requireLiveRecord(transaction, entity, id);
  const deletedAt = getEditTimestamp(record, now);
  await putRecords(transaction, entity, [{...record, deletedAt}]);
  await enqueueChange(transaction, {entity, record, op: 'delete', payload: {updatedAt: deletedAt}});
  const photos = entity === 'photo' ? [record] : await readChildren(transaction, 'photo', [id]);
  photos.forEach(photo => transaction.removeRow(UPLOAD_TABLE, photo.id));
  if (hasDraftFor(transaction, id)) {
    await discardDraft(transaction, deletePhotoFiles);
  }
}
