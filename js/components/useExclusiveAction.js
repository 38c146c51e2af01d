import {useCallback, useState} from 'react';

/** The lock against a repeated tap. It is not state, which changes only on the next render, possibly after that tap. */
export function useActionLock() {
  const [lock] = useState(() => {
    let isHeld = false;
    return {
      isHeld: () => isHeld,
      /** @returns {boolean} False when the lock is already held. */
      acquire() {
        const wasFree = !isHeld;
        isHeld = true;
        return wasFree;
      },
      release() {
        isHeld = false;
      },
    };
  });
  return lock;
}

/**
 * Runs one asynchronous action at a time, so that a repeated tap starts no second one.
 *
 * @returns {{runExclusive: <T>(action: () => Promise<T>) => Promise<T | undefined>, isRunning: boolean}} `runExclusive`
 *   settles like `action`. While an earlier action is running, it skips `action` and resolves with undefined.
 */
export function useExclusiveAction() {
  const lock = useActionLock();
  const [isRunning, setIsRunning] = useState(false);

  const runExclusive = useCallback(
    async action => {
      if (!lock.acquire()) {
        return undefined;
      }
      setIsRunning(true);
      try {
        return await action();
      } finally {
        lock.release();
        setIsRunning(false);
      }
    },
    [lock],
  );

  return {runExclusive, isRunning};
}
