import {formatMapSummary} from '../formatMapSummary';
import {applyPreset} from '../presets';
import {createMap, createStrokes, createZone} from './fixtures';

test('lists the length range, the curls and the thickness', () => {
  expect(formatMapSummary(applyPreset(null, 'cat', 'hybrid'))).toBe('8–14 mm · C, CC · 0.07');
});

test('shows a single length without a range', () => {
  expect(formatMapSummary(createMap({zones: [createZone({lengthMm: 9.5})]}))).toBe('9.5 mm · C · 0.07');
});

test('shows a range when the thickness varies', () => {
  const zones = [createZone({thicknessMm: 0.1}), createZone({index: 2, thicknessMm: 0.05})];
  expect(formatMapSummary(createMap({zones}))).toBe('10 mm · C · 0.05–0.10');
});

test.each([
  ['no map', null],
  ['a map with strokes only', createMap({strokes: createStrokes(1)})],
])('is null for %s', (_description, map) => {
  expect(formatMapSummary(map)).toBeNull();
});
