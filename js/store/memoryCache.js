import {DRAFT_KEY, INDEXED_TABLES, METADATA_KEY, parseKey, SUMMARY_TABLE_NAME} from './keys';

const CACHED_TABLE_NAMES = [
  METADATA_KEY,
  DRAFT_KEY,
  SUMMARY_TABLE_NAME,
  ...INDEXED_TABLES.flatMap(table => [table.name, table.indexKey]),
];

/** Holds the committed values of the tables that are read at launch, and ignores all other keys. */
export function createMemoryCache() {
  const tables = new Map(CACHED_TABLE_NAMES.map(tableName => [tableName, new Map()]));

  return {
    /** @returns {Map<string, *>} The table's values by id. */
    getTable: tableName => tables.get(tableName),

    isCacheable: key => tables.has(parseKey(key).tableName),

    get(key) {
      const {tableName, id} = parseKey(key);
      return tables.get(tableName)?.get(id);
    },

    set(key, value) {
      const {tableName, id} = parseKey(key);
      if (value === undefined) {
        tables.get(tableName)?.delete(id);
      } else {
        tables.get(tableName)?.set(id, value);
      }
    },
  };
}
