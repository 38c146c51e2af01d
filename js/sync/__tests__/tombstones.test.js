import {advanceTime, saveTestSet, startTestDevice} from '../../../dev/testing/startTestDevice';

let device;
let client;

beforeEach(async () => {
  device = await startTestDevice();
  client = device.fakeApi.putRecord('client', {name: 'Mara Vint'});
  await advanceTime();
  await device.setOnline(false);
});

function listRecordKeys() {
  return Object.keys(device.storage.getEntries()).filter(key => key.includes(':'));
}

async function deleteClientOnServer() {
  device.fakeApi.deleteRecord('client', client.id);
  await device.setOnline(true);
}

async function saveDraft() {
  const draft = await device.store.saveDraftValues({clientId: client.id, lashSetId: null, formValues: {}});
  await device.store.addDraftPhoto(draft.id, device.createPhotoFile());
}

describe('when another device deletes a client with offline edits and a photo', () => {
  beforeEach(async () => {
    await device.store.updateRecord('client', client.id, {name: 'Mara Vint-Ross'});
    await saveTestSet(device, client.id, {photoCount: 1});
    await deleteClientOnServer();
  });

  test('none of its keys remains in storage', () => {
    expect(listRecordKeys()).toEqual([]);
  });

  test('the queues are empty', () => {
    expect(device.store.hasUnsyncedItems()).toBe(false);
  });

  test('the photo file is deleted', () => {
    expect(device.platform.photoFiles.listUris()).toEqual([]);
  });

  test('the user is told once', () => {
    expect(device.store.getNotices()).toMatchObject([{type: 'workDiscarded', clientName: 'Mara Vint-Ross'}]);
  });
});

test('the user is told of an edit that was pushed just before the tombstone arrived', async () => {
  await device.store.updateRecord('client', client.id, {notes: 'Wispy'});

  await deleteClientOnServer();

  expect(device.store.getNotices()).toHaveLength(1);
});

test('the user is told of an edit that was pushed before a restart', async () => {
  await device.store.updateRecord('client', client.id, {notes: 'Wispy'});
  device.loseNextResponse('GET /sync');
  device.fakeApi.deleteRecord('client', client.id);
  device.fakeApi.setReachable(true);
  await device.account.syncEngine.requestSync();

  await device.restartApp();
  await advanceTime();

  expect(device.store.getNotices()).toHaveLength(1);
});

test('the user is not told of an edit that was synced before the delete', async () => {
  await device.store.updateRecord('client', client.id, {notes: 'Wispy'});
  await device.setOnline(true);

  await deleteClientOnServer();

  expect(device.store.getNotices()).toEqual([]);
});

test('a tombstone discards the client’s draft with its files, and the user is told', async () => {
  await saveDraft();

  await deleteClientOnServer();

  expect(device.store.getDraft()).toBeNull();
  expect(device.platform.photoFiles.listUris()).toEqual([]);
  expect(device.store.getNotices()).toHaveLength(1);
});

test('the notice is still there after a restart', async () => {
  await saveDraft();
  await deleteClientOnServer();

  await device.restartApp();

  expect(device.store.getNotices()).toHaveLength(1);
});

test('a dismissed notice leaves no name in storage', async () => {
  await saveDraft();
  await deleteClientOnServer();

  await device.store.dismissNotices([device.store.getNotices()[0].id]);

  expect(JSON.stringify(device.storage.getEntries())).not.toContain('Mara Vint');
});

test('the user is not told when nothing was unsynced', async () => {
  await deleteClientOnServer();

  expect(device.store.getNotices()).toEqual([]);
});

test('the user is not told about a local delete', async () => {
  await saveTestSet(device, client.id, {photoCount: 1});
  await device.store.deleteRecord('client', client.id);

  await device.setOnline(true);

  expect(device.store.getNotices()).toEqual([]);
});

test('the tombstone of a set updates its client’s summary', async () => {
  await saveTestSet(device, client.id, {fields: {date: '2026-12-01'}});
  const lastSet = await saveTestSet(device, client.id, {fields: {date: '2027-01-03'}});
  await device.setOnline(true);

  device.fakeApi.deleteRecord('lashSet', lastSet.id);
  await advanceTime();

  expect(device.store.getLastSetSummary(client.id)).toMatchObject({lastSetAt: '2026-12-01', setCount: 1});
});

describe('a deleted client with 80 sets of 12 photos', () => {
  beforeEach(async () => {
    for (let setIndex = 0; setIndex < 80; setIndex++) {
      await saveTestSet(device, client.id, {photoCount: 12});
    }
    await device.store.deleteRecord('client', client.id);
    device.fakeApi.setReachable(true);
  });

  test('is removed within the key limit', async () => {
    await device.account.syncEngine.requestSync();

    expect(listRecordKeys()).toEqual([]);
    expect(device.platform.photoFiles.listUris()).toEqual([]);
  });

  test.each([0, 1, 2, 4, 5])('is removed after a restart that follows write %i of the removal', async writeCount => {
    device.fakeApi.interceptNextRequest('GET /sync', respond => {
      device.storage.failNextWrite(writeCount);
      device.fakeApi.setReachable(false);
      return respond();
    });
    expect(await device.account.syncEngine.requestSync()).toBe(false);

    await device.restartApp();
    await device.setOnline(true);

    expect(listRecordKeys()).toEqual([]);
    expect(device.platform.photoFiles.listUris()).toEqual([]);
  });
});
