import {authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync, SecurityLevel} from 'expo-local-authentication';
import {Platform} from 'react-native';

export const deviceAuthentication = {
  /**
   * @param {string} promptMessage
   * @returns {Promise<'authenticated' | 'failed' | 'unavailable'>} 'unavailable' when the phone has no passcode.
   */
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'unavailable';
    }
    // On Android a request that starts in the background never settles, and it blocks every later request.
    if (Platform.OS === 'android') {
      await cancelAuthenticate();
    }
    const {success} = await authenticateAsync({promptMessage, requireConfirmation: false});
    return success ? 'authenticated' : 'failed';
  },
};
