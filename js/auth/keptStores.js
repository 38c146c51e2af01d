import {listStoreAccountIds, openStore} from '../store/openStore';
import {getRetainedPreferences} from './retainedPreferences';

/**
 * @typedef {object} KeptStore The store that an expired session left on the device.
 * @property {string} accountId
 * @property {string} email
 * @property {boolean} hasUnsyncedWork
 * @property {Record<string, *>} preferences Those that outlast the store.
 */

/**
 * @param {Parameters<typeof openStore>[0]} options The store must be closed.
 * @returns {Promise<KeptStore|null>} Null for a deleted store, which leaves an empty database.
 */
export async function readKeptStore(options) {
  const store = await openStore(options);
  const user = store.getUser();
  const keptStore = user && {
    accountId: options.accountId,
    email: user.email,
    hasUnsyncedWork: store.hasUnsyncedItems() || store.getDraft() !== null,
    preferences: getRetainedPreferences(store),
  };
  await store.close();
  return keptStore;
}

/**
 * Finds every store on the device except that of `openAccountId`. What cannot be listed or read is logged and left
 * out, so that it does not block Sign-in.
 *
 * @param {{platform: import('../Types').Platform, getCurrentTime: () => number, openAccountId?: string}} options
 * @returns {Promise<KeptStore[]>}
 */
export async function listKeptStores({platform, getCurrentTime, openAccountId}) {
  const accountIds = await listStoreAccountIds(platform).catch(error => {
    platform.logger.logError('list kept stores', error);
    return [];
  });
  const keptStores = [];
  for (const accountId of accountIds.filter(id => id !== openAccountId)) {
    try {
      keptStores.push(await readKeptStore({platform, accountId, getCurrentTime}));
    } catch (error) {
      platform.logger.logError('read kept store', error);
    }
  }
  return keptStores.filter(Boolean);
}
