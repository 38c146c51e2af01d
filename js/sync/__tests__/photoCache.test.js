import {advanceTime, saveTestSet, startTestDevice} from '../../../dev/testing/startTestDevice';

const OLD_DATE = '2026-06-01';
const RECENT_DATE = '2027-01-03';

let device;

beforeEach(async () => {
  device = await startTestDevice();
});

/** Gives one client a set for each date, with a photo that is on the server and not on this device. */
async function createRemotePhotos(...dates) {
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  const photos = [];
  for (const date of dates) {
    const lashSet = await saveTestSet(device, client.id, {fields: {date}, photoCount: 1});
    await advanceTime();
    photos.push(...(await device.store.readPhotos('photo', lashSet.id)));
  }
  await device.platform.photoFiles.deleteAccountFiles(device.store.getUser().accountId);
  return photos;
}

const getDownloadRoute = photo => `GET /photos/${photo.id}`;
const loadPhotoUri = (photo, variant = 'full') => device.account.photoCache.loadPhotoUri(photo, variant);
const listFileNames = () => device.platform.photoFiles.listUris().map(uri => uri.split('/').at(-1));

test('a downloaded photo opens offline after a restart', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  await loadPhotoUri(photo);
  await device.setOnline(false);
  await device.restartApp();
  await advanceTime();
  expect(await loadPhotoUri(photo)).toContain(`${photo.id}.jpg`);
});

test('requests a thumbnail by size, with the session token', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  const downloadFile = jest.spyOn(device.platform.photoTransfer, 'downloadFile');
  await loadPhotoUri(photo, 'thumbnail');
  expect(downloadFile.mock.calls[0][0]).toMatchObject({
    url: `http://localhost/photos/${photo.id}?size=thumbnail`,
    headers: {Authorization: expect.stringMatching(/^Bearer ./)},
  });
});

test('the full file serves as a thumbnail', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  const fullUri = await loadPhotoUri(photo);
  expect(await loadPhotoUri(photo, 'thumbnail')).toBe(fullUri);
});

test('concurrent loads share one download', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  await Promise.all([loadPhotoUri(photo), loadPhotoUri(photo)]);
  expect(device.fakeApi.listRequests(getDownloadRoute(photo))).toHaveLength(1);
});

test('an error response is not stored as the photo', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  device.fakeApi.failNextRequest(getDownloadRoute(photo), 503, 'service_unavailable');
  await expect(loadPhotoUri(photo)).rejects.toMatchObject({status: 503});
  expect(listFileNames()).toEqual([]);
});

function respondWithHtmlOnce() {
  const {photoFiles, photoTransfer} = device.platform;
  const temporaryUri = photoFiles.createTemporaryFile(new Blob(['<html>Wi-Fi sign-in</html>']));
  jest.spyOn(photoTransfer, 'downloadFile').mockResolvedValueOnce({status: 200, temporaryUri});
}

test('a 200 response with HTML is refused', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  respondWithHtmlOnce();
  await expect(loadPhotoUri(photo)).rejects.toMatchObject({code: 'invalid_response'});
  expect(listFileNames()).toEqual([]);
});

test('a cached file with HTML is downloaded again', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  const {photoFiles} = device.platform;
  const htmlUri = photoFiles.createTemporaryFile(new Blob(['<html>Wi-Fi sign-in</html>']));
  await photoFiles.moveTemporaryFile(htmlUri, device.store.getUser().accountId, `${photo.id}.jpg`);
  await device.restartApp();
  expect(await photoFiles.isJpegFile(await loadPhotoUri(photo))).toBe(true);
});

test('a load that is aborted before its download starts sends no request', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  const controller = new AbortController();
  const load = device.account.photoCache.loadPhotoUri(photo, 'thumbnail', controller.signal);
  controller.abort();
  await load;
  expect(device.fakeApi.listRequests(getDownloadRoute(photo))).toEqual([]);
});

test('at most 6 downloads run at once', async () => {
  const photos = await createRemotePhotos(...Array(8).fill(OLD_DATE));
  const downloadFile = jest.spyOn(device.platform.photoTransfer, 'downloadFile').mockReturnValue(new Promise(() => {}));
  photos.forEach(photo => loadPhotoUri(photo));
  await advanceTime();
  expect(downloadFile).toHaveBeenCalledTimes(6);
});

