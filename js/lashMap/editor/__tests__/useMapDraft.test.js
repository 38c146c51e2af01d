import {act, renderHook} from '@testing-library/react-native';
import {advanceTime, startOfflineTestDevice} from '../../../../dev/testing/startTestDevice';
import {AccountProvider} from '../../../context';
import {applyPreset} from '../../presets';
import {useMapDraft} from '../useMapDraft';

const CAT_MAP = applyPreset(null, 'cat', 'classic');
const DOLL_MAP = applyPreset(null, 'doll', 'classic');

let device;

function Wrapper({children}) {
  return <AccountProvider account={device.account}>{children}</AccountProvider>;
}

/** Opens the hook on the Cat map, renders each of `editedMaps`, and returns the draft's form values. */
async function getDraftValuesAfter(editedMaps) {
  const {rerender} = renderHook(map => useMapDraft(map), {wrapper: Wrapper, initialProps: CAT_MAP});
  for (const map of [CAT_MAP, ...editedMaps]) {
    rerender(map);
    await act(advanceTime);
  }
  return device.store.getDraft().formValues;
}

beforeEach(async () => {
  device = await startOfflineTestDevice();
  const {id: clientId} = await device.store.createRecord('client', {name: 'Mara Vint'});
  await device.store.saveDraftValues({clientId, lashSetId: null, formValues: {}});
});

test('an untouched map is not written', async () => {
  expect(await getDraftValuesAfter([])).toEqual({});
});

test('an undone edit is replaced by the original map', async () => {
  expect(await getDraftValuesAfter([DOLL_MAP, CAT_MAP])).toEqual({map: CAT_MAP});
});
