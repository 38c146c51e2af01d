import {View} from 'react-native';
import {AppLockRow} from '../appLock/AppLockRow';
import {PlanCard} from '../billing/PlanCard';
import {LegalLinks} from '../components/LegalLinks';
import {ListCard} from '../components/ListCard';
import {ListRow} from '../components/ListRow';
import {Text} from '../components/Text';
import {usePlatform} from '../context';
import {strings} from '../strings';
import {AccountCard} from './partials/AccountCard';
import {DeleteAccountRow} from './partials/DeleteAccountRow';
import {SettingsLayout} from './partials/SettingsLayout';
import {SignOutRow} from './partials/SignOutRow';
import {SyncStatusRow} from './partials/SyncStatusRow';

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
