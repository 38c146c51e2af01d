import {normalizeClientFields} from '../../domain/clientFields';
import {getSignificantDigits, isSamePhone, isValidPhone} from '../../domain/contactFields';
import {foldText} from '../../domain/text';

/** @typedef {'name' | 'phone' | 'email'} IdentifyingFieldName */

function createNameMatcher(name) {
  const foldedName = foldText(name);
  return entry => entry.foldedName === foldedName;
}

function createPhoneMatcher(phone) {
  if (!isValidPhone(phone)) {
    return () => false;
  }
  // Comparing the last digit first skips the parsing of nine numbers in ten.
  const lastDigit = getSignificantDigits(phone).at(-1);
  return ({client}) => client.phone?.endsWith(lastDigit) && isSamePhone(client.phone, phone);
}

function createEmailMatcher(email) {
  const lowercaseEmail = email.toLowerCase();
  return ({client}) => client.email?.toLowerCase() === lowercaseEmail;
}

const MATCHER_FACTORIES = {name: createNameMatcher, phone: createPhoneMatcher, email: createEmailMatcher};

/**
 * @param {import('../clientIndex').ClientEntry[]} entries
 * @param {IdentifyingFieldName} fieldName
 * @param {string} text The field's text, as typed.
 * @returns {import('../../Types').Client | undefined} A client with the same value in that field. An archived one is
 *   the last choice, because a merge leaves the emptied duplicate archived.
 */
export function findDuplicate(entries, fieldName, text) {
  const value = normalizeClientFields({[fieldName]: text})[fieldName];
  const duplicates = value === null ? [] : entries.filter(MATCHER_FACTORIES[fieldName](value));
  return (duplicates.find(({client}) => !client.isArchived) ?? duplicates[0])?.client;
}
