import assert from 'node:assert/strict';
import {groupBy, isEqual} from 'es-toolkit';
import {LIMITS, REVIEWABLE_FIELDS} from '../js/api/generated/constants';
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
  const {entity, parentIds} = model.getEntry(id);
  const parentId = parentIds.at(-1);
  const siblings = [...serverSnapshot.values()].filter(
    record => record.entity === entity && record.clientId === parentId,
  );
  return siblings.length === FREE_LIMIT_BY_ENTITY[entity] || isOverLimit(outcome, parentId);
}

/** Whether a delete took the record, or a record that it was under before it could reach the server. */
function isDeleted(outcome, id) {
  const {model, deletedIds, deviceSnapshots} = outcome;
  const entry = model.getEntry(id);
  if (!entry || deletedIds.has(id)) {
    return deletedIds.has(id);
  }
  const isShown = outcome.serverSnapshot.has(id) || deviceSnapshots.get(entry.device).has(id);
  return !isShown && entry.parentIds.some(parentId => isDeleted(outcome, parentId));
}

function checkServerRecords({model, serverSnapshot, deletedIds, refusedIds}) {
  for (const {entity, id} of serverSnapshot.values()) {
    assert.ok(model.getEntry(id), `${entity} ${id} is a duplicate: no user created it`);
    assert.ok(!deletedIds.has(id), `the delete of ${entity} ${id} was undone`);
    assert.ok(!model.getEntry(id).isDeleteRequested || refusedIds.has(id), `the delete of ${entity} ${id} is lost`);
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

/** Each value that nobody has seen and replaced is on the record or is superseded, and no other one is superseded. */
function checkReviewableField(record, field, writtenValues, {hasUnpulledEdit}) {
  const supersededValues = (record.supersededValues ?? []).filter(item => item.field === field).map(item => item.value);
  for (const {value, isSeen, isReviewed} of writtenValues) {
    const isSuperseded = supersededValues.some(superseded => isEqual(superseded, value));
    const description = `${record.entity}.${field} ${JSON.stringify(value)}`;
    assert.ok(isSeen || isSuperseded || isEqual(record[field], value), `a value is lost: ${description}`);
    // Allergy details are superseded whenever there is doubt.
    const mayBeSuperseded = !isSeen || isReviewed || hasUnpulledEdit || field === 'allergyDetails';
    assert.ok(!isSuperseded || mayBeSuperseded, `${description} is superseded, although it was seen and replaced`);
  }
}

/** The field has one of the values that nobody has seen and replaced. */
function checkPlainField(record, field, writtenValues) {
  const candidates = writtenValues.filter(written => !written.isSeen).map(written => written.value);
  assert.ok(
    candidates.includes(record[field]),
    `an edit is lost: ${record.entity}.${field} is ${record[field]}, expected ${candidates.join(' or ')}`,
  );
}

function checkAllergyFlag(record, {values}) {
  const details = values.find(written => written.needsFlag && !written.isSeen);
  assert.ok(!details || record.hasAllergy, `the flag of "${details?.value}" is off, and nobody saw those details`);
}

/** A move to a deleted client is ignored, and concurrent moves leave any of their clients. */
function checkParent(outcome, record, {parentIds, movers}) {
  const isContested = movers.size > 1 || parentIds.some(parentId => isDeleted(outcome, parentId));
  const expectedIds = isContested ? parentIds : [parentIds.at(-1)];
  assert.ok(expectedIds.includes(record.setId ?? record.clientId), `a move of ${record.entity} ${record.id} is lost`);
}

function checkNothingIsLost(outcome) {
  const {model, serverSnapshot, deviceSnapshots} = outcome;
  for (const entry of model.listEntries().filter(({id}) => !isDeleted(outcome, id))) {
    const {entity, id, device, values} = entry;
    const record = (isOverLimit(outcome, id) ? deviceSnapshots.get(device) : serverSnapshot).get(id);
    assert.ok(record, `${entity} ${id} is lost`);
    for (const [field, writtenValues] of Object.entries(groupBy(values, written => written.field))) {
      const checkField = REVIEWABLE_FIELDS[entity].includes(field) ? checkReviewableField : checkPlainField;
      checkField(record, field, writtenValues, entry);
    }
    checkAllergyFlag(record, entry);
    checkParent(outcome, record, entry);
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

function checkDeletedDataIsRemoved(outcome, device, deviceSnapshot) {
  for (const [key, value] of Object.entries(device.storage.getEntries())) {
    const deletedId = `${key} ${value}`.match(UUID_PATTERN)?.find(id => isDeleted(outcome, id));
    // A restart between a write and its removals leaves keys with a null value, which read as absent.
    assert.ok(!deletedId || value === 'null', `storage key ${key} refers to deleted record ${deletedId}`);
  }
  for (const uri of device.platform.photoFiles.listUris('file:///documents/')) {
    assert.ok(deviceSnapshot.has(parsePhotoId(uri.split('/').at(-1))), `file ${uri} belongs to no photo`);
  }
}

/** Checks the state of the server and of every device after recovery. */
export async function checkInvariants({devices, model, deleteLog}) {
  const deviceSnapshots = new Map();
  for (const device of devices) {
    deviceSnapshots.set(device, await readDeviceSnapshot(device));
  }
  const outcome = {
    model,
    deviceSnapshots,
    serverSnapshot: await readServerSnapshot(devices[0]),
    deletedIds: deleteLog.getDeletedIds(),
    refusedIds: deleteLog.getRefusedIds(),
    isPro: devices[0].store.getUser().isPro,
  };

  checkServerRecords(outcome);
  checkFreeLimits(outcome);
  checkNothingIsLost(outcome);
  deleteLog.checkDeletes(model);
  for (const [device, deviceSnapshot] of deviceSnapshots) {
    checkAgreement(outcome, deviceSnapshot);
    checkQueues(outcome, device);
    checkDeletedDataIsRemoved(outcome, device, deviceSnapshot);
    await checkTimelines(device);
  }
}
