import {truncateFields} from './truncateFields';

const MULTILINE_FIELDS = ['allergyDetails', 'preferences', 'notes'];

/**
 * Adds to `addition` what a later row of the same file says about the same client.
 *
 * @param {import('./convertContact').ImportEntry} addition Changed in place.
 * @param {import('./convertContact').ImportEntry} repeatedEntry
 */
export function mergeEntry(addition, repeatedEntry) {
  const {fields} = addition;
  for (const [field, value] of Object.entries(repeatedEntry.fields)) {
    if (!fields[field]) {
      fields[field] = value;
    } else if (value && MULTILINE_FIELDS.includes(field) && !fields[field].includes(value)) {
      fields[field] += `\n${value}`;
    }
  }
  addition.truncatedFields = [...new Set([...addition.truncatedFields, ...truncateFields(fields)])];
}
