import {advanceTime, startOfflineTestDevice, startTestDevice} from '../../../dev/testing/startTestDevice';

const EXPORTED_ID = '0b0e7a52-6f0c-4c55-9d3e-3a1f2b4c5d6e';

function generateFieldsList(clientCount) {
  return Array.from({length: clientCount}, (_, index) => ({name: `Client ${index}`}));
}

test('1,200 clients and their changes are read back within the key limit', async () => {
  const device = await startOfflineTestDevice();
  await device.store.createClients(generateFieldsList(1200));

  await device.restartApp();

  expect(device.store.getClientCount()).toBe(1200);
  expect(device.store.getUnsyncedCount()).toBe(1200);
});

test('progress is reported after each batch', async () => {
  const device = await startOfflineTestDevice();
  const onProgress = jest.fn();

  await device.store.createClients(generateFieldsList(310), onProgress);

  expect(onProgress.mock.calls).toEqual([[150], [300], [310]]);
});

test('an interrupted import keeps whole batches, each client with her change', async () => {
  const device = await startOfflineTestDevice();
  device.storage.failNextWrite(2);
  await expect(device.store.createClients(generateFieldsList(1200))).rejects.toMatchObject({code: 'storage_failed'});

  await device.restartApp();

  expect(device.store.getClientCount()).toBe(300);
  expect(device.store.getUnsyncedCount()).toBe(300);
});

test('a client keeps the id that she was exported with', async () => {
  const device = await startOfflineTestDevice();

  await device.store.createClients([{id: EXPORTED_ID, name: 'Mara Vint'}]);

  expect(device.store.getClient(EXPORTED_ID).name).toBe('Mara Vint');
});

test('a deleted client who is imported again survives the next sync', async () => {
  const device = await startTestDevice();
  await device.store.createClients([{id: EXPORTED_ID, name: 'Mara Vint'}]);
  await device.store.deleteRecord('client', EXPORTED_ID);
  await advanceTime();

  await device.store.createClients([{id: EXPORTED_ID, name: 'Mara Vint'}]);
  await advanceTime();

  expect(device.fakeApi.listRecords('client')).toMatchObject([{name: 'Mara Vint'}]);
});
