import {listHealthLabels} from '../consultation';

const TODAY = '2027-01-10';

test.each([
  ['2009-01-11', ['Under 18 (age 17)']],
  ['2009-01-10', []],
  [null, []],
])('a client born on %s has the labels %j', (birthDate, expectedLabels) => {
  expect(listHealthLabels({birthDate}, TODAY)).toEqual(expectedLabels);
});

test('the age comes before the conditions', () => {
  expect(listHealthLabels({birthDate: '2010-06-01', healthConditions: ['contact_lenses']}, TODAY)).toEqual([
    'Under 18 (age 16)',
    'Contact lenses',
  ]);
});

test('a condition from a newer release is shown as stored', () => {
  expect(listHealthLabels({healthConditions: ['alopecia']}, TODAY)).toEqual(['alopecia']);
});
