import {METADATA_KEY} from './keys';
import {FORMAT_VERSION} from './migrations';

const INITIAL_METADATA = {
  formatVersion: FORMAT_VERSION,
  user: null,
  cursor: null,
  lastSyncAt: null,
  lastSequence: 0,
  preferences: {},
};

/** @param {{get: (key: string) => *}} source A transaction or the cache. */
export function getMetadata(source) {
  return source.get(METADATA_KEY) ?? INITIAL_METADATA;
}

export function updateMetadata(transaction, fields) {
  transaction.set(METADATA_KEY, {...getMetadata(transaction), ...fields});
}

export function saveProStatus(transaction, {isPro, checkedAt}) {
  updateMetadata(transaction, {user: {...getMetadata(transaction).user, isPro, proCheckedAt: checkedAt}});
}

export function savePreference(transaction, name, value) {
  updateMetadata(transaction, {preferences: {...getMetadata(transaction).preferences, [name]: value}});
}
