// Generates js/api/generated from server/openapi.yaml: the types that JSDoc names and the constants that the app reads.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {mapValues, pick, pickBy, upperFirst} from 'es-toolkit';
import generateTypes, {astToString} from 'openapi-typescript';
import {format, resolveConfig} from 'prettier';
import {parse} from 'yaml';

const SPECIFICATION_URL = new URL('../server/openapi.yaml', import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL('../js/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n\n';
// The fields of each entity, such as ClientFields, and the objects that a field can hold.
const SCHEMA_NAME_PATTERN = /Fields$|^LashMap|^Lift$|^Tint$/;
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
  return {...pick(property, CONSTRAINT_KEYWORDS), items: property.items?.enum && selectConstraints(property.items)};
}

/** @returns {Record<string, string[]>} The names of the fields with `x-reviewable`, by entity. */
function selectReviewableFields(schemas) {
  return Object.fromEntries(
    schemas.Change.properties.entity.enum.map(entity => {
      const properties = schemas[`${upperFirst(entity)}Fields`]?.properties ?? {};
      return [entity, Object.keys(pickBy(properties, property => property['x-reviewable']))];
    }),
  );
}

function generateConstants(specification) {
  const {schemas} = specification.components;
  const constraints = mapValues(
    pickBy(schemas, (schema, name) => SCHEMA_NAME_PATTERN.test(name)),
    schema => ({properties: mapValues(schema.properties, selectConstraints)}),
  );
  return [
    `export const LIMITS = ${JSON.stringify(specification['x-limits'])};`,
    `export const SCHEMAS = ${JSON.stringify(constraints)};`,
    `export const REVIEWABLE_FIELDS = ${JSON.stringify(selectReviewableFields(schemas))};`,
  ].join('\n\n');
}

async function writeGeneratedFile(fileName, source) {
  const filepath = fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY_URL));
  await writeFile(filepath, await format(HEADER + source, {...(await resolveConfig(filepath)), filepath}));
}

await mkdir(OUTPUT_DIRECTORY_URL, {recursive: true});
await writeGeneratedFile('types.d.ts', astToString(await generateTypes(SPECIFICATION_URL)));
await writeGeneratedFile('constants.js', generateConstants(parse(await readFile(SPECIFICATION_URL, 'utf8'))));
