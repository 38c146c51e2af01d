import {createStrokePath} from '../geometry/strokeShapes';

/**
 * @typedef {object} LiveStroke The stroke under the finger. A move recomputes the curve of `tailPoints` only.
 * @property {import('../geometry/canvas').Point[]} settledPoints
 * @property {string} settledPath SVG path data up to the first tail point.
 * @property {import('../geometry/canvas').Point[]} tailPoints
 */

const MAX_TAIL_POINT_COUNT = 48;

/** @returns {LiveStroke} */
export function startLiveStroke(point) {
  return {settledPoints: [], settledPath: '', tailPoints: [point]};
}

/** @returns {LiveStroke} */
export function extendLiveStroke({settledPoints, settledPath, tailPoints}, point) {
  if (tailPoints.length < MAX_TAIL_POINT_COUNT) {
    return {settledPoints, settledPath, tailPoints: [...tailPoints, point]};
  }
  return {
    settledPoints: [...settledPoints, ...tailPoints],
    settledPath: settledPath + createStrokePath([...tailPoints, point]),
    tailPoints: [point],
  };
}

/** @returns {string} SVG path data of the whole stroke. */
export function createLiveStrokePath({settledPath, tailPoints}) {
  return settledPath + createStrokePath(tailPoints);
}

export function listLiveStrokePoints({settledPoints, tailPoints}) {
  return [...settledPoints, ...tailPoints];
}
