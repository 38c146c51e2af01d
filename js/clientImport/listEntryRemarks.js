import {SCHEMAS} from '../api/generated/constants';
import {formatLongDate} from '../domain/dates';
import {strings} from '../strings';

/** @typedef {{icon: string, color?: string, text: string}} Remark */

const {entries: entryStrings, fields: fieldLabels} = strings.clientImport;

function createWarning(icon, text) {
  return {icon, color: 'warning', text};
}

/**
 * @param {import('./plan/createImportPlan').Addition} addition
 * @returns {Remark[]} What the user should check before `addition` is saved.
 */
export function listAdditionWarnings({extraValues, truncatedFields, samePhoneName, hasSameName}) {
  return [
    ...extraValues.map(({field, text, isValid}) => {
      const formatRemark = isValid ? entryStrings.formatExtraValue : entryStrings.formatInvalidValue;
      return createWarning('note-text-outline', formatRemark(fieldLabels[field], text));
    }),
    ...truncatedFields.map(field => {
      const {maxLength} = SCHEMAS.ClientFields.properties[field];
      return createWarning('content-cut', entryStrings.formatTruncation(fieldLabels[field], maxLength));
    }),
    samePhoneName && createWarning('phone-outline', entryStrings.formatSamePhone(samePhoneName)),
    hasSameName && createWarning('account-multiple-outline', entryStrings.sameName),
  ].filter(Boolean);
}

/**
 * @param {import('./plan/convertContact').ImportEntry} entry Any entry of an import plan.
 * @param {(number: number) => string} formatLabel Names a row or a card.
 * @returns {Remark[]} Why `entry` is skipped, or what it brings and how it is adjusted.
 */
export function listEntryRemarks(entry, formatLabel) {
  const {errorCode, duplicate, lashSet} = entry;
  if (errorCode) {
    return [createWarning('cancel', entryStrings.errors[errorCode])];
  }
  if (duplicate) {
    const {originalNumber, hasUnrecordedAllergy} = duplicate;
    const text = originalNumber
      ? entryStrings.formatRepeatedEntry(formatLabel(originalNumber))
      : entryStrings.existingClient;
    return [
      {icon: 'account-multiple-outline', text},
      hasUnrecordedAllergy && {icon: 'alert', color: 'error', text: entryStrings.unrecordedAllergy},
    ].filter(Boolean);
  }
  const visitRemarks = lashSet
    ? [{icon: 'history', text: entryStrings.formatLastVisit(formatLongDate(lashSet.date))}]
    : [];
  return [...visitRemarks, ...listAdditionWarnings(entry)];
}
