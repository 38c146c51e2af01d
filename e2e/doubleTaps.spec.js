import {getDateDaysAgo} from '../dev/seed/getDateDaysAgo';
import {expect, getButton, test} from './support/fixtures';
import {getTextField} from './support/getTextField';
import {getRadio, openNewMap, tapZone} from './support/lashMap';

const MARA = {name: 'Mara Vint', lashSets: [{date: getDateDaysAgo(14), type: 'hybrid', photoIndexes: [0, 1]}]};

/** Taps the lower part of `button` twice, and waits for whatever the second tap could have started. */
async function doubleTap(button, intervalMs) {
  const page = button.page();
  await button.hover();
  const {x, y, width, height} = await button.boundingBox();
  await page.mouse.click(x + width / 2, y + height * 0.8);
  await page.waitForTimeout(intervalMs);
  await page.mouse.click(x + width / 2 + 8, y + height * 0.8);
  await page.waitForTimeout(600);
}

for (const [reducedMotion, intervalMs] of [
  ['reduce', 150],
  ['no-preference', 300],
]) {
  test.describe(`taps ${intervalMs} ms apart, with reduced motion set to ${reducedMotion}`, () => {
    test.use({contextOptions: {reducedMotion}});

    test.beforeEach(async ({page, signIn}) => {
      await signIn({clients: [MARA]});
      await getButton(page, /^Mara Vint/).click();
    });

    for (const buttonName of ['New set', 'Repeat last set']) {
      test(`${buttonName} saves no set`, async ({page}) => {
        await doubleTap(getButton(page, buttonName), intervalMs);

        await expect(getButton(page, 'Save set')).toBeVisible();
      });
    }

    for (const [sourceName, buttonName] of [
      ['the date sheet', /^Date/],
      ['the Camera', 'Camera'],
    ]) {
      test(`Done in ${sourceName} saves no set`, async ({page}) => {
        await getButton(page, 'New set').click();
        await getButton(page, buttonName).click();

        await doubleTap(getButton(page, 'Done'), intervalMs);

        await expect(getButton(page, 'Save set')).toBeVisible();
      });
    }

    test('Remove photo does not save the set', async ({page}) => {
      await getButton(page, /^Last set/).click();
      await getButton(page, 'Edit set').click();
      await getButton(page, /^Photo 1 of 2/).click();

      await doubleTap(getButton(page, 'Remove photo'), intervalMs);

      await expect(page.getByText('1 of 12')).toBeVisible();
      await expect(getButton(page, 'Save set')).toBeVisible();
    });

    test('Keep editing does not press the Save set under its sheet', async ({page}) => {
      await getButton(page, 'New set').click();
      await page.getByRole('radio', {name: 'Mega'}).click();
      await getButton(page, 'Close').click();

      await doubleTap(getButton(page, 'Keep editing'), intervalMs);

      await expect(getButton(page, 'Save set')).toBeVisible();
    });

    test('Save patch test leaves the allergy offer open', async ({page}) => {
      await getButton(page, /patch test/i).click();
      await getButton(page, 'Add patch test').click();
      await page.getByRole('radio', {name: 'Reacted'}).click();

      await doubleTap(getButton(page, 'Save patch test'), intervalMs);

      await expect(getButton(page, 'Turn on warning')).toBeVisible();
    });
  });
}

test('an allergen chip adds one allergen', async ({page, signIn}) => {
  await signIn();
  await getButton(page, 'Add client').click();
  await page.getByRole('switch', {name: 'Has an allergy'}).click();

  await doubleTap(getButton(page, 'Add Latex'), 150);

  await expect(getTextField(page, 'Allergy details')).toHaveValue('Latex');
});

test('Restore does not mark a client as having no known allergies', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint', isArchived: true}]});
  await getButton(page, 'Show archived clients').click();
  await getButton(page, /^Mara Vint/).click();

  await doubleTap(getButton(page, 'Restore'), 150);

  await expect(page.getByText('Allergies not checked')).toBeVisible();
});

test('a stepper takes both taps', async ({page, signIn}) => {
  await signIn({clients: [MARA]});
  await openNewMap(page, 'Mara Vint');
  await getRadio(page, 'Cat').click();
  await tapZone(page, 'Right eye, zone 8');

  await doubleTap(getButton(page, 'Increase length'), 100);

  await expect(getRadio(page, /^Right eye, zone 8, 13 mm/)).toBeVisible();
});
