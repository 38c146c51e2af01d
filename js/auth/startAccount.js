import {createPurchaseRecovery} from '../billing/purchaseRecovery';
import {createPhotoCache} from '../sync/photoCache';
import {createPhotoImporter} from '../sync/photoImporter';
import {createPhotoUploader} from '../sync/photoUploader';
import {createSyncEngine} from '../sync/syncEngine';

/**
 * @typedef {object} Account The services of the signed-in account.
 * @property {import('../Types').Store} store
 * @property {import('../Types').Api} api
 * @property {ReturnType<typeof createSyncEngine>} syncEngine
 * @property {ReturnType<typeof createPhotoImporter>} photoImporter
 * @property {ReturnType<typeof createPhotoUploader>} photoUploader
 * @property {ReturnType<typeof createPhotoCache>} photoCache
 * @property {ReturnType<typeof createPurchaseRecovery>} purchaseRecovery
 * @property {() => Promise<void>} stop Resolves when nothing can write to the store any more.
 */

/** @returns {Account} */
export function startAccount({store, api, platform, config}) {
  const syncEngine = createSyncEngine({store, api, platform, config});
  const photoImporter = createPhotoImporter({store, platform});
  const photoUploader = createPhotoUploader({store, api, platform, config, onUploadingChange: syncEngine.setUploading});
  const photoCache = createPhotoCache({store, api, platform, config});
  const purchaseRecovery = createPurchaseRecovery({store, api, platform});
  const services = [syncEngine, photoUploader, photoCache, purchaseRecovery];
  services.forEach(service => service.start());
  photoImporter.resumeImports().catch(error => platform.logger.logError('resume photo import', error));

  function stop() {
    services.forEach(service => service.stop());
    api.close();
    return store.close();
  }

  return {store, api, syncEngine, photoImporter, photoUploader, photoCache, purchaseRecovery, stop};
}
