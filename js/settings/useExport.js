import {useState} from 'react';
import {useConfirmation} from '../components/ConfirmationProvider';
import {useOpenUrl} from '../components/useOpenUrl';
import {useAccount, useConfig} from '../context';
import {strings} from '../strings';
import {syncAccount} from './syncAccount';

const exportStrings = strings.settings.importExport;

/** The server builds the export from its own copy, so the device syncs first. */
export function useExport() {
  const {apiUrl} = useConfig();
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const openUrl = useOpenUrl();
  const [status, setStatus] = useState('idle');

  function confirmIncompleteExport(unsyncedCount) {
    return requestConfirmation({
      icon: 'cloud-clock-outline',
      title: exportStrings.incompleteTitle,
      message: exportStrings.formatIncompleteMessage(unsyncedCount),
      confirmLabel: exportStrings.incompleteConfirm,
    });
  }

  async function exportRecords() {
    setStatus('exporting');
    if (!(await syncAccount(account))) {
      setStatus('failed');
      return;
    }
    try {
      const unsyncedCount = account.store.getUnsyncedCount();
      if (unsyncedCount === 0 || (await confirmIncompleteExport(unsyncedCount))) {
        const {url} = await account.api.createExport();
        await openUrl(apiUrl + url);
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return {exportRecords, status};
}
