import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useConfirmation} from '../components/ConfirmationProvider';
import {useOpenUrl} from '../components/useOpenUrl';
import {useAccount, useConfig, usePlatform} from '../context';
import {getToday} from '../domain/dates';
import {strings} from '../strings';
import {useAccountSync} from './useAccountSync';

const exportStrings = strings.settings.importExport;

/** The server builds the export from its own copy, so the device syncs first. Leaving the screen cancels it. */
export function useExport() {
  const navigation = useNavigation();
  const {apiUrl} = useConfig();
  const {logger} = usePlatform();
  const {api, store} = useAccount();
  const {isSyncing, syncAccount} = useAccountSync();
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

  async function openExport() {
    const unsyncedCount = store.getUnsyncedCount();
    if (unsyncedCount === 0 || (await confirmIncompleteExport(unsyncedCount))) {
      const {url} = await api.createExport();
      await openUrl(`${apiUrl}${url}?date=${getToday()}`);
    }
  }

  async function exportRecords() {
    setStatus('exporting');
    if (!(await syncAccount())) {
      setStatus('failed');
      return;
    }
    try {
      if (navigation.isFocused()) {
        await openExport();
      }
      setStatus('idle');
    } catch (error) {
      logger.logError('create export', error);
      setStatus('failed');
    }
  }

  return {exportRecords, status, isSyncing};
}
