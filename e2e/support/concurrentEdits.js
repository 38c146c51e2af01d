import {expect, getButton, setOffline, waitUntilSynced} from './fixtures';

/**
 * Runs one edit on each page while both are offline, and then syncs both. The second edit is the newer one.
 *
 * @param {import('@playwright/test').Page[]} pages Two devices of one account, at the Client list.
 * @param {(page: import('@playwright/test').Page, deviceIndex: number) => Promise<void>} editRecord
 */
export async function editConcurrently(pages, editRecord) {
  await Promise.all(pages.map(page => setOffline(page, true)));
  for (const [deviceIndex, page] of pages.entries()) {
    await editRecord(page, deviceIndex);
    await page.reload();
    await expect(getButton(page, 'Backup: Offline')).toBeVisible();
  }
  for (const page of pages) {
    await setOffline(page, false);
    await waitUntilSynced(page);
  }
}

/** Flags Mara Vint, from the Client list. */
export async function flagAllergy(page, allergyDetails) {
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'Edit client').click();
  await page.getByRole('switch', {name: 'Has an allergy'}).click();
  await page.getByRole('textbox', {name: 'Allergy details'}).fill(allergyDetails);
  await getButton(page, 'Save client').click();
  await expect(getButton(page, 'Edit client')).toBeVisible();
}
