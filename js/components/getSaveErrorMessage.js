import {strings} from '../strings';

const MESSAGES_BY_ERROR_CODE = {
  record_not_found: strings.common.recordDeleted,
  // Only a record's queued changes can outgrow a value.
  value_too_large: strings.common.backupNeeded,
};

/**
 * @param {Error & {code?: string}} error The rejection of a store write.
 * @returns {string} The message to show.
 */
export function getSaveErrorMessage(error) {
  return MESSAGES_BY_ERROR_CODE[error.code] ?? strings.common.saveFailed;
}
