/** @typedef {'full' | 'thumbnail'} PhotoVariant */

/**
 * @param {string} photoId
 * @param {PhotoVariant} variant
 * @returns {string} The name of that variant's file in the account's photo directory.
 */
export function getPhotoFileName(photoId, variant) {
  return variant === 'thumbnail' ? `${photoId}.thumbnail.jpg` : `${photoId}.jpg`;
}

/**
 * @param {{id: string}[]} photos
 * @returns {string[]} The names of all files that `photos` can have.
 */
export function listPhotoFileNames(photos) {
  return photos.flatMap(({id}) => [getPhotoFileName(id, 'full'), getPhotoFileName(id, 'thumbnail')]);
}

/** The inverse of `getPhotoFileName`. */
export function parsePhotoId(fileName) {
  return fileName.split('.')[0];
}