test('a photo that is deleted during its download leaves no file', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  const deliverResponse = device.delayNextResponse(getDownloadRoute(photo));
  const download = loadPhotoUri(photo);
  await advanceTime();
  await device.store.deleteRecord('photo', photo.id);
  await advanceTime();
  await deliverResponse();
  expect(await download).toBeNull();
  expect(listFileNames()).toEqual([]);
});

test('a download that ends after sign-out leaves no file', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  const deliverResponse = device.delayNextResponse(getDownloadRoute(photo));
  const download = loadPhotoUri(photo).catch(error => error.code);
  await advanceTime();
  await device.sessionManager.signOut();
  await deliverResponse();
  expect(await download).toBe('session_closed');
  expect(listFileNames()).toEqual([]);
});

test('readDataUri embeds a downloaded JPEG and leaves no temporary file', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  expect(await device.account.photoCache.readDataUri(photo)).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  expect(listFileNames()).toEqual([`${photo.id}.jpg`]);
});

test('a save without photos does not list the photo directory', async () => {
  const listFiles = jest.spyOn(device.platform.photoFiles, 'listFiles');
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  await saveTestSet(device, client.id);
  await advanceTime(2000);
  expect(listFiles).not.toHaveBeenCalled();
});

test('a download is followed by an eviction', async () => {
  const [photo] = await createRemotePhotos(OLD_DATE);
  await advanceTime(2000);
  const oversizedFile = {fileName: `${photo.id}.jpg`, byteCount: 501 * 1024 * 1024, modifiedAt: 0};
  jest.spyOn(device.platform.photoFiles, 'listFiles').mockResolvedValue([oversizedFile]);
  await loadPhotoUri(photo);
  await advanceTime(1000);
  expect(listFileNames()).toEqual([]);
});

describe('prefetch', () => {
  test("downloads only a recent client's last set", async () => {
    const [, lastPhoto] = await createRemotePhotos('2026-12-20', RECENT_DATE);
    await createRemotePhotos(OLD_DATE);
    await advanceTime(1000);
    expect(listFileNames()).toEqual([`${lastPhoto.id}.jpg`]);
  });

  test('downloads a photo that another device adds to a last set', async () => {
    const [{setId}] = await createRemotePhotos(RECENT_DATE);
    await advanceTime(1000);

    const addedPhoto = device.fakeApi.putRecord('photo', {id: 'added', setId, position: 1, url: '/photos/added'});
    await advanceTime(1000);

    expect(device.fakeApi.listRequests(getDownloadRoute(addedPhoto))).toHaveLength(1);
  });

  test('resumes after a restart', async () => {
    const [photo] = await createRemotePhotos(RECENT_DATE);
    await device.restartApp();
    await advanceTime();
    expect(listFileNames()).toEqual([`${photo.id}.jpg`]);
  });

  test('reads only the summary of the saved client', async () => {
    await createRemotePhotos(RECENT_DATE);
    await advanceTime(2000);
    const getLastSetSummary = jest.spyOn(device.store, 'getLastSetSummary');

    const client = await device.store.createRecord('client', {name: 'Noor Haddad'});
    await advanceTime(2000);

    expect(getLastSetSummary.mock.calls).toEqual([[client.id]]);
  });

  test('resumes on reconnect', async () => {
    const [photo] = await createRemotePhotos(RECENT_DATE);
    await device.setOnline(false);
    await advanceTime(1000);
    await device.setOnline(true);
    expect(listFileNames()).toEqual([`${photo.id}.jpg`]);
  });

  test('pauses when the server answers 429', async () => {
    const downloadFile = jest.spyOn(device.platform.photoTransfer, 'downloadFile').mockResolvedValue({status: 429});
    await createRemotePhotos(RECENT_DATE);
    await createRemotePhotos(RECENT_DATE);
    await advanceTime(1000);
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test('continues with other clients when the server refuses a photo', async () => {
    const [refusedPhoto] = await createRemotePhotos(RECENT_DATE);
    const [otherPhoto] = await createRemotePhotos('2026-12-20');
    device.fakeApi.failNextRequest(getDownloadRoute(refusedPhoto), 500, 'internal_error');
    await advanceTime(1000);
    expect(listFileNames()).toEqual([`${otherPhoto.id}.jpg`]);
  });
});
