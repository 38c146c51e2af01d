import {createFakeStorage} from '../../../dev/fakes/storage.fake';
import {addSetSortKeys} from '../addSetSortKeys';
import {createJsonStorage} from '../jsonStorage';
import {openStore} from '../openStore';

const CREATED_AT = '2026-09-14T10:00:00.000Z';

function createSet(id, fields) {
  return {id, clientId: 'mara', type: 'classic', createdAt: CREATED_AT, deletedAt: null, ...fields};
}

const FORMAT_1_VALUES = {
  metadata: {formatVersion: 1, user: null, cursor: '7', lastSyncAt: null, lastSequence: 0, preferences: {}},
  clientIds: 1,
  'clientIds:0': ['mara'],
  'client:mara': {id: 'mara', name: 'Mara Vint'},
  'childIds:mara': {lashSet: ['june', 'deleted', 'may'], patchTest: ['test']},
  'lashSet:june': createSet('june', {date: '2026-06-01'}),
  'lashSet:deleted': createSet('deleted', {date: '2026-07-01', deletedAt: CREATED_AT}),
  'lashSet:may': createSet('may', {date: '2026-05-01'}),
  'patchTest:test': {id: 'test', clientId: 'mara', date: '2026-04-01'},
  'childIds:june': {photo: ['front']},
  'photo:front': {id: 'front', setId: 'june', position: 0},
  'childIds:unpulled': {lashSet: ['early']},
  'lashSet:early': createSet('early', {clientId: 'unpulled', date: '2026-03-01'}),
};

let fakeStorage;
let jsonStorage;

beforeEach(async () => {
  fakeStorage = createFakeStorage();
  jsonStorage = createJsonStorage(fakeStorage.createStorage('account-1'));
  await jsonStorage.writeValues(new Map(Object.entries(FORMAT_1_VALUES)));
});

test('a store of format 1 opens with all of a client’s live records', async () => {
  const store = await openStore({platform: fakeStorage, accountId: '1', getCurrentTime: Date.now});

  expect(await store.readClientRecords('mara')).toMatchObject({
    lashSets: [{id: 'june'}, {id: 'may'}],
    patchTests: [{id: 'test'}],
    photosBySetId: new Map([
      ['june', [FORMAT_1_VALUES['photo:front']]],
      ['may', []],
    ]),
  });
});

test('the sets of a client who is not pulled yet are migrated', async () => {
  await addSetSortKeys(jsonStorage);

  expect(fakeStorage.getEntries()['childIds:unpulled']).toBe(
    '{"lashSet":["2026-03-01 2026-09-14T10:00:00.000Z early"]}',
  );
});

test('a second run changes nothing', async () => {
  await addSetSortKeys(jsonStorage);
  const expectedEntries = fakeStorage.getEntries();

  await addSetSortKeys(jsonStorage);

  expect(fakeStorage.getEntries()).toEqual(expectedEntries);
});
