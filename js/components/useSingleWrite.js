import {useRef, useState} from 'react';
import {usePlatform} from '../context';
import {getSaveErrorMessage} from './getSaveErrorMessage';

/**
 * The store write that ends a form. `runWrite` ignores a second call unless the first one failed, so that a double tap
 * writes once. A failure sets the message `writeError`.
 *
 * @returns {{
 *   runWrite: (writeRecord: () => Promise<*>, onSuccess: (result: *) => void) => Promise<void>,
 *   writeError: string | null,
 *   hasStartedWriteRef: {current: boolean},
 * }}
 */
export function useSingleWrite() {
  const {haptics} = usePlatform();
  const hasStartedWriteRef = useRef(false);
  const [writeError, setWriteError] = useState(null);

  async function runWrite(writeRecord, onSuccess) {
    if (hasStartedWriteRef.current) {
      return;
    }
    hasStartedWriteRef.current = true;
    setWriteError(null);
    let result;
    try {
      result = await writeRecord();
    } catch (error) {
      hasStartedWriteRef.current = false;
      setWriteError(getSaveErrorMessage(error));
      return;
    }
    haptics.triggerSuccess();
    await onSuccess(result);
  }

  return {runWrite, writeError, hasStartedWriteRef};
}
