// What the client list needs of each client's history. Both updates run after the records and child lists are written.
import {compareNewestFirst} from '../../domain/ordering';
import {PENDING_PATCH_TEST_TABLE, SUMMARY_TABLE} from '../schema';
import {getLiveChildEntries} from './childLists';

/** @returns {Promise<Array<{clientId: string, latestRecord: *, liveCount: number}>>} */
async function readLatestRecords(transaction, entity, clientIds) {
  const entryLists = clientIds.map(id => getLiveChildEntries(transaction, entity, id).sort(compareNewestFirst));
  await transaction.loadRows({[entity]: entryLists.flatMap(entries => entries[0]?.id ?? [])});
  return entryLists.map((entries, index) => ({
    clientId: clientIds[index],
    latestRecord: entries[0] && transaction.getRow(entity, entries[0].id),
    liveCount: entries.length,
  }));
}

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

export async function updateSummaries(transaction, clientIds) {
  (await readLatestRecords(transaction, 'lashSet', clientIds)).forEach(({clientId, latestRecord, liveCount}) =>
    transaction.setRow(SUMMARY_TABLE, clientId, latestRecord && createSummary(latestRecord, liveCount)),
  );
}

export async function updatePendingPatchTests(transaction, clientIds) {
  (await readLatestRecords(transaction, 'patchTest', clientIds)).forEach(({clientId, latestRecord}) =>
    transaction.setRow(PENDING_PATCH_TEST_TABLE, clientId, latestRecord?.result === 'pending' || undefined),
  );
}
