import {act, fireEvent, screen} from '@testing-library/react-native';
import {getDateDaysAgo} from '../../../../dev/seed/getDateDaysAgo';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';
import {expectServerClient, typeText} from '../../__tests__/formSteps';

async function openConsultation(fields) {
  const app = await renderApp({clients: [{name: 'Mara Vint', ...fields}]});
  await pressButton(/^Mara Vint/);
  await pressButton(/^(Consultation|Consent)/);
  return app;
}

function pressOption(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, {name})));
}

// The dates are the same in the day-first and the month-first order, so the locale of the machine does not matter.
test('saves every field in its stored form', async () => {
  const {fakeApi} = await openConsultation();
  await pressOption('checkbox', 'Contact lenses');
  await pressOption('checkbox', 'Dry eyes');
  await typeText('Health details', ' Takes her lenses out first ');
  await typeText('Date of birth', '04041995');
  await pressButton('Signed today');
  await pressOption('radio', 'No');
  await pressOption('radio', 'Deep-set');
  await pressOption('radio', 'Fine');

  await pressButton('Save');

  await expectServerClient(fakeApi, {
    healthConditions: ['contact_lenses', 'dry_eyes'],
    healthDetails: 'Takes her lenses out first',
    birthDate: '1995-04-04',
    consentDate: getDateDaysAgo(0),
    hasPhotoConsent: false,
    eyeShape: 'deep_set',
    lashCondition: 'fine',
  });
});

test('an answer can be cleared', async () => {
  const {fakeApi} = await openConsultation({
    healthConditions: ['pregnant'],
    birthDate: '1995-04-03',
    hasPhotoConsent: true,
  });
  await pressOption('checkbox', 'Pregnant');
  await typeText('Date of birth', '');
  await pressOption('radio', 'Not asked');

  await pressButton('Save');

  await expectServerClient(fakeApi, {healthConditions: null, birthDate: null, hasPhotoConsent: null});
});

test('a typed date shows its month by name', async () => {
  await openConsultation();

  await typeText('Date of birth', '04041995');

  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('4 Apr 1995');
});

test('a bad date shows an error and keeps the text', async () => {
  await openConsultation();
  await typeText('Date of birth', '31021995');

  await pressButton('Save');

  expect(screen.getByText(/^Enter a date like/)).toBeVisible();
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('31/02/1995');
});

test('correcting the consent date clears the error of a later date of birth', async () => {
  await openConsultation({consentDate: '1990-09-09'});
  await typeText('Date of birth', '04041995');
  await pressButton('Save');
  await screen.findByText('This is after her consent date');

  await typeText('Consent signed', '09092020');

  expect(screen.queryByText('This is after her consent date')).toBeNull();
});
