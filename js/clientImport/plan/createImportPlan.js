import {getIdSuffix} from './clientIds';
import {convertContact} from './convertContact';
import {createDuplicateIndex} from './createDuplicateIndex';
import {mergeEntry} from './mergeEntry';

/**
 * @typedef {import('./convertContact').ImportEntry} ImportEntry
 *
 * @typedef {object} ImportPlan
 * @property {ImportEntry[]} additions
 * @property {(ImportEntry & {duplicate: {originalNumber?: number, hasUnrecordedAllergy?: boolean}})[]} duplicates
 *   `originalNumber` is set when the entry was merged into an earlier one. An existing client is never changed.
 * @property {ImportEntry[]} invalidEntries
 */

function hasUnrecordedAllergy(fields, original) {
  const isRecorded = original.hasAllergy && (original.allergyDetails ?? '').includes(fields.allergyDetails ?? '');
  return fields.hasAllergy && !isRecorded;
}

/**
 * @param {import('../file/readImportFile').Contact[]} contacts
 * @param {object[]} existingClients
 * @returns {ImportPlan}
 */
export function createImportPlan(contacts, existingClients) {
  const entries = contacts.map(convertContact);
  const duplicateIndex = createDuplicateIndex(existingClients);
  const clientsByIdSuffix = new Map(existingClients.map(client => [getIdSuffix(client.id), client]));
  const findClientById = exportedId => exportedId && clientsByIdSuffix.get(getIdSuffix(exportedId));
  // Different exported ids are different people, even with one name, so a client matches at most one of them.
  const identifiedClients = new Set(entries.map(entry => findClientById(entry.exportedId)));
  const additionsByFields = new Map();
  const duplicates = [];

  for (const entry of entries.filter(({errorCode}) => !errorCode)) {
    const {exportedId, fields} = entry;
    const original =
      findClientById(exportedId) ??
      duplicateIndex.findDuplicate(fields, client => !exportedId || !identifiedClients.has(client));
    const originalAddition = additionsByFields.get(original);

    if (exportedId) {
      clientsByIdSuffix.set(getIdSuffix(exportedId), original ?? fields);
      identifiedClients.add(original ?? fields);
    }
    if (originalAddition) {
      mergeEntry(originalAddition, entry);
      duplicates.push({...entry, duplicate: {originalNumber: originalAddition.number}});
    } else if (original) {
      duplicates.push({...entry, duplicate: {hasUnrecordedAllergy: hasUnrecordedAllergy(fields, original)}});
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
