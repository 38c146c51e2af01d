/**
 * @param {{clientId: string, lashSetId: string | null}} draft
 * @returns {object} The params of the `SetEditor` route that continues `draft`.
 */
export function getDraftRouteParams({clientId, lashSetId}) {
  return {clientId, lashSetId, isDraftRestored: true};
}
