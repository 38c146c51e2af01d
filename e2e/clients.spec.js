import {createFreePlanSeedData} from '../dev/seed/seedData';
import {DEVICES, emulateDevice} from './support/devices';
import {expect, getAllergyBanner, getButton, setOffline, test, waitUntilSynced} from './support/fixtures';
import {getTextField} from './support/getTextField';

test('the delete sheet says what goes with the client', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint', lashSets: [{photoIndexes: [0]}, {}]}]});
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'Edit client').click();

  await getButton(page, 'Delete client').click();

  await expect(page.getByRole('dialog')).toContainText('This also deletes 2 sets and 1 photo');
});

test('a reaction to a patch test turns on the allergy warning', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'Patch test').click();
  await getButton(page, 'Add patch test').click();

  await page.getByRole('radio', {name: 'Reacted'}).click();
  await getTextField(page, 'Product').fill('Ultra Bond');
  await getButton(page, 'Save patch test').click();
  await getButton(page, 'Turn on warning').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Reacted \d/)).toBeVisible();
  await expect(getAllergyBanner(page, 'Allergy: Reacted to Ultra Bond')).toBeVisible();
});

test('one tap shows the allergy, preferences, last map, photo and note without scrolling', async ({page, signIn}) => {
  const [mara] = createFreePlanSeedData().clients;
  const longText = 'A sentence that fills more than two lines. '.repeat(4).trim();
  const setNote = 'Go 1 mm shorter on the outer corners, and keep the spikes as they are.';
  const lashSets = [{...mara.lashSets[0], notes: setNote}];
  await signIn({clients: [{...mara, allergyDetails: longText, preferences: longText, notes: longText, lashSets}]});

  await getButton(page, /^Mara Vint/).click();

  await expect(getAllergyBanner(page, /^Allergy:/)).toBeInViewport({ratio: 1});
  await expect(getButton(page, /^Preferences/)).toBeInViewport({ratio: 1});
  await expect(getButton(page, /^Last set/)).toBeInViewport({ratio: 1});
  await expect(getButton(page, /^Last set/).getByRole('img', {name: /^Lash map/})).toBeVisible();
  await expect(getButton(page, /^Last set/).locator('img')).toHaveCount(1);
  await expect(page.getByText(setNote)).toBeInViewport({ratio: 1});
});

test('on a short phone the last set comes before the preferences', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint', preferences: 'Wispy', lashSets: [{}]}]});
  await emulateDevice(page, DEVICES.small);

  await getButton(page, /^Mara Vint/).click();

  await expect(getButton(page, /^(Last set|Preferences)/)).toHaveText([/^Last set/, /^Preferences/]);
});

test('a consultation reaches a second device', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'Consultation').click();
  await page.getByRole('checkbox', {name: 'Contact lenses'}).click();
  // Playwright's default locale is en-US, which puts the month first.
  await getTextField(page, 'Date of birth').pressSequentially('04031995');
  await getButton(page, 'Signed today').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await waitUntilSynced(page);

  const secondPage = await openSecondDevice();
  await getButton(secondPage, /^Mara Vint/).click();

  await expect(secondPage.getByText('Contact lenses')).toBeVisible();
  await getButton(secondPage, /^Consent \d/).click();
  await expect(getTextField(secondPage, 'Date of birth')).toHaveValue('3 Apr 1995');
});

test('a client, her allergy and her set reach a second device', async ({page, signIn, openSecondDevice}) => {
  await signIn();
  await getButton(page, 'Add client').click();
  await getTextField(page, 'Name').fill('Mara Vint');
  await page.getByRole('switch', {name: 'Has an allergy'}).click();
  await getButton(page, 'Add Latex').click();
  await getButton(page, 'Save client').click();
  await getButton(page, 'New set').click();
  await getButton(page, 'Edit map').click();
  await page.getByRole('radio', {name: 'Cat', exact: true}).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save set').click();
  await getButton(page, 'Back').click();
  await waitUntilSynced(page);

  const secondPage = await openSecondDevice();

  for (const devicePage of [page, secondPage]) {
    await devicePage.getByRole('searchbox').fill('vin');
    await getButton(devicePage, /^Mara Vint, Allergy, .*Today$/).click();
    await expect(getAllergyBanner(devicePage, 'Allergy: Latex')).toBeVisible();
    await expect(devicePage.getByText('8–14 · C, CC · 0.15')).toBeVisible();
  }
});

test('pasted invisible characters and a name of 80 emoji save and sync', async ({page, signIn, openSecondDevice}) => {
  await signIn();
  await getButton(page, 'New client').click();
  await getTextField(page, 'Name').fill('💅'.repeat(80));
  await getTextField(page, 'Phone').fill('\u202D+44 7700 900123\u202C');
  await getTextField(page, 'Notes').focus();
  await page.evaluate(() => document.execCommand('insertText', false, 'Wears\u0000 glasses\ud83d'));
  await getButton(page, 'Save client').click();
  await getButton(page, 'Back').click();
  await waitUntilSynced(page);

  const secondPage = await openSecondDevice();
  await secondPage.getByRole('searchbox').fill('07700 900123');
  await getButton(secondPage, `${'💅'.repeat(80)}, +44 7700 900123`).click();

  await expect(secondPage.getByText('Notes Wears glasses', {exact: true})).toBeVisible();
});

test('the selected filter is in view again after a search', async ({page, signIn}) => {
  await signIn({
    clients: [
      {name: 'Hana Sato', patchTests: [{result: 'pending'}]},
      {name: 'Mara Vint', isArchived: true},
    ],
  });
  await page.getByRole('radio', {name: 'Archived'}).click();
  await page.getByRole('searchbox').fill('hana');

  await getButton(page, 'Clear search').click();

  await expect(page.getByRole('radio', {name: 'Archived'})).toBeInViewport();
});

test('"Show archived clients" scrolls its filter into view', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint', isArchived: true}]});
  await emulateDevice(page, DEVICES.small);

  await getButton(page, 'Show archived clients').click();

  await expect(page.getByRole('radio', {name: 'Archived'})).toBeInViewport({ratio: 1});
});

test('a double tap on Delete client leaves the confirmation open', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  await getButton(page, /Mara Vint/).click();
  await getButton(page, 'Edit client').click();

  await getButton(page, 'Delete client').dblclick({delay: 120});
  await page.waitForTimeout(600);

  await expect(page.getByRole('dialog', {name: 'Delete Mara Vint?'})).toBeVisible();
});

test('a merge made offline reaches a second device', async ({page, signIn, openSecondDevice}) => {
  const duplicate = {name: 'Mara V', hasAllergy: true, allergyDetails: 'Latex', lashSets: [{photoIndexes: [0]}]};
  await signIn({clients: [duplicate, {name: 'Mara Vint', lashSets: [{}]}]});
  await setOffline(page, true);
  await getButton(page, /^Mara V,/).click();
  await getButton(page, 'More').click();
  await getButton(page, 'Merge into…').click();
  await getButton(page, /^Mara Vint/).click();

  await getButton(page, 'Merge clients').click();
  await page.getByText('2 sets', {exact: true}).waitFor();
  await getButton(page, 'Back').click();
  await setOffline(page, false);
  await waitUntilSynced(page);

  const secondPage = await openSecondDevice();
  await getButton(secondPage, /^Mara Vint, Allergy/).click();
  await expect(secondPage.getByText('2 sets', {exact: true})).toBeVisible();
});
