import {getPhotoFileName} from '../domain/photoFileNames';
import {createId} from '../utilities/createId';

const MAX_LONG_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Scales a size down to the longest stored edge. A smaller size is returned unchanged. */
export function getTargetSize({width, height}) {
  const scale = Math.min(1, MAX_LONG_EDGE_PIXELS / Math.max(width, height));
  return {width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale))};
}

/**
 * Resizes an image, stores it in the account's photo directory and adds it to the draft. Whatever the outcome, it
 * deletes `sourceUri` and leaves no file that the draft does not name.
 *
 * @param {{store: import('../Types').Store, platform: import('../Types').Platform}} dependencies
 * @param {string} sourceUri A temporary file from the camera or the picker.
 * @param {string} draftId The photo is dropped when this draft has been discarded.
 */
export async function importPhoto({store, platform: {imageConverter, photoFiles}}, sourceUri, draftId) {
  const {accountId} = store.getUser();
  const id = createId();
  const fileName = getPhotoFileName(id, 'full');
  const temporaryUris = [sourceUri];
  let isAdded = false;
  try {
    const {uri, width, height} = await imageConverter.convertToJpeg(sourceUri, {quality: JPEG_QUALITY, getTargetSize});
    temporaryUris.push(uri);
    await photoFiles.moveTemporaryFile(uri, accountId, fileName);
    isAdded = await store.addDraftPhoto(draftId, {id, fileName, width, height});
  } finally {
    // A failed cleanup does not change the outcome: the system purges temporary files, and the cache orphaned ones.
    await Promise.allSettled([
      ...temporaryUris.map(uri => photoFiles.deleteTemporaryFile(uri)),
      photoFiles.deleteFiles(accountId, isAdded ? [] : [fileName]),
    ]);
  }
}
