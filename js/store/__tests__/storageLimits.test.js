// The storage fake refuses what older Android refuses: more than 999 keys a call, or 2 MB a value.
import {mapValues, range} from 'es-toolkit';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';
import {REVIEWABLE_FIELDS, SCHEMAS} from '../../api/generated/constants';

const TIMESTAMPS = {createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-01-01T00:00:00.000Z', deletedAt: null};

let device;

beforeEach(async () => {
  device = await startOfflineTestDevice();
});

function storePage(records) {
  const page = {...records, user: device.store.getUser(), cursor: '1', hasMore: false};
  return device.store.applyPulledPage(page, {wasPro: false});
}

test('clients fit with every text full of 4-byte characters, and two superseded values in each field', async () => {
  const fields = mapValues(SCHEMAS.ClientFields.properties, ({maxLength = 40}) => '💖'.repeat(maxLength));
  const supersededValues = REVIEWABLE_FIELDS.client.map(field => ({id: field, field, value: fields[field]}));
  const client = {...fields, ...TIMESTAMPS, supersededValues: [...supersededValues, ...supersededValues]};

  // A page has a fixed number of clients, so more clients add pages and no larger value.
  await storePage({clients: range(100).map(index => ({...client, id: `client-${index}`}))});
  await device.restartApp();

  expect(device.store.getClientCount()).toBe(100);
});

test('10,000 clients are read at launch', async () => {
  await storePage({clients: range(10000).map(index => ({...TIMESTAMPS, id: `client-${index}`, name: 'Mara Vint'}))});

  await device.restartApp();

  expect(device.store.getClientCount()).toBe(10000);
});

test('a client fits with 600 sets, of which 100 have maps at the point limit', async () => {
  const map = {zones: [], strokes: [{points: range(5000).map(() => [0.1234, 0.5678])}]};
  const fields = {...TIMESTAMPS, clientId: 'mara', date: '2026-12-01'};
  const lashSets = range(600).map(index => ({...fields, id: `set-${index}`, map: index < 100 ? map : null}));

  await storePage({clients: [{...TIMESTAMPS, id: 'mara', name: 'Mara Vint'}], lashSets});

  expect((await device.store.readClientRecords('mara')).lashSets).toHaveLength(600);
});

test('the edit that overfills a record’s queue is refused as too large', async () => {
  expectLoggedError('access storage');
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  const {id} = await saveTestSet(device, client.id);
  const createMap = index => ({zones: [], strokes: [{points: range(5000).map(() => [0.1234, 1000.5 + index])}]});

  const edits = range(20).map(index => device.store.updateRecord('lashSet', id, {map: createMap(index)}));

  await expect(Promise.all(edits)).rejects.toMatchObject({code: 'value_too_large'});
});
