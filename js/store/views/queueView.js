import {CHANGE_TABLE, UPLOAD_TABLE} from '../schema';

/** Synchronous reads of the change and upload queues, for the code that sends them. */
export function createQueueView(database) {
  const clients = database.getTable('client');
  const changeLists = database.getTable(CHANGE_TABLE);
  const uploads = database.getTable(UPLOAD_TABLE);
  const getChanges = recordId => changeLists.getRow(recordId) ?? [];

  return {
    /** @returns {import('../../Types').PendingChange[]} In sequence. */
    getPendingChanges: () =>
      changeLists
        .listRows()
        .flat()
        .sort((left, right) => left.sequence - right.sequence),

    /** A change is sendable while it is queued and is either a delete or its record's oldest change. */
    isChangeSendable({id, entityId, op}) {
      const queueIndex = getChanges(entityId).findIndex(change => change.id === id);
      return op === 'delete' ? queueIndex >= 0 : queueIndex === 0;
    },

    /** False while the record's create is queued. */
    isRecordOnServer: recordId => !getChanges(recordId).some(change => 'createdAt' in change.payload),

    /** A photo whose delete is queued still counts towards its set's limit on the server. */
    hasQueuedPhotoDelete: lashSetId =>
      changeLists.listRows().some(([change]) => change.entity === 'photo' && change.lashSetId === lashSetId),

    /** @returns {import('../../Types').PendingUpload[]} Oldest first, failed ones included. */
    getPendingUploads: () => uploads.listRows().filter(upload => !clients.getRow(upload.clientId).deletedAt),
  };
}
