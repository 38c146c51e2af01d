import {getButton} from './fixtures';

export const SAMPLE_PHOTO_PATH = require.resolve('../../dev/seed/photos/set-photo-3.jpg');

export async function clickButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export async function pickPhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  // waitForEvent enables the interception asynchronously, and the browser cancels a chooser that opens before that.
  await getButton(page, 'Library').hover();
  await getButton(page, 'Library').click();
  await (await fileChooser).setFiles(file);
}
