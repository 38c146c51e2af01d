/** @typedef {ReturnType<typeof createTransaction>} Transaction */

/** Collects writes in memory, where its own reads see them. Values are immutable: `set` takes a new object. */
export function createTransaction(jsonStorage, cache) {
  const loadedValues = new Map();
  const writes = new Map();

  /** Makes `keys` available to `get`, in one storage read. */
  async function load(keys) {
    const missingKeys = [...new Set(keys)].filter(
      key => !writes.has(key) && !loadedValues.has(key) && cache.get(key) === undefined,
    );
    const values = await jsonStorage.readValues(missingKeys);
    values.forEach((value, key) => {
      loadedValues.set(key, value);
      cache.set(key, value);
    });
  }

  function get(key) {
    if (writes.has(key)) {
      return writes.get(key);
    }
    if (loadedValues.has(key)) {
      return loadedValues.get(key);
    }
    const cachedValue = cache.get(key);
    if (cachedValue === undefined && !cache.isCacheable(key)) {
      throw new Error(`get key ${key}: not loaded in this transaction`);
    }
    return cachedValue;
  }

  async function read(key) {
    await load([key]);
    return get(key);
  }

  function set(key, value) {
    writes.set(key, value);
  }

  function remove(key) {
    if (get(key) !== undefined) {
      writes.set(key, undefined);
    }
  }

  return {load, get, read, set, remove, writes};
}
