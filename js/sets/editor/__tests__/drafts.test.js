import {act, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../../dev/testing/renderApp';
import {CLIENT_ID, openNewSet, openSavedSet, selectRadio, SET_ID, typeText, waitForSavedSets} from './editorSteps';

async function restartWithDraft() {
  const app = await openNewSet();
  await typeText('Style name', 'Doll');
  await app.restartApp();
  return app;
}

test('an untouched form leaves no draft', async () => {
  const {restartApp} = await openNewSet();
  await screen.findByLabelText('Style name');

  await restartApp();

  await screen.findByText('Mara Vint');
  expect(screen.queryByText('Unfinished set')).toBeNull();
});

test('a change that was undone leaves no draft', async () => {
  const {fakeStorage} = await openNewSet();
  await typeText('Style name', 'Doll');
  await typeText('Style name', '');

  await pressButton('Close');

  await waitFor(() => expect(fakeStorage.getEntries().draft).toBe('null'));
});

async function chooseCatPreset() {
  const app = await openNewSet();
  await pressButton('Edit map');
  await selectRadio('Cat');
  await waitFor(() => expect(app.fakeStorage.getEntries().draft).toContain('"presetKey":"cat"'));
  return app;
}

test('a map that was still being edited is restored', async () => {
  const {restartApp} = await chooseCatPreset();

  await restartApp();
  await pressButton('Continue');

  expect(await screen.findByRole('button', {name: 'Edit map'})).toHaveProp('accessibilityHint', '8–14 · C, CC · 0.15');
});

test('a discarded map leaves no draft', async () => {
  const {fakeStorage} = await chooseCatPreset();

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(fakeStorage.getEntries().draft).toBe('null'));
});

test('closing a restored draft asks before discarding it', async () => {
  await restartWithDraft();
  await pressButton('Continue');
  await screen.findByLabelText('Style name');
  await pressButton('Close');

  await pressButton('Discard');

  await screen.findByText('Hana Sato');
  expect(screen.queryByText('Unfinished set')).toBeNull();
});

test('starting another set offers to continue the draft', async () => {
  const {fakeApi} = await restartWithDraft();
  await pressButton(/^Hana Sato/);
  await pressButton('New set');

  await pressButton('Continue that set');
  await pressButton('Save set');

  await waitForSavedSets(fakeApi, [{clientId: CLIENT_ID, styleName: 'Doll'}]);
});

test('"Discard it" says what would be lost, and can be refused', async () => {
  const {fakeStorage} = await restartWithDraft();
  await pressButton(/^Hana Sato/);
  await pressButton('New set');

  await pressButton('Discard it');
  await screen.findByText(/^What you entered for Mara Vint/);
  await pressButton('Keep it');

  expect(fakeStorage.getEntries().draft).toContain('Doll');
});

test('discarding the draft for another set opens an empty form', async () => {
  await restartWithDraft();
  await pressButton(/^Hana Sato/);
  await pressButton('New set');

  await pressButton('Discard it');
  await pressButton('Discard set');

  expect(await screen.findByLabelText('Style name')).toHaveDisplayValue('');
});

test('the draft of a set that another device moved can be continued', async () => {
  const {fakeApi, fakeStorage, restartApp} = await openSavedSet();
  await typeText('Notes', 'New note');
  const {id: clientId} = fakeApi.listRecords('client').find(({name}) => name === 'Hana Sato');
  await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, clientId, glue: 'Remote glue'}));
  await waitFor(() => expect(JSON.stringify(fakeStorage.getEntries())).toContain('Remote glue'));
  await restartApp();

  await pressButton('Continue');
  await pressButton('Save set');

  await waitForSavedSets(fakeApi, [{clientId, notes: 'New note'}]);
});

test('the draft of an edit keeps what another device changed', async () => {
  const {fakeApi, restartApp} = await openSavedSet();
  await typeText('Notes', 'New note');
  await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, glue: 'Black glue'}));
  await restartApp();

  await pressButton('Continue');
  await pressButton('Save set');

  await waitForSavedSets(fakeApi, [{notes: 'New note', glue: 'Black glue'}]);
});
