import {ENTITIES} from '../../domain/entities';
import {getMoveSourceId} from '../queues/changeQueue';
import {CHANGE_TABLE, UPLOAD_TABLE} from '../schema';

/** Synchronous reads of the change and upload queues, for the code that sends them. */
export function createQueueView(database) {
  const clients = database.getTable('client');
  const changeLists = database.getTable(CHANGE_TABLE);
  const uploads = database.getTable(UPLOAD_TABLE);
  const getChanges = recordId => changeLists.getRow(recordId) ?? [];
  const listChanges = () => changeLists.listRows().flat();
  let moveSourceIds = null;

  database.subscribeToCommits(() => {
    moveSourceIds = null;
  });

  function getMoveSourceIds() {
    moveSourceIds ??= new Set(listChanges().map(getMoveSourceId));
    return moveSourceIds;
  }

  return {
    /** @returns {import('../../Types').PendingChange[]} In sequence. */
    getPendingChanges: () => listChanges().sort((left, right) => left.sequence - right.sequence),

    /**
     * An edit waits for its record's earlier changes and upload. A delete waits only for the moves out of its record,
     * because it would delete what they move.
     */
    isChangeSendable({id, entity, entityId, op}) {
      const queueIndex = getChanges(entityId).findIndex(change => change.id === id);
      if (op !== 'delete') {
        return queueIndex === 0 && !uploads.getRow(entityId);
      }
      return queueIndex >= 0 && !(entity === 'client' && getMoveSourceIds().has(entityId));
    },

    /** False while the record's create is queued. */
    isRecordOnServer: recordId => !getChanges(recordId).some(change => 'createdAt' in change.payload),

    /** A photo whose delete is queued still counts towards its parent's limit on the server. */
    hasQueuedPhotoDelete: parentId =>
      listChanges().some(
        ({entity, op, clientId, lashSetId = clientId}) =>
          ENTITIES[entity].isPhoto && op === 'delete' && lashSetId === parentId,
      ),

    /** @returns {import('../../Types').PendingUpload[]} Of live clients, oldest first, failed ones included. */
    getPendingUploads: () => uploads.listRows().filter(upload => !clients.getRow(upload.clientId)?.deletedAt),
  };
}
