export class StoreError extends Error {
  /**
   * @param {'record_not_found'|'storage_failed'|'unsupported_format'} code
   * @param {string} message
   * @param {Error} [cause]
   */
  constructor(code, message, cause) {
    super(message, {cause});
    this.name = 'StoreError';
    this.code = code;
  }
}
