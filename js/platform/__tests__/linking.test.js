import {Linking} from 'react-native';
import {linking} from '../linking';

beforeEach(() => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
});

test('canceling the call prompt on iOS is not a failure', async () => {
  Linking.canOpenURL.mockResolvedValue(true);

  await expect(linking.openUrl('tel:+15555550100')).resolves.toBeUndefined();
});

test('a call rejects on a device that cannot call', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(linking.openUrl('tel:+15555550100')).rejects.toThrow('Unable to open URL');
});

test('any other URL that does not open rejects', async () => {
  Linking.canOpenURL.mockResolvedValue(true);

  await expect(linking.openUrl('https://example.com')).rejects.toThrow('Unable to open URL');
});
