import isEqual from 'fast-deep-equal';
import {addStroke} from './strokeEdits';

/** @returns {import('../zones').Stroke[]} The strokes of `savedMap` that `map` does not have. */
export function listMissingStrokes(map, savedMap) {
  return savedMap.map.strokes.filter(savedStroke => !map.strokes.some(stroke => isEqual(stroke, savedStroke)));
}

/**
 * Replaces the zones, unless `savedMap` has none, and adds its strokes to the existing ones within the limits.
 *
 * @param {import('../zones').LashMap} map
 * @param {{map: import('../zones').LashMap}} savedMap
 * @returns {import('../zones').LashMap}
 */
export function applySavedMap(map, savedMap) {
  const {zones} = savedMap.map;
  const mapWithZones = zones.length === 0 ? map : {...map, presetKey: null, zones};
  return listMissingStrokes(map, savedMap).reduce(addStroke, mapWithZones);
}

export function isSavedMapApplied(map, savedMap) {
  return isEqual(applySavedMap(map, savedMap), map);
}
