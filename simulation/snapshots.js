// A snapshot is a Map from id to live record, with the record's `entity` added.

const ENTITIES = ['client', 'lashSet', 'patchTest', 'photo', 'savedMap'];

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

/** Reads the account's records from the server, without touching the device's store. */
export function readServerSnapshot(device) {
  return device.runConnected(async () => {
    const snapshot = new Map();
    let page;
    do {
      page = await device.account.api.pullPage(page?.cursor);
      for (const entity of ENTITIES) {
        addRecords(snapshot, entity, page[`${entity}s`]);
      }
    } while (page.hasMore);
    return snapshot;
  });
}

/** Reads the records that the device's screens would show. */
export async function readDeviceSnapshot({store}) {
  const snapshot = new Map();
  addRecords(snapshot, 'savedMap', await store.readSavedMaps());
  for (const client of store.getClients()) {
    const {lashSets, patchTests, photosBySetId} = await store.readClientRecords(client.id);
    addRecords(snapshot, 'client', [client]);
    addRecords(snapshot, 'lashSet', lashSets);
    addRecords(snapshot, 'patchTest', patchTests);
    addRecords(snapshot, 'photo', [...photosBySetId.values()].flat());
  }
  return snapshot;
}
