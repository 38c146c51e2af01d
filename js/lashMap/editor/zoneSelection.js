import {minBy} from 'es-toolkit';
import {convertCanvasToCell, getLashLinePosition, getRay, getRayPoint} from '../geometry/canvas';
import {EYES, isSameZone, listZoneIds} from '../zones';

/** @returns {boolean} Whether `zoneId` is the one selected zone of `state`, an EditorState. */
export function isZoneSelected(state, zoneId) {
  return !state.entry && !state.isAllZones && isSameZone(zoneId, state.zoneId);
}

export function selectZone(state, zoneId) {
  return {...state, zoneId, isAllZones: false, entry: null};
}

/** An entry continues only on the eyes that it has been filling. */
export function selectEye(state, eye) {
  const entry = state.isLinked || state.map.zones.length === 0 || eye === state.zoneId.eye ? state.entry : null;
  return {...state, zoneId: {...state.zoneId, eye}, entry};
}

/**
 * Moves outward or inward, wrapping around at both ends. Unlinked eyes continue on the other eye.
 *
 * @param {import('./editorState').EditorState} state
 * @param {1 | -1} direction
 */
export function selectAdjacentZone(state, direction) {
  const zoneIds = listZoneIds(state.isLinked ? [state.zoneId.eye] : EYES);
  const offset = zoneIds.findIndex(zoneId => isSameZone(zoneId, state.zoneId));
  // Without one selected zone, the first step outward selects the current one.
  const distance = isZoneSelected(state, state.zoneId) ? direction : Math.min(direction, 0);
  return selectZone(state, zoneIds.at((offset + distance) % zoneIds.length));
}

export function toggleAllZones(state) {
  return {...state, isAllZones: !state.isAllZones, entry: null};
}

/** Linking eyes that differ changes neither: only later edits apply to both. */
export function toggleLink(state) {
  return {...state, isLinked: !state.isLinked};
}

function measureDistanceToRay(point, ray) {
  const {origin, radians} = ray;
  const projection = (point.x - origin.x) * Math.sin(radians) - (point.y - origin.y) * Math.cos(radians);
  const closestPoint = getRayPoint(ray, Math.max(projection, 0));
  return Math.hypot(point.x - closestPoint.x, point.y - closestPoint.y);
}

/**
 * @param {import('../geometry/canvas').Point} canvasPoint
 * @param {import('../zones').Eye} eye
 * @returns {import('../zones').ZoneId} The zone of `eye` whose middle ray is closest to `canvasPoint`.
 */
export function findNearestZoneId(canvasPoint, eye) {
  const cellPoint = convertCanvasToCell(canvasPoint, eye);
  const getDistance = ({index}) => measureDistanceToRay(cellPoint, getRay(getLashLinePosition(index, 0.5)));
  return minBy(listZoneIds([eye]), getDistance);
}
