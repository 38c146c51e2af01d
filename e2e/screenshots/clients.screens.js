import {getDateDaysAgo} from '../../dev/seed/getDateDaysAgo';
import {seedAccount} from '../../dev/seed/seedAccount';
import {createFreePlanSeedData, createStudioSeedData} from '../../dev/seed/seedData';
import {strings} from '../../js/strings';
import {applyPreset} from '../../js/lashMap/presets';
import {captureScreen} from '../support/captureScreen';
import {deleteClient} from '../support/deleteClient';
import {expect, getButton, openSignIn, submitSignIn, test} from '../support/fixtures';
import {getTextField} from '../support/getTextField';
import {enableStorageInterruptions, interruptStorage} from '../support/interruptStorage';

const PULL_URL_PATTERN = /\/api\/sync(\?.*)?$/;

function fillToLength(text, length) {
  return text.padEnd(length, ` ${text}`).trim();
}

const LONGEST_CLIENT = {
  name: fillToLength('Maria-Alexandra Wolfeschlegelsteinhausen de la Cruz', 80),
  phone: '+44 (0)20 7946 00112',
  email: `${'maria.alexandra.'.repeat(14)}studio@example.com`,
  handle: 'maria_alexandra_'.repeat(4),
  hasAllergy: true,
  allergyDetails: fillToLength('Latex and cyanoacrylate. Her lids swell within an hour.', 500),
  preferences: fillToLength('Wispy on the outer corners, never over 14 mm.', 1000),
  notes: fillToLength('Sleeps on her left side and swims twice a week.', 2000),
  eyeShape: 'downturned',
  lashCondition: 'damaged',
  healthConditions: Object.keys(strings.clients.healthConditions),
  healthDetails: fillToLength('Laser surgery in March, and drops twice a day.', 1000),
  lashSets: [
    {
      date: getDateDaysAgo(20),
      styleName: fillToLength('Extra wispy textured cat', 80),
      map: applyPreset(null, 'cat', 'classic'),
    },
  ],
  patchTests: [
    {
      result: 'reacted',
      productName: fillToLength('Ultra Bond extra strong black adhesive', 120),
      notes: fillToLength('Five lashes on each outer corner. Red by the evening.', 500),
    },
    {result: 'pending', date: getDateDaysAgo(2), productName: 'Clear sensitive glue'},
    {result: 'passed', date: getDateDaysAgo(200), productName: 'Lifting lotion'},
    {result: 'declined', date: getDateDaysAgo(400)},
  ],
};

test('client list and search', async ({page, signIn}) => {
  await signIn(createStudioSeedData());
  await captureScreen(page, 'client-list');

  await page.getByRole('radio', {name: 'Infill due'}).click();
  await captureScreen(page, 'client-list-infill-due');

  await page.getByRole('radio', {name: 'Lapsed'}).click();
  await captureScreen(page, 'client-list-lapsed', page.getByRole('radio', {name: 'Lapsed'}));

  await page.getByRole('searchbox').fill('vin');
  await captureScreen(page, 'client-search');

  await page.getByRole('searchbox').fill('Noor Haddad');
  await captureScreen(page, 'client-search-no-match');
});

test('Edit client', async ({page, signIn}) => {
  await signIn(createFreePlanSeedData());
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'Edit client').click();
  await captureScreen(page, 'client-form-edit');

  await getButton(page, 'Delete client').click();
  await captureScreen(page, 'client-form-delete');
});

test('first client', async ({page, signIn}) => {
  await signIn();
  await captureScreen(page, 'client-list-empty');

  await getButton(page, 'Add client').click();
  await captureScreen(page, 'client-form-new');

  await getTextField(page, 'Name').fill('Noor Haddad');
  await getButton(page, 'Save client').click();
  await captureScreen(page, 'client-detail-no-sets');

  await getButton(page, 'Back').click();
  await page.getByRole('radio', {name: 'Infill due'}).click();
  await captureScreen(page, 'client-list-empty-filter');
});

test('Quick add hints and errors', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  await getButton(page, 'New client').click();
  await getTextField(page, 'Name').fill('Mara Vint');
  await page.getByRole('switch', {name: 'Has an allergy'}).click();
  await captureScreen(page, 'client-form-hints');

  await getButton(page, 'Add Latex').click();
  await getTextField(page, 'Email').fill('abc@');
  await getButton(page, 'Save client').click();
  await captureScreen(page, 'client-form-error', getTextField(page, 'Email'));

  await page.getByRole('switch', {name: 'Has an allergy'}).click();
  await captureScreen(page, 'client-form-allergy-off');
});

