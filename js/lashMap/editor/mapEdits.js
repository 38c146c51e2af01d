// Edits that replace a whole eye or the whole map. Each takes an EditorState and returns the next one.
import {omit} from 'es-toolkit';
import isEqual from 'fast-deep-equal';
import {strings} from '../../strings';
import {filterStrokesByEye, mirrorStroke} from '../geometry/strokeShapes';
import {applyPreset} from '../presets';
import {EYES, pickLayers} from '../zones';
import {replaceMap} from './editorState';
import {addStroke} from './strokeEdits';

export function choosePreset(state, presetKey) {
  const map = applyPreset(state.map, presetKey, state.lashSetType);
  return {...replaceMap(state, map), mapName: strings.lashMap.presetNames[presetKey]};
}

/** @returns {import('../zones').Stroke[]} Those of `strokes` that `map` does not have. */
export function listMissingStrokes(map, strokes) {
  return strokes.filter(stroke => !map.strokes.some(mapStroke => isEqual(mapStroke, stroke)));
}

/**
 * Replaces the zones and layers. Without zones, `savedMap` only adds its layers, except the fan size that it got from
 * its set type. Its strokes replace those of any other saved map, and join the user's own within the limits.
 *
 * @param {import('./editorState').EditorState} state
 * @param {import('../../Types').SavedMap} savedMap
 * @param {import('../../Types').SavedMap[]} savedMaps
 */
export function chooseSavedMap(state, {name, map: sourceMap}, savedMaps) {
  const ownStrokes = savedMaps.reduce(
    (strokes, savedMap) => listMissingStrokes(savedMap.map, strokes),
    state.map.strokes,
  );
  const layers = pickLayers(sourceMap);
  const recipe =
    sourceMap.zones.length === 0
      ? {...state.map, ...omit(layers, ['fanSize'])}
      : {presetKey: null, zones: sourceMap.zones, ...layers};
  const baseMap = {...recipe, strokes: ownStrokes};
  const map = listMissingStrokes(baseMap, sourceMap.strokes).reduce(addStroke, baseMap);
  return {...replaceMap(state, map), mapName: name};
}

/** @returns {import('../zones').Stroke[]} The strokes that copying `sourceEye` puts on the other eye. */
export function listCopiedStrokes(map, sourceEye) {
  return filterStrokesByEye(map.strokes, sourceEye).map(mirrorStroke);
}

/** Replaces the zones and strokes of the other eye, within the stroke limits, and selects that eye. */
export function copyEye(state, sourceEye) {
  const sourceZones = state.map.zones.filter(zone => zone.eye === sourceEye);
  const zones = EYES.flatMap(eye => sourceZones.map(zone => ({...zone, eye})));
  const baseMap = {...state.map, zones, strokes: filterStrokesByEye(state.map.strokes, sourceEye)};
  const zoneId = {...state.zoneId, eye: EYES.find(eye => eye !== sourceEye)};
  return replaceMap({...state, zoneId}, listCopiedStrokes(state.map, sourceEye).reduce(addStroke, baseMap));
}
