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

let pages;

test.beforeEach(async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: [MARA]});
  pages = [page, await openSecondDevice()];
});

async function clickButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

async function saveForm(page, buttonName) {
  await getButton(page, buttonName).click();
  await expect(getButton(page, buttonName)).toBeHidden();
}

test('allergy details', async ({page}) => {
  await editConcurrently(pages, (device, index) => flagAllergy(device, ['Latex', 'Gel pads sting'][index]));
  await clickButtons(page, /^Mara Vint/);
  await expect(getButton(page, 'Keep both')).toBeVisible();
  await captureScreen(page, 'superseded-allergy');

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
