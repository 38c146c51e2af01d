import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {advanceTime, saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';

const LONG_NAME = 'M'.repeat(81);

let device;

beforeEach(async () => {
  // The connectivity hint stays offline, so the first cycle is the one that the test requests.
  device = await startOfflineTestDevice();
  device.fakeApi.setReachable(true);
  device.fakeApi.rejectChanges(change => change.payload.name === LONG_NAME && 'validation_failed');
});

function requestSync() {
  return device.account.syncEngine.requestSync();
}

function createClient(name) {
  return device.store.createRecord('client', {name});
}

function listPushes() {
  return device.fakeApi.listRequests('POST /sync').map(request => request.body.changes);
}

function listServerNames() {
  return device.fakeApi.listRecords('client').map(client => client.name);
}

test('changes are sent in sequence, with one change per record in a push', async () => {
  const client = await createClient('Mara');
  await createClient('Noor');
  await device.store.updateRecord('client', client.id, {name: 'Mara Vint'});
  await createClient('Amara');

  await requestSync();

  expect(listPushes().map(changes => changes.map(change => change.payload.name))).toEqual([
    ['Mara', 'Noor'],
    ['Mara Vint', 'Amara'],
  ]);
});

test('a push holds at most 500 changes', async () => {
  await device.store.createClients(Array.from({length: 1200}, () => ({name: 'Mara'})));

  await requestSync();

  expect(listPushes().map(changes => changes.length)).toEqual([500, 500, 200]);
});

test('a push stops near 512 KB', async () => {
  await device.store.createClients(Array.from({length: 8}, () => ({name: 'Mara', notes: 'n'.repeat(100000)})));

  await requestSync();

  expect(listPushes().map(changes => changes.length)).toEqual([6, 2]);
});

test('a failed request keeps the change and counts an attempt', async () => {
  await createClient('Mara');
  expectLoggedError('sync records');
  device.fakeApi.failNextRequest('POST /sync', 503, 'service_unavailable');

  await requestSync();

  expect(device.store.getPendingChanges()).toMatchObject([{attempts: 1}]);
});

describe('a push that gets 429', () => {
  beforeEach(async () => {
    await createClient('Mara');
    const response = {status: 429, headers: {'retry-after': '5'}, data: {error: {code: 'rate_limited'}}};
    device.fakeApi.interceptNextRequest('POST /sync', () => response);
  });

  test('waits for Retry-After without counting an attempt', async () => {
    requestSync();
    await advanceTime(4999);

    expect(device.store.getPendingChanges()).toMatchObject([{attempts: 0}]);
  });

  test('is repeated in the same cycle', async () => {
    const cycle = requestSync();
    await advanceTime(5000);

    expect(await cycle).toBe(true);
    expect(listServerNames()).toEqual(['Mara']);
  });
});

test('a push that gets 413 is sent in halves in the same cycle', async () => {
  await device.store.createClients(Array.from({length: 5}, () => ({name: 'Mara'})));
  device.fakeApi.failNextRequest('POST /sync', 413, 'payload_too_large');

  expect(await requestSync()).toBe(true);

  expect(listPushes().map(changes => changes.length)).toEqual([5, 3, 2]);
});

test('a change whose response was lost is repeated with the same id', async () => {
  await createClient('Mara');
  const [{id}] = device.store.getPendingChanges();
  device.loseNextResponse('POST /sync');

  await requestSync();
  await requestSync();

  expect(listPushes()).toMatchObject([[{id}], [{id}]]);
});

test('a rejected change does not block other records', async () => {
  await createClient('Mara');
  await createClient(LONG_NAME);
  await createClient('Noor');

  await requestSync();

  expect(listServerNames()).toEqual(['Mara', 'Noor']);
});

test('a rejected change stays queued with its reason, and is sent once in each cycle', async () => {
  await createClient(LONG_NAME);

  await requestSync();
  await requestSync();

  expect(device.store.getPendingChanges()).toMatchObject([{attempts: 2, error: {code: 'validation_failed'}}]);
});

test('a rejected change blocks the later edits of its record', async () => {
  const client = await createClient(LONG_NAME);
  await device.store.updateRecord('client', client.id, {notes: 'Wispy'});

  await requestSync();

  expect(listPushes()).toMatchObject([[{payload: {name: LONG_NAME}}]]);
});

test('saving a record that failed validation coalesces its changes into a new one', async () => {
  const client = await createClient(LONG_NAME);
  await device.store.updateRecord('client', client.id, {notes: 'Wispy'});
  const previousIds = device.store.getPendingChanges().map(change => change.id);
  await requestSync();
  await advanceTime(5000);

  await device.store.updateRecord('client', client.id, {name: 'Mara'});

  const changes = device.store.getPendingChanges();
  expect(changes.map(change => change.payload)).toEqual([
    {name: 'Mara', notes: 'Wispy', createdAt: '2027-01-10T10:00:00.000Z', updatedAt: '2027-01-10T10:00:05.000Z'},
  ]);
  expect(previousIds).not.toContain(changes[0].id);
});

test('a corrected create still precedes the creates of its children', async () => {
  device.fakeApi.rejectChanges(change => (change.entity === 'client' ? 'validation_failed' : 'parent_not_found'));
  const client = await createClient(LONG_NAME);
  await saveTestSet(device, client.id);
  await requestSync();

  await device.store.updateRecord('client', client.id, {name: 'Mara'});

  expect(device.store.getPendingChanges().map(change => change.entity)).toEqual(['client', 'lashSet']);
});

test('saving a record that is over the free limit coalesces nothing', async () => {
  device.fakeApi.rejectChanges(() => 'free_limit_exceeded');
  const client = await createClient('Mara');
  await requestSync();

  await device.store.updateRecord('client', client.id, {notes: 'Wispy'});

  expect(device.store.getPendingChanges()).toHaveLength(2);
});

test.each([
  ['was never sent', 'Mara'],
  ['is rejected', LONG_NAME],
])('deleting a client whose create %s drains the queue', async (_, name) => {
  const client = await createClient(name);
  await saveTestSet(device, client.id);
  await device.store.deleteRecord('client', client.id);

  await requestSync();

  expect(device.store.getPendingChanges()).toEqual([]);
  expect(device.store.getClients()).toEqual([]);
  expect(listServerNames()).toEqual([]);
});

test.each(['POST /sync', 'GET /sync'])('an edit made while %s is in flight stays and is sent', async route => {
  const client = await createClient('Mara');
  const deliverResponse = device.delayNextResponse(route);
  requestSync();
  await advanceTime();

  await device.store.updateRecord('client', client.id, {name: 'Mara Vint'});
  await deliverResponse();

  expect(device.store.getClient(client.id).name).toBe('Mara Vint');
  expect(listServerNames()).toEqual(['Mara Vint']);
});
