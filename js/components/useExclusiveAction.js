import {useCallback, useRef, useState} from 'react';

/**
 * Runs one asynchronous action at a time, so that a repeated tap starts no second one.
 *
 * @returns {{runExclusive: <T>(action: () => Promise<T>) => Promise<T | undefined>, isRunning: boolean}} `runExclusive`
 *   settles like `action`. While an earlier action is running, it skips `action` and resolves with undefined.
 */
export function useExclusiveAction() {
  const [isRunning, setIsRunning] = useState(false);
  // State changes only on the next render, which can come after the second tap.
  const isRunningRef = useRef(false);

  const runExclusive = useCallback(async action => {
    if (isRunningRef.current) {
      return undefined;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }, []);

  return {runExclusive, isRunning};
}
