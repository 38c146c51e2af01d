import {createEditorState} from '../editorState';
import {findNearestZoneId, selectAdjacentZone, selectZone} from '../zoneSelection';

test.each([
  ['inside a wedge of the right eye', {x: 42, y: 90}, 'R', 8],
  ['inside a wedge of the left eye', {x: 520, y: 45}, 'L', 4],
  ['above the wedges', {x: 565, y: 2}, 'L', 5],
  ['below the inner corner', {x: 380, y: 200}, 'L', 1],
])('a tap %s selects the nearest zone', (_description, canvasPoint, eye, expectedIndex) => {
  expect(findNearestZoneId(canvasPoint, eye)).toEqual({eye, index: expectedIndex});
});

test.each([
  ['next moves outward', true, {eye: 'R', index: 3}, 1, {eye: 'R', index: 4}],
  ['linked eyes wrap around on the same eye', true, {eye: 'R', index: 8}, 1, {eye: 'R', index: 1}],
  ['unlinked eyes continue on the other eye', false, {eye: 'R', index: 8}, 1, {eye: 'L', index: 1}],
  ['previous wraps around', false, {eye: 'R', index: 1}, -1, {eye: 'L', index: 8}],
])('%s', (_description, isLinked, zoneId, direction, expectedZoneId) => {
  const state = {...selectZone(createEditorState(null, 'classic'), zoneId), isLinked};
  expect(selectAdjacentZone(state, direction).zoneId).toEqual(expectedZoneId);
});

test('next on a blank map selects the first zone', () => {
  expect(selectAdjacentZone(createEditorState(null, 'classic'), 1)).toMatchObject({zoneId: {index: 1}, entry: null});
});
