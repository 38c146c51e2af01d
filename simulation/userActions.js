// Each action does what a screen would do on one device, and records it in the model once the store reports success.
import dayjs from 'dayjs';
import {LIMITS, SCHEMAS} from '../js/api/generated/constants';
import {readDeviceSnapshot} from './snapshots';

// The first field of each entity is the one that an invalid edit makes too long.
const FIELDS_BY_ENTITY = {
  client: ['name', 'handle', 'notes', 'preferences', 'allergyDetails'],
  lashSet: ['styleName', 'date', 'glue', 'notes', 'map'],
  patchTest: ['productName', 'date', 'notes'],
  savedMap: ['name', 'map'],
};
const CONSTANT_FIELDS_BY_ENTITY = {lashSet: {type: 'classic'}, patchTest: {result: 'passed'}};
const EDITABLE_ENTITIES = Object.keys(FIELDS_BY_ENTITY);
const INVALID_TEXT_LENGTH = 200;
const MAX_TEXT_LENGTH = SCHEMAS.ClientFields.properties.allergyDetails.maxLength;
// The user sees these failures, so the model expects nothing of the action.
const VISIBLE_ERROR_CODES = ['storage_failed', 'record_not_found', 'free_limit_exceeded'];

function generateValue(fieldName, valueIndex) {
  if (fieldName === 'date') {
    // The multiplier is coprime to the modulus, so dates are distinct and not in the order of creation.
    return dayjs('2015-01-01')
      .add((valueIndex * 769) % 3001, 'day')
      .format('YYYY-MM-DD');
  }
  if (fieldName === 'map') {
    return {zones: [], strokes: [{color: `#${String(valueIndex).padStart(6, '0')}`, width: 3, points: [[0, 1]]}]};
  }
  return `${fieldName}${valueIndex}`;
}

function generateFields(simulation, fieldNames) {
  const valueIndex = ++simulation.valueCount;
  return Object.fromEntries(fieldNames.map(fieldName => [fieldName, generateValue(fieldName, valueIndex)]));
}

/** Picks in the model's order, which does not depend on the random ids. Favoring the oldest record causes conflicts. */
async function pickRecord({model, random}, device, isTarget) {
  const snapshot = await readDeviceSnapshot(device);
  const records = model
    .listEntries()
    .map(entry => snapshot.get(entry.id))
    .filter(record => record && isTarget(record));
  return random.getBoolean(0.4) ? records[0] : random.pickItem(records);
}

function hasEntity(...entities) {
  return record => entities.includes(record.entity);
}

async function createRecord(simulation, device, entity, clientId) {
  const fields = generateFields(simulation, FIELDS_BY_ENTITY[entity]);
  const recordCreate = simulation.model.prepareCreate(device, {entity, parentId: clientId, fields});
  const {id} = await device.store.createRecord(entity, {...fields, ...CONSTANT_FIELDS_BY_ENTITY[entity], clientId});
  recordCreate(id);
}

/** Saves a form that showed `shownRecord`, which a sync may have changed since. */
async function updateRecord({model}, device, shownRecord, fields) {
  const recordEdit = model.prepareEdit(device, shownRecord, fields);
  const {entity, id, hasAllergy = false} = shownRecord;
  await device.store.updateRecord(entity, id, fields, {...shownRecord, hasAllergy});
  recordEdit();
}

function createClient(simulation, device) {
  return createRecord(simulation, device, 'client');
}

function createSavedMap(simulation, device) {
  return createRecord(simulation, device, 'savedMap');
}

function createPatchTest(simulation, device, client) {
  return createRecord(simulation, device, 'patchTest', client.id);
}

/** Sometimes creates many sets, so that a short run reaches the free limit. */
async function createLashSets(simulation, device, client) {
  const setCount = simulation.random.pickItem([1, 1, 1, 6]);
  for (let setIndex = 0; setIndex < setCount; setIndex++) {
    await createRecord(simulation, device, 'lashSet', client.id);
  }
}

/** Stays within the photo limits on all devices together, wherever form photos are moved. */
async function addPhoto({model}, device, parent) {
  const entity = parent.entity === 'client' ? 'formPhoto' : 'photo';
  const siblings = model
    .listEntries()
    .filter(entry => entry.entity === entity && (entity === 'formPhoto' || entry.parentIds.includes(parent.id)));
  if (siblings.length < Math.min(LIMITS.photoCountPerSet, LIMITS.formPhotoCountPerClient)) {
    const recordCreate = model.prepareCreate(device, {entity, parentId: parent.id});
    const photoFile = device.createPhotoFile();
    await device.store.addPhotos(entity, parent.id, [photoFile]);
    recordCreate(photoFile.id);
  }
}

function editField(simulation, device, record) {
  const fieldName = simulation.random.pickItem(FIELDS_BY_ENTITY[record.entity]);
  return updateRecord(simulation, device, record, generateFields(simulation, [fieldName]));
}

function editNotes(simulation, device, record) {
  return updateRecord(simulation, device, record, generateFields(simulation, ['notes']));
}

