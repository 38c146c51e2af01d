import {maxBy} from 'es-toolkit';
import {unzipSync, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {findHeader} from './buildTable';
import {assertFileSize, ImportError} from './ImportError';

const SHEET_PART_PATTERN = /\.xml(\.rels)?$/;

/**
 * Returns the workbook without compression and without its pictures. read-excel-file would inflate a large part in a
 * Worker, which a phone does not have, and with no limit on its size.
 */
function decompressWorkbook(bytes) {
  let unpackedByteCount = 0;
  const parts = unzipSync(bytes, {
    filter({name, originalSize}) {
      const isSheetPart = SHEET_PART_PATTERN.test(name);
      unpackedByteCount += isSheetPart ? originalSize : 0;
      assertFileSize(unpackedByteCount);
      return isSheetPart;
    },
  });
  return zipSync(parts, {level: 0});
}

async function readSheets(bytes) {
  try {
    return await readXlsxFile(decompressWorkbook(bytes));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('unsupported_workbook');
  }
}

/** A date cell has no time zone, and the library gives it as UTC. */
function formatCell(value) {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 16).replace('T', ' ').replace(' 00:00', '');
  }
  return String(value ?? '')
    .replaceAll('\r\n', '\n')
    .trim();
}

/**
 * @param {Uint8Array} bytes An .xlsx file.
 * @returns {Promise<{grid: string[][], sheetName: string, otherSheetNames: string[]}>} The cells of the sheet with the
 *   best header, and the names of the other sheets that hold something.
 */
export async function readWorkbook(bytes) {
  const sheets = (await readSheets(bytes))
    .map(({sheet, data}) => ({name: sheet, grid: data.map(cells => cells.map(formatCell))}))
    .filter(({grid}) => grid.length > 0);
  const bestSheet = maxBy(sheets, sheet => findHeader(sheet.grid).score);
  if (!bestSheet) {
    throw new ImportError('empty_file');
  }
  const otherSheetNames = sheets.filter(sheet => sheet !== bestSheet).map(sheet => sheet.name);
  return {grid: bestSheet.grid, sheetName: bestSheet.name, otherSheetNames};
}
