import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';
import {expectServerClient, typeText} from '../../__tests__/formSteps';

const CLIENT_ID = '00000000-0000-4000-8000-000000000001';

function toggleAllergyFlag() {
  return act(async () => {
    fireEvent.press(screen.getByRole('switch', {name: 'Has an allergy'}));
  });
}

async function openQuickAdd(seedData) {
  const app = await renderApp(seedData);
  await pressButton('New client');
  return app;
}

async function openEditClient(fields) {
  const app = await renderApp({clients: [{id: CLIENT_ID, name: 'Mara Vint', ...fields}]});
  await pressButton(/^Mara Vint/);
  await pressButton('Edit client');
  return app;
}

describe('Quick add', () => {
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

    await act(async () =>
      fireEvent.press(within(screen.getByLabelText('Delete Mara Vint?')).getByText('Delete client')),
    );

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
});

describe('allergy flag', () => {
  test('turning it on asks for details', async () => {
    await openEditClient();

    await toggleAllergyFlag();

    expect(screen.getByText(/^Add details so you know what to avoid/)).toBeVisible();
  });

  test('saves without details', async () => {
    await openEditClient();
    await toggleAllergyFlag();

    await pressButton('Save client');

    expect(await screen.findByText('No details recorded. Ask before you start.')).toBeVisible();
  });

  test('a chip appends its allergen', async () => {
    await openEditClient({hasAllergy: true, allergyDetails: 'Latex'});

    await pressButton('Add Gel pads');

    expect(screen.getByLabelText('Allergy details')).toHaveDisplayValue('Latex, Gel pads');
  });

  test('an allergen in the details has no chip', async () => {
    await openEditClient({hasAllergy: true, allergyDetails: 'latex gloves'});

    expect(screen.queryByRole('button', {name: 'Add Latex'})).toBeNull();
  });

  test('stays on when turning it off is not confirmed', async () => {
    await openEditClient({hasAllergy: true});
    await toggleAllergyFlag();

    await pressButton('Keep warning');

    expect(await screen.findByRole('switch', {name: 'Has an allergy'})).toBeChecked();
  });

  test('turning it off keeps the details', async () => {
    const {fakeApi} = await openEditClient({hasAllergy: true, allergyDetails: 'Latex'});
    await toggleAllergyFlag();
    await pressButton('Turn off warning');

    await pressButton('Save client');

    await expectServerClient(fakeApi, {hasAllergy: false, allergyDetails: 'Latex'});
  });

  test('comes on again when other details arrive after it was turned off', async () => {
    const {fakeApi} = await openEditClient({hasAllergy: true, allergyDetails: 'Latex'});
    await toggleAllergyFlag();
    await pressButton('Turn off warning');

    await act(async () => fakeApi.putRecord('client', {id: CLIENT_ID, allergyDetails: 'Latex, tape'}));

    await screen.findByDisplayValue('Latex, tape');
    expect(await screen.findByRole('switch', {name: 'Has an allergy'})).toBeChecked();
  });

  test('stays on when other details arrive behind the confirmation', async () => {
    const {fakeApi} = await openEditClient({hasAllergy: true, allergyDetails: 'Latex'});
    await toggleAllergyFlag();
    await act(async () => fakeApi.putRecord('client', {id: CLIENT_ID, allergyDetails: 'Latex, tape'}));
    await screen.findByDisplayValue('Latex, tape', {includeHiddenElements: true});

    await pressButton('Turn off warning');

    expect(await screen.findByRole('switch', {name: 'Has an allergy'})).toBeChecked();
  });

  test('stays on when it is turned off over details that the form did not show', async () => {
    const {fakeApi} = await openEditClient({hasAllergy: true, allergyDetails: 'Latex'});
    await typeText('Allergy details', 'Latex, years ago');
    await act(async () => fakeApi.putRecord('client', {id: CLIENT_ID, allergyDetails: 'Tape', notes: 'Synced'}));
    await screen.findByDisplayValue('Synced');
    await toggleAllergyFlag();
    await pressButton('Turn off warning');

    await pressButton('Save client');

    await expectServerClient(fakeApi, {
      hasAllergy: true,
      allergyDetails: 'Tape',
      supersededValues: [{value: 'Latex, years ago'}],
    });
  });

  test('cannot be turned off until superseded details are reviewed', async () => {
    const supersededValue = {
      id: CLIENT_ID,
      field: 'allergyDetails',
      value: 'Tape',
      updatedAt: '2026-01-05T10:00:00.000Z',
    };

    await openEditClient({hasAllergy: true, allergyDetails: 'Latex', supersededValues: [supersededValue]});

    expect(screen.getByRole('switch', {name: 'Has an allergy'})).toBeDisabled();
    expect(screen.getByText(/^Another device wrote “Tape”/)).toBeVisible();
  });

  test('turning it off does not restore an earlier "No known allergies"', async () => {
    await openEditClient({hasAllergy: true, allergyCheckedDate: '2026-01-05'});
    await toggleAllergyFlag();
    await pressButton('Turn off warning');

    await pressButton('Save client');

    expect(await screen.findByText('Allergies not checked')).toBeOnTheScreen();
  });
});

