import BootSplash from 'react-native-bootsplash';

export const splashScreen = {
  hide: () => BootSplash.hide({fade: true}),
};
