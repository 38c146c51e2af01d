import {listSetFields} from '../listSetFields';

test('formats each value with its unit', () => {
  const lashSet = {date: '2026-12-27', durationMin: 75, humidityPercent: 52};
  expect(listSetFields(lashSet, ['date', 'durationMin', 'humidityPercent'])).toEqual([
    {label: 'Date', value: '27 Dec 2026'},
    {label: 'Duration', value: '75 min'},
    {label: 'Humidity', value: '52%'},
  ]);
});

test('omits null and missing fields', () => {
  expect(listSetFields({glue: null}, ['glue', 'notes'])).toEqual([]);
});

test('keeps a value of 0', () => {
  expect(listSetFields({retentionPercent: 0}, ['retentionPercent'])).toEqual([{label: 'Retention', value: '0%'}]);
});
