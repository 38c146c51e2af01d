import {sumBy} from 'es-toolkit';

/** @typedef {ReturnType<typeof createTransaction>} Transaction */

/** The key of a row in a table that is not held in memory. */
export function formatRowKey(tableName, id) {
  return `${tableName}:${id}`;
}

function getTableRows(rowsByTableName, tableName) {
  if (!rowsByTableName.has(tableName)) {
    rowsByTableName.set(tableName, new Map());
  }
  return rowsByTableName.get(tableName);
}

/**
 * Collects writes in memory, where its own reads see them. Values and rows are immutable: a write takes a new object.
 *
 * @param {import('./jsonStorage').JsonStorage} jsonStorage
 * @param {import('./database').Memory} memory
 */
export function createTransaction(jsonStorage, {values, pagedTables}) {
  const writtenValues = new Map();
  const writtenRows = new Map();
  const knownRows = new Map();

  function isAvailable(tableName, id) {
    return pagedTables.has(tableName) || knownRows.get(tableName)?.has(id);
  }

  /**
   * Makes rows available to `getRow`, in one storage read. Those of a paged table always are.
   *
   * @param {Record<string, string[]>} idsByTableName
   */
  async function loadRows(idsByTableName) {
    const missingRows = Object.keys(idsByTableName).flatMap(tableName =>
      idsByTableName[tableName].filter(id => !isAvailable(tableName, id)).map(id => ({tableName, id})),
    );
    if (missingRows.length > 0) {
      const rows = await jsonStorage.readValues(missingRows.map(row => formatRowKey(row.tableName, row.id)));
      missingRows.forEach((row, index) => getTableRows(knownRows, row.tableName).set(row.id, rows[index]));
    }
  }

  function getRow(tableName, id) {
    const rows = knownRows.get(tableName);
    if (rows?.has(id)) {
      return rows.get(id);
    }
    if (!pagedTables.has(tableName)) {
      throw new Error(`get row ${id} of table ${tableName}: not loaded in this transaction`);
    }
    return pagedTables.get(tableName).getRow(id);
  }

  async function readRows(tableName, ids) {
    await loadRows({[tableName]: ids});
    return ids.map(id => getRow(tableName, id));
  }

  async function readRow(tableName, id) {
    if (!isAvailable(tableName, id)) {
      await loadRows({[tableName]: [id]});
    }
    return getRow(tableName, id);
  }

  function setRow(tableName, id, row) {
    getTableRows(knownRows, tableName).set(id, row);
    getTableRows(writtenRows, tableName).set(id, row);
  }

  function removeRow(tableName, id) {
    if (getRow(tableName, id) !== undefined) {
      setRow(tableName, id, undefined);
    }
  }

  return {
    getValue: key => (writtenValues.has(key) ? writtenValues : values).get(key),
    /** An undefined `value` removes the key. */
    setValue: (key, value) => writtenValues.set(key, value),
    loadRows,
    getRow,
    readRow,
    readRows,
    setRow,
    removeRow,
    countWrittenRows: () => sumBy(Array.from(writtenRows.values()), rows => rows.size),
    writtenValues,
    writtenRows,
  };
}
