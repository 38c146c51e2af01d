import {omit} from 'es-toolkit';
import {getMetadata, updateMetadata} from '../metadata';
import {readOwnerIds} from '../records/recordReads';
import {putRecords} from '../records/recordWrites';
import {CHANGE_TABLE} from '../schema';
import {correctChanges} from './correctChanges';

// Sending such a change again cannot succeed.
const CORRECTABLE_ERROR_CODES = ['validation_failed', 'review_required'];

/** @returns {import('../../Types').PendingChange[]} The record's queued changes, oldest first. */
export function getRecordChanges(transaction, recordId) {
  return transaction.getRow(CHANGE_TABLE, recordId) ?? [];
}

export function setRecordChanges(transaction, recordId, changes) {
  if (changes.length > 0) {
    transaction.setRow(CHANGE_TABLE, recordId, changes);
  } else {
    transaction.removeRow(CHANGE_TABLE, recordId);
  }
}

export function needsCorrection(transaction, recordId) {
  return getRecordChanges(transaction, recordId).some(change => CORRECTABLE_ERROR_CODES.includes(change.error?.code));
}

/** @returns {string|undefined} The client that `change` moves its record away from. */
export function getMoveSourceId(change) {
  return change.previousValues?.clientId;
}

/** Queues `change`, which has produced `record`. A correction, or a move, replaces the changes that were rejected. */
export async function enqueueChange(transaction, record, change) {
  const sequence = getMetadata(transaction).lastSequence + 1;
  updateMetadata(transaction, {lastSequence: sequence});
  const ownerIds = await readOwnerIds(transaction, change.entity, record);
  const changes = [
    ...getRecordChanges(transaction, record.id),
    {...change, entityId: record.id, sequence, attempts: 0, ...ownerIds},
  ];
  const isCorrection = getMoveSourceId(change) ? changes[0].error : needsCorrection(transaction, record.id);
  setRecordChanges(
    transaction,
    record.id,
    isCorrection && change.op === 'upsert' ? correctChanges(changes, record) : changes,
  );
}

/** Makes the queued move of a pulled record start from the client that the server has it under. */
export function updateMoveSource(transaction, {id, clientId}) {
  const changes = getRecordChanges(transaction, id);
  const firstMove = changes.find(getMoveSourceId);
  if (firstMove) {
    const updatedMove = {...firstMove, previousValues: {...firstMove.previousValues, clientId}};
    setRecordChanges(
      transaction,
      id,
      changes.map(change => (change === firstMove ? updatedMove : change)),
    );
  }
}

/** Returns a record whose move is queued to the client that it came from. Its other edits stay queued. */
export async function undoQueuedMove(transaction, entity, id) {
  const changes = getRecordChanges(transaction, id);
  const clientId = changes.map(getMoveSourceId).find(Boolean);
  if (clientId) {
    const omitMove = change => ({
      ...change,
      payload: omit(change.payload, ['clientId']),
      previousValues: omit(change.previousValues, ['clientId']),
    });
    setRecordChanges(
      transaction,
      id,
      changes.map(change => (getMoveSourceId(change) ? omitMove(change) : change)),
    );
    await putRecords(transaction, entity, [{...(await transaction.readRow(entity, id)), clientId}]);
  }
}
