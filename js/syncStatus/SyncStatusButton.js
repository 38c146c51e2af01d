import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../components/IconButton';
import {Notice} from '../components/Notice';
import {useSyncStatus} from '../context';
import {strings} from '../strings';
import {describeSyncStatus} from './describeSyncStatus';

export function SyncStatusButton() {
  const navigation = useNavigation();
  const {icon, tone, summary} = describeSyncStatus(useSyncStatus());
  return (
    <IconButton
      icon={icon}
      color={tone === 'warning' ? 'warning' : 'onSurfaceVariant'}
      label={strings.syncStatus.formatButtonLabel(summary)}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

/** Shows a failure other than being offline. `FirstSyncNotice` shows that of the first sync. */
export function SyncFailureNotice() {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  if (syncStatus.state !== 'failed' || syncStatus.isFirstSync) {
    return null;
  }
  const {icon, tone, title, lastSuccess} = describeSyncStatus(syncStatus);
  const action = {label: strings.syncStatus.showDetails, onPress: () => navigation.navigate('SyncStatus')};
  return <Notice icon={icon} tone={tone} title={title} message={lastSuccess} action={action} />;
}
