import {omit} from 'es-toolkit';

const PREFERENCES_KEY = 'retainedPreferences';
const RETAINED_PREFERENCE_NAMES = ['isAppLockEnabled', 'studioName'];

/** @returns {Record<string, *>} The preferences of `store` that outlast it. */
export function getRetainedPreferences(store) {
  const entries = RETAINED_PREFERENCE_NAMES.map(name => [name, store.getPreference(name)]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/**
 * Holds an account's preferences from the deletion of its store until its next sign-in.
 *
 * @param {import('../Types').Platform} platform
 */
export function openRetainedPreferences(platform) {
  const storage = platform.createStorage('device');

  async function readPreferencesByAccountId() {
    const values = await storage.getMany([PREFERENCES_KEY]);
    return JSON.parse(values[PREFERENCES_KEY]) ?? {};
  }

  /** Empty `preferences` remove the account's entry. */
  async function savePreferences(accountId, preferences) {
    const otherAccounts = omit(await readPreferencesByAccountId(), [accountId]);
    const accounts =
      Object.keys(preferences).length === 0 ? otherAccounts : {...otherAccounts, [accountId]: preferences};
    await (Object.keys(accounts).length === 0
      ? storage.removeMany([PREFERENCES_KEY])
      : storage.setMany({[PREFERENCES_KEY]: JSON.stringify(accounts)}));
  }

  return {
    savePreferences,
    deletePreferences: accountId => savePreferences(accountId, {}),
    readPreferences: async accountId => (await readPreferencesByAccountId())[accountId] ?? {},
  };
}
