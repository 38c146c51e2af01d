// After the server's database is restored from a backup, the device sends every record that it holds again.
import {compact, pick} from 'es-toolkit';
import {SCHEMAS} from '../../api/generated/constants';
import {ENTITIES, ENTITY_NAMES} from '../../domain/entities';
import {createId} from '../../utilities/createId';
import {updateMetadata} from '../metadata';
import {getRecordChanges, setRecordChanges} from '../queues/changeQueue';
import {enqueueUploads} from '../queues/uploadQueue';
import {CHILDREN_TABLE, TOMBSTONE_TABLE, UNPULLED_PHOTO_TABLE, UPLOAD_TABLE} from '../schema';
import {ACCOUNT_LIST_ID, getChildEntries} from './childLists';
import {listIds, readLiveRecord, readOwnerIds} from './recordReads';

const STATE_PROPERTIES = ['clientId', 'createdAt', 'fieldUpdatedAt', 'supersededValues', 'resolvedValueIds'];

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

function createRestoreChange(entity, record) {
  const fieldNames = Object.keys(SCHEMAS[ENTITIES[entity].schemaName]?.properties ?? {});
  // A photo has no `updatedAt` until it is pulled.
  const payload = {
    ...pick(record, [...fieldNames, ...STATE_PROPERTIES]),
    updatedAt: record.updatedAt ?? record.createdAt,
  };
  return {id: createId(), entity, entityId: record.id, op: 'restore', payload};
}

/** Reads a `restore` change for each of `ids`, except the records that are queued to be created or uploaded. */
export async function readRestoreChanges(transaction, entity, ids) {
  const isQueued = ({id}) =>
    transaction.getRow(UPLOAD_TABLE, id) ||
    getRecordChanges(transaction, id).some(change => 'createdAt' in change.payload);
  const records = compact(await transaction.readRows(entity, ids));
  return records.filter(record => !isQueued(record)).map(record => createRestoreChange(entity, record));
}

/** Queues a `restore` change that the server rejected, ahead of every other change. */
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

/** Queues the upload of a photo that the server has lost, from the file with `fileName`. */
export async function uploadPhotoAgain(transaction, entity, photoId, fileName) {
  const photo = await readLiveRecord(transaction, entity, photoId);
  if (photo) {
    await enqueueUploads(transaction, entity, [{...photo, fileName}]);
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
