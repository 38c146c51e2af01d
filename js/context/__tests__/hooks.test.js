import {NavigationContext} from '@react-navigation/native';
import {act, renderHook} from '@testing-library/react-native';
import {advanceTime, saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';
import {createEmitter} from '../../utilities/createEmitter';
import {
  AccountProvider,
  useClient,
  useClientRecords,
  usePreference,
  useRejection,
  useSavedMaps,
  useUnsyncedItems,
} from '..';

let device;
let client;

beforeEach(async () => {
  device = await startOfflineTestDevice();
  client = await device.store.createRecord('client', {name: 'Mara Vint'});
});

function Wrapper({children}) {
  return <AccountProvider account={device.account}>{children}</AccountProvider>;
}

async function renderAccountHook(useHook, initialProps) {
  const view = renderHook(useHook, {wrapper: Wrapper, initialProps});
  await act(advanceTime);
  return view;
}

function runAndRender(operation) {
  return act(async () => {
    await operation();
    await advanceTime();
  });
}

test('useClient follows an edit', async () => {
  const {result} = await renderAccountHook(useClient, client.id);

  await runAndRender(() => device.store.updateRecord('client', client.id, {name: 'Mara Ross'}));

  expect(result.current.name).toBe('Mara Ross');
});

test('useClient does not render when another client is saved', async () => {
  const useCountedClient = jest.fn(useClient);
  await renderAccountHook(useCountedClient, client.id);

  await runAndRender(() => device.store.createRecord('client', {name: 'Noor Haddad'}));

  expect(useCountedClient).toHaveBeenCalledTimes(1);
});

test('useRejection gives the code of a rejected change', async () => {
  const {result} = await renderAccountHook(useRejection, client.id);
  device.fakeApi.rejectChanges(() => 'free_limit_exceeded');

  await runAndRender(() => device.setOnline(true));

  expect(result.current.code).toBe('free_limit_exceeded');
});

test('usePreference gives the saved value', async () => {
  const {result} = await renderAccountHook(usePreference, 'isMapRotated');
  const [, savePreference] = result.current;

  await runAndRender(() => savePreference(true));

  expect(result.current).toEqual([true, savePreference]);
});

test('useSavedMaps follows a new map', async () => {
  const {result} = await renderAccountHook(useSavedMaps);

  await runAndRender(() => device.store.createRecord('savedMap', {name: 'Fox', map: {zones: [], strokes: []}}));

  expect(result.current).toMatchObject([{name: 'Fox'}]);
});

describe('useUnsyncedItems on a covered screen', () => {
  async function renderAndSave() {
    const focusEmitter = createEmitter();
    const navigation = {isFocused: () => false, addListener: (_type, listener) => focusEmitter.subscribe(listener)};
    const wrapper = ({children}) => (
      <NavigationContext value={navigation}>
        <Wrapper>{children}</Wrapper>
      </NavigationContext>
    );
    const {result} = renderHook(useUnsyncedItems, {wrapper});
    await runAndRender(() => device.store.createRecord('client', {name: 'Noor Haddad'}));
    return {result, focusEmitter};
  }

  test('does not follow a save', async () => {
    const {result} = await renderAndSave();

    expect(result.current).toHaveLength(1);
  });

  test('has the save once the screen is focused', async () => {
    const {result, focusEmitter} = await renderAndSave();

    act(() => focusEmitter.emit());

    expect(result.current).toHaveLength(2);
  });
});

describe('useClientRecords', () => {
  test('follows a new patch test', async () => {
    const {result} = await renderAccountHook(useClientRecords, client.id);

    await runAndRender(() =>
      device.store.createRecord('patchTest', {clientId: client.id, date: '2027-01-01', result: 'passed'}),
    );

    expect(result.current).toMatchObject({status: 'ready', patchTests: [{result: 'passed'}]});
  });

  test('follows the upload state of a photo', async () => {
    const lashSet = await saveTestSet(device, client.id, {photoCount: 1});
    const [{photoId}] = device.store.getPendingUploads();
    const {result} = await renderAccountHook(useClientRecords, client.id);

    await runAndRender(() => device.store.completeUpload(photoId, {storageKey: 'key', url: '/photos/1'}));

    expect(result.current.photosBySetId.get(lashSet.id)).toMatchObject([{uploadState: 'uploaded'}]);
  });

  test('keeps its value when only the client is edited', async () => {
    await saveTestSet(device, client.id, {photoCount: 1});
    const {result} = await renderAccountHook(useClientRecords, client.id);
    const previousRecords = result.current;

    await runAndRender(() => device.store.updateRecord('client', client.id, {notes: 'Wispy'}));

    expect(result.current).toBe(previousRecords);
  });

  test('keeps the object of an unchanged set when another is added', async () => {
    await saveTestSet(device, client.id);
    const {result} = await renderAccountHook(useClientRecords, client.id);
    const [previousSet] = result.current.lashSets;

    await runAndRender(() =>
      device.store.createRecord('lashSet', {clientId: client.id, date: '2020-01-01', type: 'lift'}),
    );

    expect(result.current.lashSets).toHaveLength(2);
    expect(result.current.lashSets[0]).toBe(previousSet);
  });

  test('reads once after writes that are requested together', async () => {
    const {result} = await renderAccountHook(useClientRecords, client.id);
    const readClientRecords = jest.spyOn(device.store, 'readClientRecords');
    const createSet = date => device.store.createRecord('lashSet', {clientId: client.id, date, type: 'lift'});

    await runAndRender(() => Promise.all(['2026-01-01', '2026-02-01', '2026-03-01'].map(createSet)));

    expect(result.current.lashSets).toHaveLength(3);
    expect(readClientRecords).toHaveBeenCalledTimes(1);
  });

  test('never gives the previous client’s sets', async () => {
    await saveTestSet(device, client.id);
    const {result, rerender} = await renderAccountHook(useClientRecords, client.id);

    rerender('0b0e7a52-6f0c-4c55-9d3e-3a1f2b4c5d6e');

    expect(result.current).toMatchObject({status: 'loading', lashSets: []});
    await act(advanceTime);
  });

  test('keeps the records when a later read fails', async () => {
    await saveTestSet(device, client.id);
    const {result} = await renderAccountHook(useClientRecords, client.id);
    device.storage.failReads();

    await runAndRender(() => device.store.updateRecord('client', client.id, {notes: 'Wispy'}));

    expect(result.current).toMatchObject({status: 'failed', lashSets: [{type: 'classic'}]});
  });

  test('reads again on retry after a failure', async () => {
    device.storage.failNextRead();
    const {result} = await renderAccountHook(useClientRecords, client.id);
    expect(result.current.status).toBe('failed');

    act(result.current.retry);
    await act(advanceTime);

    expect(result.current.status).toBe('ready');
  });
});