function toggleAllergy(simulation, device, client) {
  const details = simulation.random.getBoolean(0.5) ? generateFields(simulation, ['allergyDetails']) : {};
  return updateRecord(simulation, device, client, {hasAllergy: !client.hasAllergy, ...details});
}

function openForm({openForms}, device, record) {
  openForms.set(device, record);
}

async function saveOpenForm(simulation, device) {
  const shownRecord = simulation.openForms.get(device);
  simulation.openForms.delete(device);
  if (shownRecord) {
    const actions = shownRecord.entity === 'client' ? [editField, editNotes, toggleAllergy] : [editField, editNotes];
    await simulation.random.pickItem(actions)(simulation, device, shownRecord);
  }
}

/** Chooses Dismiss, Use this one or Keep both. */
async function reviewValue({model, random}, device, record) {
  const superseded = random.pickItem(record.supersededValues);
  const {id, field, value} = superseded;
  const bothTexts = `${record[field]}\n${value}`;
  const canKeepBoth = typeof value === 'string' && bothTexts.length <= MAX_TEXT_LENGTH;
  const fields = random.pickItem([{}, {[field]: value}, canKeepBoth ? {[field]: bothTexts} : {}]);
  const recordEdit = model.prepareEdit(device, record, fields);
  await device.store.reviewSupersededValue(record.entity, record.id, id, fields, record);
  recordEdit();
  model.recordReview(device, record.id, superseded);
}

async function moveRecord(simulation, device, record) {
  const client = await pickRecord(simulation, device, ({entity, id}) => entity === 'client' && id !== record.clientId);
  if (client) {
    await device.store.moveRecord(record.entity, record.id, client.id);
    simulation.model.recordMove(device, record.id, client.id);
  }
}

function saveInvalidValue(simulation, device, record) {
  const [fieldName] = FIELDS_BY_ENTITY[record.entity];
  const value = generateFields(simulation, [fieldName])[fieldName].padEnd(INVALID_TEXT_LENGTH, '!');
  return updateRecord(simulation, device, record, {[fieldName]: value});
}

async function deleteRecord({model}, device, record) {
  await device.store.deleteRecord(record.entity, record.id);
  model.recordDelete(device, record.id);
}

/** Follows the recovery action of each record that failed validation. */
export async function correctInvalidRecords(simulation, device) {
  for (const {entity, recordId, errorCode} of device.store.getUnsyncedItems()) {
    const record = errorCode === 'validation_failed' && (await device.store.readRecord(entity, recordId));
    if (record) {
      const fields = generateFields(simulation, [FIELDS_BY_ENTITY[entity][0]]);
      await updateRecord(simulation, device, {...record, entity}, fields);
    }
  }
}

export function expandWeights(items) {
  return items.flatMap(item => Array(item.weight).fill(item));
}

/** The actions whose results a restored database must not lose. */
export const RESTORABLE_ACTIONS = expandWeights([
  {weight: 5, perform: createClient},
  {weight: 1, perform: createSavedMap},
  {weight: 1, perform: createPatchTest, isTarget: hasEntity('client')},
  {weight: 5, perform: createLashSets, isTarget: hasEntity('client')},
  {weight: 4, perform: addPhoto, isTarget: hasEntity('lashSet')},
  {weight: 2, perform: addPhoto, isTarget: hasEntity('client')},
  {weight: 6, perform: editField, isTarget: hasEntity('client')},
  {weight: 5, perform: editField, isTarget: hasEntity(...EDITABLE_ENTITIES)},
  {weight: 5, perform: editNotes, isTarget: hasEntity('client', 'lashSet')},
  {weight: 5, perform: toggleAllergy, isTarget: hasEntity('client')},
  {weight: 3, perform: openForm, isTarget: hasEntity('client', 'lashSet')},
  {weight: 4, perform: saveOpenForm},
  {weight: 4, perform: reviewValue, isTarget: record => record.supersededValues?.length > 0},
  {weight: 4, perform: moveRecord, isTarget: hasEntity('lashSet', 'patchTest', 'formPhoto')},
]);

export const ALL_ACTIONS = [
  ...RESTORABLE_ACTIONS,
  ...expandWeights([
    {weight: 2, perform: saveInvalidValue, isTarget: hasEntity(...EDITABLE_ENTITIES)},
    {weight: 1, perform: correctInvalidRecords},
    {weight: 2, perform: deleteRecord, isTarget: hasEntity(...EDITABLE_ENTITIES)},
    {weight: 2, perform: deleteRecord, isTarget: hasEntity('client')},
    {weight: 1, perform: deleteRecord, isTarget: hasEntity('photo', 'formPhoto')},
  ]),
];

export async function performRandomAction(simulation, device) {
  const {perform, isTarget} = simulation.random.pickItem(simulation.actions);
  try {
    const target = isTarget && (await pickRecord(simulation, device, isTarget));
    if (target || !isTarget) {
      await perform(simulation, device, target);
    }
  } catch (error) {
    if (!VISIBLE_ERROR_CODES.includes(error.code)) {
      throw error;
    }
  }
}
