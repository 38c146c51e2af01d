import {METADATA_KEY} from '../schema';
import {StoreError} from '../StoreError';
import {migrateFormat2} from './migrateFormat2';

export const FORMAT_VERSION = 3;

/**
 * Each function converts the format of its key to the next one. It must be idempotent: the new version is recorded
 * after it returns, so an interrupted migration runs again.
 */
const MIGRATIONS_BY_VERSION = {2: migrateFormat2};

async function readMetadata(jsonStorage) {
  return (await jsonStorage.readValues([METADATA_KEY]))[0];
}

/** Brings stored data to the latest format. Data in a newer format is refused with `unsupported_format`, unchanged. */
export async function migrateStorage(jsonStorage) {
  const storedVersion = (await readMetadata(jsonStorage))?.formatVersion ?? FORMAT_VERSION;
  if (storedVersion > FORMAT_VERSION) {
    throw new StoreError(
      'unsupported_format',
      `open store: formatVersion ${storedVersion} is newer than the supported version ${FORMAT_VERSION}`,
    );
  }
  for (let version = storedVersion; version < FORMAT_VERSION; version++) {
    await MIGRATIONS_BY_VERSION[version](jsonStorage);
    const metadata = {...(await readMetadata(jsonStorage)), formatVersion: version + 1};
    await jsonStorage.writeValues(new Map([[METADATA_KEY, metadata]]));
  }
}
