import {BackHandler} from 'react-native';

/** Android's back button and back gesture. iOS has neither, so it never calls a listener. */
export const backButton = {
  /** Sends each press to `listener` instead of the screens and sheets, until the returned function is called. */
  interceptPresses(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  exitApp: () => BackHandler.exitApp(),
};
