import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

/** Opens Set detail of a set with `photoCount` uploaded photos. */
async function openSet(photoCount, earlierSets = [], clientFields = {}) {
  const lashSet = {date: '2026-12-27', type: 'hybrid', styleName: 'Wispy cat', photoIndexes: Array(photoCount).fill(0)};
  const app = await renderApp({clients: [{name: 'Mara Vint', ...clientFields, lashSets: [lashSet, ...earlierSets]}]});
  await pressButton(/Mara Vint/);
  await pressButton(/Wispy cat/);
  return app;
}

async function openEditor(photoCount = 0) {
  const app = await openSet(photoCount);
  await pressButton('Edit set');
  return app;
}

async function openViewer(photoCount, earlierSets, clientFields) {
  const app = await openSet(photoCount, earlierSets, clientFields);
  await pressButton(`Photo 1 of ${photoCount}`);
  return app;
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

/** Holds the next conversion until the returned function is called. */
function delayNextConversion({imageConverter}) {
  const {convertToJpeg} = imageConverter;
  let resumeConversion;
  const resumed = new Promise(resolve => {
    resumeConversion = resolve;
  });
  jest
    .spyOn(imageConverter, 'convertToJpeg')
    .mockImplementationOnce((...parameters) => resumed.then(() => convertToJpeg(...parameters)));
  return () => act(async () => resumeConversion());
}

describe('Photos card', () => {
  test('when one of three conversions fails, says so and saves the other two', async () => {
    expectLoggedError('import photo');
    const {platform, fakeApi} = await openEditor();
    platform.photoLibrary.setSelection([{}, {isCorrupt: true}, {}]);
    await pressButton('Library');
    expect(await screen.findByText(/1 photo couldn’t be added/)).toBeOnTheScreen();
    await pressButton('Save set');
    await waitFor(() => expect(fakeApi.listRecords('photo')).toHaveLength(2));
  });

  test('leaves out the photos above 12', async () => {
    const {platform} = await openEditor(11);
    platform.photoLibrary.setSelection([{}, {}, {}]);
    await pressButton('Library');
    expect(await screen.findByText('12 of 12')).toBeOnTheScreen();
    expect(screen.getByText(/2 were left out/)).toBeOnTheScreen();
  });

  test('a refused picker links to the system settings', async () => {
    const {platform} = await openEditor();
    platform.photoLibrary.setPickPermission(false);
    await pressButton('Library');
    await pressButton('Open Settings');
    expect(platform.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('an upload that the server answers with 503 shows the reason and Retry', async () => {
    const {platform} = await openSet(0);
    jest.spyOn(platform.photoTransfer, 'uploadFile').mockResolvedValue({status: 503, headers: {}, body: ''});
    for (const name of ['Add a photo', 'Take photo', 'Done', 'Edit set']) {
      await pressButton(name);
    }
    expect(await screen.findByText(/The server isn’t taking photos right now/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  test('a full set explains the limit', async () => {
    await openEditor(12);
    await pressButton('Camera');
    expect(await screen.findByText(/Remove one to add another/)).toBeOnTheScreen();
  });

  test('the set cannot be saved during a conversion', async () => {
    const {platform} = await openEditor();
    const resumeConversion = delayNextConversion(platform);
    await pressButton('Library');
    expect(screen.getByRole('button', {name: 'Save set'})).toBeDisabled();
    await resumeConversion();
    expect(screen.getByRole('button', {name: 'Save set'})).toBeEnabled();
  });

  test('removing an added photo deletes its file', async () => {
    const {platform} = await openEditor();
    await pressButton('Library');
    await pressButton('Photo 1 of 1, waiting to upload');
    await pressButton('Remove photo');
    expect(platform.photoFiles.listUris()).toEqual([]);
  });

  test('a saved photo is removed only when the set is saved', async () => {
    const {fakeApi} = await openEditor(2);
    await pressButton('Photo 1 of 2');
    await pressButton('Remove photo');
    expect(fakeApi.listRecords('photo')).toHaveLength(2);
    await pressButton('Save set');
    await waitFor(() => expect(fakeApi.listRecords('photo')).toMatchObject([{position: 1}]));
  });
});

describe('camera tile', () => {
  test("adds a photo to the last set in three taps from the client's page", async () => {
    const {fakeApi} = await openSet(0);
    await pressButton('Back');
    for (const name of ['Add a photo', 'Take photo', 'Done']) {
      await pressButton(name);
    }
    expect(await screen.findByRole('button', {name: 'New set'})).toBeOnTheScreen();
    await waitFor(() =>
      expect(fakeApi.listRecords('photo')).toMatchObject([{setId: fakeApi.listRecords('lashSet')[0].id}]),
    );
  });

  test('adds from the library on a device without a camera', async () => {
    const {platform} = await openSet(0);
    platform.camera.setState('missing');
    await pressButton('Add a photo');
    await pressButton('Choose from library');
    expect(await screen.findByRole('button', {name: /^Photo 1 of 1/})).toBeOnTheScreen();
  });
});

describe('form photos', () => {
  async function addFormPhoto() {
    const app = await renderApp({clients: [{name: 'Mara Vint'}]});
    for (const name of [/Mara Vint/, /Consultation/, 'Add a photo of a form', 'Take photo', 'Done']) {
      await pressButton(name);
    }
    await waitFor(() => expect(app.fakeApi.listRecords('formPhoto')).toHaveLength(1));
    return app;
  }

  test('a photo from the camera shows on the card', async () => {
    await addFormPhoto();
    expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
  });

  test('the viewer deletes one', async () => {
    const {fakeApi} = await addFormPhoto();
    for (const name of ['Photo 1 of 1', 'Delete', 'Delete photo']) {
      await pressButton(name);
    }
    await waitFor(() => expect(fakeApi.listRecords('formPhoto')).toEqual([]));
  });
});

describe('camera', () => {
  test('the shutter stops at 12 photos', async () => {
    await openEditor(10);
    await pressButton('Camera');
    await pressButton('Take photo');
    await pressButton('Take photo');
    expect(screen.getByText('12 of 12 photos')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
  });

  test('a photo that cannot be stored is reported and not counted', async () => {
    expectLoggedError('import photo');
    const {fakeStorage} = await openEditor();
    await pressButton('Camera');
    fakeStorage.failNextWrite();
    await pressButton('Take photo');
    expect(await screen.findByText(/That photo wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 12 photos')).toBeOnTheScreen();
  });

  test('Done waits for the last conversion', async () => {
    const {platform} = await openEditor();
    const resumeConversion = delayNextConversion(platform);
    await pressButton('Camera');
    await pressButton('Take photo');
    await pressButton('Done');
    expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
    await resumeConversion();
    expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
  });

  test('an interruption is explained and disables the shutter', async () => {
    const {platform} = await openEditor();
    await pressButton('Camera');
    await act(async () => platform.camera.interruptSession());
    expect(screen.getByText('Paused while another app uses the camera')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
  });

  test('closes when another device deletes the client', async () => {
    const {fakeApi} = await openEditor();
    await pressButton('Camera');
    await act(async () => fakeApi.deleteRecord('client', fakeApi.listRecords('client')[0].id));
    await pressButton('OK');
    expect(await screen.findByRole('button', {name: 'Back to clients'})).toBeOnTheScreen();
  });

  test('switches the torch on', async () => {
    const {platform} = await openEditor();
    await pressButton('Camera');
    await pressControl('switch', 'Torch');
    expect(platform.camera.settings.isTorchOn).toBe(true);
  });

  test('a preset sets the zoom', async () => {
    const {platform} = await openEditor();
    await pressButton('Camera');
    await pressControl('radio', '2×');
    expect(platform.camera.settings.zoom).toBe(2);
  });

  test('a pinch zooms up to 6×', async () => {
    const {platform} = await openEditor();
    await pressButton('Camera');
    await act(async () => fireGestureHandler(getByGestureTestId('zoomPinch'), [{scale: 1}, {scale: 2}, {scale: 20}]));
    expect(platform.camera.settings.zoom).toBe(6);
  });

  test('a tap focuses on its point', async () => {
    const {platform} = await openEditor();
    await pressButton('Camera');
    await act(async () => fireGestureHandler(getByGestureTestId('focusTap'), [{x: 120, y: 200}]));
    expect(platform.camera.settings.focusPoint).toEqual({x: 120, y: 200});
  });

  test.each([
    ['denied', 'Allow the camera'],
    ['missing', 'No camera found'],
  ])('a %s camera is explained and does not block saving', async (cameraState, expectedTitle) => {
    const {platform} = await openEditor();
    platform.camera.setState(cameraState);
    await pressButton('Camera');
    expect(await screen.findByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
    await pressButton('Go back');
    await pressButton('Save set');
    expect(await screen.findByRole('button', {name: 'New set'})).toBeOnTheScreen();
  });

  test('a camera that fails to start is explained and logged', async () => {
    expectLoggedError('start camera');
    const {platform} = await openEditor();
    platform.camera.setState('failed');
    await pressButton('Camera');
    expect(await screen.findByRole('heading', {name: 'The camera didn’t start'})).toBeOnTheScreen();
  });

  test('starts after access is allowed in the system settings', async () => {
    const {platform} = await openEditor();
    platform.camera.setState('denied');
    platform.linking.openSettings.mockImplementation(async () => {
      platform.camera.setState('available');
      platform.appState.setState('active');
    });
    await pressButton('Camera');
    await pressButton('Open Settings');
    expect(await screen.findByRole('button', {name: 'Take photo'})).toBeEnabled();
  });
});

describe('viewer', () => {
  test('opens at the tapped photo', async () => {
    await openSet(3);
    await pressButton('Photo 2 of 3');
    expect(await screen.findByText('27 Dec 2026 · 2 of 3')).toBeOnTheScreen();
  });

  test('a confirmed delete removes the shown photo', async () => {
    const {fakeApi} = await openViewer(3);
    await pressControl('radio', 'Photo 3 of 3');
    await pressButton('Delete');
    await pressButton('Delete photo');
    expect(await screen.findByText('27 Dec 2026 · 2 of 2')).toBeOnTheScreen();
    await waitFor(() => expect(fakeApi.listRecords('photo')).toMatchObject([{position: 0}, {position: 1}]));
  });

  test('a declined delete keeps the photo', async () => {
    await openViewer(2);
    await pressButton('Delete');
    await pressButton('Keep photo');
    expect(await screen.findByText('27 Dec 2026 · 1 of 2')).toBeOnTheScreen();
  });

  test('closes when the last photo is deleted', async () => {
    await openViewer(1);
    await pressButton('Delete');
    await pressButton('Delete photo');
    expect(await screen.findByRole('button', {name: 'Edit set'})).toBeOnTheScreen();
  });

  test('stays on its photo when another device deletes an earlier one', async () => {
    const {fakeApi} = await openViewer(3);
    await pressControl('radio', 'Photo 2 of 3');
    await act(async () => fakeApi.deleteRecord('photo', fakeApi.listRecords('photo')[0].id));
    expect(await screen.findByText('27 Dec 2026 · 1 of 2')).toBeOnTheScreen();
  });

  test('Save puts the full file in the library', async () => {
    const {platform, fakeApi} = await openViewer(1);
    await pressButton('Save');
    expect(await screen.findByText('Saved to your photo library')).toBeOnTheScreen();
    expect(platform.photoLibrary.savedUris).toEqual([
      expect.stringContaining(`${fakeApi.listRecords('photo')[0].id}.jpg`),
    ]);
  });

  test('a second tap on Save makes no second copy', async () => {
    const {platform} = await openViewer(1);
    await pressButton('Save');
    await pressControl('button', 'Saved');
    expect(platform.photoLibrary.savedUris).toHaveLength(1);
  });

  test('Share asks first when the client said no', async () => {
    const {platform} = await openViewer(1, [], {hasPhotoConsent: false});
    await pressButton('Share');
    await pressButton('Don’t share');
    expect(platform.share.shareFile).not.toHaveBeenCalled();
  });

  test('a download that the server answers with 503 shows that reason, and Retry repeats it', async () => {
    expectLoggedError('load photo');
    const {platform} = await openSet(0, [{date: '2025-01-05', styleName: 'Doll', photoIndexes: [0]}]);
    const downloadFile = jest.spyOn(platform.photoTransfer, 'downloadFile').mockResolvedValue({status: 503});
    for (const name of ['Back', /Doll/, /^Photo 1 of 1/]) {
      await pressButton(name);
    }
    await screen.findByText('The server couldn’t send this photo just now.');
    downloadFile.mockRestore();
    await pressButton('Retry');
    await waitFor(() => expect(screen.queryByText(/couldn’t send this photo/)).toBeNull());
    expect(platform.photoFiles.listUris()).toContainEqual(expect.stringMatching(/\/[\w-]+\.jpg$/));
  });

  test('Save without access links to the system settings', async () => {
    const {platform} = await openViewer(1);
    platform.photoLibrary.setSavePermission(false);
    await pressButton('Save');
    await pressButton('Open Settings');
    expect(platform.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("Share names the file without the client's name", async () => {
    const {platform} = await openViewer(1);
    await pressButton('Share');
    const expectedFile = {uri: expect.any(String), mimeType: 'image/jpeg', fileName: 'Lashes-2026-12-27.jpg'};
    await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalledWith(expectedFile));
  });

  test('Retry uploads a failed photo', async () => {
    const {fakeApi} = await openEditor();
    fakeApi.failNextRequest('POST /photos', 409, 'photo_limit_exceeded');
    await pressButton('Library');
    await pressButton('Save set');
    await pressButton(/Last set/);
    await pressButton('Photo 1 of 1, couldn’t upload');
    expect(await screen.findByText(/no room for more photos/)).toBeOnTheScreen();
    await pressButton('Retry');
    await waitFor(() => expect(fakeApi.listRecords('photo')).toHaveLength(1));
  });
});

describe('Compare', () => {
  const EARLIER_SETS = [
    {date: '2026-12-06', type: 'classic', photoIndexes: [1]},
    {date: '2026-11-15', type: 'classic', photoIndexes: [2]},
  ];

  test('the strip replaces the photo that is compared with the opened one', async () => {
    await openViewer(1, EARLIER_SETS);
    await pressButton('Compare');
    await pressControl('radio', '15 Nov 2026, photo 1');
    expect(await screen.findByRole('img', {name: '15 Nov 2026, photo 1'})).toBeOnTheScreen();
    expect(await screen.findByRole('img', {name: '27 Dec 2026, photo 1'})).toBeOnTheScreen();
  });

  test('closes when another device deletes the client', async () => {
    const {fakeApi} = await openViewer(2);
    await pressButton('Compare');
    await act(async () => fakeApi.deleteRecord('client', fakeApi.listRecords('client')[0].id));
    expect(await screen.findByRole('heading', {name: 'This client was deleted'})).toBeOnTheScreen();
  });

  test('Share passes one image of both photos', async () => {
    const {platform} = await openViewer(1, EARLIER_SETS);
    await pressButton('Compare');
    await pressButton('Share');
    expect(platform.share.shareFile.mock.calls).toEqual([
      [{uri: 'file:///cache/capture.png', mimeType: 'image/jpeg', fileName: 'Lashes-compared.jpg'}],
    ]);
  });

  test('Save puts that image in the library', async () => {
    const {platform} = await openViewer(1, EARLIER_SETS);
    await pressButton('Compare');
    await pressButton('Save');
    expect(platform.photoLibrary.savedUris).toEqual(['file:///cache/capture.png']);
  });

  test('a client with one photo has nothing to compare', async () => {
    await openViewer(1);
    await pressButton('Compare');
    expect(await screen.findByRole('heading', {name: 'Nothing to compare yet'})).toBeOnTheScreen();
  });
});
