import './installTextDecoder';
import {ensureString} from 'ensure-string';
import {buildTable} from './buildTable';
import {assertFileSize, ImportError} from './ImportError';
import {parseCsv} from './parseCsv';
import {isVCardText, readVCards} from './readVCards';
import {readWorkbook} from './readWorkbook';

/**
 * @typedef {object} Cell One value of a row or a vCard.
 * @property {string} field Its import field.
 * @property {string} title Its column's title, or its property's name. Empty when `field` says the same.
 * @property {string} text Trimmed and not empty.
 * @property {import('./importDates').DateOrder | null} [dateOrder]
 *
 * @typedef {object} Contact One row or vCard, before the rules of a client's fields apply.
 * @property {number} number The number of the row or the card in its file, counted from 1.
 * @property {Cell[]} cells The best value of a field comes first.
 * @property {'invalid_card' | 'summary_row'} [errorCode]
 *
 * @typedef {object} ImportSource A table, whose columns the user can match again, or the contacts of a vCard file.
 * @property {import('./buildTable').Table} [table]
 * @property {string} [sheetName]
 * @property {string[]} [otherSheetNames]
 * @property {Contact[]} [contacts]
 * @property {string[]} [omittedTitles] The vCard properties that are left out.
 */

const ARCHIVE_NAME_PATTERN = /\.zip$/i;

// A ZIP, as .xlsx is, and a compound file, as .xls and a workbook with a password are.
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];

// PDF, RTF, JSON and markup, or the run of control characters in the header of a binary format.
const UNSUPPORTED_CONTENT_PATTERN = /^\s*(%PDF|\[?\s*\{|<[!?a-z])|[^\P{Cc}\s]{3}/u;
const CONTENT_SAMPLE_LENGTH = 100;

/**
 * @param {{name: string, size: number | null, readBytes: () => Promise<Uint8Array>}} file From the document picker.
 * @returns {Promise<ImportSource>} Rejects with an `ImportError` unless `file` is CSV, .xlsx or vCard.
 */
export async function readImportFile(file) {
  assertFileSize(file.size ?? 0);
  if (ARCHIVE_NAME_PATTERN.test(file.name)) {
    throw new ImportError('archive');
  }
  const bytes = await file.readBytes();
  assertFileSize(bytes.length);
  if (WORKBOOK_SIGNATURES.includes(String.fromCharCode(...bytes.subarray(0, 4)))) {
    const {grid, ...sheetNames} = await readWorkbook(bytes);
    return {table: buildTable(grid), ...sheetNames};
  }

  const text = ensureString(bytes).replace(/\r+\n|\r/g, '\n');
  if (UNSUPPORTED_CONTENT_PATTERN.test(text.slice(0, CONTENT_SAMPLE_LENGTH))) {
    throw new ImportError('unsupported_format');
  }
  return isVCardText(text) ? readVCards(text) : {table: buildTable(parseCsv(text))};
}
