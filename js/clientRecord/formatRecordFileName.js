import {strings} from '../strings';

const RESERVED_CHARACTER_PATTERN = /[\s/\\:*?"<>|#%]+/g;

// At 4 bytes for each code point, the file name stays under the 255 bytes that file systems allow.
const MAX_NAME_LENGTH = 50;

/** @returns {string} The name of the PDF file, without the characters of `clientName` that are special in a path. */
export function formatRecordFileName(clientName) {
  const codePoints = Array.from(clientName.replace(RESERVED_CHARACTER_PATTERN, ' '));
  return strings.clientRecord.formatFileName(codePoints.slice(0, MAX_NAME_LENGTH).join('').trim());
}
