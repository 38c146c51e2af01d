import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';
import {expectServerClient, typeText} from '../../__tests__/formSteps';

async function openQuickAdd(seedData) {
  const app = await renderApp(seedData);
  await pressButton('New client');
  return app;
}

test('saves every field in its normalized form', async () => {
  const {fakeApi} = await openQuickAdd();
  await typeText('Name', ' Mara Vint ');
  await typeText('Phone', '555.555.0100');
  await typeText('Email', ' mara@example.com');
  await typeText('Social handle', '@mara.v');
  await typeText('Preferences', ' ');
  await typeText('Notes', 'Wears\u0000 glasses\ud83d');

  await pressButton('Save client');

  await expectServerClient(fakeApi, {
    name: 'Mara Vint',
    phone: '555-555-0100',
    email: 'mara@example.com',
    handle: 'mara.v',
    preferences: null,
    notes: 'Wears glasses',
  });
});

test.each([
  ['Name', 'Enter a name', ' \u200B'],
  ['Name', 'Keep this to 80 characters. It’s 1 over.', 'a'.repeat(81)],
  ['Phone', 'Enter 7 to 20 characters: digits, spaces, +, - or ( )', '555'],
  [
    'Social handle',
    'This link isn’t to a profile. Paste her profile’s link, or type her handle.',
    'instagram.com/p/Cx1',
  ],
  ['Notes', 'Keep this to 2,000 characters. It’s 1 over.', 'a'.repeat(2001)],
])('%s shows the error "%s"', async (label, expectedError, text) => {
  await openQuickAdd();
  await typeText(label, text);

  await pressButton('Save client');

  expect(screen.getByText(expectedError)).toBeVisible();
});

test('a double tap on Save creates one client', async () => {
  await openQuickAdd();
  await typeText('Name', 'Mara Vint');
  const saveButton = screen.getByRole('button', {name: 'Save client'});

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await pressButton('Back');
  expect(screen.getByRole('radio', {name: 'All 1'})).toBeVisible();
});

test('a failed write keeps the form open with an error', async () => {
  const {fakeStorage} = await openQuickAdd();
  await typeText('Name', 'Mara Vint');
  fakeStorage.failNextWrite();

  await pressButton('Save client');

  expect(screen.getByText(/^Couldn’t save on this phone/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mara Vint');
});

test('reaching the limit on Save opens the Paywall and keeps the input', async () => {
  const {fakeApi} = await openQuickAdd({clients: ['Amara', 'Freya', 'Hana', 'Zoë'].map(name => ({name}))});
  await typeText('Name', 'Mara Vint');
  await act(async () => fakeApi.putRecord('client', {name: 'Priya'}));

  await pressButton('Save client');

  expect(await screen.findByRole('button', {name: /^Restore/})).toBeVisible();
  await pressButton('Close');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mara Vint');
});

test.each([
  ['Name', 'zoe laurent', 'Zoë Laurent is already in your book.'],
  ['Phone', '07700 900142', 'Zoë Laurent has this number too.'],
  ['Email', 'ZOE@example.com', 'Zoë Laurent has this email too.'],
])('points to a client with the same %s', async (label, text, expectedHint) => {
  await openQuickAdd({clients: [{name: 'Zoë Laurent', phone: '+44 7700 900142', email: 'zoe@example.com'}]});

  await typeText(label, text);

  expect(screen.getByText(expectedHint)).toBeVisible();
});

test('points to a listed client before an archived one', async () => {
  const email = 'mara@example.com';
  await openQuickAdd({
    clients: [
      {name: 'Mara', email, isArchived: true},
      {name: 'Mara Vint', email},
    ],
  });

  await typeText('Email', email);

  expect(screen.getByText('Mara Vint has this email too.')).toBeVisible();
});

test('deleting a duplicate that was opened from the form returns to the list', async () => {
  await openQuickAdd({clients: [{name: 'Mara Vint'}]});
  await typeText('Name', 'Mara Vint');
  await pressButton('Open');
  await pressButton('Edit client');
  await pressButton('Delete client');

  await act(async () => fireEvent.press(within(screen.getByLabelText('Delete Mara Vint?')).getByText('Delete client')));

  expect(await screen.findByText('No clients yet')).toBeVisible();
});

test('opening a duplicate asks before discarding other typed text', async () => {
  await openQuickAdd({clients: [{name: 'Mara Vint'}]});
  await typeText('Name', 'Mara Vint');
  await typeText('Notes', 'Wears glasses');

  await pressButton('Open');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a duplicate name does not block Save', async () => {
  await openQuickAdd({clients: [{name: 'Mara Vint'}]});
  await typeText('Name', 'Mara Vint');

  await pressButton('Save client');

  await pressButton('Back');
  expect(screen.getByRole('radio', {name: 'All 2'})).toBeVisible();
});

test('asks before discarding typed text', async () => {
  await openQuickAdd();
  await typeText('Name', 'Mara');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
