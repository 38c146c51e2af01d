/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import {countDaysBetween, formatAge, formatLongDate, formatShortDate, getToday, toCalendarDate} from '../dates';

const {setTimeZone} = global;

afterEach(() => {
  jest.useRealTimers();
  setTimeZone('UTC');
});

describe('getToday', () => {
  test.each([
    ['08:00', 'Pacific/Auckland', '2027-01-09T19:00:00Z'],
    ['23:30', 'America/Los_Angeles', '2027-01-11T07:30:00Z'],
  ])('returns the local date at %s in %s', (_localTime, timeZone, now) => {
    setTimeZone(timeZone);
    jest.useFakeTimers({now: new Date(now)});
    expect(getToday()).toBe('2027-01-10');
  });
});

test('toCalendarDate keeps the local date of a time picked at 00:30 in Kolkata', () => {
  setTimeZone('Asia/Kolkata');
  expect(toCalendarDate(new Date('2027-01-04T19:00:00Z'))).toBe('2027-01-05');
});

test('countDaysBetween counts a day whose midnight a clock change skips', () => {
  setTimeZone('America/Santiago');
  expect(countDaysBetween('2026-09-06', '2026-09-20')).toBe(14);
});

describe('formatAge', () => {
  test.each([
    ['2027-01-10', 'Today'],
    ['2027-01-09', 'Yesterday'],
    ['2027-01-08', '2 d ago'],
    ['2027-01-04', '6 d ago'],
    ['2027-01-03', '1 wk ago'],
    ['2026-11-09', '8 wk ago'],
    ['2026-11-08', '2 mo ago'],
    ['2026-01-11', '11 mo ago'],
    ['2026-01-10', '1 yr ago'],
    ['2023-06-01', '3 yr ago'],
  ])('shows %s on 10 January 2027 as "%s"', (date, expectedAge) => {
    expect(formatAge(date, '2027-01-10')).toBe(expectedAge);
  });

  test('counts a whole week across a clock change', () => {
    setTimeZone('America/Los_Angeles');
    expect(formatAge('2026-03-08', '2026-03-15')).toBe('1 wk ago');
  });

  test('shows a date from a time zone that is ahead as Today', () => {
    expect(formatAge('2027-01-11', '2027-01-10')).toBe('Today');
  });
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])('formatLongDate does not move a date in %s', timeZone => {
  setTimeZone(timeZone);
  expect(formatLongDate('2026-09-14')).toBe('14 Sep 2026');
});

describe('formatShortDate', () => {
  test('omits the year of a recent date', () => {
    expect(formatShortDate('2026-12-27', '2027-01-10')).toBe('27\u00A0Dec');
  });

  test('includes the year of an older date', () => {
    expect(formatShortDate('2026-03-02', '2027-01-10')).toBe('2 Mar 2026');
  });
});
