import {advanceTime, saveTestSet, startTestDevice} from '../../../dev/testing/startTestDevice';

let device;
let mara;
let backup;

beforeEach(async () => {
  device = await startTestDevice();
  mara = await device.store.createRecord('client', {name: 'Mara Vint'});
  await advanceTime(1000);
  backup = device.fakeApi.createBackup();
});

/** Syncs the work so far, and restores the backup while the device is offline. */
async function restoreServer() {
  await advanceTime(1000);
  await device.setOnline(false);
  device.fakeApi.restoreBackup(backup);
}

function countServerRecords() {
  return ['client', 'lashSet', 'patchTest', 'savedMap'].map(entity => device.fakeApi.listRecords(entity).length);
}

test('an edit made after the backup returns with its own timestamp', async () => {
  await device.store.updateRecord('client', mara.id, {hasAllergy: true, allergyDetails: 'Latex'});
  await restoreServer();

  await device.setOnline(true);

  const expectedClient = {allergyDetails: 'Latex', updatedAt: '2027-01-10T10:00:01.000Z'};
  expect(device.fakeApi.listRecords('client')).toMatchObject([expectedClient]);
  expect(device.store.getClient(mara.id)).toMatchObject(expectedClient);
});

test('records of every type that were created after the backup return', async () => {
  const noor = await device.store.createRecord('client', {name: 'Noor Haddad'});
  await saveTestSet(device, noor.id);
  await device.store.createRecord('patchTest', {clientId: noor.id, date: '2027-01-01', result: 'passed'});
  await device.store.createRecord('savedMap', {name: 'Fox', map: {zones: [], strokes: []}});
  await restoreServer();

  await device.setOnline(true);

  expect(countServerRecords()).toEqual([2, 1, 1, 1]);
});

test('a queued edit of a lost record is applied after the record has returned', async () => {
  const noor = await device.store.createRecord('client', {name: 'Noor Haddad'});
  await restoreServer();
  await device.store.updateRecord('client', noor.id, {notes: 'Wispy'});

  await device.setOnline(true);

  expect(device.store.hasUnsyncedItems()).toBe(false);
  expect(device.fakeApi.listRecords('client')).toContainEqual(expect.objectContaining({notes: 'Wispy'}));
});

test('a push that the backup lacks is noticed although no pull followed it', async () => {
  await device.setOnline(false);
  await device.store.createRecord('client', {name: 'Noor Haddad'});
  device.fakeApi.interceptNextRequest('POST /sync', respond => {
    device.fakeApi.setReachable(false);
    return respond();
  });
  await device.setOnline(true);
  await restoreServer();

  await device.setOnline(true);

  expect(device.fakeApi.listRecords('client')).toHaveLength(2);
});

test('a resend that is interrupted is repeated after a restart', async () => {
  await saveTestSet(device, mara.id);
  await restoreServer();
  device.loseNextResponse('POST /sync');
  await device.setOnline(true);

  await device.restartApp();
  await advanceTime();

  expect(countServerRecords()).toEqual([1, 1, 0, 0]);
});

describe('a resend that was interrupted after the clients', () => {
  beforeEach(async () => {
    await device.store.createRecord('client', {name: 'Noor Haddad'});
    await saveTestSet(device, mara.id);
    await restoreServer();
    device.fakeApi.interceptNextRequest('POST /sync', respond => {
      device.fakeApi.setReachable(false);
      return respond();
    });
    await device.setOnline(true);
    await device.setOnline(false);
  });

  test('resumes with the sets', async () => {
    const requestCount = device.fakeApi.listRequests('POST /sync').length;

    await device.setOnline(true);

    expect(device.fakeApi.listRequests('POST /sync').slice(requestCount)).toMatchObject([
      {body: {changes: [{entity: 'lashSet'}]}},
    ]);
  });

  test('starts over if the server has been restored again', async () => {
    device.fakeApi.restoreBackup(backup);

    await device.setOnline(true);

    expect(countServerRecords()).toEqual([2, 1, 0, 0]);
  });
});

test('a lost photo is uploaded again from its file', async () => {
  await saveTestSet(device, mara.id, {photoCount: 1});
  await restoreServer();

  await device.setOnline(true);

  expect(device.fakeApi.listRecords('photo')).toHaveLength(1);
});

