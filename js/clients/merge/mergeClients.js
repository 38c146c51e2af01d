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
  // The moves are requested together, so that an open screen reads the history again once, and not after each.
  const moves = Object.entries({patchTest: patchTests, lashSet: lashSets, formPhoto: formPhotos}).flatMap(
    ([entity, records]) => records.map(({id}) => store.moveRecord(entity, id, targetId)),
  );
  await Promise.all(moves);
  await store.updateRecord('client', sourceId, {isArchived: true});
}
