import {isSamePhone, isValidEmail, isValidPhone, normalizePhone} from '../contactFields';

describe('normalizePhone', () => {
  test.each([
    ['removes direction marks', '\u202D+44 7700 900123\u202C', '+44 7700 900123'],
    ['converts dots', '555.555.0100', '555-555-0100'],
    ['converts slashes', '030/1234567', '030-1234567'],
    ['converts Unicode spaces and dashes', '(555)\u00A0555\u20110100', '(555) 555-0100'],
    ['returns null for blank text', ' ', null],
  ])('%s', (_behavior, phone, expectedPhone) => {
    expect(normalizePhone(phone)).toBe(expectedPhone);
  });
});

test.each([
  ['+1 (555) 555-0100', true],
  ['5550100', true],
  ['555010', false],
  ['1'.repeat(21), false],
  ['555 0100 ext 2', false],
  ['-------', false],
])('isValidPhone("%s") is %s', (phone, isExpectedValid) => {
  expect(isValidPhone(phone)).toBe(isExpectedValid);
});

test.each([
  ['mara+lashes@example.co.uk', true],
  ['abc@', false],
  ['mara@example', false],
  ['mara vint@example.com', false],
])('isValidEmail("%s") is %s', (email, isExpectedValid) => {
  expect(isValidEmail(email)).toBe(isExpectedValid);
});

test('isValidEmail rejects an address of 255 characters', () => {
  expect(isValidEmail(`${'a'.repeat(243)}@example.com`)).toBe(false);
});

test.each([
  ['+44 7700 900142', '07700900142', true],
  ['+44 (0)20 7946 0011', '0044 20 7946 0011', true],
  ['+44 7700 900142', '+33 7700 900142', false],
  ['07700 900142', '07700 900143', false],
])('isSamePhone("%s", "%s") is %s', (firstPhone, secondPhone, isExpectedSame) => {
  expect(isSamePhone(firstPhone, secondPhone)).toBe(isExpectedSame);
});