test('an upload that the backup lacks is noticed although no pull followed it', async () => {
  const lashSet = await saveTestSet(device, mara.id);
  await advanceTime(1000);
  backup = device.fakeApi.createBackup();
  device.fakeApi.interceptNextRequest('POST /photos', respond => {
    device.fakeApi.setReachable(false);
    return respond();
  });
  await device.store.addPhotos('photo', lashSet.id, [await device.createPhotoFile()]);
  await restoreServer();

  await device.setOnline(true);

  expect(device.fakeApi.listRecords('photo')).toHaveLength(1);
});

test('a lost photo whose file is not on this device is removed from its set', async () => {
  const lashSet = await saveTestSet(device, mara.id, {photoCount: 1});
  await restoreServer();
  await device.platform.photoFiles.deleteAccountFiles(device.store.getUser().accountId);

  await device.setOnline(true);

  expect(await device.store.readPhotos('photo', lashSet.id)).toEqual([]);
});

describe('a lost form photo that was moved, and whose file is not on this device', () => {
  let photoId;

  beforeEach(async () => {
    const noor = await device.store.createRecord('client', {name: 'Noor Haddad'});
    photoId = device.fakeApi.putRecord('formPhoto', {clientId: mara.id, position: 0}).id;
    await advanceTime();
    await device.store.moveRecord('formPhoto', photoId, noor.id);
    await restoreServer();
    await device.setOnline(true);
  });

  test('waits in the queue for another device’s upload', () => {
    expect(device.store.getUnsyncedItems()).toMatchObject([{recordId: photoId, errorCode: 'record_not_found'}]);
  });

  test('leaves the queue when it is deleted', async () => {
    await device.store.deleteRecord('formPhoto', photoId);
    await advanceTime();

    expect(device.store.hasUnsyncedItems()).toBe(false);
  });
});

test('a form photo that another device uploads again under another client leaves its old client', async () => {
  const noor = await device.store.createRecord('client', {name: 'Noor Haddad'});
  const {id} = device.fakeApi.putRecord('formPhoto', {clientId: mara.id, position: 0});
  await advanceTime();

  // An upload gives a photo an updatedAt that equals its createdAt.
  const [{createdAt}] = device.fakeApi.listRecords('formPhoto');
  device.fakeApi.putRecord('formPhoto', {id, clientId: noor.id, updatedAt: createdAt});
  await advanceTime();

  expect(await device.store.readPhotos('formPhoto', mara.id)).toEqual([]);
});

test('a lost record with an invalid edit returns once the edit is corrected', async () => {
  device.fakeApi.rejectChanges(change => change.payload.name === 'Invalid' && 'validation_failed');
  const noor = await device.store.createRecord('client', {name: 'Noor Haddad', notes: 'Wispy'});
  await restoreServer();
  await device.store.updateRecord('client', noor.id, {name: 'Invalid'});
  await device.setOnline(true);

  await device.store.updateRecord('client', noor.id, {name: 'Noor Ross'});
  await advanceTime();

  expect(device.fakeApi.listRecords('client')).toContainEqual(
    expect.objectContaining({name: 'Noor Ross', notes: 'Wispy'}),
  );
  expect(device.store.hasUnsyncedItems()).toBe(false);
});

describe('when an invalid edit makes the server reject the restore of an allergy', () => {
  const allergy = {hasAllergy: true, allergyDetails: 'Latex'};

  beforeEach(async () => {
    device.fakeApi.rejectChanges(change => change.payload.name === 'Invalid' && 'validation_failed');
    await device.store.updateRecord('client', mara.id, allergy);
    await restoreServer();
    await device.store.updateRecord('client', mara.id, {name: 'Invalid'});
    await device.setOnline(true);
  });

  test('the full pull leaves the allergy on this device', () => {
    expect(device.store.getClient(mara.id)).toMatchObject(allergy);
  });

  test('the allergy reaches the server once the edit is corrected', async () => {
    await device.store.updateRecord('client', mara.id, {name: 'Mara Ross'});
    await advanceTime();

    expect(device.fakeApi.listRecords('client')).toMatchObject([{name: 'Mara Ross', ...allergy}]);
  });
});
