import {CHANGE_TABLE, CLIENT_TABLE, UPLOAD_TABLE} from './keys';

/**
 * @typedef {object} UnsyncedItem A record with queued changes, or a photo that is not uploaded.
 * @property {string} entity
 * @property {string} recordId
 * @property {'upsert'|'delete'|'upload'} op
 * @property {string} [clientId] Absent for a saved map.
 * @property {string} [clientName]
 * @property {string} [lashSetId]
 * @property {object} [photo] Present for an upload.
 * @property {'pending'|'rejected'} state
 * @property {string|null} errorCode
 */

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

function describeUpload({photoId, setId, clientId, position, fileName, uploadState, errorCode}) {
  const photo = {id: photoId, setId, position, fileName, uploadState, url: null};
  const state = uploadState === 'failed' ? 'rejected' : 'pending';
  return {entity: 'photo', recordId: photoId, op: 'upload', clientId, lashSetId: setId, photo, state, errorCode};
}

/** Synchronous reads of the unsynced work that the user sees. `subscribe` delivers the store's events. */
export function createUnsyncedView(cache, subscribe) {
  const clients = cache.getTable(CLIENT_TABLE.name);
  const changesByRecordId = cache.getTable(CHANGE_TABLE.name);
  const uploads = cache.getTable(UPLOAD_TABLE.name);
  const rejectedRecordIds = new Set();
  let memoizedItems = null;

  /** Returns undefined for the records of a deleted client, whose own delete stands for them. */
  function getItem(recordId) {
    const changes = changesByRecordId.get(recordId);
    const upload = uploads.get(recordId);
    if (!changes && !upload) {
      return undefined;
    }
    const item = changes ? describeChanges(changes) : describeUpload(upload);
    const client = clients.get(item.clientId);
    return client?.deletedAt && item.entity !== 'client' ? undefined : {...item, clientName: client?.name};
  }

  function listRecordIds() {
    return [...changesByRecordId.keys(), ...uploads.keys()];
  }

  function indexRejection(recordId) {
    if (getItem(recordId)?.state === 'rejected') {
      rejectedRecordIds.add(recordId);
    } else {
      rejectedRecordIds.delete(recordId);
    }
  }

  /** @returns {UnsyncedItem[]} The same array until the store changes. */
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
  subscribe(event => {
    memoizedItems = null;
    event.changedQueueIds.forEach(indexRejection);
  });

  return {
    getUnsyncedItems,
    getUnsyncedCount: () => getUnsyncedItems().length,
    hasUnsyncedItems: () => changesByRecordId.size + uploads.size > 0,
    hasRejectedItems,
    /** @returns {{code: string, message: string}|undefined} */
    getRejection(recordId) {
      const changes = changesByRecordId.get(recordId);
      return changes && findRejection(changes);
    },
  };
}
