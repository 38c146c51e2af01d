import {convertContact} from './convertContact';
import {createDuplicateIndex} from './createDuplicateIndex';

/**
 * @typedef {import('./convertContact').ImportEntry} ImportEntry
 *
 * @typedef {object} ImportPlan
 * @property {ImportEntry[]} additions
 * @property {(ImportEntry & {duplicate: {originalNumber?: number, hasUnrecordedAllergy: boolean}})[]} duplicates
 *   `originalNumber` is set when the entry repeats an earlier one of the same file.
 * @property {ImportEntry[]} invalidEntries
 */

function hasUnrecordedAllergy(fields, original) {
  const isRecorded = original.hasAllergy && (original.allergyDetails ?? '').includes(fields.allergyDetails ?? '');
  return fields.hasAllergy && !isRecorded;
}

/** Fills the empty fields of an addition from a later row about the same client, her allergy included. */
function fillEmptyFields(fields, duplicateFields) {
  for (const [field, value] of Object.entries(duplicateFields)) {
    fields[field] ||= value;
  }
}

/**
 * An exported id only identifies duplicates. An addition gets a new id, because the exported one may belong to a
 * deleted client, and the server never restores a deleted id.
 *
 * @param {import('../file/readImportFile').Contact[]} contacts
 * @param {object[]} existingClients
 * @returns {ImportPlan}
 */
export function createImportPlan(contacts, existingClients) {
  const entries = contacts.map(convertContact);
  const duplicateIndex = createDuplicateIndex(existingClients);
  const clientsById = new Map(existingClients.map(client => [client.id, client]));
  // Different exported ids are different people, even with one name, so a client matches at most one of them.
  const identifiedClients = new Set(entries.map(entry => clientsById.get(entry.exportedId)));
  const additionsByFields = new Map();
  const duplicates = [];

  for (const entry of entries.filter(({errorCode}) => !errorCode)) {
    const {exportedId, fields} = entry;
    const original =
      clientsById.get(exportedId) ??
      duplicateIndex.findDuplicate(fields, client => !exportedId || !identifiedClients.has(client));
    const originalAddition = additionsByFields.get(original);

    if (exportedId) {
      clientsById.set(exportedId, original ?? fields);
      identifiedClients.add(original ?? fields);
    }
    if (originalAddition) {
      fillEmptyFields(original, fields);
    }
    if (original) {
      const duplicate = {
        originalNumber: originalAddition?.number,
        hasUnrecordedAllergy: hasUnrecordedAllergy(fields, original),
      };
      duplicates.push({...entry, duplicate});
    } else {
      additionsByFields.set(fields, entry);
      duplicateIndex.addClient(fields);
    }
  }

  return {
    additions: [...additionsByFields.values()],
    duplicates,
    invalidEntries: entries.filter(({errorCode}) => errorCode),
  };
}
