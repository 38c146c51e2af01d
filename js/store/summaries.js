import {summarizeLiveSets} from './idLists';
import {formatKey, formatSummaryKey} from './keys';

/**
 * @typedef {object} LastSetSummary What the client list shows of a client's live sets.
 * @property {string} lashSetId
 * @property {string} lastSetAt The set's date, as YYYY-MM-DD.
 * @property {string|null} styleName
 * @property {string} type
 * @property {string|null} visitType
 * @property {number} setCount
 */

function createSummary(lastSet, setCount) {
  return {
    lashSetId: lastSet.id,
    lastSetAt: lastSet.date,
    styleName: lastSet.styleName ?? null,
    type: lastSet.type,
    visitType: lastSet.visitType ?? null,
    setCount,
  };
}

/** Rewrites the summaries of the clients of `lashSets`, after those sets and their id lists were written. */
export async function updateSummaries(transaction, lashSets) {
  const lastSetReferences = [...new Set(lashSets.map(lashSet => lashSet.clientId))].map(clientId => {
    const {setCount, latestIds} = summarizeLiveSets(transaction, clientId, 1);
    return {clientId, setCount, lastSetKey: setCount > 0 ? formatKey('lashSet', latestIds[0]) : undefined};
  });
  await transaction.load(lastSetReferences.map(reference => reference.lastSetKey).filter(Boolean));
  for (const {clientId, setCount, lastSetKey} of lastSetReferences) {
    transaction.set(formatSummaryKey(clientId), lastSetKey && createSummary(transaction.get(lastSetKey), setCount));
  }
}
