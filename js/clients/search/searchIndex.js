import Fuse from 'fuse.js';
import {foldText} from '../../domain/text';
import {getIndexedDigits} from './phoneDigits';

// Documents and terms are already folded, and the list keeps its own order.
const FUSE_OPTIONS = {useExtendedSearch: true, isCaseSensitive: true, shouldSort: false, ignoreFieldNorm: true};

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
  return terms.map(term => `'${replaceDoubleQuotes(term).replace(/\|/g, '\\|')}`).join(' ');
}

/**
 * An append-only Fuse index, because Fuse renumbers every document on a removal. A client whose searchable fields
 * change gets a new document, and callers ignore the ids that they no longer hold.
 */
export function createSearchIndex() {
  const fuse = new Fuse([], FUSE_OPTIONS);
  const idsByDocument = new Map();

  /**
   * @param {{name: string, phone?: string, email?: string, handle?: string}} client
   * @returns {number} The id of the document with the searchable fields of `client`.
   */
  function indexClient(client) {
    const document = createDocument(client);
    if (!idsByDocument.has(document)) {
      idsByDocument.set(document, idsByDocument.size);
      fuse.add(document);
    }
    return idsByDocument.get(document);
  }

  /**
   * @param {string[]} terms A result of `parseQuery`.
   * @returns {Set<number>} The ids of the documents that contain every term.
   */
  function findDocumentIds(terms) {
    return new Set(fuse.search(createPattern(terms)).map(result => result.refIndex));
  }

  return {indexClient, findDocumentIds};
}
