import {formatLongDate} from '../domain/dates';
import {strings} from '../strings';

/**
 * @param {import('../domain/allergies/clientHistory').Reaction} reaction
 * @returns {string} For example "Reacted to Lady Bond in a patch test on 14 Sep 2026".
 */
export function describeReaction({entity, productName, date}) {
  return strings.allergies.formatReaction[entity](productName, formatLongDate(date));
}
