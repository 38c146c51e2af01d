/**
 * Makes the page's storage reject, or never answer, the calls of `method` that follow the first `skippedCallCount`.
 *
 * @param {{method: 'getMany' | 'setMany', skippedCallCount?: number, isStalled?: boolean}} options
 */
export function interruptStorage(page, options) {
  return page.evaluate(({method, skippedCallCount = 0, isStalled = false}) => {
    const storagePrototype = Object.getPrototypeOf(window.platform.createStorage('unused'));
    const originalMethod = storagePrototype[method];
    let callCount = 0;
    storagePrototype[method] = function (...parameters) {
      if (callCount++ < skippedCallCount) {
        return originalMethod.apply(this, parameters);
      }
      return isStalled ? new Promise(() => {}) : Promise.reject(new Error(`${method}: injected failure`));
    };
  }, options);
}
