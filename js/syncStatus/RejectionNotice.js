import {useRejection, useUnsyncedItems} from '../context';
import {strings} from '../strings';
import {Notice} from '../components/Notice';
import {useRecovery} from './useRecovery';

function RecoveryNotice({item}) {
  const {reason, recoveryAction} = useRecovery(item);
  return (
    <Notice
      tone="warning"
      icon="cloud-alert"
      title={strings.syncStatus.rejectionTitle}
      message={reason}
      action={recoveryAction}
    />
  );
}

// A separate component, so that only a rejected record pays for reading the whole queue.
function RejectedItemNotice({recordId}) {
  const item = useUnsyncedItems().find(unsyncedItem => unsyncedItem.recordId === recordId);
  return item ? <RecoveryNotice item={item} /> : null;
}

/**
 * Says why the server rejected a record, with the recovery action. Renders nothing for any other record.
 *
 * @param {{recordId: string}} props
 */
export function RejectionNotice({recordId}) {
  return useRejection(recordId) ? <RejectedItemNotice recordId={recordId} /> : null;
}
