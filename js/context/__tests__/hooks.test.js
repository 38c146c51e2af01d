import {act, renderHook} from '@testing-library/react-native';
import {advanceTime, saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';
import {AccountProvider, useClient, useClientRecords, usePreference, useRejection, useSavedMaps} from '..';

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

  test('never gives the previous client’s sets', async () => {
    await saveTestSet(device, client.id);
    const {result, rerender} = await renderAccountHook(useClientRecords, client.id);

    rerender('0b0e7a52-6f0c-4c55-9d3e-3a1f2b4c5d6e');

    expect(result.current).toMatchObject({status: 'loading', lashSets: []});
    await act(advanceTime);
  });

  test('has preloaded records on its first render', async () => {
    await saveTestSet(device, client.id, {fields: {styleName: 'Cat'}});
    await device.store.readRecentRecords(client.id);

    const {result} = renderHook(useClientRecords, {wrapper: Wrapper, initialProps: client.id});

    expect(result.current).toMatchObject({status: 'ready', lashSets: [{styleName: 'Cat'}]});
    await act(advanceTime);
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

describe('useClientRecords with 20 sets', () => {
  let oldestSet;

  beforeEach(async () => {
    oldestSet = await saveTestSet(device, client.id, {fields: {date: '2026-01-01'}});
    for (let day = 10; day < 29; day++) {
      await saveTestSet(device, client.id, {fields: {date: `2026-02-${day}`}});
    }
  });

  function useRecordsWithOptions(options) {
    return useClientRecords(client.id, options);
  }

  test('gives the latest 14 by default', async () => {
    const {result} = await renderAccountHook(useRecordsWithOptions, {});

    expect(result.current.lashSets).toHaveLength(14);
  });

  test('includes a required set that is older', async () => {
    const {result} = await renderAccountHook(useRecordsWithOptions, {requiredSetId: oldestSet.id});

    expect(result.current.lashSets).toContainEqual(oldestSet);
  });

  test('is loading while a required set is missing from the preloaded ones', async () => {
    await device.store.readRecentRecords(client.id);

    const {result} = renderHook(useRecordsWithOptions, {wrapper: Wrapper, initialProps: {requiredSetId: oldestSet.id}});

    expect(result.current.status).toBe('loading');
    await act(advanceTime);
  });

  test('gives all of them when they are required', async () => {
    const {result} = await renderAccountHook(useRecordsWithOptions, {requiresAllSets: true});

    expect(result.current.lashSets).toHaveLength(20);
  });

  test('keeps the latest when reading the rest fails', async () => {
    const {result, rerender} = await renderAccountHook(useRecordsWithOptions, {});
    device.storage.failNextRead();

    rerender({requiresAllSets: true});
    await act(advanceTime);

    expect([result.current.status, result.current.lashSets.length]).toEqual(['failed', 14]);
  });
});
