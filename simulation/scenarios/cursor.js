import assert from 'node:assert/strict';
import {compareStrings} from '../../js/domain/ordering';
import {syncInOrder} from '../devices';
import {readDeviceSnapshot, readServerSnapshot} from '../snapshots';
import {assertClientCounts, generateClientFields} from './fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

export const cursorScenarios = [
  {
    name: 'cursor: a client that was added offline reaches a device that has pulled since',
    async run(devices) {
      const [deviceA, deviceB] = devices;
      deviceA.setClockOffset(-2 * DAY_MS);
      await deviceA.store.createRecord('client', {name: 'Added on Monday'});
      deviceB.setClockOffset(-DAY_MS);
      await deviceB.store.createRecord('client', {name: 'Added on Tuesday'});
      await deviceB.syncRecords();

      await syncInOrder(deviceA, deviceB);

      assertClientCounts(devices, [2, 2]);
    },
  },
  {
    name: 'cursor: a paged pull ends with every record that was pushed during it',
    async run(devices) {
      const [deviceA, deviceB] = devices;
      await deviceA.upgradeToPro();
      const clients = await deviceA.store.createClients(generateClientFields(1600));
      await deviceA.syncRecords();
      // A first pull reads clients by id, so the first is edited before its page is read, and the second after.
      clients.sort((left, right) => compareStrings(left.id, right.id));
      const editedClients = [clients[1400], clients[0]];
      async function pushEdits(client) {
        await deviceA.store.updateRecord('client', client.id, {notes: 'Edited during the pull'});
        await deviceA.store.createClients(generateClientFields(100));
        await deviceA.syncRecords();
      }
      deviceB.network.interceptor = async (request, sendHttpRequest) => {
        const client = editedClients.shift();
        const [response] = await Promise.all([sendHttpRequest(request), client && pushEdits(client)]);
        return response;
      };

      await deviceB.syncRecords();

      assertClientCounts(devices, [1800, 1800]);
      assert.deepEqual(await readDeviceSnapshot(deviceB), await readServerSnapshot(deviceA));
    },
  },
];
