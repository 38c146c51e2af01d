/**
 * @param {(string | null | undefined | false)[]} details
 * @returns {string} The details that are present, on one line.
 */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
