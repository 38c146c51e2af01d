import {clamp} from 'es-toolkit';
import {LASH_MAP_COLORS} from '../../theme/lashMapColors';
import {findZone, listZoneIds} from '../zones';
import {formatPathPoints, getLashLinePosition, getRay, getRayPoint} from './canvas';

const LASH_COUNT_PER_ZONE = 7;
const CANVAS_UNITS_PER_MM = 4.2;
const SHORT_LASH_RATIO = 0.88;
const MIN_ROOT_WIDTH = 1.3;
const ROOT_WIDTH_PER_MM = 6;

// The sideways offset of a lash's control point, as a ratio of its length. A curl from a newer release has none.
const BEND_RATIO_BY_CURL = {J: 0.06, B: 0.12, C: 0.2, CC: 0.25, D: 0.3, DD: 0.36, L: 0.3, M: 0.26};

// The lash at this position is seen head-on and looks straight. Its neighbors bend away from it.
const STRAIGHT_LASH_POSITION = 0.3;
const BEND_SLOPE = 3.2;

// A zone that is not filled shows short natural lashes.
const UNFILLED_ZONE_VALUES = {lengthMm: 5, curl: 'B', thicknessMm: 0.03};

function createLashPath({eye, index, lengthMm, curl, thicknessMm}, lashIndex) {
  const lashLinePosition = getLashLinePosition(index, (lashIndex + 0.5) / LASH_COUNT_PER_ZONE);
  const ray = getRay(lashLinePosition);
  const length = lengthMm * CANVAS_UNITS_PER_MM * (lashIndex % 2 === 0 ? 1 : SHORT_LASH_RATIO);
  const halfWidth = (MIN_ROOT_WIDTH + ROOT_WIDTH_PER_MM * thicknessMm) / 2;
  const bendFactor = clamp((lashLinePosition - STRAIGHT_LASH_POSITION) * BEND_SLOPE, -1, 1);
  const bend = length * (BEND_RATIO_BY_CURL[curl] ?? 0) * bendFactor;

  const root = [getRayPoint(ray, 0, -halfWidth)];
  const edgeToTip = [getRayPoint(ray, length / 2, bend - halfWidth), getRayPoint(ray, length)];
  const edgeToRoot = [getRayPoint(ray, length / 2, bend + halfWidth), getRayPoint(ray, 0, halfWidth)];
  return `M${formatPathPoints(root, eye)}Q${formatPathPoints([...edgeToTip, ...edgeToRoot], eye)}Z`;
}

function createZonePath(zone) {
  return Array.from({length: LASH_COUNT_PER_ZONE}, (_, lashIndex) => createLashPath(zone, lashIndex)).join('');
}

// A technician reuses a few hundred zone values, and each map of a timeline would otherwise compute 112 lashes.
const zonePathsByKey = new Map();

function getZonePath(zone) {
  const key = `${zone.eye} ${zone.index} ${zone.lengthMm} ${zone.curl} ${zone.thicknessMm}`;
  if (!zonePathsByKey.has(key)) {
    zonePathsByKey.set(key, createZonePath(zone));
  }
  return zonePathsByKey.get(key);
}

function createPathShapes(zones, fill) {
  return zones.length === 0 ? [] : [{element: 'path', attributes: {d: zones.map(getZonePath).join(''), fill}}];
}

/** @returns {import('./canvas').Shape[]} One path for the filled zones of `eyes`, and one for the others. */
export function createLashShapes(zones, eyes) {
  const filledZones = zones.filter(zone => eyes.includes(zone.eye));
  const unfilledZones = listZoneIds(eyes)
    .filter(zoneId => !findZone(filledZones, zoneId))
    .map(zoneId => ({...zoneId, ...UNFILLED_ZONE_VALUES}));
  return [
    ...createPathShapes(unfilledZones, LASH_MAP_COLORS.unfilledLash),
    ...createPathShapes(filledZones, LASH_MAP_COLORS.lash),
  ];
}
