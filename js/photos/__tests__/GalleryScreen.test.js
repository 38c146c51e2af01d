import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

const CLIENTS = [
  {
    name: 'Mara Vint',
    hasPhotoConsent: true,
    lashSets: [{date: '2025-01-08', styleName: 'Wispy cat', photoIndexes: [0]}],
  },
  {name: 'Hana Sato', hasPhotoConsent: false, lashSets: [{date: '2024-12-08', styleName: 'Doll', photoIndexes: [1]}]},
  {name: 'Priya Nair', lashSets: [{date: '2024-11-08', styleName: 'Natural', photoIndexes: [2]}]},
];

const listTileLabels = () =>
  screen.getAllByRole('button', {name: /, 8 \w+ 202/}).map(tile => tile.props.accessibilityLabel);

async function openGallery(clients = CLIENTS) {
  const app = await renderApp({clients, isPro: true});
  await pressButton('Gallery');
  return app;
}

function scrollGridTo(y) {
  const [tile] = screen.getAllByRole('button', {name: /, 8 \w+ 202/});
  return act(async () => fireEvent.scroll(tile, {nativeEvent: {contentOffset: {x: 0, y}}}));
}

test('"OK to post" keeps only the clients who said yes', async () => {
  await openGallery();
  await screen.findByText('3 photos');
  fireEvent.press(screen.getByRole('checkbox', {name: 'OK to post'}));
  expect(listTileLabels()).toEqual(['Mara Vint, Wispy cat, 8 Jan 2025']);
});

test('the search narrows the photos', async () => {
  await openGallery();
  fireEvent.changeText(await screen.findByRole('searchbox', {name: 'Search photos'}), 'doll');
  await screen.findByText('1 photo');
  expect(listTileLabels()).toEqual(['Hana Sato, Doll, 8 Dec 2024']);
});

test("a client's gallery has that client's set photos and no form photo", async () => {
  const {fakeApi} = await renderApp({clients: CLIENTS});
  const clientId = fakeApi.listRecords('client')[0].id;
  await act(async () => fakeApi.putRecord('formPhoto', {id: 'form', clientId, position: 0, url: '/photos/form'}));
  await pressButton(/Mara Vint/);
  await pressButton('Gallery');
  expect(await screen.findByText('Mara Vint · 1 photo')).toBeOnTheScreen();
});

test('downloads only the thumbnails near the screen', async () => {
  const lashSets = Array(40).fill({date: '2024-01-08', photoIndexes: Array(10).fill(0)});
  const {platform} = await renderApp({clients: [{name: 'Mara Vint', lashSets}], isPro: true});
  const downloadFile = jest.spyOn(platform.photoTransfer, 'downloadFile');
  await pressButton('Gallery');
  await screen.findByText('400 photos');
  await pressButton('Back');
  expect(downloadFile.mock.calls.length).toBeGreaterThan(0);
  expect(downloadFile.mock.calls.length).toBeLessThanOrEqual(100);
});

test('the older photos follow when the grid is scrolled to its end', async () => {
  const recentSets = Array(50).fill({date: '2024-01-08', photoIndexes: Array(10).fill(0)});
  await openGallery([{name: 'Mara Vint', lashSets: [...recentSets, {date: '2023-05-08', photoIndexes: [0]}]}]);
  await screen.findByText('501 photos');
  await scrollGridTo(16000);
  expect(await screen.findByRole('button', {name: /8 May 2023/})).toBeOnTheScreen();
});

test('a photo opens in the viewer, which leads to its set', async () => {
  await openGallery();
  await pressButton(/^Hana Sato, Doll, 8 Dec/);
  await pressButton('Open set');
  expect(await screen.findByRole('button', {name: 'Edit set'})).toBeOnTheScreen();
});

test('the viewer closes when another device moves its set to another client', async () => {
  const {fakeApi} = await openGallery();
  await pressButton(/^Mara Vint, Wispy cat, 8 Jan/);
  const lashSet = fakeApi.listRecords('lashSet').find(({styleName}) => styleName === 'Wispy cat');
  const client = fakeApi.listRecords('client').find(({name}) => name === 'Hana Sato');
  await act(async () => fakeApi.putRecord('lashSet', {id: lashSet.id, clientId: client.id}));
  expect(await screen.findByRole('button', {name: 'Hana Sato, Wispy cat, 8 Jan 2025'})).toBeOnTheScreen();
});

test('a book without photos says where they come from', async () => {
  await openGallery([{name: 'Mara Vint'}]);
  expect(await screen.findByRole('heading', {name: 'No photos yet'})).toBeOnTheScreen();
});
