import {union} from 'es-toolkit';
import {ENTITIES} from '../../domain/entities';
import {CHANGE_TABLE, UPLOAD_TABLE} from '../schema';

/** A queued delete supersedes the rejected edits before it. */
function findRejection(changes) {
  const lastChange = changes.at(-1);
  return lastChange.op === 'delete' ? lastChange.error : changes[0].error;
}

function describeChanges(changes) {
  const {entity, entityId, op, clientId, lashSetId} = changes.at(-1);
  const rejection = findRejection(changes);
  const state = rejection ? 'rejected' : 'pending';
  return {entity, recordId: entityId, op, clientId, lashSetId, state, errorCode: rejection?.code ?? null};
}

function describeUpload({photoId, entity, parentId, clientId, position, fileName, uploadState, errorCode}) {
  const photo = {id: photoId, [ENTITIES[entity].parent.idField]: parentId, position, fileName, uploadState, url: null};
  const state = uploadState === 'failed' ? 'rejected' : 'pending';
  return {entity, recordId: photoId, op: 'upload', clientId, lashSetId: photo.setId, photo, state, errorCode};
}

/** Synchronous reads of the unsynced work that the user sees. `subscribe` delivers the store's events. */
export function createUnsyncedView(database, subscribe) {
  const clients = database.getTable('client');
  const changeLists = database.getTable(CHANGE_TABLE);
  const uploads = database.getTable(UPLOAD_TABLE);
  const rejectedRecordIds = new Set();
  let memoizedItems = null;

  /** Returns undefined for the records of a deleted client, whose own delete stands for them. */
  function getItem(recordId) {
    const changes = changeLists.getRow(recordId);
    const upload = uploads.getRow(recordId);
    if (!changes && !upload) {
      return undefined;
    }
    const item = upload ? describeUpload(upload) : describeChanges(changes);
    const client = clients.getRow(item.clientId);
    return client?.deletedAt && item.entity !== 'client' ? undefined : {...item, clientName: client?.name};
  }

  function listRecordIds() {
    return union(changeLists.listIds(), uploads.listIds());
  }

  function indexRejection(recordId) {
    if (getItem(recordId)?.state === 'rejected') {
      rejectedRecordIds.add(recordId);
    } else {
      rejectedRecordIds.delete(recordId);
    }
  }

  /** @returns {import('../../Types').UnsyncedItem[]} The same array until a client or a queue changes. */
  function getUnsyncedItems() {
    memoizedItems ??= listRecordIds().map(getItem).filter(Boolean);
    return memoizedItems;
  }

  function hasRejectedItems() {
    for (const recordId of rejectedRecordIds) {
      if (getItem(recordId)) {
        return true;
      }
    }
    return false;
  }

  listRecordIds().forEach(indexRejection);
  subscribe(({changedClientIds, changedQueueIds}) => {
    if (changedClientIds.size + changedQueueIds.size > 0) {
      memoizedItems = null;
    }
    changedQueueIds.forEach(indexRejection);
  });

  return {
    getUnsyncedItems,
    getUnsyncedCount: () => getUnsyncedItems().length,
    hasUnsyncedItems: () => changeLists.getRowCount() + uploads.getRowCount() > 0,
    hasRejectedItems,
    /** @returns {{code: string, message: string}|undefined} */
    getRejection(recordId) {
      const changes = changeLists.getRow(recordId);
      return changes && findRejection(changes);
    },
  };
}
