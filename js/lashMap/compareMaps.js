import isEqual from 'fast-deep-equal';
import {filterStrokesByEye, mirrorStroke} from './geometry/strokeShapes';
import {EMPTY_MAP, EYES, findZone, hasSameValues, listZoneIds, pickLayers} from './zones';

/** @returns {boolean} Whether each zone has the same values on both eyes. */
export function areEyeZonesEqual({zones}) {
  return listZoneIds(['R']).every(({index}) => hasSameValues(...EYES.map(eye => findZone(zones, {eye, index}))));
}

/** @returns {boolean} Whether the strokes of one eye are the mirror image of the other's. */
export function areEyeStrokesEqual(strokes) {
  const [rightStrokes, leftStrokes] = EYES.map(eye => filterStrokesByEye(strokes, eye));
  return (
    rightStrokes.length === leftStrokes.length &&
    rightStrokes.every((stroke, strokeIndex) => isEqual(mirrorStroke(stroke), leftStrokes[strokeIndex]))
  );
}

/**
 * @param {import('./zones').LashMap} map
 * @returns {boolean} Whether one eye is the mirror image of the other, strokes included.
 */
export function areEyesEqual(map) {
  return areEyeZonesEqual(map) && areEyeStrokesEqual(map.strokes);
}

/**
 * Ignores the order of the zones and the preset that a map started from.
 *
 * @param {import('./zones').LashMap | null | undefined} firstMap
 * @param {import('./zones').LashMap | null | undefined} secondMap
 * @returns {boolean} Whether both have the same zones, layers and strokes. A missing map equals an empty one.
 */
export function areMapsEqual(firstMap, secondMap) {
  const first = firstMap ?? EMPTY_MAP;
  const second = secondMap ?? EMPTY_MAP;
  return (
    listZoneIds(EYES).every(zoneId => hasSameValues(findZone(first.zones, zoneId), findZone(second.zones, zoneId))) &&
    isEqual(pickLayers(first), pickLayers(second)) &&
    isEqual(first.strokes, second.strokes)
  );
}
