import {DRAFT_KEY, formatKey} from './keys';
import {requireLiveRecord} from './recordReads';

/**
 * @typedef {object} Draft The unsaved state of the Set editor, which adds properties of its own.
 * @property {string} clientId
 * @property {string|null} lashSetId
 * @property {Array<{id: string, fileName: string, width: number, height: number}>} addedPhotos
 * @property {string[]} removedPhotoIds
 */

/**
 * @param {{get: (key: string) => *}} source A transaction or the cache.
 * @returns {Draft|null}
 */
export function getDraft(source) {
  return source.get(DRAFT_KEY) ?? null;
}

/** Whether the draft belongs to the client or the set with `recordId`. */
export function hasDraftFor(source, recordId) {
  const draft = getDraft(source);
  return draft?.clientId === recordId || draft?.lashSetId === recordId;
}

/** @param {(previousDraft: Draft|null) => Draft|null} getNextDraft */
export async function updateDraft(transaction, getNextDraft) {
  const draft = getNextDraft(getDraft(transaction));
  if (draft) {
    await requireLiveRecord(transaction, 'client', draft.clientId);
    if (draft.lashSetId) {
      await requireLiveRecord(transaction, 'lashSet', draft.lashSetId);
    }
    transaction.set(DRAFT_KEY, draft);
  } else {
    transaction.remove(DRAFT_KEY);
  }
  return draft;
}

/** Files go first, because after an interruption only the draft names them. A saved photo keeps its file. */
export async function discardDraft(transaction, deletePhotoFiles) {
  const addedPhotos = getDraft(transaction)?.addedPhotos ?? [];
  await transaction.load(addedPhotos.map(photo => formatKey('photo', photo.id)));
  await deletePhotoFiles(addedPhotos.filter(photo => !transaction.get(formatKey('photo', photo.id))));
  transaction.remove(DRAFT_KEY);
}
