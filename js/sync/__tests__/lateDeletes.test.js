import {advanceTime, saveTestSet, startTestDevice} from '../../../dev/testing/startTestDevice';

let device;
let clientId;

beforeEach(async () => {
  device = await startTestDevice();
  ({id: clientId} = device.fakeApi.putRecord('client', {name: 'Mara Vint'}));
  await advanceTime(1000);
});

function addSetOnOtherDevice() {
  return device.fakeApi.putRecord('lashSet', {clientId, date: '2027-01-10', type: 'volume'});
}

describe('when another device adds a set after an offline delete of its client', () => {
  beforeEach(async () => {
    await device.setOnline(false);
    await saveTestSet(device, clientId, {photoCount: 1});
    await device.store.deleteRecord('client', clientId);
    await advanceTime(60000);
    addSetOnOtherDevice();
    await device.setOnline(true);
  });

  test('the client returns with the sets of both devices', async () => {
    expect((await device.store.readClientRecords(clientId)).lashSets).toMatchObject([
      {type: 'volume'},
      {type: 'classic'},
    ]);
  });

  test('its pending photo is uploaded', () => {
    expect(device.fakeApi.listRecords('photo')).toHaveLength(1);
  });

  test('the delete is not sent again', () => {
    expect(device.store.hasUnsyncedItems()).toBe(false);
  });

  test('the user is told why, also after a restart', async () => {
    await device.restartApp();

    expect(device.store.getNotices()).toMatchObject([
      {type: 'deleteRefused', entity: 'client', clientName: 'Mara Vint'},
    ]);
  });
});

test('a set that was deleted before its client stays deleted when the client returns', async () => {
  const lashSet = await saveTestSet(device, clientId);
  await advanceTime();
  await device.setOnline(false);
  await device.store.deleteRecord('lashSet', lashSet.id);
  await device.store.deleteRecord('client', clientId);
  await advanceTime(60000);
  addSetOnOtherDevice();

  await device.setOnline(true);

  expect((await device.store.readClientRecords(clientId)).lashSets).toMatchObject([{type: 'volume'}]);
});

test('a set whose delete is refused gets back the upload that the delete had cancelled', async () => {
  const lashSet = await saveTestSet(device, clientId);
  await advanceTime();
  await device.setOnline(false);
  await device.store.addPhotos('photo', lashSet.id, [device.createPhotoFile()]);
  await device.store.deleteRecord('lashSet', lashSet.id);
  await advanceTime(60000);
  device.fakeApi.putRecord('lashSet', {id: lashSet.id, notes: 'From B'});

  await device.setOnline(true);

  expect(device.fakeApi.listRecords('photo')).toHaveLength(1);
});

test('a pending photo keeps its file through a restart while the delete of its client is queued', async () => {
  await device.setOnline(false);
  await saveTestSet(device, clientId, {photoCount: 1});
  await device.store.deleteRecord('client', clientId);
  await device.restartApp();
  await advanceTime(60000);
  addSetOnOtherDevice();

  await device.setOnline(true);

  expect(device.fakeApi.listRecords('photo')).toHaveLength(1);
});

test('a slow clock does not fail the delete of work that the device has seen', async () => {
  addSetOnOtherDevice();
  await advanceTime();
  jest.setSystemTime(new Date('2027-01-07T10:00:00.000Z'));

  await device.store.deleteRecord('client', clientId);
  await advanceTime();

  expect(device.fakeApi.listRecords('client')).toEqual([]);
});
