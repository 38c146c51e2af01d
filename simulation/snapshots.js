// A snapshot is a Map from id to live record, with the record's `entity` added.
import {ENTITIES, ENTITY_NAMES} from '../js/domain/entities';

function addRecords(snapshot, entity, records) {
  for (const record of records) {
    if (record.deletedAt) {
      snapshot.delete(record.id);
    } else {
      // A photo's file name exists only on the device that took it.
      snapshot.set(record.id, {...record, entity, fileName: undefined});
    }
  }
}

/** @param {(cursor?: string) => Promise<import('../js/Types').Schemas['PullResponse']>} pullPage */
export async function readSnapshot(pullPage) {
  const snapshot = new Map();
  let page;
  do {
    page = await pullPage(page?.cursor);
    for (const entity of ENTITY_NAMES) {
      addRecords(snapshot, entity, page[ENTITIES[entity].pageProperty]);
    }
  } while (page.hasMore);
  return snapshot;
}

/** Reads the account's records from the server, without touching the device's store. */
export function readServerSnapshot(device) {
  return device.runConnected(() => readSnapshot(device.account.api.pullPage));
}

/** Reads the records that the device's screens would show. */
export async function readDeviceSnapshot({store}) {
  const snapshot = new Map();
  addRecords(snapshot, 'savedMap', await store.readSavedMaps());
  for (const client of store.getClients()) {
    const {lashSets, patchTests, formPhotos, photosBySetId} = await store.readClientRecords(client.id);
    addRecords(snapshot, 'client', [client]);
    addRecords(snapshot, 'lashSet', lashSets);
    addRecords(snapshot, 'patchTest', patchTests);
    addRecords(snapshot, 'formPhoto', formPhotos);
    addRecords(snapshot, 'photo', [...photosBySetId.values()].flat());
  }
  return snapshot;
}
