import {clamp, range} from 'es-toolkit';
import {ZONE_COUNT_PER_EYE} from '../zones';
import {evaluateCurve, getRay} from './canvas';

/**
 * @typedef {object} Root The point from which a lash, a fan or a spike grows.
 * @property {import('./canvas').Point} origin
 * @property {number} radians
 * @property {number} zoneOffset 0 for the inner zone.
 * @property {number} bendFactor From -1 to 1: the side to which a curl bends, and how much of it is visible.
 * @property {number} lengthRatio Varies the lengths of neighbors, the same way in every drawing.
 */

/** Strand paths are in tenths of a canvas unit, because integers are several times faster to print than decimals. */
export const STRAND_TRANSFORM = 'scale(0.1)';
const PATH_SCALE = 10;

// The sideways offset of a strand's control point, as a ratio of its length. A curl from a newer release has none.
const BEND_RATIO_BY_CURL = {J: 0.06, B: 0.12, C: 0.19, CC: 0.24, D: 0.29, DD: 0.35, L: 0.29, M: 0.25};

// The lash at this position is seen head-on and looks straight. Its neighbors bend away from it.
const STRAIGHT_LASH_POSITION = 0.36;
const BEND_SLOPE = 2.8;

const LENGTH_RATIOS = [1, 0.92, 0.97, 0.9, 0.99, 0.94, 0.96];

const LOWER_LID = [
  {x: 92, y: 170},
  {x: 138, y: 198},
  {x: 236, y: 194},
  {x: 272, y: 160},
];

function getLengthRatio(rootIndex) {
  return LENGTH_RATIOS[rootIndex % LENGTH_RATIOS.length];
}

/** @returns {Root[]} `rootCount` roots along the upper lid, the first and the last at the given lash line positions. */
export function createUpperRoots(rootCount, startPosition = 0.5 / rootCount, endPosition = 1 - startPosition) {
  return range(rootCount).map(rootIndex => {
    const position = startPosition + ((endPosition - startPosition) * rootIndex) / (rootCount - 1);
    return {
      ...getRay(position),
      zoneOffset: Math.floor(position * ZONE_COUNT_PER_EYE),
      bendFactor: clamp((position - STRAIGHT_LASH_POSITION) * BEND_SLOPE, -1, 1),
      lengthRatio: getLengthRatio(rootIndex),
    };
  });
}

/** @returns {Omit<Root, 'zoneOffset'>[]} Along the lower lid. They point down, and shorten toward the inner corner. */
export function createLowerRoots(rootCount) {
  return range(rootCount).map(rootIndex => {
    const position = rootIndex / (rootCount - 1);
    return {
      origin: evaluateCurve(LOWER_LID, 0.2 + 0.76 * position),
      radians: Math.PI + 0.2 - 0.95 * position,
      bendFactor: clamp((0.2 - position) * BEND_SLOPE, -1, 1),
      lengthRatio: getLengthRatio(rootIndex) * Math.min(0.7 + position, 1),
    };
  });
}

/** @returns {number} The sideways offset of the control point of a strand at `root`, as a ratio of its length. */
export function getBendRatio(root, curl) {
  return (BEND_RATIO_BY_CURL[curl] ?? 0) * root.bendFactor;
}

/**
 * @param {import('./canvas').Point} origin
 * @param {number} radians The direction of the tip.
 * @param {number} length In canvas units.
 * @param {number} width At the root, in canvas units.
 * @param {number} bendRatio
 * @returns {string} A closed path of two quadratic curves that taper to the tip, to draw with `STRAND_TRANSFORM`.
 */
export function createStrandPath(origin, radians, length, width, bendRatio) {
  const {round} = Math;
  const sine = Math.sin(radians) * PATH_SCALE;
  const cosine = Math.cos(radians) * PATH_SCALE;
  const rootX = round(origin.x * PATH_SCALE - (cosine * width) / 2);
  const rootY = round(origin.y * PATH_SCALE - (sine * width) / 2);
  const widthX = round(cosine * width);
  const widthY = round(sine * width);
  const controlX = rootX + round(length * (sine / 2 + cosine * bendRatio));
  const controlY = rootY + round(length * (sine * bendRatio - cosine / 2));
  const tipX = round(origin.x * PATH_SCALE + sine * length);
  const tipY = round(origin.y * PATH_SCALE - cosine * length);
  const edgeToTip = `Q${controlX} ${controlY} ${tipX} ${tipY}`;
  const edgeToRoot = `Q${controlX + widthX} ${controlY + widthY} ${rootX + widthX} ${rootY + widthY}`;
  return `M${rootX} ${rootY}${edgeToTip}${edgeToRoot}Z`;
}
