import {isSourceFileName, parsePhotoId} from '../domain/photoFileNames';

const ORPHAN_CHECK_FILE_COUNT = 50;

function listDraftPhotoIds(store) {
  return (store.getDraft()?.addedPhotos ?? []).map(photo => photo.id);
}

/** Whether the draft, a set or a client's forms have the photo. */
export async function hasPhoto(store, photoId) {
  // The draft is checked first: a save moves a photo from the draft to the records, and never back.
  return listDraftPhotoIds(store).includes(photoId) || store.hasStoredPhoto(photoId);
}

/**
 * Keeps an account's photo directory within `maxByteCount` and free of files that no photo owns.
 *
 * @param {{store: import('../Types').Store, photoFiles: import('../Types').Platform['photoFiles'], maxByteCount: number}} options
 */
export function createPhotoDirectory({store, photoFiles, maxByteCount}) {
  const {accountId} = store.getUser();
  const accessTimesByFileName = new Map();
  const verifiedUrisByFileName = new Map();

  /** Leaves out the files of an unfinished import, which belong to the importer. */
  async function listFiles() {
    const files = await photoFiles.listFiles(accountId);
    const importingIds = new Set(
      files
        .map(file => file.fileName)
        .filter(isSourceFileName)
        .map(parsePhotoId),
    );
    return files.filter(file => !importingIds.has(parsePhotoId(file.fileName)));
  }

  function getAccessTime({fileName, modifiedAt}) {
    return accessTimesByFileName.get(fileName) ?? modifiedAt;
  }

  async function deleteFiles(fileNames) {
    fileNames.forEach(fileName => verifiedUrisByFileName.delete(fileName));
    await photoFiles.deleteFiles(accountId, fileNames);
  }

  /** The file of such a photo is its only copy. */
  function getUnsyncedPhotoIds() {
    return new Set([...listDraftPhotoIds(store), ...store.getPendingUploads().map(upload => upload.photoId)]);
  }

  /**
   * Version 1.0 stored the sign-in pages of Wi-Fi networks as photos. An only copy is never checked, because
   * `isJpegFile` also answers false when the storage is full.
   */
  async function isInvalidDownload(fileName, uri) {
    return !getUnsyncedPhotoIds().has(parsePhotoId(fileName)) && !(await photoFiles.isJpegFile(uri));
  }

  /** Counts as an access, which delays the file's eviction. An invalid download is deleted and reported as missing. */
  async function findFileUri(fileName) {
    accessTimesByFileName.set(fileName, Date.now());
    const uri = await photoFiles.findFileUri(accountId, fileName);
    if (!uri) {
      verifiedUrisByFileName.delete(fileName);
      return null;
    }
    if (!verifiedUrisByFileName.has(fileName) && (await isInvalidDownload(fileName, uri))) {
      await deleteFiles([fileName]);
      return null;
    }
    verifiedUrisByFileName.set(fileName, uri);
    return uri;
  }

  async function deleteFileIfOrphaned(fileName) {
    if (!(await hasPhoto(store, parsePhotoId(fileName)))) {
      await deleteFiles([fileName]);
    }
  }

  /** A file is orphaned when the app is killed just after storing it, so at launch it is among the newest. */
  async function deleteOrphanedFiles() {
    const files = (await listFiles()).sort((left, right) => right.modifiedAt - left.modifiedAt);
    for (const {fileName} of files.slice(0, ORPHAN_CHECK_FILE_COUNT)) {
      await deleteFileIfOrphaned(fileName);
    }
  }

  /** Deletes the least recently used files above the bound. A file that is not uploaded stays and does not count. */
  async function evictFiles() {
    const files = await listFiles();
    const unsyncedIds = getUnsyncedPhotoIds();
    const uploadedFiles = files
      .filter(file => !unsyncedIds.has(parsePhotoId(file.fileName)))
      .sort((left, right) => getAccessTime(right) - getAccessTime(left));

    const evictedFileNames = [];
    let totalByteCount = 0;
    for (const {fileName, byteCount} of uploadedFiles) {
      totalByteCount += byteCount;
      if (totalByteCount > maxByteCount) {
        evictedFileNames.push(fileName);
      }
    }
    await deleteFiles(evictedFileNames);
  }

  return {
    getKnownUri: fileName => verifiedUrisByFileName.get(fileName),
    findFileUri,
    deleteFileIfOrphaned,
    deleteOrphanedFiles,
    evictFiles,
  };
}
