import {Dimensions} from 'react-native';
import {verifyLoggedErrors} from '../fakes/logger.fake';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// With reduced motion, no screen transition is still running when a test ends.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

// The preset's window is as wide as a tablet.
Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});

afterEach(verifyLoggedErrors);
