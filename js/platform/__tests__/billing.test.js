import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {billing} from '../billing';

jest.mock('expo', () => {
  const nativeBilling = {addListener: jest.fn(), finishPurchase: jest.fn(), purchase: jest.fn()};
  return {requireNativeModule: () => nativeBilling};
});

const nativeBilling = requireNativeModule('NativeBilling');

afterEach(() => jest.restoreAllMocks());

test('purchase buys the monthly subscription for the account', async () => {
  nativeBilling.purchase.mockResolvedValue({state: 'pending'});

  expect(await billing.purchase('account-1')).toEqual({state: 'pending'});
  expect(nativeBilling.purchase).toHaveBeenCalledWith('lashfolio_pro_monthly', 'account-1');
});

test.each(['canceled', 'network_error'])('purchase rejects with the native code %s', async code => {
  nativeBilling.purchase.mockRejectedValue(Object.assign(new Error('purchase failed'), {code}));

  await expect(billing.purchase('account-1')).rejects.toMatchObject({code});
});

test.each([
  {os: 'ios', expectedCallCount: 1},
  {os: 'android', expectedCallCount: 0},
])('finishPurchase makes $expectedCallCount native calls on $os', async ({os, expectedCallCount}) => {
  jest.replaceProperty(Platform, 'OS', os);
  nativeBilling.finishPurchase.mockClear();

  await billing.finishPurchase();

  expect(nativeBilling.finishPurchase).toHaveBeenCalledTimes(expectedCallCount);
});

test('the function that subscribe returns removes the native listener', () => {
  const remove = jest.fn();
  nativeBilling.addListener.mockReturnValue({remove});
  const unsubscribe = billing.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
