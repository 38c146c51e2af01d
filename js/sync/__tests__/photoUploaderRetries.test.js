import {advanceTime, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';
import {
  TEN_MINUTES_MS,
  UPLOAD_ROUTE,
  countUploadRequests,
  failUploads,
  readUploadState,
  savePhotos,
} from './uploadFixtures';

let device;

beforeEach(async () => {
  device = await startOfflineTestDevice();
});

describe('retries', () => {
  test('backs off after a failure', async () => {
    await savePhotos(device);
    failUploads(device, 1, 503, 'service_unavailable');
    await device.setOnline(true);
    await advanceTime(499);
    expect(countUploadRequests(device)).toBe(1);
    await advanceTime(501);
    expect(countUploadRequests(device)).toBe(2);
  });

  test('marks a photo as failed after 5 retries', async () => {
    const [photo] = await savePhotos(device);
    failUploads(device, 10, 503, 'service_unavailable');
    await device.setOnline(true);
    await advanceTime(TEN_MINUTES_MS);
    expect(countUploadRequests(device)).toBe(6);
    expect(await readUploadState(device, photo)).toBe('failed');
  });

  test('retryUpload sends a failed photo again', async () => {
    const [photo] = await savePhotos(device);
    failUploads(device, 1, 409, 'photo_limit_exceeded');
    await device.setOnline(true);
    await device.account.photoUploader.retryUpload(photo.id);
    await advanceTime();
    expect(await readUploadState(device, photo)).toBe('uploaded');
  });

  test('the first failure stores its reason', async () => {
    await savePhotos(device);
    failUploads(device, 1, 503, 'service_unavailable');
    await device.setOnline(true);
    expect(device.store.getPendingUploads()).toMatchObject([{uploadState: 'pending', errorCode: 'server_error'}]);
  });

  test('a 429 is retried without using an attempt', async () => {
    const [photo] = await savePhotos(device);
    failUploads(device, 8, 429, 'rate_limited');
    await device.setOnline(true);
    expect(device.store.getPendingUploads()).toMatchObject([{attempts: 0, errorCode: null}]);
    await advanceTime(TEN_MINUTES_MS);
    expect(await readUploadState(device, photo)).toBe('uploaded');
  });

  test('a 429 is repeated after its Retry-After', async () => {
    await savePhotos(device);
    device.fakeApi.interceptNextRequest(UPLOAD_ROUTE, () => ({status: 429, headers: {'retry-after': '30'}, data: {}}));
    await device.setOnline(true);
    await advanceTime(29999);
    expect(device.fakeApi.listRecords('photo')).toHaveLength(0);
    await advanceTime(1);
    expect(device.fakeApi.listRecords('photo')).toHaveLength(1);
  });

  test('time offline uses no attempts', async () => {
    await savePhotos(device);
    failUploads(device, 1, 503, 'service_unavailable');
    await device.setOnline(true);
    await device.setOnline(false);
    await advanceTime(TEN_MINUTES_MS);
    expect(device.store.getPendingUploads()).toMatchObject([{attempts: 1, uploadState: 'pending'}]);
  });

  test('a reconnect restores the attempts used before the outage was reported', async () => {
    await savePhotos(device);
    failUploads(device, 3, 503, 'service_unavailable');
    await device.setOnline(true);
    await advanceTime(1000);
    await device.setOnline(false);
    await device.setOnline(true);
    expect(device.store.getPendingUploads()).toMatchObject([{attempts: 1}]);
  });

  test('a photo that failed once does not hold back the next', async () => {
    const [first, second] = await savePhotos(device, 2);
    failUploads(device, 1, 500, 'internal_error');
    await device.setOnline(true);
    await advanceTime(1000);
    const uploadedIds = device.fakeApi.listRequests(UPLOAD_ROUTE).map(request => request.body.id);
    expect(uploadedIds).toEqual([first.id, second.id, first.id]);
  });

  test('a 200 response that is not JSON leaves the photo pending', async () => {
    const [photo] = await savePhotos(device);
    device.platform.photoTransfer.uploadFile = async () => ({
      status: 200,
      headers: {},
      body: '<html>Wi-Fi login</html>',
    });
    await device.setOnline(true);
    expect(await readUploadState(device, photo)).toBe('pending');
  });

  test('a lost response leaves one photo on the server', async () => {
    const [photo] = await savePhotos(device);
    device.loseNextResponse(UPLOAD_ROUTE);
    await device.setOnline(true);
    await advanceTime(1000);
    expect(device.fakeApi.listRecords('photo')).toMatchObject([{id: photo.id}]);
    expect(await readUploadState(device, photo)).toBe('uploaded');
  });
});

describe('timeout', () => {
  async function startStalledUpload() {
    const uploadFile = jest.spyOn(device.platform.photoTransfer, 'uploadFile');
    device.fakeApi.interceptNextRequest(UPLOAD_ROUTE, () => new Promise(() => {}));
    await savePhotos(device);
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
