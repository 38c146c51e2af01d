// A date that is typed on a number pad: day, month and year.
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import {strings} from '../strings';
import {toCalendarDate} from './dates';

dayjs.extend(customParseFormat);

// The last two are for a pasted date.
const ACCEPTED_TEMPLATES = ['DD/MM/YYYY', 'D/M/YYYY', 'D/MM/YYYY', 'DD/M/YYYY', 'D/MMM/YYYY', 'YYYY/MM/DD'];

/**
 * @param {string} text
 * @returns {string} `text` with the slashes that a number pad lacks, such as "03/04/1" for "03/041".
 */
export function insertDateSeparators(text) {
  return text.replace(/^(\d{2})(\d{1,6})$/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d{1,4})$/, '$1/$2');
}

/**
 * @param {string} text
 * @returns {import('./dates').CalendarDate | null} Null unless `text` is a whole date that exists.
 */
export function parseTypedDate(text) {
  const date = dayjs(text.trim().replace(/[\s.-]+/g, '/'), ACCEPTED_TEMPLATES, true);
  return date.isValid() ? toCalendarDate(date) : null;
}

/** @param {import('./dates').CalendarDate} date */
export function formatTypedDate(date) {
  return dayjs(date).format(strings.dates.typedDateTemplate);
}
