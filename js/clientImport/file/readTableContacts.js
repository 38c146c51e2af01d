import {strings} from '../../strings';
import {matchTitle} from './columnMatching';

const MOBILE_TITLE_PATTERN = /mob|cell/i;
const SUMMARY_CELL_PATTERN = /^(grand |sub)?totals?( clients| customers)?([\s:]+\d.*|:)?$/i;
const CHECKED_CELL_PATTERN = /^(yes|y|true|x)$/i;

/** Returns the function that converts a cell of `column` to a value of its field. */
function createCellReader({title, field}) {
  if (title === '' || matchTitle(title) === field) {
    return cell => cell;
  }
  // Outside its column, a cell such as "3 May" under "Birthday" or "yes" under "Latex" needs the title.
  if (field === 'notes') {
    return cell => strings.clientImport.formatLabeledNote(title, cell);
  }
  return cell => (field === 'allergies' && CHECKED_CELL_PATTERN.test(cell) ? title : cell);
}

function sortMobileFirst(columns) {
  const isMobile = column => MOBILE_TITLE_PATTERN.test(column.title);
  return [...columns.filter(isMobile), ...columns.filter(column => !isMobile(column))];
}

/**
 * @param {import('./parseTable').Table} table
 * @returns {import('./readImportFile').Contact[]}
 */
export function readTableContacts({columns, rows}) {
  const matchedColumns = sortMobileFirst(columns)
    .filter(column => column.field)
    .map(column => ({...column, readCell: createCellReader(column)}));

  return rows.map(({number, cells}) => {
    const values = {};
    for (const {index, field, readCell} of matchedColumns) {
      if (cells[index]) {
        values[field] ??= [];
        values[field].push(readCell(cells[index]));
      }
    }
    return {number, values, errorCode: SUMMARY_CELL_PATTERN.test(cells.find(Boolean)) ? 'summary_row' : undefined};
  });
}
