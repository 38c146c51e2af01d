import {ALL_LAYERS, createMap, createStrokes, createZone} from '../../__tests__/fixtures';
import {applyPreset} from '../../presets';
import {createEditorState} from '../editorState';
import {choosePreset, chooseSavedMap, copyEye} from '../mapEdits';

const [OWN_STROKE, FIRST_STROKE, SECOND_STROKE] = createStrokes(3);
const CAT_MAP = applyPreset(null, 'cat', 'classic');

function createState(values) {
  return createEditorState({...CAT_MAP, ...values}, 'classic');
}

function createSavedMap(values) {
  return {name: 'Soft fox', map: createMap(values)};
}

function trySavedMaps(state, ...savedMaps) {
  return savedMaps.reduce((current, savedMap) => chooseSavedMap(current, savedMap, savedMaps), state);
}

test('a preset hands over its name', () => {
  expect(choosePreset(createState(), 'open_eye').mapName).toBe('Open eye');
});

test('a preset links eyes that differed', () => {
  expect(choosePreset(createState({zones: [createZone()]}), 'doll').isLinked).toBe(true);
});

describe('a saved map', () => {
  test('hands over its name', () => {
    expect(trySavedMaps(createState(), createSavedMap({zones: [createZone()]})).mapName).toBe('Soft fox');
  });

  test('replaces the zones and the layers, and deselects the preset', () => {
    const zones = [createZone()];
    const {map} = trySavedMaps(createState(ALL_LAYERS), createSavedMap({zones, fanSize: 6}));
    expect(map).toEqual({presetKey: null, zones, fanSize: 6, strokes: []});
  });

  test('without zones keeps the existing zones', () => {
    expect(trySavedMaps(createState(), createSavedMap({strokes: [FIRST_STROKE]})).map.zones).toEqual(CAT_MAP.zones);
  });

  test('without zones keeps the existing fan size', () => {
    const savedMap = createSavedMap({strokes: [FIRST_STROKE], fanSize: 4});
    expect(trySavedMaps(createState({fanSize: 10}), savedMap).map.fanSize).toBe(10);
  });

  test('without zones adds its other layers', () => {
    const savedMap = createSavedMap({classics: {thicknessMm: 0.12}});
    expect(trySavedMaps(createState(), savedMap).map.classics).toEqual({thicknessMm: 0.12});
  });

  test('adds its strokes once when it is chosen twice', () => {
    const savedMap = createSavedMap({strokes: [FIRST_STROKE]});
    expect(trySavedMaps(createState(), savedMap, savedMap).map.strokes).toEqual([FIRST_STROKE]);
  });

  test('replaces the strokes of the one tried before it, and keeps those of the user', () => {
    const savedMaps = [createSavedMap({strokes: [FIRST_STROKE]}), createSavedMap({strokes: [SECOND_STROKE]})];
    const {map} = trySavedMaps(createState({strokes: [OWN_STROKE]}), ...savedMaps);
    expect(map.strokes).toEqual([OWN_STROKE, SECOND_STROKE]);
  });
});

describe('copying an eye', () => {
  test('replaces every zone of the other eye', () => {
    const zones = [createZone({eye: 'L', index: 3, lengthMm: 12}), createZone({eye: 'R', index: 8})];
    expect(copyEye(createState({zones}), 'L').map.zones).toEqual([
      {eye: 'R', index: 3, lengthMm: 12, curl: 'C', thicknessMm: 0.07},
      {eye: 'L', index: 3, lengthMm: 12, curl: 'C', thicknessMm: 0.07},
    ]);
  });

  test('replaces the strokes of the other eye with mirrored ones', () => {
    const strokes = [[[0.1, 0.2]], [[0.7, 0.9]]].map(points => ({...OWN_STROKE, points}));
    expect(copyEye(createState({strokes}), 'R').map.strokes.map(stroke => stroke.points)).toEqual([
      [[0.1, 0.2]],
      [[0.9, 0.2]],
    ]);
  });

  test('stays within the stroke limit', () => {
    expect(copyEye(createState({strokes: createStrokes(60)}), 'R').map.strokes).toHaveLength(100);
  });
});
