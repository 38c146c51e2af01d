import {mapValues, omit, uniq} from 'es-toolkit';
import {createFakeLogger} from '../../../dev/fakes/logger.fake';
import {createFakeStorage} from '../../../dev/fakes/storage.fake';
import {advanceTime, startTestDevice} from '../../../dev/testing/startTestDevice';
import {openStore} from '../openStore';
// Every key of a store that the first release wrote, with its value parsed. It must never be edited.
import FORMAT_2 from './fixtures/format2.json';

const {accountId} = FORMAT_2.metadata.user;
const [MARA_ID, NOOR_ID, , ZOE_ID] = FORMAT_2['clientIds:0'];
const EARLY_SET_CLIENT_ID = '0b0e7a52-6f0c-4c55-9d3e-3a1f2b4c5d6e';

async function createReleasedStorage(replacedValues) {
  const values = {...FORMAT_2, ...replacedValues};
  const storage = createFakeStorage();
  await storage.createStorage(`account-${accountId}`).setMany(mapValues(values, value => JSON.stringify(value)));
  return storage;
}

function openStorage({createStorage}) {
  return openStore({platform: {createStorage, logger: createFakeLogger()}, accountId, getCurrentTime: Date.now});
}

describe('a store of format 2', () => {
  let store;

  beforeEach(async () => {
    store = await openStorage(await createReleasedStorage());
  });

  test('has its user and preferences', () => {
    expect(store.getUser().email).toBe('technician@example.com');
    expect(store.getPreference('isMapRotated')).toBe(true);
  });

  test('has its live clients whole', () => {
    expect(store.getClients()).toMatchObject([MARA_ID, NOOR_ID, ZOE_ID].map(id => FORMAT_2[`client:${id}`]));
  });

  test('has the summary of a client’s live sets', () => {
    expect(store.getLastSetSummary(MARA_ID)).toMatchObject({
      lastSetAt: '2026-12-01',
      styleName: 'Wispy cat',
      setCount: 2,
    });
  });

  test('has a client’s live sets, patch tests and photos', async () => {
    const {lashSets, patchTests, photosBySetId} = await store.readClientRecords(MARA_ID);

    expect(lashSets).toMatchObject([{styleName: 'Wispy cat', map: {presetKey: 'cat'}}, {styleName: 'Natural'}]);
    expect(patchTests).toMatchObject([{result: 'passed', productName: 'Swift Bond'}]);
    expect(photosBySetId.get(lashSets[0].id)).toMatchObject([{uploadState: 'uploaded'}]);
  });

  test('has the photos of its sets whole', async () => {
    const releasedPhotos = Object.keys(FORMAT_2)
      .filter(key => key.startsWith('photo:'))
      .map(key => FORMAT_2[key]);

    const {photosBySetId} = await store.readRecordsOfClients([MARA_ID, NOOR_ID, ZOE_ID]);

    expect(new Set([...photosBySetId.values()].flat())).toEqual(new Set(releasedPhotos));
  });

  test('knows whose patch test is pending', () => {
    expect([MARA_ID, NOOR_ID].map(store.hasPendingPatchTest)).toEqual([false, true]);
  });

  test('has its saved maps', async () => {
    expect(await store.readSavedMaps()).toMatchObject([{name: 'Soft cat'}]);
  });

  test('suggests the recent glues', async () => {
    expect((await store.readRecentValues()).glue).toEqual(['Swift Bond', 'Clear Hold']);
  });

  test('has its queued changes whole and in sequence', () => {
    const expectedChanges = FORMAT_2['pendingRecordIds:0'].flatMap(id => FORMAT_2[`pendingChanges:${id}`]);

    expect(store.getPendingChanges()).toMatchObject(expectedChanges);
  });

  test('limits its queued deletes to the work before them', () => {
    const deletes = store.getPendingChanges().filter(change => change.op === 'delete');

    expect(deletes.map(change => change.unmodifiedSince)).toEqual([
      '2027-01-10T10:00:25.000Z',
      '2027-01-10T10:00:26.000Z',
    ]);
  });

  test('dates only the fields of its queued edits in a restore', async () => {
    const [{payload}] = await store.readRestoreChanges('client', [MARA_ID]);

    expect(payload.fieldUpdatedAt).toEqual({
      allergyDetails: '2027-01-10T10:00:23.000Z',
      notes: '2027-01-10T10:00:24.000Z',
    });
  });

  test('leaves the text of a queued edit out of a restore', async () => {
    const [{payload}] = await store.readRestoreChanges('client', [MARA_ID]);

    expect(payload).not.toHaveProperty('notes');
  });

  test('dates the restore of a record with queued edits by the last sync', async () => {
    const [{payload}] = await store.readRestoreChanges('client', [MARA_ID]);

    expect(payload.updatedAt).toBe('2027-01-10T10:00:21.000Z');
  });

  test('has the rejection of a change', () => {
    expect(store.getRejection(ZOE_ID).code).toBe('free_limit_exceeded');
  });

  test('has its pending photo', () => {
    const [photoId] = FORMAT_2['pendingUploadIds:0'];

    expect(store.getPendingUploads()).toMatchObject([{photoId, fileName: `${photoId}.jpg`, uploadState: 'pending'}]);
  });

  test('has its draft', () => {
    expect(store.getDraft()).toMatchObject(FORMAT_2.draft);
  });

  test('has a set that arrived before its client', async () => {
    await store.createClients([{id: EARLY_SET_CLIENT_ID, name: 'Ida Berg'}]);

    expect((await store.readClientRecords(EARLY_SET_CLIENT_ID)).lashSets).toMatchObject([{date: '2026-09-09'}]);
  });

  test('queues a new change after the stored ones', async () => {
    await store.updateRecord('client', NOOR_ID, {notes: 'Wispy'});

    expect(store.getPendingChanges().at(-1)).toMatchObject({entityId: NOOR_ID, sequence: 17});
  });
});

