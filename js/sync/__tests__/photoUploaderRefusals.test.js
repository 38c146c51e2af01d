import {advanceTime, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';
import {
  TEN_MINUTES_MS,
  countFiles,
  countUploadRequests,
  failUploads,
  readUploadState,
  savePhotos,
} from './uploadFixtures';

let device;

beforeEach(async () => {
  device = await startOfflineTestDevice();
});

describe('permanent failures', () => {
  test.each([
    [400, 'invalid_photo'],
    [409, 'photo_limit_exceeded'],
    [413, 'payload_too_large'],
  ])('%i %s fails at once and keeps the file', async (status, errorCode) => {
    await savePhotos(device);
    failUploads(device, 1, status, errorCode);
    await device.setOnline(true);
    await advanceTime(TEN_MINUTES_MS);
    expect(device.store.getPendingUploads()).toMatchObject([{attempts: 1, uploadState: 'failed', errorCode}]);
    expect(countFiles(device)).toBe(1);
  });

  test('a missing file fails without a request', async () => {
    const photos = await savePhotos(device);
    await device.platform.photoFiles.deletePhotoFiles(device.store.getUser().accountId, photos);
    await device.setOnline(true);
    expect(device.store.getPendingUploads()).toMatchObject([{uploadState: 'failed', errorCode: 'file_missing'}]);
    expect(countUploadRequests(device)).toBe(0);
  });
});

describe('a set that two devices overfilled', () => {
  let refusedPhotos;

  beforeEach(async () => {
    refusedPhotos = await savePhotos(device, 2);
    failUploads(device, 2, 409, 'photo_limit_exceeded');
    await device.setOnline(true);
    for (let position = 0; position < 12; position++) {
      const id = `other-${position}`;
      device.fakeApi.putRecord('photo', {id, setId: refusedPhotos[0].setId, position, url: `/photos/${id}`});
    }
    await advanceTime(TEN_MINUTES_MS);
  });

  test('is not sent again while it is full', () => {
    expect(countUploadRequests(device)).toBe(2);
  });

  test('takes one waiting photo when this device deletes one', async () => {
    await device.store.deleteRecord('photo', 'other-0');
    await advanceTime(1000);
    expect(await Promise.all(refusedPhotos.map(photo => readUploadState(device, photo)))).toEqual([
      'uploaded',
      'failed',
    ]);
  });

  test('takes a waiting photo when another device deletes one', async () => {
    device.fakeApi.deleteRecord('photo', 'other-0');
    await advanceTime(1000);
    expect(await readUploadState(device, refusedPhotos[0])).toBe('uploaded');
  });
});
