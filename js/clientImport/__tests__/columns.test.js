import {createFakeFile} from '../../../dev/fakes/documentPicker.fake';
import {readImportFile} from '../file/readImportFile';
import {listAddedClients} from './planImport';

test.each([
  'Name - First Name,Name - Last Name\nKim,Bay',
  'Full Name (First),Full Name (Last)\nKim,Bay',
  'What’s your name?\nKim Bay',
  'First name,Last name,Full name\nKim,Bay,Kim Bay',
])('%j gives the whole name', async file => {
  expect(await listAddedClients(file)).toEqual([{name: 'Kim Bay'}]);
});

test('a second name column goes into the notes', async () => {
  expect(await listAddedClients('Name,Display name\nKim Bay,Kiki')).toEqual([{name: 'Kim Bay', notes: 'Name: Kiki'}]);
});

test.each([
  ['Name,Notes (allergies)\nKim,Tape', 'Notes (allergies): Tape'],
  ['Name,Known allergies,Please list them\nKim,Yes,Plasters', 'Plasters'],
  ['Name,Patch test\nKim,Failed', 'Patch test: Failed'],
])('%j flags the client with "%s"', async (file, allergyDetails) => {
  expect(await listAddedClients(file)).toMatchObject([{hasAllergy: true, allergyDetails}]);
});

test('has_allergy flags a row without an exported id', async () => {
  expect(await listAddedClients('name,has_allergy\nKim,true')).toEqual([{name: 'Kim', hasAllergy: true}]);
});

test('has_allergy "false" does not mean that the client was asked', async () => {
  expect(await listAddedClients('name,has_allergy\nKim,false')).toEqual([{name: 'Kim'}]);
});

test('free text under health_conditions goes into the health details', async () => {
  expect(await listAddedClients('name,health_conditions\nKim,Epilepsy')).toEqual([
    {name: 'Kim', healthDetails: 'Epilepsy'},
  ]);
});

test('the id column of another product is reported as left out', async () => {
  const {table} = await readImportFile(createFakeFile('clients.csv', 'id,name\n17,Kim'));

  expect(table.columns[0]).toMatchObject({title: 'id', field: null});
});

test('a row of values that look like titles is not the header of the clients before it', async () => {
  expect(await listAddedClients('Ann Lee,07700900123,\nBo Ray,,Allergy,Glue')).toHaveLength(2);
});

test.each(['"Dec 20, 2026 - 10:00 AM"', '2026/12/20 10:15:00 AM GMT+1'])('%s is a last visit', async cell => {
  expect(await listAddedClients(`Name,Last Visited\nKim,${cell}`)).toMatchObject([{lashSet: {date: '2026-12-20'}}]);
});

test('the N of a vCard goes into the notes when its FN lacks a part', async () => {
  expect(await listAddedClients('BEGIN:VCARD\nVERSION:3.0\nN:Bay;Kim;;;\nFN:Kim\nEND:VCARD')).toEqual([
    {name: 'Kim', notes: 'Name: Kim Bay'},
  ]);
});
