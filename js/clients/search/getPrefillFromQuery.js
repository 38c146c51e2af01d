import {normalizeClientFields} from '../../domain/clientFields';
import {isLink} from '../../domain/socialProfiles';
import {isPartialPhone} from './parseQuery';

function inferFieldName(query) {
  if (isPartialPhone(query)) {
    return 'phone';
  }
  if (/\s/.test(query)) {
    return 'name';
  }
  if (query.startsWith('@') || isLink(query)) {
    return 'handle';
  }
  if (query.includes('@')) {
    return 'email';
  }
  return /_|\w{2}\.\w/.test(query) ? 'handle' : 'name';
}

/**
 * @param {string} query A search that found nobody.
 * @returns {Partial<import('../../Types').Client>} The one field of a new client that `query` looks like.
 */
export function getPrefillFromQuery(query) {
  return normalizeClientFields({[inferFieldName(query.trim())]: query});
}
