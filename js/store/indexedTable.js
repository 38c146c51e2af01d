// AsyncStorage has no prefix scan, so a table that is read at launch lists its ids. The list is split into pages
// to keep the cost of an insert constant: `<indexKey>` holds the page count and `<indexKey>:<pageIndex>` the ids.
import {formatKey} from './keys';

const PAGE_SIZE = 100;

function listPageKeys(transaction, table) {
  const pageCount = transaction.get(table.indexKey) ?? 0;
  return Array.from({length: pageCount}, (_, pageIndex) => formatKey(table.indexKey, pageIndex));
}

function appendId(transaction, table, id) {
  const pageCount = transaction.get(table.indexKey) ?? 0;
  const lastPageKey = formatKey(table.indexKey, pageCount - 1);
  const lastPage = transaction.get(lastPageKey);
  if (lastPage && lastPage.length < PAGE_SIZE) {
    transaction.set(lastPageKey, [...lastPage, id]);
  } else {
    transaction.set(formatKey(table.indexKey, pageCount), [id]);
    transaction.set(table.indexKey, pageCount + 1);
  }
}

function removeId(transaction, table, id) {
  const pageKeys = listPageKeys(transaction, table);
  const pageKey = pageKeys.find(key => transaction.get(key).includes(id));
  const remainingIds = transaction.get(pageKey).filter(listedId => listedId !== id);
  transaction.set(pageKey, remainingIds);
  while (pageKeys.length > 0 && transaction.get(pageKeys.at(-1)).length === 0) {
    transaction.remove(pageKeys.pop());
    transaction.set(table.indexKey, pageKeys.length);
  }
}

/** Reads every row of `table` into the cache and returns the ids. */
export async function loadTable(transaction, table) {
  await transaction.load([table.indexKey]);
  const pageKeys = listPageKeys(transaction, table);
  await transaction.load(pageKeys);
  const ids = pageKeys.flatMap(key => transaction.get(key));
  await transaction.load(ids.map(id => formatKey(table.name, id)));
  return ids;
}

export function isTableEmpty(transaction, table) {
  return !transaction.get(table.indexKey);
}

export function getRow(transaction, table, id) {
  return transaction.get(formatKey(table.name, id));
}

export function setRow(transaction, table, id, value) {
  if (getRow(transaction, table, id) === undefined) {
    appendId(transaction, table, id);
  }
  transaction.set(formatKey(table.name, id), value);
}

export function removeRow(transaction, table, id) {
  if (getRow(transaction, table, id) !== undefined) {
    removeId(transaction, table, id);
    transaction.remove(formatKey(table.name, id));
  }
}
