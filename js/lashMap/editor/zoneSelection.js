import {convertCanvasToCell, getLashLinePosition, getRay, getRayPoint} from '../geometry/canvas';
import {isSameZone, listZoneIds} from '../zones';

/** Every zone from left to right on the canvas, so that the selection moves in the direction of the arrow pressed. */
export const ZONE_IDS_IN_CANVAS_ORDER = [...listZoneIds(['R']).reverse(), ...listZoneIds(['L'])];

/**
 * @param {import('../zones').ZoneId} zoneId
 * @param {1 | -1} direction
 * @returns {import('../zones').ZoneId} The next or previous zone, wrapping around at both ends.
 */
export function getAdjacentZoneId(zoneId, direction) {
  const orderIndex = ZONE_IDS_IN_CANVAS_ORDER.findIndex(candidate => isSameZone(candidate, zoneId));
  return ZONE_IDS_IN_CANVAS_ORDER.at((orderIndex + direction) % ZONE_IDS_IN_CANVAS_ORDER.length);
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
  const zoneIds = listZoneIds([eye]);
  const distances = zoneIds.map(({index}) => measureDistanceToRay(cellPoint, getRay(getLashLinePosition(index, 0.5))));
  return zoneIds[distances.indexOf(Math.min(...distances))];
}
