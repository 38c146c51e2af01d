const NUMBER_FORMAT = new Intl.NumberFormat('en');

/**
 * @param {number} count
 * @param {string} singularNoun
 * @param {string} [pluralNoun]
 * @returns {string} For example "1 set" or "1,200 sets".
 */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${NUMBER_FORMAT.format(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
