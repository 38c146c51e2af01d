import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {useConfirmation} from '../components/ConfirmationProvider';
import {IconTile} from '../components/IconTile';
import {Notice} from '../components/Notice';
import {Text} from '../components/Text';
import {useOpenUrl} from '../components/useOpenUrl';
import {useAccount, useConfig, usePlatform, useUnsyncedItems} from '../context';
import {getToday} from '../domain/dates';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {SettingsLayout} from './partials/SettingsLayout';
import {useAccountSync} from './useAccountSync';

const screenStrings = strings.settings.importExport;

/** The server builds the export from its own copy, so the device syncs first. Leaving the screen cancels it. */
function useExport() {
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
      title: screenStrings.incompleteTitle,
      message: screenStrings.formatIncompleteMessage(unsyncedCount),
      confirmLabel: screenStrings.incompleteConfirm,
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

function TransferCard({icon, title, message, children}) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="onSurfaceVariant">{message}</Text>
      {children}
    </Card>
  );
}

export function ImportExportScreen({navigation}) {
  const {exportRecords, status, isSyncing} = useExport();
  const unsyncedCount = useUnsyncedItems().length;
  const hasProgress = isSyncing && unsyncedCount > 0;
  return (
    <SettingsLayout title={screenStrings.title}>
      <TransferCard icon="tray-arrow-down" title={screenStrings.importTitle} message={screenStrings.importMessage}>
        <Button
          label={screenStrings.importAction}
          variant="tonal"
          onPress={() => navigation.navigate('ClientImport')}
        />
      </TransferCard>
      <TransferCard icon="tray-arrow-up" title={screenStrings.exportTitle} message={screenStrings.exportMessage}>
        {status === 'failed' && <Notice message={screenStrings.exportFailed} />}
        <Button
          label={hasProgress ? screenStrings.formatExportProgress(unsyncedCount) : screenStrings.exportAction}
          variant="tonal"
          isLoading={status === 'exporting'}
          onPress={exportRecords}
        />
      </TransferCard>
      <Notice tone="neutral" icon="file-document-outline" message={screenStrings.clientRecordHint} />
    </SettingsLayout>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingVertical: SPACING.lg},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1},
});
