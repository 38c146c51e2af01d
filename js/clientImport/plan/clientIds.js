// An imported client cannot reuse the exported id: it may be that of a deleted client, which the server never restores.
// The new id keeps its second half instead, whose 62 random bits identify the client in a later import on any device.
import {createId} from '../../utilities/createId';

const RANDOM_UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[0-9a-f]{4}-[0-9a-f]{12}$/i;
const SUFFIX_OFFSET = 18;

/**
 * @param {string[]} [cells] The values of a row's id columns.
 * @returns {string | null} The first that has the form of this app's ids.
 */
export function readExportedId(cells) {
  return cells?.find(cell => RANDOM_UUID_PATTERN.test(cell))?.toLowerCase() ?? null;
}

/**
 * @param {string} clientId
 * @returns {string} The part of `clientId` that an export and an import preserve.
 */
export function getIdSuffix(clientId) {
  return clientId.slice(SUFFIX_OFFSET);
}

/**
 * @param {string | null} exportedId
 * @returns {string} A new id, with the suffix of `exportedId` when there is one.
 */
export function createImportedId(exportedId) {
  return exportedId ? createId().slice(0, SUFFIX_OFFSET) + getIdSuffix(exportedId) : createId();
}
