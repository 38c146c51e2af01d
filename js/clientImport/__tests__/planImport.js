import {readFileSync} from 'node:fs';
import path from 'node:path';
import {pickBy} from 'es-toolkit';
import {createFakeFile} from '../../../dev/fakes/documentPicker.fake';
import {readImportFile} from '../file/readImportFile';
import {readTableContacts} from '../file/readTableContacts';
import {convertContact} from '../plan/convertContact';
import {createImportPlan} from '../plan/createImportPlan';

export const TODAY = '2027-01-10';

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

/** Returns the plan for a file with `content`, under the default column matching. */
export async function planImport(content, existingClients = [], separateNumbers = new Set()) {
  const {table, contacts} = await readImportFile(createFakeFile('clients', content));
  const entries = (contacts ?? readTableContacts(table)).map(contact => convertContact(contact, TODAY));
  return createImportPlan(entries, {existingClients, separateNumbers, today: TODAY});
}

/** Returns the non-empty fields of each client that a file with `content` adds. */
export async function listAddedClients(content, existingClients) {
  const {additions} = await planImport(content, existingClients);
  return additions.map(({fields, lashSet}) => pickBy({...fields, lashSet}, Boolean));
}
