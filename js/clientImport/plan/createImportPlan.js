import {orderBy, partition, uniqBy} from 'es-toolkit';
import {strings} from '../../strings';
import {getIdSuffix} from './clientIds';
import {convertContact} from './convertContact';
import {createDuplicateIndex} from './createDuplicateIndex';

/**
 * @typedef {import('./convertContact').ImportEntry} ImportEntry
 *
 * @typedef {ImportEntry & {samePhoneName?: string, hasSameName: boolean}} Addition
 *
 * @typedef {ImportEntry & {duplicate: {originalNumber?: number, hasUnrecordedAllergy: boolean}}} Duplicate
 *   `originalNumber` is set when it repeats an earlier entry, and not an existing client. That client is never changed.
 *
 * @typedef {object} ImportPlan
 * @property {Addition[]} additions The flagged ones first.
 * @property {Duplicate[]} duplicates Those that the user keeps separate are also additions.
 * @property {ImportEntry[]} invalidEntries
 */

const NAME_FIELDS = ['name', 'firstName', 'middleName', 'lastName'];
const VISIT_FIELDS = ['styleName', 'glue'];

function hasUnrecordedAllergy(fields, original) {
  const isRecorded = original.hasAllergy && (original.allergyDetails ?? '').includes(fields.allergyDetails ?? '');
  return fields.hasAllergy && !isRecorded;
}

/** Converts the rows of one person as one contact. The latest visit becomes the set, and the others go into the notes. */
function mergeEntries(entries, today) {
  const [firstEntry] = entries;
  if (entries.length === 1) {
    return firstEntry;
  }
  const [latestEntry, ...otherEntries] = orderBy(entries, [entry => entry.lashSet?.date ?? ''], ['desc']);
  const isNewValue = cell => !latestEntry.cells.some(({field, text}) => field === cell.field && text === cell.text);
  const otherCells = otherEntries
    .flatMap(entry => entry.cells)
    .filter(cell => !NAME_FIELDS.includes(cell.field) && isNewValue(cell))
    .map(cell =>
      VISIT_FIELDS.includes(cell.field)
        ? {...cell, field: 'notes', title: strings.clientImport.fields[cell.field]}
        : cell,
    );
  const cells = uniqBy([...latestEntry.cells, ...otherCells], ({field, title, text}) => `${field}\n${title}\n${text}`);
  return convertContact({number: firstEntry.number, cells}, today);
}

/**
 * @param {ImportEntry[]} entries
 * @param {object} options
 * @param {import('../../Types').Client[]} options.existingClients
 * @param {Set<number>} options.separateNumbers The duplicates that the user keeps as separate clients.
 * @param {string} options.today
 * @returns {ImportPlan}
 */
export function createImportPlan(entries, {existingClients, separateNumbers, today}) {
  const [invalidEntries, validEntries] = partition(entries, entry => entry.errorCode !== null);
  const duplicateIndex = createDuplicateIndex(existingClients);
  const clientsByIdSuffix = new Map(existingClients.map(client => [getIdSuffix(client.id), client]));
  const findClientById = exportedId => exportedId && clientsByIdSuffix.get(getIdSuffix(exportedId));
  // Different exported ids are different people, even with one name, so a client matches at most one of them.
  const identifiedClients = new Set(entries.map(entry => findClientById(entry.exportedId)));
  const entriesByPerson = new Map();
  const duplicates = [];

  for (const entry of validEntries) {
    const {exportedId, fields, number} = entry;
    const original =
      findClientById(exportedId) ??
      duplicateIndex.findDuplicate(entry, client => !exportedId || !identifiedClients.has(client));
    const originalEntries = entriesByPerson.get(original);
    const isAdded = !original || separateNumbers.has(number);

    if (exportedId) {
      clientsByIdSuffix.set(getIdSuffix(exportedId), original ?? fields);
      identifiedClients.add(original ?? fields);
    }
    if (original) {
      const isAllergyLost = !isAdded && !originalEntries && hasUnrecordedAllergy(fields, original);
      duplicates.push({
        ...entry,
        duplicate: {originalNumber: originalEntries?.[0].number, hasUnrecordedAllergy: isAllergyLost},
      });
    }
    if (isAdded) {
      entriesByPerson.set(fields, [entry]);
      duplicateIndex.addClient(fields, entry.cells);
    } else {
      originalEntries?.push(entry);
    }
  }

  const additions = [...entriesByPerson].map(([fields, personEntries]) => ({
    ...mergeEntries(personEntries, today),
    samePhoneName: duplicateIndex.findSamePhone(fields)?.name,
    hasSameName: duplicateIndex.hasSameName(fields),
  }));
  return {additions: partition(additions, entry => entry.fields.hasAllergy).flat(), duplicates, invalidEntries};
}
