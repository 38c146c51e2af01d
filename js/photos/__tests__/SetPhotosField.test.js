import {screen, waitFor} from '@testing-library/react-native';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {pressButton} from '../../../dev/testing/renderApp';
import {delayNextConversion, openEditor, openSet} from './photoScreenHelpers';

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
