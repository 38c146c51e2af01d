import {intersection} from 'es-toolkit';
import {ApiError} from '../api/ApiError';
import {ENTITIES} from '../domain/entities';

function countLiveRecords(page) {
  return Object.values(ENTITIES)
    .flatMap(({pageProperty}) => page[pageProperty])
    .filter(record => !record.deletedAt).length;
}

/**
 * Pulls and stores every page after the store's cursor. Each page downloads while the one before it is stored. Rejects
 * with `history_lost`, like a push, rather than store a page that may be older than the records on this device.
 *
 * @param {{store: import('../Types').Store, api: import('../Types').Api}} account
 * @param {(pulledRecordCount: number) => void} onProgress
 */
export async function pullRecords({store, api}, onProgress) {
  const uploadedPhotoIds = store.getUnpulledPhotoIds();
  let pulledRecordCount = 0;

  async function requestPage(cursor) {
    const wasPro = store.getUser().isPro;
    const page = await api.pullPage(cursor);
    if (page.isHistoryLost) {
      throw new ApiError({code: 'history_lost', message: 'GET /sync: the server cannot locate the cursor'});
    }
    return {page, wasPro};
  }

  async function storePage({page, wasPro}) {
    await store.applyPulledPage(page, {wasPro});
    pulledRecordCount += countLiveRecords(page);
    onProgress(pulledRecordCount);
  }

  let pendingResponse = requestPage(store.getCursor());
  while (pendingResponse) {
    const response = await pendingResponse;
    pendingResponse = response.page.hasMore ? requestPage(response.page.cursor) : null;
    // A failed request is thrown in the next iteration, so that a cycle never ends while it is storing a page.
    await Promise.all([storePage(response), Promise.allSettled([pendingResponse])]);
  }
  // An upload returns no cursor, so only its absence from a later pull shows that a restore discarded it.
  if (intersection(uploadedPhotoIds, store.getUnpulledPhotoIds()).length > 0) {
    throw new ApiError({code: 'history_lost', message: 'GET /sync: the server lacks an uploaded photo'});
  }
}
