import dayjs from 'dayjs';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {SYNC_STATE_APPEARANCE} from '../../syncStatus/syncStateAppearance';
import {Text} from '../../components/Text';
import {useSyncStatus} from '../../context';
import {formatLongDate, getToday, toCalendarDate} from '../../domain/dates';
import {strings} from '../../strings';
import {SummaryRow} from './SummaryRow';

function formatLastSyncTime(lastSyncAt) {
  const date = toCalendarDate(new Date(lastSyncAt));
  const time = dayjs(lastSyncAt).format('HH:mm');
  return date === getToday()
    ? strings.syncStatus.formatLastSyncToday(time)
    : strings.syncStatus.formatLastSync(formatLongDate(date), time);
}

export function SyncStateCard() {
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
