import {
  buyInSandbox,
  CLIENT_LIMIT_MESSAGE,
  FOUR_CLIENTS,
  manageInSandbox,
  saveClient,
  SEED_DATA_AT_LIMITS,
  upgradeAndAddSixthClient,
} from './support/billing';
import {expect, getButton, setOffline, test, waitUntilSynced} from './support/fixtures';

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
