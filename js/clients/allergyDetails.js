import {foldText} from '../domain/text';

/**
 * @param {string | null | undefined} allergyDetails
 * @param {string} allergen
 */
export function includesAllergen(allergyDetails, allergen) {
  return foldText(allergyDetails ?? '').includes(foldText(allergen));
}

/**
 * @param {string | null | undefined} allergyDetails
 * @param {string} allergen
 * @returns {string} `allergyDetails` followed by `allergen`, with a comma unless it ends in punctuation.
 */
export function appendAllergen(allergyDetails, allergen) {
  const trimmedDetails = allergyDetails?.trim();
  if (!trimmedDetails) {
    return allergen;
  }
  return /[.,;:!?]$/.test(trimmedDetails) ? `${trimmedDetails} ${allergen}` : `${trimmedDetails}, ${allergen}`;
}
