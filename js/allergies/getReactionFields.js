import {SCHEMAS} from '../api/generated/constants';
import {isLift} from '../domain/setSummary';
import {countCodePoints, foldText} from '../domain/text';
import {strings} from '../strings';

const MAX_DETAILS_LENGTH = SCHEMAS.ClientFields.properties.allergyDetails.maxLength;
const ITEM_SEPARATOR_PATTERN = /[,;.\n]/;

/** Only a whole item counts, because "use tape instead" names tape without warning of it. */
function includesItem(allergyDetails, item) {
  const normalizeItems = text =>
    foldText(text)
      .split(ITEM_SEPARATOR_PATTERN)
      .map(part => part.trim())
      .join('\n');
  return `\n${normalizeItems(allergyDetails)}\n`.includes(`\n${normalizeItems(item)}\n`);
}

/**
 * @param {import('../Types').LashSet} lashSet A set that the client reacted to.
 * @returns {string | null} What the allergy warning names: the glue, or the treatment of a lift.
 */
export function getReactionProductName(lashSet) {
  const {lift, liftAndTint} = strings.allergies.offer.treatmentNames;
  if (isLift(lashSet)) {
    return lashSet.tint ? liftAndTint : lift;
  }
  return lashSet.glue ?? null;
}

/**
 * Existing details are never shortened: when `productName` does not fit, only the reaction itself names it.
 *
 * @param {import('../Types').Client} client
 * @param {string | null} [productName] The product that the client reacted to.
 * @returns {{hasAllergy?: true, allergyDetails?: string}} The fields that the allergy warning still lacks.
 */
export function getReactionFields({hasAllergy, allergyDetails}, productName) {
  const fields = hasAllergy ? {} : {hasAllergy: true};
  const reactionLine = productName && strings.allergies.offer.formatLine(productName);
  if (!productName || [productName, reactionLine].some(item => includesItem(allergyDetails ?? '', item))) {
    return fields;
  }
  const extendedDetails = allergyDetails ? `${allergyDetails}\n${reactionLine}` : reactionLine;
  return countCodePoints(extendedDetails) <= MAX_DETAILS_LENGTH ? {...fields, allergyDetails: extendedDetails} : fields;
}
