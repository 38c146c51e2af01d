import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';

/** Adapter for modules/recents-privacy. iOS needs no native call: its snapshot shows the cover that the app draws. */
export const recentsPrivacy = {
  /** @param {boolean} isHidden Whether the app switcher shows a blank card instead of the current screen. */
  async setContentHidden(isHidden) {
    if (Platform.OS === 'android') {
      await requireNativeModule('RecentsPrivacy').setContentHidden(isHidden);
    }
  },
};
