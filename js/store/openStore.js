import {createStore} from './createStore';
import {createDatabase} from './database';
import {loadTable} from './indexedTable';
import {createJsonStorage} from './jsonStorage';
import {
  CHANGE_TABLE,
  CLIENT_TABLE,
  DRAFT_KEY,
  formatSummaryKey,
  INDEXED_TABLES,
  METADATA_KEY,
  UPLOAD_TABLE,
} from './keys';
import {migrateStorage} from './migrations';

function openStorage(platform, accountId) {
  return platform.createStorage(`account-${accountId}`);
}

/** Reads what the client list and sync need. None of it grows with the number of sets. */
async function loadLaunchKeys(transaction) {
  await transaction.load([METADATA_KEY, DRAFT_KEY, ...INDEXED_TABLES.map(table => table.indexKey)]);
  const clientIds = await loadTable(transaction, CLIENT_TABLE);
  await transaction.load(clientIds.map(formatSummaryKey));
  await loadTable(transaction, CHANGE_TABLE);
  await loadTable(transaction, UPLOAD_TABLE);
}

/**
 * Opens an account's store. Its user is null when this device holds no data for the account.
 *
 * @param {{platform: object, accountId: string, getCurrentTime: () => number}} options
 * @returns {Promise<import('./createStore').Store>}
 */
export async function openStore({platform, accountId, getCurrentTime}) {
  const jsonStorage = createJsonStorage(openStorage(platform, accountId));
  await migrateStorage(jsonStorage);
  const database = createDatabase(jsonStorage);
  await database.runTransaction(loadLaunchKeys);

  async function deletePhotoFiles(photos) {
    if (photos.length > 0) {
      await platform.photoFiles.deletePhotoFiles(accountId, photos);
    }
  }

  return createStore({database, getCurrentTime, deletePhotoFiles});
}

/** Deletes every key of an account. Its store must be closed. */
export function deleteStore(platform, accountId) {
  return openStorage(platform, accountId).clear();
}
