import {findMatchingAllergens, findMatchingReactions} from '../allergens';

function createFlaggedClient(allergyDetails) {
  return {hasAllergy: true, allergyDetails};
}

describe('findMatchingAllergens', () => {
  test.each([
    ['Cyanoacrylate', 'Acrylates copolymer', 'Cyanoacrylate'],
    ['acrylates', 'Ethyl cyanoacrylate glue', 'Cyanoacrylate'],
    ['Carbon black', 'Pigment CI 77266', 'Carbon black'],
    ['CI77266', 'Carbon-black glue', 'Carbon black'],
    ['Latex', 'Natural rubber bond', 'Latex'],
    ['Gel pads sting.', 'Hydrogel patches', 'Gel pads'],
    ['Pads sting', 'Gel pads', 'Gel pads'],
    ['Gel pads', 'Collagen under-eye pads', 'Gel pads'],
    ['Superglue', 'Cyano glue', 'Cyanoacrylate'],
    ['Lash adhesive', 'Sky glue', 'Lash adhesive'],
    ['Tape', 'Micropore', 'Tape'],
    ['Formaldehyde', 'Contains formalin', 'Formaldehyde'],
  ])('matches the allergy "%s" with its other name in "%s"', (allergyDetails, productText, expectedAllergen) => {
    expect(findMatchingAllergens(productText, createFlaggedClient(allergyDetails))).toEqual([expectedAllergen]);
  });

  test('ignores case and accents', () => {
    expect(findMatchingAllergens('Cola de LÁTEX', createFlaggedClient('latex'))).toEqual(['Latex']);
  });

  test.each([
    'Latex-free glue',
    'latex free',
    'Latex\u2011free',
    'No latex',
    'Non-latex glue',
    'Made without natural rubber latex',
    'Free from formaldehyde and latex',
    'Latex & formaldehyde free',
    'Latex- and formaldehyde-free',
    'Doesn’t contain latex',
    'Latex, formaldehyde and cruelty free',
    'Free from: parabens, latex and oil',
    'No added latex',
    'Latex - free',
  ])('does not match the negation "%s"', productText => {
    expect(findMatchingAllergens(productText, createFlaggedClient('Latex'))).toEqual([]);
  });

  test.each([
    ['Latex', 'Latex-free glue, latex tape'],
    ['Latex', 'Formaldehyde-free latex glue'],
    ['Tape', 'Tape and latex-free glue'],
    ['Latex', 'Not latex free'],
    ['Latex', 'No formaldehyde, latex tape'],
    ['Tape', 'Tape, free sample'],
    ['Gel pads', 'Lint-free gel pads'],
  ])('matches %s beside the negation in "%s"', (allergen, productText) => {
    expect(findMatchingAllergens(productText, createFlaggedClient(allergen))).toEqual([allergen]);
  });

  test.each(['No latex!', 'Needs latex-free glue'])('reads the details "%s" as an allergy', allergyDetails => {
    expect(findMatchingAllergens('Latex glue', createFlaggedClient(allergyDetails))).toEqual(['Latex']);
  });

  test('matches an uncommon allergen named in a sentence', () => {
    const client = createFlaggedClient('Very allergic to lanolin and tea tree oil.');

    expect(findMatchingAllergens('Tea tree cleanser', client)).toEqual(['tea tree oil']);
  });

  test.each([
    ['Lanolin makes her eyes water', 'Lanolin balm', 'Lanolin'],
    ['She’s allergic to aloe vera', 'Aloe cleanser', 'aloe vera'],
    ['Can’t have primer', 'Foam, primer', 'primer'],
    ['Got puffy lids from tint last time', 'Black tint', 'tint'],
    ['Fragrance + lanolin', 'Lanolin', 'lanolin'],
    ['Latex and glue', 'Sky glue', 'glue'],
    ['Clear sensitive glue', 'Sensitive clear', 'Clear sensitive glue'],
    ['Use caution with latex', 'Latex glue', 'Latex'],
    ['Use latex free', 'Latex glue', 'Latex'],
  ])('matches the details "%s" with "%s"', (allergyDetails, productText, expectedAllergen) => {
    expect(findMatchingAllergens(productText, createFlaggedClient(allergyDetails))).toEqual([expectedAllergen]);
  });

  test.each([
    ['Gel pads sting, use tape instead', 'Tape'],
    ['Carbon black. Use clear glue only.', 'Clear glue'],
    ['Latex (tape is fine)', 'Tape'],
    ['Tape, but not allergic to latex', 'Latex glue'],
  ])('does not match the alternative that "%s" names', (allergyDetails, productText) => {
    expect(findMatchingAllergens(productText, createFlaggedClient(allergyDetails))).toEqual([]);
  });

  test.each([
    ['Latex in glue', 'Latex-free glue'],
    ['Needs latex-free lash glue', 'Latex-free glue'],
    ['Latex. Sensitive eyes.', 'Eye cleanser'],
    ['Ultra Bond glue', 'Ultra Clear glue'],
    ['Gel pads', 'Foam eye pads'],
  ])('does not match "%s" with "%s" by a general word', (allergyDetails, productText) => {
    expect(findMatchingAllergens(productText, createFlaggedClient(allergyDetails))).toEqual([]);
  });

  test('does not match the negation of an uncommon allergen', () => {
    expect(findMatchingAllergens('Fragrance-free cleanser', createFlaggedClient('Fragrance'))).toEqual([]);
  });

  test('does not match a word that describes the allergy', () => {
    expect(findMatchingAllergens('Clear sensitive glue', createFlaggedClient('Sensitive to latex'))).toEqual([]);
  });

  test('does not match part of a word', () => {
    expect(findMatchingAllergens('Tapered lashes', createFlaggedClient('Tape'))).toEqual([]);
  });

  test('ignores the details of a client whose flag is off', () => {
    expect(findMatchingAllergens('Latex glue', {hasAllergy: false, allergyDetails: 'Latex'})).toEqual([]);
  });
});

