import {createRandom} from '../dev/testing/createRandom';
import {runWithDevices, syncInOrder} from './devices';
import {checkInvariants} from './invariants';
import {createModel} from './model';
import {createNetworkFaults} from './networkFaults';
import {correctInvalidRecords, performRandomAction} from './userActions';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const HOUR_MS = 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, -HOUR_MS, HOUR_MS, -72 * HOUR_MS, 80000 * HOUR_MS];
// A round can reveal a rejection, the next sends its correction and the photos behind it, and the last spreads them.
const RECOVERY_ROUND_COUNT = 4;

/** Syncs on a faulty network. While a response is in flight, the user may act or another device may sync. */
async function syncWithFaults(simulation, device) {
  const {random, photoRandom, networkFaults, devices} = simulation;
  device.network.interceptor = async (request, sendHttpRequest) => {
    if (request.url !== '/sync') {
      return networkFaults.sendWithFaults(photoRandom, request, sendHttpRequest);
    }
    const response = await networkFaults.sendWithFaults(random, request, sendHttpRequest);
    if (random.getBoolean(0.2)) {
      await performRandomAction(simulation, device);
    } else if (random.getBoolean(0.05)) {
      await random.pickItem(devices.filter(otherDevice => otherDevice !== device)).syncRecords();
    }
    return response;
  };
  await device.runConnected(async () => {
    await device.account.syncEngine.requestSync();
    await device.account.photoUploader.requestUploads();
  });
  device.network.interceptor = null;
}

/** Stops all storage writes partway through an action or a sync, as killing the app would, and launches again. */
async function killAndRestart(simulation, device) {
  let remainingWriteCount = simulation.random.getInteger(0, 6);
  device.storage.interceptCalls(({method}) => {
    if (method !== 'getMany' && remainingWriteCount-- <= 0) {
      throw new Error('injected fault: the app was killed');
    }
  });
  await simulation.random.pickItem([performRandomAction, syncWithFaults, syncWithFaults])(simulation, device);
  await device.sessionManager.dispose();
  device.storage.interceptCalls(null);
  await device.restartApp();
}

function skewClock({random}, device) {
  device.setClockOffset(random.pickItem(CLOCK_OFFSETS_MS));
}

function deliverLateRequests({networkFaults}) {
  return networkFaults.deliverLateRequests();
}

const STEPS = [
  {weight: 24, run: performRandomAction},
  {weight: 10, run: syncWithFaults},
  {weight: 3, run: killAndRestart},
  {weight: 2, run: skewClock},
  {weight: 1, run: deliverLateRequests},
].flatMap(step => Array(step.weight).fill(step));

/** With the faults gone, each user follows the recovery actions that the app offers, except for buying Pro. */
async function recoverDevices(simulation) {
  await deliverLateRequests(simulation);
  for (let roundIndex = 0; roundIndex < RECOVERY_ROUND_COUNT; roundIndex++) {
    for (const device of simulation.devices) {
      await correctInvalidRecords(simulation, device);
      const failedUploads = device.store.getPendingUploads().filter(upload => upload.uploadState === 'failed');
      await Promise.all(failedUploads.map(upload => device.account.photoUploader.retryUpload(upload.photoId)));
    }
    await syncInOrder(...simulation.devices);
  }
}

/** Runs one random history on a new account, and rejects when an invariant does not hold afterwards. */
export function simulateSeed(apiUrl, seed) {
  return runWithDevices({apiUrl, deviceCount: DEVICE_COUNT}, async devices => {
    const random = createRandom(seed);
    // Photo transfers run beside a cycle. Their own generator keeps their timing from changing the other choices.
    const photoRandom = createRandom(random.getInteger(0, 1e9));
    const simulation = {
      devices,
      random,
      photoRandom,
      model: createModel(),
      networkFaults: createNetworkFaults(),
      valueCount: 0,
    };
    const upgradeStepIndex = random.getBoolean(0.3) ? random.getInteger(0, STEP_COUNT - 1) : null;

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const device = random.pickItem(devices);
      await (stepIndex === upgradeStepIndex ? device.upgradeToPro() : random.pickItem(STEPS).run(simulation, device));
    }
    await recoverDevices(simulation);
    await checkInvariants(simulation);
  });
}
