// The product's twelve acceptance checks, one test each.
import {getDateDaysAgo} from '../dev/seed/getDateDaysAgo';
import {applyPreset} from '../js/lashMap/presets';
import {CLIENT_LIMIT_MESSAGE, saveClient, SEED_DATA_AT_LIMITS, upgradeAndAddSixthClient} from './support/billing';
import {deleteClient} from './support/deleteClient';
import {expect, getAllergyBanner, getButton, setOffline, test, waitUntilSynced} from './support/fixtures';
import {getTextField} from './support/getTextField';
import {drawStroke, getRadio, getSwitch, openLastMap, openNewMap, tapZone} from './support/lashMap';
import {clickButtons, pickPhoto, SAMPLE_PHOTO_PATH} from './support/photos';

/** The rows of clients who have no set. */
function getRows(page) {
  return getButton(page, /, No sets yet$/);
}

function getEditorStrokes(page) {
  return page.getByRole('group', {name: 'Lash map'}).locator('path[stroke="#C2338A"]');
}

test('1. a new account shows "No clients yet"', async ({page, signIn}) => {
  await signIn();

  await expect(page.getByRole('heading', {name: 'No clients yet'})).toBeVisible();
});

test('2. Quick add saves a walk-in in two taps', async ({page, signIn}) => {
  await signIn();

  await getButton(page, 'New client').click();
  await expect(getTextField(page, 'Name')).toBeFocused();
  await page.keyboard.type('Mara Vint');
  await getButton(page, 'Save client').click();

  await expect(page.getByRole('heading', {name: 'Mara Vint'})).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRows(page)).toHaveText([/Mara Vint/]);
});

test('3. an allergy shows in the list, on Client detail and in the Set editor', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  await getButton(page, /^Mara Vint/).click();

  await getButton(page, 'Edit client').click();
  await page.getByRole('switch', {name: 'Has an allergy'}).click();
  await getTextField(page, 'Allergy details').fill('latex');
  await getButton(page, 'Save client').click();

  await expect(getAllergyBanner(page, 'Allergy: latex')).toBeVisible();
  await getButton(page, 'New set').click();
  await expect(getButton(page, 'Save set')).toBeVisible();
  await expect(getAllergyBanner(page, 'Allergy: latex')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await expect(getRows(page).getByText('Allergy')).toBeVisible();
});

test('4. a search leaves only the matching names and handles', async ({page, signIn}) => {
  await signIn({
    clients: [
      {name: 'Mara Vint'},
      {name: 'Davina Cole'},
      {name: 'Tess Moreau', handle: 'vintage.tess'},
      {name: 'Nina Kowalska'},
      {name: 'Vivian Chen'},
    ],
  });

  await page.getByRole('searchbox').pressSequentially('vin');

  await expect(page.getByText('3 matches')).toBeVisible();
  await expect(getButton(page, /^(Mara Vint|Davina Cole|Tess Moreau, @vintage\.tess)/)).toHaveCount(3);
  await expect(getButton(page, /^(Nina|Vivian)/)).toHaveCount(0);
});

test('5. a sixth client opens the Paywall and creates nothing', async ({page, signIn}) => {
  await signIn(SEED_DATA_AT_LIMITS);

  await getButton(page, 'New client').click();

  await expect(page.getByText(CLIENT_LIMIT_MESSAGE)).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, /^5 of 5 clients/)).toBeVisible();
});

test('6. an eleventh set opens the Paywall', async ({page, signIn}) => {
  await signIn(SEED_DATA_AT_LIMITS);
  await getButton(page, /Mara Vint/).click();

  await getButton(page, 'New set').click();

  await expect(page.getByText('This client is at the free limit of 10 sets.')).toBeVisible();
});

test('7. a purchase opens the blocked form, and client 6 is saved', async ({page, signIn, openSecondDevice}) => {
  await signIn(SEED_DATA_AT_LIMITS);

  await upgradeAndAddSixthClient(page);

  await expect(getButton(await openSecondDevice(), /Isla Brook/)).toBeVisible();
});

