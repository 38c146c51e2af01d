import {listOverlongTexts, mergeFields} from '../mergeFields';

function mergeWith(targetFields, sourceFields) {
  const client = {name: 'Mara Vint', hasAllergy: false};
  return mergeFields({...client, ...targetFields}, {...client, ...sourceFields});
}

test('fills the empty fields', () => {
  expect(mergeWith({phone: '555-0100'}, {email: 'mara@example.com', birthDate: '1995-04-03'})).toEqual({
    email: 'mara@example.com',
    birthDate: '1995-04-03',
  });
});

test('keeps both texts', () => {
  expect(mergeWith({notes: 'Pays cash'}, {notes: 'Likes cat'})).toEqual({notes: 'Pays cash\nLikes cat'});
});

test('keeps an allergy that the other text only mentions', () => {
  expect(
    mergeWith({hasAllergy: true, allergyDetails: 'Use tape instead'}, {hasAllergy: true, allergyDetails: 'Tape'}),
  ).toEqual({
    allergyDetails: 'Use tape instead\nTape',
  });
});

test('flags the client with the details that the duplicate still had to review', () => {
  expect(mergeWith({}, {supersededValues: [{field: 'allergyDetails', value: 'Latex'}]})).toEqual({
    hasAllergy: true,
    allergyDetails: 'Latex',
  });
});

test('puts a phone that the duplicate still had to review into the notes', () => {
  expect(mergeWith({}, {phone: '555-0100', supersededValues: [{field: 'phone', value: '555-0101'}]})).toEqual({
    phone: '555-0100',
    notes: 'Phone: 555-0101',
  });
});

test('puts another name and phone into the notes', () => {
  expect(mergeWith({phone: '555-0100'}, {name: 'Mara Berg', phone: '555-0101'})).toEqual({
    notes: 'Name: Mara Berg\nPhone: 555-0101',
  });
});

test('does not note the same phone in another form', () => {
  expect(mergeWith({phone: '+44 7700 900142'}, {phone: '07700900142'})).toEqual({});
});

test('keeps the conditions of both', () => {
  expect(mergeWith({healthConditions: ['glasses']}, {healthConditions: ['dry_eyes', 'glasses']})).toEqual({
    healthConditions: ['glasses', 'dry_eyes'],
  });
});

test('keeps a refusal to post photos', () => {
  expect(mergeWith({hasPhotoConsent: true}, {hasPhotoConsent: false})).toEqual({hasPhotoConsent: false});
});

test('brings an archived client back for a duplicate that is in the list', () => {
  expect(mergeWith({isArchived: true}, {})).toEqual({isArchived: false});
});

test('reports a text that is too long instead of cutting it', () => {
  const fields = mergeWith({allergyDetails: 'a'.repeat(300)}, {allergyDetails: 'b'.repeat(204)});

  expect(listOverlongTexts(fields)).toEqual([{fieldName: 'allergyDetails', excessLength: 5}]);
});
