// Generates js/api/generated from server/openapi.yaml: the types that JSDoc names and the constants that the app reads.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import generateTypes, {astToString} from 'openapi-typescript';
import {format, resolveConfig} from 'prettier';
import {parse} from 'yaml';

const SPECIFICATION_URL = new URL('../server/openapi.yaml', import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL('../js/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n\n';
const SCHEMA_NAMES = [
  'ClientFields',
  'LashSetFields',
  'PatchTestFields',
  'SavedMapFields',
  'LashMap',
  'LashMapZone',
  'LashMapStroke',
];
const CONSTRAINT_KEYWORDS = [
  'enum',
  'maximum',
  'maxItems',
  'maxLength',
  'minimum',
  'minLength',
  'multipleOf',
  'pattern',
];

function selectConstraints(property) {
  return Object.fromEntries(Object.entries(property).filter(([keyword]) => CONSTRAINT_KEYWORDS.includes(keyword)));
}

function selectPropertyConstraints(schema) {
  const entries = Object.entries(schema.properties).map(([name, property]) => [name, selectConstraints(property)]);
  return {properties: Object.fromEntries(entries)};
}

function generateConstants(specification) {
  const schemas = Object.fromEntries(
    SCHEMA_NAMES.map(name => [name, selectPropertyConstraints(specification.components.schemas[name])]),
  );
  return [
    `export const LIMITS = ${JSON.stringify(specification['x-limits'])};`,
    `export const SCHEMAS = ${JSON.stringify(schemas)};`,
  ].join('\n\n');
}

async function writeGeneratedFile(fileName, source) {
  const filepath = fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY_URL));
  await writeFile(filepath, await format(HEADER + source, {...(await resolveConfig(filepath)), filepath}));
}

await mkdir(OUTPUT_DIRECTORY_URL, {recursive: true});
await writeGeneratedFile('types.d.ts', astToString(await generateTypes(SPECIFICATION_URL)));
await writeGeneratedFile('constants.js', generateConstants(parse(await readFile(SPECIFICATION_URL, 'utf8'))));
