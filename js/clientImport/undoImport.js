import {isEqual} from 'es-toolkit';
import {SCHEMAS} from '../api/generated/constants';

/** @typedef {import('../Types').Fields & {id: string, lashSet?: import('../Types').Fields}} ImportedClient */

function hasOnlyFields(record, importedFields, schema) {
  return Object.keys(schema.properties).every(name => isEqual(record[name] ?? null, importedFields[name] ?? null));
}

async function isUnchanged(store, {id, lashSet, ...fields}) {
  const client = store.getClient(id);
  if (!hasOnlyFields(client, fields, SCHEMAS.ClientFields) || store.getDraft()?.clientId === id) {
    return false;
  }
  const {lashSets, patchTests, formPhotos, photosBySetId} = await store.readClientRecords(id);
  const addedRecords = [
    ...patchTests,
    ...formPhotos,
    ...[...photosBySetId.values()].flat(),
    ...lashSets.slice(lashSet ? 1 : 0),
  ];
  return (
    addedRecords.length === 0 && lashSets.every(storedSet => hasOnlyFields(storedSet, lashSet, SCHEMAS.LashSetFields))
  );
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
  for (const [clientIndex, importedClient] of importedClients.entries()) {
    if (store.getClient(importedClient.id) && (await isUnchanged(store, importedClient))) {
      await store.deleteRecord('client', importedClient.id);
    }
    onProgress(clientIndex + 1);
  }
  return importedClients.filter(({id}) => store.getClient(id)).length;
}
