import {foldText} from '../../domain/text';

/**
 * @param {string[]} recentValues
 * @param {string} typedText
 * @returns {string[]} The recent values that complete `typedText`, or none once it is one of them.
 */
export function listSuggestions(recentValues, typedText) {
  if (recentValues.includes(typedText.trim())) {
    return [];
  }
  const query = foldText(typedText.trim());
  return recentValues.filter(value => foldText(value).includes(query));
}
