import {chunk, range} from 'es-toolkit';
import {createEmitter} from '../../utilities/createEmitter';
import {StoreError} from '../StoreError';
import {createPagedTable} from './pagedTable';
import {createTransaction, formatRowKey} from './transaction';

const PAGE_COUNTS_KEY = 'pageCounts';
// A step writes at most 6 rows for each item of its batch, so a transaction stays under the limit of 999 keys.
const BATCH_SIZE = 50;
const MAX_ROW_COUNT_BEFORE_STEP = 690;

/**
 * @typedef {object} Schema What is held in memory. Every other table has a key for each row and is read on demand.
 * @property {string[]} valueKeys
 * @property {Record<string, number>} pageSizes The rows in a page of each paged table.
 */

/** @typedef {{values: Map<string, *>, pagedTables: Map<string, ReturnType<typeof createPagedTable>>}} Memory */
/** @typedef {Awaited<ReturnType<typeof openDatabase>>} Database */
/** @typedef {(transaction: import('./transaction').Transaction) => void|Promise<void>} Step */

/**
 * Divides the work on any number of `items` into steps for `runSteps`.
 *
 * @template T
 * @param {T[]} items
 * @param {(transaction: import('./transaction').Transaction, batch: T[]) => Promise<void>} processBatch
 * @returns {Step[]}
 */
export function createBatchSteps(items, processBatch) {
  return chunk(items, BATCH_SIZE).map(batch => transaction => processBatch(transaction, batch));
}

function formatPageKey(tableName, pageIndex) {
  return `${tableName}Page:${pageIndex}`;
}

/** @returns {Promise<Memory>} */
async function readMemory(jsonStorage, {valueKeys, pageSizes}) {
  const keys = [PAGE_COUNTS_KEY, ...valueKeys];
  const values = new Map((await jsonStorage.readValues(keys)).map((value, index) => [keys[index], value]));
  const pagedTables = new Map();
  for (const [tableName, pageSize] of Object.entries(pageSizes)) {
    const pageCount = values.get(PAGE_COUNTS_KEY)?.[tableName] ?? 0;
    const pages = await jsonStorage.readValues(range(pageCount).map(index => formatPageKey(tableName, index)));
    pagedTables.set(tableName, createPagedTable(pageSize, pages));
  }
  return {values, pagedTables};
}

/** Stores the writes of `transaction` in one atomic call, and only then applies them to `memory`. */
async function commitTransaction(jsonStorage, memory, transaction) {
  const storedValues = new Map();
  const stagedTables = [];
  transaction.writtenRows.forEach((rows, tableName) => {
    const stagedTable = memory.pagedTables.get(tableName)?.stageWrites(rows);
    if (!stagedTable) {
      rows.forEach((row, id) => storedValues.set(formatRowKey(tableName, id), row));
      return;
    }
    stagedTables.push(stagedTable);
    stagedTable.changedPages.forEach((page, pageIndex) =>
      storedValues.set(formatPageKey(tableName, pageIndex), page.size > 0 ? Array.from(page) : undefined),
    );
    const pageCounts = transaction.getValue(PAGE_COUNTS_KEY);
    if (stagedTable.pageCount !== pageCounts?.[tableName]) {
      transaction.setValue(PAGE_COUNTS_KEY, {...pageCounts, [tableName]: stagedTable.pageCount});
    }
  });
  transaction.writtenValues.forEach((value, key) => storedValues.set(key, value));

  await jsonStorage.writeValues(storedValues);
  stagedTables.forEach(stagedTable => stagedTable.commit());
  transaction.writtenValues.forEach((value, key) => memory.values.set(key, value));
}

/**
 * Opens a key-value database that runs one transaction at a time. It knows nothing of records.
 *
 * @param {import('./jsonStorage').JsonStorage} jsonStorage
 * @param {Schema} schema
 */
export async function openDatabase(jsonStorage, schema) {
  const memory = await readMemory(jsonStorage, schema);
  const commitEmitter = createEmitter();
  let lastTransaction = Promise.resolve();
  let isClosed = false;

  async function executeTransaction(callback) {
    const transaction = createTransaction(jsonStorage, memory);
    const result = await callback(transaction);
    if (transaction.writtenRows.size + transaction.writtenValues.size > 0) {
      await commitTransaction(jsonStorage, memory, transaction);
      commitEmitter.emit(transaction.writtenRows);
    }
    return result;
  }

  /**
   * @template T
   * @param {(transaction: import('./transaction').Transaction) => T|Promise<T>} callback Writes at most 999 keys.
   * @returns {Promise<T>} The result of `callback`, once its writes are stored.
   */
  function runTransaction(callback) {
    if (isClosed) {
      return Promise.reject(new StoreError('storage_failed', 'run transaction: the database is closed'));
    }
    const result = lastTransaction.then(() => executeTransaction(callback));
    // The caller handles a failure, and the next transaction runs either way.
    lastTransaction = Promise.allSettled([result]);
    return result;
  }

  /**
   * Runs `steps` in order, in as few transactions as the key limit allows. Each step is atomic.
   *
   * @param {Step[]} steps
   */
  async function runSteps(steps) {
    let stepIndex = 0;
    while (stepIndex < steps.length) {
      await runTransaction(async transaction => {
        while (stepIndex < steps.length && transaction.countWrittenRows() <= MAX_ROW_COUNT_BEFORE_STEP) {
          await steps[stepIndex++](transaction);
        }
      });
    }
  }

  /** Refuses new transactions and waits for those already requested. */
  async function close() {
    isClosed = true;
    await lastTransaction;
  }

  return {
    getValue: key => memory.values.get(key),
    getTable: tableName => memory.pagedTables.get(tableName),
    runTransaction,
    runSteps,
    runBatches: (items, processBatch) => runSteps(createBatchSteps(items, processBatch)),
    /** A listener receives the written rows, by table name and id. */
    subscribeToCommits: commitEmitter.subscribe,
    close,
  };
}
