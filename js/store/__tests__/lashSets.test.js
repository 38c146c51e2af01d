import {advanceTime, saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';

let device;
let clientId;

beforeEach(async () => {
  device = await startOfflineTestDevice();
  ({id: clientId} = await device.store.createRecord('client', {name: 'Mara Vint'}));
});

function saveSet(fields) {
  return saveTestSet(device, clientId, {fields});
}

async function readPhotos(lashSetId) {
  return (await device.store.readClientRecords(clientId)).photosBySetId.get(lashSetId);
}

test('sets are read newest first', async () => {
  await saveSet({date: '2026-12-01'});
  await saveSet({date: '2027-01-03'});
  await saveSet({date: '2026-11-01'});

  const {lashSets} = await device.store.readClientRecords(clientId);

  expect(lashSets.map(lashSet => lashSet.date)).toEqual(['2027-01-03', '2026-12-01', '2026-11-01']);
});

describe('the last-set summary', () => {
  test('keeps the latest date when an older set is added', async () => {
    await saveSet({date: '2027-01-03', styleName: 'Cat'});

    await saveSet({date: '2026-12-01', styleName: 'Doll'});

    expect(device.store.getLastSetSummary(clientId)).toMatchObject({
      lastSetAt: '2027-01-03',
      styleName: 'Cat',
      setCount: 2,
    });
  });

  test('names the later created of two sets on one day', async () => {
    await saveSet({styleName: 'Cat'});
    await advanceTime(1);

    await saveSet({styleName: 'Doll'});

    expect(device.store.getLastSetSummary(clientId).styleName).toBe('Doll');
  });

  test('moves to another set when the last one is backdated', async () => {
    await saveSet({date: '2026-12-01'});
    const lastSet = await saveSet({date: '2027-01-03'});

    await device.store.updateRecord('lashSet', lastSet.id, {date: '2026-11-01'});

    expect(device.store.getLastSetSummary(clientId)).toMatchObject({lastSetAt: '2026-12-01', setCount: 2});
  });

  test('ignores a deleted set', async () => {
    await saveSet({date: '2026-12-01'});
    const lastSet = await saveSet({date: '2027-01-03'});

    await device.store.deleteRecord('lashSet', lastSet.id);

    expect(device.store.getLastSetSummary(clientId)).toMatchObject({lastSetAt: '2026-12-01', setCount: 1});
  });

  test('is absent after the only set is deleted', async () => {
    const lashSet = await saveSet();

    await device.store.deleteRecord('lashSet', lashSet.id);

    expect(device.store.getLastSetSummary(clientId)).toBeUndefined();
  });
});

test('a later patch test with a result ends the pending one', async () => {
  await device.store.createRecord('patchTest', {clientId, date: '2026-12-01', result: 'pending'});
  expect(device.store.hasPendingPatchTest(clientId)).toBe(true);

  await device.store.createRecord('patchTest', {clientId, date: '2026-12-03', result: 'passed'});

  expect(device.store.hasPendingPatchTest(clientId)).toBe(false);
});

describe('recent values', () => {
  test('are distinct, most recent first', async () => {
    for (const glue of ['Swift Bond', 'Clear Hold', 'Swift Bond', null]) {
      await advanceTime(1);
      await saveSet({glue});
    }

    expect(await device.store.readRecentValues()).toEqual({
      styleName: [],
      glue: ['Swift Bond', 'Clear Hold'],
      products: [],
      batchesByGlue: {},
    });
  });

  test('lose what only a deleted set held', async () => {
    await saveSet({styleName: 'Cat', glue: 'Swift Bond'});
    const deletedSet = await saveSet({styleName: 'Doll', glue: 'Swift Bond'});

    await device.store.deleteRecord('lashSet', deletedSet.id);

    expect(await device.store.readRecentValues()).toMatchObject({styleName: ['Cat'], glue: ['Swift Bond']});
  });

  test('lose what only a deleted client’s sets held', async () => {
    await saveSet({products: 'Foam pads'});

    await device.store.deleteRecord('client', clientId);

    expect((await device.store.readRecentValues()).products).toEqual([]);
  });

  test('come from the clients seen last in a large account', async () => {
    const createFields = (date, glue) => ({name: 'Noor', lashSet: {date, type: 'classic', glue}});
    const earlierClients = Array.from({length: 60}, () => createFields('2026-01-01', 'Clear Hold'));

    await device.store.createClients([...earlierClients, createFields('2027-01-03', 'Swift Bond')]);

    expect((await device.store.readRecentValues()).glue).toEqual(['Swift Bond', 'Clear Hold']);
  });

  test('give each glue’s latest batch', async () => {
    await saveSet({date: '2026-12-01', glue: 'Swift Bond', glueBatch: 'B-2'});
    await saveSet({date: '2026-11-01', glue: 'Swift Bond', glueBatch: 'B-1'});
    await saveSet({date: '2027-01-03', glue: 'Swift Bond'});

    expect((await device.store.readRecentValues()).batchesByGlue).toEqual({'Swift Bond': 'B-2'});
  });

  test('include those used on another device', async () => {
    device.fakeApi.putRecord('lashSet', {clientId, date: '2027-01-03', type: 'classic', styleName: 'Wet look'});

    await device.setOnline(true);

    expect((await device.store.readRecentValues()).styleName).toEqual(['Wet look']);
  });
});

describe('the photos of a set', () => {
  let lashSetId;
  let photos;

  beforeEach(async () => {
    ({id: lashSetId} = await saveTestSet(device, clientId, {photoCount: 2}));
    photos = await readPhotos(lashSetId);
  });

  test('are queued for upload across a restart', async () => {
    await device.restartApp();

    expect(device.store.getPendingUploads()).toMatchObject([
      {photoId: photos[0].id, parentId: lashSetId, position: 0, attempts: 0, uploadState: 'pending'},
      {photoId: photos[1].id, parentId: lashSetId, position: 1, attempts: 0, uploadState: 'pending'},
    ]);
  });

  test('are read with their client without a key of their own', async () => {
    const keyLists = [];
    device.storage.interceptCalls(({keys}) => keyLists.push(keys));

    await device.store.readClientRecords(clientId);

    expect(keyLists).toEqual([[`children:${clientId}`], [`lashSet:${lashSetId}`, `children:${lashSetId}`]]);
  });

  test('show their latest upload state when read with their client', async () => {
    await device.store.completeUpload(photos[0].id, {storageKey: 'key', url: '/photos/1'});

    const {photosBySetId} = await device.store.readClientRecords(clientId);

    expect(photosBySetId.get(lashSetId)).toMatchObject([{uploadState: 'uploaded'}, {uploadState: 'pending'}]);
  });

  test('keep their positions when one is replaced', async () => {
    const edit = {addedPhotos: [device.createPhotoFile()], removedPhotoIds: [photos[0].id]};

    await device.store.saveLashSet({lashSetId, clientId, fields: {}, ...edit});

    expect((await readPhotos(lashSetId)).map(photo => photo.position)).toEqual([1, 2]);
  });

  test('can be added to later, after the others', async () => {
    await device.store.addPhotos('photo', lashSetId, [device.createPhotoFile()]);

    expect(device.store.getPendingUploads().map(upload => upload.position)).toEqual([0, 1, 2]);
  });

  test('take none of a selection that would make more than 12', async () => {
    const photoFiles = Array.from({length: 11}, () => device.createPhotoFile());

    await expect(device.store.addPhotos('photo', lashSetId, photoFiles)).rejects.toMatchObject({
      code: 'photo_limit_exceeded',
    });

    expect(await readPhotos(lashSetId)).toHaveLength(2);
  });

  test('can be removed in the editor after they were deleted elsewhere', async () => {
    await device.store.deleteRecord('photo', photos[0].id);

    const lashSet = await device.store.saveLashSet({
      lashSetId,
      clientId,
      fields: {notes: 'Wispy'},
      removedPhotoIds: [photos[0].id],
    });

    expect(lashSet.notes).toBe('Wispy');
  });

  test('leave the upload queue when the set is deleted', async () => {
    await device.store.deleteRecord('lashSet', lashSetId);

    expect(device.store.getPendingUploads()).toEqual([]);
  });

  test('stay deleted when their upload completes afterwards', async () => {
    await device.store.deleteRecord('photo', photos[0].id);

    await device.store.completeUpload(photos[0].id, {storageKey: 'key', url: '/photos/1'});

    expect(await readPhotos(lashSetId)).toEqual([photos[1]]);
  });

  test('are rejected items when their upload has failed', async () => {
    await device.store.updateUpload(photos[1].id, {uploadState: 'failed', errorCode: 'invalid_photo'});

    expect(device.store.getUnsyncedItems().at(-1)).toMatchObject({
      recordId: photos[1].id,
      clientName: 'Mara Vint',
      state: 'rejected',
      errorCode: 'invalid_photo',
    });
  });
});
