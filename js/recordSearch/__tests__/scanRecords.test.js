import {advanceTime, startTestDevice} from '../../../dev/testing/startTestDevice';
import {createClientIndex} from '../../clients/clientIndex';
import {parsePatterns} from '../matchRecords';
import {createSearchScan} from '../scanRecords';

let device;

beforeEach(async () => {
  device = await startTestDevice();
});

/** Syncs `clientCount` clients, each with one set for each of `setFieldsList`. */
async function addClients(clientCount, setFieldsList, clientFields) {
  for (let clientIndex = 0; clientIndex < clientCount; clientIndex++) {
    const clientId = `client-${clientIndex}`;
    device.fakeApi.putRecord('client', {id: clientId, name: 'Mara Vint', ...clientFields});
    setFieldsList.forEach((fields, setIndex) =>
      device.fakeApi.putRecord('lashSet', {
        id: `set-${clientIndex}-${setIndex}`,
        clientId,
        date: '2027-01-03',
        type: 'classic',
        ...fields,
      }),
    );
  }
  await advanceTime(1000);
}

function searchRecords(query, {signal = new AbortController().signal, onProgress = () => {}} = {}) {
  const entries = createClientIndex(device.store).getEntries();
  return createSearchScan(parsePatterns(query))(device.store, entries, {signal, onProgress});
}

test('lists sets newest first, and then clients', async () => {
  await addClients(
    1,
    [
      {date: '2026-12-01', glue: 'Onyx'},
      {date: '2027-01-02', glue: 'Onyx'},
    ],
    {notes: 'Likes Onyx'},
  );
  const {matches} = await searchRecords('onyx');
  expect(matches.map(match => match.record.id)).toEqual(['set-0-1', 'set-0-0', 'client-0']);
});

test('leaves out a deleted set', async () => {
  await addClients(1, [{glue: 'Onyx'}]);
  await device.store.deleteRecord('lashSet', 'set-0-0');
  expect(await searchRecords('onyx')).toMatchObject({matchCount: 0});
});

test('counts every match and keeps the newest 500', async () => {
  await addClients(260, [
    {date: '2026-12-01', glue: 'Onyx'},
    {date: '2027-01-02', glue: 'Onyx'},
  ]);
  const {matches, setCount, clientCount} = await searchRecords('onyx');
  expect({setCount, clientCount}).toEqual({setCount: 520, clientCount: 260});
  expect(matches).toHaveLength(500);
  expect(matches.filter(match => match.record.date === '2027-01-02')).toHaveLength(260);
});

test('reports the matches of each batch as it is read', async () => {
  await addClients(120, [{glue: 'Onyx'}]);
  const setCounts = [];
  await searchRecords('onyx', {onProgress: results => setCounts.push(results.setCount)});
  expect(setCounts).toEqual([50, 100, 120]);
});

test('reads no further batch once it is aborted', async () => {
  await addClients(120, [{glue: 'Onyx'}]);
  const controller = new AbortController();
  const results = await searchRecords('onyx', {signal: controller.signal, onProgress: () => controller.abort()});
  expect(results.setCount).toBe(50);
});
