import {applyPreset} from '../../js/lashMap/presets';
import {captureScreen} from '../support/captureScreen';
import {editConcurrently, flagAllergy} from '../support/concurrentEdits';
import {expect, getButton, setOffline, test, waitUntilSynced} from '../support/fixtures';
import {getTextField} from '../support/getTextField';
import {getRadio, openLastMap} from '../support/lashMap';

const MARA = {
  name: 'Mara Vint',
  lashSets: [{styleName: 'Wispy', map: applyPreset(null, 'natural', 'classic')}],
  patchTests: [{result: 'passed', productName: 'Lady Bond'}],
};

async function clickButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

async function saveForm(page, buttonName) {
  await getButton(page, buttonName).click();
  await expect(getButton(page, buttonName)).toBeHidden();
}

function createValues(field, value) {
  return [{id: field, field, value, updatedAt: new Date().toISOString()}];
}

test.describe('two devices', () => {
  let pages;

  test.beforeEach(async ({page, signIn, openSecondDevice}) => {
    await signIn({clients: [MARA]});
    pages = [page, await openSecondDevice()];
  });

  test('allergy details', async ({page}) => {
    await editConcurrently(pages, (device, index) => flagAllergy(device, ['Latex', 'Gel pads sting'][index]));
    await clickButtons(page, /^Mara Vint/);
    await expect(getButton(page, 'Keep both')).toBeVisible();
    await captureScreen(page, 'superseded-allergy');

    await clickButtons(page, 'Edit client');
    await captureScreen(page, 'superseded-allergy-form', page.getByText(/^Another device wrote/));
    await clickButtons(page, 'Close');

    await clickButtons(page, 'Dismiss');
    await captureScreen(page, 'superseded-allergy-dismiss');
  });

  test('long patch test notes', async ({page}) => {
    const texts = ['Five lashes on each outer corner. ', 'No redness after 48 hours. '];
    await editConcurrently(pages, async (device, index) => {
      await clickButtons(device, /^Mara Vint/, /^Patch test/, /^Passed/);
      await getTextField(device, 'Notes').fill(texts[index].repeat(9));
      await saveForm(device, 'Save patch test');
    });
    await clickButtons(page, /^Mara Vint/, 'Review');
    await expect(getButton(page, 'Keep both')).toBeVisible();
    await captureScreen(page, 'superseded-long-text');

    await clickButtons(page, 'Keep both');
    await captureScreen(page, 'superseded-shorten');

    await getTextField(page, 'Notes').fill(texts.join(''));
    await clickButtons(page, 'Cancel');
    await captureScreen(page, 'superseded-shorten-discard');
  });

  test('map', async ({page}) => {
    await editConcurrently(pages, async (device, index) => {
      await openLastMap(device, 'Mara Vint');
      await getRadio(device, ['Cat', 'Doll'][index]).click();
      await clickButtons(device, 'Done');
      await saveForm(device, 'Save set');
    });
    await clickButtons(page, /^Mara Vint/);
    await expect(getButton(page, 'Review')).toBeVisible();
    await captureScreen(page, 'superseded-set-notice');

    await clickButtons(page, 'Review');
    await captureScreen(page, 'superseded-map');
  });

  test('refused delete', async ({page}) => {
    const [, secondPage] = pages;
    await setOffline(page, true);
    await clickButtons(page, /^Mara Vint/, 'Edit client', 'Delete client');
    await getButton(page.getByRole('dialog'), 'Delete client').click();
    await clickButtons(secondPage, /^Mara Vint/, 'New set', 'Save set', 'Back');
    await waitUntilSynced(secondPage);

    await setOffline(page, false);
    await expect(page.getByText('Not deleted')).toBeVisible();
    await captureScreen(page, 'sync-delete-refused');
  });
});

test('lift and saved map', async ({page, signIn}) => {
  await page.route('**/api/sync*', async route => {
    const syncPage = await (await route.fetch()).json();
    for (const lashSet of syncPage.lashSets) {
      lashSet.supersededValues = createValues('lift', {shieldSize: 'L', liftingDurationMin: 10});
    }
    for (const savedMap of syncPage.savedMaps) {
      savedMap.supersededValues = createValues('map', applyPreset(null, 'doll', 'classic'));
    }
    await route.fulfill({json: syncPage});
  });
  const lashSets = [{type: 'lift', lift: {shieldSize: 'M', liftingDurationMin: 8}}];
  await signIn({
    clients: [{name: 'Mara Vint', lashSets}],
    savedMaps: [{name: 'Soft fox', map: applyPreset(null, 'cat', 'classic')}],
  });
  await clickButtons(page, /^Mara Vint/, 'Review');
  await captureScreen(page, 'superseded-lift');

  await clickButtons(page, 'Back', 'New set');
  await getRadio(page, 'Classic').click();
  await clickButtons(page, 'Edit map', 'My maps');
  await captureScreen(page, 'superseded-saved-map');
});

test('short fields', async ({page, signIn}) => {
  await page.route('**/api/sync*', async route => {
    const syncPage = await (await route.fetch()).json();
    for (const client of syncPage.clients) {
      client.supersededValues = createValues('phone', '07700 900456');
    }
    for (const patchTest of syncPage.patchTests) {
      patchTest.supersededValues = createValues('result', 'reacted');
    }
    await route.fulfill({json: syncPage});
  });
  await signIn({clients: [{...MARA, phone: '07700 900123'}]});
  await clickButtons(page, /^Mara Vint/);
  await captureScreen(page, 'superseded-phone');

  await clickButtons(page, 'Review');
  await captureScreen(page, 'superseded-patch-test-result');
});
