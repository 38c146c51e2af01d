import {clamp, round, sumBy} from 'es-toolkit';
import isEqual from 'fast-deep-equal';
import simplify from 'simplify-js';
import {LIMITS, SCHEMAS} from '../../api/generated/constants';
import {CANVAS_HEIGHT, CANVAS_WIDTH, CELL_WIDTH, getCellLeft} from '../geometry/canvas';
import {COORDINATE_DECIMAL_COUNT, createStrokePath} from '../geometry/strokeShapes';

/** @typedef {{color: string, width: number}} StrokeStyle `width` is in canvas units. */

/**
 * @typedef {object} LiveStroke The stroke under the finger. A move changes only its tail, whatever its length.
 * @property {import('../geometry/canvas').Point[]} settledPoints
 * @property {string} settledPath SVG path data up to the first tail point.
 * @property {import('../geometry/canvas').Point[]} tailPoints
 * @property {string} tailPath
 */

export const STROKE_WIDTHS = {fine: 2, medium: 3, bold: 6};

const MAX_STROKE_COUNT = SCHEMAS.LashMap.properties.strokes.maxItems;
const MAX_TAIL_POINT_COUNT = 48;

// In canvas units, well under the finest stroke width.
const SIMPLIFY_TOLERANCE = 0.5;

// Keeps the full width of the boldest stroke inside its cell.
const CELL_MARGIN = STROKE_WIDTHS.bold / 2;

/** @returns {import('../geometry/canvas').Point} The point inside the cell of `eye` that is closest to the given one. */
export function clampToCell({x, y}, eye) {
  const cellLeft = getCellLeft(eye);
  return {
    x: clamp(x, cellLeft + CELL_MARGIN, cellLeft + CELL_WIDTH - CELL_MARGIN),
    y: clamp(y, CELL_MARGIN, CANVAS_HEIGHT - CELL_MARGIN),
  };
}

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

/** Removes touch jitter by averaging each point with its neighbors. The ends stay where they are. */
function smoothPoints(points) {
  return points.map((point, pointIndex) => {
    const previous = points[pointIndex - 1];
    const next = points[pointIndex + 1];
    if (!previous || !next) {
      return point;
    }
    return {x: (previous.x + 2 * point.x + next.x) / 4, y: (previous.y + 2 * point.y + next.y) / 4};
  });
}

function normalizePoint({x, y}) {
  return [x / CANVAS_WIDTH, y / CANVAS_HEIGHT].map(ratio => round(ratio, COORDINATE_DECIMAL_COUNT));
}

/**
 * @param {import('../geometry/canvas').Point[]} canvasPoints
 * @param {StrokeStyle} strokeStyle
 * @returns {import('../zones').Stroke} Smoothed, simplified and normalized. A touch that never moved has a single point.
 */
export function createStroke(canvasPoints, {color, width}) {
  const points = simplify(smoothPoints(canvasPoints), SIMPLIFY_TOLERANCE).map(normalizePoint);
  return {color, width, points: points.filter((point, pointIndex) => !isEqual(point, points[pointIndex - 1]))};
}

function countRemainingPoints({strokes}) {
  return LIMITS.mapPointCount - sumBy(strokes, stroke => stroke.points.length);
}

/** @returns {boolean} False once `map` has reached the stroke limit or the point limit. */
export function canAddStroke(map) {
  return map.strokes.length < MAX_STROKE_COUNT && countRemainingPoints(map) > 0;
}

/** @returns {import('../zones').LashMap} `map` with as many points of `stroke` as the limits allow. */
export function addStroke(map, stroke) {
  if (!canAddStroke(map)) {
    return map;
  }
  const points = stroke.points.slice(0, countRemainingPoints(map));
  return {...map, strokes: [...map.strokes, {...stroke, points}]};
}

export function clearStrokes(map) {
  return {...map, strokes: []};
}
