import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {getDateDaysAgo} from '../../../../dev/seed/getDateDaysAgo';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';

export const CLIENT_ID = '11111111-1111-4111-8111-111111111111';
export const SET_ID = '22222222-2222-4222-8222-222222222222';
export const SAVED_SET = {
  id: SET_ID,
  date: getDateDaysAgo(14),
  styleName: 'Wispy cat',
  glue: 'Clear glue',
  notes: 'Old note',
};

export async function openClient(clientFields) {
  const app = await renderApp({clients: [{id: CLIENT_ID, name: 'Mara Vint', ...clientFields}, {name: 'Hana Sato'}]});
  await pressButton(/^Mara Vint/);
  return app;
}

export async function openNewSet(clientFields) {
  const app = await openClient(clientFields);
  await pressButton('New set');
  return app;
}

export async function openSavedSet(setFields, clientFields) {
  const app = await openClient({...clientFields, lashSets: [{...SAVED_SET, ...setFields}]});
  await pressButton(/Last set/);
  await pressButton('Edit set');
  return app;
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function waitForSavedSets(fakeApi, expectedSets) {
  await waitFor(() => expect(fakeApi.listRecords('lashSet')).toMatchObject(expectedSets));
}

export async function selectRadio(name) {
  await fireEventAsync.press(await screen.findByRole('radio', {name}));
}
