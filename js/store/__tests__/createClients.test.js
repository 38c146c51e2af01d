import {startOfflineTestDevice} from '../../../dev/testing/startTestDevice';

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

test('an interrupted import keeps whole batches, each client with its change', async () => {
  const device = await startOfflineTestDevice();
  device.storage.failNextWrite(2);
  await expect(device.store.createClients(generateFieldsList(1200))).rejects.toMatchObject({code: 'storage_failed'});

  await device.restartApp();

  expect(device.store.getClientCount()).toBe(300);
  expect(device.store.getUnsyncedCount()).toBe(300);
});

test('a given id names the record and stays out of the payload', async () => {
  const device = await startOfflineTestDevice();

  await device.store.createClients([{id: 'given-id', name: 'Mara Vint'}]);

  const [{entityId, payload}] = device.store.getPendingChanges();
  expect(entityId).toBe('given-id');
  expect(payload).not.toHaveProperty('id');
});

test('a given set is created for its client', async () => {
  const device = await startOfflineTestDevice();

  const [client] = await device.store.createClients([
    {name: 'Mara Vint', lashSet: {date: '2026-12-20', type: 'classic'}},
  ]);

  expect(client).not.toHaveProperty('lashSet');
  expect(device.store.getLastSetSummary(client.id)).toMatchObject({lastSetAt: '2026-12-20', setCount: 1});
});
