export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {number} [details.status] The HTTP status, absent when there was no response.
   * @param {string} [details.code] The server's code, or `network_error`, `timeout`, `session_closed`, `file_missing`.
   * @param {string} details.message
   * @param {number} [details.retryAfterMs] From the `Retry-After` header.
   */
  constructor({status, code, message, retryAfterMs}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** @param {Record<string, string>} headers Of a response, with lowercase names. */
export function parseRetryAfterMs(headers) {
  return 1000 * headers['retry-after'] || undefined;
}

/** Whether `error` means that the server did not respond. */
export function isConnectionError(error) {
  return error?.code === 'network_error' || error?.code === 'timeout';
}

/** Whether `error` means that the user signed out or that the session expired. */
export function isSessionEndError(error) {
  return error.code === 'session_closed' || error.status === 401;
}
