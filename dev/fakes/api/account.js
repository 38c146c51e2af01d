import {LIMITS} from '../../../js/api/generated/constants';
import {createEmitter} from '../../../js/utilities/createEmitter';
import {createId} from '../../../js/utilities/createId';

/** One account's records. The last write wins: the merge rules and the limits exist only on the real server. */
export function createFakeAccount({subject, email}) {
  const user = {id: subject, accountId: createId(), email, createdAt: new Date().toISOString(), proCheckedAt: null};
  const rows = new Map();
  const changeEmitter = createEmitter();
  let revision = 0;

  function writeRow(entity, record) {
    // Inserting again keeps `rows` in revision order.
    rows.delete(record.id);
    rows.set(record.id, {entity, record, revision: ++revision});
    changeEmitter.emit();
    return record;
  }

  function getRecord(id) {
    return rows.get(id)?.record;
  }

  function deleteRecord(entity, id) {
    const deletedAt = new Date().toISOString();
    const {clientId, setId, createdAt = deletedAt} = getRecord(id) ?? {};
    const children = [...rows.values()].filter(({record}) => (record.setId ?? record.clientId) === id);
    children.forEach(child => deleteRecord(child.entity, child.record.id));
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

  function readPage(since = '0') {
    const newerRows = [...rows.values()].filter(row => row.revision > Number(since));
    const pageRows = newerRows.slice(0, LIMITS.syncPageItemCount);
    const page = {clients: [], lashSets: [], photos: [], patchTests: [], savedMaps: []};
    pageRows.forEach(({entity, record}) => page[`${entity}s`].push(record));
    return {...page, cursor: String(pageRows.at(-1)?.revision ?? since), hasMore: newerRows.length > pageRows.length};
  }

  return {user, getRecord, putRecord, deleteRecord, listRecords, readPage, subscribe: changeEmitter.subscribe};
}
