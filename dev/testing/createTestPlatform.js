import {createFakeBilling} from '../billing.fake';
import {createDevIdToken} from '../createDevIdToken';
import {createFakeDocumentPicker} from '../documentPicker.fake';
import {createMemoryPhotoAdapters} from '../memoryPhotoAdapters.fake';
import {createFakeSystemAdapters} from '../systemAdapters.fake';
import {createFakeTokenStorage} from '../tokenStorage.fake';

export const TEST_ID_TOKEN = createDevIdToken('technician@example.com');

/** Builds the adapters of a Jest test. The functions of `googleSignIn`, `linking` and `share` are Jest mocks. */
export function createTestPlatform({fakeApi, fakeStorage}) {
  const {httpTransport, createWebSocket} = fakeApi;
  return {
    ...createFakeSystemAdapters(),
    ...createMemoryPhotoAdapters({httpTransport}),
    billing: createFakeBilling(),
    createStorage: fakeStorage.createStorage,
    createWebSocket,
    documentPicker: createFakeDocumentPicker(),
    googleSignIn: {requestIdToken: jest.fn().mockResolvedValue(TEST_ID_TOKEN)},
    httpTransport,
    linking: {openUrl: jest.fn().mockResolvedValue(), openSettings: jest.fn().mockResolvedValue()},
    share: {shareFile: jest.fn().mockResolvedValue(), deleteSharedFiles: jest.fn().mockResolvedValue()},
    tokenStorage: createFakeTokenStorage(),
  };
}
