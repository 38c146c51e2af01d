import {union} from 'es-toolkit';
import {getSignificantDigits, isSamePhone} from '../../domain/contactFields';
import {foldText} from '../../domain/text';

/** @typedef {import('../../Types').Fields} Fields Of an existing client, or of an entry. */

const PHONE_SUFFIX_LENGTH = 7;
const COMPARED_FIELDS = ['allergyDetails', 'preferences', 'notes', 'birthDate', 'healthDetails', 'healthConditions'];

function getNameKey({name}) {
  return foldText(name).replace(/\s+/g, ' ');
}

function getPhoneKey({phone}) {
  return phone && getSignificantDigits(phone).slice(-PHONE_SUFFIX_LENGTH);
}

/**
 * Two clients that share a key have one name and a contact in common. Without a contact, an entry shares a key with
 * an entry of the same `cells`, or with an existing client of the same compared fields.
 */
function listPersonKeys(fields, cells) {
  const nameKey = getNameKey(fields);
  const contactKeys = [
    getPhoneKey(fields),
    fields.email?.toLowerCase(),
    fields.handle && `@${fields.handle.toLowerCase()}`,
  ].filter(Boolean);
  const keys =
    contactKeys.length > 0 ? contactKeys : [JSON.stringify(cells ?? COMPARED_FIELDS.map(field => fields[field]))];
  return keys.map(key => `${nameKey}\n${key}`);
}

function hasSamePhone(first, second) {
  return Boolean(first.phone && second.phone) && isSamePhone(first.phone, second.phone);
}

/** A phone's key is only its end, so it also matches a number with another area code. */
function isKeyConfirmed(key, first, second) {
  return !key.endsWith(`\n${getPhoneKey(first)}`) || hasSamePhone(first, second);
}

/**
 * Finds related clients without comparing every pair.
 *
 * @param {Fields[]} initialClients
 */
export function createDuplicateIndex(initialClients) {
  const clientsByKey = new Map();
  const listClients = key => clientsByKey.get(key) ?? [];

  /** `cells` is given for an entry. */
  function addClient(client, cells) {
    for (const key of [...listPersonKeys(client, cells), getNameKey(client), getPhoneKey(client)].filter(Boolean)) {
      clientsByKey.set(key, listClients(key)).get(key).push(client);
    }
  }

  /** @returns {Fields | undefined} The first eligible client that is the same person as the entry. */
  function findDuplicate({fields, cells}, isEligible) {
    return union(listPersonKeys(fields), listPersonKeys(fields, cells))
      .map(key => listClients(key).find(client => isEligible(client) && isKeyConfirmed(key, fields, client)))
      .find(Boolean);
  }

  /** @returns {Fields | undefined} A client with the phone of `fields`, under another name. */
  function findSamePhone(fields) {
    return listClients(getPhoneKey(fields)).find(
      client => client !== fields && getNameKey(client) !== getNameKey(fields) && hasSamePhone(client, fields),
    );
  }

  /** @returns {boolean} Whether another client has the name of `fields`. */
  function hasSameName(fields) {
    return listClients(getNameKey(fields)).some(client => client !== fields);
  }

  initialClients.forEach(client => addClient(client));
  return {addClient, findDuplicate, findSamePhone, hasSameName};
}
