/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';

const PENDING_TEST = {date: '2025-09-14', result: 'pending', productName: 'Ultra Bond'};

async function openPendingTest(clientFields) {
  const app = await renderApp({clients: [{name: 'Mara Vint', patchTests: [PENDING_TEST], ...clientFields}]});
  await pressButton(/^Mara Vint/);
  await pressButton(/^Patch test pending/);
  await pressButton(/^Pending/);
  return app;
}

async function saveResult(name) {
  await act(async () => fireEvent.press(screen.getByRole('radio', {name})));
  await pressButton('Save patch test');
}

test('an edited result shows in the history', async () => {
  await openPendingTest();

  await saveResult('Passed');

  expect(await screen.findByRole('button', {name: /^Passed/})).toBeVisible();
});

test('a deleted test leaves the history', async () => {
  await openPendingTest();
  await pressButton('Delete patch test');

  await pressButton('Delete test');

  expect(await screen.findByText('No patch tests yet')).toBeVisible();
});

test('declining the offer saves the reaction without the allergy flag', async () => {
  await openPendingTest();
  await saveResult('Reacted');

  await pressButton('Not now');

  expect(await screen.findByRole('button', {name: /^Reacted/})).toBeVisible();
  expect(screen.queryByLabelText(/^Allergy/)).toBeNull();
});

test('a reaction extends the warning of a flagged client', async () => {
  await openPendingTest({hasAllergy: true, allergyDetails: 'Latex'});
  await saveResult('Reacted');

  await pressButton('Add to warning');

  expect(await screen.findByLabelText('Allergy: Latex\nReacted to Ultra Bond')).toBeVisible();
});

test('correcting a reaction offers to edit the warning', async () => {
  await openPendingTest();
  await saveResult('Reacted');
  await pressButton('Turn on warning');
  await pressButton(/^Reacted/);

  await saveResult('Passed');
  await pressButton('Edit warning');

  expect(await screen.findByDisplayValue('Reacted to Ultra Bond')).toBeVisible();
});

test.each(['America/Los_Angeles', 'Asia/Kolkata'])(
  'a picked date is unmoved after three saves in %s',
  async timeZone => {
    global.setTimeZone(timeZone);
    const {fakeApi} = await openPendingTest();
    await pressButton('Date: 14 Sep 2025');
    await pressButton('2025-09-05');
    await pressButton('Done');

    for (let saveCount = 0; saveCount < 3; saveCount++) {
      await pressButton('Save patch test');
      await pressButton(/^Pending/);
    }

    expect(await screen.findByRole('button', {name: 'Date: 5 Sep 2025'})).toBeVisible();
    await waitFor(() => expect(fakeApi.listRecords('patchTest')).toMatchObject([{date: '2025-09-05'}]));
  },
);

test('a test moves to another client', async () => {
  await renderApp({clients: [{name: 'Mara Vint', patchTests: [PENDING_TEST]}, {name: 'Hana Sato'}]});
  await pressButton(/^Mara Vint/);
  await pressButton(/^Patch test pending/);
  await pressButton(/^Pending/);

  await pressButton('Move to another client');
  await pressButton(/^Hana Sato/);

  expect(await screen.findByText('No patch tests yet')).toBeVisible();
});
