import {syncInOrder} from '../devices';
import {assertClientFields, assertSupersededValues, createOldClient, MINUTE_MS} from './fixtures';

/** Device A saves `olderFields` and device B `newerFields`, both offline. Then both sync, A or B first. */
function createScenarios(name, {initialFields, olderFields, newerFields, expectedFields, expectedValues}) {
  return ['older', 'newer'].map(firstEdit => ({
    name: `concurrent edits: ${name}, when the ${firstEdit} edit arrives first`,
    async run(devices) {
      const [deviceA, deviceB] = devices;
      const clientId = await createOldClient(devices, initialFields);
      deviceA.setClockOffset(-MINUTE_MS);
      await deviceA.store.updateRecord('client', clientId, olderFields);
      await deviceB.store.updateRecord('client', clientId, newerFields);

      await syncInOrder(...(firstEdit === 'older' ? [deviceA, deviceB, deviceA] : [deviceB, deviceA, deviceB]));

      assertClientFields(devices, clientId, expectedFields);
      assertSupersededValues(devices, clientId, expectedValues);
    },
  }));
}

/** Device B saves its notes while device A has the form open, and then A saves. */
async function saveStaleForm(devices) {
  const [deviceA, deviceB] = devices;
  const clientId = await createOldClient(devices, {notes: 'Shown in the form'});
  await deviceB.store.updateRecord('client', clientId, {notes: 'From B'});
  await syncInOrder(deviceB, deviceA);
  await deviceA.store.updateRecord('client', clientId, {notes: 'From A'}, {notes: 'Shown in the form'});
  await syncInOrder(deviceA, deviceB);
  return clientId;
}

export const concurrentEditScenarios = [
  ...createScenarios('two allergies both stay', {
    olderFields: {hasAllergy: true, allergyDetails: 'Latex'},
    newerFields: {hasAllergy: true, allergyDetails: 'Gel pads'},
    expectedFields: {hasAllergy: true, allergyDetails: 'Gel pads'},
    expectedValues: ['Latex'],
  }),
  ...createScenarios('rewording the details leaves a new flag on', {
    initialFields: {allergyDetails: 'Watery eyes'},
    olderFields: {hasAllergy: true, allergyDetails: 'Cyanoacrylate'},
    newerFields: {allergyDetails: 'Eyes water'},
    expectedFields: {hasAllergy: true, allergyDetails: 'Cyanoacrylate'},
    expectedValues: ['Eyes water'],
  }),
  {
    name: 'concurrent edits: a stale form supersedes the text that it did not show',
    async run(devices) {
      const clientId = await saveStaleForm(devices);

      assertClientFields(devices, clientId, {notes: 'From A'});
      assertSupersededValues(devices, clientId, ['From B']);
    },
  },
  {
    name: 'concurrent edits: a review on one device clears the value on both',
    async run(devices) {
      const [deviceA, deviceB] = devices;
      const clientId = await saveStaleForm(devices);
      const [{id, value}] = deviceB.store.getClient(clientId).supersededValues;

      await deviceB.store.reviewSupersededValue('client', clientId, id, {notes: value});
      await syncInOrder(deviceB, deviceA);

      assertClientFields(devices, clientId, {notes: 'From B'});
      assertSupersededValues(devices, clientId, []);
    },
  },
];
