// The store holds one draft. Only these functions change it. An ended draft is stored as null, because removing its key
// would cost every save a second write.
import {createId} from '../utilities/createId';
import {requireLiveRecord} from './records/recordReads';
import {DRAFT_KEY} from './schema';
import {StoreError} from './StoreError';

/**
 * @param {{getValue: (key: string) => *}} source A transaction or the database.
 * @returns {import('../Types').Draft|null}
 */
export function getDraft(source) {
  return source.getValue(DRAFT_KEY) ?? null;
}

function requireDraft(transaction) {
  const draft = getDraft(transaction);
  if (!draft) {
    throw new StoreError('record_not_found', 'the draft is absent');
  }
  return draft;
}

/** Whether the draft belongs to the client or the set with `recordId`. */
export function hasDraftFor(source, recordId) {
  const draft = getDraft(source);
  return draft?.clientId === recordId || draft?.lashSetId === recordId;
}

/** Starts the draft, or replaces all of it but its id and its photos. */
export async function saveDraftValues(transaction, {clientId, lashSetId, repeatSetId, formValues, previousValues}) {
  const owner = await requireLiveRecord(transaction, lashSetId ? 'lashSet' : 'client', lashSetId ?? clientId);
  const {id = createId(), addedPhotos = [], removedPhotoIds = []} = getDraft(transaction) ?? {};
  const draft = {
    id,
    clientId: owner.clientId ?? clientId,
    lashSetId,
    repeatSetId,
    formValues,
    previousValues,
    addedPhotos,
    removedPhotoIds,
  };
  transaction.setValue(DRAFT_KEY, draft);
  return draft;
}

/** @param {string} [mapName] The name of the preset or saved map that `map` started from. */
export function saveDraftMap(transaction, map, mapName) {
  const draft = requireDraft(transaction);
  transaction.setValue(DRAFT_KEY, {...draft, formValues: {...draft.formValues, map}, mapName});
}

/** @returns {boolean} False, and adds nothing, when the draft with `draftId` has been saved or discarded. */
export function addDraftPhoto(transaction, draftId, photo) {
  const draft = getDraft(transaction);
  if (!draft || draft.id !== draftId) {
    return false;
  }
  transaction.setValue(DRAFT_KEY, {...draft, addedPhotos: [...draft.addedPhotos, photo]});
  return true;
}

/** An added photo is deleted at once, and a saved one when the set is saved. */
export async function removeDraftPhoto({database, deletePhotoFiles}, photoId) {
  const droppedPhotos = await database.runTransaction(transaction => {
    const draft = requireDraft(transaction);
    const addedPhotos = draft.addedPhotos.filter(photo => photo.id !== photoId);
    const isSaved = addedPhotos.length === draft.addedPhotos.length;
    const removedPhotoIds = isSaved ? [...draft.removedPhotoIds, photoId] : draft.removedPhotoIds;
    transaction.setValue(DRAFT_KEY, {...draft, addedPhotos, removedPhotoIds});
    return isSaved ? [] : [{id: photoId}];
  });
  await deletePhotoFiles(droppedPhotos);
}

/** The draft of a set that moves to another client moves with it. */
export function followMovedSet(transaction, lashSetId, clientId) {
  const draft = getDraft(transaction);
  if (draft?.lashSetId === lashSetId) {
    transaction.setValue(DRAFT_KEY, {...draft, clientId});
  }
}

/** Ends the draft of the set that `transaction` saves. The draft of another set is still unsaved work. */
export function completeDraft(transaction, {clientId, lashSetId}) {
  const draft = getDraft(transaction);
  if (draft && (lashSetId ? draft.lashSetId === lashSetId : !draft.lashSetId && draft.clientId === clientId)) {
    transaction.setValue(DRAFT_KEY, null);
  }
}

/** Files go first, because after an interruption only the draft names them. */
export async function discardDraft(transaction, deletePhotoFiles) {
  await deletePhotoFiles(getDraft(transaction)?.addedPhotos ?? []);
  transaction.setValue(DRAFT_KEY, null);
}
