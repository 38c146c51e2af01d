import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createFakeFile} from '../../../dev/fakes/documentPicker.fake';
import {readImportFile} from '../file/readImportFile';
import {readTableContacts} from '../file/readTableContacts';
import {createImportPlan} from '../plan/createImportPlan';

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

/** Returns the plan for a file with `content`, under the default column matching. */
export async function planImport(content, existingClients = []) {
  const {table, contacts} = await readImportFile(createFakeFile('clients', content));
  return createImportPlan(contacts ?? readTableContacts(table), existingClients);
}

/** Returns the non-empty fields of each client that a file with `content` adds. */
export async function listAddedClients(content, existingClients) {
  const {additions} = await planImport(content, existingClients);
  return additions.map(({fields}) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value)));
}
