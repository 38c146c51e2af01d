import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {LoadingState} from '../components/LoadingState';
import {Notice} from '../components/Notice';
import {useSyncStatus} from '../context';
import {strings} from '../strings';
import {describeSyncStatus} from './describeSyncStatus';
import {useManualSync} from './useManualSync';

const {firstSync} = strings.common;

function isInterrupted(syncStatus) {
  return syncStatus.failureReason !== null || syncStatus.state === 'offline';
}

function describeInterruption(syncStatus) {
  const isFailed = syncStatus.state === 'failed';
  return isFailed ? firstSync.formatFailure(describeSyncStatus(syncStatus).title) : firstSync.failedMessage;
}

/** Fills the screen while the first sync has delivered none of its records. */
export function FirstSyncState() {
  const syncStatus = useSyncStatus();
  const {isSyncing, startSync} = useManualSync();
  if (isSyncing || !isInterrupted(syncStatus)) {
    return <LoadingState title={firstSync.title} message={firstSync.formatProgress(syncStatus.pulledRecordCount)} />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={firstSync.failedTitle}
      message={describeInterruption(syncStatus)}>
      <Button label={strings.common.retry} icon="refresh" onPress={startSync} />
    </EmptyState>
  );
}

/** Marks a screen as incomplete until the first sync ends, and then renders nothing. */
export function FirstSyncNotice() {
  const syncStatus = useSyncStatus();
  const {isSyncing, startSync} = useManualSync();
  if (!syncStatus.isFirstSync) {
    return null;
  }
  if (isSyncing || !isInterrupted(syncStatus)) {
    const message = firstSync.formatProgress(syncStatus.pulledRecordCount);
    return <Notice icon="cloud-download-outline" tone="primary" title={firstSync.title} message={message} />;
  }
  return (
    <Notice
      icon="cloud-off-outline"
      tone="warning"
      title={firstSync.incompleteTitle}
      message={describeInterruption(syncStatus)}
      action={{label: strings.common.retry, onPress: startSync}}
    />
  );
}
