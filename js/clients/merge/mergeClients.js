import {mergeFields} from './mergeFields';

/**
 * Copies the fields of the client `sourceId` to the client `targetId`, moves its history there, and archives it. It is
 * not deleted, so that work that another device still adds to it is kept.
 *
 * Each step is a complete edit, and the allergies go first. After an interruption the source is still in the list, and
 * merging again does what remains.
 *
 * @param {import('../../Types').Store} store
 * @param {{sourceId: string, targetId: string}} clientIds
 */
export async function mergeClients(store, {sourceId, targetId}) {
  await store.updateRecord('client', targetId, mergeFields(store.getClient(targetId), store.getClient(sourceId)));
  const {patchTests, lashSets, formPhotos} = await store.readClientRecords(sourceId);
  for (const [entity, records] of Object.entries({patchTest: patchTests, lashSet: lashSets, formPhoto: formPhotos})) {
    for (const {id} of records) {
      await store.moveRecord(entity, id, targetId);
    }
  }
  await store.updateRecord('client', sourceId, {isArchived: true});
}
