import {createMap, createStrokes, createZone} from '../../__tests__/fixtures';
import {applyPreset} from '../../presets';
import {applySavedMap} from '../applySavedMap';

const [EXISTING_STROKE, SAVED_STROKE] = createStrokes(2);
const CAT_MAP = applyPreset(null, 'cat', 'classic');

test('replaces the zones and deselects the preset', () => {
  const zones = [createZone()];
  expect(applySavedMap(CAT_MAP, {map: createMap({zones})})).toEqual({presetKey: null, zones, strokes: []});
});

test('keeps the existing strokes and adds the saved ones', () => {
  const map = applySavedMap(createMap({strokes: [EXISTING_STROKE]}), {map: createMap({strokes: [SAVED_STROKE]})});
  expect(map.strokes).toEqual([EXISTING_STROKE, SAVED_STROKE]);
});

test('choosing a saved map twice adds its strokes once', () => {
  const savedMap = {map: createMap({strokes: [SAVED_STROKE]})};
  expect(applySavedMap(applySavedMap(CAT_MAP, savedMap), savedMap).strokes).toEqual([SAVED_STROKE]);
});

test('a saved map without zones keeps the existing zones', () => {
  expect(applySavedMap(CAT_MAP, {map: createMap({strokes: [SAVED_STROKE]})}).zones).toEqual(CAT_MAP.zones);
});
