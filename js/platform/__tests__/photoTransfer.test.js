import ReactNativeBlobUtil from 'react-native-blob-util';
import {photoTransfer} from '../photoTransfer';

jest.mock('react-native-uuid', () => ({v4: () => 'id'}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn().mockReturnThis(),
  fetch: jest.fn(),
  fs: {dirs: {CacheDir: '/cache'}, exists: async () => true, unlink: jest.fn()},
  wrap: path => `wrapped:${path}`,
}));

/** Makes the next transfer resolve with `response`. Without one, it stays pending until it is canceled. */
function mockTask(response) {
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (response) {
      resolve({info: () => ({status: response.status, headers: response.headers}), text: () => response.body});
    }
  });
  Object.assign(task, {cancel, progress: () => task, uploadProgress: () => task});
  ReactNativeBlobUtil.fetch.mockReturnValue(task);
}

function createRequest(signal = new AbortController().signal) {
  return {url: 'https://api.example.com/photos', fields: {id: 'photo'}, fileUri: 'file:///my%20photos/1.jpg', signal};
}

function startAndAbortTransfer(transferFile) {
  const abortController = new AbortController();
  mockTask();
  const transfer = transferFile(createRequest(abortController.signal));
  abortController.abort();
  return transfer;
}

beforeEach(() => jest.clearAllMocks());

test('an upload sends the fields, then the file by its plain path', async () => {
  mockTask({status: 200});

  await photoTransfer.uploadFile(createRequest());

  expect(ReactNativeBlobUtil.fetch.mock.lastCall.at(-1)).toEqual([
    {name: 'id', data: 'photo'},
    {name: 'file', filename: 'photo.jpg', type: 'image/jpeg', data: 'wrapped:/my photos/1.jpg'},
  ]);
});

test('an upload resolves with an error status and its body', async () => {
  mockTask({status: 409, body: '{"error":{}}'});

  expect(await photoTransfer.uploadFile(createRequest())).toMatchObject({status: 409, body: '{"error":{}}'});
});

test('an upload resolves with lowercase header names', async () => {
  mockTask({status: 429, headers: {'Retry-After': '5'}});

  const {headers} = await photoTransfer.uploadFile(createRequest());

  expect(headers).toEqual({'retry-after': '5'});
});

test('a download resolves with the URI of its file', async () => {
  mockTask({status: 200});

  const {temporaryUri} = await photoTransfer.downloadFile(createRequest());

  expect(temporaryUri).toBe('file:///cache/id.download');
});

test.each(['uploadFile', 'downloadFile'])('%s rejects when its signal aborts', async functionName => {
  await expect(startAndAbortTransfer(photoTransfer[functionName])).rejects.toThrow('canceled');
});

test('an aborted download deletes its partial file', async () => {
  await Promise.allSettled([startAndAbortTransfer(photoTransfer.downloadFile)]);

  expect(ReactNativeBlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/id.download');
});
