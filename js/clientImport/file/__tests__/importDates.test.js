import {detectDateOrder, parseDate} from '../importDates';

const TODAY = '2027-01-10';

test.each([
  '2026-12-05',
  '2026-12-05T23:30:00Z',
  '20261205',
  '05/12/2026',
  '5.12.26',
  '5/12/2026 10:01:22',
  '5 Dec 2026',
  '05-Dec-26',
  '46361',
  'Saturday, December 5th, 2026',
])('reads %s', text => {
  expect(parseDate(text, 'dayFirst', TODAY)).toBe('2026-12-05');
});

test('reads the month first when the column says so', () => {
  expect(parseDate('05/12/2026', 'monthFirst', TODAY)).toBe('2026-05-12');
});

test('puts a two-digit year in the past', () => {
  expect(parseDate('23/04/95', 'dayFirst', TODAY)).toBe('1995-04-23');
});

test.each(['3 May', '30/02/2026', '5/12/2026 cancelled', '1995', '1604-04-23'])('does not read %s', text => {
  expect(parseDate(text, 'dayFirst', TODAY)).toBeNull();
});

test.each([
  [['02/01/2027', '20/12/2026'], {dateOrder: 'dayFirst', ambiguousDate: null}],
  [['01/02/2026', '12/20/2026'], {dateOrder: 'monthFirst', ambiguousDate: null}],
  [['01/01/2026', '03/04/2026'], {dateOrder: null, ambiguousDate: '03/04/2026'}],
  [['20/12/2026', '12/20/2026', '03/04/2026'], {dateOrder: null, ambiguousDate: '03/04/2026'}],
  [['2026-03-04'], {dateOrder: null, ambiguousDate: null}],
])('decides the order of the column %j', (cells, expectedResult) => {
  expect(detectDateOrder(cells)).toEqual(expectedResult);
});