describe('findMatchingReactions', () => {
  const reaction = {result: 'reacted', productName: 'Ultra Bond glue'};

  test('matches a product without its generic word', () => {
    expect(findMatchingReactions('ultra bond 5 ml', [reaction])).toEqual([reaction]);
  });

  test.each([
    ['London Lash Lady Bond', 'Lady Bond'],
    ['Ultra Bond 5ml', 'Ultra Bond 10 ml'],
    ['UltraBond', 'Ultra Bond'],
    ['Sky glue, gel pads', 'Primer, hydrogel patches'],
  ])('matches the tested product "%s" written as "%s"', (productName, productText) => {
    expect(findMatchingReactions(productText, [{...reaction, productName}])).toHaveLength(1);
  });

  test('does not match another product of the same brand', () => {
    const brandReaction = {...reaction, productName: 'London Lash Lady Bond'};

    expect(findMatchingReactions('London Lash primer', [brandReaction])).toEqual([]);
  });

  test('does not match another product with a word in common', () => {
    expect(findMatchingReactions('Ultra Clear glue', [reaction])).toEqual([]);
  });

  test('matches a product whose own name is a negation', () => {
    const latexFreeReaction = {result: 'reacted', productName: 'Latex-free glue'};

    expect(findMatchingReactions('Latex free glue', [latexFreeReaction])).toEqual([latexFreeReaction]);
  });

  test('does not match a negated list', () => {
    expect(findMatchingReactions('Latex and formaldehyde free', [{...reaction, productName: 'Latex'}])).toEqual([]);
  });

  test('ignores a passed test', () => {
    expect(findMatchingReactions('Ultra Bond glue', [{...reaction, result: 'passed'}])).toEqual([]);
  });

  test('ignores a reaction without a product name', () => {
    expect(findMatchingReactions('Ultra Bond glue', [{...reaction, productName: null}])).toEqual([]);
  });
});
