import {getToday} from '../../domain/dates';

/** @typedef {'dayFirst' | 'monthFirst'} DateOrder */

/** The import fields that hold a date. */
export const DATE_FIELDS = ['lastVisitDate', 'birthDate', 'consentDate', 'allergyCheckedDate'];

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const EARLIEST_DATE = '1900-01-01';

// A time may follow each form, and a weekday may precede one with a month name.
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-./](\d\d?)[-./](\d\d?)|(\d\d)(\d\d))(?!\d)/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-./] ?(\d\d?)[-./] ?(\d{4}|\d\d)(?!\d)/;
const DAY_AND_MONTH_NAME_PATTERN =
  /^(?:[a-z]+,? )?(\d\d?)(?:st|nd|rd|th)?[-. ]+([a-z]{3})[a-z]*[-., ]+(\d{4}|\d\d)(?![\d:])/i;
const MONTH_NAME_AND_DAY_PATTERN =
  /^(?:[a-z]+,? )?([a-z]{3})[a-z]*[-. ]+(\d\d?)(?:st|nd|rd|th)?[-, ]+(\d{4}|\d\d)(?![\d:])/i;
const DAY_COUNT_PATTERN = /^\d{5}(\.\d+)?$/;
const TIME_PATTERN = /^(?:(?:T|,? (?:at |- )?)\d\d?[:.]?\d\d[\d:.]* ?(?:[ap]m)? ?(?:Z|UTC|GMT)?(?:[+-][\d:]+)?)?$/i;

function getMonthNumber(monthName) {
  return MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1;
}

/** A spreadsheet shows a date as its day count when the cell loses its format. */
function listDayCountParts([dayCount]) {
  const date = new Date(Date.UTC(1899, 11, 30 + Math.floor(dayCount)));
  return [String(date.getUTCFullYear()), date.getUTCMonth() + 1, date.getUTCDate()];
}

/** Each form gives `[year, month, day]`. */
const DATE_FORMS = [
  {pattern: YEAR_FIRST_PATTERN, listParts: match => match.slice(1).filter(Boolean)},
  {
    pattern: YEAR_LAST_PATTERN,
    listParts: ([, first, second, year], dateOrder) =>
      dateOrder === 'monthFirst' ? [year, first, second] : [year, second, first],
  },
  {pattern: DAY_AND_MONTH_NAME_PATTERN, listParts: ([, day, month, year]) => [year, getMonthNumber(month), day]},
  {pattern: MONTH_NAME_AND_DAY_PATTERN, listParts: ([, month, day, year]) => [year, getMonthNumber(month), day]},
  {pattern: DAY_COUNT_PATTERN, listParts: listDayCountParts},
];

function expandYear(year, today) {
  if (year.length === 4) {
    return year;
  }
  return `20${year}` <= today ? `20${year}` : `19${year}`;
}

/**
 * @param {string} text
 * @param {DateOrder | null} [dateOrder] Day first unless it is `monthFirst`.
 * @param {string} [today] A two-digit year is the latest one up to it.
 * @returns {string | null} The calendar date, or null when `text` is not a whole date.
 */
export function parseDate(text, dateOrder, today = getToday()) {
  const form = DATE_FORMS.find(({pattern}) => pattern.test(text));
  const match = form?.pattern.exec(text);
  if (!match || !TIME_PATTERN.test(text.slice(match[0].length))) {
    return null;
  }
  const [year, month, day] = form.listParts(match, dateOrder);
  const date = [expandYear(year, today), month, day].map(part => String(part).padStart(2, '0')).join('-');
  const isRealDate = new Date(date).getUTCDate() === Number(day);
  return isRealDate && date >= EARLIEST_DATE ? date : null;
}

function isAmbiguous(text) {
  const dayFirstDate = parseDate(text, 'dayFirst');
  const monthFirstDate = parseDate(text, 'monthFirst');
  return dayFirstDate !== null && monthFirstDate !== null && dayFirstDate !== monthFirstDate;
}

/**
 * @param {string[]} cells A whole column.
 * @returns {{dateOrder: DateOrder | null, ambiguousDate: string | null}} `ambiguousDate` is a value that can be read in
 *   both orders, when the column does not settle `dateOrder`.
 */
export function detectDateOrder(cells) {
  const matches = cells.map(cell => YEAR_LAST_PATTERN.exec(cell)).filter(Boolean);
  const isDayFirst = matches.some(([, first]) => first > 12);
  const isMonthFirst = matches.some(([, , second]) => second > 12);
  if (isDayFirst !== isMonthFirst) {
    return {dateOrder: isDayFirst ? 'dayFirst' : 'monthFirst', ambiguousDate: null};
  }
  const ambiguousDate = matches.map(([text]) => text).find(isAmbiguous);
  return {dateOrder: null, ambiguousDate: ambiguousDate ?? null};
}
