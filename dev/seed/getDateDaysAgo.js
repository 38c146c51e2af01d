import dayjs from 'dayjs';

/**
 * @param {number} dayCount
 * @returns {string} The `YYYY-MM-DD` date `dayCount` days before today.
 */
export function getDateDaysAgo(dayCount) {
  return dayjs().subtract(dayCount, 'day').format('YYYY-MM-DD');
}
