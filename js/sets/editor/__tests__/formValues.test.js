import {convertToFormValues, createFieldsToSave} from '../formValues';

const MAP = {zones: [], strokes: []};
const INFILL = {type: 'volume', visitType: 'infill', map: MAP, retentionPercent: 60};

test('a stored zero is shown, and a missing number is empty', () => {
  expect(convertToFormValues({retentionPercent: 0})).toMatchObject({retentionPercent: '0', humidityPercent: ''});
});

test('text is trimmed and numbers are parsed', () => {
  expect(createFieldsToSave({glue: ' Clear ', durationMin: '075'}, null)).toEqual({glue: 'Clear', durationMin: 75});
});

test('empty input is stored as null', () => {
  expect(createFieldsToSave({notes: ' ', durationMin: ''}, null)).toEqual({notes: null, durationMin: null});
});

describe('a new set', () => {
  const FORM_VALUES = {...INFILL, retentionPercent: '60', lift: {shieldSize: 'M'}, tint: {shade: 'Brown'}};

  test.each([
    ['an infill', {}, ['type', 'visitType', 'map', 'retentionPercent']],
    ['a full set', {visitType: 'full'}, ['type', 'visitType', 'map']],
    ['a removal', {visitType: 'removal'}, ['type', 'visitType']],
    ['a lift', {type: 'lift'}, ['type', 'lift', 'tint']],
  ])('as %s keeps only its own fields', (_description, overrides, expectedNames) => {
    const fields = createFieldsToSave({...FORM_VALUES, ...overrides}, null);

    expect(Object.keys(fields).filter(name => fields[name] !== null)).toEqual(expectedNames);
  });

  test('has no lift when its values were emptied', () => {
    expect(createFieldsToSave({type: 'lift', lift: {shieldSize: ' ', liftingDurationMin: null}}, null).lift).toBeNull();
  });

  test('keeps a tint without details', () => {
    expect(createFieldsToSave({type: 'lift', tint: {shade: ''}}, null).tint).toEqual({shade: null});
  });
});

describe('a saved set', () => {
  test('loses its map, visit type and retention when it becomes a lift', () => {
    expect(createFieldsToSave({type: 'lift'}, INFILL)).toEqual({
      type: 'lift',
      visitType: null,
      map: null,
      retentionPercent: null,
    });
  });

  test.each([
    ['lift', {type: 'lift'}],
    ['removal', {visitType: 'removal'}],
  ])('that an earlier release stored as a %s with a map keeps it', (_description, overrides) => {
    expect(createFieldsToSave({notes: 'Teary'}, {...INFILL, ...overrides})).toEqual({notes: 'Teary'});
  });
});
