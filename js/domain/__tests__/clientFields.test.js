import {listClientFields, normalizeClientFields} from '../clientFields';

test('normalizeClientFields normalizes the given text fields and adds no others', () => {
  expect(normalizeClientFields({name: ' Mara ', email: '', hasAllergy: false})).toStrictEqual({
    name: 'Mara',
    email: null,
    hasAllergy: false,
  });
});

describe('listClientFields', () => {
  test('formats the fields of a section that have a value', () => {
    expect(listClientFields({phone: null, handle: 'mara.v', preferences: 'Wispy'}, 'contact')).toEqual([
      {fieldName: 'handle', label: 'Social handle', value: '@mara.v'},
    ]);
  });

  test('shows an option from a newer release as stored', () => {
    expect(listClientFields({eyeShape: 'protruding'}, 'lashes')).toMatchObject([{value: 'protruding'}]);
  });
});
