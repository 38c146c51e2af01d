import {createFakeApi} from '../fakes/api.fake';
import {createTestDevice} from './createTestDevice';

export const TEST_ID_TOKEN = 'dev:technician:technician@example.com';
const TEST_START_TIME = '2027-01-10T10:00:00.000Z';

const startedDevices = [];

afterEach(async () => {
  await Promise.all(startedDevices.splice(0).map(device => device.sessionManager.dispose()));
  jest.useRealTimers();
});

/** Runs the timers that are due within `durationMs`, and the promises that they start. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Signs a test device in to its own fake API, under fake timers, and completes the first sync. */
export async function startTestDevice() {
  jest.useFakeTimers({now: new Date(TEST_START_TIME)});
  const fakeApi = createFakeApi();
  const device = createTestDevice({...fakeApi, apiUrl: 'http://localhost'});
  startedDevices.push(device);
  await device.sessionManager.signIn(TEST_ID_TOKEN);
  await advanceTime();

  async function setOnline(isOnline) {
    fakeApi.setReachable(isOnline);
    device.platform.connectivity.setOnline(isOnline);
    await advanceTime();
  }

  /** The server handles the next request to `route` at once. Its response arrives when the returned function runs. */
  function delayNextResponse(route) {
    let deliverResponse;
    fakeApi.interceptNextRequest(route, respond => {
      const response = respond();
      return new Promise(resolve => {
        deliverResponse = () => resolve(response);
      });
    });
    return () => {
      deliverResponse();
      return advanceTime();
    };
  }

  /** The server handles the next request to `route`, and the device gets a network error. */
  function loseNextResponse(route) {
    fakeApi.interceptNextRequest(route, respond => {
      respond();
      throw new Error(`${route}: response lost`);
    });
  }

  return Object.assign(device, {fakeApi, setOnline, delayNextResponse, loseNextResponse});
}

export async function startOfflineTestDevice() {
  const device = await startTestDevice();
  await device.setOnline(false);
  return device;
}

/** Saves a classic set of 3 January 2027, unless `fields` say otherwise. */
export function saveTestSet(device, clientId, {fields, photoCount = 0} = {}) {
  return device.store.saveLashSet({
    lashSetId: null,
    clientId,
    fields: {date: '2027-01-03', type: 'classic', ...fields},
    addedPhotos: Array.from({length: photoCount}, () => device.createPhotoFile()),
  });
}
