import {ListRow} from '../../components/ListRow';
import {SYNC_STATE_APPEARANCE} from '../../syncStatus/syncStateAppearance';
import {Text} from '../../components/Text';
import {useSyncStatus} from '../../context';
import {strings} from '../../strings';

/** @param {{onPress: () => void}} props */
export function SyncStatusRow({onPress}) {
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
