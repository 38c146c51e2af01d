import {LIMITS} from '../api/generated/constants';
import {getPhotoFileName, getSourceFileName, isSourceFileName, parseSourceFileName} from '../domain/photoFileNames';
import {createId} from '../utilities/createId';
import {hasPhoto} from './photoDirectory';

/** @typedef {import('../domain/photoFileNames').PhotoTarget} PhotoTarget */

const JPEG_QUALITY = 0.8;

/** Scales a size down to `maxSidePixels` on its long edge. A smaller size is returned unchanged. */
export function getTargetSize({width, height}, maxSidePixels = LIMITS.photoSidePixels) {
  const scale = Math.min(1, maxSidePixels / Math.max(width, height));
  return {width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale))};
}

/**
 * Turns images from the camera and the picker into photos, one at a time, which bounds the memory in use. An image
 * waits in the account's directory under a name that holds its target, so that a kill loses none.
 *
 * @param {{store: import('../Types').Store, platform: import('../Types').Platform}} dependencies
 */
export function createPhotoImporter({store, platform: {imageConverter, logger, photoFiles}}) {
  const {accountId} = store.getUser();
  let lastImport = Promise.resolve();

  function logCleanupError(error) {
    logger.logError('delete import files', error);
  }

  async function moveFile(uri, fileName) {
    try {
      await photoFiles.moveTemporaryFile(uri, accountId, fileName);
    } catch (error) {
      await photoFiles.deleteTemporaryFile(uri).catch(logCleanupError);
      throw error;
    }
  }

  async function addPhoto(target, photo) {
    if (target.type === 'draft') {
      return store.addDraftPhoto(target.id, photo);
    }
    await store.addPhotos(target.type, target.id, [photo]);
    return true;
  }

  /** Whatever the outcome, this deletes the source and leaves no file that `target` does not name. */
  async function convertSource(sourceFileName, id, target) {
    const fileName = getPhotoFileName(id, 'full');
    let isAdded = false;
    try {
      const sourceUri = await photoFiles.findFileUri(accountId, sourceFileName);
      const {uri, width, height} = await imageConverter.convertToJpeg(sourceUri, {
        quality: JPEG_QUALITY,
        getTargetSize,
      });
      await moveFile(uri, fileName);
      const photo = {id, fileName, width, height};
      isAdded = await addPhoto(target, photo);
      return isAdded ? photo : null;
    } finally {
      const unusedFileNames = isAdded ? [sourceFileName] : [fileName, sourceFileName];
      await photoFiles.deleteFiles(accountId, unusedFileNames).catch(logCleanupError);
    }
  }

  function enqueueImport(sourceUri, sourceFileName, id, target) {
    const move = moveFile(sourceUri, sourceFileName);
    lastImport = Promise.allSettled([lastImport, move]).then(async () => {
      await move;
      return convertSource(sourceFileName, id, target);
    });
    return lastImport;
  }

  /**
   * @param {string} sourceUri A temporary file, which is consumed.
   * @param {PhotoTarget} target
   * @returns {Promise<import('../Types').PhotoFile | null>} Null when `target` is a draft that has been discarded.
   */
  function importPhoto(sourceUri, target) {
    const id = createId();
    return enqueueImport(sourceUri, getSourceFileName(id, target), id, target);
  }

  async function resumeImport(sourceFileName) {
    const {photoId, target} = parseSourceFileName(sourceFileName);
    if (!target || (await hasPhoto(store, photoId))) {
      await photoFiles.deleteFiles(accountId, [sourceFileName]);
      return;
    }
    // The new name has no target, so an image whose decoding crashes the app is not tried at every launch.
    const sourceUri = await photoFiles.findFileUri(accountId, sourceFileName);
    await enqueueImport(sourceUri, getSourceFileName(photoId), photoId, target);
  }

  /** Completes the imports that the previous run of the app left unfinished. */
  async function resumeImports() {
    const files = (await photoFiles.listFiles(accountId)).filter(file => isSourceFileName(file.fileName));
    for (const {fileName} of files.sort((left, right) => left.modifiedAt - right.modifiedAt)) {
      await resumeImport(fileName).catch(error => logger.logError('resume photo import', error));
    }
  }

  return {importPhoto, resumeImports};
}
