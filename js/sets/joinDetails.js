/**
 * @param {(string | null | undefined | false)[]} details
 * @returns {string} The details that are present. A wrapped line never starts with the separator.
 */
export function joinDetails(details) {
  return details.filter(Boolean).join('\u00A0· ');
}
