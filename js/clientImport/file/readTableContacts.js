import {strings} from '../../strings';
import {matchTitle} from './columnMatching';

const MOBILE_TITLE_PATTERN = /mob|cell/i;
const SUMMARY_CELL_PATTERN = /^(grand |sub)?totals?( clients| customers)?([\s:]+\d.*|:)?$/i;
const GENERAL_ALLERGY_TITLE_PATTERN = /^$|(^|any |known )all?erg\w*\W*$/i;
const CHECKED_CELL_PATTERN = /^(yes|y|true|x)$/i;

/** Outside its column, a cell such as "3 May" under "Birthday" or "yes" under "Latex" needs the title. */
function createCellReader({title, field}) {
  if (field === 'notes' && title !== '' && matchTitle(title) !== 'notes') {
    return cell => strings.clientImport.formatLabeledNote(title, cell);
  }
  if (field === 'allergies' && !GENERAL_ALLERGY_TITLE_PATTERN.test(title)) {
    return cell => (CHECKED_CELL_PATTERN.test(cell) ? title : cell);
  }
  return cell => cell;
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
