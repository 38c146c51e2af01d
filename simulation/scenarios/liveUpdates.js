import assert from 'node:assert/strict';
import {waitUntil} from '../waitUntil';
import {createSharedClient} from './fixtures';

export const liveUpdateScenarios = [
  {
    name: 'live updates: a saved allergy reaches the other device without a manual sync',
    hasLiveUpdates: true,
    async run(devices) {
      const [deviceA, deviceB] = devices;
      const clientId = await createSharedClient(devices);

      await deviceA.store.updateRecord('client', clientId, {hasAllergy: true, allergyDetails: 'Latex'});

      await waitUntil('device B shows the allergy', () => deviceB.store.getClient(clientId).allergyDetails === 'Latex');
    },
  },
  {
    name: 'live updates: deleting the account deletes the other device’s copy',
    hasLiveUpdates: true,
    async run(devices) {
      const [deviceA, deviceB] = devices;
      await createSharedClient(devices);

      await deviceA.sessionManager.deleteAccount();

      await waitUntil(
        'device B is signed out',
        () => deviceB.sessionManager.getSession().signOutReason === 'accountDeleted',
      );
      assert.deepEqual(deviceB.storage.getEntries(), {});
    },
  },
];
