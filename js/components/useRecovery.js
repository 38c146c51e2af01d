import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../context';
import {describeRejection} from './describeRejection';

/**
 * @param {object} item A rejected item of `useUnsyncedItems`.
 * @returns {{reason: string, recoveryAction: {label: string, onPress: () => void}}}
 */
export function useRecovery(item) {
  const navigation = useNavigation();
  const {syncEngine, photoUploader} = useAccount();
  const {reason, recoveryAction} = describeRejection(item);

  function runRecoveryAction() {
    if (recoveryAction.routeName) {
      navigation.navigate(recoveryAction.routeName, recoveryAction.params);
    } else if (item.entity === 'photo') {
      photoUploader.retryUpload(item.recordId);
    } else {
      syncEngine.requestSync();
    }
  }

  return {reason, recoveryAction: {label: recoveryAction.label, onPress: runRecoveryAction}};
}
