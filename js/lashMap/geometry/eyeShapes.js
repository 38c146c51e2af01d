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

function createLashLineShape(eye) {
  const d = createLashLinePath(eye);
  return {
    element: 'path',
    attributes: {d, fill: 'none', stroke: LASH_MAP_COLORS.lash, strokeWidth: 4, strokeLinecap: 'round'},
  };
}

function createEyeballShapes(eye) {
  const {sclera, lowerLid, iris, irisOutline, lash} = LASH_MAP_COLORS;
  const outlinePath = `${createLashLinePath(eye)}C${formatPathPoints(LOWER_LID, eye)}Z`;
  const {x, y} = convertCellToCanvas(IRIS_CENTER, eye);
  return [
    {element: 'path', attributes: {d: outlinePath, fill: sclera, stroke: lowerLid, strokeWidth: 1.6}},
    {element: 'circle', attributes: {cx: x, cy: y, r: 31, fill: iris, stroke: irisOutline, strokeWidth: 1.6}},
    {element: 'circle', attributes: {cx: x, cy: y, r: 13, fill: lash}},
    // The highlight is not mirrored, because both eyes reflect the same light.
    {element: 'circle', attributes: {cx: x + 9, cy: y - 8, r: 5, fill: sclera}},
  ];
}

/**
 * @param {import('../zones').Zone[]} zones
 * @param {import('../zones').Eye} eye
 * @param {import('../zones').Selection} [selection] The zones to highlight.
 * @returns {import('./canvas').Shape[]} In drawing order. The wedges cover the top of the iris, so it needs no clipping.
 */
export function createEyeShapes(zones, eye, selection) {
  return [
    ...createEyeballShapes(eye),
    ...createWedgeShapes(eye, selection),
    ...createLashShapes(zones, eye),
    createLashLineShape(eye),
  ];
}
