import {listReactions, listWarnings, listWarningSources} from '..';
import {applyPreset} from '../../../lashMap/presets';

const REMOVAL = {type: 'classic', visitType: 'removal'};

function listDetailWarnings(allergyDetails, lashSet) {
  return listWarnings(listWarningSources({hasAllergy: true, allergyDetails}, []), lashSet);
}

function listQuotedLines(allergyDetails, products) {
  return listDetailWarnings(allergyDetails, {...REMOVAL, products}).map(warning => warning.source.line);
}

function listReactionWarnings(history, lashSet) {
  const reactions = listReactions({lashSets: [], patchTests: [], ...history});
  return listWarnings(listWarningSources({hasAllergy: false}, reactions), lashSet);
}

describe('an allergen that the treatment implies', () => {
  test.each([
    ['Cyanoacrylate', {type: 'classic', glue: 'Lady Bond'}, 'cyanoacrylate'],
    ['acrylates', {type: 'volume'}, 'cyanoacrylate'],
    ['lash glue', {type: 'hybrid', glue: 'Lady Bond'}, 'glue'],
    ['Carbon black', {type: 'classic', glue: 'Onyx 7'}, 'carbonBlack'],
    ['Carbon black', {type: 'classic'}, 'carbonBlack'],
    ['Carbon black', {type: 'classic', glue: 'Clear Hold, black on the corners'}, 'carbonBlack'],
    ['Gel nails', {type: 'classic'}, 'cyanoacrylate'],
    ['Sensitive to the fumes', {type: 'classic'}, 'glue'],
    ['Reacted to extensions at another salon', {type: 'classic'}, 'glue'],
    ['PPD', {type: 'lift', tint: {shade: 'Blue-black'}}, 'ppd'],
    ['hair dye', {type: 'lift', tint: {}}, 'ppd'],
    ['PPD', {type: 'lift', styleName: 'Lift and tint'}, 'ppd'],
    ['Perm solution', {type: 'lift'}, 'liftLotion'],
  ])('warns of "%s" in %j', (allergyDetails, lashSet, expectedKey) => {
    expect(listDetailWarnings(allergyDetails, lashSet)).toMatchObject([{impliedAllergenKey: expectedKey}]);
  });

  test.each([
    ['Carbon black', {type: 'classic', glue: 'Clear Hold'}],
    ['Cyanoacrylate', {type: 'lift'}],
    ['Cyanoacrylate', REMOVAL],
    ['PPD', {type: 'lift', styleName: 'Lift, no tint'}],
  ])('is silent about "%s" in %j', (allergyDetails, lashSet) => {
    expect(listDetailWarnings(allergyDetails, lashSet)).toEqual([]);
  });

  test.each([
    ['Perm solution', 'liftLotion'],
    ['Silicone', 'silicone'],
  ])('warns of "%s" for a lift that was left on an extension set', (allergyDetails, expectedKey) => {
    const lashSet = {type: 'classic', lift: {shieldSize: 'M'}};

    expect(listDetailWarnings(allergyDetails, lashSet)).toMatchObject([{impliedAllergenKey: expectedKey}]);
  });

  test.each([
    ['Cyanoacrylate', 'cyanoacrylate'],
    ['lash glue', 'glue'],
    ['Carbon black', 'carbonBlack'],
  ])('warns of "%s" for a map that was left on a lift', (allergyDetails, expectedKey) => {
    const lashSet = {type: 'lift', map: applyPreset(null, 'cat', 'classic')};

    expect(listDetailWarnings(allergyDetails, lashSet)).toMatchObject([{impliedAllergenKey: expectedKey}]);
  });

  test('is not ruled out by a glue that claims to be free of it', () => {
    expect(listDetailWarnings('Cyanoacrylate', {type: 'mega', glue: 'Cyanoacrylate-free'})).toHaveLength(1);
  });
});

