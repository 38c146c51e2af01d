// Each edit writes the record and queues its change in the same transaction. `now` is in Unix milliseconds.
import {chunk, compact, isUndefined, mapValues, omitBy} from 'es-toolkit';
import {ENTITIES, getParentReference} from '../../domain/entities';
import {countRemainingSets} from '../../domain/freeLimits';
import {createId} from '../../utilities/createId';
import {discardDraft, hasDraftFor} from '../draft';
import {getMetadata} from '../metadata';
import {enqueueChange, needsCorrection} from '../queues/changeQueue';
import {SUMMARY_TABLE, UPLOAD_TABLE} from '../schema';
import {StoreError} from '../StoreError';
import {applyChange} from './applyChange';
import {requirePhotoRoom} from './photoEdits';
import {readRecordsOfClients, readSubtree, requireLiveRecord} from './recordReads';
import {putRecords} from './recordWrites';

// A client with a set writes at most 6 keys, and a transaction at most 999.
const IMPORT_BATCH_SIZE = 150;

function getModificationTime(record) {
  return Date.parse(record.updatedAt ?? record.createdAt);
}

/** An edit is newer than the version that it changes, even when the device's clock is slow. */
function getEditTimestamp(record, now) {
  return new Date(Math.max(now, getModificationTime(record) + 1)).toISOString();
}

/** The flag and its details are sent together, so that the server can tell whether their author saw both. */
function pairAllergyFields(fields, seenRecord) {
  if (!('hasAllergy' in fields || 'allergyDetails' in fields)) {
    return fields;
  }
  return {hasAllergy: seenRecord.hasAllergy ?? false, allergyDetails: seenRecord.allergyDetails ?? null, ...fields};
}

async function saveChange(transaction, entity, storedRecord, changeFields) {
  const change = {id: createId(), entity, ...changeFields};
  const record = applyChange(storedRecord, change);
  await putRecords(transaction, entity, [record]);
  await enqueueChange(transaction, record, change);
  return record;
}

/** The parents of the records must be live. An item of `fieldsList` may carry its `id`. */
async function createRecords(transaction, entity, fieldsList, now) {
  const createdAt = new Date(now).toISOString();
  const changes = fieldsList.map(({id = createId(), ...fields}) => {
    const payload = {...omitBy(fields, isUndefined), createdAt, updatedAt: createdAt};
    return {id: createId(), entity, entityId: id, op: 'upsert', payload};
  });
  const records = changes.map(change => applyChange({id: change.entityId, deletedAt: null}, change));
  await putRecords(transaction, entity, records);
  for (const [index, change] of changes.entries()) {
    await enqueueChange(transaction, records[index], change);
  }
  return records;
}

export async function createRecord(transaction, {entity, id, fields, now}) {
  const parent = getParentReference(entity, fields);
  if (parent) {
    await requireLiveRecord(transaction, parent.entity, parent.id);
  }
  const [record] = await createRecords(transaction, entity, [{...fields, id}], now);
  return record;
}

/**
 * Creates clients in atomic batches. After a failure, the batches that were reported remain.
 *
 * @param {import('../openStore').StoreContext} context
 * @param {import('../../Types').Fields[]} fieldsList An item may carry an `id`, which no record may have had before,
 *   and a `lashSet`, the fields of the client's first set.
 * @param {(createdCount: number) => void} [onProgress]
 */
export async function createClients({database, getCurrentTime}, fieldsList, onProgress) {
  const clients = [];
  for (const batch of chunk(fieldsList, IMPORT_BATCH_SIZE)) {
    await database.runTransaction(async transaction => {
      const now = getCurrentTime();
      const clientFieldsList = batch.map(fields => ({...fields, lashSet: undefined}));
      const createdClients = await createRecords(transaction, 'client', clientFieldsList, now);
      const setFieldsList = batch.map(
        ({lashSet}, index) => lashSet && {...lashSet, clientId: createdClients[index].id},
      );
      await createRecords(transaction, 'lashSet', compact(setFieldsList), now);
      clients.push(...createdClients);
    });
    onProgress?.(clients.length);
  }
  return clients;
}

/**
 * `previousValues` holds what the user saw of `fields`, and defaults to what is stored. `reviewedValueIds` names the
 * superseded values that this edit settles.
 */
export async function updateRecord(transaction, {entity, id, fields, previousValues, reviewedValueIds, now}) {
  const storedRecord = await requireLiveRecord(transaction, entity, id);
  const seenRecord = {...storedRecord, ...previousValues};
  const changedFields = pairAllergyFields(omitBy(fields, isUndefined), seenRecord);
  if (Object.keys(changedFields).length === 0 && !reviewedValueIds && !needsCorrection(transaction, id)) {
    return storedRecord;
  }
  return saveChange(transaction, entity, storedRecord, {
    op: 'upsert',
    payload: {...changedFields, updatedAt: getEditTimestamp(storedRecord, now)},
    previousValues: mapValues(changedFields, (_, fieldName) => seenRecord[fieldName] ?? null),
    reviewedValueIds,
  });
}

function requireSetRoom(transaction, clientId) {
  const setCount = transaction.getRow(SUMMARY_TABLE, clientId)?.setCount ?? 0;
  if (countRemainingSets({isPro: getMetadata(transaction).user.isPro, setCount}) === 0) {
    throw new StoreError('free_limit_exceeded', `client ${clientId} has ${setCount} sets`);
  }
}

/** Moves a set, a patch test or a form photo to the client with `clientId`. */
export async function moveRecord(transaction, {entity, id, clientId, now}) {
  const record = await requireLiveRecord(transaction, entity, id);
  if (record.clientId === clientId) {
    return record;
  }
  await requireLiveRecord(transaction, 'client', clientId);
  if (entity === 'lashSet') {
    requireSetRoom(transaction, clientId);
  } else if (ENTITIES[entity].isPhoto) {
    await requirePhotoRoom(transaction, entity, clientId, 1);
  }
  return updateRecord(transaction, {entity, id, fields: {clientId}, now});
}

/**
 * Hides the record and its children, which are removed when the server's tombstone is pulled. The server refuses the
 * delete if any of them has been modified after `unmodifiedSince`, which covers all that this device has seen.
 */
export async function deleteRecord(transaction, {entity, id, now, deletePhotoFiles}) {
  const record = await requireLiveRecord(transaction, entity, id);
  const records = (await readSubtree(transaction, entity, [record])).flatMap(group => group.records);
  const latestTime = records.map(getModificationTime).reduce((left, right) => Math.max(left, right), now);
  await saveChange(transaction, entity, record, {
    op: 'delete',
    payload: {updatedAt: getEditTimestamp(record, now)},
    unmodifiedSince: new Date(latestTime).toISOString(),
  });
  // The uploads of a deleted client are only hidden, because another device may have moved their set to another client.
  if (entity !== 'client') {
    records.forEach(deletedRecord => transaction.removeRow(UPLOAD_TABLE, deletedRecord.id));
  }
  if (hasDraftFor(transaction, id)) {
    await discardDraft(transaction, deletePhotoFiles);
  }
}

/**
 * Deletes those of at most 100 `clientIds` that `selectIds` returns when it is given their records. No other write comes
 * between that choice and the deletes.
 */
export async function deleteSelectedClients(transaction, {clientIds, selectIds, ...edit}) {
  for (const id of selectIds(await readRecordsOfClients(transaction, clientIds))) {
    await deleteRecord(transaction, {...edit, entity: 'client', id});
  }
}
