import {createTokenSession} from './tokenSession';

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

  return {
    runWithSessionToken,
    close,
    pushChanges: changes => sendRequest({method: 'POST', url: '/sync', data: {changes}}),
    pullPage: cursor => sendRequest({method: 'GET', url: '/sync', params: {since: cursor ?? undefined}}),
    verifyPurchase: ({billingProvider, receipt}) =>
      sendRequest({method: 'POST', url: '/billing/verify', data: {billingProvider, receipt}}),
    createExport: () => sendRequest({method: 'POST', url: '/account/exports'}),
    deleteAccount: () => sendRequest({method: 'DELETE', url: '/account'}),
  };
}
