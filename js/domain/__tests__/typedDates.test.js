import {getDateTemplate, insertDateSeparators, parseTypedDate} from '../typedDates';

test.each([
  ['03', '03'],
  ['030', '03/0'],
  ['03/', '03/'],
  ['03/041', '03/04/1'],
  ['03041995', '03/04/1995'],
  ['1995-04-03', '1995-04-03'],
])('insertDateSeparators converts "%s" to "%s"', (text, expectedText) => {
  expect(insertDateSeparators(text)).toBe(expectedText);
});

test.each([
  ['en-GB', 'DD/MM/YYYY'],
  ['de-DE', 'DD/MM/YYYY'],
  ['en-US', 'MM/DD/YYYY'],
  ['en-CA', 'MM/DD/YYYY'],
])('a date in the locale %s is typed as %s', (locale, expectedTemplate) => {
  expect(getDateTemplate(locale)).toBe(expectedTemplate);
});

test.each([
  ['03/04/1995', 'DD/MM/YYYY'],
  ['3.4.1995', 'DD/MM/YYYY'],
  ['04/03/1995', 'MM/DD/YYYY'],
  [' 3 Apr 1995', 'MM/DD/YYYY'],
  ['Apr 3, 1995', 'DD/MM/YYYY'],
  ['1995-04-03', 'DD/MM/YYYY'],
])('"%s" is 3 April 1995 with the template %s', (text, template) => {
  expect(parseTypedDate(text, template)).toBe('1995-04-03');
});

test.each(['', '03/04', '03/04/95', '31/02/1995', '04/23/1995'])('"%s" is not a day-first date', text => {
  expect(parseTypedDate(text, 'DD/MM/YYYY')).toBeNull();
});
