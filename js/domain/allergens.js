import {parseAllergyDetails} from './parseAllergyDetails';
import {tokenizeProductList} from './productTokens';

/** Words that a name can omit: "Ultra Bond" is "Ultra Bond glue". */
const OPTIONAL_TOKENS = new Set(['glue', 'lash', 'oil', 'extract']);

/** Words of many product names, which identify a product only together. */
const GENERIC_TOKENS = new Set([
  ...OPTIONAL_TOKENS,
  ...['bond', 'bonder', 'primer', 'remover', 'cleanser', 'shampoo', 'serum', 'lotion', 'cream', 'gel', 'foam', 'tint'],
  ...['ultra', 'super', 'extra', 'pro', 'strong', 'fast', 'sensitive', 'natural', 'clear', 'black', 'brown'],
]);

const MIN_DISTINCTIVE_TOKEN_LENGTH = 3;

function removeOptionalTokens(tokens) {
  return tokens.filter(token => !OPTIONAL_TOKENS.has(token));
}

function includesTokens(tokens, requiredTokens) {
  return requiredTokens.length > 0 && requiredTokens.every(token => tokens.includes(token));
}

function includesName(tokens, nameTokens) {
  const requiredTokens = removeOptionalTokens(nameTokens);
  return includesTokens(tokens, requiredTokens.length > 0 ? requiredTokens : nameTokens.slice(-1));
}

// Allergy details are free text, so one distinctive word is a match: a missed warning costs more than a needless one.
function includesAllergen(productTokens, allergen) {
  const allergenTokens = tokenizeProductList(allergen).flat();
  const distinctiveTokens = allergenTokens.filter(
    token => token.length >= MIN_DISTINCTIVE_TOKEN_LENGTH && !GENERIC_TOKENS.has(token),
  );
  return distinctiveTokens.some(token => productTokens.includes(token)) || includesName(productTokens, allergenTokens);
}

// Either name may be the shorter one, as "Lady Bond" is of "London Lash Lady Bond", or be written without spaces.
function isSameProduct(usedTokens, testedTokens) {
  const requiredTokens = removeOptionalTokens(usedTokens);
  return (
    includesName(usedTokens, testedTokens) ||
    includesTokens(testedTokens, requiredTokens) ||
    testedTokens.includes(requiredTokens.join('')) ||
    usedTokens.includes(removeOptionalTokens(testedTokens).join(''))
  );
}

/**
 * An empty result does not mean that the product is safe: labels omit ingredients.
 *
 * @param {string} productText The glue or the products of a set.
 * @param {{hasAllergy?: boolean, allergyDetails?: string | null}} client
 * @returns {string[]} The client's allergens that `productText` names.
 */
export function findMatchingAllergens(productText, client) {
  if (!client.hasAllergy || !client.allergyDetails) {
    return [];
  }
  const productTokens = tokenizeProductList(productText).flat();
  return parseAllergyDetails(client.allergyDetails).filter(allergen => includesAllergen(productTokens, allergen));
}

/**
 * @template {{result: string, productName?: string | null}} PatchTest
 * @param {string} productText The glue or the products of a set.
 * @param {PatchTest[]} patchTests
 * @returns {PatchTest[]} The patch tests with the result `reacted` and a product that `productText` names.
 */
export function findMatchingReactions(productText, patchTests) {
  const usedProducts = tokenizeProductList(productText);
  const isUsed = testedTokens => usedProducts.some(usedTokens => isSameProduct(usedTokens, testedTokens));
  return patchTests.filter(
    ({result, productName}) => result === 'reacted' && productName && tokenizeProductList(productName).some(isUsed),
  );
}
