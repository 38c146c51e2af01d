// A date that is typed on a number pad, with its day and month in the order of the device's region.
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import {toCalendarDate} from './dates';

dayjs.extend(customParseFormat);

// A pasted date can also have one of these forms, which mean the same in every region.
const UNAMBIGUOUS_TEMPLATES = ['DD/MMM/YYYY', 'MMM/DD/YYYY', 'YYYY/MM/DD'];

/**
 * @param {string} [locale] The default is the device's.
 * @returns {'DD/MM/YYYY' | 'MM/DD/YYYY'}
 */
export function getDateTemplate(locale) {
  const november22 = new Date(2000, 10, 22).toLocaleDateString(locale, {day: 'numeric', month: 'numeric'});
  return november22.startsWith('11') ? 'MM/DD/YYYY' : 'DD/MM/YYYY';
}

export const DEVICE_DATE_TEMPLATE = getDateTemplate();

/**
 * @param {string} text
 * @returns {string} `text` with the slashes that a number pad lacks, such as "03/04/1" for "03/041".
 */
export function insertDateSeparators(text) {
  return text.replace(/^(\d{2})(\d{1,6})$/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d{1,4})$/, '$1/$2');
}

/**
 * @param {string} text Its day and month may lack a leading zero.
 * @param {string} [template] A result of `getDateTemplate`.
 * @returns {import('./dates').CalendarDate | null} Null unless `text` is a whole date that exists.
 */
export function parseTypedDate(text, template = DEVICE_DATE_TEMPLATE) {
  const parts = text.trim().split(/[\s,./-]+/);
  const date = dayjs(parts.map(part => part.padStart(2, '0')).join('/'), [template, ...UNAMBIGUOUS_TEMPLATES], true);
  return date.isValid() ? toCalendarDate(date) : null;
}

/** @param {import('./dates').CalendarDate} date */
export function formatTypedDate(date) {
  return dayjs(date).format(DEVICE_DATE_TEMPLATE);
}
