import {listAddedClients, planImport} from '../../__tests__/planImport';

const MARA = {id: 'client-1', name: 'Mára Vint', phone: '+44 7700 900142', email: 'mara@example.com'};

test.each([
  ['the same phone and another email', 'mara  VINT,07700 900142,vint@example.com'],
  ['the same phone in national form', 'Mara Vint,07700 900142,'],
  ['the same email in uppercase', 'Mara Vint,,MARA@example.com'],
])('a row with %s is a duplicate', async (_description, row) => {
  const {duplicates} = await planImport(`Name,Phone,Email\n${row}`, [MARA]);

  expect(duplicates).toHaveLength(1);
});

test.each([
  ['only the name', 'Mara Vint,,'],
  ['another phone', 'Mara Vint,07700 900999,'],
  ['another area code', 'Mara Vint,01630 900142,'],
  ['another country code', 'Mara Vint,+33 7700 900142,'],
  ['another email', 'Mara Vint,,vint@example.com'],
  ['another name', 'Tess Vint,07700 900142,mara@example.com'],
])('a row with %s is a new client', async (_description, row) => {
  const {additions} = await planImport(`Name,Phone,Email\n${row}`, [MARA]);

  expect(additions).toHaveLength(1);
});

test('a row with a country code is a duplicate of a client without one', async () => {
  const {duplicates} = await planImport('Name,Phone\nMara Vint,+44 7700 900142', [{...MARA, phone: '07700 900142'}]);

  expect(duplicates).toHaveLength(1);
});

test('identical rows are one client', async () => {
  expect(await listAddedClients('Name,Notes\nMara,Cat\nMara,Cat')).toEqual([{name: 'Mara', notes: 'Cat'}]);
});

test('rows with one name and different text are two clients', async () => {
  expect(await listAddedClients('Name,Allergies\nSarah,\nSarah,Tape')).toEqual([
    {name: 'Sarah', hasAllergy: true, allergyDetails: 'Tape'},
    {name: 'Sarah'},
  ]);
});

test('rows with one name and different visits are two clients', async () => {
  expect(await listAddedClients('Name,Last visit\nSarah,2026-12-20\nSarah,2027-01-02')).toHaveLength(2);
});

test('a repeated row adds its allergy to that of the first', async () => {
  expect(await listAddedClients('Name,IG,Allergies\nMara,@m,Latex\nMara,@m,Tape')).toEqual([
    {name: 'Mara', handle: 'm', hasAllergy: true, allergyDetails: 'Latex\nTape'},
  ]);
});

test('a repeated row keeps its other email in the notes', async () => {
  expect(await listAddedClients('Name,IG,Email\nMara,@m,a@example.com\nMara,@m,b@example.com')).toEqual([
    {name: 'Mara', handle: 'm', email: 'a@example.com', notes: 'Email: b@example.com'},
  ]);
});

test('the latest visit of repeated rows becomes the set, and the other goes into the notes', async () => {
  const file = 'Name,IG,Last visit,Style\nMara,@m,2026-11-01,Doll\nMara,@m,2026-12-01,Cat';

  expect(await listAddedClients(file)).toMatchObject([
    {lashSet: {date: '2026-12-01', styleName: 'Cat'}, notes: 'Last visit: 2026-11-01\nStyle: Doll'},
  ]);
});

test('a duplicate that the user keeps separate is added', async () => {
  const {additions} = await planImport('Name,Email\nMara Vint,mara@example.com', [MARA], new Set([2]));

  expect(additions).toMatchObject([{number: 2}]);
});

test('the same phone under another name is pointed out', async () => {
  const {additions} = await planImport('Name,Phone\nTess Vint,07700 900142', [MARA]);

  expect(additions).toMatchObject([{samePhoneName: 'Mára Vint'}]);
});

test('a duplicate reports an allergy that the existing client lacks', async () => {
  const {duplicates} = await planImport('Name,Email,Allergies\nMara Vint,mara@example.com,Latex', [MARA]);

  expect(duplicates).toMatchObject([{duplicate: {hasUnrecordedAllergy: true}}]);
});
