import {splitIntoBatches} from '../utilities/splitIntoBatches';
import {StoreError} from './StoreError';

// SQLite on older Android accepts 999 keys a call.
const KEY_BATCH_SIZE = 500;

/** Wraps an AsyncStorage database: values are JSON, an absent value is `undefined`, and failures are StoreErrors. */
export function createJsonStorage(storage) {
  const nullKeys = new Set();

  /** @returns {Promise<string[]>} Every key. Its cost grows with the store, so only migrations use it. */
  async function readKeys() {
    try {
      return await storage.getAllKeys();
    } catch (error) {
      throw new StoreError('storage_failed', `read all keys: ${error.message}`, error);
    }
  }

  /** @returns {Promise<Map<string, *>>} */
  async function readValues(keys) {
    const values = new Map();
    try {
      for (const batch of splitIntoBatches(keys, KEY_BATCH_SIZE)) {
        const texts = await storage.getMany(batch);
        batch.forEach(key => values.set(key, JSON.parse(texts[key] ?? 'null') ?? undefined));
      }
    } catch (error) {
      throw new StoreError('storage_failed', `read ${keys.length} keys: ${error.message}`, error);
    }
    return values;
  }

  /**
   * Writes all of `values` or none. AsyncStorage has no call that both sets and removes, so a key whose value is
   * `undefined` is set to null in the atomic call and removed afterwards.
   *
   * @param {Map<string, *>} values
   */
  async function writeValues(values) {
    const texts = {};
    values.forEach((value, key) => {
      texts[key] = JSON.stringify(value ?? null);
    });
    try {
      await storage.setMany(texts);
    } catch (error) {
      throw new StoreError('storage_failed', `write ${values.size} keys: ${error.message}`, error);
    }
    values.forEach((value, key) => (value === undefined ? nullKeys.add(key) : nullKeys.delete(key)));
    await removeNullKeys();
  }

  async function removeNullKeys() {
    try {
      for (const batch of splitIntoBatches([...nullKeys], KEY_BATCH_SIZE)) {
        await storage.removeMany(batch);
      }
      nullKeys.clear();
    } catch {
      // The write is committed and a null value reads as absent. The next write repeats the removal.
    }
  }

  return {readKeys, readValues, writeValues};
}
