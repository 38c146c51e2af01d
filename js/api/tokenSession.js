import {ApiError} from './ApiError';
import {requestSessionToken} from './authRequests';

/**
 * @typedef {object} TokenSessionOptions
 * @property {import('./httpClient').HttpClient} httpClient
 * @property {import('../Types').Platform['tokenStorage']} tokenStorage
 * @property {import('../Types').Platform['logger']} logger
 * @property {import('./authRequests').Tokens} tokens
 * @property {(error: ApiError) => void} onRefreshRejected Called when `/auth/refresh` responds with 401.
 */

/**
 * Holds one account's session token and refreshes it.
 *
 * @param {TokenSessionOptions} options
 */
export function createTokenSession({httpClient, tokenStorage, logger, tokens, onRefreshRejected}) {
  let {sessionToken} = tokens;
  let pendingRefresh = null;
  let closeError = null;

  function throwIfClosed() {
    if (closeError) {
      throw closeError;
    }
  }

  async function runWhileOpen(callback) {
    throwIfClosed();
    const result = await callback();
    throwIfClosed();
    return result;
  }

  async function refreshSessionToken() {
    try {
      sessionToken = await runWhileOpen(() => requestSessionToken(httpClient, tokens));
    } catch (error) {
      if (error.status === 401 && !closeError) {
        closeError = error;
        onRefreshRejected(error);
      }
      throw error;
    }
    // If the keychain refuses the token, the only cost is another refresh at the next launch.
    await tokenStorage.saveTokens({...tokens, sessionToken}).catch(error => logger.logError('save tokens', error));
  }

  /**
   * Calls `callback`, and once more with a refreshed token if it rejects with `status` 401. Concurrent callers share
   * one refresh. A result that arrives after `close` is dropped.
   *
   * @template T
   * @param {(sessionToken: string) => Promise<T>} callback
   * @returns {Promise<T>}
   */
  async function runWithSessionToken(callback) {
    const usedToken = sessionToken;
    try {
      return await runWhileOpen(() => callback(usedToken));
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
    }
    if (sessionToken === usedToken) {
      pendingRefresh ??= refreshSessionToken().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return runWhileOpen(() => callback(sessionToken));
  }

  function close() {
    closeError ??= new ApiError({code: 'session_closed', message: `session of account ${tokens.accountId} is closed`});
  }

  return {runWithSessionToken, close};
}
