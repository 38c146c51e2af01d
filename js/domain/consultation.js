import dayjs from 'dayjs';
import {strings} from '../strings';

const ADULT_AGE_YEARS = 18;

function getAgeYears({birthDate}, today) {
  return dayjs(today).diff(birthDate, 'year');
}

/**
 * @param {import('../Types').Client} client
 * @param {import('./dates').CalendarDate} today
 */
export function isMinor(client, today) {
  return Boolean(client.birthDate) && getAgeYears(client, today) < ADULT_AGE_YEARS;
}

/**
 * @param {import('../Types').Client} client
 * @param {import('./dates').CalendarDate} today
 * @returns {string[]} What to know before a treatment: an age under 18, then the health conditions. A condition from
 *   a newer release is shown as stored.
 */
export function listHealthLabels(client, today) {
  const {healthConditions: conditionLabels, formatMinorAge} = strings.clients;
  return [
    ...(isMinor(client, today) ? [formatMinorAge(getAgeYears(client, today))] : []),
    ...(client.healthConditions ?? []).map(condition => conditionLabels[condition] ?? condition),
  ];
}
