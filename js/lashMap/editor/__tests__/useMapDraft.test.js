import {act, renderHook} from '@testing-library/react-native';
import {advanceTime, startOfflineTestDevice} from '../../../../dev/testing/startTestDevice';
import {AccountProvider} from '../../../context';
import {applyPreset} from '../../presets';
import {useMapDraft} from '../useMapDraft';

const CAT_MAP = applyPreset(null, 'cat', 'classic');
const DOLL_MAP = applyPreset(null, 'doll', 'classic');
const UNCHANGED = undefined;

let device;
let draftValues;

function Wrapper({children}) {
  return <AccountProvider account={device.account}>{children}</AccountProvider>;
}

/** Opens the hook on the Cat map, renders each of `editedMaps`, and returns the draft. */
async function getDraftAfter(editedMaps) {
  const {rerender} = renderHook(map => useMapDraft({map: CAT_MAP, draftValues}, map, 'Doll'), {wrapper: Wrapper});
  for (const map of [UNCHANGED, ...editedMaps]) {
    rerender(map);
    await act(advanceTime);
  }
  return device.store.getDraft();
}

beforeEach(async () => {
  device = await startOfflineTestDevice();
  const {id: clientId} = await device.store.createRecord('client', {name: 'Mara Vint'});
  draftValues = {clientId, lashSetId: null, formValues: {glue: 'Onyx'}};
});

test('an untouched map starts no draft', async () => {
  expect(await getDraftAfter([])).toBeNull();
});

test('the first edit starts the draft at once, with the form values and the name of the map', async () => {
  expect(await getDraftAfter([DOLL_MAP])).toMatchObject({formValues: {glue: 'Onyx', map: DOLL_MAP}, mapName: 'Doll'});
});

test('undoing every edit deletes the draft that the first one started', async () => {
  expect(await getDraftAfter([DOLL_MAP, UNCHANGED])).toBeNull();
});

test('undoing every edit puts the original map in a draft that already existed', async () => {
  await device.store.saveDraftValues(draftValues);
  expect((await getDraftAfter([DOLL_MAP, UNCHANGED])).formValues).toEqual({glue: 'Onyx', map: CAT_MAP});
});
