import {createStrokePath} from '../geometry/strokeShapes';

/**
 * @typedef {object} LiveStroke The stroke under the finger. A move changes only its tail, whatever its length.
 * @property {import('../geometry/canvas').Point[]} settledPoints
 * @property {string} settledPath SVG path data up to the first tail point.
 * @property {import('../geometry/canvas').Point[]} tailPoints
 * @property {string} tailPath
 */

const MAX_TAIL_POINT_COUNT = 48;

function createTail(tailPoints) {
  return {tailPoints, tailPath: createStrokePath(tailPoints)};
}

/** @returns {LiveStroke} */
export function startLiveStroke(point) {
  return {settledPoints: [], settledPath: '', ...createTail([point])};
}

/** @returns {LiveStroke} */
export function extendLiveStroke({settledPoints, settledPath, tailPoints}, point) {
  if (tailPoints.length < MAX_TAIL_POINT_COUNT) {
    return {settledPoints, settledPath, ...createTail([...tailPoints, point])};
  }
  return {
    settledPoints: [...settledPoints, ...tailPoints],
    settledPath: settledPath + createStrokePath([...tailPoints, point]),
    ...createTail([point]),
  };
}

export function listLiveStrokePoints({settledPoints, tailPoints}) {
  return [...settledPoints, ...tailPoints];
}
