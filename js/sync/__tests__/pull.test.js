import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {advanceTime, saveTestSet, startOfflineTestDevice, startTestDevice} from '../../../dev/testing/startTestDevice';

const CLIENT_ID = '0b0e7a52-6f0c-4c55-9d3e-3a1f2b4c5d6e';
const SET_FIELDS = {clientId: CLIENT_ID, date: '2027-01-03', type: 'classic'};

describe('a pull that is in flight during a local edit', () => {
  let device;
  let deliverResponse;

  beforeEach(async () => {
    device = await startTestDevice();
    device.fakeApi.putRecord('client', {id: CLIENT_ID, name: 'Mara Vint', hasAllergy: false});
    await advanceTime();
    deliverResponse = device.delayNextResponse('GET /sync');
    const allergyFields = {hasAllergy: true, allergyDetails: 'Latex', updatedAt: '2027-01-10T11:00:00.000Z'};
    device.fakeApi.putRecord('client', {id: CLIENT_ID, ...allergyFields});
    await advanceTime();
    await device.setOnline(false);
  });

  test('stores the server’s fields with the queued payload applied', async () => {
    await device.store.updateRecord('client', CLIENT_ID, {phone: '07700 900142'});

    await deliverResponse();

    expect(device.store.getClient(CLIENT_ID)).toMatchObject({allergyDetails: 'Latex', phone: '07700 900142'});
  });

  test('does not lower updatedAt to that of the queued payload', async () => {
    await device.store.updateRecord('client', CLIENT_ID, {phone: '07700 900142'});

    await deliverResponse();

    expect(device.store.getClient(CLIENT_ID).updatedAt).toBe('2027-01-10T11:00:00.000Z');
  });

  test('does not restore a record whose delete is queued', async () => {
    await device.store.deleteRecord('client', CLIENT_ID);

    await deliverResponse();

    expect(device.store.getClient(CLIENT_ID)).toBeUndefined();
  });

  test('keeps its allergy when a form that was opened earlier saves a phone number', async () => {
    await deliverResponse();

    await device.store.updateRecord('client', CLIENT_ID, {phone: '07700 900142'});
    await device.setOnline(true);

    expect(device.fakeApi.listRecords('client')).toMatchObject([{hasAllergy: true, phone: '07700 900142'}]);
  });
});

describe('a pull of 1,200 clients', () => {
  let device;

  beforeEach(async () => {
    device = await startOfflineTestDevice();
    Array.from({length: 1200}, () => device.fakeApi.putRecord('client', {name: 'Mara Vint'}));
    device.fakeApi.setReachable(true);
  });

  test('follows the cursor through every page', async () => {
    await device.account.syncEngine.requestSync();

    expect(device.store.getClientCount()).toBe(1200);
  });

  test('does not advance the cursor past a page that was not stored', async () => {
    const failingKey = 'clientPage:35';
    device.storage.interceptCalls(({keys}) => {
      if (keys.includes(failingKey)) {
        throw new Error('injected failure');
      }
    });

    await device.account.syncEngine.requestSync();

    expect(device.store.getCursor()).toMatch(/^500\./);
  });

  test('keeps the stored pages when a later request fails', async () => {
    device.fakeApi.interceptNextRequest('GET /sync', respond => respond());
    expectLoggedError('sync records');
    device.fakeApi.failNextRequest('GET /sync', 503, 'service_unavailable');

    expect(await device.account.syncEngine.requestSync()).toBe(false);

    expect(device.store.getCursor()).toMatch(/^500\./);
  });

  test('resumes after a restart between two writes', async () => {
    device.storage.failNextWrite(3);
    await device.account.syncEngine.requestSync();

    await device.restartApp();
    await advanceTime();

    expect(device.store.getClientCount()).toBe(1200);
  });
});

test('the first pull sends no cursor', async () => {
  const device = await startTestDevice();

  expect(device.fakeApi.listRequests('GET /sync')[0].params.since).toBeUndefined();
});

test('a set that arrives one launch before its client is in the summary', async () => {
  const device = await startTestDevice();
  device.fakeApi.putRecord('lashSet', SET_FIELDS);
  await advanceTime();
  await device.restartApp();

  device.fakeApi.putRecord('client', {id: CLIENT_ID, name: 'Mara Vint'});
  await advanceTime();

  expect(device.store.getLastSetSummary(CLIENT_ID)).toMatchObject({lastSetAt: '2027-01-03', setCount: 1});
});

test('an unknown enum value and an unknown field are kept through a local edit', async () => {
  const device = await startTestDevice();
  device.fakeApi.putRecord('client', {id: CLIENT_ID, name: 'Mara Vint'});
  const lashSet = device.fakeApi.putRecord('lashSet', {...SET_FIELDS, type: 'cluster', tintColor: 'brown'});
  await advanceTime();

  await device.store.updateRecord('lashSet', lashSet.id, {notes: 'Wispy'});

  expect((await device.store.readClientRecords(CLIENT_ID)).lashSets).toMatchObject([
    {type: 'cluster', tintColor: 'brown'},
  ]);
});

test('a pulled photo ends its pending upload', async () => {
  const device = await startOfflineTestDevice();
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  await saveTestSet(device, client.id, {photoCount: 1});
  const [{photoId, parentId: setId}] = device.store.getPendingUploads();
  await device.store.updateUpload(photoId, {uploadState: 'failed', errorCode: 'timeout'});
  device.fakeApi.putRecord('photo', {id: photoId, setId, position: 0, url: `/photos/${photoId}`});

  await device.setOnline(true);

  expect(device.store.getPendingUploads()).toEqual([]);
  expect(await device.store.readRecord('photo', photoId)).toMatchObject({uploadState: 'uploaded'});
});

test('a pull updates the cached user', async () => {
  const device = await startTestDevice();
  device.fakeApi.setPro(true);

  await device.account.syncEngine.requestSync();

  expect(device.store.getUser().isPro).toBe(true);
});

test('a page that was requested before a purchase does not undo Pro', async () => {
  const device = await startTestDevice();
  const deliverResponse = device.delayNextResponse('GET /sync');
  device.account.syncEngine.requestSync();
  await advanceTime();
  await device.setOnline(false);

  await device.store.saveProStatus({isPro: true, checkedAt: '2027-01-10T10:00:00.000Z'});
  await deliverResponse();

  expect(device.store.getUser().isPro).toBe(true);
});

test('a small page is stored with its cursor in one write', async () => {
  const device = await startTestDevice();
  const interceptCall = jest.fn();
  device.storage.interceptCalls(interceptCall);
  const page = {
    clients: [{id: CLIENT_ID, name: 'Mara Vint'}],
    lashSets: [{id: '7c1f0f0e-54c5-4f4e-8a43-0d6d3b1a9e21', ...SET_FIELDS}],
    user: device.store.getUser(),
    cursor: '2',
    hasMore: false,
  };

  await device.store.applyPulledPage(page, {wasPro: false});

  expect(interceptCall.mock.calls.filter(([{method}]) => method === 'setMany')).toHaveLength(1);
});
