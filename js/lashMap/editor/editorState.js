import {areEyeZonesEqual, areMapsEqual} from '../compareMaps';
import {getDefaultThickness, getDefaultLayers} from '../presets';
import {EMPTY_MAP, EYES, isMapEmpty} from '../zones';

/**
 * @typedef {object} LengthEntry The keys pressed on a blank map, which are spread over the zones.
 * @property {number[]} lengthsMm From the inner corner to the outer.
 * @property {string} curl
 * @property {number} thicknessMm
 */

/**
 * @typedef {object} EditorState Everything that Undo restores.
 * @property {import('../zones').LashMap} map
 * @property {string} lashSetType
 * @property {import('../zones').ZoneId} zoneId The selected zone.
 * @property {boolean} isLinked Whether an edit applies to both eyes.
 * @property {boolean} isAllZones Whether an edit applies to every zone of an eye.
 * @property {LengthEntry | null} entry Replaces the selection from a blank map until the user selects a zone.
 * @property {string} [mapName] The name of the preset or saved map that was chosen last.
 */

/** @typedef {{state: EditorState, previousStates: EditorState[]}} EditHistory */

export const DEFAULT_CURL = 'C';

// On the left eye the zones run from left to right, like the keys and the arrows.
const FIRST_ZONE_ID = {eye: 'L', index: 1};

/** @returns {EditorState} `state` with `map`, ready for its first key. The eyes are linked if they match. */
export function replaceMap(state, map) {
  const blankEntry = {lengthsMm: [], curl: DEFAULT_CURL, thicknessMm: getDefaultThickness(state.lashSetType)};
  return {
    ...state,
    map,
    zoneId: {...state.zoneId, index: 1},
    isLinked: areEyeZonesEqual(map),
    isAllZones: false,
    entry: map.zones.length === 0 ? blankEntry : null,
  };
}

function createBlankMap(lashSetType) {
  return {...EMPTY_MAP, ...getDefaultLayers(lashSetType)};
}

/**
 * @param {import('../zones').LashMap | null} map Only a set without a map gets the layers of its type.
 * @param {string} lashSetType
 * @returns {EditorState}
 */
export function createEditorState(map, lashSetType) {
  return replaceMap({lashSetType, zoneId: FIRST_ZONE_ID}, map ?? createBlankMap(lashSetType));
}

/** @returns {import('../zones').LashMap | null} The map to save, or null when the user has put nothing on it. */
export function getEditedMap({map, lashSetType}) {
  return isMapEmpty(map) || areMapsEqual(map, createBlankMap(lashSetType)) ? null : map;
}

/** @returns {import('../zones').Eye[]} The eyes that an edit changes. */
export function listSelectedEyes({isLinked, zoneId}) {
  return isLinked ? EYES : [zoneId.eye];
}

/**
 * A change that leaves the map as it was is not recorded, so that every undo has a visible effect.
 *
 * @param {EditHistory} history
 * @param {EditorState} nextState
 * @param {{isRepeat?: boolean}} [options] A repeat of a held button is undone together with the edit before it.
 * @returns {EditHistory}
 */
export function recordEdit({state, previousStates}, nextState, {isRepeat = false} = {}) {
  const isUndoable = !isRepeat && !areMapsEqual(nextState.map, state.map);
  return {state: nextState, previousStates: isUndoable ? [...previousStates, state] : previousStates};
}

/** @returns {EditHistory} */
export function undoEdit(history) {
  const {previousStates} = history;
  return previousStates.length === 0
    ? history
    : {state: previousStates.at(-1), previousStates: previousStates.slice(0, -1)};
}
