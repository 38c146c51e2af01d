import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {createFakeFile} from '../../../dev/fakes/documentPicker.fake';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

const FOUR_CLIENTS = [{name: 'Ana'}, {name: 'Bea'}, {name: 'Cleo'}, {name: 'Dee'}];

async function chooseFile() {
  await pressButton('Settings');
  await pressButton(/^Import and export/);
  await pressButton('Import clients');
  await pressButton('Choose a file');
}

async function openFile(content, seedData) {
  const app = await renderApp(seedData);
  app.platform.documentPicker.setPickedFile(createFakeFile('clients.csv', content));
  await chooseFile();
  return app;
}

async function waitForClientNames(fakeApi, expectedNames) {
  await waitFor(() => expect(fakeApi.listRecords('client').map(client => client.name)).toEqual(expectedNames));
}

test('nothing is saved before the confirmation', async () => {
  const {fakeStorage} = await openFile('Name\nMara Vint');

  await screen.findByRole('button', {name: 'Import 1 client'});

  expect(JSON.stringify(fakeStorage.getEntries())).not.toContain('Mara Vint');
});

test('the preview reports truncated text', async () => {
  await openFile(`Name,Notes\nMara,${'a'.repeat(2001)}`);

  expect(await screen.findByText('Notes: cut to 2,000 characters.')).toBeOnTheScreen();
});

test('a column can be matched by hand', async () => {
  const {fakeApi} = await openFile('Who,Phone,Email\nMara,555-0100,');
  await pressButton(/^Match columns/);
  await pressButton('Who: Notes');

  await fireEventAsync.press(screen.getByRole('radio', {name: 'Name'}));
  await pressButton('Done');
  await pressButton('Import 1 client');

  await waitForClientNames(fakeApi, ['Mara']);
});

test('a few contacts can be selected out of many', async () => {
  const {fakeApi} = await openFile('Name\nMara\nPlumber\nDentist');
  await pressButton('Untick all');

  await fireEventAsync.press(screen.getByRole('checkbox', {name: 'Mara'}));
  await pressButton('Import 1 client');

  await waitForClientNames(fakeApi, ['Mara']);
});

test('the free plan imports only the selected clients that fit', async () => {
  const {fakeApi} = await openFile('Name\nMara\nHana', {clients: FOUR_CLIENTS});

  await fireEventAsync.press(await screen.findByRole('checkbox', {name: 'Hana'}));
  await fireEventAsync.press(screen.getByRole('checkbox', {name: 'Mara'}));
  await pressButton('Import 1 client');

  await waitForClientNames(fakeApi, ['Ana', 'Bea', 'Cleo', 'Dee', 'Hana']);
});

test('a file that exceeds the free plan offers the Paywall', async () => {
  await openFile('Name\nMara\nHana', {clients: FOUR_CLIENTS});

  await pressButton('Get Pro');

  expect(await screen.findByRole('button', {name: /Restore/})).toBeOnTheScreen();
});

test('after a failed batch, only the unsaved clients remain to import', async () => {
  const names = Array.from({length: 600}, (_, rowIndex) => `Guest ${rowIndex}`);
  const {fakeApi, fakeStorage} = await openFile(['Name', ...names].join('\n'), {isPro: true});
  fakeApi.setReachable(false);
  fakeStorage.failNextWrite(1);
  await pressButton('Import 600 clients');
  await screen.findByText(/clients were added/);

  await pressButton(/^Import \d+ clients/);
  await pressButton('See your clients');

  expect(await screen.findByRole('radio', {name: 'All 600'})).toBeOnTheScreen();
});

test('an exported client who was imported and renamed is not added again', async () => {
  const {fakeApi} = await openFile('id,name,has_allergy\n11111111-1111-4111-8111-111111111111,Anna,false');
  await pressButton('Import 1 client');
  await pressButton('See your clients');
  await waitForClientNames(fakeApi, ['Anna']);
  await act(async () => fakeApi.putRecord('client', {id: fakeApi.listRecords('client')[0].id, name: 'Anna Berg'}));
  await screen.findByText('Anna Berg');

  await chooseFile();

  expect(await screen.findByText('Already in your book.')).toBeOnTheScreen();
});

test('a damaged workbook gets a message that says what to do', async () => {
  await openFile('PK\x03\x04');

  expect(await screen.findByText('Save it as .xlsx or CSV first')).toBeOnTheScreen();
});

test('the switch in the preview clears a flag', async () => {
  const {fakeApi} = await openFile('Name,Notes\nMara,Prefers latex-free tape');

  await fireEventAsync.press(await screen.findByRole('switch', {name: 'Allergy warning: Mara'}));
  await pressButton('Import 1 client');

  await waitFor(() => expect(fakeApi.listRecords('client')).toMatchObject([{hasAllergy: false}]));
});

test('a last visit is saved in the date order that the user chooses', async () => {
  const {fakeApi} = await openFile('Name,Last visit\nMara,03/04/2026');
  await screen.findByRole('button', {name: 'Choose how to read the dates', disabled: true});

  await fireEventAsync.press(screen.getByRole('radio', {name: '4 Mar 2026'}));
  await pressButton('Import 1 client');

  await waitFor(() => expect(fakeApi.listRecords('lashSet')).toMatchObject([{date: '2026-03-04'}]));
});

test('a client that another device adds during the preview becomes a duplicate', async () => {
  const {fakeApi} = await openFile('Name,Phone\nMara,555-0100\nHana,');
  await screen.findByRole('button', {name: 'Import 2 clients'});

  await act(async () => fakeApi.putRecord('client', {id: 'client-1', name: 'Mara', phone: '555-0100'}));

  expect(await screen.findByRole('button', {name: 'Import 1 client'})).toBeOnTheScreen();
});

test('Undo removes the imported clients', async () => {
  const {fakeApi} = await openFile('Name,Last visit\nMara,2026-03-04', {clients: [{name: 'Hana'}]});
  await pressButton('Import 1 client');
  await waitForClientNames(fakeApi, ['Hana', 'Mara']);

  await pressButton('Undo import');

  await waitForClientNames(fakeApi, ['Hana']);
});
