import {addSetSortKeys} from './addSetSortKeys';
import {METADATA_KEY} from './keys';
import {StoreError} from './StoreError';

/**
 * The function at index N converts format N + 1 to format N + 2. It must be idempotent: the new version is recorded
 * after it returns, so an interrupted migration runs again.
 *
 * @type {Array<(jsonStorage: object) => Promise<void>>}
 */
const MIGRATIONS = [addSetSortKeys];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

async function readMetadata(jsonStorage) {
  return (await jsonStorage.readValues([METADATA_KEY])).get(METADATA_KEY);
}

/** Brings stored data to the latest format. Data in a newer format is refused with `unsupported_format`, unchanged. */
export async function migrateStorage(jsonStorage, migrations = MIGRATIONS) {
  const latestVersion = migrations.length + 1;
  const storedVersion = (await readMetadata(jsonStorage))?.formatVersion ?? latestVersion;
  if (storedVersion > latestVersion) {
    throw new StoreError(
      'unsupported_format',
      `open store: formatVersion ${storedVersion} is newer than the supported version ${latestVersion}`,
    );
  }
  for (let version = storedVersion; version < latestVersion; version++) {
    await migrations[version - 1](jsonStorage);
    const metadata = {...(await readMetadata(jsonStorage)), formatVersion: version + 1};
    await jsonStorage.writeValues(new Map([[METADATA_KEY, metadata]]));
  }
}
