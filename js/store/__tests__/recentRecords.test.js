import {saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';

let device;
let clientId;

beforeEach(async () => {
  device = await startOfflineTestDevice();
  ({id: clientId} = await device.store.createRecord('client', {name: 'Mara Vint'}));
});

/** Saves one set for each day of January from the 1st to `lastDay`. */
async function saveDailySets(lastDay) {
  const lashSets = [];
  for (let day = 1; day <= lastDay; day++) {
    lashSets.push(await saveTestSet(device, clientId, {fields: {date: `2026-01-${String(day).padStart(2, '0')}`}}));
  }
  return lashSets;
}

async function readRecentDateRange() {
  const {lashSets} = await device.store.readRecentRecords(clientId);
  return [lashSets[0].date, lashSets.at(-1).date];
}

async function countReadKeys(operation) {
  let keyCount = 0;
  device.storage.interceptCalls(({keys}) => (keyCount += keys.length));
  await operation();
  device.storage.interceptCalls(null);
  return keyCount;
}

describe('the recent sets', () => {
  test('are the latest 14, newest first', async () => {
    await saveDailySets(20);

    expect(await readRecentDateRange()).toEqual(['2026-01-20', '2026-01-07']);
  });

  test('leave out an old set that was entered last', async () => {
    await saveDailySets(20);

    await saveTestSet(device, clientId, {fields: {date: '2025-06-01'}});

    expect(await readRecentDateRange()).toEqual(['2026-01-20', '2026-01-07']);
  });

  test('gain an old set whose date is moved forward', async () => {
    const [oldestSet] = await saveDailySets(20);

    await device.store.updateRecord('lashSet', oldestSet.id, {date: '2026-02-01'});

    expect(await readRecentDateRange()).toEqual(['2026-02-01', '2026-01-08']);
  });

  test('replace a deleted set with an earlier one', async () => {
    const lashSets = await saveDailySets(20);

    await device.store.deleteRecord('lashSet', lashSets.at(-1).id);

    expect(await readRecentDateRange()).toEqual(['2026-01-19', '2026-01-06']);
  });

  test('take 29 keys to read from a history of 30', async () => {
    await saveDailySets(30);

    expect(await countReadKeys(() => device.store.readRecentRecords(clientId))).toBe(29);
  });
});

describe('the records in memory', () => {
  beforeEach(async () => {
    await saveTestSet(device, clientId, {photoCount: 1});
    await device.store.readRecentRecords(clientId);
  });

  test('serve a second read', async () => {
    expect(await countReadKeys(() => device.store.readRecentRecords(clientId))).toBe(0);
  });

  test('are not given for another client', async () => {
    const otherClient = await device.store.createRecord('client', {name: 'Noor Haddad'});

    expect(device.store.getRecentRecords(otherClient.id)).toBeUndefined();
  });

  test('are dropped when a patch test is added', async () => {
    await device.store.createRecord('patchTest', {clientId, date: '2026-01-01', result: 'reacted'});

    expect(device.store.getRecentRecords(clientId)).toBeUndefined();
  });

  test('are dropped when a photo is uploaded', async () => {
    const [{photoId}] = device.store.getPendingUploads();

    await device.store.completeUpload(photoId, {storageKey: 'key', url: '/photos/1'});

    expect(device.store.getRecentRecords(clientId)).toBeUndefined();
  });

  test('are dropped when the client is deleted', async () => {
    await device.store.deleteRecord('client', clientId);

    expect(device.store.getRecentRecords(clientId)).toBeUndefined();
  });
});
