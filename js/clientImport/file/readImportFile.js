import './installTextDecoder';
import {ensureString} from 'ensure-string';
import {ImportError} from './ImportError';
import {assertFileSize} from './importLimits';
import {parseTable} from './parseTable';
import {isVCardText, readVCardContacts} from './readVCardContacts';

/**
 * One CSV row or vCard, before the rules of a client's fields apply.
 *
 * @typedef {object} Contact
 * @property {number} number The number of the row or the card in its file, counted from 1.
 * @property {Object<string, string[]>} values The trimmed, non-empty values of each import field, best first.
 * @property {'invalid_card' | 'summary_row'} [errorCode]
 */

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;
const ARCHIVE_NAME_PATTERN = /\.zip$/i;
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];

// PDF, RTF, JSON and markup, or the run of control characters in the header of a binary format.
const UNSUPPORTED_CONTENT_PATTERN = /^\s*(%PDF|\[?\s*\{|<[!?a-z])|[^\P{Cc}\s]{3}/u;
const CONTENT_SAMPLE_LENGTH = 100;

function assertNotContainer(fileName, bytes) {
  if (ARCHIVE_NAME_PATTERN.test(fileName)) {
    throw new ImportError('archive');
  }
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (WORKBOOK_NAME_PATTERN.test(fileName) || WORKBOOK_SIGNATURES.includes(signature)) {
    throw new ImportError('workbook');
  }
}

/**
 * @param {{name: string, size: number | null, readBytes: () => Promise<Uint8Array>}} file From the document picker.
 * @returns {Promise<{table?: import('./parseTable').Table, contacts?: Contact[]}>} `table` for CSV, whose columns
 *   the user can match again, and `contacts` for vCard. Rejects with an `ImportError` for any other content.
 */
export async function readImportFile(file) {
  assertFileSize(file.size ?? 0);
  const bytes = await file.readBytes();
  assertFileSize(bytes.length);
  assertNotContainer(file.name, bytes);

  const text = ensureString(bytes).replace(/\r+\n|\r/g, '\n');
  if (UNSUPPORTED_CONTENT_PATTERN.test(text.slice(0, CONTENT_SAMPLE_LENGTH))) {
    throw new ImportError('unsupported_format');
  }
  return isVCardText(text) ? {contacts: readVCardContacts(text)} : {table: parseTable(text)};
}
