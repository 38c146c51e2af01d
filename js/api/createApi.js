import {delay} from 'es-toolkit';
import {createTokenSession} from './tokenSession';

const BUSY_RETRY_COUNT = 3;
const DEFAULT_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60000;

/**
 * Repeats `sendRequest` while it rejects with status 429, so that the caller sees only a refusal that lasts.
 *
 * @template T
 * @param {() => Promise<T>} sendRequest
 * @returns {Promise<T>}
 */
export async function retryWhileBusy(sendRequest, retryCount = BUSY_RETRY_COUNT) {
  try {
    return await sendRequest();
  } catch (error) {
    if (error.status !== 429 || retryCount === 0) {
      throw error;
    }
    await delay(Math.min(error.retryAfterMs ?? DEFAULT_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS));
    return retryWhileBusy(sendRequest, retryCount - 1);
  }
}

/**
 * Creates the client for one account's authenticated routes. Failures reject with an ApiError.
 *
 * @param {import('./tokenSession').TokenSessionOptions} options
 */
export function createApi(options) {
  const {runWithSessionToken, close} = createTokenSession(options);

  function sendRequest(request) {
    return runWithSessionToken(sessionToken => options.httpClient.sendRequest({...request, sessionToken}));
  }

  function sendWithRetries(request) {
    return retryWhileBusy(() => sendRequest(request));
  }

  return {
    runWithSessionToken,
    close,
    pushChanges: data => sendWithRetries({method: 'POST', url: '/sync', data}),
    pullPage: cursor => sendWithRetries({method: 'GET', url: '/sync', params: {since: cursor ?? undefined}}),
    verifyPurchase: ({billingProvider, receipt}) =>
      sendRequest({method: 'POST', url: '/billing/verify', data: {billingProvider, receipt}}),
    createExport: () => sendRequest({method: 'POST', url: '/account/exports'}),
    deleteAccount: () => sendRequest({method: 'DELETE', url: '/account'}),
  };
}
