import {screen} from '@testing-library/react-native';
import {pressButton, renderSignedOutApp} from '../../../dev/testing/renderApp';

const NOTICE_TITLE = 'Part of your book is still to come';
const MARA = {
  name: 'Mara Vint',
  allergyCheckedDate: '2025-09-01',
  lashSets: [{}],
  patchTests: [{date: '2025-09-14', result: 'reacted'}],
};

/** Delivers only the clients, and then loses the connection. A later request receives every record. */
async function renderWithClientsOnly() {
  const app = await renderSignedOutApp({clients: [MARA]});
  app.fakeApi.interceptNextRequest('GET /sync', async respond => {
    const {status, data} = await respond();
    app.fakeApi.setReachable(false);
    return {status, data: {...data, lashSets: [], patchTests: [], cursor: '0', hasMore: true}};
  });
  await pressButton('Sign in with Google');
  await screen.findByText(NOTICE_TITLE);
  return app;
}

async function openClientDetail() {
  const app = await renderWithClientsOnly();
  await pressButton(/^Mara Vint/);
  await screen.findByRole('heading', {name: 'Mara Vint'});
  return app;
}

test('a row without sets says that the history is not loaded', async () => {
  await renderWithClientsOnly();

  expect(screen.getByRole('button', {name: 'Mara Vint, History not loaded yet'})).toBeVisible();
});

test('Client detail does not claim that the client has no set', async () => {
  await openClientDetail();

  expect(screen.queryByText('No sets yet')).toBeNull();
});

test('Client detail does not claim "No known allergies" while a reaction may be missing', async () => {
  await openClientDetail();

  expect(screen.queryByText(/No known allergies/)).toBeNull();
});

test('Retry on Client detail loads her history', async () => {
  const {fakeApi} = await openClientDetail();
  fakeApi.setReachable(true);

  await pressButton('Retry');

  expect(await screen.findByText('Reacted 14 Sep 2025')).toBeVisible();
});

test('Patch tests shows the failed download instead of an empty history', async () => {
  await openClientDetail();

  await pressButton('Patch test');

  expect(await screen.findByText('Couldn’t get your book')).toBeVisible();
});

test('the Set editor says that the book is incomplete', async () => {
  await openClientDetail();

  await pressButton('New set');

  await screen.findByRole('button', {name: 'Save set'});
  expect(screen.getByText(NOTICE_TITLE)).toBeVisible();
});

test('an incomplete client record is not shared', async () => {
  const {platform} = await openClientDetail();
  await pressButton('More');

  await pressButton('Share client record');

  expect(await screen.findByText(/^Your book is still loading/)).toBeOnTheScreen();
  expect(platform.share.shareFile).not.toHaveBeenCalled();
});
