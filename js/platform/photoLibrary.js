import {CameraRoll, iosRequestReadWriteGalleryPermission} from '@react-native-camera-roll/camera-roll';
import {launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode} from 'expo-image-picker';
import {PermissionsAndroid, Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {convertUriToPath} from './filePaths';

const SCOPED_STORAGE_API_LEVEL = 29;
const PHOTO_PICKER_API_LEVEL = 33;
const NO_SELECTION_LIMIT = 0;
// Expo gives a refusal by the system no error code of its own.
const PERMISSION_ERROR_PATTERN = /SecurityException|permission/i;

const androidLibrary = {
  async requestSavePermission() {
    if (Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
      return true;
    }
    const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE);
    return result === PermissionsAndroid.RESULTS.GRANTED;
  },

  async savePhoto(uri) {
    const descriptor = {name: `Lashfolio-${Date.now()}.jpg`, parentFolder: 'Lashfolio', mimeType: 'image/jpeg'};
    const savedUri = await ReactNativeBlobUtil.MediaCollection.copyToMediaStore(
      descriptor,
      'Image',
      convertUriToPath(uri),
    );
    // Without scoped storage blob-util writes a plain file, which gallery apps list only after a scan.
    if (Platform.Version < SCOPED_STORAGE_API_LEVEL) {
      await ReactNativeBlobUtil.fs.scanFile([{path: convertUriToPath(savedUri), mime: descriptor.mimeType}]);
    }
  },
};

const iosLibrary = {
  // saveAsset reads the new asset back, so with add-only access it rejects although the photo was saved.
  async requestSavePermission() {
    const status = await iosRequestReadWriteGalleryPermission();
    return status === 'granted' || status === 'limited';
  },

  async savePhoto(uri) {
    await CameraRoll.saveAsset(uri, {type: 'photo'});
  },
};

function getSystemLibrary() {
  return Platform.OS === 'android' ? androidLibrary : iosLibrary;
}

/**
 * Older Android versions can show a file chooser that has no limit, and the library would then drop the extra photos
 * without a word.
 */
function getSelectionLimit(maxCount) {
  return Platform.OS === 'android' && Platform.Version < PHOTO_PICKER_API_LEVEL ? NO_SELECTION_LIMIT : maxCount;
}

let isLaunchPending = false;

/**
 * When Android destroys the activity under an open picker, that launch never settles, and the library resolves the next
 * one as canceled without opening the picker.
 */
async function launchPicker(options) {
  const isLibraryBlocked = isLaunchPending && Platform.OS === 'android';
  isLaunchPending = true;
  try {
    const result = await launchImageLibraryAsync(options);
    return isLibraryBlocked && result.canceled ? await launchImageLibraryAsync(options) : result;
  } finally {
    isLaunchPending = false;
  }
}

export const photoLibrary = {
  /**
   * Opens the system picker, which asks for no permission. Rejects with the code 'permission_denied' when the system
   * refuses access nevertheless, as a device policy can.
   *
   * @param {number} maxCount At least 1.
   * @returns {Promise<string[]>} The URIs of temporary copies; empty when the user cancels. There are more than
   *   `maxCount` when the picker cannot enforce it.
   */
  async pickPhotos(maxCount) {
    try {
      const {canceled, assets} = await launchPicker({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: getSelectionLimit(maxCount),
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
        // iOS then transcodes HDR HEIC, which the image manipulator can reject.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return canceled ? [] : assets.map(asset => asset.uri);
    } catch (error) {
      if (PERMISSION_ERROR_PATTERN.test(error.message)) {
        throw Object.assign(new Error('pick photos: access is denied', {cause: error}), {code: 'permission_denied'});
      }
      throw error;
    }
  },

  requestSavePermission: () => getSystemLibrary().requestSavePermission(),
  savePhoto: uri => getSystemLibrary().savePhoto(uri),
};
