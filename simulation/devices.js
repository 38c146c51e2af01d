import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {createDevIdToken} from '../dev/createDevIdToken';
import {createTestDevice} from '../dev/testing/createTestDevice';
import {createNetwork} from './network';
import {waitUntil} from './waitUntil';

async function startDevice({apiUrl, idToken, hasLiveUpdates = false}) {
  const network = createNetwork({hasLiveUpdates});
  const clock = {getCurrentTime: Date.now};
  const device = createTestDevice({...network, apiUrl, getCurrentTime: () => clock.getCurrentTime()});

  function isIdle() {
    return network.activeRequestCount === 0 && device.account?.syncEngine.statusStore.getState().state !== 'syncing';
  }

  /** Connects the device for `operation` and for the background work that it starts. */
  async function runConnected(operation) {
    network.isConnected = true;
    try {
      return await operation();
    } finally {
      await waitUntil('the device is idle', isIdle);
      network.isConnected = hasLiveUpdates;
    }
  }

  /** Runs a sync cycle and the photo uploads, and expects both to succeed. */
  function syncRecords() {
    return runConnected(async () => {
      assert.ok(await device.account.syncEngine.requestSync(), 'the sync cycle failed');
      assert.ok(await device.account.photoUploader.requestUploads(), 'the photo uploads failed');
    });
  }

  function upgradeToPro() {
    const purchase = {billingProvider: 'app_store', receipt: `dev:active:${randomUUID()}`};
    return runConnected(async () => device.store.saveProStatus(await device.account.api.verifyPurchase(purchase)));
  }

  function setClockOffset(offsetMs) {
    clock.getCurrentTime = () => Date.now() + offsetMs;
  }

  device.platform.connectivity.setOnline(hasLiveUpdates);
  await runConnected(() => device.sessionManager.signIn(idToken));
  return Object.assign(device, {idToken, network, clock, runConnected, syncRecords, upgradeToPro, setClockOffset});
}

/**
 * Signs devices in to one new account and passes them to `callback`. Without `hasLiveUpdates`, a device is
 * disconnected except during `runConnected`, so the caller decides the order of all syncs.
 *
 * @param {{apiUrl: string, deviceCount: number, hasLiveUpdates?: boolean}} options
 */
export async function runWithDevices({deviceCount, ...options}, callback) {
  const idToken = createDevIdToken(`${randomUUID()}@example.com`);
  const devices = [];
  try {
    while (devices.length < deviceCount) {
      devices.push(await startDevice({...options, idToken}));
    }
    await callback(devices);
  } finally {
    await Promise.all(devices.map(device => device.sessionManager.dispose()));
  }
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.syncRecords();
  }
}
