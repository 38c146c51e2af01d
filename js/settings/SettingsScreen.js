import {Platform, View} from 'react-native';
import {AppLockRow} from '../appLock/AppLockRow';
import {PlanCard} from '../billing/PlanCard';
import {Avatar} from '../components/Avatar';
import {Card} from '../components/Card';
import {LegalLinks} from '../components/LegalLinks';
import {ListCard} from '../components/ListCard';
import {ListRow} from '../components/ListRow';
import {useIsLargeText} from '../components/Screen';
import {Text} from '../components/Text';
import {useToast} from '../components/ToastProvider';
import {useExclusiveAction} from '../components/useExclusiveAction';
import {usePlatform, useSyncStatus, useUser} from '../context';
import {strings} from '../strings';
import {describeSyncStatus} from '../syncStatus/describeSyncStatus';
import {DeleteAccountRow} from './partials/DeleteAccountRow';
import {SettingsLayout} from './partials/SettingsLayout';
import {SignOutRow} from './partials/SignOutRow';
import {StudioNameRow} from './partials/StudioNameRow';
import {SummaryRow} from './partials/SummaryRow';

function AccountCard() {
  const {accountId, email} = useUser();
  return (
    <Card>
      <SummaryRow leading={<Avatar id={accountId} name={email} />} caption={strings.settings.signedInWithGoogle}>
        <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.6}>
          {email}
        </Text>
      </SummaryRow>
    </Card>
  );
}

/** @param {{onPress: () => void}} props */
function SyncStatusRow({onPress}) {
  const {icon, summary} = describeSyncStatus(useSyncStatus());
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      icon={icon}
      title={strings.syncStatus.title}
      description={isLargeText ? summary : undefined}
      trailing={!isLargeText && <Text color="onSurfaceVariant">{summary}</Text>}
      hasChevron
      onPress={onPress}
    />
  );
}

function useVersionText() {
  const {deviceInfo} = usePlatform();
  return strings.settings.formatVersion(deviceInfo.getVersion(), deviceInfo.getBuildNumber());
}

function ErrorLogRow() {
  const {logger, share} = usePlatform();
  const showToast = useToast();
  const versionText = useVersionText();
  const {runExclusive} = useExclusiveAction();
  const {title, description, empty, failed} = strings.settings.errorLog;

  async function shareLog() {
    try {
      const log = await logger.readLog();
      if (log) {
        await share.shareText(`${versionText}, ${Platform.OS} ${Platform.Version}\n\n${log}`);
      } else {
        showToast(empty);
      }
    } catch (error) {
      logger.logError('share error log', error);
      showToast(failed);
    }
  }

  return <ListRow icon="lifebuoy" title={title} description={description} onPress={() => runExclusive(shareLog)} />;
}

export function SettingsScreen({navigation}) {
  const versionText = useVersionText();
  return (
    <SettingsLayout title={strings.settings.title}>
      <AccountCard />
      <PlanCard />
      <ListCard>
        <SyncStatusRow onPress={() => navigation.navigate('SyncStatus')} />
        <ListRow
          icon="swap-vertical"
          title={strings.settings.importExport.title}
          hasChevron
          onPress={() => navigation.navigate('ImportExport')}
        />
        <AppLockRow />
        <StudioNameRow />
      </ListCard>
      <ListCard>
        <ErrorLogRow />
        <SignOutRow />
        <DeleteAccountRow />
      </ListCard>
      <View>
        <LegalLinks />
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {versionText}
        </Text>
      </View>
    </SettingsLayout>
  );
}
