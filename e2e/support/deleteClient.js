import {getButton} from './fixtures';

/** Needs the Client list on screen, with a row that matches `namePattern`. */
export async function deleteClient(page, namePattern) {
  await getButton(page, namePattern).click();
  await getButton(page, 'Edit client').click();
  await getButton(page, 'Delete client').click();
  await getButton(page.getByRole('dialog'), 'Delete client').click();
}
