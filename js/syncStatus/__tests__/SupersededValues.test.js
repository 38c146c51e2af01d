import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {applyPreset} from '../../lashMap/presets';

const TITLE = 'Also written on another device';
const INITIAL_WINDOW = Dimensions.get('window');

/** Opens the page of a client that has `fields`, and one superseded `value` of `field`. */
async function openClient(fields, field, value) {
  const supersededValues = [{id: 'value-1', field, value, updatedAt: '2027-01-03T09:30:00.000Z'}];
  const app = await renderApp({clients: [{name: 'Mara Vint', ...fields, supersededValues}]});
  await pressButton(/^Mara Vint/);
  await screen.findByText(TITLE);
  return app;
}

function resizeWindow(size) {
  return act(async () => Dimensions.set({window: {...INITIAL_WINDOW, ...size}}));
}

afterEach(() => resizeWindow(INITIAL_WINDOW));

async function waitForReviewedClient({fakeApi}) {
  await waitFor(() => expect(fakeApi.listRecords('client')[0].supersededValues ?? []).toEqual([]));
  return fakeApi.listRecords('client')[0];
}

async function shortenText() {
  await fireEventAsync.changeText(await screen.findByDisplayValue(/^a+\sb+$/), 'Wispy and short');
}

test.each([
  ['Keep both', 'Sleeps on her left\nPrefers mornings'],
  ['Use this one', 'Prefers mornings'],
  ['Dismiss', 'Sleeps on her left'],
])('%s ends the review on the server', async (buttonName, expectedNotes) => {
  const app = await openClient({notes: 'Sleeps on her left'}, 'notes', 'Prefers mornings');

  await pressButton(buttonName);

  expect(await waitForReviewedClient(app)).toMatchObject({notes: expectedNotes});
  expect(screen.queryByText(TITLE)).toBeNull();
});

describe('two texts that together exceed the limit', () => {
  let app;

  beforeEach(async () => {
    app = await openClient({preferences: 'a'.repeat(600)}, 'preferences', 'b'.repeat(600));
    await pressButton('Keep both');
  });

  /** Stores `fields` as another device would, and waits until the page behind the sheet shows them. */
  async function syncClient(fields) {
    const [{id}] = app.fakeApi.listRecords('client');
    await act(async () => app.fakeApi.putRecord('client', {id, ...fields}));
    await screen.findAllByText(/Long and dark/, {includeHiddenElements: true});
  }

  test('are not saved', async () => {
    await pressButton('Save');

    expect(await screen.findByText('Keep this to 1,000 characters. It’s 201 over.')).toBeOnTheScreen();
    expect(app.fakeApi.listRequests('POST /sync')).toEqual([]);
  });

  test('are saved once shortened', async () => {
    await shortenText();

    await pressButton('Save');

    expect(await waitForReviewedClient(app)).toMatchObject({preferences: 'Wispy and short'});
  });

  test('close without a question while they are not edited', async () => {
    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryAllByText('Shorten to keep both').length).toBe(0));
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('keep the edit when its discard is refused', async () => {
    await shortenText();
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Wispy and short')).toBeOnTheScreen();
  });

  test('start again from both versions after a discard', async () => {
    await shortenText();
    await pressButton('Cancel');
    await pressButton('Discard');

    await pressButton('Keep both');

    expect(await screen.findByDisplayValue(/^a+\sb+$/)).toBeOnTheScreen();
  });

  test('keep the edit when a rotation changes the layout of the page', async () => {
    await resizeWindow({width: 960, height: 600});
    await shortenText();

    await resizeWindow({width: 600, height: 960});

    expect(screen.getByDisplayValue('Wispy and short')).toBeOnTheScreen();
  });

  test('keep the edit when another device ends the review', async () => {
    await shortenText();

    await syncClient({preferences: 'Long and dark', supersededValues: []});

    expect(screen.getByDisplayValue('Wispy and short')).toBeOnTheScreen();
  });

  test('follow the sync until they are edited', async () => {
    await syncClient({preferences: 'Long and dark'});

    expect(await screen.findByDisplayValue(/^Long and dark\sb+$/)).toBeOnTheScreen();
  });

  test('lose their error when the sync makes them fit', async () => {
    await screen.findByText(/201 over/);

    await syncClient({preferences: 'Long and dark'});

    await waitFor(() => expect(screen.queryAllByText(/201 over/).length).toBe(0));
  });

  test('supersede a text that synced in during the edit', async () => {
    await shortenText();
    await syncClient({preferences: 'Long and dark'});

    await pressButton('Save');

    await waitFor(() =>
      expect(app.fakeApi.listRecords('client')).toMatchObject([
        {preferences: 'Wispy and short', supersededValues: [{value: 'Long and dark'}]},
      ]),
    );
  });
});

