import {createMap, createStrokes, createZone} from '../../__tests__/fixtures';
import {addStroke, canAddStroke, clearStrokes} from '../strokeEdits';

const [FIVE_POINT_STROKE] = createStrokes(1, 5);

test('stroke 100 is added', () => {
  expect(addStroke(createMap({strokes: createStrokes(99)}), FIVE_POINT_STROKE).strokes).toHaveLength(100);
});

test('stroke 101 leaves the map unchanged', () => {
  const map = createMap({strokes: createStrokes(100)});
  expect(addStroke(map, FIVE_POINT_STROKE)).toBe(map);
});

test('a stroke that crosses the point limit keeps the points that fit', () => {
  const {strokes} = addStroke(createMap({strokes: createStrokes(1, 4997)}), FIVE_POINT_STROKE);
  expect(strokes.map(stroke => stroke.points.length)).toEqual([4997, 3]);
});

test('no stroke can be added at 5,000 points', () => {
  expect(canAddStroke(createMap({strokes: createStrokes(2, 2500)}))).toBe(false);
});

test('clearing removes strokes only', () => {
  const zones = [createZone()];
  const map = createMap({presetKey: 'cat', zones, strokes: createStrokes(3)});
  expect(clearStrokes(map)).toEqual({presetKey: 'cat', zones, strokes: []});
});
