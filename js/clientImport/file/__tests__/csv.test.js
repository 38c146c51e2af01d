import {createFakeFile} from '../../../../dev/fakes/documentPicker.fake';
import {listAddedClients, planImport} from '../../__tests__/planImport';
import {matchTitle} from '../columnMatching';
import {readImportFile} from '../readImportFile';

test.each([
  ['semicolons', 'Name;Phone\nMara Vint;555-0100'],
  ['tabs', 'Name\tPhone\nMara Vint\t555-0100'],
  ['pipes', 'Name|Phone\nMara Vint|555-0100'],
  ['CR line endings', 'Name,Phone\rMara Vint,555-0100\r'],
  ['a separator line', 'sep=;\nName;Phone\nMara Vint;555-0100'],
  ['title rows with another separator', 'Clients, by name\nExported;2026-01-05\n\nName;Phone\nMara Vint;555-0100'],
  ['empty rows', '\nName,Phone\n,\n\nMara Vint,555-0100\n ,\n'],
  ['padded uppercase titles', ' CLIENT NAME , MOBILE NO. \n Mara Vint , 555-0100 '],
  ['a repeated header', 'Name,Phone\nMara Vint,555-0100\nName,Phone'],
  ['a divider row', 'Name,Phone\n----,----\nMara Vint,555-0100'],
  ['a total row', 'Name,Phone\nMara Vint,555-0100\nTotal: 1,'],
  ['no header', 'Mara Vint,555-0100'],
  ['a possessive title', 'Client’s full name,Client’s phone\nMara Vint,555-0100'],
  ['name and surname columns', 'Name,Surname,Phone\nMara,Vint,555-0100'],
  ['a full name beside its parts', 'Full name,First name,Last name,Phone\nMara Vint,Mara,Vint,555-0100'],
  ['a phone written as a formula', 'Name,Phone\nMara Vint,="555-0100"'],
])('reads a file with %s', async (_description, text) => {
  expect(await listAddedClients(text)).toEqual([{name: 'Mara Vint', phone: '555-0100'}]);
});

test.each(['Email Subscription Status', 'Client number', 'Square Customer ID', 'Total spend', 'Photo'])(
  'leaves out the column "%s"',
  title => {
    expect(matchTitle(title)).toBeNull();
  },
);

test.each(['Nickname', 'Paid', 'Lengths'])('puts the column "%s" into the notes', async title => {
  expect(await listAddedClients(`Name,${title}\nMara,Yes`)).toEqual([{name: 'Mara', notes: `${title}: Yes`}]);
});

test('keeps the other columns of a file without a header', async () => {
  expect(await listAddedClients('05/01/2026,Mara Vint,Likes cat')).toEqual([
    {name: 'Mara Vint', notes: '05/01/2026\nLikes cat'},
  ]);
});

test('a header with one usual title does not become a client', async () => {
  const {table} = await readImportFile(createFakeFile('clients.csv', 'Who,Primary Email\nMara,mara@example.com'));

  expect(table.rows).toEqual([{number: 2, cells: ['Mara', 'mara@example.com']}]);
});

test('stray quotes cost no row', async () => {
  expect(await listAddedClients('Name,Notes\nIda,"Kim K" style\nJo,"Doll, short"')).toEqual([
    {name: 'Ida', notes: '"Kim K" style'},
    {name: 'Jo', notes: 'Doll, short'},
  ]);
});

test.each([
  'Allergies',
  'Do you have any allergies?',
  'Medical conditions / allergies',
  'Sensitivities',
  'Allergies / Patch test',
  'Reaction',
  'Latex?',
])('matches the column "%s" to allergies', title => {
  expect(matchTitle(title)).toBe('allergies');
});

test('prefers a mobile number to another phone', async () => {
  expect(await listAddedClients('Name,Home phone,Mobile\nMara,555-0100,555-0101')).toEqual([
    {name: 'Mara', phone: '555-0101', notes: 'Phone: 555-0100'},
  ]);
});

test('numbers an unusable row as a spreadsheet does', async () => {
  const {invalidEntries} = await planImport('My clients\n\nName,Phone\nMara,555-0100\n,555-0101');

  expect(invalidEntries).toMatchObject([{number: 5, errorCode: 'missing_name'}]);
});

test('keeps the allergen in the title of a yes/no column', async () => {
  expect(await listAddedClients('Name,Latex allergy\nMara,Yes')).toEqual([
    {name: 'Mara', hasAllergy: true, allergyDetails: 'Latex allergy'},
  ]);
});

test('an unknown column that mentions an allergy goes into the notes', async () => {
  expect(await listAddedClients('Name,Info\nMara,Allergic to latex')).toMatchObject([
    {hasAllergy: true, notes: 'Info: Allergic to latex'},
  ]);
});

test('"no" to one allergen is noted, and does not mean "No known allergies"', async () => {
  expect(await listAddedClients('Name,Latex allergy\nMara,No')).toEqual([{name: 'Mara', notes: 'Latex allergy: No'}]);
});

test('a style without a last visit goes into the notes', async () => {
  expect(await listAddedClients('Name,Style\nMara,Cat')).toEqual([{name: 'Mara', notes: 'Style: Cat'}]);
});

test('a last visit takes its type from the style', async () => {
  expect(await listAddedClients('Name,Style,Last visit\nMara,Wispy hybrid,2026-12-20')).toEqual([
    {name: 'Mara', lashSet: {date: '2026-12-20', type: 'hybrid', styleName: 'Wispy hybrid'}},
  ]);
});

test('notes the label that the user gave a phone', async () => {
  expect(await listAddedClients('Name,Phone 1 - Label,Phone 1 - Value\nMara,Mum,555-0100')).toEqual([
    {name: 'Mara', phone: '555-0100', notes: 'Mum: 555-0100'},
  ]);
});
