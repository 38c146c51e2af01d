import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {advanceTime, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';
import {
  UPLOAD_ROUTE,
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

test('uploads photos in order, each with its id, set and position', async () => {
  const [first, second] = await savePhotos(device, 2);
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
  const [photo] = await savePhotos(device);
  await device.setOnline(true);
  expect(await readUploadState(device, photo)).toBe('uploaded');
  expect(countFiles(device)).toBe(1);
});

test('waits while the set is not on the server', async () => {
  device.fakeApi.rejectChanges(change => change.entity === 'lashSet' && 'free_limit_exceeded');
  await savePhotos(device);
  await device.setOnline(true);
  expect(countUploadRequests(device)).toBe(0);
});

test('waits for the delete of a photo that it replaces', async () => {
  const [photo] = await savePhotos(device);
  await device.setOnline(true);
  expectLoggedError('sync records');
  device.fakeApi.failNextRequest('POST /sync', 503, 'service_unavailable');
  const addedPhotos = [device.createPhotoFile()];
  await device.store.saveLashSet({lashSetId: photo.setId, fields: {}, addedPhotos, removedPhotoIds: [photo.id]});
  await advanceTime();
  expect(await readUploadState(device, addedPhotos[0])).toBe('pending');
  await advanceTime(1000);
  expect(await readUploadState(device, addedPhotos[0])).toBe('uploaded');
});

test('resumes after a restart', async () => {
  const [photo] = await savePhotos(device);
  await device.restartApp();
  await device.setOnline(true);
  expect(await readUploadState(device, photo)).toBe('uploaded');
});

test('uploads a pending photo after the documents path changes', async () => {
  const [photo] = await savePhotos(device);
  const {photoFiles} = device.platform;
  const [previousUri] = photoFiles.listUris();
  const movedUri = photoFiles.createTemporaryFile(await photoFiles.readBlob(previousUri));
  await photoFiles.deleteAccountFiles(device.store.getUser().accountId);
  jest.spyOn(photoFiles, 'findFileUri').mockResolvedValue(movedUri);
  await device.restartApp();
  await device.setOnline(true);
  expect(await readUploadState(device, photo)).toBe('uploaded');
});

test('refreshes an expired session token', async () => {
  const [photo] = await savePhotos(device);
  failUploads(device, 1, 401, 'unauthenticated');
  await device.setOnline(true);
  expect(device.fakeApi.listRequests('POST /auth/refresh')).toHaveLength(1);
  expect(await readUploadState(device, photo)).toBe('uploaded');
});

describe('deletion', () => {
  test('drops an upload to a deleted set, with its file', async () => {
    await savePhotos(device);
    failUploads(device, 1, 410, 'record_deleted');
    await device.setOnline(true);
    expect(device.store.getPendingUploads()).toEqual([]);
    expect(countFiles(device)).toBe(0);
  });

  test('a photo that is deleted during its upload stays deleted', async () => {
    const [photo] = await savePhotos(device);
    device.fakeApi.interceptNextRequest(UPLOAD_ROUTE, async respond => {
      await device.store.deleteRecord('photo', photo.id);
      return respond();
    });
    await device.setOnline(true);
    await advanceTime(1000);
    expect(await device.store.readPhotos('photo', photo.setId)).toEqual([]);
    expect(device.fakeApi.listRecords('photo')).toEqual([]);
    expect(countFiles(device)).toBe(0);
  });
});
