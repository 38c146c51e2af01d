import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../context';
import {describeRejection} from './describeRejection';
import {useUploadRetry} from './useUploadRetry';

/**
 * @param {import('../Types').UnsyncedItem} item An item with an `errorCode`.
 * @param {string[]} [recordIds] The uploads that Retry sends again.
 * @returns {{reason: string, recoveryAction: {label: string, onPress: () => void}}}
 */
export function useRecovery(item, recordIds = [item.recordId]) {
  const navigation = useNavigation();
  const {syncEngine} = useAccount();
  const retryUpload = useUploadRetry();
  const {reason, recoveryAction} = describeRejection(item);

  function runRecoveryAction() {
    if (recoveryAction.routeName) {
      navigation.navigate(recoveryAction.routeName, recoveryAction.params);
    } else if (item.op === 'upload') {
      recordIds.forEach(retryUpload);
    } else {
      syncEngine.requestSync();
    }
  }

  return {reason, recoveryAction: {label: recoveryAction.label, onPress: runRecoveryAction}};
}
