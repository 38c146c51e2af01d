import {strings} from '../strings';

/**
 * @param {Error & {code?: string}} error The rejection of a store write.
 * @returns {string} The message to show.
 */
export function getSaveErrorMessage(error) {
  return error.code === 'record_not_found' ? strings.common.recordDeleted : strings.common.saveFailed;
}
