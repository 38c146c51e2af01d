import {waitFor} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';
import {selectRadio} from './editorSteps';

let fakeApi;

beforeEach(async () => {
  ({fakeApi} = await renderApp({clients: [{name: 'Mara Vint'}]}));
  await pressButton(/^Mara Vint/);
  await pressButton('New set');
  await pressButton('Edit map');
  await selectRadio('Doll');
});

test('the Map editor’s result is saved with the set', async () => {
  await pressButton('Done');
  await pressButton('Save set');

  await waitFor(() => expect(fakeApi.listRecords('lashSet')).toMatchObject([{map: {presetKey: 'doll'}}]));
});

test('a discarded map is not saved with the set', async () => {
  await pressButton('Close');
  await pressButton('Discard');
  await pressButton('Save set');

  await waitFor(() => expect(fakeApi.listRecords('lashSet')).toMatchObject([{map: null}]));
});
