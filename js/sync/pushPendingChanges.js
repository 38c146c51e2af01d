import {LIMITS} from '../api/generated/constants';

function selectRequestFields({id, entity, entityId, op, payload, previousValues, reviewedValueIds, unmodifiedSince}) {
  return {id, entity, entityId, op, payload, previousValues, reviewedValueIds, unmodifiedSince};
}

/**
 * Takes the changes of one push from `changes`, starting at `startIndex`. The batch ends before a record's second
 * change, because the result of its first decides whether the second is blocked.
 */
function takeBatch(store, changes, startIndex) {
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
    if (store.isChangeSendable(change)) {
      changesByRecordId.set(change.entityId, change);
      jsonLength += JSON.stringify(change).length;
    }
  }
  return {batch: [...changesByRecordId.values()], nextIndex};
}

async function pushBatch({store, api}, batch) {
  let results = [];
  try {
    ({results} = await api.pushChanges(batch.map(selectRequestFields)));
  } finally {
    await store.applyPushResults(batch, {results});
  }
  const appliedIds = new Set(results.filter(result => result.status === 'applied').map(result => result.id));
  return batch.filter(change => appliedIds.has(change.id));
}

/**
 * Sends each change that is queued and not blocked once, in sequence.
 *
 * @param {{store: import('../Types').Store, api: import('../Types').Api}} account
 * @param {{onDeleteApplied: () => void}} listeners
 */
export async function pushPendingChanges({store, api}, {onDeleteApplied}) {
  const changes = store.getPendingChanges();
  let startIndex = 0;
  while (startIndex < changes.length) {
    const {batch, nextIndex} = takeBatch(store, changes, startIndex);
    if (batch.length > 0) {
      const appliedChanges = await pushBatch({store, api}, batch);
      if (appliedChanges.some(change => change.op === 'delete')) {
        onDeleteApplied();
      }
    }
    startIndex = nextIndex;
  }
}
