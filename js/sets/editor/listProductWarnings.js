import {findMatchingAllergens, findMatchingReactions} from '../../domain/allergens';
import {formatLongDate} from '../../domain/dates';
import {strings} from '../../strings';

/**
 * @param {string} productText The glue or the products of a set.
 * @param {object} client
 * @param {object[]} patchTests
 * @returns {string[]} A sentence for the allergens that `productText` names, and one for each reaction to it.
 */
export function listProductWarnings(productText, client, patchTests) {
  const {formatAllergens, formatReaction} = strings.sets.warnings;
  const allergens = findMatchingAllergens(productText, client);
  const reactionWarnings = findMatchingReactions(productText, patchTests).map(({productName, date}) =>
    formatReaction(productName, formatLongDate(date)),
  );
  return allergens.length > 0 ? [formatAllergens(allergens), ...reactionWarnings] : reactionWarnings;
}
