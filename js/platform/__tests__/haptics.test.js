import HapticFeedback from 'react-native-haptic-feedback';
import {haptics} from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['triggerSelection', 'selection'],
  ['triggerSuccess', 'notificationSuccess'],
])('%s plays the effect %s', (functionName, expectedEffect) => {
  haptics[functionName]();

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedEffect);
});
