import {createEmitter} from '../utilities/createEmitter';
import {addDraftPhoto, discardDraft, getDraft, removeDraftPhoto, saveDraftMap, saveDraftValues} from './draft';
import {openDatabase} from './engine/database';
import {createJsonStorage} from './engine/jsonStorage';
import {getMetadata, savePreference, saveProStatus, updateMetadata} from './metadata';
import {migrateStorage} from './migrations/migrateStorage';
import {dismissNotices, getNotices} from './notices';
import {applyPushResults} from './queues/pushResults';
import {completeUpload, updateUpload} from './queues/uploadQueue';
import {
  createClients,
  createRecord,
  deleteRecord,
  deleteSelectedClients,
  moveRecord,
  updateRecord,
} from './records/localEdits';
import {addPhotos} from './records/photoEdits';
import {applyPulledPage} from './records/pulledPage';
import {readRecentValues} from './records/recentValues';
import {hasStoredPhoto, readLiveRecord, readPhotos, readRecordsOfClients, readSavedMaps} from './records/recordReads';
import {enqueueRestore, readAllRecordIds, readRestoreChanges, startFullPull, uploadPhotoAgain} from './records/resend';
import {saveLashSet} from './records/saveLashSet';
import {discardPhoto} from './records/tombstones';
import {
  CHANGE_TABLE,
  CHILDREN_TABLE,
  PENDING_PATCH_TEST_TABLE,
  SCHEMA,
  SUMMARY_TABLE,
  UNPULLED_PHOTO_TABLE,
  UPLOAD_TABLE,
} from './schema';
import {createClientView} from './views/clientView';
import {createQueueView} from './views/queueView';
import {createUnsyncedView} from './views/unsyncedView';

const DATABASE_NAME_PREFIX = 'account-';

/**
 * @typedef {object} StoreContext What an operation of several transactions needs.
 * @property {import('./engine/database').Database} database
 * @property {() => number} getCurrentTime
 * @property {(photos: Array<{id: string}>) => Promise<void>} deletePhotoFiles
 */

/** @returns {import('../Types').StoreEvent} */
function createStoreEvent(writtenRows) {
  const collectIds = (...tableNames) =>
    new Set(tableNames.flatMap(tableName => Array.from(writtenRows.get(tableName)?.keys() ?? [])));
  return {
    changedClientIds: collectIds('client', SUMMARY_TABLE, PENDING_PATCH_TEST_TABLE),
    changedParentIds: collectIds(CHILDREN_TABLE),
    changedQueueIds: collectIds(CHANGE_TABLE, UPLOAD_TABLE),
    changedTableNames: new Set(writtenRows.keys()),
  };
}

/**
 * The store's public interface. A `get` function is synchronous and reads memory. All other reads and writes return a
 * promise, which rejects with a StoreError.
 */
