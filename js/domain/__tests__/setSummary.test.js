import {formatPatchTest, formatSetAge, getSetTitle, getSetTypeLabel, isInfillDue} from '../setSummary';

const TODAY = '2027-01-29';

test('the title of a set is its style name', () => {
  expect(getSetTitle({styleName: 'Wispy cat', type: 'hybrid'})).toBe('Wispy cat');
});

test.each([
  [{type: 'hybrid'}, 'Hybrid set'],
  [{type: 'hybrid', visitType: 'removal'}, 'Lash removal'],
  [{type: 'lift'}, 'Lash lift'],
  [{type: 'lift', tint: {}}, 'Lift and tint'],
])('without a style name, %j has the title "%s"', (lashSet, expectedTitle) => {
  expect(getSetTitle({styleName: null, ...lashSet})).toBe(expectedTitle);
});

test.each([
  ['2027-01-28', 'Yesterday'],
  ['2027-01-01', '28 days ago'],
  ['2026-12-31', '4 wk ago'],
])('the age of a set of %s is "%s"', (date, expectedText) => {
  expect(formatSetAge(date, TODAY)).toBe(expectedText);
});

test('an unknown type is shown as stored', () => {
  expect(getSetTypeLabel('anime')).toBe('anime');
});

test('a patch test is formatted with its result and date', () => {
  expect(formatPatchTest({result: 'passed', date: '2026-09-14'})).toBe('Patch test passed 14 Sep 2026');
});

describe('isInfillDue', () => {
  test.each([
    [13, false, '2027-01-16'],
    [14, true, '2027-01-15'],
    [28, true, '2027-01-01'],
    [29, false, '2026-12-31'],
  ])('%i days after a set is %s', (_ageDays, expectedResult, lastSetAt) => {
    expect(isInfillDue({lastSetAt, type: 'classic', visitType: 'full'}, TODAY)).toBe(expectedResult);
  });

  test('is false after a lift', () => {
    expect(isInfillDue({lastSetAt: '2027-01-10', type: 'lift', visitType: null}, TODAY)).toBe(false);
  });

  test('is false after a removal', () => {
    expect(isInfillDue({lastSetAt: '2027-01-10', type: 'volume', visitType: 'removal'}, TODAY)).toBe(false);
  });

  test('is false without a set', () => {
    expect(isInfillDue(undefined, TODAY)).toBe(false);
  });
});
