import {chooseImportFile, IMPORT_FIXTURE_DIRECTORY} from './support/chooseImportFile';
import {expect, getButton, setOffline, test, waitUntilSynced} from './support/fixtures';

test('a spreadsheet is imported offline and syncs later', async ({page, signIn, openSecondDevice}) => {
  await signIn();
  await setOffline(page, true);
  await getButton(page, 'Import clients').click();

  await chooseImportFile(page, `${IMPORT_FIXTURE_DIRECTORY}/spreadsheet.csv`);
  await expect(page.getByRole('switch', {name: 'Allergy warning: Inês Carvalho'})).toBeChecked();
  await getButton(page, 'Import 2 clients').click();
  await getButton(page, 'See your clients').click();
  await setOffline(page, false);
  await waitUntilSynced(page);

  const secondPage = await openSecondDevice();
  await getButton(secondPage, /^Inês Carvalho/).click();
  await expect(secondPage.getByRole('note', {name: 'Allergy: Tape'})).toBeVisible();
});

test('a workbook’s last visit reaches another device as a set', async ({page, signIn, openSecondDevice}) => {
  await signIn();
  await getButton(page, 'Import clients').click();

  await chooseImportFile(page, `${IMPORT_FIXTURE_DIRECTORY}/workbook.xlsx`);
  await getButton(page, 'Import 2 clients').click();
  await getButton(page, 'See your clients').click();
  await waitUntilSynced(page);

  const secondPage = await openSecondDevice();
  await getButton(secondPage, /^Zoë Léger/).click();
  await expect(getButton(secondPage, /^Last set.*20 Dec/)).toBeVisible();
});
