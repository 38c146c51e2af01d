import {range} from 'es-toolkit';
import {startTestDevice} from '../../../dev/testing/startTestDevice';
import {undoImport} from '../undoImport';

const IMPORTED_CLIENT = {id: 'client-1', name: 'Mara', hasAllergy: false, lashSet: {date: '2026-12-20', type: 'other'}};

async function countKeptClients(changeRecords) {
  const device = await startTestDevice();
  const {store} = device;
  await store.createClients([IMPORTED_CLIENT]);
  const {lashSets} = await store.readClientRecords('client-1');
  await changeRecords(store, lashSets[0].id, device.createPhotoFile());
  return undoImport(store, [IMPORTED_CLIENT], () => {});
}

test('removes a client that is as it was imported', async () => {
  expect(await countKeptClients(() => {})).toBe(0);
});

test('keeps only the edited one of 150 clients', async () => {
  const {store} = await startTestDevice();
  const clients = range(150).map(index => ({...IMPORTED_CLIENT, id: `client-${index}`}));
  await store.createClients(clients);
  await store.createRecord('patchTest', {clientId: 'client-120', date: '2027-01-10', result: 'passed'});

  await undoImport(store, clients, () => {});

  expect(store.getClients()).toMatchObject([{id: 'client-120'}]);
});

test.each([
  ['an edited field', store => store.updateRecord('client', 'client-1', {notes: 'Likes cat'})],
  ['an edited set', (store, lashSetId) => store.updateRecord('lashSet', lashSetId, {glue: 'Onyx 7'})],
  ['a new set', store => store.createRecord('lashSet', {clientId: 'client-1', date: '2027-01-10', type: 'lift'})],
  ['a photo', (store, lashSetId, photoFile) => store.addPhotos('photo', lashSetId, [photoFile])],
  ['a form photo', (store, _lashSetId, photoFile) => store.addPhotos('formPhoto', 'client-1', [photoFile])],
  ['a draft', store => store.saveDraftValues({clientId: 'client-1', lashSetId: null, formValues: {}})],
  [
    'a patch test',
    store => store.createRecord('patchTest', {clientId: 'client-1', date: '2027-01-10', result: 'passed'}),
  ],
])('keeps a client with %s', async (_description, changeRecords) => {
  expect(await countKeptClients(changeRecords)).toBe(1);
});
