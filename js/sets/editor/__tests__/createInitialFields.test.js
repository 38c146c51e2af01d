import {createInitialFields} from '../createInitialFields';

const TODAY = '2027-01-29';
const LAST_SET = {
  date: '2027-01-15',
  styleName: 'Wispy cat',
  type: 'hybrid',
  visitType: 'full',
  map: {zones: [], strokes: []},
  products: 'Primer',
  glue: 'Clear glue',
  durationMin: 75,
  glueBatch: 'B-240',
  retentionPercent: 60,
  humidityPercent: 48,
  notes: 'Watery left eye',
};

test('a first set is a classic full set dated today', () => {
  expect(createInitialFields({today: TODAY})).toEqual({date: TODAY, type: 'classic', visitType: 'full'});
});

test('a new set takes only the type from the last set', () => {
  const fields = createInitialFields({lastSet: LAST_SET, today: TODAY});

  expect(fields).toEqual({date: TODAY, type: 'hybrid', visitType: 'full'});
});

test('a repeat copies the look and the products, but nothing about the visit', () => {
  expect(createInitialFields({lastSet: LAST_SET, repeatedSet: LAST_SET, today: TODAY})).toEqual({
    date: TODAY,
    styleName: 'Wispy cat',
    type: 'hybrid',
    visitType: 'infill',
    map: {zones: [], strokes: []},
    products: 'Primer',
    glue: 'Clear glue',
    durationMin: 75,
  });
});

test.each([
  ['28 days old', 'infill', {date: '2027-01-01'}],
  ['29 days old', 'full', {date: '2026-12-31'}],
  ['a lift', 'full', {type: 'lift'}],
  ['a removal', 'full', {visitType: 'removal'}],
])('when the last set is %s, a repeat of any set has the visit type %s', (_description, expectedType, overrides) => {
  const repeatedSet = {...LAST_SET, date: '2026-06-01'};

  const {visitType} = createInitialFields({lastSet: {...LAST_SET, ...overrides}, repeatedSet, today: TODAY});

  expect(visitType).toBe(expectedType);
});
