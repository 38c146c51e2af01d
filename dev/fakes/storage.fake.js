import {Buffer} from 'buffer';

// The limits of AsyncStorage on older Android.
const MAX_KEY_COUNT = 999;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** @typedef {{method: 'getMany'|'setMany'|'removeMany'|'clear', keys: string[]}} StorageCall */

function isOversized(value) {
  // A UTF-16 code unit takes at most 3 bytes, so most values need no counting.
  return value.length * 3 > MAX_VALUE_BYTES && Buffer.byteLength(value) > MAX_VALUE_BYTES;
}

/** In-memory AsyncStorage databases that keep their contents for as long as this object lives. */
export function createFakeStorage() {
  const databases = new Map();
  let interceptor = null;

  function checkCall(method, keys) {
    if (keys.length > MAX_KEY_COUNT) {
      throw new Error(`${method}: ${keys.length} keys exceed the limit of ${MAX_KEY_COUNT}`);
    }
    try {
      interceptor?.({method, keys});
    } catch (error) {
      throw Object.assign(error, {isInjected: true});
    }
  }

  function createStorage(databaseName) {
    const values = databases.get(databaseName) ?? new Map();
    databases.set(databaseName, values);
    return {
      getAllKeys: async () => [...values.keys()],
      async getMany(keys) {
        checkCall('getMany', keys);
        return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
      },
      async setMany(entries) {
        const keys = Object.keys(entries);
        checkCall('setMany', keys);
        const oversizedKey = keys.find(key => isOversized(entries[key]));
        if (oversizedKey) {
          throw new Error(`setMany: the value of ${oversizedKey} exceeds ${MAX_VALUE_BYTES} bytes`);
        }
        keys.forEach(key => values.set(key, entries[key]));
      },
      async removeMany(keys) {
        checkCall('removeMany', keys);
        keys.forEach(key => values.delete(key));
      },
      async clear() {
        checkCall('clear', []);
        values.clear();
      },
    };
  }

  /** @param {((call: StorageCall) => void)|null} nextInterceptor Runs before each call, and fails it by throwing. */
  function interceptCalls(nextInterceptor) {
    interceptor = nextInterceptor;
  }

  function failNextCall(failingMethod, skippedCallCount) {
    let callCount = 0;
    interceptCalls(({method}) => {
      if (method === failingMethod && callCount++ === skippedCallCount) {
        throw new Error(`${method}: injected failure`);
      }
    });
  }

  /** Fails every read until `interceptCalls(null)`. */
  function failReads() {
    interceptCalls(({method}) => {
      if (method === 'getMany') {
        throw new Error(`${method}: injected failure`);
      }
    });
  }

  return {
    createStorage,
    listDatabaseNames: async () => [...databases.keys()],
    interceptCalls,
    failReads,
    failNextRead: (skippedCallCount = 0) => failNextCall('getMany', skippedCallCount),
    failNextWrite: (skippedCallCount = 0) => failNextCall('setMany', skippedCallCount),
    /** @returns {Record<string, string>} The contents of all databases. */
    getEntries: () => Object.fromEntries([...databases.values()].flatMap(values => [...values])),
  };
}
