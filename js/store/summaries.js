import {readLiveChildren} from './idLists';
import {formatSummaryKey} from './keys';
import {compareNewestFirst} from './ordering';

/**
 * @typedef {object} LastSetSummary What the client list shows of a client's live sets.
 * @property {string} lashSetId
 * @property {string} lastSetAt The set's date, as YYYY-MM-DD.
 * @property {string} lastSetCreatedAt
 * @property {string|null} styleName
 * @property {string} type
 * @property {string|null} visitType
 * @property {number} setCount
 */

function isLatestSet(lashSet, summary) {
  const lastSet = {id: summary.lashSetId, date: summary.lastSetAt, createdAt: summary.lastSetCreatedAt};
  return compareNewestFirst(lashSet, lastSet) < 0;
}

function addToSummary(summary, lashSet) {
  const setCount = (summary?.setCount ?? 0) + 1;
  if (summary && !isLatestSet(lashSet, summary)) {
    return {...summary, setCount};
  }
  return {
    lashSetId: lashSet.id,
    lastSetAt: lashSet.date,
    lastSetCreatedAt: lashSet.createdAt,
    styleName: lashSet.styleName ?? null,
    type: lashSet.type,
    visitType: lashSet.visitType ?? null,
    setCount,
  };
}

/**
 * Updates the summaries after `lashSets` were written. A set in `addedIds` extends its client's summary; only an edit
 * or a delete needs that client's other sets.
 */
export async function updateSummaries(transaction, lashSets, addedIds) {
  await transaction.load(lashSets.map(lashSet => formatSummaryKey(lashSet.clientId)));
  const staleClientIds = new Set();
  for (const lashSet of lashSets) {
    if (addedIds.has(lashSet.id) && !lashSet.deletedAt) {
      const key = formatSummaryKey(lashSet.clientId);
      transaction.set(key, addToSummary(transaction.get(key), lashSet));
    } else {
      staleClientIds.add(lashSet.clientId);
    }
  }
  for (const clientId of staleClientIds) {
    const liveSets = await readLiveChildren(transaction, 'lashSet', [clientId]);
    transaction.set(formatSummaryKey(clientId), liveSets.reduce(addToSummary, undefined));
  }
}
