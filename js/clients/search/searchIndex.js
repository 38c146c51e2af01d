import Fuse from 'fuse.js';
import {getUsername} from '../../domain/socialProfiles';
import {foldSearchText, isAddressTerm} from './parseQuery';
import {getIndexedDigits} from './phoneDigits';

/**
 * @typedef {object} SearchDocument
 * @property {string} text The folded name, handle and phone, and the email up to its domain.
 * @property {string} email The whole folded email.
 */

// Documents and terms are already folded, and the list keeps its own order.
const FUSE_OPTIONS = {useExtendedSearch: true, isCaseSensitive: true, shouldSort: false, ignoreFieldNorm: true};

// A shorter term, such as "a" or "07", matches most clients, and Fuse's result for each of them would exceed a frame.
const MIN_FUSE_TERM_LENGTH = 3;

// Fuse's extended syntax has no escape for a straight double quote.
function replaceDoubleQuotes(text) {
  return text.replace(/["“]/g, '”');
}

function createDocument({name, phone, email, handle}) {
  const parts = [
    name,
    handle && `@${getUsername(handle)}`,
    email?.split('@')[0],
    phone && getIndexedDigits(phone).join(' '),
  ];
  return {text: replaceDoubleQuotes(foldSearchText(parts.join(' '))), email: email ? foldSearchText(email) : ''};
}

// A leading apostrophe makes a term an exact substring match, and "|" would mean OR.
function createPattern(terms) {
  return terms.map(term => `'${term.replace(/\|/g, '\\|')}`).join(' ');
}

/**
 * An append-only Fuse index, because Fuse renumbers every document on a removal. A client whose searchable fields
 * change gets a new document, and nothing refers to the old one.
 */
export function createSearchIndex() {
  const fuse = new Fuse([], FUSE_OPTIONS);
  const indexedTexts = new Set();

  /**
   * @param {import('../../Types').Client} client
   * @returns {SearchDocument}
   */
  function indexClient(client) {
    const searchDocument = createDocument(client);
    if (!indexedTexts.has(searchDocument.text)) {
      indexedTexts.add(searchDocument.text);
      fuse.add(searchDocument.text);
    }
    return searchDocument;
  }

  /**
   * @param {string[]} queryTerms A result of `parseQuery`.
   * @returns {(searchDocument: SearchDocument) => boolean} Whether a result of `indexClient` contains every term.
   */
  function createMatcher(queryTerms) {
    const terms = queryTerms.map(replaceDoubleQuotes);
    if (terms.some(isAddressTerm)) {
      return ({text, email}) => terms.every(term => text.includes(term) || email.includes(term));
    }
    if (terms.every(term => term.length < MIN_FUSE_TERM_LENGTH)) {
      return ({text}) => terms.every(term => text.includes(term));
    }
    const matchingTexts = new Set(fuse.search(createPattern(terms)).map(result => result.item));
    return ({text}) => matchingTexts.has(text);
  }

  return {indexClient, createMatcher};
}
