import {Linking} from 'react-native';

export const linking = {
  /** Rejects when no app opens `url`. */
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS asks before it places a call, and openURL also rejects when the user cancels.
      const isCanceledCall = url.startsWith('tel:') && (await Linking.canOpenURL(url));
      if (!isCanceledCall) {
        throw error;
      }
    }
  },

  openSettings: () => Linking.openSettings(),
};
