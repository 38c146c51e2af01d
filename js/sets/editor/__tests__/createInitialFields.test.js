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
  reactionDetails: 'Red lids',
};

test('a first set is a classic full set dated today', () => {
  expect(createInitialFields({lashSets: [], today: TODAY})).toEqual({date: TODAY, type: 'classic', visitType: 'full'});
});

test('a new set takes only the type from the last set', () => {
  const fields = createInitialFields({lashSets: [LAST_SET], today: TODAY});

  expect(fields).toEqual({date: TODAY, type: 'hybrid', visitType: 'full'});
});

test('a repeat copies the look and the products, but nothing about the visit', () => {
  expect(createInitialFields({lashSets: [LAST_SET], repeatedSet: LAST_SET, today: TODAY})).toEqual({
    date: TODAY,
    styleName: 'Wispy cat',
    type: 'hybrid',
    visitType: 'infill',
    map: {zones: [], strokes: []},
    products: 'Primer',
    glue: 'Clear glue',
  });
});

test.each([
  ['28 days old', 'infill', {date: '2027-01-01'}],
  ['29 days old', 'full', {date: '2026-12-31'}],
  ['a lift', 'full', {type: 'lift'}],
  ['a removal', 'full', {visitType: 'removal'}],
])('when the last set is %s, a repeat of any set has the visit type %s', (_description, expectedType, overrides) => {
  const repeatedSet = {...LAST_SET, date: '2026-06-01'};

  const {visitType} = createInitialFields({lashSets: [{...LAST_SET, ...overrides}], repeatedSet, today: TODAY});

  expect(visitType).toBe(expectedType);
});

test('a repeat copies a lift and its tint', () => {
  const repeatedSet = {date: '2026-12-01', type: 'lift', lift: {shieldSize: 'M1'}, tint: {shade: 'Brown'}};

  const fields = createInitialFields({lashSets: [repeatedSet], repeatedSet, today: TODAY});

  expect(fields).toMatchObject({lift: {shieldSize: 'M1'}, tint: {shade: 'Brown'}});
});

test('a repeat leaves out the map that an earlier release stored on a lift', () => {
  const repeatedSet = {...LAST_SET, type: 'lift'};

  expect(createInitialFields({lashSets: [repeatedSet], repeatedSet, today: TODAY})).not.toHaveProperty('map');
});

describe('the duration of a repeat', () => {
  const FULL_SET = {date: '2027-01-15', type: 'volume', visitType: 'full', durationMin: 150};
  const INFILL = {date: '2026-12-20', type: 'volume', visitType: 'infill', durationMin: 70};
  const LIFT = {date: '2026-06-01', type: 'lift', visitType: 'full', durationMin: 45};

  test.each([
    ['an infill takes that of the last infill', [FULL_SET, INFILL], FULL_SET, 70],
    ['a first infill has none', [FULL_SET], FULL_SET, undefined],
    ['a full set takes that of the last full set', [INFILL, LIFT, {...FULL_SET, date: '2026-01-01'}], INFILL, 150],
    ['a lift takes that of the last lift', [FULL_SET, LIFT], LIFT, 45],
    ['a visit without a duration is skipped', [{...INFILL, date: '2027-01-15', durationMin: null}, INFILL], INFILL, 70],
  ])('%s', (_description, lashSets, repeatedSet, expectedDurationMin) => {
    expect(createInitialFields({lashSets, repeatedSet, today: TODAY}).durationMin).toBe(expectedDurationMin);
  });
});
