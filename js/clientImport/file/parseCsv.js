import {maxBy} from 'es-toolkit';
import Papa from 'papaparse';
import {findHeader, HEADER_SEARCH_ROW_COUNT} from './buildTable';
import {ImportError, MAX_CLIENT_COUNT} from './ImportError';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 32768;

// Exports keep a spreadsheet from evaluating or converting a cell with a leading apostrophe, or by writing ="text".
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@\t\n'])|^="([^"]*)"$/;
const NUMBER_ESCAPE_PATTERN = /^'(?=[\d ().,/:%eE+-]+$)/;
const MONTH_ESCAPE_PATTERN = /^'(?=([a-z]{3,9}[- /]?\d{1,4}|\d\d?[- /]?[a-z]{3,9}([- /]?\d{2,4})?)$)/i;

function cleanCell(cell) {
  const text = cell.trim();
  if (!text.startsWith("'") && !text.startsWith('=')) {
    return text;
  }
  const isEscapedValue = NUMBER_ESCAPE_PATTERN.test(text) || MONTH_ESCAPE_PATTERN.test(text);
  return (isEscapedValue ? text.slice(1) : text.replace(FORMULA_ESCAPE_PATTERN, '$1')).trim();
}

/** Title rows mislead Papa Parse's own choice, which comes first here, so the best header row overrules it. */
function chooseDelimiter(text) {
  const samples = ['', ...DELIMITERS].map(delimiter =>
    Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      delimitersToGuess: DELIMITERS,
      preview: HEADER_SEARCH_ROW_COUNT,
      transform: cleanCell,
    }),
  );
  return maxBy(samples, sample => findHeader(sample.data).score).meta.delimiter;
}

/** Quotes a typed cell such as `"Kim K" style`, which Papa Parse would continue into the following rows. */
function quoteTypedCells(text, delimiter) {
  const quotedCell = `"[^"]*(?:""[^"]*)*" *(?=[${delimiter}]|$)`;
  const typedCell = `"[^"${delimiter}\\n]*"[^${delimiter}\\n]+`;
  return text.replace(new RegExp(`(?<=^|[${delimiter}])(?:${quotedCell}|(${typedCell}))`, 'gm'), (match, typedText) =>
    typedText ? `"${typedText.replaceAll('"', '""')}"` : match,
  );
}

/**
 * @param {string} text CSV with LF line endings.
 * @returns {string[][]} The trimmed cells of each row.
 */
export function parseCsv(text) {
  const delimiter = chooseDelimiter(text);
  const grid = [];
  let filledRowCount = 0;
  Papa.parse(quoteTypedCells(text.trimEnd(), delimiter), {
    delimiter,
    step({data, errors}) {
      if (errors.some(error => error.type === 'Quotes')) {
        throw new ImportError('invalid_quotes', grid.length + 1);
      }
      grid.push(data.map(cleanCell));
      filledRowCount += grid.at(-1).some(Boolean) ? 1 : 0;
      if (filledRowCount > MAX_CLIENT_COUNT + HEADER_SEARCH_ROW_COUNT) {
        throw new ImportError('too_many_clients');
      }
    },
  });
  return grid;
}
