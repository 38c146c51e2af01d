import {act, fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl, ScrollView} from 'react-native';
import {getDateDaysAgo} from '../../../../dev/seed/getDateDaysAgo';
import {pressButton, renderApp, renderSignedOutApp} from '../../../../dev/testing/renderApp';

const MARA = {
  name: 'Mara Vint',
  hasAllergy: true,
  lashSets: [{date: getDateDaysAgo(3), styleName: 'Wispy cat', type: 'hybrid'}],
};
const DAVINA = {name: 'Davina Cole', lashSets: [{date: getDateDaysAgo(21)}]};

function queryRow(clientName) {
  return screen.queryByRole('button', {name: new RegExp(`^${clientName},`)});
}

function typeQuery(query) {
  return fireEvent.changeText(screen.getByLabelText('Search clients'), query);
}

function selectFilter(name) {
  fireEvent.press(screen.getByRole('radio', {name}));
}

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test('a row states the allergy, the last set and its age', async () => {
  await renderApp({clients: [MARA]});

  expect(screen.getByRole('button', {name: 'Mara Vint, Allergy, Wispy cat · Hybrid, 3 d ago'})).toBeVisible();
});

describe('filters', () => {
  beforeEach(() => renderApp({clients: [MARA, DAVINA]}));

  test('Infill due keeps the clients whose last set is due', () => {
    selectFilter('Infill due 1');

    expect(queryRow('Davina Cole')).toBeVisible();
    expect(queryRow('Mara Vint')).toBeNull();
  });

  test('Infill due shows the age in days', () => {
    selectFilter('Infill due 1');

    expect(screen.getByText('21 days')).toBeVisible();
  });

  test('Allergies keeps the flagged clients', () => {
    selectFilter('Allergies 1');

    expect(queryRow('Mara Vint')).toBeVisible();
    expect(queryRow('Davina Cole')).toBeNull();
  });

  test('a search ignores the filter', () => {
    selectFilter('Allergies 1');

    typeQuery('cole');

    expect(queryRow('Davina Cole')).toBeVisible();
  });
});

test('a filter that emptied is not selected when it holds a client again', async () => {
  const {fakeApi} = await renderApp({clients: [MARA, {...DAVINA, isArchived: true}]});
  const {id} = fakeApi.listRecords('client').find(client => client.isArchived);
  selectFilter('Archived 1');
  await act(async () => fakeApi.putRecord('client', {id, isArchived: false}));
  await screen.findByRole('radio', {name: 'All 2'});

  await act(async () => fakeApi.putRecord('client', {id, isArchived: true}));

  expect(await screen.findByRole('radio', {name: 'All 1'})).toBeChecked();
});

describe('the row of filters on a phone', () => {
  const {scrollTo} = ScrollView.prototype;

  function fireChipLayout(name, x) {
    fireEvent(screen.getByRole('radio', {name}), 'layout', {nativeEvent: {layout: {x, width: 100}}});
  }

  beforeEach(async () => {
    await renderApp({clients: [MARA, {...DAVINA, isArchived: true}]});
    fireChipLayout('Archived 1', 400);
    scrollTo.mockClear();
  });

  test('scrolls to a chip when it is selected', () => {
    selectFilter('Archived 1');

    expect(scrollTo).toHaveBeenCalledWith({x: 126, animated: false});
  });

  test('does not scroll when the selected chip moves', () => {
    selectFilter('Archived 1');
    scrollTo.mockClear();

    fireChipLayout('Archived 1', 410);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

test('a search finds an archived client, marked', async () => {
  await renderApp({clients: [MARA, {...DAVINA, isArchived: true}]});
  expect(queryRow('Davina Cole')).toBeNull();

  typeQuery('cole');

  expect(screen.getByRole('button', {name: 'Davina Cole, Archived, Classic, 3 wk ago'})).toBeVisible();
});

test('the "No match" shortcut prefills Quick add', async () => {
  await renderApp({clients: [MARA]});
  typeQuery('07700 900999');

  await pressButton('Add “07700 900999”');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('07700 900999');
});

test.each([
  ['a list with clients', [MARA]],
  ['an empty list', []],
])('pull to refresh on %s starts a sync', async (_description, clients) => {
  const {fakeApi} = await renderApp({clients});
  const pullCount = fakeApi.listRequests('GET /sync').length;

  await pullToRefresh();

  expect(fakeApi.listRequests('GET /sync')).toHaveLength(pullCount + 1);
});

test('a failed refresh says that the work is safe', async () => {
  const {fakeApi} = await renderApp({clients: [MARA]});
  fakeApi.setReachable(false);

  await pullToRefresh();

  expect(screen.getByText('Couldn’t back up. Lashfolio will keep trying.')).toBeOnTheScreen();
});

describe('first sync', () => {
  test('shows progress instead of "No clients yet" until the clients arrive', async () => {
    const {fakeApi} = await renderSignedOutApp({clients: [MARA]});
    let deliverResponse;
    const delivery = new Promise(resolve => {
      deliverResponse = resolve;
    });
    fakeApi.interceptNextRequest('GET /sync', respond => delivery.then(respond));

    await pressButton('Sign in with Google');

    expect(await screen.findByText('Getting your book')).toBeVisible();
    expect(screen.queryByText('No clients yet')).toBeNull();
    deliverResponse();
    expect(await screen.findByText('Mara Vint')).toBeVisible();
  });

  test('loads the clients on Retry after a failure', async () => {
    const {fakeApi} = await renderSignedOutApp({clients: [MARA]});
    fakeApi.interceptNextRequest('GET /sync', () => {
      fakeApi.setReachable(false);
      throw new Error('connection lost');
    });
    await pressButton('Sign in with Google');
    await screen.findByText('Couldn’t get your book');
    fakeApi.setReachable(true);

    await pressButton('Retry');

    expect(await screen.findByText('Mara Vint')).toBeVisible();
  });
});
