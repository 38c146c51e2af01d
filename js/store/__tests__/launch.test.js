import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {saveTestSet, startOfflineTestDevice, startTestDevice} from '../../../dev/testing/startTestDevice';

async function listCalledKeys(device, method, operation) {
  const calledKeys = [];
  device.storage.interceptCalls(call => call.method === method && calledKeys.push(...call.keys));
  await operation();
  device.storage.interceptCalls(null);
  return calledKeys;
}

test('launch reads no set, photo, patch test or saved map', async () => {
  const device = await startTestDevice();
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  await saveTestSet(device, client.id);
  await device.store.createRecord('patchTest', {clientId: client.id, date: '2027-01-01', result: 'passed'});
  await device.store.createRecord('savedMap', {name: 'Fox', map: {zones: [], strokes: []}});
  await device.account.syncEngine.requestSync();
  await device.setOnline(false);

  const readKeys = await listCalledKeys(device, 'getMany', device.restartApp);

  expect(new Set(readKeys)).toEqual(
    new Set(['metadata', 'draft', 'notices', 'pageCounts', 'clientPage:0', 'summaryPage:0']),
  );
});

test('a create after 1,050 queued clients writes only the last page of each table', async () => {
  const device = await startOfflineTestDevice();
  await device.store.createClients(Array.from({length: 1050}, () => ({name: 'Mara Vint'})));

  const writtenKeys = await listCalledKeys(device, 'setMany', () =>
    device.store.createRecord('client', {name: 'Noor'}),
  );

  expect(writtenKeys.filter(key => key.includes('Page'))).toEqual(['clientPage:52', 'changePage:1050']);
});

test('a preference is read at launch', async () => {
  const device = await startOfflineTestDevice();
  await device.store.savePreference('isMapRotated', true);

  await device.restartApp();

  expect(device.store.getPreference('isMapRotated')).toBe(true);
});

describe('when a read fails at launch', () => {
  let device;
  let storedEntries;

  beforeEach(async () => {
    device = await startOfflineTestDevice();
    await device.store.createRecord('client', {name: 'Mara Vint'});
    storedEntries = device.storage.getEntries();
    expectLoggedError('open or close account');
    device.storage.failNextRead(2);
    await device.restartApp();
  });

  test('the session reports the failure', () => {
    expect(device.sessionManager.getSession()).toMatchObject({
      status: 'storageFailed',
      storageError: {code: 'storage_failed'},
    });
  });

  test('nothing is overwritten', () => {
    expect(device.storage.getEntries()).toEqual(storedEntries);
  });

  test('a retry opens the records', async () => {
    await device.sessionManager.restoreSession();

    expect(device.store.getClients()).toMatchObject([{name: 'Mara Vint'}]);
  });
});
