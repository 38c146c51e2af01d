// After the server's database is restored from a backup, the device sends every record that it holds again.
import {compact, difference, intersection, omit, pick} from 'es-toolkit';
import {REVIEWABLE_FIELDS, SCHEMAS} from '../../api/generated/constants';
import {ENTITIES, ENTITY_NAMES} from '../../domain/entities';
import {createId} from '../../utilities/createId';
import {getMetadata, updateMetadata} from '../metadata';
import {getRecordChanges, setRecordChanges} from '../queues/changeQueue';
import {enqueueUploads} from '../queues/uploadQueue';
import {CHILDREN_TABLE, TOMBSTONE_TABLE, UNPULLED_PHOTO_TABLE, UPLOAD_TABLE} from '../schema';
import {applyChange} from './applyChange';
import {ACCOUNT_LIST_ID, getChildEntries} from './childLists';
import {listIds, readLiveRecord, readOwnerIds} from './recordReads';

const STATE_PROPERTIES = ['clientId', 'createdAt', 'guessedFieldNames', 'supersededValues', 'resolvedValueIds'];

/** @returns {Promise<Record<import('../../Types').Entity, string[]>>} Parents first, deleted records included. */
export async function readAllRecordIds(transaction, clientIds) {
  const idsByEntity = {client: clientIds};
  for (const entity of ENTITY_NAMES.filter(name => name !== 'client')) {
    const parentIds = idsByEntity[ENTITIES[entity].parent?.entity] ?? [ACCOUNT_LIST_ID];
    await transaction.loadRows({[CHILDREN_TABLE]: parentIds});
    idsByEntity[entity] = listIds(parentIds.flatMap(parentId => getChildEntries(transaction, entity, parentId)));
  }
  return idsByEntity;
}

/**
 * A text that a restore replaces is kept for review until the queued edit follows with its `previousValues`. An edit that
 * was queued in format 2 has none, so the restore leaves its texts to that edit.
 */
function listOmittedFieldNames(entity, queuedChanges) {
  const editedNames = queuedChanges
    .filter(change => !change.previousValues)
    .flatMap(({payload}) => Object.keys(payload));
  return intersection(REVIEWABLE_FIELDS[entity], editedNames);
}

/**
 * The server may date every field of a restore by its `updatedAt`. Queued edits have raised that of `record`, and follow
 * with their own timestamps, so they must not make its other fields look newer than the last sync.
 */
function getRestoreTimestamp(record, queuedChanges, lastSyncAt) {
  // A photo has no `updatedAt` until it is pulled.
  const {createdAt, updatedAt = createdAt} = record;
  if (queuedChanges.length === 0 || !lastSyncAt || lastSyncAt > updatedAt) {
    return updatedAt;
  }
  return lastSyncAt > createdAt ? lastSyncAt : createdAt;
}

/**
 * An edit that was queued in format 2 has left no timestamps on `record`. A queued edit that turns the allergy flag on
 * always wins, and would take the timestamp of a later edit that turns it off, so that flag is left to the queue.
 */
function getFieldTimestamps(record, queuedChanges) {
  const {fieldUpdatedAt} = queuedChanges.reduce(applyChange, record);
  return queuedChanges.some(({payload}) => payload.hasAllergy) ? omit(fieldUpdatedAt, ['hasAllergy']) : fieldUpdatedAt;
}

function createRestoreChange(transaction, entity, record) {
  const queuedChanges = getRecordChanges(transaction, record.id);
  const fieldNames = difference(
    Object.keys(SCHEMAS[ENTITIES[entity].schemaName]?.properties ?? {}),
    listOmittedFieldNames(entity, queuedChanges),
  );
  const payload = {
    ...pick(record, [...fieldNames, ...STATE_PROPERTIES]),
    fieldUpdatedAt: getFieldTimestamps(record, queuedChanges),
    updatedAt: getRestoreTimestamp(record, queuedChanges, getMetadata(transaction).lastSyncAt),
  };
  return {id: createId(), entity, entityId: record.id, op: 'restore', payload};
}

/** Reads a `restore` change for each of `ids`, except the records that are queued to be created or uploaded. */
export async function readRestoreChanges(transaction, entity, ids) {
  const isQueued = ({id}) =>
    transaction.getRow(UPLOAD_TABLE, id) ||
    getRecordChanges(transaction, id).some(change => 'createdAt' in change.payload);
  const records = compact(await transaction.readRows(entity, ids));
  return records.filter(record => !isQueued(record)).map(record => createRestoreChange(transaction, entity, record));
}

/** Queues a `restore` change that the server rejected, ahead of every other change. With `error`, the user is told. */
export async function enqueueRestore(transaction, change, error) {
  const {entity, entityId} = change;
  const record = await transaction.readRow(entity, entityId);
  if (record) {
    const queuedChange = {
      ...change,
      sequence: 0,
      attempts: 1,
      error,
      ...(await readOwnerIds(transaction, entity, record)),
    };
    setRecordChanges(transaction, entityId, [queuedChange, ...getRecordChanges(transaction, entityId)]);
  }
}

/** Queues the upload of a photo that the server has lost. An upload carries no move, so its `restore` change follows it. */
export async function uploadPhotoAgain(transaction, change, fileName) {
  const photo = await readLiveRecord(transaction, change.entity, change.entityId);
  if (photo) {
    await enqueueUploads(transaction, change.entity, [{...photo, fileName}]);
  }
  if (photo?.fieldUpdatedAt) {
    await enqueueRestore(transaction, change);
  }
}

/** Makes the next pull return every record. What the last pull left open may be of a history that is lost. */
export function startFullPull(transaction, database) {
  for (const tableName of [TOMBSTONE_TABLE, UNPULLED_PHOTO_TABLE]) {
    database
      .getTable(tableName)
      .listIds()
      .forEach(id => transaction.removeRow(tableName, id));
  }
  updateMetadata(transaction, {cursor: null, isFullPullDue: false, resendProgress: null});
}
