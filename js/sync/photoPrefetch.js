import dayjs from 'dayjs';
import {compareStrings} from '../domain/ordering';

const MAX_SET_AGE_DAYS = 60;
// With about 600 KB a photo, the prefetched files fill half of the cache and so never evict each other.
const MAX_PHOTO_COUNT = 400;

/**
 * Downloads the photos of each recent client's last set, so that they open offline. Its first run covers every client,
 * and a later run only those that changed.
 *
 * @param {import('../Types').Store} store
 * @param {(photo: import('../Types').Photo) => Promise<unknown>} loadPhoto
 */
export function createPhotoPrefetcher(store, loadPhoto) {
  const queuedClientIds = new Set(store.getClients().map(client => client.id));
  const queuedPhotoIds = new Set();
  const clientIdsBySetId = new Map();

  /** @param {import('../Types').StoreEvent} event */
  function enqueueChangedClients({changedClientIds, changedParentIds}) {
    changedClientIds.forEach(clientId => queuedClientIds.add(clientId));
    changedParentIds.forEach(parentId => {
      if (clientIdsBySetId.has(parentId)) {
        queuedClientIds.add(clientIdsBySetId.get(parentId));
      }
    });
  }

  /** @returns {Array<{clientId: string, summary: import('../Types').LastSetSummary}>} Newest set first. */
  function dequeueRecentClients() {
    const earliestDate = dayjs().subtract(MAX_SET_AGE_DAYS, 'day').format('YYYY-MM-DD');
    const clients = [...queuedClientIds].map(clientId => ({clientId, summary: store.getLastSetSummary(clientId)}));
    queuedClientIds.clear();
    return clients
      .filter(({summary}) => summary && summary.lastSetAt >= earliestDate)
      .sort((left, right) => compareStrings(right.summary.lastSetAt, left.summary.lastSetAt));
  }

  async function enqueueLastSetPhotos() {
    let photoCount = 0;
    for (const {clientId, summary} of dequeueRecentClients()) {
      clientIdsBySetId.set(summary.lashSetId, clientId);
      if (photoCount < MAX_PHOTO_COUNT) {
        const photos = await store.readPhotos('photo', summary.lashSetId);
        photos.forEach(photo => queuedPhotoIds.add(photo.id));
        photoCount += photos.length;
      }
    }
  }

  /** A photo that the server refuses stays queued. Rejects when the server does not respond or is busy. */
  async function prefetchPhoto(photoId) {
    const photo = await store.readRecord('photo', photoId);
    try {
      if (photo?.uploadState === 'uploaded') {
        await loadPhoto(photo);
      }
      queuedPhotoIds.delete(photoId);
    } catch (error) {
      if (!error.status || error.status === 429) {
        throw error;
      }
    }
  }

  /** @returns {Promise<boolean>} Whether every photo is stored. */
  async function prefetchPhotos() {
    await enqueueLastSetPhotos();
    for (const photoId of queuedPhotoIds) {
      await prefetchPhoto(photoId);
    }
    return queuedPhotoIds.size === 0;
  }

  return {enqueueChangedClients, prefetchPhotos};
}
