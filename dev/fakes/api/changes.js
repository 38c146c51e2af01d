// The part of the server's merge that a device has to handle. Changes win in the order of their arrival, and no limit
// applies: the full rules exist only on the real server, and the simulation tests the app against those.
import {isEqual, mapValues, omit, pick, pickBy} from 'es-toolkit';
import {REVIEWABLE_FIELDS} from '../../../js/api/generated/constants';
import {ENTITIES} from '../../../js/domain/entities';
import {createId} from '../../../js/utilities/createId';

const ALLERGY_FIELDS = ['hasAllergy', 'allergyDetails'];

function hasSeenValue(record, field, previousValues = {}) {
  return !(field in previousValues) || isEqual(previousValues[field], record[field] ?? null);
}

/** Whether the change would turn off a flag whose details its author did not see. */
function isStaleAllergyEdit(record, {payload, previousValues}) {
  const hasSeenAllergy = ALLERGY_FIELDS.every(field => hasSeenValue(record, field, previousValues));
  return record.hasAllergy && payload.hasAllergy === false && !hasSeenAllergy;
}

/** @returns {object} The properties of `record` that the update changes. */
function mergeUpdate(record, change) {
  const {entity, payload, previousValues = {}, reviewedValueIds = []} = change;
  const edits = pickBy(omit(payload, ['updatedAt']), (value, field) => !isEqual(value, previousValues[field]));
  const losingEdits = isStaleAllergyEdit(record, change) ? pick(edits, ALLERGY_FIELDS) : {};
  const fields = {...omit(edits, Object.keys(losingEdits)), ...(payload.hasAllergy && {hasAllergy: true})};
  const unseenValues = pickBy(
    record,
    (value, field) => field in fields && !hasSeenValue(record, field, previousValues),
  );

  const newValues = Object.entries({...unseenValues, ...losingEdits})
    .filter(([field, value]) => REVIEWABLE_FIELDS[entity].includes(field) && value && !isEqual(value, fields[field]))
    .map(([field, value]) => ({id: createId(), field, value, updatedAt: record.updatedAt}));
  const keptValues = (record.supersededValues ?? []).filter(
    ({id, field, value}) =>
      !reviewedValueIds.includes(id) && !(field in edits && isEqual(value, previousValues[field])),
  );
  const supersededValues = [...keptValues, ...newValues];
  return {
    ...fields,
    updatedAt: payload.updatedAt,
    fieldUpdatedAt: {...record.fieldUpdatedAt, ...mapValues(fields, () => payload.updatedAt)},
    supersededValues: supersededValues.length > 0 ? supersededValues : undefined,
  };
}

function restoreRecord(account, {entity, entityId, payload}) {
  const record = account.getRecord(entityId);
  if (!record && ENTITIES[entity].isPhoto) {
    return 'record_not_found';
  }
  if (!record || payload.updatedAt > record.updatedAt) {
    account.putRecord(entity, {...payload, id: entityId});
  }
  return undefined;
}

function deleteRecord(account, {entity, entityId, unmodifiedSince}) {
  if (account.listLiveSubtree(entityId).some(record => record.updatedAt > unmodifiedSince)) {
    account.putRecord(entity, account.getRecord(entityId));
    return 'delete_outdated';
  }
  account.deleteRecord(entity, entityId);
  return undefined;
}

function upsertRecord(account, change) {
  const {entity, entityId, payload} = change;
  const record = account.getRecord(entityId);
  if (payload.createdAt) {
    account.putRecord(entity, {...payload, id: entityId});
  } else if (record) {
    const isMoveIgnored = account.getRecord(payload.clientId)?.deletedAt;
    const update = isMoveIgnored ? {...change, payload: omit(payload, ['clientId'])} : change;
    account.putRecord(entity, {...mergeUpdate(record, update), id: entityId});
  } else {
    return 'record_not_found';
  }
  return undefined;
}

const OPERATIONS = {upsert: upsertRecord, delete: deleteRecord, restore: restoreRecord};

/** @returns {string|undefined} The error code if the change is rejected. */
export function applyChange(account, change) {
  return OPERATIONS[change.op](account, change);
}
