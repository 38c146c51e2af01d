import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {share} from '../share';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, cp: jest.fn(), exists: async () => true, mkdir: jest.fn(), unlink: jest.fn()},
}));

const {fs} = ReactNativeBlobUtil;
const FILE = {uri: 'file:///tmp/Print%201.pdf', mimeType: 'application/pdf', fileName: 'Zoë #2.pdf'};

beforeEach(() => jest.clearAllMocks());

test('copies the file into the cache under fileName', async () => {
  await share.shareFile(FILE);

  expect(fs.cp).toHaveBeenCalledWith('/tmp/Print 1.pdf', '/cache/share/Zoë #2.pdf');
});

test('escapes fileName in the shared URL', async () => {
  await share.shareFile(FILE);

  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/share/Zo%C3%AB%20%232.pdf');
});

test('deletes the copy of the previous share', async () => {
  await share.shareFile(FILE);

  expect(fs.unlink).toHaveBeenCalledWith('/cache/share');
});

test('a dismissed share sheet is not a failure', async () => {
  await share.shareFile(FILE);

  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

test('opens no share sheet when the copy fails', async () => {
  fs.cp.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(share.shareFile(FILE)).rejects.toThrow('No space left on device');
  expect(Share.open).not.toHaveBeenCalled();
});

test('shares text as the message', async () => {
  await share.shareText('Error log');

  expect(Share.open).toHaveBeenCalledWith({message: 'Error log', failOnCancel: false});
});