function createStore({database, getCurrentTime, deletePhotoFiles}) {
  const {runTransaction} = database;
  const eventEmitter = createEmitter();
  const context = {database, getCurrentTime, deletePhotoFiles};
  database.subscribeToCommits(writtenRows => eventEmitter.emit(createStoreEvent(writtenRows)));

  const {listClientIdsByLastSet, ...clientView} = createClientView(database, eventEmitter.subscribe);

  /** Turns `operation(transaction, ...parameters)` into a function of `parameters` that runs in its own transaction. */
  function bindTransaction(operation) {
    return (...parameters) => runTransaction(transaction => operation(transaction, ...parameters));
  }

  function runEdit(operation, edit) {
    return runTransaction(transaction => operation(transaction, {...edit, now: getCurrentTime()}));
  }

  return {
    // The views subscribe first, so they are current when any other subscriber runs.
    ...clientView,
    ...createUnsyncedView(database, eventEmitter.subscribe),
    ...createQueueView(database),
    subscribe: eventEmitter.subscribe,
    close: database.close,

    getUser: () => getMetadata(database).user,
    saveUser: user => runTransaction(transaction => updateMetadata(transaction, {user})),
    saveProStatus: bindTransaction(saveProStatus),
    getPreference: name => getMetadata(database).preferences[name],
    savePreference: bindTransaction(savePreference),

    readRecord: bindTransaction(readLiveRecord),
    readClientRecords: clientId => runTransaction(transaction => readRecordsOfClients(transaction, [clientId])),
    readRecordsOfClients: bindTransaction(readRecordsOfClients),
    hasStoredPhoto: bindTransaction(hasStoredPhoto),
    readPhotos: bindTransaction(readPhotos),
    readSavedMaps: bindTransaction(readSavedMaps),
    readRecentValues: () => runTransaction(transaction => readRecentValues(transaction, listClientIdsByLastSet())),

    createRecord: (entity, fields) => runEdit(createRecord, {entity, fields}),
    updateRecord: (entity, id, fields, previousValues) => runEdit(updateRecord, {entity, id, fields, previousValues}),
    /** Removes a superseded value from its record, and saves `fields` if the review changes any. */
    reviewSupersededValue: (entity, id, valueId, fields = {}, previousValues) =>
      runEdit(updateRecord, {entity, id, fields, previousValues, reviewedValueIds: [valueId]}),
    moveRecord: (entity, id, clientId) => runEdit(moveRecord, {entity, id, clientId}),
    addPhotos: (entity, parentId, photoFiles) => runEdit(addPhotos, {entity, parentId, photoFiles}),
    deleteRecord: (entity, id) => runEdit(deleteRecord, {entity, id, deletePhotoFiles}),
    deleteSelectedClients: (clientIds, selectIds) =>
      runEdit(deleteSelectedClients, {clientIds, selectIds, deletePhotoFiles}),
    createClients: (fieldsList, onProgress) => createClients(context, fieldsList, onProgress),
    /** @param {import('./records/saveLashSet').LashSetEdit} edit */
    saveLashSet: edit => runEdit(saveLashSet, edit),

    getDraft: () => getDraft(database),
    saveDraftValues: bindTransaction(saveDraftValues),
    saveDraftMap: bindTransaction(saveDraftMap),
    addDraftPhoto: bindTransaction(addDraftPhoto),
    removeDraftPhoto: photoId => removeDraftPhoto(context, photoId),
    discardDraft: () => runTransaction(transaction => discardDraft(transaction, deletePhotoFiles)),

    getNotices: () => getNotices(database),
    dismissNotices: bindTransaction(dismissNotices),

    completeUpload: bindTransaction(completeUpload),
    updateUpload: bindTransaction(updateUpload),
    discardPhoto: (entity, photoId) => discardPhoto(context, entity, photoId),

    getCursor: () => getMetadata(database).cursor,
    getLastSyncAt: () => getMetadata(database).lastSyncAt,
    getLastSequence: () => getMetadata(database).lastSequence,
    applyPushResults: (sentChanges, response) => applyPushResults(context, sentChanges, response),
    applyPulledPage: (page, pullState) => applyPulledPage(context, page, pullState),
    getUnpulledPhotoIds: () => database.getTable(UNPULLED_PHOTO_TABLE).listIds(),
    isFullPullDue: () => getMetadata(database).isFullPullDue,
    startFullPull: () => runTransaction(transaction => startFullPull(transaction, database)),

    readAllRecordIds: () =>
      runTransaction(transaction => readAllRecordIds(transaction, database.getTable('client').listIds())),
    getResendProgress: () => getMetadata(database).resendProgress,
    saveResendProgress: resendProgress => runTransaction(transaction => updateMetadata(transaction, {resendProgress})),
    readRestoreChanges: bindTransaction(readRestoreChanges),
    enqueueRestore: bindTransaction(enqueueRestore),
    uploadPhotoAgain: bindTransaction(uploadPhotoAgain),
  };
}

function openStorage(platform, accountId) {
  return platform.createStorage(DATABASE_NAME_PREFIX + accountId);
}

/**
 * Opens an account's store. Its user is null when this device holds no data for the account.
 *
 * @param {{platform: import('../Types').Platform, accountId: string, getCurrentTime: () => number}} options
 */
export async function openStore({platform, accountId, getCurrentTime}) {
  const jsonStorage = createJsonStorage(openStorage(platform, accountId), platform.logger);
  await migrateStorage(jsonStorage);
  const database = await openDatabase(jsonStorage, SCHEMA);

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

/** @returns {Promise<string[]>} The accounts that have a store on this device, or had one that was deleted. */
export async function listStoreAccountIds(platform) {
  const databaseNames = (await platform.listDatabaseNames()).filter(name => name.startsWith(DATABASE_NAME_PREFIX));
  return databaseNames.map(name => name.slice(DATABASE_NAME_PREFIX.length));
}
