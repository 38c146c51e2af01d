import {SCHEMAS} from '../api/generated/constants';
import {strings} from '../strings';

const {entries: entryStrings, fields: fieldLabels} = strings.clientImport;

function describeExtraValue({field, text, isValid}) {
  const formatRemark = isValid ? entryStrings.formatExtraValue : entryStrings.formatInvalidValue;
  return {icon: 'note-text-outline', color: 'warning', text: formatRemark(fieldLabels[field], text)};
}

function describeTruncation(field) {
  const {maxLength} = SCHEMAS.ClientFields.properties[field];
  return {icon: 'content-cut', color: 'warning', text: entryStrings.formatTruncation(fieldLabels[field], maxLength)};
}

function describeDuplicate({originalNumber, hasUnrecordedAllergy}, formatLabel) {
  const text = originalNumber
    ? entryStrings.formatRepeatedEntry(formatLabel(originalNumber))
    : entryStrings.existingClient;
  const allergyRemarks = hasUnrecordedAllergy
    ? [{icon: 'alert', color: 'error', text: entryStrings.unrecordedAllergy}]
    : [];
  return [{icon: 'account-multiple-outline', text}, ...allergyRemarks];
}

/**
 * @param {object} entry Any entry of an import plan.
 * @param {(number: number) => string} formatLabel Names a row or a card.
 * @returns {{icon: string, color?: string, text: string}[]} Why `entry` is skipped, or how it is adjusted.
 */
export function listEntryRemarks(entry, formatLabel) {
  if (entry.errorCode) {
    return [{icon: 'cancel', color: 'warning', text: entryStrings.errors[entry.errorCode]}];
  }
  if (entry.duplicate) {
    return describeDuplicate(entry.duplicate, formatLabel);
  }
  return [...entry.extraValues.map(describeExtraValue), ...entry.truncatedFields.map(describeTruncation)];
}
