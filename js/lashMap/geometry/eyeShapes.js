import {LASH_MAP_COLORS} from '../../theme/lashMapColors';
import {convertCellToCanvas, formatPathPoints, LASH_LINE} from './canvas';
import {createLashShapes} from './lashShapes';
import {createWedgeShapes} from './wedgeShapes';

// A cubic Bézier curve from the end of the lash line back to its start.
const LOWER_LID = [{x: 240, y: 198}, {x: 138, y: 204}, LASH_LINE[0]];
const IRIS_CENTER = {x: 182, y: 153};

function createLashLinePath(eye) {
  const [start, ...curvePoints] = LASH_LINE;
  return `M${formatPathPoints([start], eye)}C${formatPathPoints(curvePoints, eye)}`;
}

function createOutlinePath(eye) {
  return `${createLashLinePath(eye)}C${formatPathPoints(LOWER_LID, eye)}Z`;
}

/** A circle, as two arcs. The offset from the center of the iris is in canvas coordinates, so it is not mirrored. */
function createCirclePath(eye, {radius, offsetX = 0, offsetY = 0}) {
  const {x, y} = convertCellToCanvas(IRIS_CENTER, eye);
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x + offsetX - radius} ${y + offsetY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/**
 * The eyes share each path, because every SVG element is a native view and a timeline mounts many maps.
 *
 * @param {import('../zones').Zone[]} zones
 * @param {import('../zones').Eye[]} eyes
 * @param {import('../zones').Selection} [selection] The zones to highlight.
 * @returns {import('./canvas').Shape[]} In drawing order. The wedges cover the top of the iris, so it needs no clipping.
 */
export function createEyeShapes(zones, eyes, selection) {
  const {sclera, lowerLid, iris, irisOutline, lash} = LASH_MAP_COLORS;

  function createShape(createPath, style) {
    return {element: 'path', attributes: {d: eyes.map(createPath).join(''), ...style}};
  }

  return [
    createShape(createOutlinePath, {fill: sclera, stroke: lowerLid, strokeWidth: 1.6}),
    createShape(eye => createCirclePath(eye, {radius: 31}), {fill: iris, stroke: irisOutline, strokeWidth: 1.6}),
    createShape(eye => createCirclePath(eye, {radius: 13}), {fill: lash}),
    // Both eyes reflect the same light.
    createShape(eye => createCirclePath(eye, {radius: 5, offsetX: 9, offsetY: -8}), {fill: sclera}),
    ...createWedgeShapes(eyes, selection),
    ...createLashShapes(zones, eyes),
    createShape(createLashLinePath, {fill: 'none', stroke: lash, strokeWidth: 4, strokeLinecap: 'round'}),
  ];
}
