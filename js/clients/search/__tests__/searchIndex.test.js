import {parseQuery} from '../parseQuery';
import {createSearchIndex} from '../searchIndex';

function isMatch(query, fields) {
  const searchIndex = createSearchIndex();
  searchIndex.indexClient({name: 'Another client'});
  const document = searchIndex.indexClient({name: 'Mara Vint', ...fields});
  return searchIndex.createMatcher(parseQuery(query))(document);
}

describe('names', () => {
  test('matches exact substrings only', () => {
    const names = ['Mara Vint', 'Nina', 'Davina', 'Vivian'];
    expect(names.filter(name => isMatch('vin', {name}))).toEqual(['Mara Vint', 'Davina']);
  });

  test('matches one or two characters', () => {
    const names = ['Mara Vint', 'Nina', 'Davina'];
    expect(names.filter(name => isMatch('vi t', {name}))).toEqual(['Mara Vint']);
  });

  test('matches words in any order', () => {
    expect(isMatch('vint mara')).toBe(true);
  });

  test('ignores a comma between words', () => {
    expect(isMatch('Vint, Mara')).toBe(true);
  });

  test('requires every word', () => {
    expect(isMatch('mara cole')).toBe(false);
  });

  test.each([
    ['alvaro', 'Álvaro'],
    ['ÁLVARO', 'Alvaro'],
    ['lukasz', 'Łukasz'],
    ['bjorn', 'Bjørn'],
    ['weiss', 'Weiß'],
    ['laerke', 'Lærke'],
    ['jiwoo', 'Ji-woo'],
    ['ji-woo', 'Jiwoo'],
    ['anne-marie', 'Anne Marie'],
  ])('"%s" finds %s', (query, name) => {
    expect(isMatch(query, {name})).toBe(true);
  });

  test.each(["o'connor", 'o’connor', 'oconnor'])('%s finds each spelling of the apostrophe', query => {
    const names = ["O'Connor", 'O’Connor', 'OConnor'];
    expect(names.filter(name => isMatch(query, {name}))).toEqual(names);
  });
});

describe('emails and handles', () => {
  test('matches an email', () => {
    expect(isMatch('lashes@exa', {email: 'Lashes@example.com'})).toBe(true);
  });

  test.each(['lou', 'co', 'icloud'])('"%s" does not match in the domain of an email', query => {
    expect(isMatch(query, {email: 'alex@icloud.com'})).toBe(false);
  });

  test.each(['alex', '@icl', 'icloud.com'])('"%s" finds alex@icloud.com', query => {
    expect(isMatch(query, {email: 'alex@icloud.com'})).toBe(true);
  });

  test.each([
    ['https://www.instagram.com/wispy.days/?igsh=abc', 'wispy.days'],
    ['https://www.tiktok.com/@wispy.days', 'tiktok.com/@wispy.days'],
    ['@wispy', 'snapchat.com/add/wispy-days'],
  ])('"%s" finds the handle %s', (query, handle) => {
    expect(isMatch(query, {handle})).toBe(true);
  });

  test('does not match in the network of a handle', () => {
    expect(isMatch('cha', {handle: 'snapchat.com/add/wispy'})).toBe(false);
  });

  test('matches a handle with a leading "@"', () => {
    expect(isMatch('@wispy', {handle: 'wispy.days'})).toBe(true);
  });

  test('matches words in different fields', () => {
    expect(isMatch('wispy mara 0142', {handle: 'wispy.days', phone: '07700 900142'})).toBe(true);
  });

  test('does not match one word across two fields', () => {
    expect(isMatch('vintwispy', {handle: 'wispy.days'})).toBe(false);
  });

  test('does not search notes', () => {
    expect(isMatch('glasses', {notes: 'Wears glasses'})).toBe(false);
  });
});

describe('phones', () => {
  test.each([
    ['07700 9001', '+44 7700 900142'],
    ['900142', '+44 7700 900142'],
    ['07', '+44 7700 900142'],
    ['+44 7', '+44 7700 900142'],
    ['\u202D+44 7700 900142\u202C', '07700 900142'],
    ['07700 900143', '447700900143'],
    ['020 7946', '+44 (0)20 7946 0011'],
    ['06 12 34', '+33 6 12 34 56 78'],
    ['087 123', '00353 87 123 4567'],
    ['555.555.0100', '+1 (555) 555-0100'],
    ['+1 555 555 0100', '(555) 555-0100'],
  ])('"%s" finds %s', (query, phone) => {
    expect(isMatch(query, {phone})).toBe(true);
  });

  test.each([
    ['0142', '555-555-9142'],
    ['555 0100', '555-777-0100'],
  ])('"%s" does not find %s', (query, phone) => {
    expect(isMatch(query, {phone})).toBe(false);
  });
});

describe('operator characters', () => {
  test.each(['!', '!zoe', 'a|b', 'zoe | mara', '^mara', 'vint$', '=mara', '"mara"', '"mara vint"', '.*', '\\'])(
    '%s has no special meaning',
    query => {
      expect(isMatch(query)).toBe(false);
    },
  );

  test.each(['a|b', 'ke$ha', '"mimi"', 'p!nk'])('%s finds a name that contains it', query => {
    expect(isMatch(query, {name: `Mara ${query}`})).toBe(true);
  });
});

test('a query of 200 characters does not match on its first characters', () => {
  expect(isMatch('a'.repeat(200), {name: 'a'.repeat(80)})).toBe(false);
});

test.each(['', '  ', '@', '+', '’'])('"%s" has no terms', query => {
  expect(parseQuery(query)).toEqual([]);
});
