function countLiveRecords({clients, lashSets, patchTests, photos, savedMaps}) {
  return [clients, lashSets, patchTests, photos, savedMaps].flat().filter(record => !record.deletedAt).length;
}

/**
 * Pulls and stores every page after the store's cursor.
 *
 * @param {{store: object, api: object}} account
 * @param {Set<string>} pushedRecordIds Records edited by a push since the last complete pull.
 * @param {(pulledRecordCount: number) => void} onProgress
 */
export async function pullRecords({store, api}, pushedRecordIds, onProgress) {
  let pulledRecordCount = 0;
  let page;
  do {
    const userAtRequest = store.getUser();
    page = await api.pullPage(store.getCursor());
    await store.applyPulledPage(page, {userAtRequest, pushedRecordIds});
    pulledRecordCount += countLiveRecords(page);
    onProgress(pulledRecordCount);
  } while (page.hasMore);
}
