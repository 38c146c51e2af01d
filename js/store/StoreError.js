export class StoreError extends Error {
  /**
   * @param {'record_not_found'|'free_limit_exceeded'|'photo_limit_exceeded'|'storage_failed'|'value_too_large'|
   *   'unsupported_format'} code
   * @param {string} message
   * @param {Error} [cause]
   */
  constructor(code, message, cause) {
    super(message, {cause});
    this.name = 'StoreError';
    this.code = code;
  }
}
