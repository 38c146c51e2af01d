import {requireNativeModule} from 'expo';
import {Platform, StatusBar} from 'react-native';

/** On iOS this uses modules/status-bar-style, because React Native's `StatusBar` cannot style a view controller. */
export const statusBar = {
  /** @param {boolean} isLight Whether the text and the icons are light, for a dark background. */
  async setLightContent(isLight) {
    if (Platform.OS === 'ios') {
      await requireNativeModule('StatusBarStyle').setLightContent(isLight);
    } else {
      StatusBar.setBarStyle(isLight ? 'light-content' : 'dark-content');
    }
  },
};
