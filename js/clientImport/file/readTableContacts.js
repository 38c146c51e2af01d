import {partition} from 'es-toolkit';
import {isFollowUpTitle, matchTitle, matchUsualTitle} from './columnMatching';

const MOBILE_TITLE_PATTERN = /mob|cell/i;
const SUMMARY_CELL_PATTERN = /^(grand |sub)?totals?( clients| customers)?([\s:]+\d.*|:)?$/i;
const BLANK_CELL_PATTERN = /^[–—-]+$/;

/** "Notes" and "If yes, give details" add nothing to a value, unlike "Birthday" in the notes or "Latex" over "yes". */
function describeColumn({title, field, dateOrder}) {
  const isImplied = matchUsualTitle(title) === field || (field !== 'notes' && isFollowUpTitle(title));
  return {field, title: isImplied ? '' : title, dateOrder};
}

/** @returns {(cells: string[]) => Omit<import('./readImportFile').Cell, 'text'>} */
function createColumnDescriber(column) {
  const description = describeColumn(column);
  if (column.labelIndex === undefined || column.field !== 'notes') {
    return () => description;
  }
  return cells => {
    const title = cells[column.labelIndex] || column.title;
    return describeColumn({...column, title, field: matchTitle(title) === 'allergies' ? 'allergies' : 'notes'});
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
    .map(column => ({index: column.index, describeCell: createColumnDescriber(column)}));

  return rows.map(({number, cells}) => ({
    number,
    cells: matchedColumns
      .filter(({index}) => cells[index] && !BLANK_CELL_PATTERN.test(cells[index]))
      .map(({index, describeCell}) => ({...describeCell(cells), text: cells[index]})),
    errorCode: SUMMARY_CELL_PATTERN.test(cells.find(Boolean)) ? 'summary_row' : undefined,
  }));
}
