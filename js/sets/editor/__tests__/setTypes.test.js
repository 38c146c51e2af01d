import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {getDateDaysAgo} from '../../../../dev/seed/getDateDaysAgo';
import {pressButton} from '../../../../dev/testing/renderApp';
import {applyPreset} from '../../../lashMap/presets';
import {openClient, openNewSet, openSavedSet, SAVED_SET, selectRadio, typeText, waitForSavedSets} from './editorSteps';

const CLASSIC_MAP = applyPreset(null, 'cat', 'classic');

async function choosePreset(name) {
  await pressButton('Edit map');
  await selectRadio(name);
  await pressButton('Done');
}

describe('a lift', () => {
  test('saves its shield, times and tint', async () => {
    const {fakeApi} = await openNewSet();
    await selectRadio('Lift');
    await selectRadio('M1');
    await pressButton('Longer lifting time');
    await pressButton('Longer lifting time');
    await pressButton('Longer setting time');
    await fireEventAsync.press(screen.getByRole('switch', {name: 'Tint'}));
    await typeText('Shade', 'Blue-black ');

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [
      {lift: {shieldSize: 'M1', liftingDurationMin: 7, settingDurationMin: 6}, tint: {shade: 'Blue-black'}},
    ]);
  });

  test('refuses a shield name that is too long', async () => {
    await openSavedSet({type: 'lift', lift: {shieldSize: 'Cloud 3'}});

    await fireEventAsync.changeText(await screen.findByDisplayValue('Cloud 3'), 'x'.repeat(21));

    expect(await screen.findByRole('alert')).toHaveTextContent(/20/);
  });
});

describe('a change of type', () => {
  test('names the saved values that a save would remove', async () => {
    await openSavedSet({map: CLASSIC_MAP, visitType: 'infill', retentionPercent: 60});

    await selectRadio('Lift');

    expect(screen.getByText(/^Saving removes the lash map and retention,/)).toBeOnTheScreen();
  });

  test('names a typed value that a save would remove', async () => {
    await openNewSet();
    await selectRadio('Infill');
    await typeText('Retention', '60');

    await selectRadio('Full set');

    expect(screen.getByText(/^Saving removes the retention,/)).toBeOnTheScreen();
  });

  test.each([
    ['map', {type: 'classic', map: CLASSIC_MAP}, 'Cyanoacrylate', 'Lift'],
    ['lift', {type: 'lift', lift: {shieldSize: 'M'}}, 'Silicone', 'Classic'],
    ['tint', {type: 'lift', tint: {shade: 'Brown'}}, 'PPD', 'Classic'],
  ])('does not warn of the %s that a save would remove', async (_fieldName, setFields, allergyDetails, typeLabel) => {
    await openSavedSet(setFields, {hasAllergy: true, allergyDetails});

    await selectRadio(typeLabel);

    expect(screen.queryByText(/Her allergy details say/)).toBeNull();
  });

  test('has no notice on an empty set', async () => {
    await openNewSet();

    await selectRadio('Lift');

    expect(screen.queryByText(/^Saving removes/)).toBeNull();
  });

  test('lets the set be saved when it hides an invalid value', async () => {
    const {fakeApi} = await openNewSet();
    await selectRadio('Infill');
    await typeText('Retention', '600');
    await selectRadio('Full set');

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{visitType: 'full', retentionPercent: null}]);
  });
});

