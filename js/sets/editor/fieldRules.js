import {getToday} from '../../domain/dates';
import {createMaxLengthRule} from '../../domain/text';
import {strings} from '../../strings';
import {isIntegerField, SET_PROPERTIES} from './formValues';

function createIntegerRule({minimum, maximum}) {
  return text => {
    const digits = text.trim();
    if (!/^\d*$/.test(digits)) {
      return strings.sets.errors.notInteger;
    }
    const isValid = digits === '' || (Number(digits) >= minimum && Number(digits) <= maximum);
    return isValid || strings.sets.errors.formatOutOfRange(minimum, maximum);
  };
}

/**
 * @param {string} fieldName A text or integer field of a set.
 * @returns {object} Its react-hook-form rules, from the API's schema.
 */
export function createFieldRules(fieldName) {
  const property = SET_PROPERTIES[fieldName];
  return {validate: isIntegerField(fieldName) ? createIntegerRule(property) : createMaxLengthRule(property.maxLength)};
}

/**
 * @param {string} [savedDate] Stays valid when it was recorded in a time zone that is a day ahead.
 * @returns {object} The react-hook-form rules of the date.
 */
export function createDateRules(savedDate) {
  return {validate: date => date <= getToday() || date === savedDate || strings.sets.errors.futureDate};
}
