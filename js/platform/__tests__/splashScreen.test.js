import BootSplash from 'react-native-bootsplash';
import {splashScreen} from '../splashScreen';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));

test('fades the splash screen out', async () => {
  await splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
