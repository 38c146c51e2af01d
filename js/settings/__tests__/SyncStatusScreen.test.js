import {act, fireEvent, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {applyPreset} from '../../lashMap/presets';
import {renderWithFailedUpload, renderWithPendingClient, renderWithRejectedClient, setOnline} from './unsyncedWork';

/** Fails more requests than the retries of one test send. */
function failRequests(fakeApi, route) {
  range(20).forEach(() => fakeApi.failNextRequest(route, 503, 'service_unavailable'));
}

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

test('the Client list announces a failed sync', async () => {
  expectLoggedError('sync records');
  const {fakeApi, platform} = await renderApp();
  failRequests(fakeApi, 'GET /sync');

  await act(async () => platform.appState.setState('active'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/^The backup server has a problem.*Last backed up today/);
});

test('shows a failed sync with the last success', async () => {
  const {fakeApi, platform} = await renderApp();
  expectLoggedError('sync records');
  failRequests(fakeApi, 'GET /sync');

  await act(async () => platform.appState.setState('active'));
  await pressButton('Backup: Failed');

  expect(await screen.findByText('The backup server has a problem')).toBeOnTheScreen();
  expect(screen.getByText(/will keep trying.\sLast backed up today/)).toBeOnTheScreen();
});

test('a failing upload shows its reason and Retry, and claims a backup only of the rest', async () => {
  const {fakeApi} = await renderApp({clients: [{name: 'Mara Vint'}]});
  failRequests(fakeApi, 'POST /photos');

  for (const buttonName of [/Mara Vint/, 'New set', 'Library', 'Save set', 'Back', 'Backup: Failed']) {
    await pressButton(buttonName);
  }

  expect(await screen.findByText(/^The server isn’t taking photos/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.queryByText(/Last backed up/)).toBeNull();
});

test('lists an unfinished set with its photo', async () => {
  const {restartApp} = await renderApp({clients: [{name: 'Mara Vint'}]});
  for (const buttonName of [/Mara Vint/, 'New set', 'Library']) {
    await pressButton(buttonName);
  }
  await screen.findByText('1 of 12');
  await restartApp();

  await pressButton('Backup: Unfinished set');

  expect(await screen.findByText('Unfinished set for Mara Vint')).toBeOnTheScreen();
  expect(screen.getByText('1 photo · Save it to back it up')).toBeOnTheScreen();
});

test('a client over the free limit shows the reason on Client detail', async () => {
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

test('the recovery action of an invalid client opens the client form', async () => {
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
  await pressButton('Mark as none known');
  app.fakeApi.deleteRecord('client', 'client-1');

  await setOnline(app, true);

  expect(await screen.findByText(/for Mara Vint was deleted on another device/)).toBeOnTheScreen();
});

test('a sheet explains a delete that newer work undid, until it is dismissed', async () => {
  const app = await renderApp({clients: [{id: 'client-1', name: 'Mara Vint'}]});
  await setOnline(app, false);
  for (const buttonName of [/Mara Vint/, 'Edit client', 'Delete client', 'Delete client']) {
    await pressButton(buttonName);
  }
  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  app.fakeApi.putRecord('lashSet', {clientId: 'client-1', date: '2027-01-03', type: 'classic', updatedAt});
  await setOnline(app, true);
  await screen.findByText('Not deleted');

  await app.restartApp();

  expect(await screen.findByText(/^Another device had newer work on Mara Vint’s record/)).toBeOnTheScreen();
});

test('the sheet names every client whose edit was discarded', async () => {
  const clients = [
    {id: 'client-1', name: 'Mara Vint'},
    {id: 'client-2', name: 'Noor Haddad'},
  ];
  const app = await renderApp({clients});
  await setOnline(app, false);
  for (const {id, name} of clients) {
    await pressButton(new RegExp(name));
    await pressButton('Mark as none known');
    await pressButton('Back');
    app.fakeApi.deleteRecord('client', id);
  }

  await setOnline(app, true);

  expect(await screen.findByText(/for Mara Vint and Noor Haddad was deleted/)).toBeOnTheScreen();
});

test('"Back up now" retries a failed upload', async () => {
  await renderWithFailedUpload();
  await pressButton('Backup: Needs attention');

  await pressButton('Back up now');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

test('View opens a failed photo with its reason', async () => {
  await renderWithFailedUpload();
  await pressButton('Backup: Needs attention');

  await pressButton('View');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Couldn’t upload.*no room for more photos/);
});

test('a Retry that cannot be stored is reported', async () => {
  const {fakeStorage} = await renderWithFailedUpload();
  await pressButton('Backup: Needs attention');
  await pressButton('View');
  await screen.findByRole('button', {name: 'Retry'});
  fakeStorage.failNextWrite();

  await pressButton('Retry');

  expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
});

describe('a rejected saved map', () => {
  beforeEach(async () => {
    const savedMaps = [{name: 'Fox', map: applyPreset(null, 'cat', 'classic')}];
    const {fakeApi} = await renderApp({clients: [{name: 'Mara Vint'}], savedMaps});
    fakeApi.rejectChanges(({op}) => op === 'upsert' && 'validation_failed');
    for (const buttonName of [/Mara Vint/, 'New set', 'Edit map', 'My maps', /. Fox$/, 'Rename']) {
      await pressButton(buttonName);
    }
    fireEvent.changeText(await screen.findByLabelText('Map name'), 'Soft fox');
    for (const buttonName of ['Save', 'Close', 'Close', 'Back', 'Backup: Needs attention']) {
      await pressButton(buttonName);
    }
  });

  test('is listed by name', async () => {
    expect(await screen.findByText('Map “Soft fox”')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await pressButton('Edit');
    await pressButton('Delete');

    await pressButton('Delete map');

    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });
});
