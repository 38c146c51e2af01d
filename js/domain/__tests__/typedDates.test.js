import {insertDateSeparators, parseTypedDate} from '../typedDates';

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

test.each(['03/04/1995', '3/4/1995', '3.04.1995', ' 3 Apr 1995', '1995-04-03'])('"%s" is 3 April 1995', text => {
  expect(parseTypedDate(text)).toBe('1995-04-03');
});

test.each(['', '03/04', '03/04/95', '31/02/1995', '04/23/1995'])('"%s" is not a date', text => {
  expect(parseTypedDate(text)).toBeNull();
});
