import {NavigationContext} from '@react-navigation/native';
import {act, renderHook} from '@testing-library/react-native';
import {advanceTime, startOfflineTestDevice} from '../../../../dev/testing/startTestDevice';
import {AccountProvider} from '../../../context';
import {applyPreset} from '../../presets';
import {useMapDraft} from '../useMapDraft';

const CAT_MAP = applyPreset(null, 'cat', 'classic');
const DOLL_MAP = applyPreset(null, 'doll', 'classic');
const FOCUSED_NAVIGATION = {isFocused: () => true, addListener: () => () => {}};

let device;

function Wrapper({children}) {
  return (
    <AccountProvider account={device.account}>
      <NavigationContext value={FOCUSED_NAVIGATION}>{children}</NavigationContext>
    </AccountProvider>
  );
}

/** Opens the hook on the Cat map, renders each of `editedMaps` for a second, and returns the draft's form values. */
async function getDraftValuesAfter(editedMaps) {
  const {rerender} = renderHook(map => useMapDraft(map, map !== CAT_MAP), {wrapper: Wrapper, initialProps: CAT_MAP});
  for (const map of [CAT_MAP, ...editedMaps]) {
    rerender(map);
    await act(() => advanceTime(1000));
  }
  return device.store.getDraft().formValues;
}

beforeEach(async () => {
  device = await startOfflineTestDevice();
  const {id: clientId} = await device.store.createRecord('client', {name: 'Mara Vint'});
  await device.store.updateDraft(() => ({clientId, lashSetId: null, formValues: {}, addedPhotos: []}));
});

test('an untouched map is not written', async () => {
  expect(await getDraftValuesAfter([])).toEqual({});
});

test('an undone edit is replaced by the original map', async () => {
  expect(await getDraftValuesAfter([DOLL_MAP, CAT_MAP])).toEqual({map: CAT_MAP});
});
