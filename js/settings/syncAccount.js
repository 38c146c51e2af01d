/**
 * Runs a sync cycle, then attempts the pending photo uploads.
 *
 * @param {import('../auth/startAccount').Account} account
 * @returns {Promise<boolean>} Whether the sync cycle succeeded. A failed upload stays in the unsynced count.
 */
export async function syncAccount({syncEngine, photoUploader}) {
  const hasSucceeded = await syncEngine.requestSync();
  if (hasSucceeded) {
    await photoUploader.requestUploads();
  }
  return hasSucceeded;
}
