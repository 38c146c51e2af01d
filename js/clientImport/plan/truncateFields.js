import {SCHEMAS} from '../../api/generated/constants';
import {countCodePoints} from '../../domain/text';

const TEXT_FIELDS = ['name', 'allergyDetails', 'preferences', 'notes'];

/**
 * Truncates the text in `fields` to its limit, in place.
 *
 * @param {object} fields A client's fields.
 * @returns {string[]} The names of the fields that were too long.
 */
export function truncateFields(fields) {
  const truncatedFields = [];
  for (const field of TEXT_FIELDS) {
    const {maxLength} = SCHEMAS.ClientFields.properties[field];
    if (fields[field]?.length > maxLength && countCodePoints(fields[field]) > maxLength) {
      fields[field] = Array.from(fields[field]).slice(0, maxLength).join('').trimEnd();
      truncatedFields.push(field);
    }
  }
  return truncatedFields;
}
