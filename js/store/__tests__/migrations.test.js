import {createFakeStorage} from '../../../dev/fakes/storage.fake';
import {createJsonStorage} from '../jsonStorage';
import {migrateStorage} from '../migrations';

async function createStorageWithFormat(formatVersion) {
  const fakeStorage = createFakeStorage();
  const jsonStorage = createJsonStorage(fakeStorage.createStorage('account'));
  await jsonStorage.writeValues(new Map([['metadata', {formatVersion, cursor: '7'}]]));
  return {fakeStorage, jsonStorage};
}

test('a newer format is refused and left unchanged', async () => {
  const {fakeStorage, jsonStorage} = await createStorageWithFormat(99);

  await expect(migrateStorage(jsonStorage)).rejects.toMatchObject({code: 'unsupported_format'});

  expect(fakeStorage.getEntries()).toEqual({metadata: '{"formatVersion":99,"cursor":"7"}'});
});
