import {partition} from 'es-toolkit';
import {ENTITIES, ENTITY_NAMES} from '../../domain/entities';
import {createBatchSteps} from '../engine/database';
import {getMetadata, updateMetadata} from '../metadata';
import {getRecordChanges, updateMoveSource} from '../queues/changeQueue';
import {TOMBSTONE_TABLE, UNPULLED_PHOTO_TABLE, UPLOAD_TABLE} from '../schema';
import {applyChange} from './applyChange';
import {putRecords} from './recordWrites';
import {applyTombstones} from './tombstones';

/** A pulled photo is uploaded, even if the response to its upload was lost. */
async function storePulledPhotos(transaction, entity, photos) {
  const uploadedPhotos = photos.map(photo => ({...photo, uploadState: 'uploaded'}));
  await putRecords(transaction, entity, uploadedPhotos);
  for (const {id} of photos) {
    transaction.removeRow(UPLOAD_TABLE, id);
    transaction.removeRow(UNPULLED_PHOTO_TABLE, id);
  }
}

function storePulledRecords(transaction, entity, pulledRecords) {
  const [tombstones, liveRecords] = partition(pulledRecords, record => record.deletedAt);
  tombstones.forEach(({id, deletedAt}) => transaction.setRow(TOMBSTONE_TABLE, id, {entity, id, deletedAt}));
  liveRecords.forEach(record => updateMoveSource(transaction, record));
  const records = liveRecords.map(record => getRecordChanges(transaction, record.id).reduce(applyChange, record));
  return (ENTITIES[entity].isPhoto ? storePulledPhotos : putRecords)(transaction, entity, records);
}

/** Tombstones wait for the last page, because a later page may show that a child was moved to another client first. */
async function applyStoredTombstones(context) {
  for (const entity of ENTITY_NAMES) {
    const tombstones = context.database.getTable(TOMBSTONE_TABLE).listRows();
    await applyTombstones(
      context,
      entity,
      tombstones.filter(tombstone => tombstone.entity === entity),
    );
  }
}

/**
 * Stores one page of `GET /sync`. The cursor is written after its records, so an interrupted page is pulled again.
 *
 * @param {import('../openStore').StoreContext} context
 * @param {import('../../Types').Schemas['PullResponse']} page
 * @param {{wasPro: boolean}} pullState The cached status when the page was requested. If a purchase has changed it
 *   since, the page's user is out of date and is ignored.
 */
export async function applyPulledPage(context, page, {wasPro}) {
  function storeCursor(transaction) {
    const {user, lastSyncAt} = getMetadata(transaction);
    updateMetadata(transaction, {
      cursor: page.cursor,
      user: user.isPro === wasPro ? page.user : user,
      lastSyncAt: page.hasMore ? lastSyncAt : new Date(context.getCurrentTime()).toISOString(),
    });
  }

  const recordSteps = ENTITY_NAMES.flatMap(entity =>
    createBatchSteps(page[ENTITIES[entity].pageProperty] ?? [], (transaction, batch) =>
      storePulledRecords(transaction, entity, batch),
    ),
  );
  await context.database.runSteps([...recordSteps, storeCursor]);
  if (!page.hasMore) {
    await applyStoredTombstones(context);
  }
}
