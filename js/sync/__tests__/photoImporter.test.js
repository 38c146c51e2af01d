import {advanceTime, saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';
import {getTargetSize} from '../photoImporter';

test.each([
  {width: 3024, height: 4032, expectedSize: {width: 1536, height: 2048}},
  {width: 4032, height: 3024, expectedSize: {width: 2048, height: 1536}},
  {width: 800, height: 600, expectedSize: {width: 800, height: 600}},
  {width: 20000, height: 2, expectedSize: {width: 2048, height: 1}},
])('getTargetSize turns $width × $height into $expectedSize', ({width, height, expectedSize}) => {
  expect(getTargetSize({width, height})).toEqual(expectedSize);
});

describe('importPhoto', () => {
  let device;
  let draft;

  async function startDraft(name) {
    const client = await device.store.createRecord('client', {name});
    return device.store.saveDraftValues({clientId: client.id, lashSetId: null, formValues: {}});
  }

  async function importImage(image = {}, target = {type: 'draft', id: draft.id}) {
    device.platform.photoLibrary.setSelection([image]);
    const [sourceUri] = await device.platform.photoLibrary.pickPhotos(1);
    return device.account.photoImporter.importPhoto(sourceUri, target);
  }

  beforeEach(async () => {
    device = await startOfflineTestDevice();
    draft = await startDraft('Mara Vint');
  });

  test('adds the resized photo to the draft, with a file name and no path', async () => {
    await importImage({width: 3024, height: 4032});
    const [photo] = device.store.getDraft().addedPhotos;
    expect(photo).toEqual({id: photo.id, fileName: `${photo.id}.jpg`, width: 1536, height: 2048});
  });

  test('converts at quality 0.8', async () => {
    const convertToJpeg = jest.spyOn(device.platform.imageConverter, 'convertToJpeg');
    await importImage();
    expect(convertToJpeg.mock.calls[0][1].quality).toBe(0.8);
  });

  test('leaves one file, outside the cache that the system purges', async () => {
    await importImage();
    expect(device.platform.photoFiles.listUris()).toEqual([expect.stringContaining('/documents/')]);
  });

  test('a failed conversion leaves no file', async () => {
    await expect(importImage({isCorrupt: true})).rejects.toThrow('cannot be decoded');
    expect(device.platform.photoFiles.listUris()).toEqual([]);
  });

  test('a failed draft write leaves no file', async () => {
    device.storage.failNextWrite();
    await expect(importImage()).rejects.toMatchObject({code: 'storage_failed'});
    expect(device.platform.photoFiles.listUris()).toEqual([]);
  });

  test('a photo of a discarded draft leaves no file', async () => {
    await device.store.discardDraft();
    await importImage();
    expect(device.platform.photoFiles.listUris()).toEqual([]);
  });

  test("adds a form photo to the client's records", async () => {
    const photo = await importImage({}, {type: 'formPhoto', id: draft.clientId});
    expect((await device.store.readClientRecords(draft.clientId)).formPhotos).toMatchObject([{id: photo.id}]);
  });

  describe('after a kill', () => {
    let lashSet;

    beforeEach(async () => {
      lashSet = await saveTestSet(device, draft.clientId);
    });

    /** The next call of `methodName` never returns. */
    function stallOnce(adapter, methodName) {
      jest.spyOn(adapter, methodName).mockReturnValueOnce(new Promise(() => {}));
    }

    async function restartApp() {
      await advanceTime();
      await device.restartApp();
      await advanceTime();
    }

    test('completes the photos that were waiting for their conversion', async () => {
      stallOnce(device.platform.imageConverter, 'convertToJpeg');
      importImage({}, {type: 'photo', id: lashSet.id});
      importImage({}, {type: 'photo', id: lashSet.id});
      await restartApp();
      expect(await device.store.readPhotos('photo', lashSet.id)).toHaveLength(2);
      expect(device.platform.photoFiles.listUris()).toHaveLength(2);
    });

    test('completes a photo that was converted and not yet saved', async () => {
      stallOnce(device.store, 'addPhotos');
      importImage({}, {type: 'photo', id: lashSet.id});
      await restartApp();
      expect(await device.store.readPhotos('photo', lashSet.id)).toHaveLength(1);
      expect(device.platform.photoFiles.listUris()).toHaveLength(1);
    });

    test('does not add a saved photo again', async () => {
      stallOnce(device.platform.photoFiles, 'deleteFiles');
      importImage({}, {type: 'photo', id: lashSet.id});
      await restartApp();
      expect(await device.store.readPhotos('photo', lashSet.id)).toHaveLength(1);
      expect(device.platform.photoFiles.listUris()).toHaveLength(1);
    });

    test('drops an image during whose conversion the app ended twice', async () => {
      stallOnce(device.platform.imageConverter, 'convertToJpeg');
      stallOnce(device.platform.imageConverter, 'convertToJpeg');
      importImage({}, {type: 'photo', id: lashSet.id});
      await restartApp();
      await restartApp();
      expect(device.platform.photoFiles.listUris()).toEqual([]);
    });
  });

  test('never adds a photo to the next draft, even of the same client', async () => {
    await device.store.discardDraft();
    await device.store.saveDraftValues({clientId: draft.clientId, lashSetId: null, formValues: {}});
    await importImage();
    expect(device.store.getDraft().addedPhotos).toEqual([]);
  });
});
