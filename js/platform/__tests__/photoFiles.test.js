import ReactNativeBlobUtil from 'react-native-blob-util';
import {photoFiles} from '../photoFiles';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {},
    exists: jest.fn(),
    lstat: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    readFile: jest.fn(),
    slice: jest.fn(),
    unlink: jest.fn(),
  },
  ios: {excludeFromBackupKey: jest.fn()},
}));

const {fs} = ReactNativeBlobUtil;

beforeEach(() => {
  jest.clearAllMocks();
  fs.dirs.DocumentDir = '/app/Documents';
  fs.exists.mockResolvedValue(true);
});

test('resolves a file name against the current documents path', async () => {
  await photoFiles.findFileUri('account', 'photo.jpg');
  fs.dirs.DocumentDir = '/updated app/Documents';
  expect(await photoFiles.findFileUri('account', 'photo.jpg')).toBe(
    'file:///updated%20app/Documents/photos/account/photo.jpg',
  );
});

test('moves a file into a directory that already exists', async () => {
  fs.mkdir.mockRejectedValueOnce({code: 'EEXIST'});
  await photoFiles.moveTemporaryFile('file:///app/Caches/Image%201.jpg', 'account', 'photo.jpg');
  expect(fs.mv).toHaveBeenCalledWith('/app/Caches/Image 1.jpg', '/app/Documents/photos/account/photo.jpg');
});

test('deletes a file of the same name before the move', async () => {
  await photoFiles.moveTemporaryFile('file:///app/Caches/converted.jpg', 'account', 'photo.jpg');
  expect(fs.unlink).toHaveBeenCalledWith('/app/Documents/photos/account/photo.jpg');
  expect(fs.unlink.mock.invocationCallOrder[0]).toBeLessThan(fs.mv.mock.invocationCallOrder[0]);
});

test.each([
  ['a JPEG', '/9j/', true],
  ['an HTML page', 'PGh0', false],
])('recognizes %s by its first three bytes', async (_description, firstBytes, isJpeg) => {
  fs.readFile.mockResolvedValue(firstBytes);
  expect(await photoFiles.isJpegFile('file:///app/photo.jpg')).toBe(isJpeg);
  expect(fs.slice).toHaveBeenCalledWith('/app/photo.jpg', fs.unlink.mock.calls[0][0], 0, 3);
});

test('lists sizes and times as numbers', async () => {
  fs.lstat.mockResolvedValue([{filename: 'photo.jpg', size: '2048', lastModified: '1700000000000'}, null]);
  expect(await photoFiles.listFiles('account')).toEqual([
    {fileName: 'photo.jpg', byteCount: 2048, modifiedAt: 1700000000000},
  ]);
});

test("deletes only those of a photo's files that exist", async () => {
  fs.exists.mockImplementation(async path => path.endsWith('.thumbnail.jpg'));
  await photoFiles.deletePhotoFiles('account', [{id: 'photo'}]);
  expect(fs.unlink.mock.calls).toEqual([['/app/Documents/photos/account/photo.thumbnail.jpg']]);
});
