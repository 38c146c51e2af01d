import {createFakeBilling} from '../billing.fake';
import {createDevIdToken} from '../createDevIdToken';
import {createFakeDeviceAuthentication} from '../deviceAuthentication.fake';
import {createFakeDocumentPicker} from '../documentPicker.fake';
import {createMemoryPhotoAdapters} from '../memoryPhotoAdapters.fake';
import {createFakePdfPrinter} from '../pdfPrinter.fake';
import {createFakeSystemAdapters} from '../systemAdapters.fake';
import {createFakeTokenStorage} from '../tokenStorage.fake';
import {createFakeViewCapture} from '../viewCapture.fake';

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
    deviceAuthentication: createFakeDeviceAuthentication(),
    documentPicker: createFakeDocumentPicker(),
    googleSignIn: {requestIdToken: jest.fn().mockResolvedValue(TEST_ID_TOKEN)},
    httpTransport,
    linking: {openUrl: jest.fn().mockResolvedValue(), openSettings: jest.fn().mockResolvedValue()},
    pdfPrinter: createFakePdfPrinter(),
    share: {shareFile: jest.fn().mockResolvedValue(), deleteSharedFiles: jest.fn().mockResolvedValue()},
    tokenStorage: createFakeTokenStorage(),
    viewCapture: createFakeViewCapture(),
  };
}
