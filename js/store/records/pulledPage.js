import {partition} from 'es-toolkit';
import {ENTITIES, ENTITY_NAMES} from '../../domain/entities';
import {getMetadata, updateMetadata} from '../metadata';
import {getRecordChanges} from '../queues/changeQueue';
import {UPLOAD_TABLE} from '../schema';
import {listIds} from './recordReads';
import {putRecords} from './recordWrites';
import {applyTombstones} from './tombstones';

function applyQueuedChange(record, {op, payload}) {
  if (op === 'delete') {
    return {...record, deletedAt: payload.updatedAt};
  }
  return {
    ...record,
    ...payload,
    updatedAt: payload.updatedAt > record.updatedAt ? payload.updatedAt : record.updatedAt,
    hasLocalEdit: true,
  };
}

/** A pulled photo is uploaded, even if the response to its upload was lost. Its file name exists only locally. */
async function storePulledPhotos(transaction, photos) {
  const storedPhotos = await transaction.readRows('photo', listIds(photos));
  const uploadedPhotos = photos.map((photo, index) => ({
    ...photo,
    uploadState: 'uploaded',
    fileName: storedPhotos[index]?.fileName,
  }));
  await putRecords(transaction, 'photo', uploadedPhotos);
  photos.forEach(photo => transaction.removeRow(UPLOAD_TABLE, photo.id));
}

function storePulledRecords(transaction, entity, serverRecords) {
  const records = serverRecords.map(record =>
    getRecordChanges(transaction, record.id).reduce(applyQueuedChange, record),
  );
  return entity === 'photo' ? storePulledPhotos(transaction, records) : putRecords(transaction, entity, records);
}

/**
 * Stores one page of `GET /sync`. The cursor is written last, so an interrupted page is pulled again.
 *
 * @param {import('../openStore').StoreContext} context
 * @param {import('../../Types').Schemas['PullResponse']} page
 * @param {{wasPro: boolean}} pullState The cached status when the page was requested. If a purchase has changed it
 *   since, the page's user is out of date and is ignored.
 */
export async function applyPulledPage(context, page, {wasPro}) {
  const {database, getCurrentTime} = context;
  for (const entity of ENTITY_NAMES) {
    const [tombstones, liveRecords] = partition(page[ENTITIES[entity].pageProperty], record => record.deletedAt);
    await database.runBatches(liveRecords, (transaction, batch) => storePulledRecords(transaction, entity, batch));
    if (tombstones.length > 0) {
      await applyTombstones(context, entity, tombstones);
    }
  }
  await database.runTransaction(transaction => {
    const {user, lastSyncAt} = getMetadata(transaction);
    updateMetadata(transaction, {
      cursor: page.cursor,
      user: user.isPro === wasPro ? page.user : user,
      lastSyncAt: page.hasMore ? lastSyncAt : new Date(getCurrentTime()).toISOString(),
    });
  });
}
