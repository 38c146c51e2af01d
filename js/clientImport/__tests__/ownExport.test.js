import {createImportedId} from '../plan/clientIds';
import {listAddedClients, planImport} from './planImport';

const FIRST_ID = '11111111-1111-4111-8111-111111111111';
const SECOND_ID = '22222222-2222-4222-8222-222222222222';
const COLUMNS = [
  ...['id', 'name', 'phone', 'email', 'handle', 'has_allergy', 'allergy_details', 'allergy_checked_date'],
  ...['preferences', 'notes', 'eye_shape', 'lash_condition', 'created_at', 'updated_at'],
  ...['health_conditions', 'health_details', 'birth_date', 'consent_date', 'has_photo_consent', 'is_archived'],
  'superseded_allergy_details',
];

function formatExport(...rows) {
  const defaultCells = {id: FIRST_ID, name: 'Anna', has_allergy: 'false', created_at: '2026-01-05T09:00:00.000Z'};
  const lines = rows.map(row => COLUMNS.map(column => row[column] ?? defaultCells[column]).join());
  return `\uFEFF${[COLUMNS.join(), ...lines].join('\r\n')}\r\n`;
}

test('restores every field', async () => {
  const file = formatExport({
    phone: "'07700900142",
    email: 'anna@example.com',
    handle: 'anna.lashes',
    has_allergy: 'true',
    allergy_details: 'Latex',
    allergy_checked_date: '2026-09-14',
    preferences: '"Wispy, ""soft"""',
    notes: '"First line\r\nSecond line"',
    eye_shape: 'deep_set',
    lash_condition: 'fine',
  });

  expect(await listAddedClients(file)).toEqual([
    {
      name: 'Anna',
      phone: '07700900142',
      email: 'anna@example.com',
      handle: 'anna.lashes',
      hasAllergy: true,
      allergyDetails: 'Latex',
      allergyCheckedDate: '2026-09-14',
      preferences: 'Wispy, "soft"',
      notes: 'First line\nSecond line',
      eyeShape: 'deep_set',
      lashCondition: 'fine',
    },
  ]);
});

test('restores the consultation and the archive mark', async () => {
  const file = formatExport({
    health_conditions: '"contact_lenses, dry_eyes"',
    health_details: 'Had a rash in May',
    birth_date: '1995-04-03',
    consent_date: '2026-09-11',
    has_photo_consent: 'false',
    is_archived: 'true',
  });

  const {additions} = await planImport(file);

  expect(additions[0].fields).toMatchObject({
    hasAllergy: false,
    healthConditions: ['contact_lenses', 'dry_eyes'],
    healthDetails: 'Had a rash in May',
    birthDate: '1995-04-03',
    consentDate: '2026-09-11',
    hasPhotoConsent: false,
    isArchived: true,
  });
});

test('allergy details that awaited review flag the client', async () => {
  expect(await listAddedClients(formatExport({superseded_allergy_details: 'Latex'}))).toEqual([
    {name: 'Anna', hasAllergy: true, allergyDetails: 'Latex'},
  ]);
});

test.each(['=1+1', '+1 mm', '- inner corner', '@anna', "'90s look"])('unescapes the note %s', async notes => {
  expect(await listAddedClients(formatExport({notes: `'${notes}`}))).toEqual([{name: 'Anna', notes}]);
});

test.each(['8/12', '0.10', '2E10', 'MAR26', '5-Sep'])('unescapes the value %s', async notes => {
  expect(await listAddedClients(formatExport({notes: `'${notes}`}))).toEqual([{name: 'Anna', notes}]);
});

test('keeps a handle that looks like a placeholder', async () => {
  expect(await listAddedClients(formatExport({handle: 'na'}))).toEqual([{name: 'Anna', handle: 'na'}]);
});

test('has_allergy wins over the details and the notes', async () => {
  const file = formatExport({allergy_details: 'Latex', notes: 'Thought she was allergic to latex'});

  expect(await listAddedClients(file)).toEqual([
    {name: 'Anna', allergyDetails: 'Latex', notes: 'Thought she was allergic to latex'},
  ]);
});

test('a client with the same id is a duplicate after a rename', async () => {
  expect(await listAddedClients(formatExport({}), [{id: FIRST_ID, name: 'Anna Berg'}])).toEqual([]);
});

test('an imported client is a duplicate after a rename', async () => {
  const renamedClient = {id: createImportedId(FIRST_ID), name: 'Anna Berg'};

  expect(await listAddedClients(formatExport({}), [renamedClient])).toEqual([]);
});

test('each import of a client gives her another id, because a deleted id is never restored', () => {
  expect(new Set([FIRST_ID, createImportedId(FIRST_ID), createImportedId(FIRST_ID)]).size).toBe(3);
});

test('two ids with the same name are two clients', async () => {
  expect(await listAddedClients(formatExport({}, {id: SECOND_ID}))).toEqual([{name: 'Anna'}, {name: 'Anna'}]);
});

test('a deleted client is added without her old id, beside a client of the same name', async () => {
  const file = formatExport({notes: 'Deleted'}, {id: SECOND_ID});

  expect(await listAddedClients(file, [{id: SECOND_ID, name: 'Anna'}])).toEqual([{name: 'Anna', notes: 'Deleted'}]);
});

test('a second import adds nothing, although the clients have new ids', async () => {
  const file = formatExport({}, {id: SECOND_ID, phone: '555-555-0100'});
  const existingClients = [
    {id: 'new-2', name: 'Anna', phone: '555-555-0100'},
    {id: 'new-1', name: 'Anna'},
  ];

  expect(await listAddedClients(file, existingClients)).toEqual([]);
});
