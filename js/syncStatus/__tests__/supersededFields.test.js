import {REVIEWABLE_FIELDS} from '../../api/generated/constants';
import {combineTexts, REVIEW_FIELDS} from '../supersededFields';

const REVIEWABLE_PAIRS = Object.entries(REVIEWABLE_FIELDS).flatMap(([entity, fieldNames]) =>
  fieldNames.map(fieldName => [entity, fieldName]),
);

test.each(REVIEWABLE_PAIRS)('a superseded %s %s has a label', (entity, fieldName) => {
  expect(REVIEW_FIELDS[entity][fieldName].label).toEqual(expect.any(String));
});

test('a line that both texts have is kept once', () => {
  expect(combineTexts('Latex\nTape', 'Latex\nGel pads')).toBe('Latex\nTape\nGel pads');
});

test('a line that is only part of a current line is kept', () => {
  expect(combineTexts('Tape is fine', 'Tape')).toBe('Tape is fine\nTape');
});
