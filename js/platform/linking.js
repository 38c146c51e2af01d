import {Linking} from 'react-native';

export const linking = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
