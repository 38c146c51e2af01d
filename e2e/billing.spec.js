import {buyInSandbox, manageInSandbox} from './support/billing';
import {expect, getButton, setOffline, test, waitUntilSynced} from './support/fixtures';

const CLIENT_LIMIT_MESSAGE = 'You’ve reached the free limit of 5 clients.';
const FOUR_CLIENTS = [{name: 'Ana Reis'}, {name: 'Bea Holt'}, {name: 'Cleo Park'}, {name: 'Dara Quinn'}];
const TEN_SETS = Array.from({length: 10}, () => ({date: '2026-09-14', type: 'classic'}));
const SEED_DATA_AT_LIMITS = {clients: [{name: 'Mara Vint', lashSets: TEN_SETS}, ...FOUR_CLIENTS]};

/** Needs the client form on screen, and leaves Client detail on screen. */
async function saveClient(page, name) {
  await page.getByRole('textbox', {name: 'Name', exact: true}).fill(name);
  await getButton(page, 'Save client').click();
  await expect(page.getByRole('heading', {name})).toBeVisible();
}

async function upgradeAndAddSixthClient(page) {
  await getButton(page, 'New client').click();
  await buyInSandbox(page);
  await saveClient(page, 'Isla Brook');
  await getButton(page, 'Back').click();
  await waitUntilSynced(page);
}

test('a sixth client opens the Paywall and creates nothing', async ({page, signIn}) => {
  await signIn(SEED_DATA_AT_LIMITS);

  await getButton(page, 'New client').click();

  await expect(page.getByText(CLIENT_LIMIT_MESSAGE)).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, /^5 of 5 clients/)).toBeVisible();
});

test('an eleventh set opens the Paywall', async ({page, signIn}) => {
  await signIn(SEED_DATA_AT_LIMITS);
  await getButton(page, /Mara Vint/).click();

  await getButton(page, 'New set').click();

  await expect(page.getByText('This client is at the free limit of 10 sets.')).toBeVisible();
});

test('a purchase opens the blocked form, and the server accepts client 6', async ({page, signIn, openSecondDevice}) => {
  await signIn(SEED_DATA_AT_LIMITS);

  await upgradeAndAddSixthClient(page);

  await expect(getButton(await openSecondDevice(), /Isla Brook/)).toBeVisible();
});

test('deleting a client frees one slot', async ({page, signIn}) => {
  await signIn(SEED_DATA_AT_LIMITS);
  await getButton(page, /Mara Vint/).click();
  await getButton(page, 'Edit client').click();
  await getButton(page, 'Delete client').click();
  await getButton(page.getByRole('dialog'), 'Delete client').click();
  await expect(getButton(page, /^4 of 5 clients/)).toBeVisible();

  await page.getByLabel('Search clients').fill('Mara Vint');
  await getButton(page, 'Add “Mara Vint”').click();
  await saveClient(page, 'Mara Vinter');
  await getButton(page, 'Back').click();

  await waitUntilSynced(page);
  await expect(getButton(page, /Mara Vint/)).toHaveText(/Mara Vinter/);
});

test('a failed purchase shows an error and keeps the limit', async ({page, signIn}) => {
  await signIn(SEED_DATA_AT_LIMITS);
  await getButton(page, 'New client').click();

  await buyInSandbox(page, 'Decline the payment');

  await expect(page.getByRole('alert')).toContainText('That didn’t go through');
  await getButton(page, 'Close').click();
  await getButton(page, 'New client').click();
  await expect(page.getByText(CLIENT_LIMIT_MESSAGE)).toBeVisible();
});

test('after a lapse, client 6 stays editable and client 7 is blocked', async ({page, signIn}) => {
  await signIn(SEED_DATA_AT_LIMITS);
  await upgradeAndAddSixthClient(page);
  await getButton(page, 'Settings').click();

  await manageInSandbox(page, 'End the subscription');
  await expect(page.getByRole('heading', {name: 'Free plan'})).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, /Isla Brook/).click();
  await getButton(page, 'Edit client').click();
  await saveClient(page, 'Isla Brooke');
  await getButton(page, 'Back').click();
  await waitUntilSynced(page);
  await getButton(page, 'New client').click();
  await expect(page.getByText(CLIENT_LIMIT_MESSAGE)).toBeVisible();
});

test('a client that the server rejects for the limit syncs after an upgrade', async ({
  page,
  signIn,
  openSecondDevice,
}) => {
  await signIn({clients: FOUR_CLIENTS});
  await setOffline(page, true);
  await getButton(page, 'New client').click();
  await saveClient(page, 'Isla Brook');
  const secondPage = await openSecondDevice();
  await getButton(secondPage, 'New client').click();
  await saveClient(secondPage, 'Noor Haddad');
  await getButton(secondPage, 'Back').click();
  await waitUntilSynced(secondPage);

  await setOffline(page, false);
  await expect(page.getByRole('alert')).toContainText('Over the free limit of 5 clients');
  await getButton(page, 'Get Pro').click();
  await buyInSandbox(page);

  await expect(getButton(secondPage, /Isla Brook/)).toBeVisible();
});
