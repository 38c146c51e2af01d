import {ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

const SERVICE = 'com.lashfolio.app.session';

/** Keeps `{accountId, sessionToken, refreshToken}` as one keychain item. */
export const tokenStorage = {
  async readTokens() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    const result = await setGenericPassword(tokens.accountId, JSON.stringify(tokens), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`save tokens: the keychain refused the item for service ${SERVICE}`);
    }
  },

  async clearTokens() {
    await resetGenericPassword({service: SERVICE});
  },
};
