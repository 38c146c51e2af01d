import {maxBy} from 'es-toolkit';
import {hasAllergyWord} from '../../domain/allergies';
import {isFollowUpTitle, matchTitle, matchUntitledColumns, matchUsualTitle, matchValue} from './columnMatching';
import {detectDateOrder} from './importDates';
import {assertContactCount, ImportError} from './ImportError';

/**
 * @typedef {object} Column
 * @property {number} index
 * @property {string} title
 * @property {string} sampleCell
 * @property {string | null} field Null when the column is left out.
 * @property {number} [labelIndex] The column that holds each row's title, as Google's "Custom Field 1 - Label" does.
 * @property {import('./importDates').DateOrder | null} dateOrder
 * @property {string | null} ambiguousDate
 *
 * @typedef {{number: number, cells: string[]}} Row
 * @typedef {{columns: Column[], rows: Row[]}} Table Without empty columns, empty rows, title rows and header rows.
 */

export const HEADER_SEARCH_ROW_COUNT = 30;

const EXPORTED_HISTORY_TITLES = ['client_id', 'client_name', 'date'];
const FOLLOWED_FIELDS = ['allergies', 'healthDetails'];

function countFilledCells(cells) {
  return cells.filter(Boolean).length;
}

function hasContactValue(cells) {
  return cells.some(cell => cell && !matchUsualTitle(cell) && matchValue(cell));
}

/** Returns the number of fields that the row at `rowIndex` names, or 0 when it cannot be the header. */
function scoreHeader(grid, rowIndex) {
  const cells = grid[rowIndex];
  if (hasContactValue(cells)) {
    return 0;
  }
  const fields = new Set(cells.filter(Boolean).map(matchUsualTitle).filter(Boolean));
  if (fields.has('name') || fields.has('firstName')) {
    return fields.size;
  }
  // Titles such as "Allergy" and "Glue" could be values in a table without a header, whose earlier rows are clients.
  const earlierRows = grid.slice(0, rowIndex);
  const isWidestRow = earlierRows.every(row => countFilledCells(row) < countFilledCells(cells));
  return (fields.size > 1 || isWidestRow) && !earlierRows.some(hasContactValue) ? fields.size : 0;
}

/**
 * @param {string[][]} grid Trimmed cells, by row.
 * @returns {{titles: string[], rowNumber: number, score: number}} `rowNumber` is 0 when `grid` has no header.
 */
export function findHeader(grid) {
  const candidates = grid
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((titles, rowIndex) => ({titles, rowNumber: rowIndex + 1, score: scoreHeader(grid, rowIndex)}));
  return maxBy([{titles: [], rowNumber: 0, score: 0}, ...candidates], candidate => candidate.score);
}

function matchTitles(titles) {
  const fields = [];
  for (const title of titles) {
    const previousField = fields.at(-1);
    fields.push(isFollowUpTitle(title) && FOLLOWED_FIELDS.includes(previousField) ? previousField : matchTitle(title));
  }
  // Only the app's own export has ids that identify a client later.
  return titles.includes('has_allergy') ? fields : fields.map(field => (field === 'id' ? null : field));
}

function findLabelIndex(titles, title) {
  const isLabel = otherTitle =>
    otherTitle !== title && otherTitle.replace(/(label|type)$/i, 'value').toLowerCase() === title.toLowerCase();
  const labelIndex = titles.findIndex(isLabel);
  return labelIndex >= 0 ? labelIndex : undefined;
}

function listColumns(titles, rows) {
  const columnCount = maxBy(rows, row => row.cells.length).cells.length;
  const cellsByColumn = Array.from({length: columnCount}, (_, index) =>
    rows.map(row => row.cells[index]).filter(Boolean),
  );
  const sampleCells = cellsByColumn.map(cells => cells[0] ?? '');
  const fields = titles.length > 0 ? matchTitles(titles) : matchUntitledColumns(sampleCells);
  const filledColumns = cellsByColumn.map((cells, index) => ({cells, index})).filter(({cells}) => cells.length > 0);
  const columns = filledColumns.map(({cells, index}) => ({
    index,
    title: titles[index] ?? '',
    sampleCell: sampleCells[index],
    // Bookkeeping is kept too when leaving it out would lose an allergy.
    field: fields[index] === null && !hasAllergyWord(cells.join(' ')) ? null : (fields[index] ?? 'notes'),
    labelIndex: findLabelIndex(titles, titles[index] ?? ''),
    ...detectDateOrder(cells),
  }));
  return columns.filter(({index}) => !columns.some(({labelIndex}) => labelIndex === index));
}

/**
 * @param {string[][]} grid The trimmed cells of a CSV file or a sheet, by row.
 * @returns {Table}
 */
export function buildTable(grid) {
  const {titles, rowNumber} = findHeader(grid);
  if (EXPORTED_HISTORY_TITLES.every(title => titles.includes(title))) {
    throw new ImportError('exported_history');
  }
  const rows = grid
    .map((cells, rowIndex) => ({number: rowIndex + 1, cells}))
    .slice(rowNumber)
    .filter(({cells}) => cells.some((cell, columnIndex) => cell !== '' && cell !== titles[columnIndex]));
  assertContactCount(rows.length);
  return {columns: listColumns(titles, rows), rows};
}
