import {readAllergy} from '../readAllergy';

test.each(['Tape', 'No latex', 'None except latex', 'Not sure'])('the allergy cell "%s" sets the flag', cell => {
  expect(readAllergy({allergies: [cell]})).toEqual({hasAllergy: true, allergyDetails: cell});
});

test('the allergy cell "Yes" sets the flag without details', () => {
  expect(readAllergy({allergies: ['Yes']})).toEqual({hasAllergy: true, allergyDetails: ''});
});

test.each(['none', 'None.', 'No', 'N/A', '-', 'FALSE', 'NKA', 'No allergies', 'None known', 'Not that I know of'])(
  'the allergy cell "%s" does not set the flag',
  cell => {
    expect(readAllergy({allergies: [cell]})).toEqual({hasAllergy: false, allergyDetails: ''});
  },
);

test.each([
  'Latex allergy',
  'ALLERGIC TO TAPE!',
  'Reacted to black glue',
  'Sensitive to latex',
  'Glue sensitivity',
  'No mascara, allergic to latex',
  'No allergies except latex',
  'Not allergic to tape, allergic to latex',
  'Allergies: no latex',
  'Alérgica al látex',
])('the note "%s" sets the flag', note => {
  expect(readAllergy({notes: [note]})).toEqual({hasAllergy: true, allergyDetails: note});
});

test.each([
  'No allergies',
  'No known allergies, likes a cat eye',
  'No allergies but likes it short',
  'Allergies: none',
  'Allergies? No.',
  'Allergies:\nNone',
  'No allergies or sensitivities',
  'Sensitive eyes',
  'Doesn’t have any allergies',
  'Never had an allergic reaction',
  'No reaction to the patch test',
  'Allergy test passed',
  'Ask about allergies',
  'Prefers hypoallergenic tape',
])('the note "%s" does not set the flag', note => {
  expect(readAllergy({notes: [note]}).hasAllergy).toBe(false);
});

test('the details hold only the sentence that states the allergy', () => {
  const {allergyDetails} = readAllergy({notes: ['Likes 0.07 fans. Allergic to latex. Comes on Fridays.']});

  expect(allergyDetails).toBe('Allergic to latex.');
});

test('a note sets the flag although the allergy cell says "none"', () => {
  expect(readAllergy({allergies: ['none'], notes: ['Allergic to latex']}).hasAllergy).toBe(true);
});

test('the details hold the list under an allergy heading', () => {
  const {allergyDetails} = readAllergy({notes: ['Allergic to:\n- latex\n- tape\nComes on Fridays']});

  expect(allergyDetails).toBe('Allergic to: latex, tape');
});

test('a note supplies the details of a "yes" in the flag column', () => {
  expect(readAllergy({hasAllergy: ['yes'], notes: ['Allergic to latex']}).allergyDetails).toBe('Allergic to latex');
});

test('a named allergy sets the flag although the flag column says "no"', () => {
  expect(readAllergy({hasAllergy: ['no'], allergies: ['Latex']}).hasAllergy).toBe(true);
});
