import assert from 'node:assert/strict';
import {LIMITS} from '../js/api/generated/constants';
import {parsePhotoId} from '../js/domain/photoFileNames';
import {compareNewestFirst} from '../js/domain/ordering';
import {readDeviceSnapshot, readServerSnapshot} from './snapshots';

const FREE_LIMIT_BY_ENTITY = {client: LIMITS.freeClientCount, lashSet: LIMITS.freeSetCountPerClient};
const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

/** Whether the free limit is what keeps the record, or one of its ancestors, off the server. */
function isOverLimit(outcome, id) {
  const {model, serverSnapshot, isPro} = outcome;
  if (isPro || id === undefined || serverSnapshot.has(id)) {
    return false;
  }
  const {entity, parentId} = model.getEntry(id);
  const siblings = [...serverSnapshot.values()].filter(
    record => record.entity === entity && record.clientId === parentId,
  );
  return siblings.length === FREE_LIMIT_BY_ENTITY[entity] || isOverLimit(outcome, parentId);
}

function checkServerRecords({model, serverSnapshot}) {
  for (const {entity, id} of serverSnapshot.values()) {
    assert.ok(model.getEntry(id), `${entity} ${id} is a duplicate: no user created it`);
    assert.ok(!model.isDeleted(id), `the delete of ${entity} ${id} was undone`);
  }
}

function checkFreeLimits({serverSnapshot, isPro}) {
  const recordCounts = new Map();
  for (const {entity, clientId = 'account'} of serverSnapshot.values()) {
    const group = `${entity} records of ${clientId}`;
    recordCounts.set(group, (recordCounts.get(group) ?? 0) + 1);
    assert.ok(
      isPro || recordCounts.get(group) <= (FREE_LIMIT_BY_ENTITY[entity] ?? Infinity),
      `${group} exceed the free limit`,
    );
  }
}

function checkNothingIsLost(outcome, deviceSnapshots) {
  const {model, serverSnapshot} = outcome;
  for (const {entity, id, device, candidatesByField} of model
    .listEntries()
    .filter(entry => !model.isDeleted(entry.id))) {
    const record = (isOverLimit(outcome, id) ? deviceSnapshots.get(device) : serverSnapshot).get(id);
    assert.ok(record, `${entity} ${id} is lost`);
    candidatesByField.forEach((candidates, field) => {
      assert.ok(
        candidates.includes(record[field]),
        `an edit is lost: ${entity}.${field} is ${record[field]}, expected ${candidates.join(' or ')}`,
      );
    });
  }
}

function checkAgreement(outcome, deviceSnapshot) {
  const syncedRecords = new Map([...deviceSnapshot].filter(([id]) => !isOverLimit(outcome, id)));
  assert.deepEqual(syncedRecords, outcome.serverSnapshot);
}

function checkQueues(outcome, {store}) {
  const queuedIds = [
    ...store.getPendingChanges().map(change => change.entityId),
    ...store.getPendingUploads().map(upload => upload.photoId),
  ];
  queuedIds.forEach(id => assert.ok(isOverLimit(outcome, id), `record ${id} is queued and not over the limit`));
}

async function checkTimelines({store}) {
  for (const client of store.getClients()) {
    const {lashSets} = await store.readClientRecords(client.id);
    assert.deepEqual(lashSets, [...lashSets].sort(compareNewestFirst), `sets of client ${client.id} are out of order`);
    const {lashSetId, lastSetAt, styleName, setCount = 0} = store.getLastSetSummary(client.id) ?? {};
    assert.deepEqual(
      [lashSetId, lastSetAt, styleName, setCount],
      [lashSets[0]?.id, lashSets[0]?.date, lashSets[0]?.styleName, lashSets.length],
    );
  }
}

function checkDeletedDataIsRemoved({model}, device, deviceSnapshot) {
  for (const [key, value] of Object.entries(device.storage.getEntries())) {
    const deletedId = `${key} ${value}`.match(UUID_PATTERN)?.find(model.isDeleted);
    // A restart between a write and its removals leaves keys with a null value, which read as absent.
    assert.ok(!deletedId || value === 'null', `storage key ${key} refers to deleted record ${deletedId}`);
  }
  for (const uri of device.platform.photoFiles.listUris('file:///documents/')) {
    assert.ok(deviceSnapshot.has(parsePhotoId(uri.split('/').at(-1))), `file ${uri} belongs to no photo`);
  }
}

/** Checks the state of the server and of every device after recovery. */
export async function checkInvariants({devices, model}) {
  const outcome = {
    model,
    serverSnapshot: await readServerSnapshot(devices[0]),
    isPro: devices[0].store.getUser().isPro,
  };
  const deviceSnapshots = new Map();
  for (const device of devices) {
    deviceSnapshots.set(device, await readDeviceSnapshot(device));
  }

  checkServerRecords(outcome);
  checkFreeLimits(outcome);
  checkNothingIsLost(outcome, deviceSnapshots);
  for (const [device, deviceSnapshot] of deviceSnapshots) {
    checkAgreement(outcome, deviceSnapshot);
    checkQueues(outcome, device);
    checkDeletedDataIsRemoved(outcome, device, deviceSnapshot);
    await checkTimelines(device);
  }
}