describe('a value that a concurrent edit left on another kind of visit', () => {
  const TINTED_SET = {type: 'classic', tint: {shade: 'Brown'}};

  test('a tint can be edited', async () => {
    const {fakeApi} = await openSavedSet(TINTED_SET);
    await typeText('Shade', 'Black');

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{type: 'classic', tint: {shade: 'Black'}}]);
  });

  test('a tint can be removed', async () => {
    const {fakeApi} = await openSavedSet(TINTED_SET);
    await fireEventAsync.press(await screen.findByRole('switch', {name: 'Tint'}));

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{type: 'classic', tint: null}]);
  });

  test.each([
    ['a tint', TINTED_SET, 'PPD', /Tints usually contain PPD/],
    ['a lift', {type: 'classic', lift: {shieldSize: 'M'}}, 'Silicone', /Lift shields are usually silicone/],
    ['a map on a lift', {type: 'lift', map: CLASSIC_MAP}, 'Cyanoacrylate', /Extension glues contain cyanoacrylate/],
  ])('%s warns in the editor', async (_description, setFields, allergyDetails, expectedText) => {
    await openSavedSet(setFields, {hasAllergy: true, allergyDetails});

    await screen.findByRole('button', {name: 'Save set'});
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  test('a lift stops warning when it is removed', async () => {
    await openSavedSet({type: 'classic', lift: {shieldSize: 'M'}}, {hasAllergy: true, allergyDetails: 'Silicone'});

    await pressButton('Remove lift');

    expect(screen.queryByText(/Her allergy details say/)).toBeNull();
  });

  test('a lift can be removed', async () => {
    const {fakeApi} = await openSavedSet({type: 'classic', lift: {shieldSize: 'M', liftingDurationMin: 9}});
    await pressButton('Remove lift');

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{type: 'classic', lift: null}]);
  });

  test('a map on a lift can be removed', async () => {
    const {fakeApi} = await openSavedSet({type: 'lift', map: CLASSIC_MAP});
    await pressButton('Remove map');
    await pressButton('Remove');

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{type: 'lift', map: null}]);
  });

  test('retention on a full set can be removed', async () => {
    const {fakeApi} = await openSavedSet({visitType: 'full', retentionPercent: 60});
    await typeText('Retention', '');

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{visitType: 'full', retentionPercent: null}]);
  });
});

describe('the map', () => {
  test('takes the thickness of a new type in one tap', async () => {
    await openSavedSet({map: CLASSIC_MAP});
    await selectRadio('Mega');

    await pressButton('Use 0.03');

    expect(screen.getByText('8–14 · C, CC · 0.03')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const {fakeApi} = await openSavedSet({map: CLASSIC_MAP});
    await pressButton('Remove map');
    await pressButton('Remove');

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{map: null}]);
  });

  test('gives the name of its latest preset to an empty style name', async () => {
    await openNewSet();

    await choosePreset('Cat');
    await choosePreset('Doll');

    expect(await screen.findByLabelText('Style name')).toHaveDisplayValue('Doll');
  });

  test('gives its name to the style name of a draft that ended in the Map editor', async () => {
    const {fakeStorage, restartApp} = await openNewSet();
    await pressButton('Edit map');
    await selectRadio('Cat');
    await waitFor(() => expect(fakeStorage.getEntries().draft).toContain('"mapName":"Cat"'));

    await restartApp();
    await pressButton('Continue');

    expect(await screen.findByLabelText('Style name')).toHaveDisplayValue('Cat');
  });

  test('leaves a style name that was emptied before a restart', async () => {
    const {restartApp} = await openNewSet();
    await choosePreset('Cat');
    await screen.findByDisplayValue('Cat');
    await typeText('Style name', '');

    await restartApp();
    await pressButton('Continue');

    expect(await screen.findByLabelText('Style name')).toHaveDisplayValue('');
  });

  test('leaves a typed style name', async () => {
    await openSavedSet();

    await choosePreset('Doll');

    expect(await screen.findByLabelText('Style name')).toHaveDisplayValue('Wispy cat');
  });
});

describe('Repeat', () => {
  test('changes the duration with the visit type', async () => {
    await openClient({lashSets: [{...SAVED_SET, visitType: 'full', durationMin: 120}]});
    await pressButton('Repeat last set');

    await selectRadio('Full set');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('120');
  });

  test('changes the duration of a restored draft too', async () => {
    const {restartApp} = await openClient({lashSets: [{...SAVED_SET, visitType: 'full', durationMin: 120}]});
    await pressButton('Repeat last set');
    await typeText('Notes', 'New note');
    await restartApp();
    await pressButton('Continue');

    await selectRadio('Full set');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('120');
  });

  test('asks first when the client has a set today', async () => {
    await openClient({lashSets: [{date: getDateDaysAgo(0)}]});

    await pressButton('Repeat last set');
    await pressButton('Add another set');

    expect(await screen.findByRole('button', {name: 'Save set'})).toBeOnTheScreen();
  });
});
