import {createFreePlanSeedData, createStudioSeedData} from '../../dev/seed/seedData';
import {captureScreen} from '../support/captureScreen';
import {expect, getButton, test} from '../support/fixtures';
import {getTextField} from '../support/getTextField';

async function openStudioClient(page, signIn, clientName) {
  const seedData = createStudioSeedData();
  await signIn({...seedData, clients: seedData.clients.filter(({name}) => name === clientName)});
  await page.getByRole('searchbox').fill(clientName);
  await getButton(page, new RegExp(`^${clientName}`)).click();
  await expect(getButton(page, /^Last set/)).toBeVisible();
}

test('client detail', async ({page, signIn}) => {
  await signIn(createFreePlanSeedData());
  await getButton(page, /^Mara Vint/).click();
  await captureScreen(page, 'client-detail');

  await getButton(page, 'More').click();
  await captureScreen(page, 'client-detail-menu');

  await getButton(page, 'Contact details').click();
  await captureScreen(page, 'client-detail-contact');
});

test('client timeline', async ({page, signIn}) => {
  await openStudioClient(page, signIn, 'Davina Cole');
  await captureScreen(page, 'client-detail-timeline');
});

test('client under 18', async ({page, signIn}) => {
  await openStudioClient(page, signIn, 'Ruby Walsh');
  await captureScreen(page, 'client-detail-under-18');
});

test('archived client', async ({page, signIn}) => {
  await openStudioClient(page, signIn, 'Katya Ivanova');
  await captureScreen(page, 'client-detail-archived');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'client-search-archived');

  await getButton(page, 'Clear search').click();
  await captureScreen(page, 'client-list-all-archived');

  await getButton(page, 'Show archived clients').click();
  await captureScreen(page, 'client-list-archived', page.getByRole('radio', {name: 'Archived'}));
});

test('consultation', async ({page, signIn}) => {
  await openStudioClient(page, signIn, 'Hana Sato');
  await captureScreen(page, 'client-detail-conditions');

  await getButton(page, /^Consent/).click();
  await captureScreen(page, 'consultation');

  const firstFormPhoto = getButton(page, /^Photo 1 of 2/);
  await captureScreen(page, 'consultation-forms', firstFormPhoto);

  await firstFormPhoto.click();
  await captureScreen(page, 'consultation-form-viewer');
});

test('first consultation', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Noor Haddad'}]});
  await getButton(page, /^Noor Haddad/).click();
  await getButton(page, 'Consultation').click();
  await captureScreen(page, 'consultation-empty');

  await getTextField(page, 'Date of birth').pressSequentially('31021995');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'consultation-error', page.getByText(/^Enter a date like/));

  await getTextField(page, 'Date of birth').fill('04/04/1995');
  await getTextField(page, 'Consent signed').fill('09/09/1990');
  await captureScreen(page, 'consultation-date-order', page.getByText(/^This is after her consent date/));
});
