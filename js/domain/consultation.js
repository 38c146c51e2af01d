import dayjs from 'dayjs';
import {strings} from '../strings';

const ADULT_AGE_YEARS = 18;

/**
 * @param {import('../Types').Client} client
 * @param {import('./dates').CalendarDate} today
 * @returns {string[]} What to know before a treatment: an age under 18, then the health conditions. A condition from
 *   a newer release is shown as stored.
 */
export function listHealthLabels({birthDate, healthConditions}, today) {
  const {healthConditions: conditionLabels, formatMinorAge} = strings.clients;
  const ageYears = birthDate ? dayjs(today).diff(birthDate, 'year') : Infinity;
  return [
    ...(ageYears < ADULT_AGE_YEARS ? [formatMinorAge(ageYears)] : []),
    ...(healthConditions ?? []).map(condition => conditionLabels[condition] ?? condition),
  ];
}
