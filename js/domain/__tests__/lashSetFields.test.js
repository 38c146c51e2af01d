import {SCHEMAS} from '../../api/generated/constants';
import {LASH_SET_FIELDS, listFieldValues} from '../lashSetFields';

const {date, durationMin, glue, humidityPercent, notes, retentionPercent} = LASH_SET_FIELDS;

test('every field of the API has a definition', () => {
  expect(Object.keys(LASH_SET_FIELDS).sort()).toEqual(Object.keys(SCHEMAS.LashSetFields.properties).sort());
});

test('formats each value with its unit', () => {
  const lashSet = {date: '2026-12-27', durationMin: 75, humidityPercent: 52};
  expect(listFieldValues(lashSet, [date, durationMin, humidityPercent])).toMatchObject([
    {label: 'Date', value: '27 Dec 2026'},
    {label: 'Duration', value: '75 min'},
    {label: 'Humidity', value: '52%'},
  ]);
});

test('omits null and missing fields', () => {
  expect(listFieldValues({glue: null}, [glue, notes])).toEqual([]);
});

test('keeps a value of 0', () => {
  expect(listFieldValues({retentionPercent: 0}, [retentionPercent])).toMatchObject([{label: 'Retention', value: '0%'}]);
});
