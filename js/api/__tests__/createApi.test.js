import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {advanceTime, startTestDevice} from '../../../dev/testing/startTestDevice';

let device;
let api;

beforeEach(async () => {
  device = await startTestDevice();
  ({api} = device.account);
});

function countRefreshes() {
  return device.fakeApi.listRequests('POST /auth/refresh').length;
}

test('an error response rejects with its status and code', async () => {
  const verification = api.verifyPurchase({billingProvider: 'app_store', receipt: 'unsigned'});

  await expect(verification).rejects.toMatchObject({status: 400, code: 'invalid_receipt'});
});

test('a proxy’s error page rejects with internal_error', async () => {
  device.fakeApi.interceptNextRequest('POST /account/exports', () => ({status: 502, data: '<html>Bad Gateway</html>'}));

  await expect(api.createExport()).rejects.toMatchObject({status: 502, code: 'internal_error'});
});

test('an unreachable server rejects with network_error', async () => {
  device.fakeApi.setReachable(false);

  await expect(api.createExport()).rejects.toMatchObject({status: undefined, code: 'network_error'});
});

test('a server that never responds rejects with timeout', async () => {
  device.delayNextResponse('POST /account/exports');

  const [result] = await Promise.allSettled([api.createExport(), advanceTime(15000)]);

  expect(result.reason.code).toBe('timeout');
});

describe('with an expired session token', () => {
  beforeEach(() => device.fakeApi.expireSessionTokens());

  test('three concurrent requests share one refresh', async () => {
    await Promise.all([api.createExport(), api.createExport(), api.createExport()]);

    expect(countRefreshes()).toBe(1);
  });

  test('the request succeeds when the keychain refuses the refreshed token', async () => {
    expectLoggedError('save tokens');
    jest.spyOn(device.platform.tokenStorage, 'saveTokens').mockRejectedValueOnce(new Error('injected failure'));

    await expect(api.createExport()).resolves.toHaveProperty('url');
  });

  test('a 401 that arrives after the refresh reuses its token', async () => {
    const deliverResponse = device.delayNextResponse('POST /account/exports');
    const slowRequest = api.createExport();
    await api.createExport();

    await Promise.all([deliverResponse(), slowRequest]);

    expect(countRefreshes()).toBe(1);
  });

  test('the refreshed token is used after a restart', async () => {
    await api.createExport();

    await device.restartApp();
    await device.account.api.createExport();

    expect(countRefreshes()).toBe(1);
  });

  test.each([
    ['is lost', () => device.loseNextResponse('POST /auth/refresh')],
    ['times out', () => device.delayNextResponse('POST /auth/refresh')],
    ['is a 503', () => device.fakeApi.failNextRequest('POST /auth/refresh', 503, 'service_unavailable')],
  ])('the session continues when the refresh response %s', async (_, injectFault) => {
    injectFault();

    const [result] = await Promise.allSettled([api.createExport(), advanceTime(15000)]);

    expect(result.status).toBe('rejected');
    expect(await device.account.syncEngine.requestSync()).toBe(true);
  });
});

test('a second 401 from another route than refresh does not sign out', async () => {
  device.fakeApi.failNextRequest('POST /account/exports', 401, 'unauthenticated');
  device.fakeApi.failNextRequest('POST /account/exports', 401, 'unauthenticated');

  await expect(api.createExport()).rejects.toMatchObject({status: 401});
  await advanceTime();

  expect(device.sessionManager.getSession().status).toBe('signedIn');
});
