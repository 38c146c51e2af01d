import {createFakeBilling} from '../billing.fake';
import {createDevIdToken} from '../createDevIdToken';
import {createFakeDeviceAuthentication} from '../fakes/deviceAuthentication.fake';
import {createFakeDocumentPicker} from '../fakes/documentPicker.fake';
import {createFakeLogger} from '../fakes/logger.fake';
import {createMemoryPhotoAdapters} from '../fakes/memoryPhotoAdapters.fake';
import {createFakePdfPrinter} from '../fakes/pdfPrinter.fake';
import {createFakeSystemAdapters} from '../fakes/systemAdapters.fake';
import {createFakeTokenStorage} from '../fakes/tokenStorage.fake';
import {createFakeViewCapture} from '../fakes/viewCapture.fake';

export const TEST_ID_TOKEN = createDevIdToken('technician@example.com');

/** Builds the adapters of a Jest test. `clipboard`, `googleSignIn`, `linking` and `share` consist of Jest mocks. */
export function createTestPlatform({fakeApi, fakeStorage}) {
  const {httpTransport, createWebSocket} = fakeApi;
  return {
    ...createFakeSystemAdapters(),
    ...createMemoryPhotoAdapters({httpTransport}),
    billing: createFakeBilling(),
    clipboard: {copyText: jest.fn().mockResolvedValue()},
    createStorage: fakeStorage.createStorage,
    createWebSocket,
    deviceAuthentication: createFakeDeviceAuthentication(),
    documentPicker: createFakeDocumentPicker(),
    googleSignIn: {requestIdToken: jest.fn().mockResolvedValue(TEST_ID_TOKEN)},
    httpTransport,
    linking: {openUrl: jest.fn().mockResolvedValue(), openSettings: jest.fn().mockResolvedValue()},
    listDatabaseNames: fakeStorage.listDatabaseNames,
    logger: createFakeLogger(),
    pdfPrinter: createFakePdfPrinter(),
    share: {
      shareText: jest.fn().mockResolvedValue(),
      shareFile: jest.fn().mockResolvedValue(),
      deleteSharedFiles: jest.fn().mockResolvedValue(),
    },
    tokenStorage: createFakeTokenStorage(),
    viewCapture: createFakeViewCapture(),
  };
}
