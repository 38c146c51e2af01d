import {Button} from '../components/Button';
import {Footer} from '../components/Footer';
import {ListCard} from '../components/ListCard';
import {ListRow} from '../components/ListRow';
import {useToast} from '../components/ToastProvider';
import {useUnsyncedItems} from '../context';
import {strings} from '../strings';
import {groupUnsyncedItems} from './groupUnsyncedItems';
import {SettingsLayout} from './partials/SettingsLayout';
import {SyncStateCard} from './partials/SyncStateCard';
import {UnsyncedItemList} from './partials/UnsyncedItemList';
import {useAccountSync} from './useAccountSync';

function SyncFooter() {
  const {isSyncing, syncAccount} = useAccountSync();
  const showToast = useToast();

  async function runSync() {
    if (!(await syncAccount())) {
      showToast(strings.syncStatus.syncFailed);
    }
  }

  return (
    <Footer>
      <Button label={strings.syncStatus.syncNow} variant="tonal" isLoading={isSyncing} onPress={runSync} />
    </Footer>
  );
}

function SyncExplanation() {
  const {heading, offline, devices, privacy} = strings.syncStatus.explanation;
  return (
    <ListCard title={heading}>
      <ListRow icon="cellphone-check" {...offline} />
      <ListRow icon="tablet-cellphone" {...devices} />
      <ListRow icon="shield-lock-outline" {...privacy} />
    </ListCard>
  );
}

export function SyncStatusScreen() {
  const items = groupUnsyncedItems(useUnsyncedItems());
  return (
    <SettingsLayout title={strings.syncStatus.title} footer={<SyncFooter />}>
      <SyncStateCard />
      <UnsyncedItemList
        title={strings.syncStatus.rejectedHeading}
        items={items.filter(item => item.state === 'rejected')}
      />
      <UnsyncedItemList
        title={strings.syncStatus.pendingHeading}
        items={items.filter(item => item.state === 'pending')}
      />
      {items.length === 0 && <SyncExplanation />}
    </SettingsLayout>
  );
}
