import {createEmitter} from '../utilities/createEmitter';
import {createMemoryCache} from './memoryCache';
import {StoreError} from './StoreError';
import {createTransaction} from './transaction';

/** @typedef {ReturnType<typeof createDatabase>} Database */

/** Runs transactions one at a time. The cache and the subscribers see a write only after it is stored. */
export function createDatabase(jsonStorage) {
  const cache = createMemoryCache();
  const commitEmitter = createEmitter();
  let lastTransaction = Promise.resolve();
  let isClosed = false;

  async function executeTransaction(callback) {
    const transaction = createTransaction(jsonStorage, cache);
    const result = await callback(transaction);
    if (transaction.writes.size > 0) {
      await jsonStorage.writeValues(transaction.writes);
      transaction.writes.forEach((value, key) => cache.set(key, value));
      commitEmitter.emit(transaction.writes);
    }
    return result;
  }

  /**
   * @template T
   * @param {(transaction: import('./transaction').Transaction) => T|Promise<T>} callback Writes at most 999 keys.
   * @returns {Promise<T>} The result of `callback`, once its writes are stored atomically.
   */
  function runTransaction(callback) {
    if (isClosed) {
      return Promise.reject(new StoreError('storage_failed', 'run transaction: the database is closed'));
    }
    const result = lastTransaction.then(() => executeTransaction(callback));
    lastTransaction = Promise.allSettled([result]);
    return result;
  }

  /** Refuses new transactions and waits for those already requested. */
  async function close() {
    isClosed = true;
    await lastTransaction;
  }

  return {cache, runTransaction, subscribeToCommits: commitEmitter.subscribe, close};
}
