import {captureScreen} from '../support/captureScreen';
import {expect, failRequests, getButton, openSignIn, setOffline, submitSignIn, test} from '../support/fixtures';

test('sign-in', async ({page, email}) => {
  await openSignIn(page);
  await expect(getButton(page, 'Sign in with Google')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await setOffline(page, true);
  await submitSignIn(page, email);
  await captureScreen(page, 'sign-in-failed');
});

test('expired session', async ({page, signIn}) => {
  await signIn();
  await failRequests(page, '**/api/**', 401, 'unauthenticated');
  await page.reload();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureScreen(page, 'sign-in-session-expired');

  await getButton(page, 'Remove').click();
  await captureScreen(page, 'sign-in-remove-book');
});

test('account deletion with an expired session', async ({page, signIn}) => {
  await signIn();
  await setOffline(page, true);
  await getButton(page, 'Add client').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Noor Haddad');
  for (const buttonName of ['Save client', 'Back', 'Settings', 'Delete account']) {
    await getButton(page, buttonName).click();
  }
  await page.getByRole('checkbox').click();
  await failRequests(page, '**/api/**', 401, 'unauthenticated');
  await getButton(page, 'Delete account and all data').click();
  await expect(page.getByText('Nothing was deleted')).toBeVisible();
  await captureScreen(page, 'sign-in-nothing-deleted');

  await getButton(page, 'Remove').click();
  await captureScreen(page, 'sign-in-remove-unsynced-book');
});

test('storage error', async ({page, signIn}) => {
  await signIn();
  await page.evaluate(() => localStorage.setItem('dev:tokens', 'invalid JSON'));
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'storage-error');
});

test('crash', async ({page, signIn}) => {
  await signIn();
  await page.evaluate(() => delete window.platform.deviceInfo.getVersion);
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'crash');
});
