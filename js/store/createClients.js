import {splitIntoBatches} from '../utilities/splitIntoBatches';
import {createRecord} from './localEdits';
import {RECORD_BATCH_SIZE} from './recordWrites';

async function createClientBatch(transaction, fieldsList, now) {
  const clients = [];
  for (const {id, ...fields} of fieldsList) {
    clients.push(await createRecord(transaction, {entity: 'client', id, fields, now}));
  }
  return clients;
}

/**
 * Creates clients in atomic batches. After a failure, the batches that were reported remain.
 *
 * @param {import('./createStore').StoreContext} context
 * @param {object[]} fieldsList An item may carry an `id`, which no record may have had before.
 * @param {(createdCount: number) => void} [onProgress]
 */
export async function createClients({database, getCurrentTime}, fieldsList, onProgress) {
  const clients = [];
  for (const batch of splitIntoBatches(fieldsList, RECORD_BATCH_SIZE)) {
    const createdClients = await database.runTransaction(transaction =>
      createClientBatch(transaction, batch, getCurrentTime()),
    );
    clients.push(...createdClients);
    onProgress?.(clients.length);
  }
  return clients;
}
