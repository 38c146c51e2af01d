import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import DeviceInfo from 'react-native-device-info';

const {fs} = ReactNativeBlobUtil;

/** Opens the AsyncStorage database named `databaseName`. Its `setMany` is atomic. */
export function createStorage(databaseName) {
  const {getAllKeys, getMany, setMany, removeMany, clear} = createAsyncStorage(databaseName);
  return {getAllKeys, getMany, setMany, removeMany, clear};
}

/**
 * AsyncStorage gives each database a directory here. The parent follows its source (`DatabaseFiles.android.kt` and
 * `DatabaseFiles.apple.kt`), which differs from its guide. On Android, `MainBundleDir` is the app's data directory.
 */
function getDatabasesPath() {
  const parentPath =
    Platform.OS === 'android'
      ? `${fs.dirs.MainBundleDir}/databases`
      : `${fs.dirs.ApplicationSupportDir}/${DeviceInfo.getBundleId()}`;
  return `${parentPath}/async-storage/databases`;
}

/** @returns {Promise<string[]>} The name of every database on the device, also of one that has been cleared. */
export async function listDatabaseNames() {
  const path = getDatabasesPath();
  return (await fs.exists(path)) ? fs.ls(path) : [];
}
