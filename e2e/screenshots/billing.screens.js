import {createFreePlanSeedData} from '../../dev/seed/seedData';
import {BUY_LABEL, buyInSandbox, chooseInSandbox, manageInSandbox} from '../support/billing';
import {captureScreen} from '../support/captureScreen';
import {failRequests, getButton, setOffline, test} from '../support/fixtures';

const VERIFY_URL_PATTERN = '**/billing/verify';

async function captureWithText(page, expectedText, screenName) {
  const subject = page.getByText(expectedText).last();
  await subject.waitFor();
  await captureScreen(page, screenName, subject);
}

function rejectVerification(page, status, code) {
  return failRequests(page, VERIFY_URL_PATTERN, status, code);
}

test.beforeEach(({signIn}) => signIn(createFreePlanSeedData()));

test('limits', async ({page}) => {
  await captureWithText(page, '5 of 5 clients', 'limit-hint-clients');
  await getButton(page, 'New client').click();
  await captureWithText(page, BUY_LABEL, 'paywall-clients');
  await getButton(page, 'Close').click();

  await getButton(page, /Zoë Laurent/).click();
  await captureWithText(page, '10 of 10 sets', 'limit-hint-sets');
  await getButton(page, 'New set').click();
  await captureWithText(page, BUY_LABEL, 'paywall-sets');
});

test('product states', async ({page}) => {
  await getButton(page, 'Settings').click();
  await manageInSandbox(page, 'Stop answering price requests');
  await getButton(page, 'Get Pro').click();
  await captureWithText(page, 'Checking the price', 'paywall-loading');
  await captureWithText(page, 'Pro isn’t available', 'paywall-unavailable');
});

test('billing outcomes', async ({page}) => {
  await getButton(page, 'New client').click();
  await getButton(page, 'Restore purchase').click();
  await captureWithText(page, 'Nothing to restore', 'paywall-nothing-to-restore');
  await getButton(page, BUY_LABEL).click();
  await captureWithText(page, 'Sandbox purchase', 'paywall-sandbox');
  await chooseInSandbox(page, 'Cancel');
  await captureWithText(page, 'You haven’t been charged', 'paywall-canceled');
  await buyInSandbox(page, 'Decline the payment');
  await captureWithText(page, 'That didn’t go through', 'paywall-failed');
  await buyInSandbox(page, 'Time out');
  await captureWithText(page, 'took too long', 'paywall-timeout');
  await buyInSandbox(page, 'Ask for approval');
  await captureWithText(page, 'Waiting for approval', 'paywall-pending');
  await page.evaluate(() => window.platform.billing.emitStatus({state: 'none'}));
  await captureWithText(page, 'hasn’t been approved', 'paywall-not-approved');
});

test('verification outcomes', async ({page}) => {
  await getButton(page, 'New client').click();
  await rejectVerification(page, 409, 'purchase_owned_by_another_account');
  await buyInSandbox(page);
  await captureWithText(page, 'Pro is on another account', 'paywall-another-account');
  await rejectVerification(page, 400, 'invalid_receipt');
  await buyInSandbox(page);
  await captureWithText(page, 'couldn’t confirm this purchase', 'paywall-invalid-receipt');
  await page.route(VERIFY_URL_PATTERN, () => {});
  await buyInSandbox(page);
  await captureWithText(page, 'Confirming your purchase', 'paywall-buying');
});

test('offline', async ({page}) => {
  await getButton(page, 'New client').click();
  await setOffline(page, true);
  await captureWithText(page, 'You’re offline', 'paywall-offline');
  await buyInSandbox(page);
  await captureWithText(page, 'Turn on Pro', 'paywall-unverified');
  await getButton(page, 'Close').click();
  await getButton(page, 'Settings').click();
  await captureWithText(page, 'You’ve paid', 'plan-unverified');
});

test('plan card', async ({page}) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Restore purchase').click();
  await captureWithText(page, 'Nothing to restore', 'plan-nothing-to-restore');
  await getButton(page, 'Get Pro').click();
  await buyInSandbox(page);
  await captureWithText(page, '5 clients, no limits', 'plan-pro');

  await getButton(page, 'Back').click();
  await getButton(page, 'New client').click();
  await page.getByRole('textbox', {name: 'Name', exact: true}).fill('Isla Brook');
  await getButton(page, 'Save client').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await manageInSandbox(page, 'End the subscription');
  await captureWithText(page, 'Every record stays', 'plan-lapsed');
});
