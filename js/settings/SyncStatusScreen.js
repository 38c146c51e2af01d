import dayjs from 'dayjs';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {Footer} from '../components/Footer';
import {IconTile} from '../components/IconTile';
import {ListCard} from '../components/ListCard';
import {ListRow} from '../components/ListRow';
import {Text} from '../components/Text';
import {useToast} from '../components/ToastProvider';
import {useSyncStatus, useUnsyncedItems} from '../context';
import {formatLongDate, getToday, toCalendarDate} from '../domain/dates';
import {strings} from '../strings';
import {SYNC_STATE_APPEARANCE} from '../syncStatus/syncStateAppearance';
import {groupUnsyncedItems} from './groupUnsyncedItems';
import {SettingsLayout} from './partials/SettingsLayout';
import {SummaryRow} from './partials/SummaryRow';
import {UnsyncedItemList} from './partials/UnsyncedItemList';
import {useAccountSync} from './useAccountSync';

function formatLastSyncTime(lastSyncAt) {
  const date = toCalendarDate(new Date(lastSyncAt));
  const time = dayjs(lastSyncAt).format('HH:mm');
  return date === getToday()
    ? strings.syncStatus.formatLastSyncToday(time)
    : strings.syncStatus.formatLastSync(formatLongDate(date), time);
}

function SyncStateCard() {
  const {state, lastSyncAt} = useSyncStatus();
  const {title, message} = strings.syncStatus.states[state];
  const caption = lastSyncAt ? `${message}\n${formatLastSyncTime(lastSyncAt)}` : message;
  return (
    <Card accessible aria-live="polite">
      <SummaryRow leading={<IconTile {...SYNC_STATE_APPEARANCE[state]} />} caption={caption}>
        <Text variant="rowTitle">{title}</Text>
      </SummaryRow>
    </Card>
  );
}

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
