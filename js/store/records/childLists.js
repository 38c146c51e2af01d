import {groupBy} from 'es-toolkit';
import {ENTITIES, getParentReference} from '../../domain/entities';
import {CHILDREN_TABLE} from '../schema';

/** The id under which the records without a parent, such as saved maps, are listed. */
export const ACCOUNT_LIST_ID = 'account';

/**
 * @typedef {{id: string, date?: string, createdAt: string, deletedAt?: string}} ChildEntry Enough to count and order a
 *   parent's children. The entry of a photo or a form photo is its whole record.
 */
/** @typedef {Record<import('../../Types').Entity, ChildEntry[]>} ChildList */

function getListId(entity, record) {
  return getParentReference(entity, record)?.id ?? ACCOUNT_LIST_ID;
}

/** A photo's `record` is small and a parent has few, so copying it costs less than reading its key. */
function createEntry(entity, record) {
  const {id, date, createdAt, deletedAt} = record;
  return ENTITIES[entity].isPhoto ? record : {id, date, createdAt, deletedAt: deletedAt ?? undefined};
}

/**
 * The list of `parentId` must be loaded.
 *
 * @returns {ChildEntry[]} Deleted children included.
 */
export function getChildEntries(transaction, entity, parentId) {
  return transaction.getRow(CHILDREN_TABLE, parentId)?.[entity] ?? [];
}

export function getLiveChildEntries(transaction, entity, parentId) {
  return getChildEntries(transaction, entity, parentId).filter(entry => !entry.deletedAt);
}

/**
 * Takes `oldRecords` out of their parents' lists, and puts `newRecords` in theirs.
 *
 * @returns {Promise<string[]>} The ids of those parents.
 */
export async function updateChildLists(transaction, entity, oldRecords, newRecords) {
  const oldIds = new Set(oldRecords.map(record => record.id));
  const newRecordsByListId = groupBy(newRecords, record => getListId(entity, record));
  const listIds = [
    ...new Set(oldRecords.map(record => getListId(entity, record)).concat(Object.keys(newRecordsByListId))),
  ];
  const lists = await transaction.readRows(CHILDREN_TABLE, listIds);
  listIds.forEach((listId, index) => {
    const keptEntries = getChildEntries(transaction, entity, listId).filter(entry => !oldIds.has(entry.id));
    const newEntries = newRecordsByListId[listId]?.map(record => createEntry(entity, record)) ?? [];
    const list = {...lists[index], [entity]: keptEntries.concat(newEntries)};
    const isEmpty = Object.values(list).every(entries => entries.length === 0);
    transaction.setRow(CHILDREN_TABLE, listId, isEmpty ? undefined : list);
  });
  return listIds;
}
