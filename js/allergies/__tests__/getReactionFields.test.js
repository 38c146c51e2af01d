import {getReactionFields, getReactionProductName} from '../getReactionFields';

test('flags an unflagged client with the product', () => {
  expect(getReactionFields({hasAllergy: false}, 'Ultra Bond')).toEqual({
    hasAllergy: true,
    allergyDetails: 'Reacted to Ultra Bond',
  });
});

test('flags an unflagged client when no product was recorded', () => {
  expect(getReactionFields({hasAllergy: false}, null)).toEqual({hasAllergy: true});
});

test.each([
  ['Latex', 'Latex\nReacted to Ultra Bond'],
  ['Use Ultra Bond instead', 'Use Ultra Bond instead\nReacted to Ultra Bond'],
])('appends the product to "%s"', (allergyDetails, expectedDetails) => {
  expect(getReactionFields({hasAllergy: true, allergyDetails}, 'Ultra Bond')).toEqual({
    allergyDetails: expectedDetails,
  });
});

test.each(['Latex, ultra bond.', 'Latex\nReacted to Ultra Bond'])(
  'changes nothing when the warning is "%s"',
  allergyDetails => {
    expect(getReactionFields({hasAllergy: true, allergyDetails}, 'Ultra Bond')).toEqual({});
  },
);

test('leaves the details alone when the product does not fit', () => {
  expect(getReactionFields({hasAllergy: false, allergyDetails: 'a'.repeat(495)}, 'Ultra Bond')).toEqual({
    hasAllergy: true,
  });
});

test.each([
  [{type: 'classic', glue: 'Onyx 7'}, 'Onyx 7'],
  [{type: 'classic'}, null],
  [{type: 'lift'}, 'lash lift'],
  [{type: 'lift', tint: {}}, 'lash lift and tint'],
])('the product of a reaction to %j is %j', (lashSet, expectedName) => {
  expect(getReactionProductName(lashSet)).toBe(expectedName);
});
