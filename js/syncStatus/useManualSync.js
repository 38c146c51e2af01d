import {useState} from 'react';
import {useAccount} from '../context';
import {strings} from '../strings';
import {useToast} from '../components/ToastProvider';

/** A sync cycle that the user requested, by pull to refresh or Retry. A failure shows a toast. */
export function useManualSync() {
  const {syncEngine} = useAccount();
  const showToast = useToast();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync() {
    setIsSyncing(true);
    const hasSucceeded = await syncEngine.requestSync();
    setIsSyncing(false);
    if (!hasSucceeded) {
      showToast(strings.syncStatus.syncFailed);
    }
  }

  return {isSyncing, startSync};
}
