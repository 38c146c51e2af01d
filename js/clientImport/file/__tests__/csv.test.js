import {listAddedClients, planImport} from '../../__tests__/planImport';
import {matchTitle} from '../columnMatching';
import {parseTable} from '../parseTable';
import {readTableContacts} from '../readTableContacts';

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
  ['no header', '1,05/01/2026,Mara Vint,555-0100'],
  ['name and surname columns', 'Name,Surname,Phone\nMara,Vint,555-0100'],
  ['a full name beside its parts', 'Full name,First name,Last name,Phone\nMara Vint,Mara,Vint,555-0100'],
  ['a phone written as a formula', 'Name,Phone\nMara Vint,="555-0100"'],
])('reads a file with %s', async (_description, text) => {
  expect(await listAddedClients(text)).toEqual([{name: 'Mara Vint', phone: '555-0100'}]);
});

test.each(['Email Subscription Status', 'Phone 1 - Label', 'Nickname', 'Last Visit', 'Client number'])(
  'does not match the column "%s"',
  title => {
    expect(matchTitle(title)).toBeNull();
  },
);

test.each(['Allergies', 'Do you have any allergies?', 'Medical conditions / allergies', 'Sensitivities'])(
  'matches the column "%s" to allergies',
  title => {
    expect(matchTitle(title)).toBe('allergies');
  },
);

test('prefers a mobile number to another phone', async () => {
  expect(await listAddedClients('Name,Home phone,Mobile\nMara,555-0100,555-0101')).toEqual([
    {name: 'Mara', phone: '555-0101', notes: 'Phone: 555-0100'},
  ]);
});

test('numbers an unusable row as a spreadsheet does', async () => {
  const {invalidEntries} = await planImport('My clients\n\nName,Phone\nMara,555-0100\n,555-0101');

  expect(invalidEntries).toMatchObject([{number: 5, errorCode: 'missing_name'}]);
});

test.each([
  ['notes', 'Name,Birthday\nMara,3 May', 'Birthday: 3 May'],
  ['allergies', 'Name,Latex\nMara,yes', 'Latex'],
])('keeps the title of a column that the user matches to %s', (field, text, expectedValue) => {
  const {columns, rows} = parseTable(text);

  const [contact] = readTableContacts({columns: [{...columns[1], field}], rows});

  expect(contact.values).toEqual({[field]: [expectedValue]});
});

test('keeps the allergen in the title of a yes/no column', async () => {
  expect(await listAddedClients('Name,Latex allergy\nMara,Yes')).toEqual([
    {name: 'Mara', hasAllergy: true, allergyDetails: 'Latex allergy'},
  ]);
});

test('an unknown column that mentions an allergy goes into the notes', async () => {
  expect(await listAddedClients('Name,Medical info\nMara,Allergic to latex')).toMatchObject([
    {hasAllergy: true, notes: 'Medical info: Allergic to latex'},
  ]);
});

test.each(['Allergies checked', 'Allergy form signed'])('"yes" under "%s" is not an allergy', async title => {
  expect(await listAddedClients(`Name,${title}\nMara,yes`)).toEqual([{name: 'Mara'}]);
});
