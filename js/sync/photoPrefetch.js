import dayjs from 'dayjs';

const MAX_SET_AGE_DAYS = 60;
// With about 600 KB a photo, the prefetched files fill half of the cache and so never evict each other.
const MAX_PHOTO_COUNT = 400;

/**
 * Downloads the photos of each recent client's last set, so that they open offline.
 *
 * @param {import('../store/createStore').Store} store
 * @param {(photo: object) => Promise<unknown>} loadPhoto
 */
export function createPhotoPrefetcher(store, loadPhoto) {
  const photoCountsByPrefetchedSetId = new Map();

  function listRecentSetIds() {
    const earliestDate = dayjs().subtract(MAX_SET_AGE_DAYS, 'day').format('YYYY-MM-DD');
    const summaries = store
      .getClients()
      .map(client => store.getLastSetSummary(client.id))
      .filter(summary => summary && summary.lastSetAt >= earliestDate);
    return summaries.sort((left, right) => (left.lastSetAt < right.lastSetAt ? 1 : -1)).map(({lashSetId}) => lashSetId);
  }

  /** @returns {Promise<boolean>} False when the server refused a photo. Rejects when it did not respond. */
  async function prefetchSet(lashSetId) {
    const photos = await store.readSetPhotos(lashSetId);
    // Recorded before the downloads, so that a photo pulled meanwhile invalidates it.
    photoCountsByPrefetchedSetId.set(lashSetId, photos.length);
    try {
      for (const photo of photos.filter(({uploadState}) => uploadState === 'uploaded')) {
        await loadPhoto(photo);
      }
      return true;
    } catch (error) {
      invalidateSet(lashSetId);
      if (!error.status) {
        throw error;
      }
      return false;
    }
  }

  /** @returns {Promise<boolean>} Whether every photo is stored. */
  async function prefetchPhotos() {
    let isComplete = true;
    let photoCount = 0;
    for (const lashSetId of listRecentSetIds()) {
      if (photoCount < MAX_PHOTO_COUNT && !photoCountsByPrefetchedSetId.has(lashSetId)) {
        isComplete = (await prefetchSet(lashSetId)) && isComplete;
      }
      photoCount += photoCountsByPrefetchedSetId.get(lashSetId) ?? 0;
    }
    return isComplete;
  }

  function invalidateSet(lashSetId) {
    photoCountsByPrefetchedSetId.delete(lashSetId);
  }

  return {prefetchPhotos, invalidateSet};
}
