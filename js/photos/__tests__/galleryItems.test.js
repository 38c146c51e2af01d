import {filterItems, listRows, sortItems} from '../gallery/galleryItems';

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
