import {advanceTime, startTestDevice} from '../../../dev/testing/startTestDevice';

let device;

beforeEach(async () => {
  device = await startTestDevice();
});

test('another device’s change is pulled without a local trigger', async () => {
  device.fakeApi.putRecord('client', {name: 'Mara Vint'});

  await advanceTime();

  expect(device.store.getClients()).toMatchObject([{name: 'Mara Vint'}]);
});

test('a dropped socket reconnects and pulls what it missed', async () => {
  device.fakeApi.closeSockets(1006);
  device.fakeApi.putRecord('client', {name: 'Mara Vint'});

  await advanceTime(1000);

  expect(device.store.getClients()).toMatchObject([{name: 'Mara Vint'}]);
});

test('reconnects back off while the server is unreachable', async () => {
  const createWebSocket = jest.spyOn(device.platform, 'createWebSocket');
  device.fakeApi.setReachable(false);

  // Four delays sum to 7.5–15 s, and five to at least 15.5 s.
  await advanceTime(15000);

  expect(createWebSocket).toHaveBeenCalledTimes(4);
});

test('close code 4401 refreshes the token and reconnects at once', async () => {
  device.fakeApi.expireSessionTokens();

  device.fakeApi.closeSockets(4401);
  await advanceTime();

  expect(device.fakeApi.listRequests('POST /auth/refresh')).toHaveLength(1);
  expect(device.fakeApi.getOpenSocketCount()).toBe(1);
});

test('close code 4401 signs out when the refresh is refused too', async () => {
  device.fakeApi.expireRefreshTokens();

  device.fakeApi.closeSockets(4401);
  await advanceTime();

  expect(device.sessionManager.getSession().status).toBe('signedOut');
});

test.each([
  [['background'], 0],
  [['background', 'active'], 1],
  [['inactive', 'active'], 1],
])('the app states %j leave %i sockets open', async (appStates, expectedCount) => {
  appStates.forEach(appState => device.platform.appState.setState(appState));

  await advanceTime(60000);

  expect(device.fakeApi.getOpenSocketCount()).toBe(expectedCount);
});

test('sign-out closes the socket for good', async () => {
  await device.sessionManager.signOut();

  await advanceTime(60000);

  expect(device.fakeApi.getOpenSocketCount()).toBe(0);
});
