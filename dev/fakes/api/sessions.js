import {createId} from '../../../js/utilities/createId';
import {createFakeAccount} from './account';

/** The fake server's accounts and their tokens. */
export function createFakeSessions() {
  const accountsBySubject = new Map();
  const accountsByRefreshToken = new Map();
  const refreshTokensBySessionToken = new Map();
  const deletedAccountIds = new Set();
  let lastAccount;

  function findAccountByRefreshToken(refreshToken) {
    const account = accountsByRefreshToken.get(refreshToken);
    return deletedAccountIds.has(account?.user.accountId) ? undefined : account;
  }

  /** Returns undefined when `refreshToken` is not valid. */
  function issueSessionToken(refreshToken) {
    if (!findAccountByRefreshToken(refreshToken)) {
      return undefined;
    }
    const sessionToken = createId();
    refreshTokensBySessionToken.set(sessionToken, refreshToken);
    return sessionToken;
  }

  function signIn({subject, email}) {
    lastAccount = accountsBySubject.get(subject) ?? createFakeAccount({subject, email});
    accountsBySubject.set(subject, lastAccount);
    const refreshToken = createId();
    accountsByRefreshToken.set(refreshToken, lastAccount);
    return {account: lastAccount, refreshToken, sessionToken: issueSessionToken(refreshToken)};
  }

  function deleteAccount({user}) {
    accountsBySubject.delete(user.id);
    deletedAccountIds.add(user.accountId);
  }

  return {
    signIn,
    issueSessionToken,
    deleteAccount,
    findAccount: sessionToken => findAccountByRefreshToken(refreshTokensBySessionToken.get(sessionToken)),
    getLastAccount: () => lastAccount,
    isAccountDeleted: accountId => deletedAccountIds.has(accountId),
    signOut: sessionToken => accountsByRefreshToken.delete(refreshTokensBySessionToken.get(sessionToken)),
    expireSessionTokens: () => refreshTokensBySessionToken.clear(),
    expireRefreshTokens: () => accountsByRefreshToken.clear(),
  };
}
