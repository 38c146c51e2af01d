import {readFile} from 'node:fs/promises';
import {applyPreset} from '../js/lashMap/presets';
import {expect, getButton, setOffline, test} from './support/fixtures';

const CLIENT = {
  name: 'Mara Vint',
  hasAllergy: true,
  allergyDetails: 'Latex & <b>tape</b>',
  patchTests: [{date: '2025-09-14', result: 'passed', productName: 'Clear glue'}],
  lashSets: [
    {date: '2025-10-06', styleName: 'Wispy cat', map: applyPreset(null, 'cat', 'classic')},
    {date: '2025-09-16', styleName: 'Soft doll', map: applyPreset(null, 'doll', 'classic')},
  ],
};

test('a client record is shared as a PDF while offline', async ({page, context, signIn}) => {
  await signIn({clients: [CLIENT]});
  await setOffline(page, true);
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'More').click();

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share client record').click()]);

  expect(download.suggestedFilename()).toBe('Client record - Mara Vint.pdf');
  expect((await readFile(await download.path())).toString('ascii', 0, 4)).toBe('%PDF');

  const recordPage = await context.newPage();
  await recordPage.setContent(await page.evaluate(() => window.platform.pdfPrinter.getPrintedHtml()));
  await expect(recordPage.getByText('Latex & <b>tape</b>')).toBeVisible();
  await expect(recordPage.getByRole('row', {name: '14 Sep 2025 Passed Clear glue'})).toBeVisible();
  await expect(recordPage.getByRole('heading', {level: 3})).toHaveText(['Wispy cat', 'Soft doll']);
  await expect(recordPage.getByRole('figure')).toHaveCount(2);
});
