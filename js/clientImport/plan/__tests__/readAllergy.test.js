import {readAllergy} from '../readAllergy';

const createAnswer = (text, title = '') => ({field: 'allergies', title, text});
const createNote = text => ({field: 'notes', title: '', text});

test.each(['Tape', 'No latex', 'None except latex', 'Not sure', '?', 'No?', 'no 🥜'])(
  'the allergy cell "%s" sets the flag',
  cell => {
    expect(readAllergy([createAnswer(cell)])).toMatchObject({hasAllergy: true, allergyDetails: cell});
  },
);

test('the allergy cell "Yes" sets the flag without details', () => {
  expect(readAllergy([createAnswer('Yes', 'Any allergies?')])).toMatchObject({hasAllergy: true, allergyDetails: ''});
});

test.each(['none', 'None.', 'No', 'N/A', 'FALSE', 'NKA', 'No allergies', 'None known', 'Not that I know of'])(
  'the allergy cell "%s" means "No known allergies"',
  cell => {
    expect(readAllergy([createAnswer(cell)])).toMatchObject({hasAllergy: false, hasNoKnownAllergies: true});
  },
);

test.each([
  'Latex allergy',
  'ALLERGIC TO TAPE!',
  'Reacted to black glue',
  'Sensitive to latex',
  'Glue sensitivity',
  'No allergies except tape',
  'Allergies: No, only tape',
  'Alérgica al látex',
  'Got a rash last time',
  'Lids inflamed',
  'Contact dermatitis from tint',
  'Sore after the last set',
  'Cyanoacrylate!!',
  'Hypersensitive to tape',
  'Pflasterallergie',
  'Failed her patch test',
  'Likes 0.07 fans. Allergic to:\n- latex\n- tape',
])('the note "%s" sets the flag, with its whole text', note => {
  expect(readAllergy([createNote(note)])).toMatchObject({hasAllergy: true, allergyDetails: note});
});

test.each([
  'No allergies',
  'No known allergies. Likes a cat eye',
  'Allergies: none',
  'Allergies? No.',
  'Allergies:\nNone',
  'No allergies or sensitivities',
  'Never had an allergic reaction',
  'No reaction to the patch test',
  'Prefers hypoallergenic tape',
  'Failed to turn up',
  'Black glue, long-lasting',
  'Referred by Rashida Mitchell',
])('the note "%s" does not set the flag', note => {
  expect(readAllergy([createNote(note)]).hasAllergy).toBe(false);
});

test.each([
  ['FALSE', true],
  ['TRUE', false],
])('"%s" under the title "No allergies" gives the flag %s', (cell, expectedFlag) => {
  expect(readAllergy([createAnswer(cell, 'No allergies')]).hasAllergy).toBe(expectedFlag);
});

test('a note sets the flag although the allergy cell says "none"', () => {
  expect(readAllergy([createAnswer('none'), createNote('Allergic to latex')])).toMatchObject({
    hasAllergy: true,
    hasNoKnownAllergies: false,
  });
});
