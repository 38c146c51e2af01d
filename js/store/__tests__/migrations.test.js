import {createFakeStorage} from '../../../dev/fakes/storage.fake';
import {createJsonStorage} from '../jsonStorage';
import {migrateStorage} from '../migrations';

async function createStorageWithFormat(formatVersion) {
  const fakeStorage = createFakeStorage();
  const jsonStorage = createJsonStorage(fakeStorage.createStorage('account'));
  await jsonStorage.writeValues(new Map([['metadata', {formatVersion, cursor: '7'}]]));
  return {fakeStorage, jsonStorage};
}

test('the migrations after the stored format run in order', async () => {
  const {jsonStorage} = await createStorageWithFormat(2);
  const targetVersions = [];
  const migrations = [2, 3, 4].map(version => async () => targetVersions.push(version));

  await migrateStorage(jsonStorage, migrations);

  expect(targetVersions).toEqual([3, 4]);
});

test('a failed migration leaves the version of the last completed one', async () => {
  const {fakeStorage, jsonStorage} = await createStorageWithFormat(1);
  const migrations = [() => Promise.resolve(), () => Promise.reject(new Error('interrupted'))];

  await expect(migrateStorage(jsonStorage, migrations)).rejects.toThrow('interrupted');

  expect(fakeStorage.getEntries()).toEqual({metadata: '{"formatVersion":2,"cursor":"7"}'});
});

test('a newer format is refused and left unchanged', async () => {
  const {fakeStorage, jsonStorage} = await createStorageWithFormat(99);

  await expect(migrateStorage(jsonStorage)).rejects.toMatchObject({code: 'unsupported_format'});

  expect(fakeStorage.getEntries()).toEqual({metadata: '{"formatVersion":99,"cursor":"7"}'});
});
