import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {advanceTime, saveTestSet, startTestDevice, TEST_ID_TOKEN} from '../../../dev/testing/startTestDevice';

let device;

beforeEach(async () => {
  device = await startTestDevice();
});

function requestSync() {
  return device.account.syncEngine.requestSync();
}

function getStatus() {
  return device.account.syncEngine.statusStore.getState();
}

async function countPullsDuring(operation) {
  const initialCount = device.fakeApi.listRequests('GET /sync').length;
  await operation();
  await advanceTime();
  return device.fakeApi.listRequests('GET /sync').length - initialCount;
}

describe('a cycle starts', () => {
  test.each([
    ['launch', () => device.restartApp()],
    ['foreground', () => device.platform.appState.setState('active')],
    ['a save', () => device.store.createRecord('client', {name: 'Mara Vint'})],
    ['a change of Pro status', () => device.store.saveProStatus({isPro: true, checkedAt: '2027-01-10T10:00:00.000Z'})],
  ])('on %s', async (_, trigger) => {
    expect(await countPullsDuring(trigger)).toBeGreaterThan(0);
  });

  test('on reconnect', async () => {
    await device.setOnline(false);

    expect(await countPullsDuring(() => device.setOnline(true))).toBeGreaterThan(0);
  });

  test.each([
    ['foreground', () => device.platform.appState.setState('active')],
    ['a manual request', requestSync],
  ])('on %s although connectivity reports offline', async (_, trigger) => {
    device.platform.connectivity.setOnline(false);

    expect(await countPullsDuring(trigger)).toBeGreaterThan(0);
  });

  test('after an applied delete, and sends the create that it made room for', async () => {
    const oldClient = device.fakeApi.putRecord('client', {name: 'Mara Vint'});
    device.fakeApi.rejectChanges(
      ({op}) => op === 'upsert' && device.fakeApi.listRecords('client').length > 0 && 'free_limit_exceeded',
    );
    await device.store.createRecord('client', {name: 'Noor Haddad'});
    await advanceTime();
    device.platform.appState.setState('background');

    await device.store.deleteRecord('client', oldClient.id);
    await advanceTime();

    expect(device.fakeApi.listRecords('client')).toMatchObject([{name: 'Noor Haddad'}]);
  });
});

test('no cycle starts while one is running', async () => {
  device.delayNextResponse('GET /sync');
  requestSync();
  await advanceTime();

  expect(await countPullsDuring(() => device.platform.appState.setState('active'))).toBe(0);
});

test('requests that are made during a cycle share the next one', async () => {
  const deliverResponse = device.delayNextResponse('GET /sync');
  requestSync();
  await advanceTime();

  requestSync();
  requestSync();

  expect(await countPullsDuring(deliverResponse)).toBe(1);
});

test('the queue drains after one 503 without a further edit', async () => {
  expectLoggedError('sync records');
  device.fakeApi.failNextRequest('POST /sync', 503, 'service_unavailable');
  await device.store.createRecord('client', {name: 'Mara Vint'});

  await advanceTime(1000);

  expect(device.store.getPendingChanges()).toEqual([]);
});

test('a cycle fails after 15 s without a response', async () => {
  device.delayNextResponse('GET /sync');
  const onFinished = jest.fn();
  requestSync().then(onFinished);

  await advanceTime(14999);
  expect(onFinished).not.toHaveBeenCalled();
  await advanceTime(1);

  expect(onFinished).toHaveBeenCalledWith(false);
});

test('a captive portal’s 200 page fails the cycle and keeps the queue', async () => {
  device.fakeApi.interceptNextRequest('POST /sync', () => ({status: 200, data: '<html>Salon Wi-Fi</html>'}));
  await device.store.createRecord('client', {name: 'Mara Vint'});

  expect(await requestSync()).toBe(false);

  expect(device.store.getPendingChanges()).toHaveLength(1);
});

describe('the status', () => {
  test('is upToDate with the time of the last cycle', () => {
    expect(getStatus()).toMatchObject({state: 'upToDate', lastSyncAt: '2027-01-10T10:00:00.000Z', isFirstSync: false});
  });

  test('is offline when connectivity says so', async () => {
    await device.setOnline(false);

    expect(getStatus().state).toBe('offline');
  });

  test('is offline when the server cannot be reached', async () => {
    device.fakeApi.setReachable(false);

    await requestSync();

    expect(getStatus()).toMatchObject({state: 'offline', failureReason: 'connection'});
  });

  test('is failed when a server error left a change queued', async () => {
    expectLoggedError('sync records');
    device.fakeApi.failNextRequest('POST /sync', 500, 'internal_error');

    await device.store.createRecord('client', {name: 'Mara Vint'});
    await advanceTime();

    expect(getStatus()).toMatchObject({state: 'failed', failureReason: 'server'});
  });

  describe('during a photo upload', () => {
    let deliverResponse;

    beforeEach(async () => {
      deliverResponse = device.delayNextResponse('POST /photos');
      const client = await device.store.createRecord('client', {name: 'Mara Vint'});
      await saveTestSet(device, client.id, {photoCount: 2});
      await advanceTime();
    });

    test('is syncing', () => {
      expect(getStatus().state).toBe('syncing');
    });

    test('becomes failed when the next upload backs off', async () => {
      device.fakeApi.failNextRequest('POST /photos', 503, 'service_unavailable');

      await deliverResponse();

      expect(getStatus().state).toBe('failed');
    });
  });

  test('is rejected when the server refused a change', async () => {
    device.fakeApi.rejectChanges(() => 'free_limit_exceeded');

    await device.store.createRecord('client', {name: 'Mara Vint'});
    await advanceTime();

    expect(getStatus()).toMatchObject({state: 'rejected', failureReason: null});
  });

  test('reports the progress of a first sync', async () => {
    await device.sessionManager.signOut();
    Array.from({length: 600}, () => device.fakeApi.putRecord('client', {name: 'Mara Vint'}));
    device.fakeApi.interceptNextRequest('GET /sync', respond => respond());
    device.delayNextResponse('GET /sync');

    await device.sessionManager.signIn(TEST_ID_TOKEN);
    await advanceTime();

    expect(getStatus()).toMatchObject({state: 'syncing', isFirstSync: true, pulledRecordCount: 500});
  });
});
