import {LASH_MAP_COLORS} from '../../theme/lashMapColors';
import {listZoneIds} from '../zones';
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

function createPathShape(zoneIds, fill) {
  const d = zoneIds.map(createWedgePath).join('');
  return {element: 'path', attributes: {d, fill, stroke: LASH_MAP_COLORS.zoneGap, strokeWidth: GAP_WIDTH}};
}

export function getWedgeColor(zoneIndex) {
  return zoneIndex % 2 === 1 ? LASH_MAP_COLORS.oddZone : LASH_MAP_COLORS.evenZone;
}

/** @returns {import('./canvas').Shape[]} The wedges of `eye`, as one path for each color. */
export function createWedgeShapes(eye) {
  return [LASH_MAP_COLORS.oddZone, LASH_MAP_COLORS.evenZone].map(color => {
    const zoneIds = listZoneIds([eye]).filter(({index}) => getWedgeColor(index) === color);
    return createPathShape(zoneIds, color);
  });
}

export function createSelectedWedgeShape(zoneId) {
  return createPathShape([zoneId], LASH_MAP_COLORS.selectedZone);
}
