// Each edit writes the record and queues its change in the same transaction. `now` is in Unix milliseconds.
// `hasLocalEdit` marks a record until a pull replaces it with the server's version.
import {createId} from '../utilities/createId';
import {enqueueChange, hasInvalidChange} from './changeQueue';
import {getParentReference, readChildren} from './idLists';
import {removeRow} from './indexedTable';
import {UPLOAD_TABLE} from './keys';
import {requireLiveRecord} from './recordReads';
import {putRecords} from './recordWrites';

/** An edit is newer than the version that it changes, even when the device's clock is slow. */
function getEditTimestamp(record, now) {
  return new Date(Math.max(now, Date.parse(record.updatedAt ?? record.createdAt) + 1)).toISOString();
}

function omitUndefined(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** The flag and its details are sent together, so that a merge never pairs one device's flag with another's details. */
function pairAllergyFields(record, fields) {
  if (!('hasAllergy' in fields || 'allergyDetails' in fields)) {
    return fields;
  }
  return {hasAllergy: record.hasAllergy ?? false, allergyDetails: record.allergyDetails ?? null, ...fields};
}

export async function createRecord(transaction, {entity, id = createId(), fields, now}) {
  const parent = getParentReference(entity, fields);
  if (parent) {
    await requireLiveRecord(transaction, parent.entity, parent.id);
  }
  const createdAt = new Date(now).toISOString();
  const payload = {...omitUndefined(fields), createdAt, updatedAt: createdAt};
  const record = {...payload, id, deletedAt: null, hasLocalEdit: true};
  await putRecords(transaction, entity, [record]);
  await enqueueChange(transaction, {entity, record, op: 'upsert', payload});
  return record;
}

export async function updateRecord(transaction, {entity, id, fields, now}) {
  const storedRecord = await requireLiveRecord(transaction, entity, id);
  const changedFields = omitUndefined(fields);
  if (Object.keys(changedFields).length === 0 && !hasInvalidChange(transaction, id)) {
    return storedRecord;
  }
  const payload = {...pairAllergyFields(storedRecord, changedFields), updatedAt: getEditTimestamp(storedRecord, now)};
  const record = {...storedRecord, ...payload, hasLocalEdit: true};
  await putRecords(transaction, entity, [record]);
  await enqueueChange(transaction, {entity, record, op: 'upsert', payload});
  return record;
}

/** Hides the record and its children. They are removed when the server's tombstone is pulled. */
export async function deleteRecord(transaction, {entity, id, now}) {
  const record = await requireLiveRecord(transaction, entity, id);
  const deletedAt = getEditTimestamp(record, now);
  await putRecords(transaction, entity, [{...record, deletedAt}]);
  await enqueueChange(transaction, {entity, record, op: 'delete', payload: {updatedAt: deletedAt}});
  const photos = entity === 'photo' ? [record] : await readChildren(transaction, 'photo', [id]);
  photos.forEach(photo => removeRow(transaction, UPLOAD_TABLE, photo.id));
}
