import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../context';
import {describeRejection} from './describeRejection';
import {useUploadRetry} from './useUploadRetry';

/**
 * @param {object} item A rejected item of `useUnsyncedItems`.
 * @returns {{reason: string, recoveryAction: {label: string, onPress: () => void}}}
 */
export function useRecovery(item) {
  const navigation = useNavigation();
  const {syncEngine} = useAccount();
  const retryUpload = useUploadRetry();
  const {reason, recoveryAction} = describeRejection(item);

  function runRecoveryAction() {
    if (recoveryAction.routeName) {
      navigation.navigate(recoveryAction.routeName, recoveryAction.params);
    } else if (item.op === 'upload') {
      retryUpload(item.recordId);
    } else {
      syncEngine.requestSync();
    }
  }

  return {reason, recoveryAction: {label: recoveryAction.label, onPress: runRecoveryAction}};
}
