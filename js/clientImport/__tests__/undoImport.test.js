import {startTestDevice} from '../../../dev/testing/startTestDevice';
import {undoImport} from '../undoImport';

const IMPORTED_CLIENT = {id: 'client-1', name: 'Mara', hasAllergy: false, lashSet: {date: '2026-12-20', type: 'other'}};

async function countKeptClients(changeRecords) {
  const {store} = await startTestDevice();
  await store.createClients([IMPORTED_CLIENT]);
  const {lashSets} = await store.readClientRecords('client-1');
  await changeRecords(store, lashSets[0].id);
  return undoImport(store, [IMPORTED_CLIENT], () => {});
}

test('removes a client that is as it was imported', async () => {
  expect(await countKeptClients(() => {})).toBe(0);
});

test.each([
  ['an edited field', store => store.updateRecord('client', 'client-1', {notes: 'Likes cat'})],
  ['an edited set', (store, lashSetId) => store.updateRecord('lashSet', lashSetId, {glue: 'Onyx 7'})],
  ['a new set', store => store.createRecord('lashSet', {clientId: 'client-1', date: '2027-01-10', type: 'lift'})],
  [
    'a patch test',
    store => store.createRecord('patchTest', {clientId: 'client-1', date: '2027-01-10', result: 'passed'}),
  ],
])('keeps a client with %s', async (_description, changeRecords) => {
  expect(await countKeptClients(changeRecords)).toBe(1);
});
