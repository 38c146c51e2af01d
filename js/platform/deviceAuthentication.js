import {authenticateAsync} from 'expo-local-authentication';

const UNAVAILABLE_ERROR_CODES = ['not_available', 'not_enrolled', 'passcode_not_set'];

export const deviceAuthentication = {
  /**
   * @param {string} promptMessage
   * @returns {Promise<'authenticated' | 'failed' | 'unavailable'>}
   */
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({promptMessage, requireConfirmation: false});
    if (result.success) {
      return 'authenticated';
    }
    return UNAVAILABLE_ERROR_CODES.includes(result.error) ? 'unavailable' : 'failed';
  },
};
