import {billing} from '../../js/platform/billing';
import {createDeviceAdapters} from '../../js/platform/deviceAdapters';
import {createGoogleSignIn} from '../../js/platform/googleSignIn';
import {createFakeApi} from '../fakes/api.fake';
import {createPreviewPlatform} from '../createPreviewPlatform';
import {createFakeStorage} from '../fakes/storage.fake';
import {createTestPlatform} from '../testing/createTestPlatform';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getAllKeys: async () => [],
    getMany: async () => ({}),
    setMany() {},
    removeMany() {},
    clear() {},
  }),
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure() {}}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({GoogleSignin: {configure() {}}}));
jest.mock('axios', () => ({create() {}, getAdapter: () => () => {}}));
jest.mock('expo', () => ({requireNativeModule() {}}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-keep-awake', () => ({activateKeepAwakeAsync() {}, deactivateKeepAwake() {}}));
jest.mock('expo-local-authentication', () => ({}));
jest.mock('expo-print', () => ({}));
jest.mock('react-native-blob-util', () => ({fs: {dirs: {}}}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

const CONFIG = {apiUrl: 'https://api.example.com'};

const releasePlatform = {...createDeviceAdapters(CONFIG), billing, googleSignIn: createGoogleSignIn({})};

/** @returns {Record<string, string>} The `typeof` of each member, by name. */
function getMemberTypes(object) {
  return Object.fromEntries(Object.entries(object).map(([name, member]) => [name, typeof member]));
}

describe.each([
  ['Jest', createTestPlatform({fakeApi: createFakeApi(), fakeStorage: createFakeStorage()})],
  ['preview', createPreviewPlatform(CONFIG).platform],
])('the %s platform', (platformName, fakePlatform) => {
  test('has a fake for each adapter and no other', () => {
    expect(getMemberTypes(fakePlatform)).toEqual(getMemberTypes(releasePlatform));
  });

  test.each(Object.entries(releasePlatform).filter(([, adapter]) => typeof adapter === 'object'))(
    'has each member of %s',
    (adapterName, adapter) => {
      expect(getMemberTypes(fakePlatform[adapterName])).toMatchObject(getMemberTypes(adapter));
    },
  );

  test('has each member of a storage database', () => {
    const expectedTypes = getMemberTypes(releasePlatform.createStorage('account'));

    expect(getMemberTypes(fakePlatform.createStorage('account'))).toMatchObject(expectedTypes);
  });
});
