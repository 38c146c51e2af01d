import {SCHEMAS} from '../../api/generated/constants';
import {applyPreset, PRESET_KEYS} from '../presets';
import {ALL_LAYERS, createMap, createStrokes} from './fixtures';

function joinValues(map, eye, property) {
  const eyeZones = map.zones.filter(zone => zone.eye === eye);
  return eyeZones.map(zone => zone[property]).join(' ');
}

test.each([
  ['natural', '7 8 9 10 10 10 9 8', 'C C C C C C C C'],
  ['doll', '9 10 12 13 13 12 12 11', 'CC CC CC CC CC CC CC CC'],
  ['cat', '8 9 10 11 12 13 14 12', 'C C CC CC CC CC CC C'],
  ['squirrel', '8 9 10 11 12 13 12 10', 'C C C C D D D C'],
  ['open_eye', '8 9 11 13 13 11 9 8', 'D D D D D D D D'],
])('%s fills both eyes from the inner corner', (presetKey, expectedLengths, expectedCurls) => {
  const map = applyPreset(null, presetKey, 'classic');
  for (const eye of ['R', 'L']) {
    expect(joinValues(map, eye, 'lengthMm')).toBe(expectedLengths);
    expect(joinValues(map, eye, 'curl')).toBe(expectedCurls);
  }
});

test.each([
  ['classic', 0.15],
  ['hybrid', 0.07],
  ['volume', 0.07],
  ['mega', 0.03],
  ['other', 0.15],
])('a preset for a %s set is %d mm thick', (lashSetType, expectedThickness) => {
  expect(applyPreset(null, 'cat', lashSetType).zones[0].thicknessMm).toBe(expectedThickness);
});

test('a preset keeps the strokes', () => {
  const strokes = createStrokes(2);
  expect(applyPreset(createMap({strokes}), 'doll', 'classic').strokes).toEqual(strokes);
});

test('a preset keeps the layers', () => {
  expect(applyPreset(createMap(ALL_LAYERS), 'doll', 'classic')).toMatchObject(ALL_LAYERS);
});

test('the presets are those that the API accepts', () => {
  expect(PRESET_KEYS).toEqual(SCHEMAS.LashMap.properties.presetKey.enum);
});
