import {strings} from '../../strings';

/**
 * @param {import('../file/readImportFile').Cell} cell
 * @returns {string} "Title: value", or the value alone when the cell has no title.
 */
export function formatLabeledText({title, text}) {
  return title ? strings.clientImport.formatLabeledNote(title, text) : text;
}
