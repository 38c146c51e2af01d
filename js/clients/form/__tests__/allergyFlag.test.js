import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../../dev/testing/renderApp';
import {expectServerClient, typeText} from '../../__tests__/formSteps';
import {CLIENT_ID, openEditClient} from './clientFormSteps';

function toggleAllergyFlag() {
  return act(async () => {
    fireEvent.press(screen.getByRole('switch', {name: 'Has an allergy'}));
  });
}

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
