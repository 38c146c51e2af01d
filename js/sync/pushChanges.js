import {chunk, pick} from 'es-toolkit';
import {LIMITS} from '../api/generated/constants';
import {ENTITIES} from '../domain/entities';
import {getPhotoFileName} from '../domain/photoFileNames';

/** @typedef {{store: import('../Types').Store, api: import('../Types').Api, platform: import('../Types').Platform}} Services */

const REQUEST_PROPERTIES = [
  'id',
  'entity',
  'entityId',
  'op',
  'payload',
  'previousValues',
  'reviewedValueIds',
  'unmodifiedSince',
];
// The server refused the request as a whole, which says nothing about its changes.
const UNCOUNTED_STATUSES = [409, 413, 429];
const RESEND_READ_COUNT = 200;

/**
 * Takes the changes of one push from `changes`, starting at `startIndex`. The batch ends before a record's second
 * change, because the result of its first decides whether the second is blocked.
 */
function takeBatch(changes, startIndex, isSendable) {
  const changesByRecordId = new Map();
  let jsonLength = 0;
  let nextIndex = startIndex;
  while (
    nextIndex < changes.length &&
    changesByRecordId.size < LIMITS.syncPageItemCount &&
    jsonLength < LIMITS.pushBatchBytes &&
    !changesByRecordId.has(changes[nextIndex].entityId)
  ) {
    const change = changes[nextIndex++];
    if (isSendable(change)) {
      changesByRecordId.set(change.entityId, change);
      jsonLength += JSON.stringify(change).length;
    }
  }
  return {batch: [...changesByRecordId.values()], nextIndex};
}

/** Sends a batch that the server finds too large in halves. */
async function sendSplittingBatch(batch, sendBatch) {
  try {
    await sendBatch(batch);
  } catch (error) {
    if (error.status !== 413 || batch.length === 1) {
      throw error;
    }
    for (const half of chunk(batch, Math.ceil(batch.length / 2))) {
      await sendSplittingBatch(half, sendBatch);
    }
  }
}

async function sendInBatches(changes, sendBatch, isSendable = () => true) {
  let startIndex = 0;
  while (startIndex < changes.length) {
    const {batch, nextIndex} = takeBatch(changes, startIndex, isSendable);
    if (batch.length > 0) {
      await sendSplittingBatch(batch, sendBatch);
    }
    startIndex = nextIndex;
  }
}

/**
 * Sends each change that is queued and not blocked once, in sequence.
 *
 * @param {Services} services
 * @param {() => void} onRoomFreed Called when a delete or a move is applied, which may unblock another change.
 */
export function pushPendingChanges({store, api}, onRoomFreed) {
  async function pushBatch(batch) {
    const changes = batch.map(change => pick(change, REQUEST_PROPERTIES));
    const response = await api.pushChanges({changes, cursor: store.getCursor() ?? undefined}).catch(async error => {
      if (!UNCOUNTED_STATUSES.includes(error.status)) {
        await store.applyPushResults(batch, {});
      }
      throw error;
    });
    await store.applyPushResults(batch, response);
    const appliedChanges = batch.filter((_, index) => response.results[index].status === 'applied');
    if (appliedChanges.some(change => change.op === 'delete' || change.previousValues?.clientId)) {
      onRoomFreed();
    }
  }

  return sendInBatches(store.getPendingChanges(), pushBatch, store.isChangeSendable);
}

/**
 * A lost photo whose file is not on this device comes back with a pull, if another device uploads it. If the photo was
 * moved, which that device may not know, its `restore` change stays queued until then.
 */
async function recoverPhoto({store, platform}, change, error) {
  const fileName = getPhotoFileName(change.entityId, 'full');
  if (await platform.photoFiles.findFileUri(store.getUser().accountId, fileName)) {
    await store.uploadPhotoAgain(change, fileName);
  } else if (change.payload.fieldUpdatedAt) {
    await store.enqueueRestore(change, error);
  } else {
    await store.discardPhoto(change.entity, change.entityId);
  }
}

/**
 * @returns {Promise<{cursor?: string, lastIds: Record<string, string>}>} The last id of each entity that an interrupted
 *   resend has sent, unless the server has been restored again since `cursor`.
 */
async function findResendProgress({store, api}) {
  const progress = store.getResendProgress();
  return progress?.cursor && !(await api.pullPage(progress.cursor)).isHistoryLost ? progress : {lastIds: {}};
}

/**
 * Sends every record again, in the order of their ids, for a server that has lost the history of the store's cursor. The
 * cursor stays lost, so the next cycle resumes an interrupted resend.
 *
 * @param {Services} services
 */
export async function resendRecords(services) {
  const {store, api} = services;
  let {cursor, lastIds} = await findResendProgress(services);

  async function resendBatch(changes) {
    const response = await api.pushChanges({changes, lostCursor: store.getCursor()});
    cursor = response.cursor;
    for (const [index, {error}] of response.results.entries()) {
      if (error?.code === 'record_not_found' && ENTITIES[changes[index].entity].isPhoto) {
        await recoverPhoto(services, changes[index], error);
      } else if (error) {
        await store.enqueueRestore(changes[index], error);
      }
    }
  }

  for (const [entity, ids] of Object.entries(await store.readAllRecordIds())) {
    const remainingIds = ids.filter(id => id > (lastIds[entity] ?? '')).sort();
    for (const idBatch of chunk(remainingIds, RESEND_READ_COUNT)) {
      await sendInBatches(await store.readRestoreChanges(entity, idBatch), resendBatch);
      lastIds = {...lastIds, [entity]: idBatch.at(-1)};
      await store.saveResendProgress({cursor, lastIds});
    }
  }
}
