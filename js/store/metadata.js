import {FORMAT_VERSION} from './migrations/migrateStorage';
import {METADATA_KEY} from './schema';

const INITIAL_METADATA = {
  formatVersion: FORMAT_VERSION,
  user: null,
  cursor: null,
  // A migration sets it when an earlier release skipped records that it did not know, and still advanced its cursor.
  isFullPullDue: false,
  resendProgress: null,
  lastSyncAt: null,
  lastSequence: 0,
  preferences: {},
};

/** @param {{getValue: (key: string) => *}} source A transaction or the database. */
export function getMetadata(source) {
  return source.getValue(METADATA_KEY) ?? INITIAL_METADATA;
}

export function updateMetadata(transaction, fields) {
  transaction.setValue(METADATA_KEY, {...getMetadata(transaction), ...fields});
}

export function saveProStatus(transaction, {isPro, checkedAt}) {
  updateMetadata(transaction, {user: {...getMetadata(transaction).user, isPro, proCheckedAt: checkedAt}});
}

export function savePreference(transaction, name, value) {
  updateMetadata(transaction, {preferences: {...getMetadata(transaction).preferences, [name]: value}});
}
