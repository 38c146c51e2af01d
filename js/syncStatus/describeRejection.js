import {strings} from '../strings';
import {describeUploadError} from './describeSyncStatus';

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

/** Opens the screen that shows the record. */
function createOpenAction(label, {entity, recordId, clientId}) {
  const routes = {
    client: {routeName: 'ClientDetail', params: {clientId}},
    lashSet: {routeName: 'SetDetail', params: {clientId, lashSetId: recordId}},
    patchTest: {routeName: 'PatchTests', params: {clientId}},
    formPhoto: {routeName: 'Consultation', params: {clientId}},
  };
  return entity in routes ? {label, ...routes[entity]} : RETRY_ACTION;
}

function createViewPhotoAction({recordId, clientId, lashSetId}) {
  return {label: recoveryActions.view, routeName: 'PhotoViewer', params: {clientId, lashSetId, photoId: recordId}};
}

/**
 * @param {import('../Types').UnsyncedItem} item An item with an `errorCode`.
 * @returns {{
 *   reason: string,
 *   recoveryAction: {label: string, routeName?: string, params?: import('../Types').RouteParams},
 * }} An action without a route is a retry.
 */
export function describeRejection(item) {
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
    case 'record_not_found':
      return item.entity === 'formPhoto'
        ? {reason: reasons.missingForm, recoveryAction: createOpenAction(recoveryActions.view, item)}
        : {reason: reasons.missingRecord, recoveryAction: RETRY_ACTION};
    case 'photo_limit_exceeded':
    case 'record_limit_exceeded':
      return item.op === 'delete'
        ? {reason: reasons.deleteLimit, recoveryAction: RETRY_ACTION}
        : {
            reason: reasons.countLimits[item.entity] ?? reasons.unknown,
            recoveryAction: createOpenAction(recoveryActions.view, item),
          };
    case 'review_required':
      return {reason: reasons.reviewRequired, recoveryAction: createOpenAction(recoveryActions.review, item)};
    default:
      return {reason: reasons.unknown, recoveryAction: RETRY_ACTION};
  }
}
