import {render, screen} from '@testing-library/react-native';
import {LIGHT_MAP_COLORS} from '../../../theme/lashMapColors';
import {createStrokeShape} from '../../geometry/strokeShapes';
import {DrawingOverlay} from '../partials/DrawingOverlay';
import {drawStroke, fireTouch} from './touchEvents';

const START = {x: 72, y: 21};
const END = {x: 144, y: 105};
const NORMALIZED_START = [0.1, 0.1];
const NORMALIZED_END = [0.2, 0.5];

function renderOverlay({eye = 'R', width = 360} = {}) {
  const strokes = [];
  const strokeStyle = {color: '#C2338A', width: 3};
  render(
    <DrawingOverlay eye={eye} width={width} strokeStyle={strokeStyle} onStrokeEnd={stroke => strokes.push(stroke)} />,
  );
  return {surface: screen.getByRole('img'), strokes};
}

test('a stroke is stored with its style and with points normalized to the whole canvas', () => {
  const {surface, strokes} = renderOverlay();
  drawStroke(surface, [START, END]);
  expect(strokes).toEqual([{color: '#C2338A', width: 3, points: [NORMALIZED_START, NORMALIZED_END]}]);
});

test.each([288, 360, 608])('the same spot gives the same point at a width of %d', width => {
  const {surface, strokes} = renderOverlay({eye: 'L', width});
  drawStroke(surface, [{x: width / 3, y: width / 4}]);
  expect(strokes[0].points).toEqual([[0.6667, 0.4286]]);
});

test('1,200 move events around a circle are simplified', () => {
  const {surface, strokes} = renderOverlay();
  const angles = Array.from({length: 1201}, (_, index) => (index / 1200) * 2 * Math.PI);
  const points = angles.map(angle => ({x: 180 + 80 * Math.cos(angle), y: 105 + 80 * Math.sin(angle)}));
  drawStroke(surface, points);
  expect(strokes[0].points).toHaveLength(33);
});

test('jitter along a straight line is smoothed away', () => {
  const {surface, strokes} = renderOverlay();
  const points = Array.from({length: 41}, (_, index) => ({x: 40 + index * 5, y: 105 + (index % 2) * 0.8}));
  drawStroke(surface, points);
  expect(strokes[0].points).toHaveLength(2);
});

test('a drag off the edge stays within 0 to 1', () => {
  const {surface, strokes} = renderOverlay();
  drawStroke(surface, [START, {x: -200, y: 900}]);
  expect(strokes[0].points.at(-1)).toEqual([0.0042, 0.9857]);
});

test('a stroke stays in the half where it began', () => {
  const {surface, strokes} = renderOverlay();
  drawStroke(surface, [START, {x: 500, y: 105}]);
  expect(strokes[0].points.at(-1)).toEqual([0.4958, 0.5]);
});

test('a single tap is a dot', () => {
  const {surface, strokes} = renderOverlay();
  drawStroke(surface, [START]);
  expect(createStrokeShape(strokes[0], LIGHT_MAP_COLORS).attributes).toMatchObject({
    d: 'M72,21h0.01',
    strokeLinecap: 'round',
  });
});

test('move events without movement add no points', () => {
  const {surface, strokes} = renderOverlay();
  drawStroke(surface, [START, START, START]);
  expect(strokes[0].points).toEqual([NORMALIZED_START]);
});

test('a second finger neither moves nor ends the stroke', () => {
  const {surface, strokes} = renderOverlay();
  const secondFinger = {x: 300, y: 200, identifier: 1};
  fireTouch(surface, 'responderGrant', START);
  fireTouch(surface, 'responderMove', secondFinger);
  fireTouch(surface, 'responderEnd', secondFinger);
  fireTouch(surface, 'responderMove', END);
  fireTouch(surface, 'responderEnd', END);
  expect(strokes.map(stroke => stroke.points)).toEqual([[NORMALIZED_START, NORMALIZED_END]]);
});

test('a stroke that the system interrupts is kept', () => {
  const {surface, strokes} = renderOverlay();
  fireTouch(surface, 'responderGrant', START);
  fireTouch(surface, 'responderMove', END);
  fireTouch(surface, 'responderTerminate', END);
  expect(strokes[0].points).toEqual([NORMALIZED_START, NORMALIZED_END]);
});
