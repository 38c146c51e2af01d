import {syncInOrder} from '../devices';
import {assertClientFields, createOldClient, createSharedClient, MINUTE_MS} from './fixtures';

const LATEX_ALLERGY = {hasAllergy: true, allergyDetails: 'Latex'};

function createOfflineEditScenario(firstField, getSyncOrder) {
  return {
    name: `merge: an allergy and a later phone edit both survive when the ${firstField} is pushed first`,
    async run(devices) {
      const [deviceA, deviceB] = devices;
      const clientId = await createOldClient(devices);
      deviceA.setClockOffset(-MINUTE_MS);
      await deviceA.store.updateRecord('client', clientId, LATEX_ALLERGY);
      await deviceB.store.updateRecord('client', clientId, {phone: '07700 900142'});

      await syncInOrder(...getSyncOrder(deviceA, deviceB));

      assertClientFields(devices, clientId, {...LATEX_ALLERGY, phone: '07700 900142'});
    },
  };
}

export const mergeScenarios = [
  createOfflineEditScenario('allergy', (deviceA, deviceB) => [deviceA, deviceB, deviceA]),
  createOfflineEditScenario('phone', (deviceA, deviceB) => [deviceB, deviceA, deviceB]),
  {
    name: 'merge: edits with equal timestamps leave the same value on both devices',
    async run(devices) {
      const [deviceA, deviceB] = devices;
      const clientId = await createOldClient(devices);
      const editTime = Date.now() - MINUTE_MS;
      deviceA.clock.getCurrentTime = () => editTime;
      deviceB.clock.getCurrentTime = () => editTime;
      await deviceA.store.updateRecord('client', clientId, {notes: 'From A'});
      await deviceB.store.updateRecord('client', clientId, {notes: 'From B'});

      await syncInOrder(deviceA, deviceB, deviceA);

      assertClientFields(devices, clientId, {notes: 'From B'});
    },
  },
  {
    name: 'merge: an email that one device clears is empty on the other',
    async run(devices) {
      const clientId = await createSharedClient(devices);
      await devices[0].store.updateRecord('client', clientId, {email: null});

      await syncInOrder(...devices);

      assertClientFields(devices, clientId, {email: null});
    },
  },
  {
    name: 'clock: a device that is an hour slow can edit what it just pulled',
    async run(devices) {
      const [deviceA, deviceB] = devices;
      deviceB.setClockOffset(-60 * MINUTE_MS);
      const clientId = await createSharedClient(devices);
      await deviceB.store.updateRecord('client', clientId, {name: 'Mara Ross'});

      await syncInOrder(deviceB, deviceA);

      assertClientFields(devices, clientId, {name: 'Mara Ross'});
    },
  },
  ...['the same device', 'another device'].map((description, deviceIndex) => ({
    name: `clock: an edit dated 2036 gives way to a later one on ${description}`,
    async run(devices) {
      const [deviceA, deviceB] = devices;
      const clientId = await createSharedClient(devices);
      deviceA.clock.getCurrentTime = () => Date.parse('2036-01-01T00:00:00Z');
      await deviceA.store.updateRecord('client', clientId, {notes: 'Wrong clock'});
      await deviceA.syncRecords();
      deviceA.setClockOffset(0);
      await devices[deviceIndex].store.updateRecord('client', clientId, {notes: 'Correct clock'});

      await syncInOrder(deviceA, deviceB, deviceA);

      assertClientFields(devices, clientId, {notes: 'Correct clock'});
    },
  })),
];
