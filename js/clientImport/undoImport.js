import {chunk, groupBy, isEqual} from 'es-toolkit';
import {SCHEMAS} from '../api/generated/constants';
import {listIds} from '../store/records/recordReads';

/** @typedef {import('../Types').Fields & {id: string, lashSet?: import('../Types').Fields}} ImportedClient */

const BATCH_SIZE = 100;

function hasOnlyFields(record, importedFields, schema) {
  return Object.keys(schema.properties).every(name => isEqual(record[name] ?? null, importedFields[name] ?? null));
}

/** @param {import('../Types').ClientRecords} records Those of `importedClients`. */
function findUnchangedClients(store, importedClients, records) {
  const setsByClientId = groupBy(records.lashSets, lashSet => lashSet.clientId);
  const setsWithPhotos = records.lashSets.filter(lashSet => records.photosBySetId.get(lashSet.id).length > 0);
  const additions = [...records.patchTests, ...records.formPhotos, ...setsWithPhotos, store.getDraft()];
  const extendedClientIds = new Set(additions.map(addition => addition?.clientId));

  return importedClients.filter(({id, lashSet, ...fields}) => {
    const client = store.getClient(id);
    const storedSets = setsByClientId[id] ?? [];
    return (
      client &&
      hasOnlyFields(client, fields, SCHEMAS.ClientFields) &&
      !extendedClientIds.has(id) &&
      storedSets.length <= (lashSet ? 1 : 0) &&
      storedSets.every(storedSet => hasOnlyFields(storedSet, lashSet, SCHEMAS.LashSetFields))
    );
  });
}

/**
 * Deletes the imported clients that are still exactly as they were imported, with nothing added.
 *
 * @param {import('../Types').Store} store
 * @param {ImportedClient[]} importedClients
 * @param {(checkedCount: number) => void} onProgress
 * @returns {Promise<number>} The number of clients that were kept.
 */
export async function undoImport(store, importedClients, onProgress) {
  let checkedCount = 0;
  for (const batch of chunk(importedClients, BATCH_SIZE)) {
    await store.deleteSelectedClients(listIds(batch), records => listIds(findUnchangedClients(store, batch, records)));
    checkedCount += batch.length;
    onProgress(checkedCount);
  }
  return importedClients.filter(({id}) => store.getClient(id)).length;
}
