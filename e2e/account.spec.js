import {readFile} from 'node:fs/promises';
import {expect, failRequests, getAllergyBanner, getButton, openSignIn, submitSignIn, test} from './support/fixtures';

const SEED_DATA = {clients: [{name: 'Mara Vint', lashSets: [{photoIndexes: [0]}]}]};
const DELETED_MESSAGE = 'Your account and all its records have been deleted.';

async function deleteAccount(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await page.getByRole('checkbox', {name: 'I know this can’t be undone'}).click();
  await getButton(page, 'Delete account and all data').click();
}

test('the sample studio login opens its seeded records', async ({page}) => {
  await openSignIn(page);
  await getButton(page, 'Sign in with Google').click();

  await getButton(page, /^Sample studio/).click();

  await expect(page.getByRole('radio', {name: 'All 39'})).toBeVisible();
});

test('an allergy saved on one device appears on the open screen of another', async ({
  page,
  signIn,
  openSecondDevice,
}) => {
  await signIn(SEED_DATA);
  const secondPage = await openSecondDevice();
  await getButton(secondPage, /Mara Vint/).click();

  await getButton(page, /Mara Vint/).click();
  await getButton(page, 'Edit client').click();
  await page.getByRole('switch', {name: 'Has an allergy'}).click();
  await page.getByRole('textbox', {name: 'Allergy details'}).fill('Latex');
  await getButton(page, 'Save client').click();

  await expect(getAllergyBanner(secondPage, 'Allergy: Latex')).toBeVisible();
});

test('another account on the same device sees none of the first account’s clients', async ({page, signIn, email}) => {
  await signIn(SEED_DATA);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();

  await submitSignIn(page, `other.${email}`);

  await expect(page.getByText('No clients yet')).toBeVisible();
});

test('deleting the account signs out every device', async ({page, signIn, openSecondDevice}) => {
  await signIn(SEED_DATA);
  const secondPage = await openSecondDevice();

  await deleteAccount(page);

  await expect(page.getByText(DELETED_MESSAGE)).toBeVisible();
  await expect(secondPage.getByText(DELETED_MESSAGE)).toBeVisible();
});

test('a device whose session expired removes the book of a deleted account', async ({
  page,
  signIn,
  openSecondDevice,
}) => {
  await signIn(SEED_DATA);
  const secondPage = await openSecondDevice();
  await failRequests(secondPage, '**/api/**', 401, 'unauthenticated');
  await secondPage.reload();
  await expect(secondPage.getByText('Book kept on this phone')).toBeVisible();
  await deleteAccount(page);
  await expect(page.getByText(DELETED_MESSAGE)).toBeVisible();

  await secondPage.unroute('**/api/**');
  await secondPage.reload();

  await expect(secondPage.getByText(DELETED_MESSAGE)).toBeVisible();
  await expect(secondPage.getByText('Book kept on this phone')).toBeHidden();
});

test('a double tap on Delete account deletes nothing', async ({page, signIn}) => {
  await signIn(SEED_DATA);
  await getButton(page, 'Settings').click();

  await getButton(page, 'Delete account').dblclick({delay: 150});

  await expect(getButton(page, 'Delete account and all data')).toBeDisabled();
  await expect(getButton(page, 'Keep account')).toBeEnabled();
});

test('export downloads a ZIP with the tables, the records and the photos', async ({page, signIn}) => {
  await signIn(SEED_DATA);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Import and export').click();
  const downloadEvent = page.waitForEvent('download');

  await getButton(page, 'Export everything').click();

  // A ZIP stores its file names uncompressed.
  const archive = await readFile(await (await downloadEvent).path(), 'latin1');
  for (const expectedName of ['clients.csv', 'sets.csv', 'patch_tests.csv', 'records.json', '.jpg']) {
    expect(archive.includes(expectedName), expectedName).toBe(true);
  }
});

test('App lock hides the clients at launch until the user authenticates', async ({page, signIn}) => {
  await signIn(SEED_DATA);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', {name: 'App lock'}).click();
  await getButton(page, 'Recognise me').click();
  await expect(page.getByRole('switch', {name: 'App lock'})).toBeChecked();

  await page.reload();
  await getButton(page, 'Don’t recognise me').click();
  await expect(page.getByRole('heading', {name: 'Your book is locked'})).toBeVisible();
  await expect(getButton(page, /Mara Vint/)).toBeHidden();

  await getButton(page, 'Unlock').click();
  await getButton(page, 'Recognise me').click();
  await expect(getButton(page, /Mara Vint/)).toBeVisible();
});
