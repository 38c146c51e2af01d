import {range} from 'es-toolkit';
import {countItems, createGalleryScan, filterItems, listNewestItems, listRows} from '../gallery/galleryItems';

function createItems(date, photoIds, {type = 'classic', hasPhotoConsent = false} = {}) {
  const lashSet = {id: date, date, createdAt: date, type};
  return photoIds.map(id => ({photo: {id}, lashSet, hasPhotoConsent}));
}

const listIds = items => items.map(item => item.photo.id);

const JANUARY_ITEMS = createItems('2027-01-03', ['before', 'after', 'closeUp'], {hasPhotoConsent: true});
const DECEMBER_ITEMS = createItems('2026-12-20', ['december'], {type: 'hybrid'});
const ITEMS = [...JANUARY_ITEMS, ...DECEMBER_ITEMS];
const ITEMS_BY_DATE = {'2026-12-20': DECEMBER_ITEMS, '2027-01-03': JANUARY_ITEMS};

const listFilteredIds = filters => listIds(listNewestItems(filterItems(ITEMS_BY_DATE, filters), 10));

test("sorts the newest set first, and keeps the order of a set's photos", () => {
  expect(listIds(listNewestItems(ITEMS_BY_DATE, 10))).toEqual(['before', 'after', 'closeUp', 'december']);
});

test("sorts a day's sets by when they were created", () => {
  const createItem = (id, createdAt) => ({photo: {id}, lashSet: {id, date: '2027-01-03', createdAt}});
  const dayItems = [createItem('morning', '2027-01-03T09:00:00Z'), createItem('evening', '2027-01-03T18:00:00Z')];
  expect(listIds(listNewestItems({'2027-01-03': dayItems}, 10))).toEqual(['evening', 'morning']);
});

test('lists whole days, and no more of them than the count needs', () => {
  expect(listIds(listNewestItems(ITEMS_BY_DATE, 2))).toEqual(['before', 'after', 'closeUp']);
});

test('filters by type', () => {
  expect(listFilteredIds({type: 'hybrid', isConsentRequired: false})).toEqual(['december']);
});

test('filters by consent', () => {
  expect(listFilteredIds({type: null, isConsentRequired: true})).toEqual(['before', 'after', 'closeUp']);
});

test('starts each month with its heading and a new row', () => {
  const rows = listRows(ITEMS, 2).map(row => row.month ?? listIds(row.items));
  expect(rows).toEqual(['2027-01', ['before', 'after'], ['closeUp'], '2026-12', ['december']]);
});

describe('a scan of 2,400 photos in four batches', () => {
  const entries = range(4).map(index => ({client: {id: `client-${index}`}, summary: {setCount: 100}}));
  const store = {
    getClient: id => ({id}),
    async readRecordsOfClients([clientId]) {
      const lashSets = range(100).map(index => ({id: `${clientId}/${index}`, clientId, date: '2027-01-03'}));
      return {lashSets, photosBySetId: new Map(lashSets.map(({id}) => [id, Array(6).fill({})]))};
    },
  };
  const runScan = onProgress =>
    createGalleryScan(undefined, [])(store, entries, {signal: new AbortController().signal, onProgress});

  test('reports the photos of each batch as it is read', async () => {
    const reportedCounts = [];
    await runScan(itemsByDate => reportedCounts.push(countItems(itemsByDate)));
    expect(reportedCounts).toEqual([600, 1200, 1800, 2400]);
  });

  test('resolves with all of them', async () => {
    expect(countItems(await runScan(() => {}))).toBe(2400);
  });
});
