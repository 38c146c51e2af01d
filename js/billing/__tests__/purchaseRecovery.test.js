import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {advanceTime, startTestDevice} from '../../../dev/testing/startTestDevice';
import {buyPro} from '../purchases';

let device;

beforeEach(async () => {
  device = await startTestDevice();
});

function getOutcome() {
  return device.account.purchaseRecovery.paymentStore.getState().outcome;
}

async function buy() {
  const {api, store, purchaseRecovery} = device.account;
  purchaseRecovery.reportOutcome(await buyPro({...device.platform, api, store}));
}

test('a purchase that the server could not verify is retried with no event', async () => {
  expectLoggedError('verify purchase');
  device.fakeApi.failNextRequest('POST /billing/verify', 503, 'service_unavailable');
  await buy();
  device.fakeApi.failNextRequest('POST /billing/verify', 503, 'service_unavailable');

  await advanceTime(10_000);

  expect(device.store.getUser().isPro).toBe(true);
  expect(getOutcome()).toBeNull();
});

test('a pending payment ends when the app store drops it without an event', async () => {
  device.platform.billing.setResponse('purchase', 'pending');
  await buy();
  jest.spyOn(device.platform.billing, 'getStatus').mockResolvedValue({state: 'none'});

  await advanceTime(5000);

  expect(getOutcome()).toBe('notApproved');
});

test('an unreadable app store status reports no payment', async () => {
  expectLoggedError('read purchase status');
  jest.spyOn(device.platform.billing, 'getStatus').mockRejectedValue(new Error('no store account'));

  await device.account.purchaseRecovery.requestCheck();

  expect(getOutcome()).toBeNull();
});
