import {areEyesEqual, areMapsEqual} from '../compareMaps';
import {createMap, createZone, createZones} from './fixtures';

const ZONES = createZones([9, 10]);
const RIGHT_STROKE = {color: '#C2338A', width: 3, points: [[0.1234, 0.5]]};
const MIRRORED_STROKE = {...RIGHT_STROKE, points: [[0.8766, 0.5]]};

test.each([
  ['the same zones', {zones: ZONES}, true],
  ['a zone on one eye only', {zones: [...ZONES, createZone({index: 3})]}, false],
  ['another curl on one eye', {zones: [createZone(), createZone({eye: 'L', curl: 'D'})]}, false],
  ['a stroke on one eye only', {zones: ZONES, strokes: [RIGHT_STROKE]}, false],
  ['mirrored strokes', {zones: ZONES, strokes: [RIGHT_STROKE, MIRRORED_STROKE]}, true],
])('areEyesEqual with %s', (_description, values, expectedResult) => {
  expect(areEyesEqual(createMap(values))).toBe(expectedResult);
});

test.each([
  ['zones in another order', {zones: [...ZONES].reverse()}, true],
  ['another preset key', {presetKey: 'cat'}, true],
  ['a null layer', {spikes: null}, true],
  ['another length', {zones: createZones([9, 11])}, false],
  ['a layer', {fanSize: 3}, false],
  ['a stroke', {strokes: [RIGHT_STROKE]}, false],
])('areMapsEqual with %s', (_description, changes, expectedResult) => {
  expect(areMapsEqual(createMap({zones: ZONES}), createMap({zones: ZONES, ...changes}))).toBe(expectedResult);
});

test('a missing map equals an empty one', () => {
  expect(areMapsEqual(null, createMap())).toBe(true);
});
