import {getButton} from './fixtures';

export const IMPORT_FIXTURE_DIRECTORY = 'js/clientImport/__tests__/fixtures';

/**
 * Needs the Import screen, in any state that can open the picker.
 *
 * @param {string | {name: string, mimeType: string, buffer: Buffer}} file A path, or the file itself.
 */
export async function chooseImportFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a(nother)? file$|Change$/).click();
  await (await fileChooser).setFiles(file);
}
