import {iosRequestReadWriteGalleryPermission} from '@react-native-camera-roll/camera-roll';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {PermissionsAndroid, Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {photoLibrary} from '../photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({iosRequestReadWriteGalleryPermission: jest.fn()}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('react-native-blob-util', () => ({
  fs: {scanFile: jest.fn()},
  MediaCollection: {copyToMediaStore: async () => 'file:///sdcard/Pictures/Lashfolio/1.jpg'},
}));

function mockAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
}

afterEach(() => jest.restoreAllMocks());

test('pickPhotos returns the URIs in the order of selection', async () => {
  launchImageLibraryAsync.mockResolvedValue({canceled: false, assets: [{uri: 'file:///2'}, {uri: 'file:///1'}]});

  expect(await photoLibrary.pickPhotos(12)).toEqual(['file:///2', 'file:///1']);
});

test('pickPhotos returns no URIs when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await photoLibrary.pickPhotos(12)).toEqual([]);
});

describe('on Android', () => {
  beforeEach(() => {
    mockAndroid(33);
    launchImageLibraryAsync.mockReset().mockResolvedValue({canceled: false, assets: [{uri: 'file:///1'}]});
  });

  test('pickPhotos opens the picker after a launch that never settled', async () => {
    launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {})).mockResolvedValueOnce({canceled: true});
    photoLibrary.pickPhotos(12);

    expect(await photoLibrary.pickPhotos(12)).toEqual(['file:///1']);
  });

  test('pickPhotos accepts a cancel after a launch that failed', async () => {
    launchImageLibraryAsync.mockRejectedValueOnce(new Error('No activity')).mockResolvedValueOnce({canceled: true});
    await expect(photoLibrary.pickPhotos(12)).rejects.toThrow('No activity');

    expect(await photoLibrary.pickPhotos(12)).toEqual([]);
  });
});

test.each([
  {apiLevel: 32, expectedLimit: 0},
  {apiLevel: 33, expectedLimit: 5},
])('pickPhotos(5) has the selection limit $expectedLimit on API level $apiLevel', async ({apiLevel, expectedLimit}) => {
  mockAndroid(apiLevel);
  launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});

  await photoLibrary.pickPhotos(5);

  expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(expectedLimit);
});

test('pickPhotos reports a refusal by the system as permission_denied', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Caused by: java.lang.SecurityException: no access to URI'));

  await expect(photoLibrary.pickPhotos(12)).rejects.toMatchObject({code: 'permission_denied'});
});

test('pickPhotos passes any other error on', async () => {
  const error = new Error('Failed to read picked image');
  launchImageLibraryAsync.mockRejectedValue(error);

  await expect(photoLibrary.pickPhotos(12)).rejects.toBe(error);
});

test.each([
  ['granted', true],
  ['limited', true],
  ['blocked', false],
])('the iOS status %s gives the save permission %s', async (status, expectedPermission) => {
  iosRequestReadWriteGalleryPermission.mockResolvedValue(status);

  expect(await photoLibrary.requestSavePermission()).toBe(expectedPermission);
});

test('Android 10 saves without the storage permission', async () => {
  mockAndroid(29);

  expect(await photoLibrary.requestSavePermission()).toBe(true);
});

test('Android 9 cannot save without the storage permission', async () => {
  mockAndroid(28);

  expect(await photoLibrary.requestSavePermission()).toBe(false);
});

test('Android 9 adds a saved photo to the media index', async () => {
  mockAndroid(28);

  await photoLibrary.savePhoto('file:///documents/1.jpg');

  expect(ReactNativeBlobUtil.fs.scanFile).toHaveBeenCalledWith([
    {path: '/sdcard/Pictures/Lashfolio/1.jpg', mime: 'image/jpeg'},
  ]);
});
