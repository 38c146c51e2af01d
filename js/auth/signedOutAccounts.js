import {omit} from 'es-toolkit';

/**
 * @typedef {object} SignedOutAccount What the device remembers of an account between its sessions.
 * @property {Record<string, *>} preferences Restored at the next sign-in.
 * @property {{email: string, hasUnsyncedWork: boolean}} [keptStore] Present while the account's store is still here.
 */

const ACCOUNTS_KEY = 'signedOutAccounts';

/** @param {import('../Types').Platform} platform */
export function openSignedOutAccounts(platform) {
  const storage = platform.createStorage('device');

  /** @returns {Promise<Record<string, SignedOutAccount>>} By account id. */
  async function readAccounts() {
    const values = await storage.getMany([ACCOUNTS_KEY]);
    return JSON.parse(values[ACCOUNTS_KEY]) ?? {};
  }

  /** @param {SignedOutAccount} account One that holds nothing is removed. */
  async function saveAccount(accountId, account) {
    const otherAccounts = omit(await readAccounts(), [accountId]);
    const isEmpty = !account.keptStore && Object.keys(account.preferences).length === 0;
    const accounts = isEmpty ? otherAccounts : {...otherAccounts, [accountId]: account};
    await (Object.keys(accounts).length === 0
      ? storage.removeMany([ACCOUNTS_KEY])
      : storage.setMany({[ACCOUNTS_KEY]: JSON.stringify(accounts)}));
  }

  return {
    saveAccount,
    deleteAccount: accountId => saveAccount(accountId, {preferences: {}}),
    readPreferences: async accountId => (await readAccounts())[accountId]?.preferences ?? {},
    /** @returns {Promise<import('./sessionManager').KeptStore[]>} */
    async listKeptStores() {
      const entries = Object.entries(await readAccounts());
      return entries.flatMap(([accountId, {keptStore}]) => (keptStore ? [{accountId, ...keptStore}] : []));
    },
  };
}
