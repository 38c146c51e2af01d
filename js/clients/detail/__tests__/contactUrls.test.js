import {getContactUrls} from '../contactUrls';

test.each([
  ['+1 (555) 555-0100', 'tel:+15555550100'],
  ['07700 900142', 'tel:07700900142'],
  ['+44 (0)20 7946 0011', 'tel:+442079460011'],
  ['(+44) 7700 900142', 'tel:+447700900142'],
])('calls %s as %s', (phone, expectedUrl) => {
  expect(getContactUrls({phone}).call).toBe(expectedUrl);
});

test('texts the same digits', () => {
  expect(getContactUrls({phone: '+1 (555) 555-0100'}).text).toBe('sms:+15555550100');
});

test('an email cannot add parameters to the URL', () => {
  expect(getContactUrls({email: 'a/b@example.com?bcc=x&body=y'}).email).toBe(
    'mailto:a%2Fb@example.com%3Fbcc%3Dx%26body%3Dy',
  );
});

test('a handle cannot add a path or parameters to the URL', () => {
  expect(getContactUrls({handle: 'mara/x?y&z'}).profile).toBe('https://www.instagram.com/mara%2Fx%3Fy%26z');
});

test('has no URL for an empty field', () => {
  expect(getContactUrls({phone: null, email: null, handle: 'mara'})).toStrictEqual({
    profile: 'https://www.instagram.com/mara',
  });
});
