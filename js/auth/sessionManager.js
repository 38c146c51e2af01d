import {retry} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import {exchangeIdToken, isAccountDeleted, revokeSession} from '../api/authRequests';
import {createApi} from '../api/createApi';
import {createHttpClient} from '../api/httpClient';
import {deleteStore, openStore} from '../store/openStore';
import {listKeptStores, readKeptStore} from './keptStores';
import {getRetainedPreferences, openRetainedPreferences} from './retainedPreferences';
import {startAccount} from './startAccount';

/**
 * @typedef {object} Session
 * @property {'loading'|'signedOut'|'signedIn'|'storageFailed'} status
 * @property {import('./startAccount').Account|null} account
 * @property {'sessionExpired'|'sessionExpiredBeforeDeletion'|'accountDeleted'|null} signOutReason
 * @property {import('./keptStores').KeptStore[]} keptStores Empty unless `status` is 'signedOut'.
 * @property {Error|null} storageError Its `code` is `unsupported_format` when a newer release wrote the data.
 */

/** @type {Session} */
const INITIAL_SESSION = {status: 'loading', account: null, signOutReason: null, keptStores: [], storageError: null};

// The keychain can be unavailable for a moment at launch.
const TOKEN_READ_RETRY = {retries: 3, delay: 150};

/**
 * Owns the session: which account is open, and what happens to its local data when the session ends.
 *
 * @param {{platform: import('../Types').Platform, config: {apiUrl: string}, getCurrentTime?: () => number}} options
 */
