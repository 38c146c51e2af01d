import {createZone} from '../../__tests__/fixtures';
import {applyPreset} from '../../presets';
import {createLashShapes} from '../lashShapes';

/** Measures the first lash of the outermost zone, where the curl has its full effect. */
function measureLash(zoneValues) {
  const zone = createZone({eye: 'L', index: 8, ...zoneValues});
  const {d} = createLashShapes([zone], [zone.eye]).at(-1).attributes;
  const [startX, startY, controlX, controlY, tipX, tipY, , , endX, endY] = d.match(/[\d.]+/g).map(Number);
  return {
    tipX,
    length: Math.hypot(tipX - (startX + endX) / 2, tipY - (startY + endY) / 2),
    rootWidth: Math.hypot(endX - startX, endY - startY),
    bend: Math.hypot(controlX - (startX + tipX) / 2, controlY - (startY + tipY) / 2),
  };
}

test('the 56 lashes of a filled eye are one path', () => {
  const shapes = createLashShapes(applyPreset(null, 'cat', 'classic').zones, ['L']);
  expect(shapes.map(shape => shape.attributes.d.match(/M/g).length)).toEqual([56]);
});

test('both eyes share one path', () => {
  const shapes = createLashShapes(applyPreset(null, 'cat', 'classic').zones, ['R', 'L']);
  expect(shapes.map(shape => shape.attributes.d.match(/M/g).length)).toEqual([112]);
});

test('a lash is 4.2 canvas units long for each millimeter', () => {
  expect(measureLash({lengthMm: 15}).length).toBeCloseTo(63, 0);
});

test('a thicker lash has a wider root', () => {
  expect(measureLash({thicknessMm: 0.03}).rootWidth).toBeCloseTo(1.5, 0);
  expect(measureLash({thicknessMm: 0.25}).rootWidth).toBeCloseTo(2.8, 0);
});

test('a stronger curl bends the lash further', () => {
  expect(measureLash({curl: 'DD'}).bend).toBeGreaterThan(measureLash({curl: 'C'}).bend);
});

test('a curl from a newer release is drawn straight', () => {
  expect(measureLash({curl: 'LC'}).bend).toBeLessThan(1);
});

test('the right eye mirrors the left across the middle of the canvas', () => {
  expect(measureLash({eye: 'R'}).tipX + measureLash({eye: 'L'}).tipX).toBeCloseTo(720);
});
