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

/** Adds the entries of `records`, or replaces those that are listed. */
export async function putInIdLists(transaction, entity, records) {
  const listKeys = records.map(record => getIdListKey(entity, record));
  await transaction.load(listKeys);
  records.forEach((record, index) => {
    const idList = transaction.get(listKeys[index]);
    const entries = idList?.[entity] ?? [];
    const entry = formatEntry(entity, record);
    if (!entries.includes(entry)) {
      const otherEntries = entries.filter(listedEntry => !listedEntry.endsWith(record.id));
      transaction.set(listKeys[index], {...idList, [entity]: [...otherEntries, entry]});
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
