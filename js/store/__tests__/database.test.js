import {range} from 'es-toolkit';
import {createFakeLogger, expectLoggedError} from '../../../dev/fakes/logger.fake';
import {createFakeStorage} from '../../../dev/fakes/storage.fake';
import {openDatabase} from '../engine/database';
import {createJsonStorage} from '../engine/jsonStorage';

let storage;
let database;

function reopenDatabase() {
  const jsonStorage = createJsonStorage(storage.createStorage('account'), createFakeLogger());
  return openDatabase(jsonStorage, {valueKeys: [], pageSizes: {letter: 2}});
}

function addLetters(...ids) {
  return database.runTransaction(transaction => ids.forEach(id => transaction.setRow('letter', id, id.toUpperCase())));
}

function removeLetters(...ids) {
  return database.runTransaction(transaction => ids.forEach(id => transaction.removeRow('letter', id)));
}

beforeEach(async () => {
  storage = createFakeStorage();
  database = await reopenDatabase();
  await addLetters('a', 'b', 'c', 'd', 'e');
});

test('rows fill pages in the order of insertion', () => {
  expect(storage.getEntries()).toEqual({
    'letterPage:0': '[["a","A"],["b","B"]]',
    'letterPage:1': '[["c","C"],["d","D"]]',
    'letterPage:2': '[["e","E"]]',
    pageCounts: '{"letter":3}',
  });
});

test('the rows after an emptied page are read at launch', async () => {
  await removeLetters('c', 'd');

  expect((await reopenDatabase()).getTable('letter').listRows()).toEqual(['A', 'B', 'E']);
});

test('an emptied table keeps no page', async () => {
  await removeLetters('a', 'b', 'c', 'd', 'e');

  expect(storage.getEntries()).toEqual({pageCounts: '{"letter":0}'});
});

test('a failed write leaves the table unchanged', async () => {
  storage.failNextWrite();

  await expect(addLetters('f')).rejects.toMatchObject({code: 'storage_failed'});

  expect(database.getTable('letter').listIds()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('a row stays removed when the removal of its key fails after the write', async () => {
  storage.interceptCalls(({method}) => {
    if (method === 'removeMany') {
      throw new Error('injected failure');
    }
  });

  await removeLetters('c', 'd');

  expect((await reopenDatabase()).getTable('letter').listRows()).toEqual(['A', 'B', 'E']);
});

test('batches that write 6 rows an item stay within the key limit', async () => {
  await database.runBatches(range(0, 6000, 6), async (transaction, batch) =>
    batch.flatMap(first => range(first, first + 6)).forEach(id => transaction.setRow('number', id, id)),
  );

  expect(Object.keys(storage.getEntries()).filter(key => key.startsWith('number:'))).toHaveLength(6000);
});

test('a value that Android could not read back is refused', async () => {
  expectLoggedError('access storage');

  const write = database.runTransaction(transaction => transaction.setRow('text', 'long', 'a'.repeat(2000000)));

  await expect(write).rejects.toThrow('the value of text:long exceeds 2000000 characters');
});
