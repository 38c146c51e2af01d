import {LASH_MAP_COLORS} from '../../theme/lashMapColors';
import {EYES, isSameZone, isZoneInScope, listZoneIds} from '../zones';
import {formatPathPoints, getLashLinePosition, getRay, getRayPoint, ZONE_DEPTH} from './canvas';

const GAP_WIDTH = 2;

// The curved edges of a wedge are sampled at these fractions of its width.
const EDGE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

function createWedgePath({eye, index}) {
  const rays = EDGE_FRACTIONS.map(fraction => getRay(getLashLinePosition(index, fraction)));
  const topEdge = rays.map(ray => getRayPoint(ray, ZONE_DEPTH));
  const bottomEdge = rays.map(ray => ray.origin).reverse();
  return `M${formatPathPoints([...topEdge, ...bottomEdge], eye)}Z`;
}

const WEDGES = listZoneIds(EYES).map(zoneId => ({...zoneId, path: createWedgePath(zoneId)}));

/**
 * @param {import('../zones').ZoneId} zoneId
 * @param {import('../zones').Selection} [selection]
 */
export function getWedgeColor(zoneId, selection) {
  if (selection && isZoneInScope(zoneId, selection)) {
    return isSameZone(zoneId, selection.zoneId) ? LASH_MAP_COLORS.selectedZone : LASH_MAP_COLORS.scopeZone;
  }
  return zoneId.index % 2 === 1 ? LASH_MAP_COLORS.oddZone : LASH_MAP_COLORS.evenZone;
}

/** @returns {import('./canvas').Shape[]} The wedges of `eyes`, as one path for each color. */
export function createWedgeShapes(eyes, selection) {
  const pathsByColor = new Map();
  for (const wedge of WEDGES.filter(candidate => eyes.includes(candidate.eye))) {
    const color = getWedgeColor(wedge, selection);
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + wedge.path);
  }
  return Array.from(pathsByColor, ([color, path]) => ({
    element: 'path',
    attributes: {d: path, fill: color, stroke: LASH_MAP_COLORS.zoneGap, strokeWidth: GAP_WIDTH},
  }));
}
