import {setStringAsync} from 'expo-clipboard';
import {clipboard} from '../clipboard';

jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn()}));

test('copies the text unchanged', async () => {
  await clipboard.copyText('+44 7700 900142');

  expect(setStringAsync).toHaveBeenCalledWith('+44 7700 900142');
});

test('rejects when the clipboard is unavailable', async () => {
  setStringAsync.mockRejectedValueOnce(new Error('Clipboard is unavailable'));

  await expect(clipboard.copyText('text')).rejects.toThrow('Clipboard is unavailable');
});