describe('a set’s notes that are being shortened', () => {
  let fakeApi;
  let lashSetId;

  beforeEach(async () => {
    const value = 'b'.repeat(1200);
    const supersededValues = [{id: 'value-1', field: 'notes', value, updatedAt: '2027-01-03T09:30:00.000Z'}];
    const lashSets = [{notes: 'a'.repeat(1200), supersededValues}];
    ({fakeApi} = await renderApp({clients: [{name: 'Mara Vint', lashSets}, {name: 'Hana Sato'}]}));
    lashSetId = fakeApi.listRecords('lashSet')[0].id;
    for (const buttonName of [/^Mara Vint/, 'Review', 'Keep both']) {
      await pressButton(buttonName);
    }
    await shortenText();
  });

  function waitForMissingSet() {
    return screen.findByText('This set is no longer here', {includeHiddenElements: true});
  }

  test('are saved after another device moves the set', async () => {
    const {id: clientId} = fakeApi.listRecords('client').find(({name}) => name === 'Hana Sato');
    await act(async () => fakeApi.putRecord('lashSet', {id: lashSetId, clientId}));
    await waitForMissingSet();

    await pressButton('Save');

    await waitFor(() => expect(fakeApi.listRecords('lashSet')).toMatchObject([{clientId, notes: 'Wispy and short'}]));
  });

  test('stay on screen with the reason after another device deletes the set', async () => {
    await act(async () => fakeApi.deleteRecord('lashSet', lashSetId));
    await waitForMissingSet();

    await pressButton('Save');

    expect(await screen.findByText('This was deleted on another device, so it can’t be saved.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Wispy and short')).toBeOnTheScreen();
  });
});

test('a short field can replace the current value', async () => {
  const app = await openClient({phone: '07700 900123'}, 'phone', '07700 900456');

  await pressButton('Use this one');

  expect(await waitForReviewedClient(app)).toMatchObject({phone: '07700 900456'});
});

test('a short field cannot keep both values', async () => {
  await openClient({phone: '07700 900123'}, 'phone', '07700 900456');

  expect(screen.queryByRole('button', {name: 'Keep both'})).toBeNull();
});

test('a patch test’s other result is offered by its label', async () => {
  const supersededValues = [{id: 'value-1', field: 'result', value: 'reacted', updatedAt: '2027-01-03T09:30:00.000Z'}];
  await renderApp({clients: [{name: 'Mara Vint', patchTests: [{result: 'pending', supersededValues}]}]});
  await pressButton(/^Mara Vint/);

  await pressButton('Review');

  expect(await screen.findByText('Reacted')).toBeOnTheScreen();
});

test('keeping superseded allergy details turns the flag on', async () => {
  const app = await openClient({hasAllergy: false, allergyDetails: 'Watery eyes'}, 'allergyDetails', 'Latex');

  await pressButton('Keep both');

  expect(await waitForReviewedClient(app)).toMatchObject({hasAllergy: true, allergyDetails: 'Watery eyes\nLatex'});
});

test('dismissing allergy details asks first', async () => {
  await openClient({hasAllergy: true, allergyDetails: 'Gel pads'}, 'allergyDetails', 'Latex');

  await pressButton('Dismiss');

  expect(await screen.findByText(/^“Latex” will be deleted from all your devices/)).toBeOnTheScreen();
});

test('a list of conditions is shown in words, without Keep both', async () => {
  await openClient({healthConditions: ['glasses']}, 'healthConditions', ['dry_eyes', 'pregnant']);

  expect(screen.getByText('Dry eyes, Pregnant')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Keep both'})).toBeNull();
});

test.each([
  ['lashSets', 'The set of 3 Jan 2027'],
  ['patchTests', 'The patch test of 3 Jan 2027'],
])('a client’s page leads to the superseded notes of one of the %s', async (listName, expectedMessage) => {
  const supersededValues = [{id: 'value-1', field: 'notes', value: 'Itchy lid', updatedAt: '2027-01-03T09:30:00.000Z'}];
  const result = listName === 'patchTests' ? {result: 'passed'} : {};
  await renderApp({clients: [{name: 'Mara Vint', [listName]: [{date: '2027-01-03', ...result, supersededValues}]}]});
  await pressButton(/^Mara Vint/);
  await screen.findByText(expectedMessage);

  await pressButton('Review');

  expect(await screen.findByText('Itchy lid')).toBeOnTheScreen();
});

test('My maps replaces a saved map with its superseded version', async () => {
  const dollMap = applyPreset(null, 'doll', 'classic');
  const supersededValues = [{id: 'value-1', field: 'map', value: dollMap, updatedAt: '2027-01-03T09:30:00.000Z'}];
  const savedMaps = [{name: 'Soft fox', map: applyPreset(null, 'cat', 'classic'), supersededValues}];
  const {fakeApi} = await renderApp({clients: [{name: 'Mara Vint'}], savedMaps});
  for (const buttonName of [/^Mara Vint/, 'New set', 'Edit map', /^My maps/]) {
    await pressButton(buttonName);
  }

  await pressButton('Use this one');

  await waitFor(() => expect(fakeApi.listRecords('savedMap')[0].map.presetKey).toBe('doll'));
});
