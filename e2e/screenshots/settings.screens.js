import {createFreePlanSeedData} from '../../dev/seed/seedData';
import {captureScreen} from '../support/captureScreen';
import {expect, failRequests, getButton, setOffline, test, waitUntilSynced} from '../support/fixtures';
import {pickPhoto} from '../support/photos';

const CLIENTS = createFreePlanSeedData().clients.slice(0, 4);

async function addClient(page, name) {
  await getButton(page, 'New client').click();
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await getButton(page, 'Save client').click();
  await getButton(page, 'Back').click();
}

async function startSetWithPhotos(page) {
  await getButton(page, /Mara Vint/).click();
  await getButton(page, 'Repeat last set').click();
  await pickPhoto(page, ['dev/seed/photos/set-photo-1.jpg', 'dev/seed/photos/set-photo-2.jpg']);
  await expect(page.getByText('2 of 12')).toBeVisible();
}

async function repeatSetWithPhotos(page) {
  await startSetWithPhotos(page);
  await getButton(page, 'Save set').click();
  await getButton(page, 'Back').click();
}

test('settings', async ({page, signIn}) => {
  await signIn({clients: CLIENTS});
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings');

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete-account');

  await setOffline(page, true);
  await page.getByRole('checkbox', {name: 'I know this can’t be undone'}).click();
  await getButton(page, 'Delete account and all data').click();
  await captureScreen(page, 'settings-delete-account-failed');
});

test('studio name', async ({page, signIn}) => {
  await signIn({clients: CLIENTS});
  await getButton(page, 'Settings').click();
  await getButton(page, /^Studio name/).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Wren Lashes and Brows, '.repeat(3));
  await captureScreen(page, 'settings-studio-name-error');

  await page.getByRole('textbox', {name: 'Name'}).fill('Wren Lashes and Brows');
  await getButton(page, 'Save name').click();
  await getButton(page, /^Share error log/).click();
  await captureScreen(page, 'settings-error-log-empty');
});

test('failed sync', async ({page, signIn}) => {
  await signIn({clients: CLIENTS});
  await failRequests(page, '**/api/sync*', 503, 'service_unavailable');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Last backed up today');
  await captureScreen(page, 'sync-failed-list');

  await getButton(page, 'Details').click();
  await captureScreen(page, 'sync-failed');
});

test('draft and failing uploads', async ({page, signIn}) => {
  await signIn({clients: CLIENTS});
  await startSetWithPhotos(page);
  await page.reload();
  await getButton(page, 'Backup: Unfinished set').click();
  await captureScreen(page, 'sync-draft');

  await failRequests(page, '**/api/photos', 503, 'service_unavailable');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save set').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'sync-uploads-failing');
});

test('waiting form photo', async ({page, signIn}) => {
  await signIn({clients: CLIENTS});
  await setOffline(page, true);
  const formButtonNames = [/Mara Vint/, /^(Consultation|Consent)/, 'Add a photo of a form', 'Take photo', 'Done'];
  for (const buttonName of formButtonNames) {
    await getButton(page, buttonName).click();
  }
  await expect(getButton(page, /^Photo 1 of 1/)).toBeVisible();
  for (const buttonName of ['Close', 'Back', 'Backup: Offline']) {
    await getButton(page, buttonName).click();
  }
  await expect(page.getByText('Form for Mara Vint')).toBeVisible();
  await captureScreen(page, 'sync-form-photo');
});

test('import and export', async ({page, signIn}) => {
  await signIn();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Import and export').click();
  await captureScreen(page, 'settings-import-export');

  await setOffline(page, true);
  await getButton(page, 'Export everything').click();
  await captureScreen(page, 'settings-export-offline', page.getByText('Couldn’t get your export'));
});

test('app lock', async ({page, signIn}) => {
  await signIn();
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', {name: 'App lock'}).click();
  await getButton(page, 'Recognise me').click();
  await expect(page.getByRole('switch', {name: 'App lock'})).toBeChecked();
  await page.reload();
  await getButton(page, 'Don’t recognise me').click();
  await captureScreen(page, 'app-lock');
});

test('sync status', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: CLIENTS});
  await getButton(page, /^Backup/).click();
  await captureScreen(page, 'sync-up-to-date');
  await getButton(page, 'Back').click();

  await setOffline(page, true);
  await addClient(page, 'Noor Haddad');
  await repeatSetWithPhotos(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out-warning');
  await getButton(page, 'Stay signed in').click();
  await getButton(page, /^Backup/).click();
  await captureScreen(page, 'sync-offline');

  const secondPage = await openSecondDevice();
  await addClient(secondPage, 'Lucía Ortega');
  await waitUntilSynced(secondPage);
  await failRequests(page, '**/api/photos', 400, 'invalid_photo');
  await setOffline(page, false);
  await expect(getButton(page, 'View')).toHaveCount(2);
  await captureScreen(page, 'sync-rejected');

  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /Noor Haddad/).click();
  await captureScreen(page, 'sync-rejected-client');
});

test('slow uploads', async ({page, signIn}) => {
  await signIn({clients: CLIENTS});
  await page.route('**/api/photos', () => {});
  await repeatSetWithPhotos(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out-syncing');

  await getButton(page, 'Stay signed in').click();
  await getButton(page, /^Backup/).click();
  await getButton(page, 'Back up now').click();
  await captureScreen(page, 'sync-uploading');

  await getButton(page, 'Back').click();
  await getButton(page, 'Import and export').click();
  await getButton(page, 'Export everything').click();
  await captureScreen(page, 'settings-export-syncing', getButton(page, /^Backing up/));
});

test('discarded work', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: CLIENTS});
  await setOffline(page, true);
  await repeatSetWithPhotos(page);

  const secondPage = await openSecondDevice();
  await getButton(secondPage, /Mara Vint/).click();
  await getButton(secondPage, 'Edit client').click();
  await getButton(secondPage, 'Delete client').click();
  await getButton(secondPage.getByRole('dialog'), 'Delete client').click();
  await waitUntilSynced(secondPage);

  await setOffline(page, false);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'sync-discarded-work');
});
