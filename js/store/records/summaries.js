import {compareNewestFirst} from '../../domain/ordering';
import {SUMMARY_TABLE} from '../schema';
import {getLiveChildEntries} from './childLists';

/** @returns {import('../../Types').LastSetSummary} */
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

/** Rewrites the summaries of `clientIds`, after their sets and child lists were written. */
export async function updateSummaries(transaction, clientIds) {
  const entryLists = clientIds.map(id => getLiveChildEntries(transaction, 'lashSet', id).sort(compareNewestFirst));
  await transaction.loadRows({lashSet: entryLists.flatMap(entries => entries[0]?.id ?? [])});
  entryLists.forEach((entries, index) => {
    const summary = entries[0] && createSummary(transaction.getRow('lashSet', entries[0].id), entries.length);
    transaction.setRow(SUMMARY_TABLE, clientIds[index], summary);
  });
}
