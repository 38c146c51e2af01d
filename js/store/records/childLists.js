import {groupBy} from 'es-toolkit';
import {getParentReference} from '../../domain/entities';
import {CHILDREN_TABLE} from '../schema';

/** The id under which the records without a parent, such as saved maps, are listed. */
export const ACCOUNT_LIST_ID = 'account';

/** @typedef {{id: string, date?: string, createdAt: string, isDeleted?: true}} ChildEntry */
/** @typedef {Record<import('../../Types').Entity, ChildEntry[]>} ChildList Enough to count and order a parent's children. */

function getListId(entity, record) {
  return getParentReference(entity, record)?.id ?? ACCOUNT_LIST_ID;
}

function createEntry({id, date, createdAt, deletedAt}) {
  return {id, date, createdAt, isDeleted: deletedAt ? true : undefined};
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
  return getChildEntries(transaction, entity, parentId).filter(entry => !entry.isDeleted);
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
    const list = {...lists[index], [entity]: keptEntries.concat(newRecordsByListId[listId]?.map(createEntry) ?? [])};
    const isEmpty = Object.values(list).every(entries => entries.length === 0);
    transaction.setRow(CHILDREN_TABLE, listId, isEmpty ? undefined : list);
  });
  return listIds;
}
