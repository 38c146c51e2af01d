import {getButton} from './fixtures';

export const BUY_LABEL = 'Buy Pro · £4.99 a month';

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
