import {screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';

function createLashSets(setCount) {
  return Array.from({length: setCount}, () => ({date: '2026-12-01'}));
}

async function openMerge(sourceFields, targetFields) {
  await renderApp({
    clients: [
      {name: 'Mara V', ...sourceFields},
      {name: 'Mara Vint', ...targetFields},
    ],
  });
  await pressButton(/^Mara V,/);
  await pressButton('More');
  await pressButton('Merge into…');
  await pressButton(/^Mara Vint/);
}

test('a merge ends on the client that stays, with the history of both', async () => {
  await openMerge({lashSets: createLashSets(2)}, {lashSets: createLashSets(1)});

  await pressButton('Merge clients');

  expect(await screen.findByText(/^3 sets/)).toBeVisible();
});

test('a merge past the free set limit opens the Paywall', async () => {
  await openMerge({lashSets: createLashSets(2)}, {lashSets: createLashSets(9)});

  await pressButton('Get Pro to merge');

  expect(await screen.findByRole('button', {name: /Restore/})).toBeVisible();
});

test('texts that do not fit together block the merge', async () => {
  await openMerge({notes: 'a'.repeat(1500)}, {notes: 'b'.repeat(1500)});

  expect(await screen.findByRole('button', {name: 'Merge clients'})).toBeDisabled();
});
