// Records that are read on demand are found through an id list, `{<entity>: ids}`: one for each parent, and one for
// the saved maps. A parent's list can exist before the parent is pulled.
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
  return entity === 'savedMap' ? SAVED_MAP_IDS_KEY : formatChildIdsKey(getParentReference(entity, record).id);
}

/** @returns {Promise<Set<string>>} The ids of the `records` that were not listed before. */
export async function addToIdLists(transaction, entity, records) {
  const listKeys = records.map(record => getIdListKey(entity, record));
  await transaction.load(listKeys);
  const addedIds = new Set();
  records.forEach(({id}, index) => {
    const idList = transaction.get(listKeys[index]);
    const ids = idList?.[entity] ?? [];
    if (!ids.includes(id)) {
      transaction.set(listKeys[index], {...idList, [entity]: [...ids, id]});
      addedIds.add(id);
    }
  });
  return addedIds;
}

export async function removeFromIdList(transaction, entity, record) {
  const listKey = getIdListKey(entity, record);
  const idList = await transaction.read(listKey);
  transaction.set(listKey, {...idList, [entity]: idList[entity].filter(id => id !== record.id)});
}

/** Reads the records of `entity` that the lists at `listKeys` name, deleted ones included. */
export async function readListedRecords(transaction, entity, listKeys) {
  await transaction.load(listKeys);
  const keys = listKeys.flatMap(listKey => transaction.get(listKey)?.[entity] ?? []).map(id => formatKey(entity, id));
  await transaction.load(keys);
  return keys.map(key => transaction.get(key));
}

export function readChildren(transaction, entity, parentIds) {
  return readListedRecords(transaction, entity, parentIds.map(formatChildIdsKey));
}

export async function readLiveChildren(transaction, entity, parentIds) {
  return (await readChildren(transaction, entity, parentIds)).filter(record => !record.deletedAt);
}
