import isEqual from 'fast-deep-equal';

/**
 * @param {object} fields
 * @param {object} savedFields
 * @returns {object} The entries of `fields` that differ. Only these are saved, so other devices' edits survive.
 */
export function pickChangedFields(fields, savedFields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([fieldName, value]) => !isEqual(value, savedFields[fieldName])),
  );
}
