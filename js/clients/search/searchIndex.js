import Fuse from 'fuse.js';
import {foldText} from '../../domain/text';
import {getIndexedDigits} from './phoneDigits';

// Documents and terms are already folded, and the list keeps its own order.
const FUSE_OPTIONS = {useExtendedSearch: true, isCaseSensitive: true, shouldSort: false, ignoreFieldNorm: true};

// A shorter term, such as "a" or "07", matches most clients, and Fuse's result for each of them would exceed a frame.
const MIN_FUSE_TERM_LENGTH = 3;

// Fuse's extended syntax has no escape for a straight double quote.
function replaceDoubleQuotes(text) {
  return text.replace(/["“]/g, '”');
}

function createDocument({name, phone, email, handle}) {
  const phoneDigits = phone ? getIndexedDigits(phone).join(' ') : '';
  return replaceDoubleQuotes(foldText([name, handle, email, phoneDigits].join(' ')));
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
  const indexedDocuments = new Set();

  /**
   * @param {import('../../Types').Client} client
   * @returns {string} The document with the searchable fields of `client`.
   */
  function indexClient(client) {
    const document = createDocument(client);
    if (!indexedDocuments.has(document)) {
      indexedDocuments.add(document);
      fuse.add(document);
    }
    return document;
  }

  /**
   * @param {string[]} queryTerms A result of `parseQuery`.
   * @returns {(document: string) => boolean} Whether a result of `indexClient` contains every term.
   */
  function createMatcher(queryTerms) {
    const terms = queryTerms.map(replaceDoubleQuotes);
    if (terms.every(term => term.length < MIN_FUSE_TERM_LENGTH)) {
      return document => terms.every(term => document.includes(term));
    }
    const matchingDocuments = new Set(fuse.search(createPattern(terms)).map(result => result.item));
    return document => matchingDocuments.has(document);
  }

  return {indexClient, createMatcher};
}
