import assert from 'node:assert/strict';
import {syncInOrder} from '../devices';
import {assertClientCounts, assertClientFields, generateClientFields, SET_FIELDS} from './fixtures';

/** With 4 clients, each device adds one offline. Returns the id of the second device's, which is over the limit. */
async function exceedClientLimit([deviceA, deviceB]) {
  await deviceA.store.createClients(generateClientFields(4));
  await syncInOrder(deviceA, deviceB);
  await deviceA.store.createRecord('client', {name: 'Mara Vint'});
  const {id} = await deviceB.store.createRecord('client', {name: 'Noor Haddad'});
  await syncInOrder(deviceA, deviceB, deviceA);
  return id;
}

export const limitScenarios = [
  {
    name: 'limits: of two fifth clients one syncs, and the other stays on its device with the reason',
    async run(devices) {
      const clientId = await exceedClientLimit(devices);

      assertClientCounts(devices, [5, 6]);
      assert.equal(devices[1].store.getRejection(clientId).code, 'free_limit_exceeded');
    },
  },
  {
    name: 'limits: the sixth client syncs after an upgrade, with its later changes',
    async run(devices) {
      const [deviceA, deviceB] = devices;
      const clientId = await exceedClientLimit(devices);
      await deviceB.store.updateRecord('client', clientId, {notes: 'Wispy'});
      await deviceB.store.createRecord('lashSet', {...SET_FIELDS, clientId});
      await deviceB.syncRecords();

      await deviceA.upgradeToPro();
      await syncInOrder(deviceB, deviceA);

      assertClientFields(devices, clientId, {name: 'Noor Haddad', notes: 'Wispy'});
      assert.equal(deviceA.store.getLastSetSummary(clientId).setCount, 1);
    },
  },
  {
    name: 'limits: the sixth client syncs after another is deleted',
    async run(devices) {
      const [deviceA, deviceB] = devices;
      const clientId = await exceedClientLimit(devices);

      await deviceB.store.deleteRecord('client', deviceA.store.getClients()[0].id);
      await syncInOrder(deviceB, deviceA);

      assertClientFields(devices, clientId, {name: 'Noor Haddad'});
    },
  },
];
