import {DARK_MAP_COLORS, LIGHT_MAP_COLORS} from '../../../theme/lashMapColors';
import {createMap} from '../../__tests__/fixtures';
import {getCellTransform} from '../canvas';
import {createMapShapes} from '../mapShapes';
import {getStrokeTransform} from '../strokeShapes';

function getStrokeAttributes(color, colors) {
  const map = createMap({strokes: [{color, width: 3, points: [[0.1, 0.5]]}]});
  return createMapShapes(map, {variant: 'thumbnail', colors}).at(-1).attributes;
}

test('a stroke is drawn on the 720 × 210 canvas in its stored color', () => {
  expect(getStrokeAttributes('#241B19', LIGHT_MAP_COLORS)).toMatchObject({d: 'M72,105h0.01', stroke: '#241B19'});
});

test('a black stroke is light in the dark theme', () => {
  expect(getStrokeAttributes('#241B19', DARK_MAP_COLORS).stroke).toBe('#F3E7DF');
});

test.each([
  ['L', false, 'matrix(1 0 0 1 360 0)'],
  ['R', false, 'matrix(-1 0 0 1 360 0)'],
  ['L', true, 'matrix(-1 0 0 1 720 0)'],
  ['R', true, 'matrix(1 0 0 1 0 0)'],
])('eye %s with isMirrored %s stays upright in its cell', (eye, isMirrored, expectedTransform) => {
  expect(getCellTransform(eye, isMirrored)).toBe(expectedTransform);
});

test('from behind, strokes flip around the middle of their cell', () => {
  expect(getStrokeTransform('L', true)).toBe('matrix(-1 0 0 1 1080 0)');
});
