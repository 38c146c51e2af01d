// What is stored. Changing a name or the shape of a value needs a migration.

export const METADATA_KEY = 'metadata';
export const DRAFT_KEY = 'draft';

// Each entity has a table of the same name, by record id. These are the other tables.

/** By parent id: a ChildList. It can exist before the parent is pulled. */
export const CHILDREN_TABLE = 'children';
/** By client id: a LastSetSummary. */
export const SUMMARY_TABLE = 'summary';
/** By record id: the record's PendingChanges, oldest first. */
export const CHANGE_TABLE = 'change';
/** By photo id: a PendingUpload. */
export const UPLOAD_TABLE = 'upload';

/**
 * What is read at launch and stays in memory. None of it grows with the number of sets. A page must fit Android's limit
 * of 2 MB a value, and a record's changes can hold several maps.
 *
 * @type {import('./engine/database').Schema}
 */
export const SCHEMA = {
  valueKeys: [METADATA_KEY, DRAFT_KEY],
  pageSizes: {client: 20, [SUMMARY_TABLE]: 20, [CHANGE_TABLE]: 1, [UPLOAD_TABLE]: 20},
};
