import {formatLongDate} from '../../domain/dates';
import {getSetTypeLabel, getVisitTypeLabel} from '../../domain/setSummary';
import {strings} from '../../strings';

const FORMATTERS = {
  date: formatLongDate,
  type: getSetTypeLabel,
  visitType: getVisitTypeLabel,
  durationMin: strings.sets.formatDuration,
  retentionPercent: strings.setDetail.formatPercent,
  humidityPercent: strings.setDetail.formatPercent,
};

/**
 * @param {object} lashSet
 * @param {string[]} fieldNames
 * @returns {{label: string, value: string}[]} The named fields that have a value, 0 included, formatted for reading.
 */
export function listSetFields(lashSet, fieldNames) {
  return fieldNames
    .filter(fieldName => lashSet[fieldName] !== null && lashSet[fieldName] !== undefined)
    .map(fieldName => {
      const formatValue = FORMATTERS[fieldName] ?? String;
      return {label: strings.sets.fields[fieldName].label, value: formatValue(lashSet[fieldName])};
    });
}
