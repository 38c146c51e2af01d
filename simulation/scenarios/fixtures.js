import assert from 'node:assert/strict';
import {syncInOrder} from '../devices';
import {readDeviceSnapshot, readServerSnapshot} from '../snapshots';

export const MINUTE_MS = 60 * 1000;
export const SET_FIELDS = {date: '2026-09-14', type: 'classic'};

export function generateClientFields(clientCount) {
  return Array.from({length: clientCount}, (_, index) => ({name: `Client ${index}`}));
}

/** @returns {Promise<string>} The id of a client that every device has pulled. */
export async function createSharedClient(devices, fields) {
  const {id} = await devices[0].store.createRecord('client', {name: 'Mara Vint', email: 'mara@example.com', ...fields});
  await syncInOrder(...devices);
  return id;
}

/** The client is a day old, so that edits can carry past timestamps, which the server does not clamp. */
export async function createOldClient(devices, fields) {
  devices[0].setClockOffset(-24 * 60 * MINUTE_MS);
  const clientId = await createSharedClient(devices, fields);
  devices[0].setClockOffset(0);
  return clientId;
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

export function assertSupersededValues(devices, clientId, expectedValues) {
  for (const {store} of devices) {
    assert.deepEqual(
      store.getClient(clientId).supersededValues?.map(superseded => superseded.value) ?? [],
      expectedValues,
    );
  }
}

export function listNoticeTypes({store}) {
  return store.getNotices().map(notice => notice.type);
}

/** @returns {Promise<{setId: string, photoId: string}>} */
export async function createSetWithPhoto(device, clientId) {
  const photoFile = device.createPhotoFile();
  const {id} = await device.store.saveLashSet({
    lashSetId: null,
    clientId,
    fields: SET_FIELDS,
    addedPhotos: [photoFile],
  });
  return {setId: id, photoId: photoFile.id};
}

/** Asserts that the server and every device hold the same records, and that these have `expectedIds`. */
export async function assertRecordIds(devices, expectedIds) {
  const serverSnapshot = await readServerSnapshot(devices[0]);
  assert.deepEqual(new Set(serverSnapshot.keys()), new Set(expectedIds));
  for (const device of devices) {
    assert.deepEqual(await readDeviceSnapshot(device), serverSnapshot);
  }
}
