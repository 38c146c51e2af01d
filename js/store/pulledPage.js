import {splitIntoBatches} from '../utilities/splitIntoBatches';
import {getRecordChanges} from './changeQueue';
import {isTableEmpty, removeRow} from './indexedTable';
import {CHANGE_TABLE, formatKey, formatSummaryKey, UPLOAD_TABLE} from './keys';
import {getMetadata, updateMetadata} from './metadata';
import {addRecentValues} from './recentValues';
import {putRecords, RECORD_BATCH_SIZE} from './recordWrites';
import {applyTombstones} from './tombstones';

const PAGE_PROPERTY_BY_ENTITY = {
  client: 'clients',
  lashSet: 'lashSets',
  patchTest: 'patchTests',
  photo: 'photos',
  savedMap: 'savedMaps',
};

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

function applyQueuedChanges(transaction, serverRecords) {
  // The queue is empty during a first sync, where a lookup for each record is a measurable cost.
  if (isTableEmpty(transaction, CHANGE_TABLE)) {
    return serverRecords;
  }
  return serverRecords.map(record => getRecordChanges(transaction, record.id).reduce(applyQueuedChange, record));
}

/** A pulled photo is uploaded, even if the response to its upload was lost. Its file name exists only locally. */
async function storePulledPhotos(transaction, photos) {
  await transaction.load(photos.map(photo => formatKey('photo', photo.id)));
  const uploadedPhotos = photos.map(photo => ({
    ...photo,
    uploadState: 'uploaded',
    fileName: transaction.get(formatKey('photo', photo.id))?.fileName,
  }));
  await putRecords(transaction, 'photo', uploadedPhotos);
  photos.forEach(photo => removeRow(transaction, UPLOAD_TABLE, photo.id));
}

async function storePulledRecords(transaction, entity, serverRecords) {
  const records = applyQueuedChanges(transaction, serverRecords);
  if (entity === 'photo') {
    await storePulledPhotos(transaction, records);
    return;
  }
  await putRecords(transaction, entity, records);
  if (entity === 'client') {
    // The sets may have arrived before the last launch, which cached only the summaries of known clients.
    await transaction.load(records.map(client => formatSummaryKey(client.id)));
  } else if (entity === 'lashSet') {
    await addRecentValues(transaction, records);
  }
}

/**
 * Stores one page of `GET /sync`. The cursor is written last, so an interrupted page is pulled again.
 *
 * @param {import('./createStore').StoreContext} context
 * @param {object} page
 * @param {object} pullState
 * @param {boolean} pullState.wasPro The cached status when the page was requested. If a purchase has changed it since,
 *   the page's user is out of date and is ignored.
 */
export async function applyPulledPage(context, page, {wasPro}) {
  const {database, getCurrentTime} = context;
  for (const [entity, property] of Object.entries(PAGE_PROPERTY_BY_ENTITY)) {
    const liveRecords = page[property].filter(record => !record.deletedAt);
    for (const batch of splitIntoBatches(liveRecords, RECORD_BATCH_SIZE)) {
      await database.runTransaction(transaction => storePulledRecords(transaction, entity, batch));
    }
    const tombstones = page[property].filter(record => record.deletedAt);
    await applyTombstones(context, entity, tombstones);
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
