import {advanceTime, startTestDevice} from '../../../../dev/testing/startTestDevice';
import {mergeClients} from '../mergeClients';

async function createDuplicates() {
  const device = await startTestDevice();
  const {store} = device;
  const target = await store.createRecord('client', {name: 'Mara Vint', notes: 'Pays cash'});
  const source = await store.createRecord('client', {name: 'Mara Vint', notes: 'Likes cat'});
  await store.createRecord('lashSet', {clientId: source.id, date: '2026-12-01', type: 'classic'});
  await store.createRecord('patchTest', {clientId: source.id, date: '2026-11-01', result: 'passed'});
  await advanceTime();
  await device.setOnline(false);
  return {device, clientIds: {sourceId: source.id, targetId: target.id}};
}

function expectMergedOnServer(fakeApi, {targetId}) {
  expect(fakeApi.listRecords('client')).toMatchObject([{notes: 'Pays cash\nLikes cat'}, {isArchived: true}]);
  expect(fakeApi.listRecords('lashSet')).toMatchObject([{clientId: targetId}]);
  expect(fakeApi.listRecords('patchTest')).toMatchObject([{clientId: targetId}]);
}

test('an offline merge reaches the server', async () => {
  const {device, clientIds} = await createDuplicates();

  await mergeClients(device.store, clientIds);
  await device.setOnline(true);

  expectMergedOnServer(device.fakeApi, clientIds);
});

test.each([1, 2, 3])('merging again completes a merge that was interrupted after %i writes', async writeCount => {
  const {device, clientIds} = await createDuplicates();
  device.storage.failNextWrite(writeCount);
  await expect(mergeClients(device.store, clientIds)).rejects.toMatchObject({code: 'storage_failed'});

  await mergeClients(device.store, clientIds);
  await device.setOnline(true);

  expectMergedOnServer(device.fakeApi, clientIds);
});
