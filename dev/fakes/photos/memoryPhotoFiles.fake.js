import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {getPhotoFileName, listPhotoFileNames} from '../../../js/domain/photoFileNames';
import {isJpegBlob} from './isJpegBlob';

export const SAMPLE_PHOTO_BLOB = new Blob([readFileSync(path.join(__dirname, '../../seed/photos/set-photo-1.jpg'))]);
const SAMPLE_PHOTO_SIZE = {width: 1200, height: 1200};

export function createMemoryPhotoFiles() {
  const filesByUri = new Map();
  let writeCount = 0;

  const getDirectoryUri = accountId => `file:///documents/${accountId}/`;

  function writeFile(uri, blob) {
    writeCount += 1;
    filesByUri.set(uri, {blob, modifiedAt: writeCount});
    return uri;
  }

  async function readBlob(uri) {
    if (!filesByUri.has(uri)) {
      throw new Error(`File ${uri} does not exist.`);
    }
    return filesByUri.get(uri).blob;
  }

  function listUris(prefix = '') {
    return [...filesByUri.keys()].filter(uri => uri.startsWith(prefix));
  }

  async function deleteFiles(accountId, fileNames) {
    fileNames.forEach(fileName => filesByUri.delete(getDirectoryUri(accountId) + fileName));
  }

  return {
    async listFiles(accountId) {
      return listUris(getDirectoryUri(accountId)).map(uri => {
        const {blob, modifiedAt} = filesByUri.get(uri);
        return {fileName: path.basename(uri), byteCount: blob.size, modifiedAt};
      });
    },

    async findFileUri(accountId, fileName) {
      const uri = getDirectoryUri(accountId) + fileName;
      return filesByUri.has(uri) ? uri : null;
    },

    readBase64: async uri => Buffer.from(await (await readBlob(uri)).arrayBuffer()).toString('base64'),
    isJpegFile: async uri => isJpegBlob(await readBlob(uri)),

    async moveTemporaryFile(temporaryUri, accountId, fileName) {
      writeFile(getDirectoryUri(accountId) + fileName, await readBlob(temporaryUri));
      filesByUri.delete(temporaryUri);
    },

    async deleteTemporaryFile(temporaryUri) {
      filesByUri.delete(temporaryUri);
    },

    deleteFiles,
    deletePhotoFiles: (accountId, photos) => deleteFiles(accountId, listPhotoFileNames(photos)),

    async deleteAccountFiles(accountId) {
      listUris(getDirectoryUri(accountId)).forEach(uri => filesByUri.delete(uri));
    },

    // The functions below are for the other fakes and for tests.
    listUris,
    readBlob,
    createTemporaryFile: blob => writeFile(`file:///cache/${writeCount}`, blob),

    /** Stores a valid JPEG, and returns an entry for a draft's `addedPhotos`. */
    addSamplePhoto(accountId, photoId) {
      const fileName = getPhotoFileName(photoId, 'full');
      writeFile(getDirectoryUri(accountId) + fileName, SAMPLE_PHOTO_BLOB);
      return {id: photoId, fileName, ...SAMPLE_PHOTO_SIZE};
    },
  };
}
