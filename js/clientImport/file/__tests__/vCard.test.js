import {listAddedClients, planImport} from '../../__tests__/planImport';
import {readVCards} from '../readVCards';

function formatCard(version, ...lines) {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\n');
}

test('builds the name from its components when FN is empty', async () => {
  expect(await listAddedClients(formatCard('3.0', 'FN:', 'N:Vint;Mara;Rose;;'))).toEqual([{name: 'Mara Rose Vint'}]);
});

test('reads the phone URI of version 4.0', async () => {
  const card = formatCard('4.0', 'FN:Mara', 'TEL;VALUE=uri;TYPE="voice,cell":tel:+1-555-555-0100');

  expect(await listAddedClients(card)).toEqual([{name: 'Mara', phone: '+1-555-555-0100'}]);
});

test('decodes quoted-printable text in its declared charset', async () => {
  const card = formatCard('2.1', 'FN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Zo=EB');

  expect(await listAddedClients(card)).toEqual([{name: 'Zoë'}]);
});

test('reads the property after a photo that ends with base64 padding', async () => {
  const card = formatCard('2.1', 'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ', ' SkZJRg==', '', 'FN:Mara');

  expect(await listAddedClients(card)).toEqual([{name: 'Mara'}]);
});

test('reads a handle from an Instagram URL', async () => {
  const card = formatCard('3.0', 'FN:Mara', 'URL:https\\://instagram.com/mara.v');

  expect(await listAddedClients(card)).toEqual([{name: 'Mara', handle: 'mara.v'}]);
});

test('reports a truncated card and keeps the others', async () => {
  const plan = await planImport(`${formatCard('3.0', 'FN:Mara')}BEGIN:VCARD\nVERSION:3.0\nFN:Ha`);

  expect(plan).toMatchObject({additions: [{number: 1}], invalidEntries: [{number: 2, errorCode: 'invalid_card'}]});
});

test('puts a property without a field into the notes', async () => {
  const card = formatCard('3.0', 'FN:Mara', 'ADR;TYPE=home:;;1 High St;Leeds;;;', 'X-FAVOURITE-LOOK:Cat');

  expect(await listAddedClients(card)).toEqual([
    {name: 'Mara', notes: 'Address: 1 High St, Leeds\nFavourite look: Cat'},
  ]);
});

test('reads a birthday', async () => {
  expect(await listAddedClients(formatCard('4.0', 'FN:Mara', 'BDAY:19950423'))).toEqual([
    {name: 'Mara', birthDate: '1995-04-23'},
  ]);
});

test('flags a property whose own label speaks of an allergy', async () => {
  const card = formatCard('3.0', 'FN:Mara', 'item1.X-ABRELATEDNAMES:Tape', 'item1.X-ABLabel:Allergy');

  expect(await listAddedClients(card)).toEqual([{name: 'Mara', hasAllergy: true, allergyDetails: 'Tape'}]);
});

test('names the properties that it leaves out', () => {
  expect(readVCards(formatCard('3.0', 'FN:Mara', 'UID:7', 'PHOTO;ENCODING=b:/9j/')).omittedTitles).toEqual([
    'Photo',
    'ID',
  ]);
});

test('notes the label that the user gave a phone', async () => {
  const card = formatCard('3.0', 'FN:Mara', 'item1.TEL:555-0100', 'item1.X-ABLabel:Mum');

  expect(await listAddedClients(card)).toEqual([{name: 'Mara', phone: '555-0100', notes: 'Mum: 555-0100'}]);
});
