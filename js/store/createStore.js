import {createEmitter} from '../utilities/createEmitter';
import {applyPushResults} from './changeQueue';
import {createClientView} from './clientView';
import {createClients} from './createClients';
import {
  addDraftPhoto,
  discardDraft,
  getDraft,
  hasDraftFor,
  removeDraftPhoto,
  saveDraftMap,
  saveDraftValues,
} from './draft';
import {createRecord, deleteRecord, updateRecord} from './localEdits';
import {getMetadata, savePreference, saveProStatus, updateMetadata} from './metadata';
import {applyPulledPage} from './pulledPage';
import {createQueueView} from './queueView';
import {createRecentRecordsView} from './recentRecordsView';
import {readRecentValues} from './recentValues';
import {readClientRecords, readLiveRecord, readSavedMaps, readSetPhotos} from './recordReads';
import {saveLashSet} from './saveLashSet';
import {createStoreEvent} from './storeEvent';
import {applyTombstones} from './tombstones';
import {createUnsyncedView} from './unsyncedView';
import {completeUpload, updateUpload} from './uploadQueue';

/** @typedef {ReturnType<typeof createStore>} Store */

/**
 * @typedef {object} StoreContext What an operation of several transactions needs.
 * @property {import('./database').Database} database
 * @property {() => number} getCurrentTime
 * @property {(photos: object[]) => Promise<void>} deletePhotoFiles
 * @property {(work: import('./tombstones').DiscardedWork) => void} reportDiscardedWork
 */

/**
 * Builds the store's public interface. A `get` function is synchronous and reads memory. All other reads and writes
 * return a promise, which rejects with a StoreError.
 */
export function createStore({database, getCurrentTime, deletePhotoFiles}) {
  const {cache, runTransaction} = database;
  const eventEmitter = createEmitter();
  const discardedWorkEmitter = createEmitter();
  const context = {database, getCurrentTime, deletePhotoFiles, reportDiscardedWork: discardedWorkEmitter.emit};
  database.subscribeToCommits(writes => eventEmitter.emit(createStoreEvent(writes)));

  /** Turns `operation(transaction, ...parameters)` into a function of `parameters` that runs in its own transaction. */
  function bindTransaction(operation) {
    return (...parameters) => runTransaction(transaction => operation(transaction, ...parameters));
  }

  function runEdit(operation, edit) {
    return runTransaction(transaction => operation(transaction, {...edit, now: getCurrentTime()}));
  }

  async function deleteRecordAndDraft(transaction, edit) {
    await deleteRecord(transaction, edit);
    if (hasDraftFor(transaction, edit.id)) {
      await discardDraft(transaction, deletePhotoFiles);
    }
  }

  return {
    // The views subscribe first, so they are current when any other subscriber runs.
    ...createClientView(cache, eventEmitter.subscribe),
    ...createUnsyncedView(cache, eventEmitter.subscribe),
    ...createRecentRecordsView(runTransaction, eventEmitter.subscribe),
    ...createQueueView(cache),
    subscribe: eventEmitter.subscribe,
    subscribeToDiscardedWork: discardedWorkEmitter.subscribe,
    close: database.close,

    getUser: () => getMetadata(cache).user,
    saveUser: user => runTransaction(transaction => updateMetadata(transaction, {user})),
    saveProStatus: bindTransaction(saveProStatus),
    getPreference: name => getMetadata(cache).preferences[name],
    savePreference: bindTransaction(savePreference),

    readRecord: bindTransaction(readLiveRecord),
    readClientRecords: bindTransaction(readClientRecords),
    readSetPhotos: bindTransaction(readSetPhotos),
    readSavedMaps: bindTransaction(readSavedMaps),
    readRecentValues: bindTransaction(readRecentValues),

    createRecord: (entity, fields) => runEdit(createRecord, {entity, fields}),
    updateRecord: (entity, id, fields) => runEdit(updateRecord, {entity, id, fields}),
    deleteRecord: (entity, id) => runEdit(deleteRecordAndDraft, {entity, id}),
    createClients: (fieldsList, onProgress) => createClients(context, fieldsList, onProgress),
    /** @param {import('./saveLashSet').LashSetEdit} edit */
    saveLashSet: edit => runEdit(saveLashSet, edit),

    getDraft: () => getDraft(cache),
    saveDraftValues: bindTransaction(saveDraftValues),
    saveDraftMap: bindTransaction(saveDraftMap),
    addDraftPhoto: bindTransaction(addDraftPhoto),
    removeDraftPhoto: photoId => removeDraftPhoto(context, photoId),
    discardDraft: () => runTransaction(transaction => discardDraft(transaction, deletePhotoFiles)),

    completeUpload: bindTransaction(completeUpload),
    updateUpload: bindTransaction(updateUpload),
    /** Removes a photo that the server reports as deleted, with its file. */
    discardUpload: photoId =>
      applyTombstones(context, 'photo', [{id: photoId, deletedAt: new Date(getCurrentTime()).toISOString()}]),

    getCursor: () => getMetadata(cache).cursor,
    getLastSyncAt: () => getMetadata(cache).lastSyncAt,
    getLastSequence: () => getMetadata(cache).lastSequence,
    applyPushResults: bindTransaction(applyPushResults),
    applyPulledPage: (page, pullState) => applyPulledPage(context, page, pullState),
  };
}
