import {useCallback, useRef, useState} from 'react';

/**
 * Runs one asynchronous action at a time, so that a repeated tap starts no second one.
 *
 * @param {{isSingleUse?: boolean}} [options] `isSingleUse` is for the action that closes a form: a success keeps the
 *   lock, and `isRunning` is not updated, so that the form does not render again.
 * @returns {{
 *   runExclusive: <T>(action: () => Promise<T>) => Promise<T | undefined>,
 *   isRunning: boolean,
 *   isLockedRef: {current: boolean},
 * }} `runExclusive` settles like `action`. While `isLockedRef` is true, it skips `action` and resolves with undefined.
 */
export function useExclusiveAction({isSingleUse = false} = {}) {
  const [isRunning, setIsRunning] = useState(false);
  // State changes only on the next render, which can come after the second tap.
  const isLockedRef = useRef(false);

  const runExclusive = useCallback(
    async action => {
      if (isLockedRef.current) {
        return undefined;
      }
      isLockedRef.current = true;
      setIsRunning(!isSingleUse);
      try {
        const result = await action();
        isLockedRef.current = isSingleUse;
        return result;
      } catch (error) {
        isLockedRef.current = false;
        throw error;
      } finally {
        setIsRunning(false);
      }
    },
    [isSingleUse],
  );

  return {runExclusive, isRunning, isLockedRef};
}
