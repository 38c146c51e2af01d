import {getSignificantDigits, isSamePhone} from '../../domain/contactFields';
import {foldText} from '../../domain/text';

const PHONE_SUFFIX_LENGTH = 7;
const MISSING_VALUE = '';
const ANY_VALUE = '*';

function listKeys({name, phone, email}, listAlternatives) {
  const nameKey = foldText(name).replace(/\s+/g, ' ');
  const phoneKeys = listAlternatives(phone ? getSignificantDigits(phone).slice(-PHONE_SUFFIX_LENGTH) : MISSING_VALUE);
  const emailKeys = listAlternatives(email?.toLowerCase() ?? MISSING_VALUE);
  return phoneKeys.flatMap(phoneKey => emailKeys.map(emailKey => `${nameKey}\n${phoneKey}\n${emailKey}`));
}

function listInsertionKeys(client) {
  return listKeys(client, value => [value, ANY_VALUE]);
}

/** A value agrees with itself and with a missing one, and a missing value agrees with any. Equal values come first. */
function listLookupKeys(client) {
  return listKeys(client, value => [value, value === MISSING_VALUE ? ANY_VALUE : MISSING_VALUE]);
}

function hasDifferentContact(first, second) {
  const hasDifferentPhone = first.phone && second.phone && !isSamePhone(first.phone, second.phone);
  const hasDifferentEmail = first.email && second.email && first.email.toLowerCase() !== second.email.toLowerCase();
  return hasDifferentPhone || hasDifferentEmail;
}

/**
 * Finds a client with the same name and no differing phone or email, without comparing all clients of that name.
 *
 * @param {object[]} initialClients
 */
export function createDuplicateIndex(initialClients) {
  const clientsByKey = new Map();

  function addClient(client) {
    for (const key of listInsertionKeys(client)) {
      if (!clientsByKey.has(key)) {
        clientsByKey.set(key, []);
      }
      clientsByKey.get(key).push(client);
    }
  }

  function findDuplicate(fields, isEligible) {
    for (const key of listLookupKeys(fields)) {
      const duplicate = clientsByKey
        .get(key)
        ?.find(client => isEligible(client) && !hasDifferentContact(client, fields));
      if (duplicate) {
        return duplicate;
      }
    }
    return undefined;
  }

  initialClients.forEach(addClient);
  return {addClient, findDuplicate};
}
