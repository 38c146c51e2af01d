/**
 * @typedef {'file_too_large' | 'too_many_clients' | 'workbook' | 'archive' | 'unsupported_format' | 'empty_file'
 *   | 'invalid_quotes'} ImportErrorCode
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
