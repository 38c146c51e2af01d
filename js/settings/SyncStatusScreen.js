import {useNavigation} from '@react-navigation/native';
import {partition} from 'es-toolkit';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {Footer} from '../components/Footer';
import {IconTile} from '../components/IconTile';
import {ListCard} from '../components/ListCard';
import {ListRow} from '../components/ListRow';
import {Text} from '../components/Text';
import {useToast} from '../components/ToastProvider';
import {useClient, useDraft, useSyncStatus, useUnsyncedItems} from '../context';
import {getDraftRouteParams} from '../sets/getDraftRouteParams';
import {strings} from '../strings';
import {describeSyncStatus} from '../syncStatus/describeSyncStatus';
import {groupUnsyncedItems} from './groupUnsyncedItems';
import {SettingsLayout} from './partials/SettingsLayout';
import {ActionRow, SummaryRow} from './partials/SummaryRow';
import {UnsyncedItemList} from './partials/UnsyncedItemList';
import {useAccountSync} from './useAccountSync';

function SyncStateCard() {
  const {icon, tone, title, message, lastSuccess} = describeSyncStatus(useSyncStatus());
  const caption = lastSuccess ? `${message}\n${lastSuccess}` : message;
  return (
    <Card accessible aria-live="polite">
      <SummaryRow leading={<IconTile icon={icon} tone={tone} />} caption={caption}>
        <Text variant="rowTitle">{title}</Text>
      </SummaryRow>
    </Card>
  );
}

/** @param {{draft: import('../Types').Draft}} props */
function DraftCard({draft}) {
  const navigation = useNavigation();
  const client = useClient(draft.clientId);
  const {heading, formatTitle, formatCaption, action} = strings.syncStatus.draft;
  return (
    <ListCard title={heading}>
      <ActionRow
        leading={<IconTile icon="pencil-outline" tone="neutral" />}
        title={formatTitle(client?.name)}
        caption={formatCaption(draft.addedPhotos.length)}
        action={{label: action, onPress: () => navigation.navigate('SetEditor', getDraftRouteParams(draft))}}
      />
    </ListCard>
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
  const draft = useDraft();
  const [failedItems, waitingItems] = partition(groupUnsyncedItems(useUnsyncedItems()), item => item.errorCode);
  return (
    <SettingsLayout title={strings.syncStatus.title} footer={<SyncFooter />}>
      <SyncStateCard />
      <UnsyncedItemList title={strings.syncStatus.rejectedHeading} items={failedItems} />
      <UnsyncedItemList title={strings.syncStatus.pendingHeading} items={waitingItems} />
      {draft && <DraftCard draft={draft} />}
      {failedItems.length + waitingItems.length === 0 && !draft && <SyncExplanation />}
    </SettingsLayout>
  );
}
