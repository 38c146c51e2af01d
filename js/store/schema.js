// What is stored. Changing a name or the shape of a value needs a migration.

export const METADATA_KEY = 'metadata';
export const DRAFT_KEY = 'draft';
export const NOTICES_KEY = 'notices';

// Each entity has a table of the same name, by record id. These are the other tables.

/** By parent id: a ChildList. It can exist before the parent is pulled. */
export const CHILDREN_TABLE = 'children';
/** By client id: a LastSetSummary. */
export const SUMMARY_TABLE = 'summary';
/** By client id: true while the client's latest patch test is pending. */
export const PENDING_PATCH_TEST_TABLE = 'pendingPatchTest';
/** By record id: the record's PendingChanges, oldest first. */
export const CHANGE_TABLE = 'change';
/** By photo id: a PendingUpload. */
export const UPLOAD_TABLE = 'upload';
/** By photo id: true from the photo's upload until a pull returns it. */
export const UNPULLED_PHOTO_TABLE = 'unpulledPhoto';
/** By record id: a tombstone of the current pull. */
export const TOMBSTONE_TABLE = 'tombstone';

/**
 * What is read at launch and stays in memory. None of it grows with the number of sets. A page must fit Android's limit
 * of 2 MB a value, and a record's changes can hold several maps.
 *
 * @type {import('./engine/database').Schema}
 */
export const SCHEMA = {
  valueKeys: [METADATA_KEY, DRAFT_KEY, NOTICES_KEY],
  pageSizes: {
    client: 20,
    [SUMMARY_TABLE]: 20,
    [PENDING_PATCH_TEST_TABLE]: 100,
    [CHANGE_TABLE]: 1,
    [UPLOAD_TABLE]: 20,
    [UNPULLED_PHOTO_TABLE]: 100,
    [TOMBSTONE_TABLE]: 100,
  },
};
