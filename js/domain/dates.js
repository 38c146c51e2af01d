import dayjs from 'dayjs';
import {strings} from '../strings';

/** @typedef {string} CalendarDate A YYYY-MM-DD date in the device's calendar. These sort as strings. */

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const DAYS_PER_WEEK = 7;
const MAX_AGE_WEEK_COUNT = 8;
const MAX_DAY_COUNT_WITHOUT_YEAR = 180;

/**
 * @param {Date} dateTime
 * @returns {CalendarDate} The date of `dateTime` in the device's time zone.
 */
export function toCalendarDate(dateTime) {
  return dayjs(dateTime).format('YYYY-MM-DD');
}

/** @returns {CalendarDate} */
export function getToday() {
  return toCalendarDate(new Date());
}

/**
 * @param {CalendarDate} fromDate
 * @param {CalendarDate} toDate
 * @returns {number} Negative when `toDate` is the earlier one.
 */
export function countDaysBetween(fromDate, toDate) {
  // Date.parse gives both dates the same offset, so a clock change between them has no effect.
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/**
 * @param {CalendarDate} date May be after `today` when it was recorded in another time zone.
 * @param {CalendarDate} today
 * @returns {string} For example "Yesterday" or "2 wk ago".
 */
export function formatAge(date, today) {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) {
    return strings.dates.today;
  }
  if (dayCount === 1) {
    return strings.dates.yesterday;
  }
  if (dayCount < DAYS_PER_WEEK) {
    return strings.dates.formatDaysAgo(dayCount);
  }
  const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
  if (weekCount <= MAX_AGE_WEEK_COUNT) {
    return strings.dates.formatWeeksAgo(weekCount);
  }
  const yearCount = dayjs(today).diff(date, 'year');
  return yearCount === 0
    ? strings.dates.formatMonthsAgo(dayjs(today).diff(date, 'month'))
    : strings.dates.formatYearsAgo(yearCount);
}

/**
 * @param {CalendarDate} date
 * @returns {string} For example "14 Sep 2026".
 */
export function formatLongDate(date) {
  return dayjs(date).format(strings.dates.longDateTemplate);
}

/**
 * @param {CalendarDate} date
 * @param {CalendarDate} today
 * @returns {string} For example "27 Dec", with the year once `date` is about six months old.
 */
export function formatShortDate(date, today) {
  return countDaysBetween(date, today) <= MAX_DAY_COUNT_WITHOUT_YEAR
    ? dayjs(date).format(strings.dates.shortDateTemplate)
    : formatLongDate(date);
}
