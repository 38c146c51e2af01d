import {isRecordMatch, parsePatterns, quoteMatches} from '../matchRecords';

/** Marks each highlighted segment with brackets. */
function quoteSet(lashSet, query) {
  const segments = quoteMatches('lashSet', lashSet, parsePatterns(query));
  return segments.map(({text, isMatch}) => (isMatch ? `[${text}]` : text)).join('');
}

test.each([
  ['lashSet', 'styleName'],
  ['lashSet', 'glue'],
  ['lashSet', 'glueBatch'],
  ['lashSet', 'products'],
  ['lashSet', 'reactionDetails'],
  ['lashSet', 'notes'],
  ['patchTest', 'productName'],
  ['patchTest', 'notes'],
  ['client', 'preferences'],
  ['client', 'notes'],
  ['client', 'healthDetails'],
  ['client', 'allergyDetails'],
])('searches %s.%s', (entity, fieldName) => {
  expect(isRecordMatch(entity, {[fieldName]: 'Very wispy'}, parsePatterns('wisp'))).toBe(true);
});

test.each([
  ['CREME', {products: 'Crème remover'}],
  ['onyx wispy', {glue: 'Onyx 7', styleName: 'Wispy'}],
  ['2611', {glueBatch: 'L2611'}],
  ['L2611', {glueBatch: 'L-2611'}],
  ['26-11', {glueBatch: '26-11'}],
  ['cat-eye', {styleName: 'Cat eye'}],
  ['Onyx 7', {glue: 'Onyx7'}],
  ['(0.07) +', {products: 'Trays (0.07) + primer'}],
])('"%s" matches %j', (query, lashSet) => {
  expect(isRecordMatch('lashSet', lashSet, parsePatterns(query))).toBe(true);
});

test.each([
  ['onyx wispy', {glue: 'Onyx 7', styleName: 'Doll'}],
  ['Onyx 7', {glue: 'Onyx 5', glueBatch: 'L2617'}],
  ['null', {glue: null}],
  ['.*', {glue: 'Onyx 7'}],
])('"%s" does not match %j', (query, lashSet) => {
  expect(isRecordMatch('lashSet', lashSet, parsePatterns(query))).toBe(false);
});

test('a query of spaces and hyphens has no patterns', () => {
  expect(parsePatterns(' - , ')).toEqual([]);
});

test('quotes a batch with its glue', () => {
  expect(quoteSet({glue: 'Onyx 7', glueBatch: 'L2611', notes: 'L2611 again'}, 'l2611')).toBe('Onyx 7 · batch [L2611]');
});

test('quotes one field for each word', () => {
  expect(quoteSet({styleName: 'Wispy', notes: 'Eyes\nwatered'}, 'water wispy')).toBe(
    '[Wispy] · Set notes: Eyes [water]ed',
  );
});

test('quotes a long note from the words before its match', () => {
  const notes = `${'Good retention. '.repeat(20)}Left eye stung.`;
  expect(quoteSet({notes}, 'stung')).toBe('Set notes: …Left eye [stung].');
});
