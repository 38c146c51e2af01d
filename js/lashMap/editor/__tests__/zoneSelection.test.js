import {findNearestZoneId, getAdjacentZoneId} from '../zoneSelection';

test.each([
  ['inside a wedge of the right eye', {x: 42, y: 90}, 'R', 8],
  ['inside a wedge of the left eye', {x: 520, y: 45}, 'L', 4],
  ['above the wedges', {x: 565, y: 2}, 'L', 5],
  ['below the inner corner', {x: 380, y: 200}, 'L', 1],
])('a tap %s selects the nearest zone', (_description, canvasPoint, eye, expectedIndex) => {
  expect(findNearestZoneId(canvasPoint, eye)).toEqual({eye, index: expectedIndex});
});

test('next moves to the right on the screen, which is inward on the right eye', () => {
  expect(getAdjacentZoneId({eye: 'R', index: 8}, 1)).toEqual({eye: 'R', index: 7});
});

test('next continues from the right eye to the left', () => {
  expect(getAdjacentZoneId({eye: 'R', index: 1}, 1)).toEqual({eye: 'L', index: 1});
});

test('the selection wraps around at both ends', () => {
  expect(getAdjacentZoneId({eye: 'L', index: 8}, 1)).toEqual({eye: 'R', index: 8});
  expect(getAdjacentZoneId({eye: 'R', index: 8}, -1)).toEqual({eye: 'L', index: 8});
});
