import {partition} from 'es-toolkit';
import {isCustomLabel, isFollowUpTitle, matchTitle, matchUsualTitle} from './columnMatching';

const MOBILE_TITLE_PATTERN = /mob|cell/i;
const SUMMARY_CELL_PATTERN = /^(grand |sub)?totals?( clients| customers)?([\s:]+\d.*|:)?$/i;
const BLANK_CELL_PATTERN = /^[–—-]+$/;

/** "Notes" and "If yes, give details" add nothing to a value, unlike "Birthday" in the notes or "Latex" over "yes". */
function describeColumn({title, field, dateOrder}) {
  const isImplied = matchUsualTitle(title) === field || (field !== 'notes' && isFollowUpTitle(title));
  return {field, title: isImplied ? '' : title, dateOrder};
}

/** @returns {(cells: string[]) => import('./readImportFile').Cell[]} Reads a row whose cell in `column` is filled. */
function createColumnReader(column) {
  const description = describeColumn(column);
  return cells => {
    const cell = {...description, text: cells[column.index]};
    const label = cells[column.labelIndex];
    if (!label) {
      return [cell];
    }
    const labeledField = matchTitle(label) === 'allergies' ? 'allergies' : 'notes';
    const labeledCell = {...cell, ...describeColumn({title: label, field: labeledField})};
    if (column.field === 'notes') {
      return [labeledCell];
    }
    return isCustomLabel(label) ? [cell, labeledCell] : [cell];
  };
}

/**
 * @param {import('./buildTable').Table} table
 * @returns {import('./readImportFile').Contact[]}
 */
export function readTableContacts({columns, rows}) {
  const matchedColumns = partition(columns, ({field, title}) => field === 'phone' && MOBILE_TITLE_PATTERN.test(title))
    .flat()
    .filter(column => column.field)
    .map(column => ({index: column.index, readCells: createColumnReader(column)}));

  return rows.map(({number, cells}) => ({
    number,
    cells: matchedColumns
      .filter(({index}) => cells[index] && !BLANK_CELL_PATTERN.test(cells[index]))
      .flatMap(({readCells}) => readCells(cells)),
    errorCode: SUMMARY_CELL_PATTERN.test(cells.find(Boolean)) ? 'summary_row' : undefined,
  }));
}
