import {advanceTime, saveTestSet, startTestDevice} from '../../../dev/testing/startTestDevice';

let device;
let mara;
let noor;
let lashSet;

beforeEach(async () => {
  device = await startTestDevice();
  [mara, noor] = await device.store.createClients([{name: 'Mara Vint'}, {name: 'Noor Haddad'}]);
  lashSet = await saveTestSet(device, mara.id, {photoCount: 1});
  await advanceTime(1000);
  await device.setOnline(false);
});

function moveSet(client) {
  return device.store.moveRecord('lashSet', lashSet.id, client.id);
}

function countSets() {
  return [mara, noor].map(client => device.store.getLastSetSummary(client.id)?.setCount ?? 0);
}

async function countPhotos(client) {
  return (await device.store.readClientRecords(client.id)).photosBySetId.get(lashSet.id).length;
}

test('a moved set leaves one summary and joins the other', async () => {
  await moveSet(noor);

  expect(countSets()).toEqual([0, 1]);
});

test('a move on another device is followed', async () => {
  device.fakeApi.putRecord('lashSet', {id: lashSet.id, clientId: noor.id});

  await device.setOnline(true);

  expect(countSets()).toEqual([0, 1]);
});

test('a client at the free limit takes no set', async () => {
  for (let setIndex = 0; setIndex < 10; setIndex++) {
    await saveTestSet(device, noor.id);
  }

  await expect(moveSet(noor)).rejects.toMatchObject({code: 'free_limit_exceeded'});
});

test('the draft of a moved set outlives the delete of its old client', async () => {
  await device.store.saveDraftValues({clientId: mara.id, lashSetId: lashSet.id, formValues: {notes: 'Wispy'}});
  await moveSet(noor);

  await device.store.deleteRecord('client', mara.id);

  expect(device.store.getDraft()).toMatchObject({clientId: noor.id, formValues: {notes: 'Wispy'}});
});

test('the pending photo of a moved set outlives the delete of its old client', async () => {
  await device.store.addPhotos('photo', lashSet.id, [device.createPhotoFile()]);
  await moveSet(noor);
  await device.store.deleteRecord('client', mara.id);

  await device.setOnline(true);

  expect(device.fakeApi.listRecords('photo')).toHaveLength(2);
  expect(device.fakeApi.listRecords('client')).toMatchObject([{name: 'Noor Haddad'}]);
});

test('a pending photo is uploaded when another device has moved its set out of a client deleted here', async () => {
  await device.store.addPhotos('photo', lashSet.id, [device.createPhotoFile()]);
  await device.store.deleteRecord('client', mara.id);
  device.fakeApi.putRecord('lashSet', {id: lashSet.id, clientId: noor.id});

  await device.setOnline(true);

  expect(device.fakeApi.listRecords('photo')).toHaveLength(2);
});

test('a new set that is moved offline outlives the delete of its first client on another device', async () => {
  const newSet = await saveTestSet(device, noor.id);
  await device.store.moveRecord('lashSet', newSet.id, mara.id);
  device.fakeApi.deleteRecord('client', noor.id);

  await device.setOnline(true);

  expect(countSets()).toEqual([2, 0]);
});

test('a form photo that moves before its upload arrives under its new client', async () => {
  const photoFile = device.createPhotoFile();
  await device.store.addPhotos('formPhoto', mara.id, [photoFile]);
  await device.store.moveRecord('formPhoto', photoFile.id, noor.id);

  await device.setOnline(true);

  expect(device.fakeApi.listRecords('formPhoto')).toMatchObject([{clientId: noor.id}]);
  expect(device.store.hasUnsyncedItems()).toBe(false);
});

test('a set that another device moved away outlives a tombstone of its old client on an earlier page', async () => {
  device.fakeApi.putRecord('lashSet', {id: lashSet.id, clientId: noor.id});
  device.fakeApi.deleteRecord('client', mara.id);
  Array.from({length: 500}, () => device.fakeApi.putRecord('client', {name: 'Amara'}));
  device.fakeApi.putRecord('lashSet', {id: lashSet.id, notes: 'Edited again'});

  await device.setOnline(true);

  expect(await countPhotos(noor)).toBe(1);
});

test('a set that was moved to a client that another device deleted returns with its photo', async () => {
  await moveSet(noor);
  device.fakeApi.deleteRecord('client', noor.id);

  await device.setOnline(true);

  expect(await countPhotos(mara)).toBe(1);
});

test('a new set that its first client cannot take is created under the client that it was moved to', async () => {
  device.fakeApi.rejectChanges(change => change.payload.clientId === mara.id && 'free_limit_exceeded');
  const newSet = await saveTestSet(device, mara.id);
  await device.store.moveRecord('lashSet', newSet.id, noor.id);
  await device.setOnline(true);

  await device.restartApp();
  await advanceTime();

  expect(device.fakeApi.listRecords('lashSet')).toMatchObject([{clientId: mara.id}, {clientId: noor.id}]);
  expect(device.store.hasUnsyncedItems()).toBe(false);
});

describe('when the server rejects a move', () => {
  beforeEach(async () => {
    device.fakeApi.rejectChanges(change => change.payload.clientId === noor.id && 'free_limit_exceeded');
    await moveSet(noor);
    await device.setOnline(true);
  });

  test('it needs the user’s attention under the new client', () => {
    expect(device.store.getUnsyncedItems()).toMatchObject([
      {clientName: 'Noor Haddad', errorCode: 'free_limit_exceeded'},
    ]);
  });

  test('moving the set back settles it', async () => {
    await moveSet(mara);
    await advanceTime();

    expect(device.store.hasUnsyncedItems()).toBe(false);
    expect(countSets()).toEqual([1, 0]);
  });

  test('the delete of the old client waits, because it would take the set', async () => {
    await device.store.deleteRecord('client', mara.id);
    await advanceTime();

    expect(device.fakeApi.listRecords('lashSet')).toHaveLength(1);
  });

  test('the set outlives both clients if another device has moved it to a third', async () => {
    const amara = device.fakeApi.putRecord('client', {name: 'Amara'});
    device.fakeApi.putRecord('lashSet', {id: lashSet.id, clientId: amara.id});
    [mara, noor].forEach(client => device.fakeApi.deleteRecord('client', client.id));
    await advanceTime();

    expect(await countPhotos(amara)).toBe(1);
  });

  test('the tombstone of the new client returns the set to the old one', async () => {
    device.fakeApi.deleteRecord('client', noor.id);
    await advanceTime();

    expect(await countPhotos(mara)).toBe(1);
  });
});
