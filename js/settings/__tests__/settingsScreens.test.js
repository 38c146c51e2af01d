import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

/** Starts at the Client list and ends at Client detail. */
async function addClient(name) {
  await pressButton('New client');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Save client');
  await screen.findByRole('heading', {name});
}

async function setOnline({platform, fakeApi}, isOnline) {
  await act(async () => {
    fakeApi.setReachable(isOnline);
    platform.connectivity.setOnline(isOnline);
  });
}

async function renderWithPendingClient() {
  const app = await renderApp();
  await setOnline(app, false);
  await addClient('Noor Haddad');
  await pressButton('Back');
  return app;
}

async function renderWithRejectedClient(errorCode) {
  const app = await renderApp();
  app.fakeApi.rejectChanges(() => errorCode);
  await addClient('Noor Haddad');
  await screen.findByText('Not backed up yet');
  return app;
}

describe('Settings', () => {
  test('shows the version and the build number', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(await screen.findByText('Lashfolio 1.0.0 (1)')).toBeOnTheScreen();
  });

  test('opens the privacy policy on the server', async () => {
    const {platform} = await renderApp();
    await pressButton('Settings');

    fireEvent.press(await screen.findByRole('link', {name: 'Privacy policy'}));

    expect(platform.linking.openUrl).toHaveBeenCalledWith('https://api.example.com/privacy');
  });
});

describe('Sign out', () => {
  test('deletes the local records', async () => {
    const {fakeStorage} = await renderApp({clients: [{name: 'Mara Vint'}]});
    await pressButton('Settings');

    await pressButton('Sign out');

    await screen.findByRole('button', {name: 'Sign in with Google'});
    expect(fakeStorage.getEntries()).toEqual({});
  });

  test('warns with the count of unsynced changes', async () => {
    await renderWithPendingClient();
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 change on this phone isn’t backed up/)).toBeOnTheScreen();
  });

  test('works offline after the warning is confirmed', async () => {
    await renderWithPendingClient();
    await pressButton('Settings');
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    expect(await screen.findByRole('button', {name: 'Sign in with Google'})).toBeVisible();
  });
});

describe('Delete account', () => {
  test('warns that a subscription keeps billing', async () => {
    await renderApp({isPro: true});
    await pressButton('Settings');

    await pressButton('Delete account');

    expect(await screen.findByText(/subscription keeps billing/)).toBeOnTheScreen();
  });

  test('keeps the local records when the server does not confirm', async () => {
    const {fakeApi, fakeStorage} = await renderApp({clients: [{name: 'Mara Vint'}]});
    fakeApi.failNextRequest('DELETE /account', 503, 'service_unavailable');
    await pressButton('Settings');
    await pressButton('Delete account');

    await pressButton('Delete account and all data');

    expect(await screen.findByText(/your book is still on this phone/)).toBeOnTheScreen();
    expect(JSON.stringify(fakeStorage.getEntries())).toContain('Mara Vint');
  });
});

describe('sync status', () => {
  test('lists a pending client while offline', async () => {
    await renderWithPendingClient();

    await pressButton('Backup: Offline');

    expect(await screen.findByRole('heading', {name: 'Waiting'})).toBeOnTheScreen();
    expect(screen.getByText('Noor Haddad')).toBeOnTheScreen();
  });

  test('"Back up now" syncs although connectivity reports offline', async () => {
    const {fakeApi} = await renderWithPendingClient();
    await pressButton('Backup: Offline');
    fakeApi.setReachable(true);

    await pressButton('Back up now');

    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });

  test('a client over the free limit shows the reason on her own screen', async () => {
    await renderWithRejectedClient('free_limit_exceeded');

    expect(screen.getByText('Over the free limit of 5 clients')).toBeOnTheScreen();
  });

  test('the recovery action of a client over the free limit opens the Paywall', async () => {
    await renderWithRejectedClient('free_limit_exceeded');
    await pressButton('Back');
    await pressButton('Backup: Needs attention');

    await pressButton('Get Pro');

    expect(await screen.findByRole('button', {name: /^Buy Pro/})).toBeOnTheScreen();
  });

  test('the recovery action of an invalid client opens her form', async () => {
    await renderWithRejectedClient('validation_failed');
    await pressButton('Back');
    await pressButton('Backup: Needs attention');

    await pressButton('Edit');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Noor Haddad');
  });

  test('a sheet reports an edit that another device’s delete discarded', async () => {
    const app = await renderApp({clients: [{id: 'client-1', name: 'Mara Vint'}]});
    await setOnline(app, false);
    await pressButton(/Mara Vint/);
    await pressButton('No known allergies');
    app.fakeApi.deleteRecord('client', 'client-1');

    await setOnline(app, true);

    expect(await screen.findByText(/for Mara Vint was deleted on another device/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function startExport() {
    await pressButton('Settings');
    await pressButton('Import and export');
    await pressButton('Export everything');
  }

  test('shows an error while offline', async () => {
    await setOnline(await renderApp(), false);

    await startExport();

    expect(await screen.findByText(/^Exporting needs a connection/)).toBeOnTheScreen();
  });

  test('asks before leaving out a rejected record', async () => {
    await renderWithRejectedClient('free_limit_exceeded');
    await pressButton('Back');

    await startExport();

    expect(await screen.findByText('Export without your latest work?')).toBeOnTheScreen();
  });
});
