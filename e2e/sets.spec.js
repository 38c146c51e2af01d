import {getDateDaysAgo} from '../dev/seed/getDateDaysAgo';
import {applyPreset} from '../js/lashMap/presets';
import {expect, getButton, test} from './support/fixtures';

// The page's clock can only be paused at a time that it has not reached.
const CLOCK_PAUSE_DELAY_MS = 5000;

const CAT_MAP_SUMMARY = '8–14 · C, CC · 0.07';
const LAST_SET = {
  date: getDateDaysAgo(14),
  styleName: 'Wispy cat',
  type: 'hybrid',
  map: applyPreset(null, 'cat', 'hybrid'),
};
const MARA = {name: 'Mara Vint', lashSets: [LAST_SET]};

test('an infill takes three taps and reaches another device', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: [MARA]});

  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'Repeat last set').click();
  await getButton(page, 'Save set').click();

  const secondPage = await openSecondDevice();
  await getButton(secondPage, /^Mara Vint/).click();
  const lastSetCard = getButton(secondPage, /^Last set · Today/);
  await expect(lastSetCard).toContainText('Infill');
  await expect(lastSetCard).toContainText(CAT_MAP_SUMMARY);
});

test('a glue that names an allergen of the client has a warning that does not block saving', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint', hasAllergy: true, allergyDetails: 'Latex'}]});
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'New set').click();

  await page.getByRole('textbox', {name: 'Glue', exact: true}).fill('Natural rubber bond');

  await expect(page.getByRole('alert').filter({hasText: 'Check this glue'})).toContainText('Latex');
  await expect(page.getByRole('note', {name: 'Allergy: Latex'})).toBeInViewport();
  await getButton(page, 'Save set').click();
  await expect(getButton(page, /^Last set/)).toContainText('Natural rubber bond');
});

test('a draft with its map and photo is restored after a reload', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'New set').click();
  await page.getByRole('textbox', {name: 'Style name'}).fill('Soft cat');
  await page.getByRole('radio', {name: 'Volume'}).click();
  await getButton(page, 'Edit map').click();
  await page.getByRole('radio', {name: 'Cat'}).click();
  await getButton(page, 'Done').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (await fileChooser).setFiles('dev/seed/photos/set-photo-1.jpg');
  await expect(page.getByText('1 of 12')).toBeVisible();

  await page.reload();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save set').click();

  const lastSetCard = getButton(page, /^Last set · Today Soft cat/);
  await expect(lastSetCard).toContainText(CAT_MAP_SUMMARY);
  await expect(lastSetCard.getByLabel(/^Photo/)).toBeVisible();
});

test.describe('with animations', () => {
  test.use({contextOptions: {reducedMotion: 'no-preference'}});

  test('the editor ignores a tap while it closes', async ({page, signIn}) => {
    await page.clock.install();
    await signIn({clients: [{name: 'Mara Vint'}]});
    await getButton(page, /^Mara Vint/).click();
    await getButton(page, 'New set').click();
    await getButton(page, 'Edit map').hover();
    await page.clock.pauseAt(Date.now() + CLOCK_PAUSE_DELAY_MS);
    await getButton(page, 'Save set').dispatchEvent('click');
    await getButton(page, 'Repeat last set').waitFor();

    await page.mouse.down();
    await page.mouse.up();
    await page.clock.resume();

    await expect(getButton(page, 'Repeat last set')).toBeVisible();
  });
});

test('a lift and its tint reach another device', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: [MARA]});
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'Repeat last set').click();

  await page.getByRole('radio', {name: 'Lift'}).click();
  await page.getByRole('radio', {name: 'M1'}).click();
  await page.getByRole('switch', {name: 'Tint'}).click();
  await page.getByRole('textbox', {name: 'Shade'}).fill('Blue-black');
  await getButton(page, 'Save set').click();

  const secondPage = await openSecondDevice();
  await getButton(secondPage, /^Mara Vint/).click();
  await expect(getButton(secondPage, /^Last set · Today/)).toContainText(/M1.*Blue-black/);
});

test('an editor that is open past midnight shows the date that it saves', async ({page, signIn}) => {
  await page.clock.install();
  await signIn({clients: [{name: 'Mara Vint'}]});
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'New set').click();
  await expect(getButton(page, 'Date: Today')).toBeVisible();

  await page.clock.fastForward('24:00:00');

  await expect(getButton(page, /^Date: \d/)).toBeVisible();
});
