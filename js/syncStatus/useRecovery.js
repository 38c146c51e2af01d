import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../context';
import {strings} from '../strings';
import {describeUploadError} from './describeSyncStatus';
import {useUploadRetry} from './useUploadRetry';

const {reasons, recoveryActions} = strings.syncStatus;

const RETRY_ACTION = {label: strings.common.retry};

function createUpgradeAction(limit) {
  return {label: strings.billing.getPro, routeName: 'Paywall', params: {limit}};
}

function createEditAction({entity, recordId, clientId}) {
  const editorRoutes = {
    client: {routeName: 'ClientForm', params: {clientId}},
    lashSet: {routeName: 'SetEditor', params: {clientId, lashSetId: recordId}},
    patchTest: {routeName: 'PatchTestForm', params: {clientId, patchTestId: recordId}},
  };
  return entity in editorRoutes ? {label: recoveryActions.edit, ...editorRoutes[entity]} : RETRY_ACTION;
}

function createViewPhotoAction({recordId, clientId, lashSetId}) {
  return {label: recoveryActions.view, routeName: 'PhotoViewer', params: {clientId, lashSetId, photoId: recordId}};
}

/**
 * @param {import('../Types').UnsyncedItem} item A rejected item.
 * @returns {{reason: string, recoveryAction: {label: string, routeName?: string, params?: object}}} An action without
 *   a route is a retry.
 */
function describeRejection(item) {
  if (item.op === 'upload') {
    const isPermanent = item.errorCode in strings.photos.uploadErrors;
    return {
      reason: describeUploadError(item),
      recoveryAction: isPermanent ? createViewPhotoAction(item) : RETRY_ACTION,
    };
  }
  switch (item.errorCode) {
    case 'free_limit_exceeded':
      return item.entity === 'client'
        ? {reason: reasons.clientLimit, recoveryAction: createUpgradeAction('clients')}
        : {reason: reasons.setLimit, recoveryAction: createUpgradeAction('sets')};
    case 'validation_failed':
      return {reason: reasons.invalidFields, recoveryAction: createEditAction(item)};
    case 'parent_not_found':
      return {reason: reasons.parentNotSynced, recoveryAction: RETRY_ACTION};
    default:
      return {reason: reasons.unknown, recoveryAction: RETRY_ACTION};
  }
}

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
