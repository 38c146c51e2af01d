// Records that are read on demand are found through an id list, `{<entity>: entries}`: one for each parent, and one for
// the saved maps. A parent's list can exist before the parent is pulled. An entry is the record's id. That of a live
// set is `<date> <createdAt> <id>`, so that a client's sets can be counted and ordered without being read.
import {formatChildIdsKey, formatKey, SAVED_MAP_IDS_KEY} from './keys';

const PARENTS = {
  lashSet: {entity: 'client', idField: 'clientId'},
  patchTest: {entity: 'client', idField: 'clientId'},
  photo: {entity: 'lashSet', idField: 'setId'},
};

/** @returns {{entity: string, id: string}|undefined} */
export function getParentReference(entity, record) {
  const parent = PARENTS[entity];
  return parent && {entity: parent.entity, id: record[parent.idField]};
}

function getIdListKey(entity, record) {
  return entity === 'savedMap' ? SAVED_MAP_IDS_KEY : formatChildIdsKey(record[PARENTS[entity].idField]);
}

function formatEntry(entity, {id, date, createdAt, deletedAt}) {
  return entity === 'lashSet' && !deletedAt ? `${date} ${createdAt} ${id}` : id;
}

function parseId(entry) {
  return entry.slice(entry.lastIndexOf(' ') + 1);
}

function groupEntriesByListKey(entity, records) {
  const entriesByListKey = new Map();
  for (const record of records) {
    const listKey = getIdListKey(entity, record);
    const entries = entriesByListKey.get(listKey) ?? [];
    entries.push(formatEntry(entity, record));
    entriesByListKey.set(listKey, entries);
  }
  return entriesByListKey;
}

/** Adds the entries of `records`, or replaces those that are listed. */
export async function putInIdLists(transaction, entity, records) {
  const entriesByListKey = groupEntriesByListKey(entity, records);
  await transaction.load([...entriesByListKey.keys()]);
  entriesByListKey.forEach((entries, listKey) => {
    const idList = transaction.get(listKey);
    const listedEntries = idList?.[entity] ?? [];
    const newEntries = entries.filter(entry => !listedEntries.includes(entry));
    if (newEntries.length > 0) {
      const newIds = new Set(newEntries.map(parseId));
      const otherEntries = listedEntries.filter(entry => !newIds.has(parseId(entry)));
      transaction.set(listKey, {...idList, [entity]: [...otherEntries, ...newEntries]});
    }
  });
}

export async function removeFromIdList(transaction, entity, record) {
  const listKey = getIdListKey(entity, record);
  const idList = await transaction.read(listKey);
  transaction.set(listKey, {...idList, [entity]: idList[entity].filter(entry => !entry.endsWith(record.id))});
}

/**
 * The client's list must be loaded.
 *
 * @returns {{setCount: number, latestIds: string[]}} Of her live sets. At most `maxIdCount` ids, newest first.
 */
export function summarizeLiveSets(transaction, clientId, maxIdCount) {
  const entries = transaction.get(formatChildIdsKey(clientId))?.lashSet ?? [];
  const liveEntries = entries.filter(entry => entry.includes(' ')).sort();
  return {setCount: liveEntries.length, latestIds: liveEntries.slice(-maxIdCount).reverse().map(parseId)};
}

export async function readRecords(transaction, entity, ids) {
  const keys = ids.map(id => formatKey(entity, id));
  await transaction.load(keys);
  return keys.map(key => transaction.get(key));
}

/** Reads the records of `entity` that the lists at `listKeys` name, deleted ones included. */
export async function readListedRecords(transaction, entity, listKeys) {
  await transaction.load(listKeys);
  const entries = listKeys.flatMap(listKey => transaction.get(listKey)?.[entity] ?? []);
  return readRecords(transaction, entity, entries.map(parseId));
}

export function readChildren(transaction, entity, parentIds) {
  return readListedRecords(transaction, entity, parentIds.map(formatChildIdsKey));
}

export async function readLiveChildren(transaction, entity, parentIds) {
  return (await readChildren(transaction, entity, parentIds)).filter(record => !record.deletedAt);
}