describe('the draft of a saved set', () => {
  const lashSet = Object.values(FORMAT_2).find(value => value.styleName === 'Natural' && value.id);

  async function migrateDraft(setFields) {
    const formValues = {styleName: 'Doll', notes: 'From the draft'};
    const draft = {...FORMAT_2.draft, clientId: lashSet.clientId, lashSetId: lashSet.id, formValues};
    const storage = await createReleasedStorage({draft, [`lashSet:${lashSet.id}`]: {...lashSet, ...setFields}});
    return (await openStorage(storage)).getDraft();
  }

  test('remembers the values that it replaces', async () => {
    const draft = await migrateDraft({notes: 'As created', updatedAt: lashSet.createdAt});

    expect(draft.previousValues).toEqual({styleName: 'Natural', notes: 'As created'});
  });

  test('has not seen a text that may have arrived after it was started', async () => {
    const draft = await migrateDraft({notes: 'From another device', updatedAt: '2027-01-11T10:00:00.000Z'});

    expect(draft.previousValues.notes).toBeNull();
  });
});

/** The id that the migration gives the draft is random. */
function getEntriesWithoutDraftId(storage) {
  const entries = storage.getEntries();
  return {...entries, draft: omit(JSON.parse(entries.draft), ['id'])};
}

test('a migration that is interrupted at any write gives the same store on the next launch', async () => {
  const expectedStorage = await createReleasedStorage();
  let writeCount = 0;
  expectedStorage.interceptCalls(({method}) => method !== 'getMany' && writeCount++);
  await openStorage(expectedStorage);

  for (let completedCount = 0; completedCount < writeCount; completedCount++) {
    const storage = await createReleasedStorage();
    let remainingCount = completedCount;
    storage.interceptCalls(({method}) => {
      if (method !== 'getMany' && remainingCount-- <= 0) {
        throw new Error('the app was killed');
      }
    });
    await expect(openStorage(storage)).rejects.toMatchObject({code: 'storage_failed'});
    storage.interceptCalls(null);

    await openStorage(storage);

    expect(getEntriesWithoutDraftId(storage)).toEqual(getEntriesWithoutDraftId(expectedStorage));
  }
});

test('the migration leaves no key that format 3 does not use', async () => {
  const storage = await createReleasedStorage();

  await openStorage(storage);

  expect(uniq(Object.keys(storage.getEntries()).map(key => key.split(':')[0])).sort()).toEqual([
    'changePage',
    'children',
    'clientPage',
    'draft',
    'lashSet',
    'metadata',
    'pageCounts',
    'patchTest',
    'pendingPatchTestPage',
    'photo',
    'savedMap',
    'summaryPage',
    'uploadPage',
  ]);
});

describe('the first sync after the migration', () => {
  let device;

  /** The released app has synced with the new server, and skipped a form photo. */
  async function launchMigratedApp(getCursor) {
    device = await startTestDevice();
    device.fakeApi.putRecord('client', FORMAT_2[`client:${NOOR_ID}`]);
    device.fakeApi.putRecord('formPhoto', {clientId: NOOR_ID, position: 0, url: '/photos/form'});
    await advanceTime();
    const user = device.store.getUser();
    const entries = {...FORMAT_2, metadata: {...FORMAT_2.metadata, user, cursor: getCursor()}};
    await device.sessionManager.dispose();
    const storage = device.storage.createStorage(`account-${user.accountId}`);
    await storage.clear();
    await storage.setMany(mapValues(entries, value => JSON.stringify(value)));
    device.platform.photoFiles.addSamplePhoto(user.accountId, FORMAT_2['pendingUploadIds:0'][0]);
    device.fakeApi.putRecord('client', {id: MARA_ID, name: 'Mara Vint', updatedAt: '2027-01-01T00:00:00.000Z'});
    await device.setOnline(false);
    await device.restartApp();
    await advanceTime();
  }

  test('does not count as a first sync', async () => {
    await launchMigratedApp(() => device.store.getCursor());

    expect(device.account.syncEngine.statusStore.getState().isFirstSync).toBe(false);
  });

  test('pulls the records that the released app skipped', async () => {
    await launchMigratedApp(() => device.store.getCursor());

    await device.setOnline(true);

    expect(await device.store.readPhotos('formPhoto', NOOR_ID)).toHaveLength(1);
  });

  test('with a released cursor, gives the server every record and queued edit', async () => {
    await launchMigratedApp(() => FORMAT_2.metadata.cursor);

    await device.setOnline(true);

    expect(
      device.fakeApi
        .listRecords('lashSet')
        .map(lashSet => lashSet.styleName)
        .sort(),
    ).toEqual(['Doll', 'Natural', 'Wispy cat']);
    expect(device.store.getClient(MARA_ID)).toMatchObject({
      allergyDetails: 'Latex, gel pads',
      notes: 'Prefers mornings',
    });
    expect(device.store.hasUnsyncedItems()).toBe(false);
  });
});

test('a newer format is refused and left unchanged', async () => {
  const storage = createFakeStorage();
  await storage.createStorage(`account-${accountId}`).setMany({metadata: '{"formatVersion":99}'});

  await expect(openStorage(storage)).rejects.toMatchObject({code: 'unsupported_format'});

  expect(storage.getEntries()).toEqual({metadata: '{"formatVersion":99}'});
});
