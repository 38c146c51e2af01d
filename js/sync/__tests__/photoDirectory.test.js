import {SAMPLE_PHOTO_BLOB} from '../../../dev/fakes/photos/memoryPhotoFiles.fake';
import {advanceTime, saveTestSet, startTestDevice} from '../../../dev/testing/startTestDevice';
import {createPhotoDirectory} from '../photoDirectory';

let device;
let client;

beforeEach(async () => {
  device = await startTestDevice();
  client = await device.store.createRecord('client', {name: 'Mara Vint'});
});

async function savePhotoFiles(photoCount) {
  const lashSet = await saveTestSet(device, client.id, {photoCount});
  const photos = await device.store.readPhotos('photo', lashSet.id);
  await advanceTime();
  return photos.map(photo => photo.fileName);
}

async function addDraftPhotoFile() {
  const photo = device.createPhotoFile();
  const draft = await device.store.saveDraftValues({clientId: client.id, lashSetId: null, formValues: {}});
  await device.store.addDraftPhoto(draft.id, photo);
  return photo.fileName;
}

function createDirectory(maxPhotoCount) {
  const {store, platform} = device;
  const maxByteCount = maxPhotoCount * SAMPLE_PHOTO_BLOB.size;
  return createPhotoDirectory({store, photoFiles: platform.photoFiles, maxByteCount});
}

async function listFileNames() {
  const files = await device.platform.photoFiles.listFiles(device.store.getUser().accountId);
  return files.map(file => file.fileName);
}

test('evicts the least recently used file above the bound', async () => {
  const [first, , third] = await savePhotoFiles(3);
  const directory = createDirectory(2);
  await directory.findFileUri(first);
  await directory.evictFiles();
  expect(await listFileNames()).toEqual([first, third]);
});

test('never evicts a file that is not uploaded', async () => {
  await savePhotoFiles(1);
  await device.setOnline(false);
  const [pendingFileName] = await savePhotoFiles(1);
  const draftFileName = await addDraftPhotoFile();
  await createDirectory(0).evictFiles();
  expect(await listFileNames()).toEqual([pendingFileName, draftFileName]);
});

test('keeps a file that is not uploaded when the JPEG check fails', async () => {
  await device.setOnline(false);
  const [fileName] = await savePhotoFiles(1);
  jest.spyOn(device.platform.photoFiles, 'isJpegFile').mockResolvedValue(false);
  expect(await createDirectory(1).findFileUri(fileName)).toContain(fileName);
});

test('a launch deletes only the files that no photo or draft names', async () => {
  const [savedFileName] = await savePhotoFiles(1);
  const draftFileName = await addDraftPhotoFile();
  device.createPhotoFile();
  await device.restartApp();
  await advanceTime();
  expect(await listFileNames()).toEqual([savedFileName, draftFileName]);
});

test('a failed read deletes nothing', async () => {
  const fileNames = await savePhotoFiles(1);
  device.storage.failNextRead();
  await expect(createDirectory(1).deleteOrphanedFiles()).rejects.toMatchObject({code: 'storage_failed'});
  expect(await listFileNames()).toEqual(fileNames);
});
