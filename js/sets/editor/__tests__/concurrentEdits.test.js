import {act, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../../dev/testing/renderApp';
import {applyPreset} from '../../../lashMap/presets';
import {openSavedSet, selectRadio, SET_ID, typeText, waitForSavedSets} from './editorSteps';

describe('a change on another device', () => {
  test('reaches an untouched field', async () => {
    const {fakeApi} = await openSavedSet();

    await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, notes: 'Remote note'}));

    expect(await screen.findByDisplayValue('Remote note')).toBeOnTheScreen();
  });

  /** Resolves once the device has pulled `fields`, which the changed glue shows. */
  async function receiveFields(fakeApi, fields) {
    await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, glue: 'Remote glue', ...fields}));
    await screen.findByDisplayValue('Remote glue');
  }

  test('to an edited field is kept for review', async () => {
    const {fakeApi} = await openSavedSet();
    await typeText('Notes', 'Local note');
    await receiveFields(fakeApi, {notes: 'Remote note'});

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{notes: 'Local note', supersededValues: [{value: 'Remote note'}]}]);
  });

  test('to a field of a restored draft is kept for review', async () => {
    const {fakeApi, restartApp} = await openSavedSet();
    await typeText('Notes', 'Local note');
    await receiveFields(fakeApi, {notes: 'Remote note'});
    await restartApp();

    await pressButton('Continue');
    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{notes: 'Local note', supersededValues: [{value: 'Remote note'}]}]);
  });

  test('to the map, while the Map editor is open, is kept for review', async () => {
    const {fakeApi, fakeStorage} = await openSavedSet({map: applyPreset(null, 'cat', 'classic')});
    await pressButton('Edit map');
    await selectRadio('Doll');
    await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, map: applyPreset(null, 'squirrel', 'classic')}));
    await waitFor(() => expect(JSON.stringify(fakeStorage.getEntries())).toContain('squirrel'));
    await pressButton('Done');

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{map: {presetKey: 'doll'}, supersededValues: [{value: {presetKey: 'squirrel'}}]}]);
  });

  test('starts no draft', async () => {
    const {fakeApi, fakeStorage} = await openSavedSet();

    await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, notes: 'Remote note'}));
    await screen.findByDisplayValue('Remote note');

    expect(fakeStorage.getEntries()).not.toHaveProperty('draft');
  });
});