describe('an allergen that a product names', () => {
  test.each([
    ['Silicone', 'silicone pads'],
    ['Eye pads', 'foam eye pads'],
    ['Latex lanolin', 'lanolin balm'],
    ['latex nickel aloe', 'aloe gel'],
    ['Plasters', 'micropore'],
    ['nuts', 'almond oil'],
    ['tea tree', 'melaleuca'],
    ['latex', 'Latexkleber'],
    ['latex', 'Cola de LÁTEX'],
    ['Latex', 'Natural rubber bond'],
    ['CI77266', 'Carbon-black mascara'],
    ['Gel pads sting.', 'Hydrogel patches'],
    ['Formaldehyde', 'Contains formalin'],
    ['Can’t have primer', 'Foam, primer'],
    ['Needs latex-free tape', 'Latex bonder'],
    ['Gel pads sting, use tape instead', 'Tape'],
    ['Latex', 'Latex-free bonder, latex tape'],
    ['Latex', 'Not latex free'],
    ['Latex', '100% latex'],
    ['Tape', 'Tape, free sample'],
    ['Gel pads', 'Lint-free gel pads'],
    ['Tape', 'Tape (free sample)'],
    ['Latex', 'Primer: no. Latex tape'],
    ['Latex, oils', 'Oil cleanser'],
  ])('quotes "%s" for the products "%s"', (allergyDetails, products) => {
    expect(listQuotedLines(allergyDetails, products)).toEqual([allergyDetails]);
  });

  test.each(['latex-free tape', 'Latex free', 'Latex\u2011free', 'No latex', '0% latex'])(
    'is negated in "%s"',
    products => {
      expect(listQuotedLines('Latex', products)).toEqual([]);
    },
  );

  test.each([
    ['Tape', 'Tapered lashes'],
    ['Sensitive to latex', 'Sensitive cleanser'],
    ['Latex makes her eyes water', 'Eye cleanser, rose water'],
  ])('does not match "%s" with "%s"', (allergyDetails, products) => {
    expect(listQuotedLines(allergyDetails, products)).toEqual([]);
  });

  test('quotes only the line that matches', () => {
    expect(listQuotedLines('Latex. Gel pads sting.\nNickel', 'gel pads')).toEqual(['Gel pads sting.']);
  });

  test('is placed under the field that names it', () => {
    expect(listDetailWarnings('Latex', {type: 'classic', glue: 'Latex bond'})).toMatchObject([{placement: 'glue'}]);
  });
});

describe('the allergy flag', () => {
  const LATEX_SET = {type: 'classic', products: 'Latex tape'};

  test('silences the kept details when it is off', () => {
    const client = {hasAllergy: false, allergyDetails: 'Latex'};

    expect(listWarnings(listWarningSources(client, []), LATEX_SET)).toEqual([]);
  });

  test('does not silence details that another device wrote', () => {
    const client = {hasAllergy: false, supersededValues: [{field: 'allergyDetails', value: 'Latex'}]};

    expect(listWarnings(listWarningSources(client, []), LATEX_SET)).toMatchObject([{source: {line: 'Latex'}}]);
  });
});

describe('a reaction', () => {
  test.each([
    ['London Lash Lady Bond', 'Lady Bond black'],
    ['London Lash Lady Bond', 'LL Lady Bond'],
    ['UltraBond', 'Ultra Bond'],
    ['Ultra Bond', 'UltraBond 5ml'],
    ['S+', 'Sky S+'],
  ])('to "%s" warns of the glue "%s"', (productName, glue) => {
    const patchTests = [{result: 'reacted', productName}];

    expect(listReactionWarnings({patchTests}, {type: 'classic', glue})).toMatchObject([{placement: 'glue'}]);
  });

  test('in a set warns of its glue', () => {
    const lashSets = [{glue: 'Onyx 7', reactionDetails: 'Swollen lids'}];

    expect(listReactionWarnings({lashSets}, {type: 'classic', glue: 'onyx'})).toMatchObject([{placement: 'glue'}]);
  });

  test('in a set warns of a glue whose name has no distinctive word', () => {
    const lashSets = [{glue: 'S+', reactionDetails: 'Swollen the next morning'}];

    expect(listReactionWarnings({lashSets}, {type: 'classic', glue: 'Sky S+'})).toMatchObject([{placement: 'glue'}]);
  });

  test('in a lift warns of the next lift', () => {
    const lashSets = [{type: 'lift', reactionDetails: 'Swollen lids'}];

    expect(listReactionWarnings({lashSets}, {type: 'lift'})).toMatchObject([{impliedAllergenKey: 'liftLotion'}]);
  });

  test('in an extension set that also holds a lift warns of the next lift', () => {
    const lashSets = [{type: 'classic', lift: {shieldSize: 'M'}, reactionDetails: 'Swollen lids'}];

    expect(listReactionWarnings({lashSets}, {type: 'lift'})).toMatchObject([{impliedAllergenKey: 'liftLotion'}]);
  });

  test('in a patch test warns of a product that only its notes name', () => {
    const patchTests = [{result: 'reacted', notes: 'Onyx behind the ear'}];

    expect(listReactionWarnings({patchTests}, {type: 'classic', glue: 'Onyx 7'})).toMatchObject([{placement: 'glue'}]);
  });

  test('raises one warning for a repeat of its set', () => {
    const lashSet = {type: 'classic', glue: 'Fast glue', products: 'Gel pads'};

    expect(listReactionWarnings({lashSets: [{...lashSet, reactionDetails: 'Itching'}]}, lashSet)).toHaveLength(1);
  });

  test('does not warn of an unrelated glue', () => {
    const patchTests = [{result: 'reacted', productName: 'London Lash Lady Bond'}];

    expect(listReactionWarnings({patchTests}, {type: 'classic', glue: 'Onyx 7'})).toEqual([]);
  });
});

test('a patch test warns while its result "reacted" is superseded', () => {
  const supersededValues = [{field: 'result', value: 'reacted'}];
  const patchTests = [{id: 'test-1', result: 'passed', productName: 'Lady Bond', supersededValues}];

  expect(listReactionWarnings({patchTests}, {type: 'classic', glue: 'Lady Bond'})).toHaveLength(1);
});
