import {describeLayers, formatLayerSummary, formatMapSummary} from '../formatMapSummary';
import {applyPreset} from '../presets';
import {ALL_LAYERS, createMap, createStrokes, createZone} from './fixtures';

test('lists the length range, the curls and the thickness', () => {
  expect(formatMapSummary(applyPreset(null, 'cat', 'hybrid'))).toBe('8–14 · C, CC · 0.07');
});

test('shows a single length without a range', () => {
  expect(formatMapSummary(createMap({zones: [createZone({lengthMm: 9.5})]}))).toBe('9.5 · C · 0.07');
});

test('shows a range when the thickness varies', () => {
  const zones = [createZone({thicknessMm: 0.1}), createZone({index: 2, thicknessMm: 0.05})];
  expect(formatMapSummary(createMap({zones}))).toBe('10 · C · 0.05–0.10');
});

test.each([
  ['no map', null],
  ['a map with strokes only', createMap({strokes: createStrokes(1)})],
])('is null for %s', (_description, map) => {
  expect(formatMapSummary(map)).toBeNull();
});

test('ends with the fan size', () => {
  expect(formatMapSummary(createMap({zones: [createZone()], fanSize: 4}))).toBe('10 · C · 0.07\u00A0·\u00A04D');
});

test('the layer summary names the other layers', () => {
  expect(formatLayerSummary(createMap(ALL_LAYERS))).toBe('7 spikes · Classics · Purple · Bottom lashes');
});

test('the layer summary is null without layers', () => {
  expect(formatLayerSummary(createMap())).toBeNull();
});

test('a screen reader gets every value of each layer', () => {
  expect(describeLayers(createMap(ALL_LAYERS))).toEqual([
    '4D fans',
    '7 spikes, 3 mm longer, D curl, 0.07 mm thick',
    'Classics, 0.15 mm thick',
    'Purple lashes, zones 7 to 8',
    'Bottom lashes, 6 mm, B curl, 0.1 mm thick',
  ]);
});
