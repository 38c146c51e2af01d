import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {advanceTime, saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';

const UPLOAD_ROUTE = 'POST /photos';
const TEN_MINUTES_MS = 600000;

let device;

beforeEach(async () => {
  device = await startOfflineTestDevice();
});

async function savePhotos(photoCount = 1) {
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  const lashSet = await saveTestSet(device, client.id, {photoCount});
  return device.store.readPhotos('photo', lashSet.id);
}

async function readUploadState(photo) {
  return (await device.store.readRecord('photo', photo.id)).uploadState;
}

function failUploads(count, status, code) {
  for (let index = 0; index < count; index += 1) {
    device.fakeApi.failNextRequest(UPLOAD_ROUTE, status, code);
  }
}

const countUploadRequests = () => device.fakeApi.listRequests(UPLOAD_ROUTE).length;
const countFiles = () => device.platform.photoFiles.listUris().length;

test('uploads photos in order, each with its id, set and position', async () => {
  const [first, second] = await savePhotos(2);
  await device.setOnline(true);
  expect(device.fakeApi.listRequests(UPLOAD_ROUTE)).toMatchObject([
    {body: {id: first.id, setId: first.setId, position: '0'}},
    {body: {id: second.id, setId: first.setId, position: '1'}},
  ]);
});

test('uploads a form photo with its client and its time', async () => {
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  await device.store.addPhotos('formPhoto', client.id, [device.createPhotoFile()]);
  await device.setOnline(true);
  expect(device.fakeApi.listRequests(UPLOAD_ROUTE)).toMatchObject([
    {body: {clientId: client.id, createdAt: '2027-01-10T10:00:00.000Z'}},
  ]);
});

test('marks an uploaded photo and keeps its file', async () => {
  const [photo] = await savePhotos();
  await device.setOnline(true);
  expect(await readUploadState(photo)).toBe('uploaded');
  expect(countFiles()).toBe(1);
});

test('waits while the set is not on the server', async () => {
  device.fakeApi.rejectChanges(change => change.entity === 'lashSet' && 'free_limit_exceeded');
  await savePhotos();
  await device.setOnline(true);
  expect(countUploadRequests()).toBe(0);
});

test('waits for the delete of a photo that it replaces', async () => {
  const [photo] = await savePhotos();
  await device.setOnline(true);
  expectLoggedError('sync records');
  device.fakeApi.failNextRequest('POST /sync', 503, 'service_unavailable');
  const addedPhotos = [device.createPhotoFile()];
  await device.store.saveLashSet({lashSetId: photo.setId, fields: {}, addedPhotos, removedPhotoIds: [photo.id]});
  await advanceTime();
  expect(await readUploadState(addedPhotos[0])).toBe('pending');
  await advanceTime(1000);
  expect(await readUploadState(addedPhotos[0])).toBe('uploaded');
});

test('resumes after a restart', async () => {
  const [photo] = await savePhotos();
  await device.restartApp();
  await device.setOnline(true);
  expect(await readUploadState(photo)).toBe('uploaded');
});

test('uploads a pending photo after the documents path changes', async () => {
  const [photo] = await savePhotos();
  const {photoFiles} = device.platform;
  const [previousUri] = photoFiles.listUris();
  const movedUri = photoFiles.createTemporaryFile(await photoFiles.readBlob(previousUri));
  await photoFiles.deleteAccountFiles(device.store.getUser().accountId);
  jest.spyOn(photoFiles, 'findFileUri').mockResolvedValue(movedUri);
  await device.restartApp();
  await device.setOnline(true);
  expect(await readUploadState(photo)).toBe('uploaded');
});

test('refreshes an expired session token', async () => {
  const [photo] = await savePhotos();
  failUploads(1, 401, 'unauthenticated');
  await device.setOnline(true);
  expect(device.fakeApi.listRequests('POST /auth/refresh')).toHaveLength(1);
  expect(await readUploadState(photo)).toBe('uploaded');
});

describe('retries', () => {
  test('backs off after a failure', async () => {
    await savePhotos();
    failUploads(1, 503, 'service_unavailable');
    await device.setOnline(true);
    await advanceTime(499);
    expect(countUploadRequests()).toBe(1);
    await advanceTime(501);
    expect(countUploadRequests()).toBe(2);
  });

  test('marks a photo as failed after 5 retries', async () => {
    const [photo] = await savePhotos();
    failUploads(10, 503, 'service_unavailable');
    await device.setOnline(true);
    await advanceTime(TEN_MINUTES_MS);
    expect(countUploadRequests()).toBe(6);
    expect(await readUploadState(photo)).toBe('failed');
  });

  test('retryUpload sends a failed photo again', async () => {
    const [photo] = await savePhotos();
    failUploads(1, 409, 'photo_limit_exceeded');
    await device.setOnline(true);
    await device.account.photoUploader.retryUpload(photo.id);
    await advanceTime();
    expect(await readUploadState(photo)).toBe('uploaded');
  });

  test('the first failure stores its reason', async () => {
    await savePhotos();
    failUploads(1, 503, 'service_unavailable');
    await device.setOnline(true);
    expect(device.store.getPendingUploads()).toMatchObject([{uploadState: 'pending', errorCode: 'server_error'}]);
  });

  test('a 429 is retried without using an attempt', async () => {
    const [photo] = await savePhotos();
    failUploads(8, 429, 'rate_limited');
    await device.setOnline(true);
    expect(device.store.getPendingUploads()).toMatchObject([{attempts: 0, errorCode: null}]);
    await advanceTime(TEN_MINUTES_MS);
    expect(await readUploadState(photo)).toBe('uploaded');
  });

  test('a 429 is repeated after its Retry-After', async () => {
    await savePhotos();
    device.fakeApi.interceptNextRequest(UPLOAD_ROUTE, () => ({status: 429, headers: {'retry-after': '30'}, data: {}}));
    await device.setOnline(true);
    await advanceTime(29999);
    expect(device.fakeApi.listRecords('photo')).toHaveLength(0);
    await advanceTime(1);
    expect(device.fakeApi.listRecords('photo')).toHaveLength(1);
  });

  test('time offline uses no attempts', async () => {
    await savePhotos();
    failUploads(1, 503, 'service_unavailable');
    await device.setOnline(true);
    await device.setOnline(false);
    await advanceTime(TEN_MINUTES_MS);
    expect(device.store.getPendingUploads()).toMatchObject([{attempts: 1, uploadState: 'pending'}]);
  });

  test('a reconnect restores the attempts used before the outage was reported', async () => {
    await savePhotos();
    failUploads(3, 503, 'service_unavailable');
    await device.setOnline(true);
    await advanceTime(1000);
    await device.setOnline(false);
    await device.setOnline(true);
    expect(device.store.getPendingUploads()).toMatchObject([{attempts: 1}]);
  });

  test('a photo that failed once does not hold back the next', async () => {
    const [first, second] = await savePhotos(2);
    failUploads(1, 500, 'internal_error');
    await device.setOnline(true);
    await advanceTime(1000);
    const uploadedIds = device.fakeApi.listRequests(UPLOAD_ROUTE).map(request => request.body.id);
    expect(uploadedIds).toEqual([first.id, second.id, first.id]);
  });

  test('a 200 response that is not JSON leaves the photo pending', async () => {
    const [photo] = await savePhotos();
    device.platform.photoTransfer.uploadFile = async () => ({
      status: 200,
      headers: {},
      body: '<html>Wi-Fi login</html>',
    });
    await device.setOnline(true);
    expect(await readUploadState(photo)).toBe('pending');
  });

  test('a lost response leaves one photo on the server', async () => {
    const [photo] = await savePhotos();
    device.loseNextResponse(UPLOAD_ROUTE);
    await device.setOnline(true);
    await advanceTime(1000);
    expect(device.fakeApi.listRecords('photo')).toMatchObject([{id: photo.id}]);
    expect(await readUploadState(photo)).toBe('uploaded');
  });
});

describe('timeout', () => {
  async function startStalledUpload() {
    const uploadFile = jest.spyOn(device.platform.photoTransfer, 'uploadFile');
    device.fakeApi.interceptNextRequest(UPLOAD_ROUTE, () => new Promise(() => {}));
    await savePhotos();
    await device.setOnline(true);
    return uploadFile.mock.calls[0][0];
  }

  test('aborts after 15 s without progress', async () => {
    await startStalledUpload();
    await advanceTime(15000);
    expect(device.store.getPendingUploads()).toMatchObject([{attempts: 1, errorCode: 'timeout'}]);
  });

  test('progress restarts the timeout', async () => {
    const {onProgress, signal} = await startStalledUpload();
    await advanceTime(14000);
    onProgress();
    await advanceTime(14000);
    expect(signal.aborted).toBe(false);
  });
});

describe('permanent failures', () => {
  test.each([
    [400, 'invalid_photo'],
    [409, 'photo_limit_exceeded'],
    [413, 'payload_too_large'],
  ])('%i %s fails at once and keeps the file', async (status, errorCode) => {
    await savePhotos();
    failUploads(1, status, errorCode);
    await device.setOnline(true);
    await advanceTime(TEN_MINUTES_MS);
    expect(device.store.getPendingUploads()).toMatchObject([{attempts: 1, uploadState: 'failed', errorCode}]);
    expect(countFiles()).toBe(1);
  });

  test('a missing file fails without a request', async () => {
    const photos = await savePhotos();
    await device.platform.photoFiles.deletePhotoFiles(device.store.getUser().accountId, photos);
    await device.setOnline(true);
    expect(device.store.getPendingUploads()).toMatchObject([{uploadState: 'failed', errorCode: 'file_missing'}]);
    expect(countUploadRequests()).toBe(0);
  });
});

describe('a set that two devices overfilled', () => {
  let refusedPhotos;

  beforeEach(async () => {
    refusedPhotos = await savePhotos(2);
    failUploads(2, 409, 'photo_limit_exceeded');
    await device.setOnline(true);
    for (let position = 0; position < 12; position++) {
      const id = `other-${position}`;
      device.fakeApi.putRecord('photo', {id, setId: refusedPhotos[0].setId, position, url: `/photos/${id}`});
    }
    await advanceTime(TEN_MINUTES_MS);
  });

  test('is not sent again while it is full', () => {
    expect(countUploadRequests()).toBe(2);
  });

  test('takes one waiting photo when this device deletes one', async () => {
    await device.store.deleteRecord('photo', 'other-0');
    await advanceTime(1000);
    expect(await Promise.all(refusedPhotos.map(readUploadState))).toEqual(['uploaded', 'failed']);
  });

  test('takes a waiting photo when another device deletes one', async () => {
    device.fakeApi.deleteRecord('photo', 'other-0');
    await advanceTime(1000);
    expect(await readUploadState(refusedPhotos[0])).toBe('uploaded');
  });
});

describe('deletion', () => {
  test('drops an upload to a deleted set, with its file', async () => {
    await savePhotos();
    failUploads(1, 410, 'record_deleted');
    await device.setOnline(true);
    expect(device.store.getPendingUploads()).toEqual([]);
    expect(countFiles()).toBe(0);
  });

  test('a photo that is deleted during its upload stays deleted', async () => {
    const [photo] = await savePhotos();
    device.fakeApi.interceptNextRequest(UPLOAD_ROUTE, async respond => {
      await device.store.deleteRecord('photo', photo.id);
      return respond();
    });
    await device.setOnline(true);
    await advanceTime(1000);
    expect(await device.store.readPhotos('photo', photo.setId)).toEqual([]);
    expect(device.fakeApi.listRecords('photo')).toEqual([]);
    expect(countFiles()).toBe(0);
  });
});
