import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import {listPhotoFileNames} from '../domain/photoFileNames';
import {convertPathToUri, convertUriToPath, deletePathIfPresent} from './filePaths';

const {fs} = ReactNativeBlobUtil;

// The bytes FF D8 FF, with which every JPEG starts.
const JPEG_SIGNATURE_BASE64 = '/9j/';
const JPEG_SIGNATURE_BYTE_COUNT = 3;

function getDirectoryPath(accountId) {
  return `${fs.dirs.DocumentDir}/photos/${accountId}`;
}

function getFilePath(accountId, fileName) {
  return `${getDirectoryPath(accountId)}/${fileName}`;
}

async function ensureDirectory(path) {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (error.code === 'EEXIST') {
      return;
    }
    throw error;
  }
  if (Platform.OS === 'ios') {
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(path);
  }
}

async function deleteFiles(accountId, fileNames) {
  for (const fileName of fileNames) {
    await deletePathIfPresent(getFilePath(accountId, fileName));
  }
}

/** Each account's photo directory. It is inside the documents directory, which the system never purges. */
export const photoFiles = {
  /** @returns {Promise<{fileName: string, byteCount: number, modifiedAt: number}[]>} */
  async listFiles(accountId) {
    const path = getDirectoryPath(accountId);
    const entries = (await fs.exists(path)) ? await fs.lstat(path) : [];
    // Android lists a file that is deleted during the call as null.
    return entries.filter(Boolean).map(entry => ({
      fileName: entry.filename,
      byteCount: Number(entry.size),
      modifiedAt: Number(entry.lastModified),
    }));
  },

  /** @returns {Promise<string | null>} A URI that is valid until the app exits, or null when the file is missing. */
  async findFileUri(accountId, fileName) {
    const path = getFilePath(accountId, fileName);
    return (await fs.exists(path)) ? convertPathToUri(path) : null;
  },

  /** blob-util reads only whole files, so the first bytes are copied to a file of their own. */
  async isJpegFile(uri) {
    const signaturePath = `${fs.dirs.CacheDir}/${uuid.v4()}.signature`;
    try {
      await fs.slice(convertUriToPath(uri), signaturePath, 0, JPEG_SIGNATURE_BYTE_COUNT);
      return (await fs.readFile(signaturePath, 'base64')) === JPEG_SIGNATURE_BASE64;
    } finally {
      await deletePathIfPresent(signaturePath);
    }
  },

  /** Replaces a file of the same name, which `mv` does only on Android. */
  async moveTemporaryFile(temporaryUri, accountId, fileName) {
    const path = getFilePath(accountId, fileName);
    await ensureDirectory(getDirectoryPath(accountId));
    await deletePathIfPresent(path);
    await fs.mv(convertUriToPath(temporaryUri), path);
  },

  readBase64: uri => fs.readFile(convertUriToPath(uri), 'base64'),
  deleteTemporaryFile: temporaryUri => deletePathIfPresent(convertUriToPath(temporaryUri)),
  deleteFiles,
  deletePhotoFiles: (accountId, photos) => deleteFiles(accountId, listPhotoFileNames(photos)),
  deleteAccountFiles: accountId => deletePathIfPresent(getDirectoryPath(accountId)),
};
