import ReactNativeBlobUtil from 'react-native-blob-util';
import {captureRef} from 'react-native-view-shot';
import {viewCapture} from '../viewCapture';

jest.mock('react-native-blob-util', () => ({fs: {exists: async () => false, unlink: jest.fn()}}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

test.each([
  ['the URI of Android', 'file:///cache/map%201.png'],
  ['the path of iOS', '/cache/map 1.png'],
])('returns a URI for %s', async (description, nativeResult) => {
  captureRef.mockResolvedValue(nativeResult);

  expect(await viewCapture.captureView({})).toBe('file:///cache/map%201.png');
});

test('rejects when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(viewCapture.captureView({})).rejects.toThrow('Failed to capture view snapshot');
});

test('deleteFile skips a file that is gone', async () => {
  await viewCapture.deleteFile('file:///cache/map.png');

  expect(ReactNativeBlobUtil.fs.unlink).not.toHaveBeenCalled();
});
