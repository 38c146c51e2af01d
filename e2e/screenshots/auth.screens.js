import {captureScreen} from '../support/captureScreen';
import {expect, getButton, openSignIn, setOffline, submitSignIn, test} from '../support/fixtures';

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
  await page.route('**/api/**', route => route.fulfill({status: 401, json: {error: {code: 'unauthenticated'}}}));
  await page.reload();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureScreen(page, 'sign-in-session-expired');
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
