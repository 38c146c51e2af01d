import assert from 'node:assert/strict';
import {syncInOrder} from '../devices';

export const SET_FIELDS = {date: '2026-09-14', type: 'classic'};

export function generateClientFields(clientCount) {
  return Array.from({length: clientCount}, (_, index) => ({name: `Client ${index}`}));
}

/** @returns {Promise<string>} The id of a client that every device has pulled. */
export async function createSharedClient(devices) {
  const {id} = await devices[0].store.createRecord('client', {name: 'Mara Vint', email: 'mara@example.com'});
  await syncInOrder(...devices);
  return id;
}

export function assertClientFields(devices, clientId, expectedFields) {
  for (const {store} of devices) {
    const client = store.getClient(clientId);
    assert.deepEqual(client, {...client, ...expectedFields});
  }
}

export function assertClientCounts(devices, expectedCounts) {
  assert.deepEqual(
    devices.map(device => device.store.getClientCount()),
    expectedCounts,
  );
}
