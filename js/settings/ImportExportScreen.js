import {StyleSheet, View} from 'react-native';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {IconTile} from '../components/IconTile';
import {Notice} from '../components/Notice';
import {Text} from '../components/Text';
import {useUnsyncedItems} from '../context';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {SettingsLayout} from './partials/SettingsLayout';
import {useExport} from './useExport';

const screenStrings = strings.settings.importExport;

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
