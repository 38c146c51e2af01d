import {act, screen} from '@testing-library/react-native';
import {pressButton} from '../../../dev/testing/renderApp';
import {openViewer, pressControl} from './photoScreenHelpers';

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
