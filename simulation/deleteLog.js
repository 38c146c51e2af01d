// Whether a delete may take a record depends on what the server holds when it arrives, which no device knows. The log
// therefore reads the account before and after each push that has a delete.
import assert from 'node:assert/strict';
import axios from 'axios';
import {readSnapshot} from './snapshots';

function readServerRecords({baseURL, headers}) {
  const options = {baseURL, headers: {Authorization: headers.get('Authorization')}};
  return readSnapshot(async since => (await axios.get('/sync', {...options, params: {since}})).data);
}

/** @returns {string[]} `id` and every record that it was under during the push. */
function listOwnerIds(push, id) {
  const {before, changes} = push;
  const parentIds = [
    before.get(id)?.setId ?? before.get(id)?.clientId,
    ...changes.filter(change => change.entityId === id).map(change => change.payload?.clientId),
  ];
  return [id, ...parentIds.filter(Boolean).flatMap(parentId => listOwnerIds(push, parentId))];
}

function listRemovedRecords({before, after}) {
  return [...before.values()].filter(record => !after.has(record.id));
}

function listDeletes({changes}, outcome) {
  return changes.filter(change => change.op === 'delete' && change.outcome === outcome);
}

function checkRemovedRecord(model, push, record) {
  const {entity, id, supersededValues = []} = record;
  const deletes = listDeletes(push, 'applied').filter(change => listOwnerIds(push, id).includes(change.entityId));
  assert.ok(deletes.length > 0, `${entity} ${id} was removed without a delete`);
  const deletedAt = Math.max(...deletes.map(change => Date.parse(change.unmodifiedSince)));
  assert.ok(model.getEntry(id).createdAt <= deletedAt, `${entity} ${id} went with an older delete`);
  for (const [field, value] of [...Object.entries(record), ...supersededValues.map(item => [item.field, item.value])]) {
    const writtenAt = model.findValue(id, field, value)?.writtenAt ?? -Infinity;
    assert.ok(writtenAt <= deletedAt, `a value is lost: ${entity}.${field} went with an older delete`);
  }
}

function checkRefusedDelete(model, push, {entity, entityId}) {
  const subtreeIds = [...push.before.keys()].filter(id => listOwnerIds(push, id).includes(entityId));
  const authors = subtreeIds.flatMap(id => [...model.getEntry(id).authors]);
  assert.ok(
    authors.some(author => author !== push.device),
    `the delete of ${entity} ${entityId} was refused, and no other device worked under it`,
  );
}

export function createDeleteLog() {
  const pushes = [];

  async function observeRequest(device, request, sendRequest) {
    const changes = request.url === '/sync' && request.data ? JSON.parse(request.data).changes : [];
    if (!changes.some(change => change.op === 'delete')) {
      return sendRequest(request);
    }
    const before = await readServerRecords(request);
    const response = await sendRequest(request);
    JSON.parse(response.data).results.forEach(({status, error}, index) => {
      changes[index].outcome = error?.code ?? status;
    });
    pushes.push({device, changes, before, after: await readServerRecords(request)});
    return response;
  }

  function checkDeletes(model) {
    const refusedChangeIds = new Set();
    for (const push of pushes) {
      listRemovedRecords(push).forEach(record => checkRemovedRecord(model, push, record));
      // A late copy of a delete is refused again even if the newer work has gone.
      for (const change of listDeletes(push, 'delete_outdated').filter(({id}) => !refusedChangeIds.has(id))) {
        refusedChangeIds.add(change.id);
        checkRefusedDelete(model, push, change);
      }
    }
  }

  function listTargetIds(outcome) {
    return pushes.flatMap(push => listDeletes(push, outcome)).map(change => change.entityId);
  }

  return {
    observeRequest,
    checkDeletes,
    /** @returns {Set<string>} The targets of the applied deletes, and the records that they took. */
    getDeletedIds: () =>
      new Set([...listTargetIds('applied'), ...pushes.flatMap(listRemovedRecords).map(({id}) => id)]),
    getRefusedIds: () => new Set(listTargetIds('delete_outdated')),
  };
}
