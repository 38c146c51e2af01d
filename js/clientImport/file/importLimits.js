import {ImportError} from './ImportError';

export const MAX_FILE_SIZE_MB = 20;
export const MAX_CLIENT_COUNT = 10000;

/** @param {number} byteCount */
export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_SIZE_MB * 1024 * 1024) {
    throw new ImportError('file_too_large');
  }
}

/** @param {number} contactCount */
export function assertContactCount(contactCount) {
  if (contactCount === 0) {
    throw new ImportError('empty_file');
  }
  if (contactCount > MAX_CLIENT_COUNT) {
    throw new ImportError('too_many_clients');
  }
}
