// What a sync has to tell the user. A notice is stored until it is dismissed, so it survives the app being killed.
import {createId} from '../utilities/createId';
import {readOwnerIds} from './records/recordReads';
import {NOTICES_KEY} from './schema';

const NO_NOTICES = [];

/**
 * @param {{getValue: (key: string) => *}} source A transaction or the database.
 * @returns {import('../Types').SyncNotice[]} Oldest first.
 */
export function getNotices(source) {
  return source.getValue(NOTICES_KEY) ?? NO_NOTICES;
}

/** One event can surface several times, as a refused upload and as tombstones, so a client gets one notice a type. */
export async function addNotice(transaction, type, entity, record) {
  const {clientId} = await readOwnerIds(transaction, entity, record);
  const clientName = transaction.getRow('client', clientId)?.name ?? null;
  const notices = getNotices(transaction);
  if (!notices.some(notice => notice.type === type && notice.clientName === clientName)) {
    transaction.setValue(NOTICES_KEY, [...notices, {id: createId(), type, entity, clientName}]);
  }
}

export function dismissNotices(transaction, noticeIds) {
  transaction.setValue(
    NOTICES_KEY,
    getNotices(transaction).filter(notice => !noticeIds.includes(notice.id)),
  );
}
