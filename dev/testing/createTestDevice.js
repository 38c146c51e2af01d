import {createSessionManager} from '../../js/auth/sessionManager';
import {createId} from '../../js/utilities/createId';
import {createFakeBilling} from '../billing.fake';
import {createFakeAppState} from '../fakes/appState.fake';
import {createFakeConnectivity} from '../fakes/connectivity.fake';
import {createFakeLogger} from '../fakes/logger.fake';
import {createMemoryPhotoAdapters} from '../fakes/memoryPhotoAdapters.fake';
import {createFakeStorage} from '../fakes/storage.fake';
import {createFakeTokenStorage} from '../fakes/tokenStorage.fake';

/**
 * The app without its screens, on in-memory adapters. It runs in Jest and in plain Node.
 *
 * @param {{httpTransport: Function, createWebSocket: Function, apiUrl: string, getCurrentTime?: () => number}} options
 */
export function createTestDevice({httpTransport, createWebSocket, apiUrl, getCurrentTime}) {
  const storage = createFakeStorage();
  const platform = {
    ...createMemoryPhotoAdapters({httpTransport}),
    appState: createFakeAppState(),
    billing: createFakeBilling(),
    connectivity: createFakeConnectivity(),
    createStorage: storage.createStorage,
    createWebSocket,
    httpTransport,
    listDatabaseNames: storage.listDatabaseNames,
    logger: createFakeLogger(),
    share: {deleteSharedFiles: async () => {}},
    tokenStorage: createFakeTokenStorage(),
  };
  const createManager = () => createSessionManager({platform, config: {apiUrl}, getCurrentTime});
  let sessionManager = createManager();

  return {
    platform,
    storage,
    get sessionManager() {
      return sessionManager;
    },
    get account() {
      return sessionManager.getSession().account;
    },
    get store() {
      return this.account.store;
    },

    /** Drops everything that is held in memory, and launches from what is stored. */
    async restartApp() {
      await sessionManager.dispose();
      sessionManager = createManager();
      await sessionManager.restoreSession();
    },

    /** Writes a JPEG to the account's directory, and returns an entry for `addedPhotos`. */
    createPhotoFile() {
      return platform.photoFiles.addSamplePhoto(this.store.getUser().accountId, createId());
    },
  };
}
