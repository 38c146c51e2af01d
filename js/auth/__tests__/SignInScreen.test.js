import {act, screen} from '@testing-library/react-native';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {pressButton, renderApp, renderSignedOutApp} from '../../../dev/testing/renderApp';

test('an unreachable server shows a connection error', async () => {
  const {fakeApi} = await renderSignedOutApp();
  fakeApi.setReachable(false);

  await pressButton('Sign in with Google');

  expect(await screen.findByRole('alert')).toHaveTextContent('Couldn’t reach Lashfolio. Check your connection.');
});

test('Retry signs in after a failure', async () => {
  expectLoggedError('sign in');
  const {fakeApi} = await renderSignedOutApp();
  fakeApi.failNextRequest('POST /auth/google', 503, 'service_unavailable');
  await pressButton('Sign in with Google');

  await pressButton('Retry');

  expect(await screen.findByText('No clients yet')).toBeVisible();
});

test('canceling the Google dialog shows no error', async () => {
  const {platform} = await renderSignedOutApp();
  platform.googleSignIn.requestIdToken.mockResolvedValue(null);

  await pressButton('Sign in with Google');

  expect(screen.queryByRole('alert')).toBeNull();
});

async function renderExpiredSession() {
  const app = await renderApp({clients: [{name: 'Mara Vint'}]});
  app.fakeApi.expireRefreshTokens();
  await act(async () => app.platform.appState.setState('active'));
  await screen.findByText('Book kept on this phone');
  return app;
}

test('the address of the kept records can wrap before its domain', async () => {
  await renderExpiredSession();

  expect(screen.getByText('technician\u200B@example.com')).toBeVisible();
});

test('screen readers get the plain address of the kept records', async () => {
  await renderExpiredSession();

  expect(screen.getByLabelText('technician@example.com')).toBeVisible();
});

test('Remove deletes the kept records', async () => {
  const {fakeStorage} = await renderExpiredSession();

  await pressButton('Remove');
  await pressButton('Remove from this phone');

  expect(screen.queryByText('Book kept on this phone')).toBeNull();
  expect(fakeStorage.getEntries()).toEqual({});
});

test('a launch removes the kept records of a deleted account', async () => {
  const {fakeApi, fakeStorage, restartApp} = await renderExpiredSession();
  fakeApi.deleteAccount();

  await restartApp();

  await screen.findByText('Your account and all its records have been deleted.');
  expect(fakeStorage.getEntries()).toEqual({});
});

test('an expired refresh token returns to Sign-in with the reason', async () => {
  await renderExpiredSession();

  expect(await screen.findByText('Please sign in again. Your work is still saved on this phone.')).toBeVisible();
});

test('Retry opens the records after a failed read at launch', async () => {
  expectLoggedError('open or close account');
  const {fakeStorage, restartApp} = await renderApp({clients: [{name: 'Mara Vint'}]});
  fakeStorage.failNextRead();
  await restartApp();
  await screen.findByText('Couldn’t open your book');

  await pressButton('Retry');

  expect(await screen.findByText('Mara Vint')).toBeVisible();
});
