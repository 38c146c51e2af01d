import {getBackoffDelayMs} from './backoff';

/**
 * Runs one cycle at a time, and again with back-off after a failure.
 *
 * @param {() => Promise<boolean>} runCycle Resolves to whether the cycle succeeded. A rejection is a failure too.
 */
export function createSyncScheduler(runCycle) {
  let lastCycle = Promise.resolve(true);
  let isCycleQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let timer;

  async function runQueuedCycle() {
    isCycleQueued = false;
    clearTimeout(timer);
    const hasSucceeded = !isStopped && (await runCycle().catch(() => false));
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    if (!hasSucceeded) {
      scheduleCycle(getBackoffDelayMs(failureCount));
    }
    return hasSucceeded;
  }

  /**
   * Requests that are made during a cycle share the next one.
   *
   * @returns {Promise<boolean>} Whether a cycle that started after this call succeeded.
   */
  function requestCycle() {
    if (!isCycleQueued) {
      isCycleQueued = true;
      lastCycle = lastCycle.then(runQueuedCycle);
    }
    return lastCycle;
  }

  function scheduleCycle(delayMs) {
    clearTimeout(timer);
    if (!isStopped) {
      timer = setTimeout(requestCycle, delayMs);
    }
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return {requestCycle, scheduleCycle, stop};
}
