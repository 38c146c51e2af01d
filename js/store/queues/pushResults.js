import {ENTITIES} from '../../domain/entities';
import {updateMetadata} from '../metadata';
import {addNotice} from '../notices';
import {readSubtree} from '../records/recordReads';
import {putRecords} from '../records/recordWrites';
import {getRecordChanges, setRecordChanges} from './changeQueue';
import {enqueueUploads} from './uploadQueue';

function dequeueChange(transaction, {id, entityId}) {
  setRecordChanges(
    transaction,
    entityId,
    getRecordChanges(transaction, entityId).filter(change => change.id !== id),
  );
}

function recordAttempt(transaction, {id, entityId}, error) {
  const changes = getRecordChanges(transaction, entityId).map(change =>
    change.id === id ? {...change, attempts: change.attempts + 1, error: error ?? change.error} : change,
  );
  setRecordChanges(transaction, entityId, changes);
}

/** Shows the record again, and queues the uploads that its delete had cancelled. */
async function undoDelete(transaction, change) {
  const {entity, entityId} = change;
  const record = {...(await transaction.readRow(entity, entityId)), deletedAt: null};
  dequeueChange(transaction, change);
  await putRecords(transaction, entity, [record]);
  await addNotice(transaction, 'deleteRefused', entity, record);
  if (entity !== 'client') {
    const groups = await readSubtree(transaction, entity, [record]);
    for (const group of groups.filter(candidate => ENTITIES[candidate.entity].isPhoto)) {
      const photos = group.records.filter(photo => !photo.deletedAt && photo.uploadState !== 'uploaded');
      await enqueueUploads(transaction, group.entity, photos);
    }
  }
}

async function applyResult(transaction, change, result) {
  if (result?.status === 'applied' && change.op === 'delete') {
    // An applied delete is final, so the rejected and blocked changes before it have nothing left to change.
    setRecordChanges(transaction, change.entityId, []);
  } else if (result?.status === 'applied') {
    dequeueChange(transaction, change);
  } else if (result?.error.code === 'delete_outdated') {
    await undoDelete(transaction, change);
  } else {
    recordAttempt(transaction, change, result?.error);
  }
}

/**
 * Dequeues the applied `sentChanges` and counts an attempt for the others.
 *
 * @param {import('../openStore').StoreContext} context
 * @param {import('../../Types').PendingChange[]} sentChanges
 * @param {Partial<import('../../Types').Schemas['PushResponse']>} response Empty when the request failed.
 */
export function applyPushResults({database}, sentChanges, {results = [], cursor}) {
  const resultsById = new Map(results.map(result => [result.id, result]));
  return database.runBatches(sentChanges, async (transaction, changes) => {
    if (cursor) {
      updateMetadata(transaction, {cursor});
    }
    for (const change of changes) {
      await applyResult(transaction, change, resultsById.get(change.id));
    }
  });
}
