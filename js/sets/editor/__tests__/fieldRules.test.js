import {createDateRules, createFieldRules} from '../formValues';

test.each([
  ['durationMin', '', true],
  ['durationMin', '0', true],
  ['durationMin', '600', true],
  ['durationMin', '601', 'Enter 0 to 600.'],
  ['durationMin', '1.5', 'Use a whole number.'],
  ['retentionPercent', '101', 'Enter 0 to 100.'],
  ['humidityPercent', '101', 'Enter 0 to 100.'],
])('validating %s "%s" gives %s', (fieldName, text, expectedResult) => {
  expect(createFieldRules(fieldName).validate(text)).toBe(expectedResult);
});

test.each([
  ['styleName', 80],
  ['products', 500],
  ['glue', 120],
  ['glueBatch', 40],
  ['notes', 2000],
])('%s is limited to %i code points', (fieldName, maxLength) => {
  const {validate} = createFieldRules(fieldName);

  expect(validate('🌸'.repeat(maxLength))).toBe(true);
  expect(validate('🌸'.repeat(maxLength + 1))).toEqual(expect.any(String));
});

test('a date in the future is invalid', () => {
  expect(createDateRules().validate('2999-01-01')).toBe('Choose today or an earlier day.');
});

test('the saved date of an edited set stays valid', () => {
  expect(createDateRules('2999-01-01').validate('2999-01-01')).toBe(true);
});
