import {useState} from 'react';
import {usePlatform} from '../context';
import {getSaveErrorMessage} from './getSaveErrorMessage';
import {useActionLock} from './useExclusiveAction';

/**
 * The store write that ends a form. `runWrite` ignores a second call unless the first one failed, so that a double tap
 * writes once. A failure sets the message `writeError`.
 *
 * @returns {{
 *   runWrite: (writeRecord: () => Promise<*>, onSuccess: (result: *) => void) => Promise<void>,
 *   writeError: string | null,
 *   hasStartedWrite: () => boolean,
 * }}
 */
export function useSingleWrite() {
  const {haptics} = usePlatform();
  const lock = useActionLock();
  const [writeError, setWriteError] = useState(null);

  async function runWrite(writeRecord, onSuccess) {
    if (!lock.acquire()) {
      return;
    }
    setWriteError(null);
    let result;
    try {
      result = await writeRecord();
    } catch (error) {
      lock.release();
      setWriteError(getSaveErrorMessage(error));
      return;
    }
    haptics.triggerSuccess();
    await onSuccess(result);
  }

  return {runWrite, writeError, hasStartedWrite: lock.isHeld};
}
