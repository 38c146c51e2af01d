import {useNavigation} from '@react-navigation/native';
import {useSyncStatus} from '../context';
import {strings} from '../strings';
import {IconButton} from '../components/IconButton';
import {SYNC_STATE_APPEARANCE} from './syncStateAppearance';

export function SyncStatusButton() {
  const navigation = useNavigation();
  const {state} = useSyncStatus();
  const {icon, tone} = SYNC_STATE_APPEARANCE[state];
  return (
    <IconButton
      icon={icon}
      color={tone === 'warning' ? 'warning' : 'onSurfaceVariant'}
      label={strings.syncStatus.formatButtonLabel(strings.syncStatus.states[state].summary)}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
