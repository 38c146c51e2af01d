import {createId} from '../../utilities/createId';
import {getMetadata, updateMetadata} from '../metadata';
import {readOwnerIds} from '../records/recordReads';
import {CHANGE_TABLE} from '../schema';

/** @returns {import('../../Types').PendingChange[]} The record's queued changes, oldest first. */
export function getRecordChanges(transaction, recordId) {
  return transaction.getRow(CHANGE_TABLE, recordId) ?? [];
}

export function hasInvalidChange(transaction, recordId) {
  return getRecordChanges(transaction, recordId).some(change => change.error?.code === 'validation_failed');
}

function setRecordChanges(transaction, recordId, changes) {
  if (changes.length > 0) {
    transaction.setRow(CHANGE_TABLE, recordId, changes);
  } else {
    transaction.removeRow(CHANGE_TABLE, recordId);
  }
}

/** The result keeps the first sequence, so that a create still precedes the creates of its children. */
function coalesceChanges(changes) {
  const payload = Object.assign({}, ...changes.map(change => change.payload));
  return {...changes.at(-1), sequence: changes[0].sequence, payload};
}

export async function enqueueChange(transaction, {entity, record, op, payload}) {
  const sequence = getMetadata(transaction).lastSequence + 1;
  updateMetadata(transaction, {lastSequence: sequence});
  const ownerIds = await readOwnerIds(transaction, entity, record);
  const change = {id: createId(), sequence, entity, entityId: record.id, op, payload, attempts: 0, ...ownerIds};
  const changes = [...getRecordChanges(transaction, record.id), change];
  const isCorrection = op === 'upsert' && hasInvalidChange(transaction, record.id);
  setRecordChanges(transaction, record.id, isCorrection ? [coalesceChanges(changes)] : changes);
}

function dequeueChange(transaction, {id, entityId, op}) {
  // An applied delete is final, so the rejected and blocked changes before it have nothing left to change.
  const remainingChanges =
    op === 'delete' ? [] : getRecordChanges(transaction, entityId).filter(change => change.id !== id);
  setRecordChanges(transaction, entityId, remainingChanges);
}

function recordAttempt(transaction, {id, entityId}, error) {
  const changes = getRecordChanges(transaction, entityId).map(change =>
    change.id === id ? {...change, attempts: change.attempts + 1, error: error ?? change.error} : change,
  );
  setRecordChanges(transaction, entityId, changes);
}

/**
 * Dequeues the applied `sentChanges` and counts an attempt for the others.
 *
 * @param {Array<import('../../Types').Schemas['ChangeResult']>} results Empty when the request failed.
 */
export function applyPushResults(transaction, sentChanges, results) {
  const resultsById = new Map(results.map(result => [result.id, result]));
  for (const change of sentChanges) {
    const result = resultsById.get(change.id);
    if (result?.status === 'applied') {
      dequeueChange(transaction, change);
    } else {
      recordAttempt(transaction, change, result?.error);
    }
  }
}
