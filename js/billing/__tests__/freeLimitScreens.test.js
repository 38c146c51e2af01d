import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {BUY_LABEL, createClients} from './billingFixtures';

const SET_LIMIT_MESSAGE = /free limit of 10 sets/;

async function openClientWithSets(setCount) {
  const lashSets = Array.from({length: setCount}, () => ({
    date: '2026-09-14',
    type: 'classic',
    styleName: 'Wispy cat',
  }));
  const app = await renderApp({clients: [{name: 'Mara Vint', lashSets}]});
  await pressButton(/Mara Vint/);
  return app;
}

describe('the limit check', () => {
  test('opens the form for the fifth client', async () => {
    await renderApp({clients: createClients(4)});

    await pressButton('New client');

    expect(await screen.findByRole('button', {name: 'Save client'})).toBeOnTheScreen();
  });

  test('passes the name from the "No match" shortcut through the Paywall', async () => {
    await renderApp({clients: createClients(5)});
    fireEvent.changeText(screen.getByLabelText('Search clients'), 'Mara Vint');
    await pressButton('Add “Mara Vint”');

    await pressButton(BUY_LABEL);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mara Vint');
  });

  test('passes the repeated set through the Paywall', async () => {
    await openClientWithSets(10);
    await pressButton('Repeat last set');
    await screen.findByText(SET_LIMIT_MESSAGE);

    await pressButton(BUY_LABEL);

    expect(await screen.findByDisplayValue('Wispy cat')).toBeOnTheScreen();
  });

  test('keeps the input of a form that meets the limit on Save', async () => {
    const {fakeApi, platform} = await renderApp({clients: createClients(4)});
    await pressButton('New client');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Mara Vint');
    fakeApi.putRecord('client', {name: 'Added on another device'});
    await act(async () => platform.appState.setState('active'));
    await screen.findByText('5 of 5 clients', {includeHiddenElements: true});

    await pressButton('Save client');
    await pressButton(BUY_LABEL);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mara Vint');
  });
});

describe('the limit hint', () => {
  test.each([
    [4, '4 of 5 clients'],
    [7, '7 clients, free limit 5'],
  ])('shows the usage with %i clients', async (clientCount, expectedText) => {
    await renderApp({clients: createClients(clientCount)});

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    {clientCount: 3, isPro: false},
    {clientCount: 5, isPro: true},
  ])('is absent with $clientCount clients when isPro is $isPro', async ({clientCount, isPro}) => {
    await renderApp({isPro, clients: createClients(clientCount)});

    expect(screen.queryByText('Get Pro')).not.toBeOnTheScreen();
  });

  test('shows the usage of a client with 8 sets', async () => {
    await openClientWithSets(8);

    expect(await screen.findByText('8 of 10 sets')).toBeOnTheScreen();
  });
});
