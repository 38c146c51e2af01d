import {range} from 'es-toolkit';
import {createGalleryScan, filterItems, listRows, sortItems} from '../gallery/galleryItems';

function createItems(date, photoIds, {type = 'classic', hasPhotoConsent = false} = {}) {
  const lashSet = {id: date, date, createdAt: date, type};
  return photoIds.map(id => ({photo: {id}, lashSet, hasPhotoConsent}));
}

const listIds = items => items.map(item => item.photo.id);

const JANUARY_ITEMS = createItems('2027-01-03', ['before', 'after', 'closeUp'], {hasPhotoConsent: true});
const DECEMBER_ITEMS = createItems('2026-12-20', ['december'], {type: 'hybrid'});
const ITEMS = [...JANUARY_ITEMS, ...DECEMBER_ITEMS];

test("sorts the newest set first, and keeps the order of a set's photos", () => {
  expect(listIds(sortItems([...DECEMBER_ITEMS, ...JANUARY_ITEMS]))).toEqual(['before', 'after', 'closeUp', 'december']);
});

test('filters by type', () => {
  expect(listIds(filterItems(ITEMS, {type: 'hybrid', isConsentRequired: false}))).toEqual(['december']);
});

test('filters by consent', () => {
  expect(listIds(filterItems(ITEMS, {type: null, isConsentRequired: true}))).toEqual(['before', 'after', 'closeUp']);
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
      const lashSets = range(100).map(index => ({id: `${clientId}/${index}`, clientId}));
      return {lashSets, photosBySetId: new Map(lashSets.map(({id}) => [id, Array(6).fill({})]))};
    },
  };
  const runScan = onProgress =>
    createGalleryScan(undefined, [])(store, entries, {signal: new AbortController().signal, onProgress});

  test('stops reporting progress after 1,000', async () => {
    const reportedCounts = [];
    await runScan(items => reportedCounts.push(items.length));
    expect(reportedCounts).toEqual([600, 1200]);
  });

  test('resolves with all of them', async () => {
    expect(await runScan(() => {})).toHaveLength(2400);
  });
});
