const MODULUS = 2147483647;
const MULTIPLIER = 48271;
const WARM_UP_COUNT = 4;

/**
 * A repeatable source of random values (the Park–Miller generator).
 *
 * @param {number} seed A non-negative integer.
 */
export function createRandom(seed) {
  let state = (seed % (MODULUS - 1)) + 1;

  /** @returns {number} Greater than 0 and less than 1. */
  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(minimum, maximum) {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  // The first values of neighboring seeds are nearly equal.
  Array.from({length: WARM_UP_COUNT}, getFraction);

  return {
    getFraction,
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
    getUuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
