import {useState} from 'react';
import {usePlatform} from '../context';
import {getSaveErrorMessage} from './getSaveErrorMessage';
import {useExclusiveAction} from './useExclusiveAction';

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
  const {runExclusive, isLockedRef} = useExclusiveAction({isSingleUse: true});
  const [writeError, setWriteError] = useState(null);

  async function runWrite(writeRecord, onSuccess) {
    const completedWrite = await runExclusive(async () => {
      setWriteError(null);
      return {result: await writeRecord()};
    }).catch(error => setWriteError(getSaveErrorMessage(error)));
    if (completedWrite) {
      haptics.triggerSuccess();
      await onSuccess(completedWrite.result);
    }
  }

  return {runWrite, writeError, hasStartedWriteRef: isLockedRef};
}
