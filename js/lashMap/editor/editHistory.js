import isEqual from 'fast-deep-equal';

/** @typedef {{map: import('../zones').LashMap, previousMaps: import('../zones').LashMap[]}} EditHistory */

/** @returns {EditHistory} */
export function createEditHistory(map) {
  return {map, previousMaps: []};
}

/**
 * An edit that changes nothing is not recorded, so that every undo has a visible effect.
 *
 * @param {EditHistory} history
 * @param {import('../zones').LashMap} editedMap
 * @param {{isRepeat?: boolean}} [options] A repeat of a held button is undone together with the edit before it.
 * @returns {EditHistory}
 */
export function recordEdit(history, editedMap, {isRepeat = false} = {}) {
  const {map, previousMaps} = history;
  if (isEqual(editedMap, map)) {
    return history;
  }
  return {map: editedMap, previousMaps: isRepeat ? previousMaps : [...previousMaps, map]};
}

/** @returns {EditHistory} */
export function undoEdit(history) {
  const {previousMaps} = history;
  return previousMaps.length === 0 ? history : {map: previousMaps.at(-1), previousMaps: previousMaps.slice(0, -1)};
}
