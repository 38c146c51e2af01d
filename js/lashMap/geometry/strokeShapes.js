import {curveCatmullRom, line} from 'd3-shape';
import {CANVAS_HEIGHT, CANVAS_WIDTH} from './canvas';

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

/** @returns {import('./canvas').Shape} */
export function createLineShape(path, {color, width}) {
  const lineStyle = {stroke: color, strokeWidth: width, strokeLinecap: 'round', strokeLinejoin: 'round'};
  return {element: 'path', attributes: {d: path, fill: 'none', ...lineStyle}};
}

function denormalizePoint([x, y]) {
  return {x: x * CANVAS_WIDTH, y: y * CANVAS_HEIGHT};
}

/**
 * @param {import('../zones').Stroke} stroke
 * @returns {import('./canvas').Shape}
 */
export function createStrokeShape(stroke) {
  return createLineShape(createStrokePath(stroke.points.map(denormalizePoint)), stroke);
}

function getStrokeEye({points}) {
  const [startX] = points[0];
  return startX < 0.5 ? 'R' : 'L';
}

/** @returns {import('../zones').Stroke[]} The strokes that begin in the cell of `eye`. */
export function filterStrokesByEye(strokes, eye) {
  return strokes.filter(stroke => getStrokeEye(stroke) === eye);
}
