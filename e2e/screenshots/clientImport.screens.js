import {captureScreen} from '../support/captureScreen';
import {chooseImportFile, IMPORT_FIXTURE_DIRECTORY} from '../support/chooseImportFile';
import {getButton, setOffline, test} from '../support/fixtures';
import {enableStorageInterruptions, interruptStorage} from '../support/interruptStorage';

function createCsvFile(name, lines) {
  return {name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n'))};
}

const CLIENTS_FILE = createCsvFile('My clients.csv', [
  'Name,Phone,Email,Birthday,Notes',
  'Inês Carvalho,07700 900104,ines@,3 May,Allergic to tape.',
  'Zoë Laurent,07700 900101,zoe@example.com,,',
  'Amara Okafor,07700 900102; 07700 900103,,,',
  'Freya Holm,,freya@example.com,,No allergies',
  'Mara Vint,07700 900142,,,Allergic to latex.',
  'Zoë Laurent,07700 900101,,,',
  ',07700 900107,,,',
]);

const LONGEST_FILE = createCsvFile(`${'Customer directory export '.repeat(4)}.csv`, [
  'Name,Email,Allergies',
  ['Wilhelmina Featherstonehaugh '.repeat(4), 'ask her sister '.repeat(9), 'Latex and gel pads. '.repeat(30)].join(),
]);

async function openImport(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Import and export/).click();
  await getButton(page, 'Import clients').click();
}

test('import', async ({page, signIn}) => {
  await signIn({isPro: true, clients: [{name: 'Mara Vint', phone: '07700 900142'}]});
  await openImport(page);
  await captureScreen(page, 'import-intro');

  await chooseImportFile(page, createCsvFile('Clients.ods', ['PK\x03\x04']));
  await captureScreen(page, 'import-unsupported-workbook');

  await chooseImportFile(page, `${IMPORT_FIXTURE_DIRECTORY}/workbook.xlsx`);
  await captureScreen(page, 'import-workbook');

  await chooseImportFile(page, createCsvFile('Visits.csv', ['Client ID,Name,Last visit', '7,Tia Reed,03/04/2026']));
  await captureScreen(page, 'import-date-order');

  await chooseImportFile(page, LONGEST_FILE);
  await captureScreen(page, 'import-longest');

  await chooseImportFile(page, CLIENTS_FILE);
  await captureScreen(page, 'import-preview');

  await page.getByRole('radio', {name: 'Duplicates'}).click();
  await captureScreen(page, 'import-duplicates');

  await getButton(page, /^Match columns/).click();
  await getButton(page, 'Birthday: Date of birth').click();
  await captureScreen(page, 'import-columns');

  await getButton(page, 'Done').click();
  await getButton(page, 'Import 4 clients').click();
  await captureScreen(page, 'import-result');

  await getButton(page, 'Undo import').click();
  await page.getByText('4 clients removed').waitFor();
  await captureScreen(page, 'import-undone');
});

test('reading an import file', async ({page, signIn}) => {
  await signIn();
  await page.evaluate(() => {
    window.platform.documentPicker.pickFile = async () => ({
      name: 'Clients.csv',
      readBytes: () => new Promise(() => {}),
    });
  });
  await getButton(page, 'Import clients').click();
  await getButton(page, 'Choose a file').click();
  await captureScreen(page, 'import-reading');
});

test('import progress', async ({page, signIn}) => {
  await enableStorageInterruptions(page);
  await signIn({isPro: true});
  await setOffline(page, true);
  await getButton(page, 'Import clients').click();
  const names = Array.from({length: 600}, (_, rowIndex) => `Guest ${rowIndex}`);
  await chooseImportFile(page, createCsvFile('Guests.csv', ['Name', ...names]));
  await interruptStorage(page, {method: 'setMany', skippedCallCount: 1, isStalled: true});
  await getButton(page, 'Import 600 clients').click();
  await captureScreen(page, 'import-progress');
});

test('import on the free plan', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Hana Sato'}, {name: 'Priya Nair'}, {name: 'Tess Moreau'}]});
  await openImport(page);
  await chooseImportFile(page, `${IMPORT_FIXTURE_DIRECTORY}/android.vcf`);
  await page.getByRole('radio', {name: 'Can’t import'}).click();
  await captureScreen(page, 'import-unusable');

  await chooseImportFile(page, CLIENTS_FILE);
  await page.getByRole('checkbox', {name: 'Inês Carvalho'}).click();
  await captureScreen(page, 'import-free-plan');
});

test('import on a full free plan', async ({page, signIn}) => {
  await signIn({clients: ['Hana', 'Priya', 'Tess', 'Noor', 'Lucía'].map(name => ({name}))});
  await openImport(page);
  await chooseImportFile(page, CLIENTS_FILE);
  await captureScreen(page, 'import-free-plan-full');
});
