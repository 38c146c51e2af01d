import {curveCatmullRom, line} from 'd3-shape';
import {round} from 'es-toolkit';
import {CANVAS_HEIGHT, CANVAS_WIDTH, CELL_WIDTH, createPathShape, getCellLeft} from './canvas';

export const COORDINATE_DECIMAL_COUNT = 4;

// Renderers disagree on whether a path of zero length has caps, so a dot is a very short line.
const DOT_SEGMENT = 'h0.01';

const createCurvePath = line(
  point => point.x,
  point => point.y,
)
  .curve(curveCatmullRom)
  .digits(1);

/**
 * @param {import('./canvas').Point[]} canvasPoints
 * @returns {string} SVG path data of a smooth curve through the points, or of a dot for a single point.
 */
export function createStrokePath(canvasPoints) {
  const [{x, y}] = canvasPoints;
  return canvasPoints.length === 1 ? `M${x},${y}${DOT_SEGMENT}` : createCurvePath(canvasPoints);
}

/** @returns {string} The color in which a stroke stored as `color` is drawn. */
export function getStrokeColor(color, colors) {
  return colors.strokes[color] ?? color;
}

/** @returns {import('./canvas').Shape} */
export function createLineShape(path, {color, width}, colors) {
  const stroke = getStrokeColor(color, colors);
  return createPathShape(path, {
    fill: 'none',
    stroke,
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  });
}

function denormalizePoint([x, y]) {
  return {x: x * CANVAS_WIDTH, y: y * CANVAS_HEIGHT};
}

/**
 * @param {import('../zones').Stroke} stroke
 * @param {import('../../theme/lashMapColors').MapColors} colors
 * @returns {import('./canvas').Shape}
 */
export function createStrokeShape(stroke, colors) {
  return createLineShape(createStrokePath(stroke.points.map(denormalizePoint)), stroke, colors);
}

/** @returns {string} The SVG transform of the strokes of `eye`, which flips them inside its cell when `isMirrored`. */
export function getStrokeTransform(eye, isMirrored) {
  return isMirrored ? `matrix(-1 0 0 1 ${2 * getCellLeft(eye) + CELL_WIDTH} 0)` : 'matrix(1 0 0 1 0 0)';
}

function getStrokeEye({points}) {
  const [startX] = points[0];
  return startX < 0.5 ? 'R' : 'L';
}

/** @returns {import('../zones').Stroke[]} The strokes that begin in the cell of `eye`. */
export function filterStrokesByEye(strokes, eye) {
  return strokes.filter(stroke => getStrokeEye(stroke) === eye);
}

/** @returns {import('../zones').Stroke} `stroke` at the same position on the other eye. */
export function mirrorStroke(stroke) {
  return {...stroke, points: stroke.points.map(([x, y]) => [round(1 - x, COORDINATE_DECIMAL_COUNT), y])};
}
