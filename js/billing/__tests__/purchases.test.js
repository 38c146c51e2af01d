import {createFakeBilling} from '../../../dev/billing.fake';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {advanceTime, startTestDevice} from '../../../dev/testing/startTestDevice';
import {buyPro, loadProduct, recoverPurchase, restorePro} from '../purchases';

const VERIFY_ROUTE = 'POST /billing/verify';

let device;
let billing;
let services;

beforeEach(async () => {
  device = await startTestDevice();
  billing = createFakeBilling();
  services = {billing, api: device.account.api, store: device.store, logger: device.platform.logger};
});

describe('loadProduct', () => {
  test('returns the localized price', async () => {
    expect(await loadProduct(services)).toEqual({displayPrice: '£4.99'});
  });

  test.each([
    ['network_error', 'offline', []],
    ['unavailable', 'unavailable', ['load product']],
    ['failed', 'unavailable', ['load product']],
  ])('reports the error %s as %s', async (errorCode, expectedFailure, loggedOperations) => {
    loggedOperations.forEach(expectLoggedError);
    billing.setResponse('getProduct', errorCode);

    expect(await loadProduct(services)).toEqual({failure: expectedFailure});
  });

  test('fails after 15 s without a response', async () => {
    billing.setResponse('getProduct', 'no_response');

    const result = loadProduct(services);
    await advanceTime(15_000);

    expect(await result).toEqual({failure: 'unavailable'});
  });
});

describe('buyPro', () => {
  test('caches the Pro status that the server returns', async () => {
    expect(await buyPro(services)).toBe('activated');
    expect(device.store.getUser().isPro).toBe(true);
  });

  test('links the purchase to the account id', async () => {
    const purchase = jest.spyOn(billing, 'purchase');

    await buyPro(services);

    expect(purchase).toHaveBeenCalledWith(device.store.getUser().accountId);
  });

  test('finishes a verified purchase', async () => {
    await buyPro(services);

    expect(await billing.getStatus()).toMatchObject({isFinished: true});
  });

  test.each([
    ['canceled', 'canceled', []],
    ['pending', 'pending', []],
    ['failed', 'failed', ['buy or restore']],
    ['timeout', 'timeout', []],
    ['network_error', 'offline', []],
    ['unavailable', 'unavailable', ['buy or restore']],
  ])('stays on the free plan when the billing response is %s', async (response, expectedOutcome, loggedOperations) => {
    loggedOperations.forEach(expectLoggedError);
    billing.setResponse('purchase', response);

    expect(await buyPro(services)).toBe(expectedOutcome);
    expect(device.store.getUser().isPro).toBe(false);
  });

  test('times out after 5 minutes without a response', async () => {
    billing.setResponse('purchase', 'no_response');

    const outcome = buyPro(services);
    await advanceTime(300_000);

    expect(await outcome).toBe('timeout');
  });

  test.each([
    [400, 'invalid_receipt', 'invalidReceipt'],
    [409, 'purchase_owned_by_another_account', 'ownedByAnotherAccount'],
    [503, 'service_unavailable', 'unverified'],
  ])('leaves the purchase unfinished when the server responds %i %s', async (status, errorCode, expectedOutcome) => {
    expectLoggedError('verify purchase');
    device.fakeApi.failNextRequest(VERIFY_ROUTE, status, errorCode);

    expect(await buyPro(services)).toBe(expectedOutcome);
    expect(await billing.getStatus()).toMatchObject({isFinished: false});
  });

  test('keeps Pro after a restart without a network', async () => {
    await buyPro(services);
    await device.setOnline(false);

    await device.restartApp();

    expect(device.store.getUser().isPro).toBe(true);
  });
});

describe('restorePro', () => {
  test('activates a subscription bought on another device', async () => {
    billing.approvePurchase();

    expect(await restorePro(services)).toBe('activated');
    expect(device.store.getUser().isPro).toBe(true);
  });

  test('reports a store account without a purchase', async () => {
    expect(await restorePro(services)).toBe('notSubscribed');
  });

  test('does not activate an expired subscription', async () => {
    billing.approvePurchase();
    billing.expirePurchase();

    expect(await restorePro(services)).toBe('notSubscribed');
    expect(device.store.getUser().isPro).toBe(false);
  });

  test('reports a network error', async () => {
    billing.setResponse('restore', 'network_error');

    expect(await restorePro(services)).toBe('offline');
  });
});

describe('recoverPurchase', () => {
  test('activates a purchase whose verification response was lost', async () => {
    device.loseNextResponse(VERIFY_ROUTE);
    await buyPro(services);

    expect(await recoverPurchase(services)).toBe('activated');
    expect(await billing.getStatus()).toMatchObject({isFinished: true});
  });

  test('verifies a finished purchase for an account without Pro', async () => {
    billing.approvePurchase();
    await billing.finishPurchase();

    await recoverPurchase(services);

    expect(device.store.getUser().isPro).toBe(true);
  });

  test('does not verify an active purchase again', async () => {
    await buyPro(services);

    await recoverPurchase(services);

    expect(device.fakeApi.listRequests(VERIFY_ROUTE)).toHaveLength(1);
  });

  test('keeps Pro that was bought through another store account', async () => {
    device.fakeApi.setPro(true);
    await device.account.syncEngine.requestSync();

    await recoverPurchase(services);

    expect(device.store.getUser().isPro).toBe(true);
  });
});
