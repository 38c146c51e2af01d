import {splitIntoBatches} from '../utilities/splitIntoBatches';
import {getRow} from './indexedTable';
import {CLIENT_TABLE, formatClientTombstoneKey} from './keys';
import {createRecord} from './localEdits';
import {RECORD_BATCH_SIZE} from './recordWrites';

async function createClientBatch(transaction, fieldsList, now) {
  await transaction.load(fieldsList.filter(({id}) => id).map(({id}) => formatClientTombstoneKey(id)));
  const clients = [];
  for (const {id, ...fields} of fieldsList) {
    // A delete is final for its id, so a deleted client who is imported again needs a new one.
    const isIdAvailable =
      id && !getRow(transaction, CLIENT_TABLE, id) && !transaction.get(formatClientTombstoneKey(id));
    clients.push(await createRecord(transaction, {entity: 'client', id: isIdAvailable ? id : undefined, fields, now}));
  }
  return clients;
}

/**
 * Creates clients in atomic batches. After a failure, the batches that were reported remain.
 *
 * @param {import('./createStore').StoreContext} context
 * @param {object[]} fieldsList Each entry may carry the `id` that the client should have.
 * @param {(createdCount: number) => void} [onProgress]
 */
export async function createClients({database, getCurrentTime}, fieldsList, onProgress) {
  const clients = [];
  for (const batch of splitIntoBatches(fieldsList, RECORD_BATCH_SIZE)) {
    clients.push(
      ...(await database.runTransaction(transaction => createClientBatch(transaction, batch, getCurrentTime()))),
    );
    onProgress?.(clients.length);
  }
  return clients;
}
