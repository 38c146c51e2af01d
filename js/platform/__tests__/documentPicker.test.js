import {keepLocalCopy, pick} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {documentPicker} from '../documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({fs: {exists: async () => true, readFile: jest.fn(), unlink: jest.fn()}}));

const {fs} = ReactNativeBlobUtil;

async function readPickedFile() {
  const file = await documentPicker.pickFile();
  return file.readBytes();
}

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([{uri: 'content://downloads/7', name: 'clients.csv', size: 3}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/1/import'}]);
  fs.readFile.mockResolvedValue('//5B');
});

test('resolves with null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickFile()).toBeNull();
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(documentPicker.pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
});

test('reads bytes that are not UTF-8 unchanged', async () => {
  expect([...(await readPickedFile())]).toEqual([0xff, 0xfe, 0x41]);
});

test('deletes the temporary copy after reading it', async () => {
  await readPickedFile();

  expect(fs.unlink).toHaveBeenCalledWith('/cache/1/import');
});

test('rejects with the cause when the file cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left on device'}]);

  await expect(readPickedFile()).rejects.toThrow('No space left on device');
});