test('patch tests', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Noor Haddad'}]});
  await getButton(page, /^Noor Haddad/).click();
  await getButton(page, 'Patch test').click();
  await captureScreen(page, 'patch-tests-empty');

  await getButton(page, 'Add patch test').click();
  await page.getByRole('radio', {name: 'Reacted'}).click();
  await getTextField(page, 'Product').fill('Ultra Bond glue');
  await captureScreen(page, 'patch-test-form');

  await getButton(page, 'Save patch test').click();
  await captureScreen(page, 'patch-test-allergy-offer');
});

test('longest client', async ({page, signIn}) => {
  await signIn({clients: [LONGEST_CLIENT, {name: '💅'.repeat(80)}, {name: 'Jo'}]});
  await captureScreen(page, 'client-list-longest');

  await getButton(page, /^Maria-Alexandra/).click();
  await captureScreen(page, 'client-detail-longest');

  await getButton(page, 'Edit client').click();
  await captureScreen(page, 'client-form-longest');

  await getButton(page, 'Close').click();
  await getButton(page, /^Reacted \d/).click();
  await captureScreen(page, 'patch-tests-longest');

  await getButton(page, /^Reacted/).click();
  await captureScreen(page, 'patch-test-form-longest');
});

test('client detail while loading', async ({page, signIn}) => {
  await enableStorageInterruptions(page);
  await signIn({clients: [{name: 'Mara Vint', phone: '+44 7700 900142', hasAllergy: true, lashSets: [{}]}]});
  await interruptStorage(page, {method: 'getMany', isStalled: true});
  await getButton(page, /^Mara Vint/).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'client-detail-loading');
});

test('storage failures', async ({page, signIn}) => {
  await enableStorageInterruptions(page);
  await signIn({clients: [{name: 'Mara Vint', phone: '+44 7700 900142', lashSets: [{}]}]});
  await interruptStorage(page, {method: 'getMany'});
  await getButton(page, /^Mara Vint/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'client-detail-read-failed');

  await getButton(page, 'Edit client').click();
  await getTextField(page, 'Name').fill('Mara Cole');
  await interruptStorage(page, {method: 'setMany'});
  await getButton(page, 'Save client').click();
  await captureScreen(page, 'client-form-save-failed');
});

test('client deleted on another device', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  await getButton(page, /^Mara Vint/).click();
  await deleteClient(await openSecondDevice(), /^Mara Vint/);

  await expect(page.getByText('This client was deleted')).toBeVisible();
  await captureScreen(page, 'client-detail-deleted');
});

test('first sync', async ({page, email}) => {
  const pendingRoutes = [];
  await page.route(PULL_URL_PATTERN, route => pendingRoutes.push(route));
  await openSignIn(page);
  await submitSignIn(page, email);
  await expect(page.getByText('Getting your book')).toBeVisible();
  await captureScreen(page, 'client-list-first-sync');

  await page.route(PULL_URL_PATTERN, route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'client-list-first-sync-failed');
});

test('interrupted first sync', async ({page, baseURL, email}) => {
  await seedAccount({apiUrl: `${baseURL}/api`, email, seedData: {clients: [{name: 'Mara Vint'}, {name: 'Hana Sato'}]}});
  await page.route(PULL_URL_PATTERN, async route => {
    if (route.request().url().includes('since=')) {
      return route.abort();
    }
    const firstPage = await (await route.fetch()).json();
    return route.fulfill({json: {...firstPage, hasMore: true}});
  });
  await openSignIn(page);
  await submitSignIn(page, email);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'client-list-first-sync-interrupted');

  await getButton(page, /^Mara Vint/).click();
  await expect(page.getByRole('heading', {name: 'Mara Vint'})).toBeVisible();
  await captureScreen(page, 'client-detail-first-sync-interrupted');

  await getButton(page, 'Patch test').click();
  await expect(page.getByText('Couldn’t get your book')).toBeVisible();
  await captureScreen(page, 'patch-tests-first-sync-interrupted');

  await getButton(page, 'Back').click();
  await getButton(page, 'New set').click();
  await expect(getButton(page, 'Save set')).toBeVisible();
  await captureScreen(page, 'set-editor-first-sync-interrupted');
});
