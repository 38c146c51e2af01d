import {fireEvent, screen} from '@testing-library/react-native';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {
  delayNextPush,
  renderWithFailedUpload,
  renderWithPendingClient,
  renderWithRejectedClient,
  setOnline,
} from './unsyncedWork';

async function acknowledgeDataLoss() {
  fireEvent.press(await screen.findByRole('checkbox', {name: 'I know this can’t be undone'}));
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

  test('says when no app opens a link', async () => {
    const {platform} = await renderApp();
    await pressButton('Settings');
    platform.linking.openUrl.mockRejectedValueOnce(new Error('Unable to open URL'));
    expectLoggedError('open url');

    fireEvent.press(await screen.findByRole('link', {name: 'Privacy policy'}));

    expect(await screen.findByText('This phone couldn’t open that link.')).toBeOnTheScreen();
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

  test('backs up a failed upload first', async () => {
    const {fakeApi} = await renderWithFailedUpload();
    await pressButton('Settings');

    await pressButton('Sign out');

    await screen.findByRole('button', {name: 'Sign in with Google'});
    expect(fakeApi.listRecords('photo')).toHaveLength(1);
  });

  test('can be canceled during a slow sync', async () => {
    const {fakeApi} = await renderWithPendingClient();
    const resumePush = delayNextPush(fakeApi);
    await pressButton('Settings');
    await pressButton('Sign out');

    await pressButton('Stay signed in');
    await resumePush();

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('warns about a draft', async () => {
    const {restartApp} = await renderApp({clients: [{name: 'Mara Vint'}]});
    await pressButton(/Mara Vint/);
    await pressButton('New set');
    await pressButton('Library');
    await restartApp();
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/^You have an unfinished set/)).toBeOnTheScreen();
  });

  test('works offline after the warning is confirmed', async () => {
    await renderWithPendingClient();
    await pressButton('Settings');
    await pressButton('Sign out');
    await acknowledgeDataLoss();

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

  test('is disabled until the loss is acknowledged', async () => {
    await renderApp();
    await pressButton('Settings');

    await pressButton('Delete account');

    expect(await screen.findByRole('button', {name: 'Delete account and all data'})).toBeDisabled();
  });

  test('keeps the local records when the server does not confirm', async () => {
    expectLoggedError('delete account');
    const {fakeApi, fakeStorage} = await renderApp({clients: [{name: 'Mara Vint'}]});
    fakeApi.failNextRequest('DELETE /account', 503, 'service_unavailable');
    await pressButton('Settings');
    await pressButton('Delete account');
    await acknowledgeDataLoss();

    await pressButton('Delete account and all data');

    expect(await screen.findByText(/your book is still on this phone/)).toBeOnTheScreen();
    expect(JSON.stringify(fakeStorage.getEntries())).toContain('Mara Vint');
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

    expect(await screen.findByText(/^Couldn’t get your export/)).toBeOnTheScreen();
  });

  test('opens nothing once the screen has been left', async () => {
    const {fakeApi, platform} = await renderWithPendingClient();
    const resumePush = delayNextPush(fakeApi);
    await startExport();

    await pressButton('Back');
    await resumePush();

    await screen.findByText('Up to date');
    expect(platform.linking.openUrl).not.toHaveBeenCalled();
  });

  test('asks before leaving out a rejected record', async () => {
    await renderWithRejectedClient('free_limit_exceeded');
    await pressButton('Back');

    await startExport();

    expect(await screen.findByText('Export without your latest work?')).toBeOnTheScreen();
  });
});

describe('Studio name', () => {
  async function enterStudioName(name) {
    await pressButton('Settings');
    await pressButton(/^Studio name/);
    fireEvent.changeText(await screen.findByLabelText('Name'), name);
    await pressButton('Save name');
  }

  test('is kept after a restart', async () => {
    const {restartApp} = await renderApp();
    await enterStudioName(' Wren Lashes ');

    await restartApp();
    await pressButton('Settings');

    expect(await screen.findByText('Wren Lashes')).toBeOnTheScreen();
  });

  test('over 60 characters shows an error', async () => {
    await renderApp();

    await enterStudioName('a'.repeat(61));

    expect(await screen.findByRole('alert')).toHaveTextContent('Keep this to 60 characters. It’s 1 over.');
  });
});

describe('Share error log', () => {
  test('shares the app version and the entries', async () => {
    expectLoggedError('upload photo');
    const {platform} = await renderApp();
    await platform.logger.logError('upload photo', new TypeError('Mara Vint'));
    await pressButton('Settings');

    await pressButton(/^Share error log/);

    expect(platform.share.shareText.mock.lastCall[0]).toMatch(/^Lashfolio 1.0.0 \(1\).*upload photo: TypeError/s);
  });

  test('says when the log is empty', async () => {
    await renderApp();
    await pressButton('Settings');

    await pressButton(/^Share error log/);

    expect(await screen.findByText('No errors have been logged on this phone.')).toBeOnTheScreen();
  });
});
