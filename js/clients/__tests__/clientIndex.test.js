import {saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';
import {createClientIndex} from '../clientIndex';

let device;

beforeEach(async () => {
  device = await startOfflineTestDevice();
});

async function createClient(name, lastSetAt) {
  const client = await device.store.createRecord('client', {name});
  if (lastSetAt) {
    await saveTestSet(device, client.id, {fields: {date: lastSetAt}});
  }
  return client;
}

function getNames(entries) {
  return entries.map(entry => entry.client.name);
}

describe('order', () => {
  test('puts the most recent set first', async () => {
    await createClient('Amara', '2026-12-01');
    await createClient('Zoë', '2027-01-09');
    expect(getNames(createClientIndex(device.store).getEntries())).toEqual(['Zoë', 'Amara']);
  });

  test('puts clients without sets last', async () => {
    await createClient('Amara');
    await createClient('Zoë', '2020-01-01');
    expect(getNames(createClientIndex(device.store).getEntries())).toEqual(['Zoë', 'Amara']);
  });

  test('sorts equal dates by name, ignoring case and accents', async () => {
    await createClient('Freya', '2027-01-09');
    await createClient('Élodie', '2027-01-09');
    await createClient('davina', '2027-01-09');
    expect(getNames(createClientIndex(device.store).getEntries())).toEqual(['davina', 'Élodie', 'Freya']);
  });

  test('is kept in search results', async () => {
    await createClient('Vin');
    await createClient('Davina Cole', '2027-01-09');
    const {getEntries, searchEntries} = createClientIndex(device.store);
    expect(getNames(searchEntries(getEntries(), ['vin']))).toEqual(['Davina Cole', 'Vin']);
  });
});

describe('after a store event', () => {
  let clientIndex;
  let mara;

  beforeEach(async () => {
    await createClient('Amara');
    mara = await createClient('Mara Vint');
    clientIndex = createClientIndex(device.store);
  });

  function searchNames(term) {
    return getNames(clientIndex.searchEntries(clientIndex.getEntries(), [term]));
  }

  test('a new client is inserted in order', async () => {
    await createClient('Hana');
    expect(getNames(clientIndex.getEntries())).toEqual(['Amara', 'Hana', 'Mara Vint']);
  });

  test('a new set moves its client to the top', async () => {
    await saveTestSet(device, mara.id);
    expect(getNames(clientIndex.getEntries())).toEqual(['Mara Vint', 'Amara']);
  });

  test('a deleted set moves its client back', async () => {
    const lashSet = await saveTestSet(device, mara.id);
    clientIndex.getEntries();
    await device.store.deleteRecord('lashSet', lashSet.id);
    expect(getNames(clientIndex.getEntries())).toEqual(['Amara', 'Mara Vint']);
  });

  test('a renamed client is found by the new name only', async () => {
    await device.store.updateRecord('client', mara.id, {name: 'Mara Cole'});
    expect(searchNames('cole')).toEqual(['Mara Cole']);
    expect(searchNames('vint')).toEqual([]);
  });

  test('a pending patch test marks its client', async () => {
    await device.store.createRecord('patchTest', {clientId: mara.id, date: '2027-01-09', result: 'pending'});
    expect(clientIndex.getEntries().map(entry => entry.hasPendingPatchTest)).toEqual([false, true]);
  });

  test('a deleted client is not found', async () => {
    await device.store.deleteRecord('client', mara.id);
    expect(searchNames('vint')).toEqual([]);
  });

  test('two clients with one name are both found', async () => {
    await createClient('Mara Vint');
    expect(searchNames('vint')).toEqual(['Mara Vint', 'Mara Vint']);
  });

  test('the entries of unchanged clients are reused', async () => {
    const [amaraEntry] = clientIndex.getEntries();
    await device.store.updateRecord('client', mara.id, {notes: 'Wears glasses'});
    expect(clientIndex.getEntries()[0]).toBe(amaraEntry);
  });

  test('the array keeps its identity when no client changed', async () => {
    const entries = clientIndex.getEntries();
    await device.store.savePreference('isRotated', true);
    expect(clientIndex.getEntries()).toBe(entries);
  });
});
