import {createClientFieldRules, listClientFields, normalizeClientFields} from '../clientFields';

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

  test('formats the consultation', () => {
    const client = {healthConditions: ['glasses', 'dry_eyes'], birthDate: '1995-04-03', hasPhotoConsent: false};
    expect(listClientFields(client, 'consultation').map(field => field.value)).toEqual([
      'Glasses, Dry eyes',
      '3 Apr 1995',
      'No',
    ]);
  });

  test('shows an option from a newer release as stored', () => {
    expect(listClientFields({eyeShape: 'protruding'}, 'lashes')).toMatchObject([{value: 'protruding'}]);
  });
});

test.each([
  ['', '', true],
  ['11/09/2026', '03/04/1995', true],
  ['11/09/2026', '99', true],
  ['11/09/2926', '', 'This date is in the future'],
  ['11/09/1994', '03/04/1995', 'This is before her date of birth'],
])('the consent date "%s" with the birth date "%s" gives %s', (consentDate, birthDate, expectedResult) => {
  expect(createClientFieldRules('consentDate').validate(consentDate, {birthDate})).toBe(expectedResult);
});

describe('with a saved consent date', () => {
  const savedClient = {birthDate: '2021-04-04', consentDate: '2020-09-09'};

  test.each([
    ['an earlier date of birth', '04/04/1995', true],
    ['a later date of birth', '04/04/2025', 'This is after her consent date'],
    ['the saved date of birth', '04/04/2021', true],
  ])('%s (%s) gives %s', (_description, birthDate, expectedResult) => {
    const {validate} = createClientFieldRules('birthDate', savedClient);

    expect(validate(birthDate, {consentDate: '09/09/2020'})).toBe(expectedResult);
  });
});

test.each(['11/09', '11/09/1026'])('the date "%s" is refused with an example', text => {
  expect(createClientFieldRules('birthDate').validate(text, {})).toMatch(/^Enter a date like \S+1995$/);
});

test.each(['\u00A0', '\u200B', '\u3000', '\u3164'])('a name of only %j is refused', name => {
  expect(createClientFieldRules('name').validate(name, {})).toBe('Enter a name');
});
