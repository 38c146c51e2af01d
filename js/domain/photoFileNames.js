/** @typedef {'full' | 'thumbnail'} PhotoVariant */

/**
 * @typedef {object} PhotoTarget Where a new photo goes.
 * @property {'draft' | 'photo' | 'formPhoto'} type The Set editor's draft, or the entity of the new record.
 * @property {string} id The id of the draft, or of the record's parent.
 */

const SOURCE_SUFFIX = '.source.jpg';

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

/**
 * @param {string} photoId
 * @param {PhotoTarget} [target]
 * @returns {string} The name of an original image that waits for its conversion.
 */
export function getSourceFileName(photoId, target) {
  return (target ? `${photoId}.${target.type}.${target.id}` : photoId) + SOURCE_SUFFIX;
}

export function isSourceFileName(fileName) {
  return fileName.endsWith(SOURCE_SUFFIX);
}

/** The inverse of `getSourceFileName`. */
export function parseSourceFileName(fileName) {
  const [photoId, type, id] = fileName.replace(SOURCE_SUFFIX, '').split('.');
  return {photoId, target: type ? {type, id} : undefined};
}
