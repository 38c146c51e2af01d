import {partition, pick} from 'es-toolkit';
import isEqual from 'fast-deep-equal';
import {REVIEWABLE_FIELDS} from '../../api/generated/constants';
import {createId} from '../../utilities/createId';

/** @typedef {import('../../Types').PendingChange} PendingChange */

/** Whether `change` replaces a text or a map of `payload` that its author did not see, as a stale form does. */
function replacesUnseenValue({entity, previousValues = {}}, payload) {
  return REVIEWABLE_FIELDS[entity].some(
    name => name in previousValues && name in payload && !isEqual(previousValues[name], payload[name] ?? null),
  );
}

/**
 * Merges `edits` into one. It keeps the first sequence, so that a create still precedes the creates of its children, and
 * for each field what the author of its first edit saw. The edits from a stale one onwards stay as they are, so that the
 * server receives the value that it replaced.
 */
function coalesceEdits(edits, record) {
  const payload = {};
  const previousValues = {};
  let mergedCount = 0;
  while (mergedCount < edits.length && !replacesUnseenValue(edits[mergedCount], payload)) {
    const edit = edits[mergedCount++];
    const newNames = Object.keys(edit.payload).filter(name => !(name in payload));
    Object.assign(previousValues, pick(edit.previousValues ?? {}, newNames));
    Object.assign(payload, edit.payload);
  }
  const {entity, sequence} = edits[0];
  // A later edit may hold the correction of a merged one.
  const plainNames = Object.keys(payload).filter(
    name => name !== 'updatedAt' && !REVIEWABLE_FIELDS[entity].includes(name),
  );
  const mergedEdit = {
    ...edits[mergedCount - 1],
    // A running push may still hold an unmerged edit, and its result must not dequeue this one.
    id: createId(),
    sequence,
    payload: {...payload, ...pick(record, plainNames)},
    previousValues,
    reviewedValueIds: edits.flatMap(edit => edit.reviewedValueIds ?? []),
    error: undefined,
  };
  return [mergedEdit, ...edits.slice(mergedCount)];
}

/**
 * Rewrites a record's queue, which a rejected change blocks, without the values that have been corrected since.
 *
 * @param {PendingChange[]} changes Oldest first, ending with the correction.
 * @param {import('../../Types').StoredRecord} record With `changes` applied.
 * @returns {PendingChange[]}
 */
export function correctChanges(changes, record) {
  const [restores, edits] = partition(changes, change => change.op === 'restore');
  const editedFields = pick(
    record,
    edits.flatMap(edit => Object.keys(edit.payload)),
  );
  const correctedRestores = restores.map(restore => ({
    ...restore,
    payload: {...restore.payload, ...editedFields},
    error: undefined,
  }));
  return [...correctedRestores, ...coalesceEdits(edits, record)];
}
