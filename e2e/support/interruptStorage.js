/** Wraps the storage adapter when the preview's entry point publishes `window.platform`. */
function wrapStorageAdapter() {
  function wrapMethod(storage, method) {
    const callOriginal = storage[method].bind(storage);
    return (...parameters) => {
      const interruption = window.storageInterruption;
      if (interruption?.method !== method || interruption.skippedCallCount-- > 0) {
        return callOriginal(...parameters);
      }
      return interruption.isStalled ? new Promise(() => {}) : Promise.reject(new Error(`${method}: injected failure`));
    };
  }

  let platform;
  Object.defineProperty(window, 'platform', {
    get: () => platform,
    set(value) {
      platform = value;
      const {createStorage} = platform;
      platform.createStorage = databaseName => {
        const storage = createStorage(databaseName);
        return Object.assign(storage, {
          getMany: wrapMethod(storage, 'getMany'),
          setMany: wrapMethod(storage, 'setMany'),
        });
      };
    },
  });
}

/** Must run before the page loads for `interruptStorage` to have an effect. */
export function enableStorageInterruptions(page) {
  return page.addInitScript(wrapStorageAdapter);
}

/**
 * Makes the page's storage reject, or never answer, the calls of `method` that follow the first `skippedCallCount`.
 *
 * @param {{method: 'getMany' | 'setMany', skippedCallCount?: number, isStalled?: boolean} | null} interruption
 *   Null ends the previous one.
 */
export function interruptStorage(page, interruption) {
  return page.evaluate(value => {
    window.storageInterruption = value;
  }, interruption);
}
