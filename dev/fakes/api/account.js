import {LIMITS} from '../../../js/api/generated/constants';
import {ENTITIES} from '../../../js/domain/entities';
import {createEmitter} from '../../../js/utilities/createEmitter';
import {createId} from '../../../js/utilities/createId';

/** One account's records. A cursor is `<revision>.<revision token>`. */
export function createFakeAccount({subject, email}) {
  const user = {id: subject, accountId: createId(), email, createdAt: new Date().toISOString(), proCheckedAt: null};
  let rows = new Map();
  let revisionTokens = [createId()];
  const changeEmitter = createEmitter();

  function writeRow(entity, record) {
    // Inserting again keeps `rows` in revision order.
    rows.delete(record.id);
    rows.set(record.id, {entity, record, revision: revisionTokens.length});
    revisionTokens.push(createId());
    changeEmitter.emit();
    return record;
  }

  function getRecord(id) {
    return rows.get(id)?.record;
  }

  function listChildRows(id) {
    return [...rows.values()].filter(({record}) => (record.setId ?? record.clientId) === id);
  }

  function listLiveSubtree(id) {
    const record = getRecord(id);
    return record && !record.deletedAt
      ? [record, ...listChildRows(id).flatMap(row => listLiveSubtree(row.record.id))]
      : [];
  }

  function deleteRecord(entity, id) {
    const deletedAt = new Date().toISOString();
    const {clientId, setId, createdAt = deletedAt} = getRecord(id) ?? {};
    listChildRows(id).forEach(child => deleteRecord(child.entity, child.record.id));
    return writeRow(entity, {id, clientId, setId, createdAt, updatedAt: deletedAt, deletedAt});
  }

  function putRecord(entity, {id = createId(), ...fields}) {
    if (getRecord(id)?.deletedAt || getRecord(fields.setId ?? fields.clientId)?.deletedAt) {
      return deleteRecord(entity, id);
    }
    const now = new Date().toISOString();
    return writeRow(entity, {id, createdAt: now, deletedAt: null, ...getRecord(id), updatedAt: now, ...fields});
  }

  function listRecords(entity) {
    return [...rows.values()].filter(row => row.entity === entity && !row.record.deletedAt).map(row => row.record);
  }

  function isCursorLost(cursor) {
    return Boolean(cursor) && !revisionTokens.includes(cursor.split('.')[1]);
  }

  /** @returns {string} The position of `cursor`, or the start without one, with the latest revision token. */
  function renewCursor(cursor) {
    return `${parseInt(cursor ?? 0, 10)}.${revisionTokens.at(-1)}`;
  }

  function readPage(since) {
    const isHistoryLost = isCursorLost(since);
    const revision = isHistoryLost ? 0 : parseInt(since ?? 0, 10);
    const newerRows = [...rows.values()].filter(row => row.revision > revision);
    const pageRows = newerRows.slice(0, LIMITS.syncPageItemCount);
    const page = Object.fromEntries(Object.values(ENTITIES).map(({pageProperty}) => [pageProperty, []]));
    pageRows.forEach(({entity, record}) => page[ENTITIES[entity].pageProperty].push(record));
    const cursor = renewCursor(pageRows.at(-1)?.revision ?? revision);
    return {...page, cursor, hasMore: newerRows.length > pageRows.length, isHistoryLost};
  }

  return {
    user,
    getRecord,
    putRecord,
    deleteRecord,
    listRecords,
    listLiveSubtree,
    isCursorLost,
    renewCursor,
    readPage,
    subscribe: changeEmitter.subscribe,
    createBackup: () => ({rows: new Map(rows), revisionTokens: [...revisionTokens]}),
    restoreBackup(backup) {
      rows = new Map(backup.rows);
      revisionTokens = [...backup.revisionTokens];
    },
  };
}
