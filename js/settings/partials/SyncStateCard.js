import dayjs from 'dayjs';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {SYNC_STATE_APPEARANCE} from '../../components/syncStateAppearance';
import {Text} from '../../components/Text';
import {useSyncStatus} from '../../context';
import {formatLongDate, getToday, toCalendarDate} from '../../domain/dates';
import {strings} from '../../strings';
import {SPACING} from '../../theme';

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
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <IconTile {...SYNC_STATE_APPEARANCE[state]} />
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {message}
        </Text>
        {lastSyncAt && (
          <Text variant="caption" color="onSurfaceVariant">
            {formatLastSyncTime(lastSyncAt)}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});
