import {convertToFields, convertToFormValues} from '../formValues';

test('a stored zero is shown, and a missing number is empty', () => {
  expect(convertToFormValues({retentionPercent: 0})).toMatchObject({retentionPercent: '0', humidityPercent: ''});
});

test('text is trimmed and numbers are parsed', () => {
  expect(convertToFields({glue: ' Clear ', durationMin: '075'})).toEqual({glue: 'Clear', durationMin: 75});
});

test('empty input is stored as null', () => {
  expect(convertToFields({notes: ' ', durationMin: ''})).toEqual({notes: null, durationMin: null});
});
