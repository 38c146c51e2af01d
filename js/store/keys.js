// A storage key is `<table>` or `<table>:<id>`. Changing a key or the shape of its value needs a migration.

export const METADATA_KEY = 'metadata';
export const DRAFT_KEY = 'draft';
export const RECENT_VALUES_KEY = 'recentValues';
export const SAVED_MAP_IDS_KEY = 'savedMapIds';

/** @typedef {{name: string, indexKey: string}} IndexedTable A table whose ids are listed under `indexKey`. */
export const CLIENT_TABLE = {name: 'client', indexKey: 'clientIds'};
export const CHANGE_TABLE = {name: 'pendingChanges', indexKey: 'pendingRecordIds'};
export const UPLOAD_TABLE = {name: 'pendingUpload', indexKey: 'pendingUploadIds'};
export const INDEXED_TABLES = [CLIENT_TABLE, CHANGE_TABLE, UPLOAD_TABLE];
export const SUMMARY_TABLE_NAME = 'lastSetSummary';

/** The table of a record is named after its entity. */
export function formatKey(tableName, id) {
  return `${tableName}:${id}`;
}

export function formatSummaryKey(clientId) {
  return formatKey(SUMMARY_TABLE_NAME, clientId);
}

export function formatChildIdsKey(parentId) {
  return formatKey('childIds', parentId);
}

export function parseKey(key) {
  const separatorIndex = key.indexOf(':');
  return separatorIndex < 0
    ? {tableName: key, id: ''}
    : {tableName: key.slice(0, separatorIndex), id: key.slice(separatorIndex + 1)};
}
