import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

/** Starts at the Client list and ends at Client detail. */
async function addClient(name) {
  await pressButton('New client');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Save client');
  await screen.findByRole('heading', {name});
}

export async function setOnline({platform, fakeApi}, isOnline) {
  await act(async () => {
    fakeApi.setReachable(isOnline);
    platform.connectivity.setOnline(isOnline);
  });
}

export async function renderWithPendingClient() {
  const app = await renderApp();
  await setOnline(app, false);
  await addClient('Noor Haddad');
  await pressButton('Back');
  return app;
}

export async function renderWithRejectedClient(errorCode) {
  const app = await renderApp();
  app.fakeApi.rejectChanges(() => errorCode);
  await addClient('Noor Haddad');
  await screen.findByText('Not backed up yet');
  return app;
}

/** Ends at the Client list, with a saved set whose photo the server rejected once. */
export async function renderWithFailedUpload() {
  const app = await renderApp({clients: [{name: 'Mara Vint'}]});
  app.fakeApi.failNextRequest('POST /photos', 409, 'photo_limit_exceeded');
  for (const buttonName of [/Mara Vint/, 'New set', 'Library', 'Save set', 'Back']) {
    await pressButton(buttonName);
  }
  await screen.findByRole('button', {name: 'Backup: Needs attention'});
  return app;
}

/** Makes the server reachable, and holds its response to the next push until the returned function is called. */
export function delayNextPush(fakeApi) {
  let resumePush;
  const resumed = new Promise(resolve => {
    resumePush = resolve;
  });
  fakeApi.setReachable(true);
  fakeApi.interceptNextRequest('POST /sync', respond => resumed.then(respond));
  return () => act(async () => resumePush());
}
