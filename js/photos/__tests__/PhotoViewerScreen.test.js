import {act, screen, waitFor} from '@testing-library/react-native';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {pressButton} from '../../../dev/testing/renderApp';
import {openEditor, openSet, openViewer, pressControl} from './photoScreenHelpers';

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
