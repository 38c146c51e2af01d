import {getRecordChanges} from './changeQueue';
import {CHANGE_TABLE, CLIENT_TABLE, UPLOAD_TABLE} from './keys';

/** Synchronous reads of the change and upload queues, for the code that sends them. */
export function createQueueView(cache) {
  const clients = cache.getTable(CLIENT_TABLE.name);
  const changesByRecordId = cache.getTable(CHANGE_TABLE.name);
  const uploads = cache.getTable(UPLOAD_TABLE.name);

  return {
    /** @returns {import('./changeQueue').PendingChange[]} In sequence. */
    getPendingChanges: () =>
      [...changesByRecordId.values()].flat().sort((left, right) => left.sequence - right.sequence),

    /** A change is sendable while it is queued and is either a delete or its record's oldest change. */
    isChangeSendable({id, entityId, op}) {
      const queueIndex = getRecordChanges(cache, entityId).findIndex(change => change.id === id);
      return op === 'delete' ? queueIndex >= 0 : queueIndex === 0;
    },

    /** False while the record's create is queued. */
    isRecordOnServer: recordId => !getRecordChanges(cache, recordId).some(change => 'createdAt' in change.payload),

    /** A photo whose delete is queued still counts towards its set's limit on the server. */
    hasQueuedPhotoDelete: lashSetId =>
      [...changesByRecordId.values()].some(([change]) => change.entity === 'photo' && change.lashSetId === lashSetId),

    /** @returns {import('./uploadQueue').PendingUpload[]} Oldest first, failed ones included. */
    getPendingUploads: () => [...uploads.values()].filter(upload => !clients.get(upload.clientId).deletedAt),
  };
}
