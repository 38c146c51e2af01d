import {isEqual} from 'es-toolkit';

/**
 * @typedef {object} WrittenValue
 * @property {string} field
 * @property {*} value Unique within the simulation.
 * @property {number} writtenAt No later than its author's clock or the real time, in Unix milliseconds.
 * @property {boolean} isSeen Whether a user saw it and then replaced it.
 * @property {boolean} isReviewed Whether a user reviewed it as a superseded value.
 * @property {boolean} needsFlag Whether it was saved with the allergy flag on, and nobody turned that off while seeing it.
 */

/** What the users did and saw, and so what the account must finally hold. It knows nothing of the merge rule. */
export function createModel() {
  const entriesById = new Map();

  function getActionTime(device) {
    return Math.min(device.clock.getCurrentTime(), Date.now());
  }

  /** @returns {WrittenValue|undefined} */
  function findValue(id, field, value) {
    return entriesById.get(id).values.find(written => written.field === field && isEqual(written.value, value));
  }

  function updateValue(id, field, value, properties) {
    Object.assign(findValue(id, field, value) ?? {}, properties);
  }

  /** `shownRecord` is what the user saw. Call the returned function once the store has saved `fields`. */
  function prepareEdit(device, shownRecord, {hasAllergy, ...fields}) {
    const {id} = shownRecord;
    const writtenAt = getActionTime(device);
    return function recordEdit() {
      const entry = entriesById.get(id);
      entry.authors.add(device);
      for (const [field, value] of Object.entries(fields)) {
        updateValue(id, field, shownRecord[field], {isSeen: true});
        if (!findValue(id, field, value)) {
          const needsFlag = field === 'allergyDetails' && Boolean(hasAllergy ?? shownRecord.hasAllergy);
          entry.values.push({field, value, writtenAt, needsFlag, isSeen: false, isReviewed: false});
        }
      }
      if (hasAllergy === false && shownRecord.hasAllergy) {
        updateValue(id, 'allergyDetails', shownRecord.allergyDetails, {needsFlag: false});
      }
    };
  }

  /** Call the returned function with the record's id once the store has saved it. */
  function prepareCreate(device, {entity, parentId, fields = {}}) {
    const createdAt = getActionTime(device);
    return function recordCreate(id) {
      const values = Object.entries(fields).map(([field, value]) => ({field, value, writtenAt: createdAt}));
      const parentIds = parentId ? [parentId] : [];
      const history = {authors: new Set([device]), movers: new Set(), isDeleteRequested: false};
      entriesById.set(id, {entity, id, device, createdAt, parentIds, values, ...history});
    };
  }

  function recordReview(device, id, {field, value}) {
    entriesById.get(id).authors.add(device);
    updateValue(id, field, value, {isSeen: true, isReviewed: true});
  }

  function recordMove(device, id, clientId) {
    const {authors, movers, parentIds} = entriesById.get(id);
    authors.add(device);
    movers.add(device);
    parentIds.push(clientId);
  }

  function recordDelete(device, id) {
    entriesById.get(id).authors.add(device);
    entriesById.get(id).isDeleteRequested = true;
  }

  /** A device that has not pulled its own edit cannot tell a restored server which value that edit replaced. */
  function recordRestore(deviceSnapshot) {
    for (const {id, hasLocalEdit} of deviceSnapshot.values()) {
      entriesById.get(id).hasUnpulledEdit ||= hasLocalEdit;
    }
  }

  return {
    prepareCreate,
    prepareEdit,
    recordReview,
    recordMove,
    recordDelete,
    recordRestore,
    findValue,
    getEntry: id => entriesById.get(id),
    /** In the order of creation. */
    listEntries: () => [...entriesById.values()],
  };
}
