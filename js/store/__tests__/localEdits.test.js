import {advanceTime, saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';

let device;
let client;

beforeEach(async () => {
  device = await startOfflineTestDevice();
  client = await device.store.createRecord('client', {name: 'Mara Vint', hasAllergy: true, allergyDetails: 'Latex'});
});

function getLastPayload() {
  return device.store.getPendingChanges().at(-1).payload;
}

test('a create queues its fields with both timestamps', async () => {
  await device.store.createRecord('client', {name: 'Noor Haddad', phone: undefined});

  expect(getLastPayload()).toStrictEqual({
    name: 'Noor Haddad',
    createdAt: '2027-01-10T10:00:00.000Z',
    updatedAt: '2027-01-10T10:00:00.000Z',
  });
});

test('an edit queues only the changed fields', async () => {
  await advanceTime(5000);

  await device.store.updateRecord('client', client.id, {email: null});

  expect(getLastPayload()).toEqual({email: null, updatedAt: '2027-01-10T10:00:05.000Z'});
});

test.each([
  [{hasAllergy: false}, {hasAllergy: false, allergyDetails: 'Latex'}],
  [{allergyDetails: 'Tape'}, {hasAllergy: true, allergyDetails: 'Tape'}],
])('the edit %j queues both allergy fields', async (changedFields, expectedFields) => {
  await device.store.updateRecord('client', client.id, changedFields);

  expect(getLastPayload()).toMatchObject(expectedFields);
});

test('an edit without changed fields queues nothing', async () => {
  await device.store.updateRecord('client', client.id, {});

  expect(device.store.getPendingChanges()).toHaveLength(1);
});

test('an edit on a slow clock is 1 ms newer than the record', async () => {
  jest.setSystemTime(new Date('2027-01-10T09:00:00.000Z'));

  await device.store.updateRecord('client', client.id, {notes: 'Slow clock'});

  expect(getLastPayload().updatedAt).toBe('2027-01-10T10:00:00.001Z');
});

test('an edit on a corrected clock is newer than an edit made in 2036', async () => {
  jest.setSystemTime(new Date('2036-01-01T00:00:00.000Z'));
  await device.store.updateRecord('client', client.id, {notes: 'Fast clock'});
  jest.setSystemTime(new Date('2027-01-10T11:00:00.000Z'));

  await device.store.updateRecord('client', client.id, {notes: 'Corrected clock'});

  expect(getLastPayload().updatedAt).toBe('2036-01-01T00:00:00.001Z');
});

test('an edit writes the record and its change in one call', async () => {
  const calls = [];
  device.storage.interceptCalls(call => calls.push(call));

  await device.store.updateRecord('client', client.id, {notes: 'Wispy'});

  expect(calls).toEqual([{method: 'setMany', keys: ['clientPage:0', 'changePage:0', 'metadata']}]);
});

test('a failed write rejects and changes neither the record nor the queue', async () => {
  device.storage.failNextWrite();

  const save = device.store.updateRecord('client', client.id, {name: 'Mara V'});

  await expect(save).rejects.toMatchObject({code: 'storage_failed'});
  expect(device.store.getClient(client.id).name).toBe('Mara Vint');
  expect(device.store.getPendingChanges()).toHaveLength(1);
});

test('concurrent edits of one record are both kept', async () => {
  await Promise.all([
    device.store.updateRecord('client', client.id, {phone: '07700 900142'}),
    device.store.updateRecord('client', client.id, {handle: 'mara.vint'}),
  ]);

  expect(device.store.getClient(client.id)).toMatchObject({phone: '07700 900142', handle: 'mara.vint'});
});

test('the sequence continues after a restart', async () => {
  await device.restartApp();

  await device.store.createRecord('client', {name: 'Noor Haddad'});

  expect(device.store.getPendingChanges().map(change => change.sequence)).toEqual([1, 2]);
});

test('subscribers learn which client changed', async () => {
  await device.store.createRecord('client', {name: 'Noor Haddad'});
  const listener = jest.fn();
  device.store.subscribe(listener);

  await saveTestSet(device, client.id);

  expect(listener.mock.calls).toEqual([[expect.objectContaining({changedClientIds: new Set([client.id])})]]);
});

describe('after a client is deleted', () => {
  let lashSet;

  beforeEach(async () => {
    lashSet = await saveTestSet(device, client.id, {photoCount: 1});
    await device.store.deleteRecord('client', client.id);
  });

  test('the client is neither listed nor counted', () => {
    expect(device.store.getClients()).toEqual([]);
    expect(device.store.getClientCount()).toBe(0);
  });

  test('the client stays hidden after a restart', async () => {
    await device.restartApp();

    expect(device.store.getClient(client.id)).toBeUndefined();
  });

  test('its sets are hidden', async () => {
    expect(await device.store.readRecord('lashSet', lashSet.id)).toBeUndefined();
  });

  test('its photos are not uploaded', () => {
    expect(device.store.getPendingUploads()).toEqual([]);
  });

  test('the delete is the only unsynced item', () => {
    expect(device.store.getUnsyncedItems()).toMatchObject([{entity: 'client', op: 'delete', clientName: 'Mara Vint'}]);
  });

  test('saving the client fails with record_not_found', async () => {
    const save = device.store.updateRecord('client', client.id, {notes: 'Wispy'});

    await expect(save).rejects.toMatchObject({code: 'record_not_found'});
  });

  test('saving a new set fails with record_not_found', async () => {
    await expect(saveTestSet(device, client.id)).rejects.toMatchObject({code: 'record_not_found'});
  });
});
