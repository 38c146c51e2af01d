import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Buffer} from 'buffer';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {convertUriToPath, deletePathIfPresent} from './filePaths';

/** The file may be in a cloud provider, so it is read from a temporary copy. */
async function readBytes(uri) {
  const [copy] = await keepLocalCopy({files: [{uri, fileName: 'import'}], destination: 'cachesDirectory'});
  if (copy.status === 'error') {
    throw new Error(`copy the picked file: ${copy.copyError}`);
  }
  const path = convertUriToPath(copy.localUri);
  try {
    return Buffer.from(await ReactNativeBlobUtil.fs.readFile(path, 'base64'), 'base64');
  } finally {
    await deletePathIfPresent(path);
  }
}

/**
 * Opens the system picker for files of any type, because providers disagree on the MIME types of CSV and vCard.
 *
 * @returns {Promise<{name: string, size: number | null, readBytes: () => Promise<Uint8Array>} | null>} Null when the
 *   user cancels.
 */
async function pickFile() {
  try {
    const [{uri, name, size}] = await pick();
    return {name: name ?? '', size, readBytes: () => readBytes(uri)};
  } catch (error) {
    if (isErrorWithCode(error) && [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export const documentPicker = {pickFile};
