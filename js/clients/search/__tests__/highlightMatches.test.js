import {highlightMatches} from '../highlightMatches';
import {parseQuery} from '../parseQuery';

const CLIENT = {name: 'Tess Moreau', phone: '+44 7700 900142', email: 'tm@example.com', handle: 'vintage.tess'};

function formatSegments(segments) {
  return segments.map(({text, isMatch}) => (isMatch ? `[${text}]` : text)).join('');
}

test.each([
  ['vin', 'Davina Cole', 'Da[vin]a Cole'],
  ['vint mar', 'Mara Vint', '[Mar]a [Vint]'],
  ['weiss', 'Weiß Anna', '[Weiß] Anna'],
  ['rke', 'Lærke', 'Læ[rke]'],
  ['ocon', 'O’Connor', '[O’Con]nor'],
  ['zoe', 'Zoe\u0308 Laurent', '[Zoë] Laurent'],
  ['jiwoo', 'Ji-woo Park', '[Ji-woo] Park'],
  ['mara', '💅 Mara', '💅 [Mara]'],
])('"%s" highlights %s as %s', (query, name, expectedText) => {
  expect(formatSegments(highlightMatches({name}, parseQuery(query)).nameSegments)).toBe(expectedText);
});

test.each([
  ['vin', '@[vin]tage.tess'],
  ['tess @example', 'tm[@example].com'],
  ['07700 9001', '+44 [7700 9001]42'],
  ['7700', '+44 [7700] 900142'],
  ['0142', '+44 7700 90[0142]'],
])('"%s" shows the contact field that matched, as %s', (query, expectedText) => {
  expect(formatSegments(highlightMatches(CLIENT, parseQuery(query)).contactSegments)).toBe(expectedText);
});

test('shows no contact field when the name contains every term', () => {
  expect(highlightMatches(CLIENT, ['tess']).contactSegments).toBeNull();
});
