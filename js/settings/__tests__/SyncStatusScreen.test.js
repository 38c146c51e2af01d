import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {renderWithFailedUpload, renderWithPendingClient, renderWithRejectedClient, setOnline} from './unsyncedWork';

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

test('the sheet names every client whose edit was discarded', async () => {
  const clients = [
    {id: 'client-1', name: 'Mara Vint'},
    {id: 'client-2', name: 'Noor Haddad'},
  ];
  const app = await renderApp({clients});
  await setOnline(app, false);
  for (const {id, name} of clients) {
    await pressButton(new RegExp(name));
    await pressButton('No known allergies');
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
    const {fakeApi} = await renderApp({clients: [{name: 'Mara Vint'}]});
    fakeApi.rejectChanges(({op}) => op === 'upsert' && 'validation_failed');
    for (const buttonName of [/Mara Vint/, 'New set', 'Edit map', 'Increase length', 'Save map']) {
      await pressButton(buttonName);
    }
    fireEvent.changeText(await screen.findByLabelText('Map name'), 'Soft fox');
    for (const buttonName of ['Save', 'Undo', 'Close', 'Close', 'Back', 'Backup: Needs attention']) {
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