test('8. a map keeps its preset, a changed zone and a stroke', async ({page, signIn}) => {
  const expectedZone = getRadio(page, 'Right eye, zone 8, 13 mm, C curl, 0.15 mm thick');
  await signIn({clients: [{name: 'Mara Vint'}]});
  await openNewMap(page, 'Mara Vint');
  await getRadio(page, 'Cat').click();
  await getSwitch(page, 'Both eyes').click();
  await tapZone(page, 'Right eye, zone 8');
  await getRadio(page, '13 mm').click();
  await getRadio(page, 'Freehand').click();
  await drawStroke(page, 'Left eye', [
    [0.5, 0.6],
    [0.55, 0.45],
    [0.57, 0.3],
  ]);
  const expectedPath = await getEditorStrokes(page).getAttribute('d');
  await getButton(page, 'Done').click();

  await getButton(page, 'Edit map').click();
  await expect(expectedZone).toBeVisible();
  await expect(getEditorStrokes(page)).toHaveAttribute('d', expectedPath);

  await getButton(page, 'Done').click();
  await getButton(page, 'Save set').click();
  await expect(getButton(page, 'Repeat last set')).toBeVisible();
  await page.reload();
  await openLastMap(page, 'Mara Vint');
  await expect(getRadio(page, 'Cat')).toBeChecked();
  await expect(getRadio(page, /^Left eye, zone 8, 12 mm/)).toBeVisible();
  await expect(expectedZone).toBeVisible();
  await expect(getEditorStrokes(page)).toHaveAttribute('d', expectedPath);
});

test('9. Repeat last set starts with the same map and type, dated today', async ({page, signIn}) => {
  const lashSet = {date: getDateDaysAgo(14), type: 'hybrid', map: applyPreset(null, 'cat', 'hybrid')};
  await signIn({clients: [{name: 'Mara Vint', lashSets: [lashSet]}]});
  await getButton(page, /^Mara Vint/).click();

  await getButton(page, 'Repeat last set').click();

  await expect(getButton(page, 'Date: Today')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Hybrid'})).toBeChecked();
  await expect(page.getByRole('img', {name: '8–14 · C, CC · 0.07'})).toBeVisible();
});

test('10. photos added offline show clocks, and upload on reconnect', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  await setOffline(page, true);
  await clickButtons(page, /Mara Vint/, 'New set', 'Camera', 'Take photo', 'Done');
  await pickPhoto(page, SAMPLE_PHOTO_PATH);
  await clickButtons(page, 'Save set', /Last set/);
  const waitingPhotos = getButton(page, /^Photo \d of 2, waiting to upload/);
  await expect(waitingPhotos).toHaveCount(2);

  await page.reload();
  await clickButtons(page, /Mara Vint/, /Last set/);
  await expect(waitingPhotos.locator('img')).toHaveCount(2);

  await setOffline(page, false);
  await expect(getButton(page, /^Photo \d of 2$/)).toHaveCount(2);
  await clickButtons(page, 'Back', 'Back');
  await waitUntilSynced(page);
});

test('11. a deleted client leaves the list and the search, and frees a slot', async ({page, signIn}) => {
  await signIn(SEED_DATA_AT_LIMITS);

  await deleteClient(page, /^Mara Vint/);

  await expect(getButton(page, /^4 of 5 clients/)).toBeVisible();
  await expect(getButton(page, /^Mara Vint/)).toBeHidden();
  await page.getByRole('searchbox').fill('Mara Vint');
  await getButton(page, 'Add “Mara Vint”').click();
  await saveClient(page, 'Mara Vinter');
  await getButton(page, 'Back').click();
  await waitUntilSynced(page);
  await expect(getButton(page, /Mara Vint/)).toHaveText(/Mara Vinter/);
});

test('12. an invalid email shows an inline error and saves nothing', async ({page, signIn}) => {
  await signIn();
  await getButton(page, 'New client').click();
  await getTextField(page, 'Name').fill('Mara Vint');

  await getTextField(page, 'Email').fill('abc@');
  await getButton(page, 'Save client').click();

  await expect(page.getByRole('alert')).toHaveText('Enter an email like name@example.com');
  await expect(getTextField(page, 'Email')).toBeFocused();
  await page.reload();
  await expect(page.getByRole('heading', {name: 'No clients yet'})).toBeVisible();
});
