import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';

const LASH_SET = {date: '2026-12-01', glue: 'Onyx 7', glueBatch: 'L2611'};

async function openReactionForm() {
  await renderApp({
    clients: [
      {name: 'Mara Vint', lashSets: [LASH_SET]},
      {name: 'Hana Sato', lashSets: [LASH_SET]},
    ],
  });
  await pressButton(/^Mara Vint/);
  await pressButton(/^Last set/);
  await pressButton('More');
  await pressButton('Record a reaction');
}

async function saveReaction() {
  fireEvent.changeText(await screen.findByLabelText('What happened?'), 'Swollen lids');
  await pressButton('Save reaction');
}

test('an empty reaction gets an inline error', async () => {
  await openReactionForm();

  await pressButton('Save reaction');

  expect(await screen.findByText('Say what happened')).toBeVisible();
});

test('a reaction offers to flag the client with the glue', async () => {
  await openReactionForm();

  await saveReaction();

  expect(
    await screen.findByText('You’ll see a red warning about Onyx 7 whenever you open Mara Vint.'),
  ).toBeOnTheScreen();
});

test('a reaction continues to the clients who had that batch', async () => {
  await openReactionForm();
  await saveReaction();

  await pressButton('Not now');

  expect(await screen.findByRole('button', {name: /^Hana Sato/})).toBeVisible();
});
