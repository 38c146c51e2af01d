import {createMaxLengthRule, foldText, normalizeText} from '../text';

describe('normalizeText', () => {
  test.each([
    ['trims', '  Mara \n', 'Mara'],
    ['removes NUL', 'Ma\u0000ra', 'Mara'],
    ['removes unpaired surrogates', '\udc85Mara\ud83d', 'Mara'],
    ['keeps emoji', 'Mara 💅', 'Mara 💅'],
    ['keeps inner line breaks', 'Latex\nTape', 'Latex\nTape'],
    ['returns null for blank text', ' \u0000 ', null],
    ['returns null for a missing value', undefined, null],
  ])('%s', (_behavior, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});

test.each([
  ['ZOË', 'zoe'],
  ['Zoe\u0308', 'zoe'],
  ['Đặng', 'dang'],
  ['Işıl İnce', 'isil ince'],
  ['Cœur', 'coeur'],
  ['D’Arcy', 'darcy'],
  ['𝓜𝓪𝓻𝓪', 'mara'],
])('foldText folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

describe('createMaxLengthRule', () => {
  const validateLength = createMaxLengthRule(80);

  test('counts an emoji as one character', () => {
    expect(validateLength('💅'.repeat(80))).toBe(true);
  });

  test('ignores surrounding whitespace', () => {
    expect(validateLength(` ${'a'.repeat(80)} `)).toBe(true);
  });

  test('reports the excess length', () => {
    expect(validateLength('a'.repeat(83))).toBe('Keep this to 80 characters. It’s 3 over.');
  });
});
