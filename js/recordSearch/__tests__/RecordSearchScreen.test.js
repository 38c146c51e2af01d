import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

const BOTTLE = {glue: 'Onyx 7', glueBatch: 'L2611'};
const CLIENTS = [
  {
    name: 'Tess Moreau',
    lashSets: [{date: '2025-01-08', styleName: 'Soft doll', reactionDetails: 'Sore lids', ...BOTTLE}],
  },
  {name: 'Zoë Laurent', isArchived: true, lashSets: [{date: '2025-01-07', ...BOTTLE}]},
  {name: 'Priya Nair', patchTests: [{date: '2025-01-05', result: 'passed', productName: 'Onyx 7'}]},
];

async function openSearch(query) {
  const app = await renderApp({clients: CLIENTS});
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await pressButton(/^Search sets and notes/);
  return app;
}

test('shows each match with its client, marks, text and date', async () => {
  await openSearch('onyx');
  expect(await screen.findByText('2 sets · 1 patch test · 3 clients')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /Onyx/}).map(row => row.props.accessibilityLabel)).toEqual([
    'Tess Moreau, Reacted, Onyx 7 · batch L2611, 8 Jan 2025',
    'Zoë Laurent, Archived, Onyx 7 · batch L2611, 7 Jan 2025',
    'Priya Nair, Patch test: Onyx 7, 5 Jan 2025',
  ]);
});

test('a match opens its set', async () => {
  await openSearch('L2611');
  await pressButton(/^Tess Moreau, Reacted/);
  expect(await screen.findByRole('heading', {name: 'Soft doll'})).toBeOnTheScreen();
});

test("is offered under the list's results too", async () => {
  await openSearch('tess');
  expect(await screen.findByRole('heading', {name: 'Nothing found'})).toBeOnTheScreen();
});

test('follows a change from another device', async () => {
  const {fakeApi} = await openSearch('L2611');
  await screen.findByText('2 sets · 2 clients');
  await act(async () => fakeApi.deleteRecord('lashSet', fakeApi.listRecords('lashSet')[0].id));
  expect(await screen.findByText('1 set · 1 client')).toBeOnTheScreen();
});

test("the results are still there after another client's set is edited", async () => {
  await renderApp({clients: CLIENTS});
  for (const name of [
    /^Tess Moreau/,
    /Last set/,
    /L2611/,
    /^Zoë Laurent, Archived/,
    'Edit set',
    'Save set',
    'Back',
    'Back',
  ]) {
    await pressButton(name);
  }
  expect(await screen.findByText('2 sets · 2 clients')).toBeOnTheScreen();
});
