import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {expectLoggedError} from '../../../../dev/fakes/logger.fake';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';
import {BUY_LABEL} from '../../../billing/__tests__/billingFixtures';
import {applyPreset} from '../../../lashMap/presets';

const LASH_SET = {
  styleName: 'Mara’s cat',
  type: 'hybrid',
  visitType: 'infill',
  map: applyPreset(null, 'cat', 'hybrid'),
  glue: 'Clear glue',
  glueBatch: 'B-17',
  durationMin: 75,
  retentionPercent: 60,
  humidityPercent: 52,
  products: 'Foam tape',
  notes: 'Sheds early',
};

async function openLastSet() {
  await pressButton(/^Mara Vint/);
  await pressButton(/^Last set/);
  await screen.findByRole('button', {name: 'Repeat this set'});
}

async function renderSetDetail(lashSets = [LASH_SET]) {
  const app = await renderApp({clients: [{name: 'Mara Vint', hasAllergy: true, allergyDetails: 'Latex', lashSets}]});
  await openLastSet();
  return app;
}

async function openShareSheet() {
  await pressButton('More');
  await pressButton('Share map');
  await screen.findByRole('button', {name: 'Share image'});
}

test('shows the allergy, the trays and every field', async () => {
  await renderSetDetail();
  const expectedTexts = ['Latex', 'Trays', /Hybrid infill$/, '75 min', '60%', 'Clear glue', 'B-17', '52%'];
  for (const expectedText of [...expectedTexts, 'Foam tape', 'Sheds early']) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('a set without a map offers to add one', async () => {
  await renderSetDetail([{type: 'classic'}]);
  await pressButton('Add a map');
  expect(await screen.findByRole('button', {name: 'Edit map'})).toBeOnTheScreen();
});

test('"From behind" is remembered after a restart', async () => {
  const {restartApp} = await renderSetDetail();
  fireEvent.press(screen.getByRole('radio', {name: 'From behind'}));
  await screen.findByRole('radio', {name: 'From behind', checked: true});
  await restartApp();
  await openLastSet();
  expect(screen.getByRole('radio', {name: 'From behind'})).toBeChecked();
});

test('the display stays awake until the screen is left', async () => {
  const {platform} = await renderSetDetail();
  expect(platform.keepAwake.isActive()).toBe(true);
  await pressButton('Back');
  expect(platform.keepAwake.isActive()).toBe(false);
});

test('Repeat opens the Paywall at the free limit', async () => {
  await renderSetDetail(Array(10).fill({date: '2026-09-14'}));
  await pressButton('Repeat this set');
  expect(await screen.findByRole('button', {name: /^Restore/})).toBeOnTheScreen();
});

test('Delete returns to Client detail without the set', async () => {
  await renderSetDetail();
  await pressButton('More');
  await pressButton('Delete set');
  fireEvent.press(within(await screen.findByLabelText('Delete this set?')).getByRole('button', {name: 'Delete set'}));
  expect(await screen.findByText('No sets yet')).toBeOnTheScreen();
});

test('says when another device deletes the set', async () => {
  const {fakeApi} = await renderSetDetail();
  await act(async () => fakeApi.deleteRecord('lashSet', fakeApi.listRecords('lashSet')[0].id));
  expect(await screen.findByText('This set is no longer here')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const {fakeStorage} = await renderApp({clients: [{name: 'Mara Vint', lashSets: [LASH_SET]}]});
  await pressButton(/^Mara Vint/);
  fakeStorage.failReads();
  // An edit of the client drops the client's records from memory.
  await pressButton('Mark as none known');
  await pressButton(/^Last set/);
  fakeStorage.interceptCalls(null);
  await pressButton('Retry');
  expect(await screen.findByText('Sheds early')).toBeOnTheScreen();
});

test('the shared image has the trays, without the name or the notes', async () => {
  await renderSetDetail();
  await openShareSheet();
  const sheet = within(screen.getByLabelText('Share map'));
  expect(sheet.getByText('Trays')).toBeOnTheScreen();
  expect(sheet.queryByText(/Mara|Sheds early/)).toBeNull();
});

test('the shared image carries the studio name', async () => {
  await renderApp({clients: [{name: 'Mara Vint', lashSets: [LASH_SET]}]});
  await pressButton('Settings');
  await pressButton(/^Studio name/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Wren Lashes');
  await pressButton('Save name');
  await pressButton('Back');
  await openLastSet();
  await openShareSheet();
  expect(within(screen.getByLabelText('Share map')).getByText('Wren Lashes')).toBeOnTheScreen();
});

test('a failed share is shown', async () => {
  const {platform} = await renderSetDetail();
  expectLoggedError('share map image');
  platform.share.shareFile.mockRejectedValue(new Error('No space left on device'));
  await openShareSheet();
  await pressButton('Share image');
  expect(await screen.findByText('Couldn’t share the image. Try again.')).toBeOnTheScreen();
});

test('shows the recipe of a lift', async () => {
  await renderSetDetail([{type: 'lift', lift: {shieldSize: 'M1', liftingDurationMin: 9}, tint: {shade: 'Brown'}}]);
  for (const expectedText of ['Lift and tint', 'M1', '9 min', 'Brown']) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('does not call a tint on an extension set a lift', async () => {
  await renderSetDetail([{type: 'classic', tint: {shade: 'Brown'}}]);
  expect(screen.getByText('Brown')).toBeOnTheScreen();
  expect(screen.queryByText('Lift')).toBeNull();
});

test('warns about a product that names an allergen', async () => {
  await renderSetDetail([{products: 'Latex tape'}]);
  expect(screen.getByText('Check these products')).toBeOnTheScreen();
});

test('shows a reaction', async () => {
  await renderSetDetail([{reactionDetails: 'Swollen lids'}]);
  expect(screen.getByText('Swollen lids')).toBeOnTheScreen();
});

describe('moving a set', () => {
  const TARGET_ID = '33333333-3333-4333-8333-333333333333';

  async function requestMove({lashSet, targetSetCount = 0} = {}) {
    const app = await renderApp({
      clients: [
        {name: 'Mara Vint', lashSets: [{...LASH_SET, ...lashSet}]},
        {id: TARGET_ID, name: 'Hana Sato', lashSets: Array(targetSetCount).fill({})},
      ],
    });
    await openLastSet();
    await pressButton('More');
    await pressButton('Move to another client');
    await pressButton(/^Hana Sato/);
    await pressButton('Move set');
    return app;
  }

  async function waitForMove(fakeApi) {
    const findMovedSet = () => fakeApi.listRecords('lashSet').find(({glue}) => glue === 'Clear glue');
    await waitFor(() => expect(findMovedSet().clientId).toBe(TARGET_ID));
  }

  test('gives it to the chosen client', async () => {
    const {fakeApi} = await requestMove();
    await waitForMove(fakeApi);
  });

  test('to a client at the free limit continues after the Paywall', async () => {
    const {fakeApi} = await requestMove({targetSetCount: 10});
    await pressButton(BUY_LABEL);
    await pressButton('Move set');
    await waitForMove(fakeApi);
  });

  test('with a reaction offers to flag the chosen client', async () => {
    await requestMove({lashSet: {reactionDetails: 'Swollen lids'}});
    expect(await screen.findByText(/about Clear glue whenever you open Hana Sato/)).toBeOnTheScreen();
  });
});

test('the batch opens the search for who else had it', async () => {
  await renderSetDetail();
  await pressButton(/^Batch/);
  expect(await screen.findByDisplayValue('B-17')).toBeOnTheScreen();
});
