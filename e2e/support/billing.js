import {expect, getButton, waitUntilSynced} from './fixtures';

export const BUY_LABEL = 'Buy Pro · £4.99 a month';
export const CLIENT_LIMIT_MESSAGE = 'You’ve reached the free limit of 5 clients.';
export const FOUR_CLIENTS = [{name: 'Ana Reis'}, {name: 'Bea Holt'}, {name: 'Cleo Park'}, {name: 'Dara Quinn'}];
const TEN_SETS = Array.from({length: 10}, () => ({date: '2026-09-14', type: 'classic'}));
export const SEED_DATA_AT_LIMITS = {clients: [{name: 'Mara Vint', lashSets: TEN_SETS}, ...FOUR_CLIENTS]};

/** Presses a row of the sandbox store's sheet, and waits until the sheet has closed. */
export async function chooseInSandbox(page, choiceName) {
  const sheet = page.getByRole('dialog', {name: /^Sandbox/});
  await getButton(sheet, choiceName).click();
  await sheet.waitFor({state: 'hidden'});
}

/** Needs the Paywall on screen. */
export async function buyInSandbox(page, choiceName = 'Subscribe') {
  await getButton(page, BUY_LABEL).click();
  await chooseInSandbox(page, choiceName);
}

/** Needs Settings on screen. */
export async function manageInSandbox(page, choiceName) {
  await getButton(page, 'Manage subscription').click();
  await chooseInSandbox(page, choiceName);
}

/** Needs the client form on screen, and leaves Client detail on screen. */
export async function saveClient(page, name) {
  await page.getByRole('textbox', {name: 'Name', exact: true}).fill(name);
  await getButton(page, 'Save client').click();
  await expect(page.getByRole('heading', {name})).toBeVisible();
}

export async function upgradeAndAddSixthClient(page) {
  await getButton(page, 'New client').click();
  await buyInSandbox(page);
  await saveClient(page, 'Isla Brook');
  await getButton(page, 'Back').click();
  await waitUntilSynced(page);
}
