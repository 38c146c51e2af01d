import {act, screen, within} from '@testing-library/react-native';
import {pressButton} from '../../../../dev/testing/renderApp';
import {expectServerClient, typeText} from '../../__tests__/formSteps';
import {CLIENT_ID, openEditClient} from './clientFormSteps';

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
