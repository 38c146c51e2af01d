import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../../dev/billing.fake';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {BUY_LABEL, createClients} from './billingFixtures';

const CLIENT_LIMIT_MESSAGE = /free limit of 5 clients/;
const ACTIVATED_MESSAGE = /Lashfolio Pro is on/;
const VERIFY_ROUTE = 'POST /billing/verify';

async function openPaywall(billing = createFakeBilling()) {
  const app = await renderApp({clients: createClients(5), platform: {billing}});
  await pressButton('New client');
  return {...app, billing};
}

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

async function simulateReconnect({connectivity}) {
  await act(async () => connectivity.setOnline(false));
  await act(async () => connectivity.setOnline(true));
}

describe('the Paywall', () => {
  test('states the limit and the price', async () => {
    await openPaywall();

    expect(await screen.findByText(CLIENT_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByRole('button', {name: BUY_LABEL})).toBeEnabled();
  });

  test('loads an unavailable product again on request', async () => {
    expectLoggedError('load product');
    const billing = createFakeBilling();
    billing.setResponse('getProduct', 'unavailable');
    await openPaywall(billing);
    await screen.findByText('Pro isn’t available right now');

    billing.setResponse('getProduct', 'success');
    await pressButton('Retry');

    expect(await screen.findByRole('button', {name: BUY_LABEL})).toBeEnabled();
  });

  test('loads the product again on reconnect', async () => {
    const billing = createFakeBilling();
    billing.setResponse('getProduct', 'network_error');
    const {platform} = await openPaywall(billing);
    await screen.findByText('You’re offline');

    billing.setResponse('getProduct', 'success');
    await simulateReconnect(platform);

    expect(await screen.findByRole('button', {name: BUY_LABEL})).toBeEnabled();
  });

  test('removes the offline notice of a failed purchase on reconnect', async () => {
    const {billing, platform} = await openPaywall();
    billing.setResponse('purchase', 'network_error');
    await pressButton(BUY_LABEL);
    await screen.findByText('You’re offline');

    await simulateReconnect(platform);

    expect(screen.queryByText('You’re offline')).not.toBeOnTheScreen();
  });

  test.each([
    ['canceled', 'You haven’t been charged.', []],
    ['failed', 'That didn’t go through', ['buy or restore']],
    ['timeout', 'The store took too long to answer', []],
  ])('explains a %s purchase and allows another attempt', async (response, expectedText, loggedOperations) => {
    loggedOperations.forEach(expectLoggedError);
    const {billing} = await openPaywall();
    billing.setResponse('purchase', response);

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: BUY_LABEL})).toBeEnabled();
  });

  test('starts one purchase for a double tap', async () => {
    const billing = createFakeBilling();
    const purchase = jest.spyOn(billing, 'purchase');
    await openPaywall(billing);
    const buyButton = await screen.findByRole('button', {name: BUY_LABEL});

    await act(async () => {
      fireEvent.press(buyButton);
      fireEvent.press(buyButton);
    });

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('continues to the form when a pending payment is approved', async () => {
    const {billing} = await openPaywall();
    billing.setResponse('purchase', 'pending');
    await pressButton(BUY_LABEL);
    await screen.findByRole('button', {name: 'Waiting for approval', disabled: true});

    await act(async () => billing.approvePurchase());

    expect(await screen.findByRole('button', {name: 'Save client'})).toBeOnTheScreen();
  });

  test('offers Buy again when a pending payment is declined', async () => {
    const {billing} = await openPaywall();
    billing.setResponse('purchase', 'pending');
    await pressButton(BUY_LABEL);

    await act(async () => billing.emitStatus({state: 'none'}));

    expect(await screen.findByText('Your payment hasn’t been approved')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: BUY_LABEL})).toBeEnabled();
  });

  test('still waits for approval when it is opened again', async () => {
    const {billing} = await openPaywall();
    billing.setResponse('purchase', 'pending');
    await pressButton(BUY_LABEL);
    await pressButton('Close');

    await pressButton('New client');

    expect(await screen.findByText('Your payment needs approval')).toBeOnTheScreen();
  });

  test('explains a purchase that belongs to another account', async () => {
    expectLoggedError('verify purchase');
    const {fakeApi} = await openPaywall();
    fakeApi.failNextRequest(VERIFY_ROUTE, 409, 'purchase_owned_by_another_account');

    await pressButton(BUY_LABEL);

    expect(await screen.findByText('Pro is on another account')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('links to the terms', async () => {
    const {platform} = await openPaywall();

    fireEvent.press(await screen.findByRole('link', {name: 'Terms'}));

    expect(platform.linking.openUrl).toHaveBeenCalledWith('https://api.example.com/terms');
  });
});

describe('a paid but unverified purchase', () => {
  async function buyWithoutVerification() {
    expectLoggedError('verify purchase');
    const app = await openPaywall();
    app.fakeApi.failNextRequest(VERIFY_ROUTE, 503, 'service_unavailable');
    await pressButton(BUY_LABEL);
    await screen.findByText('You’ve paid, but Pro isn’t on yet');
    return app;
  }

  test('is verified on request with the same receipt', async () => {
    const {fakeApi} = await buyWithoutVerification();

    await pressButton('Turn on Pro');
    await screen.findByText(ACTIVATED_MESSAGE);

    const [firstRequest, secondRequest] = fakeApi.listRequests(VERIFY_ROUTE);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('is not offered for sale when the Paywall is opened again', async () => {
    await buyWithoutVerification();
    await pressButton('Close');

    await pressButton('New client');

    expect(await screen.findByRole('button', {name: 'Turn on Pro'})).toBeOnTheScreen();
  });

  test('is shown in Settings after the Paywall is closed', async () => {
    await buyWithoutVerification();
    await pressButton('Close');

    await pressButton('Settings');

    expect(await screen.findByText('You’ve paid, but Pro isn’t on yet')).toBeOnTheScreen();
  });

  test('is verified at the next launch', async () => {
    const {restartApp} = await buyWithoutVerification();

    await restartApp();
    await pressButton('Settings');

    expect(await screen.findByText('5 clients, no limits')).toBeOnTheScreen();
  });

  test('is verified on reconnect', async () => {
    const {platform} = await buyWithoutVerification();

    await simulateReconnect(platform);

    expect(await screen.findByText(ACTIVATED_MESSAGE)).toBeOnTheScreen();
  });

  test('is verified when the app returns to the foreground', async () => {
    const {platform} = await buyWithoutVerification();

    await act(async () => platform.appState.setState('active'));

    expect(await screen.findByText(ACTIVATED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the plan card', () => {
  test('shows the clients used on the free plan', async () => {
    await openSettings({clients: createClients(3)});

    expect(await screen.findByText('3 of 5 clients')).toBeOnTheScreen();
  });

  test('opens the Paywall without naming a limit', async () => {
    await openSettings();

    await pressButton('Get Pro');

    expect(await screen.findByText(/Room for every\sclient and set/)).toBeOnTheScreen();
    expect(screen.queryByText(/the free limit/)).not.toBeOnTheScreen();
  });

  test('shows Pro after a restore', async () => {
    const {platform} = await openSettings({clients: createClients(3)});
    await platform.billing.purchase();

    await pressButton('Restore purchase');

    expect(await screen.findByText('3 clients, no limits')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openSettings();

    await pressButton('Restore purchase');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('says when the subscription page cannot open', async () => {
    expectLoggedError('manage subscription');
    const {platform} = await openSettings();
    platform.billing.setResponse('manage', 'failed');

    await pressButton('Manage subscription');

    expect(await screen.findByText(/Couldn’t open your subscriptions/)).toBeOnTheScreen();
  });
});
