/**
 * @param {import('../Types').Draft} draft
 * @returns The params of the `SetEditor` route that continues `draft`.
 */
export function getDraftRouteParams({clientId, lashSetId, repeatSetId}) {
  return {clientId, lashSetId, repeatSetId, isDraftRestored: true};
}
