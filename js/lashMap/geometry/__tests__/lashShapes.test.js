import {DARK_MAP_COLORS, LIGHT_MAP_COLORS} from '../../../theme/lashMapColors';
import {ALL_LAYERS, createZone, createZones} from '../../__tests__/fixtures';
import {createLashShapes} from '../lashShapes';

const {spikes, classics, accent, bottom} = ALL_LAYERS;
const ZONES = createZones([8, 9, 10, 11, 12, 13, 14, 12]);

function createShapes(map, options) {
  return createLashShapes({zones: ZONES, ...map}, 'L', {variant: 'detail', colors: LIGHT_MAP_COLORS, ...options});
}

function countStrandsByColor(map, options) {
  const shapes = createShapes(map, options);
  return Object.fromEntries(shapes.map(({attributes}) => [attributes.fill, attributes.d.match(/M/g).length]));
}

/** Measures the last strand of the outermost zone, where the curl has its full effect, in canvas units. */
function measureStrand(zoneValues, layers) {
  const zones = [createZone({eye: 'L', index: 8, ...zoneValues})];
  const coordinates = createShapes({zones, ...layers})
    .at(-1)
    .attributes.d.match(/\d+/g);
  const [startX, startY, controlX, controlY, tipX, tipY, , , endX, endY] = coordinates
    .slice(-10)
    .map(value => value / 10);
  return {
    length: Math.hypot(tipX - (startX + endX) / 2, tipY - (startY + endY) / 2),
    rootWidth: Math.hypot(endX - startX, endY - startY),
    bend: Math.hypot(controlX - (startX + tipX) / 2, controlY - (startY + tipY) / 2),
  };
}

test.each([
  ['a map without a fan size has 52 single lashes', {}, 52],
  ['3D has 40 fans of 3 strands', {fanSize: 3}, 120],
  ['a fan shows at most 5 strands', {fanSize: 20}, 200],
  ['classics replace every second fan', {fanSize: 3, classics}, 80],
  ['spikes add their count', {spikes}, 59],
  ['bottom lashes add 16', {bottom}, 68],
])('%s, all in one path', (_description, layers, expectedCount) => {
  expect(countStrandsByColor(layers)).toEqual({'#241B19': expectedCount});
});

test('the zones of an accent have its color', () => {
  expect(countStrandsByColor({accent})).toEqual({'#8040CF': 13, '#241B19': 39});
});

test('bottom lashes are not drawn from behind', () => {
  expect(countStrandsByColor({bottom}, {isMirrored: true})).toEqual({'#241B19': 52});
});

test('a thumbnail has fewer strands', () => {
  expect(countStrandsByColor({fanSize: 20}, {variant: 'thumbnail'})).toEqual({'#241B19': 60});
});

test('an empty eye shows natural lashes and no spikes', () => {
  expect(countStrandsByColor({zones: [], spikes})).toEqual({'#BFA392': 52});
});

test('lashes are light in the dark theme', () => {
  expect(countStrandsByColor({}, {colors: DARK_MAP_COLORS})).toEqual({'#F3E7DF': 52});
});

test('a spike is 3.7 canvas units long for each millimeter of its zone and of its extra length', () => {
  expect(measureStrand({lengthMm: 12}, {spikes}).length).toBeCloseTo(55.5, 0);
});

test('a thicker lash has a wider root', () => {
  expect(measureStrand({thicknessMm: 0.03}).rootWidth).toBeCloseTo(1.3, 0);
  expect(measureStrand({thicknessMm: 0.25}).rootWidth).toBeCloseTo(2.6, 0);
});

test('a stronger curl bends the lash further', () => {
  expect(measureStrand({curl: 'DD'}).bend).toBeGreaterThan(measureStrand({curl: 'C'}).bend);
});

test('a curl from a newer release is drawn straight', () => {
  expect(measureStrand({curl: 'LC'}).bend).toBeLessThan(1);
});
