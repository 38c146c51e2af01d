import {listAddedClients, planImport} from '../../__tests__/planImport';

const MARA = {id: 'client-1', name: 'Mára Vint', phone: '+44 7700 900142', email: 'mara@example.com'};

test.each([
  ['only her name', 'mara  VINT,,'],
  ['her phone in national form', 'Mara Vint,07700 900142,'],
  ['her email in uppercase', 'Mara Vint,,MARA@example.com'],
])('a row with %s is a duplicate', async (_description, row) => {
  const {duplicates} = await planImport(`Name,Phone,Email\n${row}`, [MARA]);

  expect(duplicates).toHaveLength(1);
});

test.each([
  ['another phone', 'Mara Vint,07700 900999,mara@example.com'],
  ['another area code', 'Mara Vint,01630 900142,'],
  ['another email', 'Mara Vint,07700 900142,vint@example.com'],
  ['another name', 'Tess Vint,07700 900142,mara@example.com'],
])('a row with %s is a new client', async (_description, row) => {
  const {additions} = await planImport(`Name,Phone,Email\n${row}`, [MARA]);

  expect(additions).toHaveLength(1);
});

test('a row with a phone is a duplicate of a client without one', async () => {
  expect(await listAddedClients('Name,Phone\nMara,555-0100', [{id: 'client-1', name: 'Mara'}])).toEqual([]);
});

test('a repeated row fills the empty fields of the first', async () => {
  expect(await listAddedClients('Name,Phone,Allergies\nMara,,\nMara,555-0100,Latex')).toEqual([
    {name: 'Mara', phone: '555-0100', hasAllergy: true, allergyDetails: 'Latex'},
  ]);
});

test('a repeated row adds its allergy to that of the first', async () => {
  expect(await listAddedClients('Name,Allergies\nMara,Latex\nMara,Tape')).toEqual([
    {name: 'Mara', hasAllergy: true, allergyDetails: 'Latex\nTape'},
  ]);
});

test('a row without an email does not join two people with different emails', async () => {
  expect(await listAddedClients('Name,Email\nMara,\nMara,a@example.com\nMara,b@example.com')).toEqual([
    {name: 'Mara', email: 'a@example.com'},
    {name: 'Mara', email: 'b@example.com'},
  ]);
});

test('a duplicate reports an allergy that the existing client lacks', async () => {
  const {duplicates} = await planImport('Name,Allergies\nMara Vint,Latex', [MARA]);

  expect(duplicates).toMatchObject([{duplicate: {hasUnrecordedAllergy: true}}]);
});
