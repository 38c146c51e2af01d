import {createStore, delMany, entries, get, set} from 'idb-keyval';
import {listPhotoFileNames} from '../../../js/domain/photoFileNames';
import {isJpegBlob} from './isJpegBlob';

export async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

/** Keeps photos in IndexedDB under `[accountId, fileName]`. A temporary file is an object URL. */
export function createBrowserPhotoFiles() {
  const database = createStore('lashfolio-photos', 'files');
  const objectUrlsByFileName = new Map();

  async function listFiles(accountId) {
    return (await entries(database))
      .filter(([[ownerId]]) => ownerId === accountId)
      .map(([[, fileName], {blob, modifiedAt}]) => ({fileName, byteCount: blob.size, modifiedAt}));
  }

  function deleteFiles(accountId, fileNames) {
    const keys = fileNames.map(fileName => [accountId, fileName]);
    return delMany(keys, database);
  }

  return {
    listFiles,

    async findFileUri(accountId, fileName) {
      const file = await get([accountId, fileName], database);
      if (!file) {
        return null;
      }
      if (!objectUrlsByFileName.has(fileName)) {
        objectUrlsByFileName.set(fileName, URL.createObjectURL(file.blob));
      }
      return objectUrlsByFileName.get(fileName);
    },

    readBase64: async uri => (await (await readBlob(uri)).bytes()).toBase64(),
    isJpegFile: async uri => isJpegBlob(await readBlob(uri)),

    async moveTemporaryFile(temporaryUri, accountId, fileName) {
      await set([accountId, fileName], {blob: await readBlob(temporaryUri), modifiedAt: Date.now()}, database);
      URL.revokeObjectURL(temporaryUri);
    },

    deleteTemporaryFile: async temporaryUri => URL.revokeObjectURL(temporaryUri),
    deleteFiles,
    deletePhotoFiles: (accountId, photos) => deleteFiles(accountId, listPhotoFileNames(photos)),

    async deleteAccountFiles(accountId) {
      const fileNames = (await listFiles(accountId)).map(file => file.fileName);
      await deleteFiles(accountId, fileNames);
    },
  };
}
