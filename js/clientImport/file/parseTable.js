import Papa from 'papaparse';
import {ImportError} from './ImportError';
import {assertContactCount} from './importLimits';
import {matchTitle, matchUntitledColumns, matchValue} from './columnMatching';

/**
 * @typedef {{index: number, title: string, sampleCell: string, field: string | null}} Column
 * @typedef {{number: number, cells: string[]}} Row
 * @typedef {{columns: Column[], rows: Row[]}} Table Without empty columns, empty rows, title rows and header rows.
 */

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 32768;
const ALLERGY_MENTION_PATTERN = /\ball?erg/i;

// Exports keep a spreadsheet from evaluating or converting a cell with a leading apostrophe, or by writing ="text".
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@\t\n'])|^="([^"]*)"$/;
const NUMBER_ESCAPE_PATTERN = /^'(?=[\d ().,/:%eE+-]+$)/;
const MONTH_ESCAPE_PATTERN = /^'(?=([a-z]{3,9}[- /]?\d{1,4}|\d\d?[- /]?[a-z]{3,9}([- /]?\d{2,4})?)$)/i;

function cleanCell(cell) {
  const text = cell.trim();
  const isEscapedValue = NUMBER_ESCAPE_PATTERN.test(text) || MONTH_ESCAPE_PATTERN.test(text);
  return (isEscapedValue ? text.slice(1) : text.replace(FORMULA_ESCAPE_PATTERN, '$1')).trim();
}

/** Returns the number of fields that `cells` name, or 0 when they cannot be a header row. */
function scoreHeader(cells) {
  const fields = new Set(cells.map(matchTitle).filter(Boolean));
  const hasEnoughTitles = fields.size > 1 || fields.has('name') || fields.has('firstName');
  return hasEnoughTitles && !cells.some(cell => !matchTitle(cell) && matchValue(cell)) ? fields.size : 0;
}

// Title rows mislead Papa Parse's own choice, so the delimiter is the one that gives the best header row.
function findHeader(text) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      transform: cleanCell,
    }).data.map((titles, rowIndex) => ({delimiter, titles, rowNumber: rowIndex + 1, score: scoreHeader(titles)})),
  );
  const missingHeader = {delimiter: '', titles: [], rowNumber: 0, score: 0};
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best), missingHeader);
}

function parseRows(text, header) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: header.delimiter,
    step({data, errors}) {
      rowNumber += 1;
      if (errors.some(error => error.type === 'Quotes')) {
        throw new ImportError('invalid_quotes', rowNumber);
      }
      const cells = data.map(cleanCell);
      const hasData = cells.some((cell, columnIndex) => cell !== '' && cell !== header.titles[columnIndex]);
      if (hasData && rowNumber > header.rowNumber) {
        rows.push({number: rowNumber, cells});
        assertContactCount(rows.length);
      }
    },
  });
  return rows;
}

/** A column without a usual title is left out, unless that would lose an allergy. */
function matchUnknownColumn(rows, columnIndex) {
  return rows.some(row => ALLERGY_MENTION_PATTERN.test(row.cells[columnIndex] ?? '')) ? 'notes' : null;
}

function listColumns(titles, rows) {
  const columnCount = rows.reduce((maxCount, row) => Math.max(maxCount, row.cells.length), 0);
  const sampleCells = Array.from(
    {length: columnCount},
    (_, columnIndex) => rows.find(row => row.cells[columnIndex])?.cells[columnIndex] ?? '',
  );
  const fields = titles.length > 0 ? titles.map(matchTitle) : matchUntitledColumns(sampleCells);
  return sampleCells
    .map((sampleCell, index) => ({
      index,
      title: titles[index] ?? '',
      sampleCell,
      field: fields[index] ?? matchUnknownColumn(rows, index),
    }))
    .filter(column => column.sampleCell !== '');
}

/**
 * @param {string} text CSV with LF line endings.
 * @returns {Table}
 */
export function parseTable(text) {
  const header = findHeader(text);
  const rows = parseRows(text.trimEnd(), header);
  assertContactCount(rows.length);
  return {columns: listColumns(header.titles, rows), rows};
}
