import {parsePhone} from '../../domain/contactFields';
import {foldText} from '../../domain/text';

/** @typedef {import('../../Types').Fields} Fields Of an existing client, or of an entry. */

const COMPARED_FIELDS = ['allergyDetails', 'preferences', 'notes', 'birthDate', 'healthDetails', 'healthConditions'];

function getNameKey({name}) {
  return foldText(name).replace(/\s+/g, ' ');
}

/** In a key, "*" stands for a country code. */
function listStoredPhoneKeys({phone}) {
  const {digits, nationalForms} = parsePhone(phone ?? '');
  return digits ? [digits, ...nationalForms.map(form => `*${form}`)] : [];
}

/** These include a stored key of another number exactly when `isSamePhone` is true of the two. */
function listLookupPhoneKeys({phone}) {
  const {digits, nationalForms} = parsePhone(phone ?? '');
  return digits ? [digits, `*${digits}`, ...nationalForms] : [];
}

function listComparedValues(fields) {
  return COMPARED_FIELDS.map(field => fields[field]);
}

/** Two clients that share a key have one name and a contact in common, or no contact and one of their `contents`. */
function listPersonKeys(fields, phoneKeys, contents) {
  const nameKey = getNameKey(fields);
  const contactKeys = [
    ...phoneKeys,
    fields.email?.toLowerCase(),
    fields.handle && `@${fields.handle.toLowerCase()}`,
  ].filter(Boolean);
  const keys = contactKeys.length > 0 ? contactKeys : contents.map(content => JSON.stringify(content));
  return keys.map(key => `${nameKey}\n${key}`);
}

/**
 * Finds related clients without comparing every pair.
 *
 * @param {Fields[]} initialClients
 */
export function createDuplicateIndex(initialClients) {
  const clientsByKey = new Map();

  function findClient(keys, isEligible) {
    return keys.map(key => clientsByKey.get(key)?.find(isEligible)).find(Boolean);
  }

  /** `content` is the cells of an entry, or the compared fields of an existing client. */
  function addClient(client, content = listComparedValues(client)) {
    const phoneKeys = listStoredPhoneKeys(client);
    for (const key of [...listPersonKeys(client, phoneKeys, [content]), getNameKey(client), ...phoneKeys]) {
      const clients = clientsByKey.get(key);
      if (clients) {
        clients.push(client);
      } else {
        clientsByKey.set(key, [client]);
      }
    }
  }

  /** @returns {Fields | undefined} The first eligible client that is the same person as the entry. */
  function findDuplicate({fields, cells}, isEligible) {
    const keys = listPersonKeys(fields, listLookupPhoneKeys(fields), [listComparedValues(fields), cells]);
    return findClient(keys, isEligible);
  }

  /** @returns {Fields | undefined} A client with the phone of `fields`, under another name. */
  function findSamePhone(fields) {
    const hasOtherName = client => client !== fields && getNameKey(client) !== getNameKey(fields);
    return findClient(listLookupPhoneKeys(fields), hasOtherName);
  }

  /** @returns {boolean} Whether another client has the name of `fields`. */
  function hasSameName(fields) {
    return Boolean(findClient([getNameKey(fields)], client => client !== fields));
  }

  initialClients.forEach(client => addClient(client));
  return {addClient, findDuplicate, findSamePhone, hasSameName};
}
