import {View} from 'react-native';
import {AppLockRow} from '../appLock/AppLockRow';
import {PlanCard} from '../billing/PlanCard';
import {Avatar} from '../components/Avatar';
import {Card} from '../components/Card';
import {LegalLinks} from '../components/LegalLinks';
import {ListCard} from '../components/ListCard';
import {ListRow} from '../components/ListRow';
import {Text} from '../components/Text';
import {usePlatform, useSyncStatus, useUser} from '../context';
import {strings} from '../strings';
import {SYNC_STATE_APPEARANCE} from '../syncStatus/syncStateAppearance';
import {DeleteAccountRow} from './partials/DeleteAccountRow';
import {SettingsLayout} from './partials/SettingsLayout';
import {SignOutRow} from './partials/SignOutRow';
import {SummaryRow} from './partials/SummaryRow';

function AccountCard() {
  const {accountId, email} = useUser();
  return (
    <Card>
      <SummaryRow leading={<Avatar id={accountId} name={email} />} caption={strings.settings.signedInWithGoogle}>
        <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </SummaryRow>
    </Card>
  );
}

/** @param {{onPress: () => void}} props */
function SyncStatusRow({onPress}) {
  const {state} = useSyncStatus();
  return (
    <ListRow
      icon={SYNC_STATE_APPEARANCE[state].icon}
      title={strings.syncStatus.title}
      trailing={<Text color="onSurfaceVariant">{strings.syncStatus.states[state].summary}</Text>}
      hasChevron
      onPress={onPress}
    />
  );
}

export function SettingsScreen({navigation}) {
  const {deviceInfo} = usePlatform();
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
      </ListCard>
      <ListCard>
        <SignOutRow />
        <DeleteAccountRow />
      </ListCard>
      <View>
        <LegalLinks />
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {strings.settings.formatVersion(deviceInfo.getVersion(), deviceInfo.getBuildNumber())}
        </Text>
      </View>
    </SettingsLayout>
  );
}
