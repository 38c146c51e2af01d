export const MAX_FILE_SIZE_MB = 20;
export const MAX_CLIENT_COUNT = 10000;

/**
 * @typedef {'file_too_large' | 'too_many_clients' | 'unsupported_workbook' | 'archive' | 'unsupported_format'
 *   | 'empty_file' | 'invalid_quotes' | 'exported_history'} ImportErrorCode
 */

/** The reason why a whole file cannot be imported. */
export class ImportError extends Error {
  /**
   * @param {ImportErrorCode} code
   * @param {number} [rowNumber] The row that caused the error, counted from 1.
   */
  constructor(code, rowNumber) {
    super(`import file rejected with code ${code}`);
    this.name = 'ImportError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}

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
