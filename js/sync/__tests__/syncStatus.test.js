import {range} from 'es-toolkit';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {advanceTime, saveTestSet, startTestDevice} from '../../../dev/testing/startTestDevice';

let device;

beforeEach(async () => {
  device = await startTestDevice();
});

function getStatus() {
  return device.account.syncEngine.statusStore.getState();
}

function requestSync() {
  return device.account.syncEngine.requestSync();
}

test.each([
  [500, 'internal_error', 'server'],
  [503, 'service_unavailable', 'server'],
  [400, 'invalid_request', 'unknown'],
])('a pull that gets %i with nothing queued is a failure', async (status, code, expectedReason) => {
  expectLoggedError('sync records');
  device.fakeApi.failNextRequest('GET /sync', status, code);
  await advanceTime(60_000);

  await requestSync();

  expect(getStatus()).toMatchObject({
    state: 'failed',
    failureReason: expectedReason,
    lastSyncAt: '2027-01-10T10:00:00.000Z',
  });
});

test('a server that stays busy through the retries is a failure', async () => {
  expectLoggedError('sync records');
  range(4).forEach(() => device.fakeApi.failNextRequest('GET /sync', 429, 'rate_limited'));

  requestSync();
  await advanceTime(3000);

  expect(getStatus()).toMatchObject({state: 'failed', failureReason: 'busy'});
});

test('a pull that cannot be stored is a storage failure', async () => {
  device.fakeApi.putRecord('client', {name: 'Mara Vint'});
  device.storage.failNextWrite();

  await requestSync();

  expect(getStatus()).toMatchObject({state: 'failed', failureReason: 'storage'});
});

test('a failure is reported until a retry has succeeded', async () => {
  expectLoggedError('sync records');
  device.fakeApi.failNextRequest('GET /sync', 503, 'service_unavailable');
  await requestSync();
  const deliverResponse = device.delayNextResponse('GET /sync');

  await advanceTime(1000);
  expect(getStatus().state).toBe('failed');

  await deliverResponse();
  expect(getStatus()).toMatchObject({state: 'upToDate', failureReason: null});
});

test('an unreachable server is distinguished from an offline device', async () => {
  device.fakeApi.setReachable(false);
  await requestSync();
  expect(getStatus()).toMatchObject({state: 'offline', failureReason: 'connection'});

  await device.setOnline(false);
  expect(getStatus()).toMatchObject({state: 'offline', failureReason: null});
});

test('an upload that gets 503 is a failure although the records synced', async () => {
  device.fakeApi.failNextRequest('POST /photos', 503, 'service_unavailable');
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});

  await saveTestSet(device, client.id, {photoCount: 1});
  await advanceTime();

  expect(getStatus()).toMatchObject({state: 'failed', failureReason: 'upload', hasUnsyncedWork: true});
});

test('a draft is unsynced work', async () => {
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  await advanceTime();

  await device.store.saveDraftValues({clientId: client.id, lashSetId: null, formValues: {styleName: 'Soft cat'}});

  expect(getStatus()).toMatchObject({state: 'draft', hasUnsyncedWork: true});
});
