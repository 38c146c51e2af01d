import iconv from 'iconv-lite';
import {createFakeFile} from '../../../../dev/fakes/documentPicker.fake';
import {listAddedClients} from '../../__tests__/planImport';
import {readImportFile} from '../readImportFile';

test.each(['utf-8', 'utf-16le', 'utf-16be', 'windows-1252'])('reads the encoding %s', async encoding => {
  const bytes = iconv.encode('Name,Notes\nSiobhán O’Connor,Likes the natural look\n', encoding, {addBOM: true});

  expect(await listAddedClients(bytes)).toEqual([{name: 'Siobhán O’Connor', notes: 'Likes the natural look'}]);
});

test.each(['utf-8', 'windows-1252'])(
  'reads a single accent among English notes in %s without a BOM',
  async encoding => {
    const rows = Array(30).fill(
      'Beth Turner,She likes the outer corners longer and prefers a natural look for the office',
    );
    const bytes = iconv.encode(['Name,Notes', 'Zoë Laurent,', ...rows].join('\n'), encoding);

    expect(await listAddedClients(bytes)).toContainEqual({name: 'Zoë Laurent'});
  },
);

test('reads an accent that first appears at the end of a long file', async () => {
  const rows = Array.from({length: 3000}, (_, rowIndex) => `Freya Holm,freya${rowIndex}@example.com`);

  const clients = await listAddedClients(['Name,Email', ...rows, 'Zoë Laurent,'].join('\n'));

  expect(clients.at(-1)).toEqual({name: 'Zoë Laurent'});
});

test.each([
  ['clients.xlsx', 'unsupported_workbook', 'PK\x03\x04'],
  ['renamed-workbook.csv', 'unsupported_workbook', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0])],
  ['export.zip', 'archive', 'PK\x03\x04'],
  ['clients.pdf', 'unsupported_format', '%PDF-1.7'],
  ['records.json', 'unsupported_format', '{"clients": []}'],
  ['photo.png', 'unsupported_format', new Uint8Array([0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13, 73, 72])],
  ['sets.csv', 'exported_history', 'id,client_id,client_name,date\n1,2,Mara,2026-12-20'],
  ['empty.csv', 'empty_file', ''],
  ['header.csv', 'empty_file', 'Name,Phone\n'],
  ['10001-rows.csv', 'too_many_clients', `Name\n${'Mara\n'.repeat(10001)}`],
  ['10001-cards.vcf', 'too_many_clients', 'BEGIN:VCARD\nEND:VCARD\n'.repeat(10001)],
])('rejects %s with %s', async (fileName, expectedCode, content) => {
  await expect(readImportFile(createFakeFile(fileName, content))).rejects.toMatchObject({code: expectedCode});
});

test('accepts 10,000 rows', async () => {
  const {table} = await readImportFile(createFakeFile('clients.csv', `Name\n${'Mara\n'.repeat(10000)}`));

  expect(table.rows).toHaveLength(10000);
});

test('rejects a file over 20 MB without reading it', async () => {
  const file = {name: 'clients.csv', size: 20 * 1024 * 1024 + 1, readBytes: jest.fn()};

  await expect(readImportFile(file)).rejects.toMatchObject({code: 'file_too_large'});
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('names the row of an unclosed quote, which would swallow the rows after it', async () => {
  const file = createFakeFile('clients.csv', 'Name,Notes\nMara,Cat\nZoë,"Doll\nHana,Natural');

  await expect(readImportFile(file)).rejects.toMatchObject({code: 'invalid_quotes', rowNumber: 3});
});