describe('Edit client', () => {
  test('pushes only the changed fields', async () => {
    const {fakeApi} = await openEditClient({notes: 'Wears glasses'});
    await typeText('Phone', '07700 900142');

    await pressButton('Save client');

    await expectServerClient(fakeApi, {phone: '07700 900142'});
    const [change] = fakeApi.listRequests('POST /sync')[0].body.changes;
    expect(Object.keys(change.payload)).toEqual(['phone', 'updatedAt']);
  });

  test('keeps an allergy that a pull adds while the form is open', async () => {
    const {fakeApi} = await openEditClient();
    await typeText('Phone', '07700 900142');
    await act(async () => fakeApi.putRecord('client', {id: CLIENT_ID, hasAllergy: true, allergyDetails: 'Latex'}));
    await screen.findByDisplayValue('Latex');

    await pressButton('Save client');

    await expectServerClient(fakeApi, {phone: '07700 900142', hasAllergy: true, allergyDetails: 'Latex'});
  });

  test('keeps notes that a pull changed after the user began to edit them', async () => {
    const {fakeApi} = await openEditClient({notes: 'Swims'});
    await typeText('Notes', 'Swims daily');
    await act(async () => fakeApi.putRecord('client', {id: CLIENT_ID, notes: 'Runs', preferences: 'Wispy'}));
    await screen.findByDisplayValue('Wispy');

    await pressButton('Save client');

    await expectServerClient(fakeApi, {notes: 'Swims daily', supersededValues: [{field: 'notes', value: 'Runs'}]});
  });

  test('still asks before discarding after a pull changes another field', async () => {
    const {fakeApi} = await openEditClient();
    await typeText('Phone', '07700 900142');
    await act(async () => fakeApi.putRecord('client', {id: CLIENT_ID, notes: 'Wears glasses'}));
    await screen.findByDisplayValue('Wears glasses');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('still validates after a pull changes another field', async () => {
    const {fakeApi} = await openEditClient();
    await typeText('Email', 'abc@');
    await act(async () => fakeApi.putRecord('client', {id: CLIENT_ID, notes: 'Wears glasses'}));
    await screen.findByDisplayValue('Wears glasses');

    await pressButton('Save client');

    expect(screen.getByText('Enter an email like name@example.com')).toBeVisible();
  });

  test('a saved link to a post does not block another change', async () => {
    const {fakeApi} = await openEditClient({handle: 'https://www.instagram.com/p/Cx1'});
    await typeText('Notes', 'Wears glasses');

    await pressButton('Save client');

    await expectServerClient(fakeApi, {notes: 'Wears glasses'});
  });

  test('Save reports that another device deleted the client', async () => {
    const {fakeApi} = await openEditClient();
    await typeText('Phone', '07700 900142');
    await act(async () => fakeApi.deleteRecord('client', CLIENT_ID));

    await pressButton('Save client');

    expect(screen.getByText('This was deleted on another device, so it can’t be saved.')).toBeVisible();
  });

  test('the delete confirmation archives instead, with what was typed', async () => {
    const {fakeApi} = await openEditClient();
    await typeText('Notes', 'Moved to Leeds');
    await pressButton('Delete client');

    await pressButton('Archive instead');

    await expectServerClient(fakeApi, {isArchived: true, notes: 'Moved to Leeds', deletedAt: null});
    expect(await screen.findByText('Everyone is archived')).toBeVisible();
  });

  test('the delete confirmation counts a set that arrives while it is open', async () => {
    const {fakeApi} = await openEditClient();
    await pressButton('Delete client');

    await act(async () => fakeApi.putRecord('lashSet', {clientId: CLIENT_ID, date: '2026-01-05', type: 'classic'}));

    expect(await screen.findByText(/^This also deletes 1 set /)).toBeOnTheScreen();
  });

  test('the delete confirmation counts what is lost', async () => {
    await openEditClient({lashSets: [{photoIndexes: [0, 1]}, {photoIndexes: [2]}], patchTests: [{result: 'passed'}]});

    await pressButton('Delete client');

    const dialog = within(screen.getByLabelText('Delete Mara Vint?'));
    expect(dialog.getByText(/^This also deletes 2 sets, 3 photos and 1 patch test /)).toBeOnTheScreen();
  });
});