export function createSessionManager({platform, config, getCurrentTime = () => Date.now()}) {
  const {logger, tokenStorage} = platform;
  const httpClient = createHttpClient({apiUrl: config.apiUrl, httpTransport: platform.httpTransport});
  const sessionStore = createStore(() => INITIAL_SESSION);
  const retainedPreferences = openRetainedPreferences(platform);
  let lastTransition = Promise.resolve();
  let currentTokens = null;

  function getAccount() {
    return sessionStore.getState().account;
  }

  function getOpenAccountId() {
    return getAccount()?.store.getUser().accountId;
  }

  function setSession(fields) {
    sessionStore.setState({...INITIAL_SESSION, ...fields});
  }

  /** Transitions run one at a time, so a store is never opened twice or while it is being deleted. */
  function runTransition(transition) {
    const result = lastTransition.then(transition);
    lastTransition = Promise.allSettled([result]);
    return result;
  }

  function reportStorageError(storageError) {
    logger.logError('open or close account', storageError);
    setSession({status: 'storageFailed', storageError});
  }

  function beginSession(store, tokens) {
    const api = createApi({httpClient, tokenStorage, logger: platform.logger, tokens, onRefreshRejected});
    const account = startAccount({store, api, platform, config});
    currentTokens = tokens;
    setSession({status: 'signedIn', account});

    function onRefreshRejected(error) {
      endSession(account, error.code === 'account_deleted' ? 'accountDeleted' : 'sessionExpired');
    }
  }

  async function showSignIn(signOutReason) {
    setSession({status: 'signedOut', signOutReason, keptStores: await listKeptStores({platform, getCurrentTime})});
  }

  async function deleteFiles(accountId) {
    await platform.photoFiles.deleteAccountFiles(accountId);
    await platform.share.deleteSharedFiles();
  }

  /** The tokens go last: the next launch finds tokens without a store, and finishes an interrupted deletion. */
  function endSession(account, signOutReason) {
    return runTransition(async () => {
      if (!account || account !== getAccount()) {
        return;
      }
      await account.stop();
      if (signOutReason !== 'sessionExpired') {
        const accountId = getOpenAccountId();
        const preferences = signOutReason === 'accountDeleted' ? {} : getRetainedPreferences(account.store);
        await retainedPreferences.savePreferences(accountId, preferences);
        await deleteStore(platform, accountId);
        await deleteFiles(accountId);
      }
      await tokenStorage.clearTokens();
      await showSignIn(signOutReason);
    }).catch(reportStorageError);
  }

  /** Opens the stored session without using the network. Call it again to retry after `storageFailed`. */
  function restoreSession() {
    return runTransition(async () => {
      if (getAccount()) {
        return;
      }
      setSession({status: 'loading'});
      const tokens = await retry(() => tokenStorage.readTokens(), TOKEN_READ_RETRY);
      if (tokens) {
        const store = await openStore({platform, accountId: tokens.accountId, getCurrentTime});
        if (store.getUser()) {
          beginSession(store, tokens);
          return;
        }
        // On iOS the keychain outlives an uninstall.
        await deleteStore(platform, tokens.accountId);
        await deleteFiles(tokens.accountId);
        await tokenStorage.clearTokens();
      }
      await showSignIn(null);
    }).catch(reportStorageError);
  }

  /** Rejects with an ApiError or a storage error, and leaves the session signed out. */
  async function signIn(idToken) {
    const {keptStores} = sessionStore.getState();
    const {sessionToken, refreshToken, user} = await exchangeIdToken(httpClient, idToken, keptStores);
    const tokens = {accountId: user.accountId, sessionToken, refreshToken};
    await runTransition(async () => {
      await getAccount()?.stop();
      const store = await openStore({platform, accountId: user.accountId, getCurrentTime});
      await store.saveUser(user);
      for (const [name, value] of Object.entries(await retainedPreferences.readPreferences(user.accountId))) {
        await store.savePreference(name, value);
      }
      await tokenStorage.saveTokens(tokens);
      await retainedPreferences.deletePreferences(user.accountId);
      beginSession(store, tokens);
    });
  }

  /** Deletes the account's local data, unsynced work included. The caller syncs and warns the user first. */
  function signOut() {
    // Sign-out does not wait for the network. A session that is not revoked expires, and its tokens are deleted here.
    revokeSession(httpClient, currentTokens).catch(error => logger.logError('revoke session', error));
    return endSession(getAccount(), null);
  }

  /** Deletes the local data only after the server has confirmed. Rejects with an ApiError unless the session ends. */
  async function deleteAccount() {
    const account = getAccount();
    try {
      await account.api.deleteAccount();
    } catch (error) {
      // A rejected refresh has started the transition that ends the session.
      await lastTransition;
      if (getAccount()) {
        throw error;
      }
      if (error.code !== 'account_deleted') {
        sessionStore.setState({signOutReason: 'sessionExpiredBeforeDeletion'});
      }
      return;
    }
    await endSession(account, 'accountDeleted');
  }

  /**
   * The store goes last: after an interruption it is still listed, and can be removed again.
   *
   * @param {'accountDeleted'|null} signOutReason
   */
  function deleteKeptStore(accountId, signOutReason) {
    return runTransition(async () => {
      const keptStore =
        accountId !== getOpenAccountId() && (await readKeptStore({platform, accountId, getCurrentTime}));
      if (!keptStore) {
        return;
      }
      await retainedPreferences.savePreferences(accountId, signOutReason ? {} : keptStore.preferences);
      await deleteFiles(accountId);
      await deleteStore(platform, accountId);
      if (sessionStore.getState().status === 'signedOut') {
        await showSignIn(signOutReason);
      }
    });
  }

  function removeKeptStore(accountId) {
    return deleteKeptStore(accountId, null).catch(reportStorageError);
  }

  /** Removes the kept store of each account that has since been deleted. Never rejects. */
  async function removeDeletedAccounts() {
    try {
      const keptStores = await runTransition(() =>
        listKeptStores({platform, getCurrentTime, openAccountId: getOpenAccountId()}),
      );
      for (const {accountId} of keptStores) {
        if (await isAccountDeleted(httpClient, accountId)) {
          await deleteKeptStore(accountId, 'accountDeleted');
        }
      }
    } catch (error) {
      logger.logError('check kept accounts', error);
    }
  }

  /** Stops all background work and keeps the stored data, which `restoreSession` can open again. */
  function dispose() {
    return runTransition(async () => {
      await getAccount()?.stop();
      setSession({status: 'loading'});
    });
  }

  return {
    sessionStore,
    getSession: sessionStore.getState,
    restoreSession,
    signIn,
    signOut,
    deleteAccount,
    removeKeptStore,
    removeDeletedAccounts,
    dispose,
  };
}
