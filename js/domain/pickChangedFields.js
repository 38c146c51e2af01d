import isEqual from 'fast-deep-equal';

/**
 * @param {import('../Types').Fields} fields
 * @param {import('../Types').Fields} savedFields
 * @returns {import('../Types').Fields} The entries of `fields` that differ. Only these are saved, so other devices' edits survive.
 */
export function pickChangedFields(fields, savedFields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([fieldName, value]) => !isEqual(value, savedFields[fieldName])),
  );
}
