import {chunk} from 'es-toolkit';
import {StoreError} from '../StoreError';

// SQLite on older Android accepts 999 keys a call.
const KEY_BATCH_SIZE = 500;
// Android stores a longer value, and then fails to read it.
const MAX_VALUE_LENGTH = 2000000;

/** @typedef {ReturnType<typeof createJsonStorage>} JsonStorage */

function encodeValue(key, value) {
  const text = JSON.stringify(value ?? null);
  if (text.length > MAX_VALUE_LENGTH) {
    throw new StoreError('value_too_large', `the value of ${key} exceeds ${MAX_VALUE_LENGTH} characters`);
  }
  return text;
}

/** Wraps an AsyncStorage database: values are JSON, an absent value is `undefined`, and failures are StoreErrors. */
export function createJsonStorage(storage, logger) {
  const nullKeys = new Set();

  function reportFailure(operation, cause) {
    const error =
      cause instanceof StoreError ? cause : new StoreError('storage_failed', `${operation}: ${cause.message}`, cause);
    logger.logError('access storage', error);
    return error;
  }

  /** @returns {Promise<string[]>} Every key. Its cost grows with the store, so only migrations use it. */
  async function readKeys() {
    try {
      return await storage.getAllKeys();
    } catch (error) {
      throw reportFailure('read all keys', error);
    }
  }

  /** @returns {Promise<Array<*>>} The value of each of `keys`. */
  async function readValues(keys) {
    const values = [];
    try {
      for (const batch of chunk(keys, KEY_BATCH_SIZE)) {
        const texts = await storage.getMany(batch);
        batch.forEach(key => values.push(JSON.parse(texts[key]) ?? undefined));
      }
    } catch (error) {
      throw reportFailure(`read ${keys.length} keys`, error);
    }
    return values;
  }

  /**
   * Writes all of `values` or none. AsyncStorage has no call that both sets and removes, so a key whose value is
   * `undefined` is set to null in the atomic call and removed afterwards.
   *
   * @param {Map<string, *>} values At most 999.
   */
  async function writeValues(values) {
    try {
      const texts = {};
      values.forEach((value, key) => {
        texts[key] = encodeValue(key, value);
      });
      await storage.setMany(texts);
    } catch (error) {
      throw reportFailure(`write ${values.size} keys`, error);
    }
    values.forEach((value, key) => (value === undefined ? nullKeys.add(key) : nullKeys.delete(key)));
    if (nullKeys.size > 0) {
      await removeNullKeys();
    }
  }

  async function removeNullKeys() {
    try {
      for (const batch of chunk([...nullKeys], KEY_BATCH_SIZE)) {
        await storage.removeMany(batch);
      }
      nullKeys.clear();
    } catch (error) {
      // The write is committed and a null value reads as absent. The next write repeats the removal.
      reportFailure(`remove ${nullKeys.size} keys`, error);
    }
  }

  return {readKeys, readValues, writeValues};
}
