import {SCHEMAS} from '../../api/generated/constants';
import {countCodePoints} from '../../domain/text';
import {appendAllergen, includesAllergen} from '../allergyDetails';

const MAX_DETAILS_LENGTH = SCHEMAS.ClientFields.properties.allergyDetails.maxLength;

/**
 * Existing details are never shortened: when `productName` does not fit, only the patch test names it.
 *
 * @param {{hasAllergy?: boolean, allergyDetails?: string | null}} client
 * @param {string | null} [productName] The product that she reacted to.
 * @returns {{hasAllergy?: true, allergyDetails?: string}} The fields that her allergy warning still lacks.
 */
export function getReactionFields(client, productName) {
  const fields = client.hasAllergy ? {} : {hasAllergy: true};
  if (!productName || includesAllergen(client.allergyDetails, productName)) {
    return fields;
  }
  const allergyDetails = appendAllergen(client.allergyDetails, productName);
  return countCodePoints(allergyDetails) <= MAX_DETAILS_LENGTH ? {...fields, allergyDetails} : fields;
}
