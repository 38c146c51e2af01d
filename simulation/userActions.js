// Each action does what a screen would do on one device, and records it in the model once the store reports success.
import dayjs from 'dayjs';
import {LIMITS} from '../js/api/generated/constants';
import {readDeviceSnapshot} from './snapshots';

// The first field of each entity is the one that an invalid edit makes too long.
const FIELDS_BY_ENTITY = {
  client: ['name', 'handle', 'notes', 'preferences'],
  lashSet: ['styleName', 'date', 'glue', 'notes'],
  patchTest: ['productName', 'date', 'notes'],
  savedMap: ['name'],
};
const CONSTANT_FIELDS_BY_ENTITY = {
  lashSet: {type: 'classic'},
  patchTest: {result: 'passed'},
  savedMap: {map: {zones: [], strokes: []}},
};
const EDITABLE_ENTITIES = Object.keys(FIELDS_BY_ENTITY);
const INVALID_TEXT_LENGTH = 200;

function generateFields(simulation, fieldNames) {
  const valueIndex = ++simulation.valueCount;
  // The multiplier is coprime to the modulus, so dates are distinct and not in the order of creation.
  const date = dayjs('2015-01-01')
    .add((valueIndex * 769) % 3001, 'day')
    .format('YYYY-MM-DD');
  return Object.fromEntries(fieldNames.map(name => [name, name === 'date' ? date : `${name}${valueIndex}`]));
}

/** Picks in the model's order, which does not depend on the random ids. Favoring the oldest record causes conflicts. */
async function pickRecord({model, random}, device, entities) {
  const snapshot = await readDeviceSnapshot(device);
  const entries = model.listEntries().filter(({id, entity}) => snapshot.has(id) && entities.includes(entity));
  const entry = random.getBoolean(0.4) ? entries[0] : random.pickItem(entries);
  return snapshot.get(entry?.id);
}

async function createRecord(simulation, device, entity, clientId) {
  const fields = generateFields(simulation, FIELDS_BY_ENTITY[entity]);
  const {id} = await device.store.createRecord(entity, {...fields, ...CONSTANT_FIELDS_BY_ENTITY[entity], clientId});
  simulation.model.recordCreate({entity, id, parentId: clientId, device, fields});
}

async function updateRecord({model}, device, record, fields) {
  await device.store.updateRecord(record.entity, record.id, fields);
  model.recordEdit(record, fields);
}

function createClient(simulation, device) {
  return createRecord(simulation, device, 'client');
}

function createSavedMap(simulation, device) {
  return createRecord(simulation, device, 'savedMap');
}

async function createPatchTest(simulation, device, client) {
  await createRecord(simulation, device, 'patchTest', client.id);
}

/** Sometimes creates many sets, so that a short run reaches the free limit. */
async function createLashSets(simulation, device, client) {
  const setCount = simulation.random.pickItem([1, 1, 1, 6]);
  for (let setIndex = 0; setIndex < setCount; setIndex++) {
    await createRecord(simulation, device, 'lashSet', client.id);
  }
}

async function addPhoto({model}, device, lashSet) {
  if (model.listEntries().filter(entry => entry.parentId === lashSet.id).length < LIMITS.photoCountPerSet) {
    const photo = device.createPhotoFile();
    await device.store.saveLashSet({
      lashSetId: lashSet.id,
      clientId: lashSet.clientId,
      fields: {},
      addedPhotos: [photo],
    });
    model.recordCreate({entity: 'photo', id: photo.id, parentId: lashSet.id, device});
  }
}

function editField(simulation, device, record) {
  const fieldName = simulation.random.pickItem(FIELDS_BY_ENTITY[record.entity]);
  return updateRecord(simulation, device, record, generateFields(simulation, [fieldName]));
}

function saveInvalidValue(simulation, device, record) {
  const [fieldName] = FIELDS_BY_ENTITY[record.entity];
  const value = generateFields(simulation, [fieldName])[fieldName].padEnd(INVALID_TEXT_LENGTH, '!');
  return updateRecord(simulation, device, record, {[fieldName]: value});
}

async function deleteRecord({model}, device, record) {
  await device.store.deleteRecord(record.entity, record.id);
  model.recordDelete(record.id);
}

/** Follows the recovery action of each record that failed validation. */
export async function correctInvalidRecords(simulation, device) {
  for (const {entity, recordId, errorCode} of device.store.getUnsyncedItems()) {
    const record = errorCode === 'validation_failed' && (await device.store.readRecord(entity, recordId));
    if (record) {
      await updateRecord(
        simulation,
        device,
        {...record, entity},
        generateFields(simulation, [FIELDS_BY_ENTITY[entity][0]]),
      );
    }
  }
}

const ACTIONS = [
  {weight: 5, perform: createClient},
  {weight: 1, perform: createSavedMap},
  {weight: 1, perform: createPatchTest, targetEntities: ['client']},
  {weight: 5, perform: createLashSets, targetEntities: ['client']},
  {weight: 4, perform: addPhoto, targetEntities: ['lashSet']},
  {weight: 8, perform: editField, targetEntities: ['client']},
  {weight: 6, perform: editField, targetEntities: EDITABLE_ENTITIES},
  {weight: 2, perform: saveInvalidValue, targetEntities: EDITABLE_ENTITIES},
  {weight: 1, perform: correctInvalidRecords},
  {weight: 2, perform: deleteRecord, targetEntities: EDITABLE_ENTITIES},
  {weight: 1, perform: deleteRecord, targetEntities: ['client']},
  {weight: 1, perform: deleteRecord, targetEntities: ['photo']},
].flatMap(action => Array(action.weight).fill(action));

export async function performRandomAction(simulation, device) {
  const {perform, targetEntities} = simulation.random.pickItem(ACTIONS);
  try {
    const target = targetEntities && (await pickRecord(simulation, device, targetEntities));
    if (target || !targetEntities) {
      await perform(simulation, device, target);
    }
  } catch (error) {
    // The user sees these two failures, so the model expects nothing of the action.
    if (error.code !== 'storage_failed' && error.code !== 'record_not_found') {
      throw error;
    }
  }
}
