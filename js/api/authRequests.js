/** @typedef {{accountId: string, sessionToken: string, refreshToken: string}} Tokens */

/**
 * @param {Array<{accountId: string, email: string}>} keptStores An account that a restore of the server discarded gets
 *   its id back, and so its store.
 * @returns {Promise<{sessionToken: string, refreshToken: string, user: import('../Types').User}>}
 */
export function exchangeIdToken(httpClient, idToken, keptStores) {
  const keptAccounts = keptStores.map(({accountId, email}) => ({accountId, email}));
  return httpClient.sendRequest({method: 'POST', url: '/auth/google', data: {idToken, keptAccounts}});
}

/** @returns {Promise<string>} A new session token. */
export async function requestSessionToken(httpClient, {accountId, refreshToken}) {
  const body = await httpClient.sendRequest({method: 'POST', url: '/auth/refresh', data: {accountId, refreshToken}});
  return body.sessionToken;
}

/** Ends the session on the server. It refreshes first, because `tokens.sessionToken` may have expired. */
export async function revokeSession(httpClient, tokens) {
  const sessionToken = await requestSessionToken(httpClient, tokens);
  await httpClient.sendRequest({method: 'POST', url: '/auth/logout', sessionToken});
}

/** Needs no session: a refresh with an invalid token fails with `account_deleted` when the account was deleted. */
export async function isAccountDeleted(httpClient, accountId) {
  try {
    await requestSessionToken(httpClient, {accountId, refreshToken: 'expired'});
    return false;
  } catch (error) {
    if (error.status !== 401) {
      throw error;
    }
    return error.code === 'account_deleted';
  }
}
