const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60000;

/**
 * The delay doubles with each consecutive failure. Up to half of it is taken off at random, so that devices do not
 * return together after an outage.
 *
 * @param {number} failureCount At least 1.
 */
export function getBackoffDelayMs(failureCount) {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1)) * (1 - Math.random() / 2);
}
