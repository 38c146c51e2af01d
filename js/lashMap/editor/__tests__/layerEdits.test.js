import {ALL_LAYERS, createMap} from '../../__tests__/fixtures';
import {applyPreset} from '../../presets';
import {enableLayer, setLayer, stepLayer} from '../layerEdits';

const STATE = {map: createMap(ALL_LAYERS)};

test('spikes turn on in the most common curl of the map', () => {
  const {map} = enableLayer({map: applyPreset(null, 'cat', 'classic')}, 'spikes');
  expect(map.spikes).toEqual({count: 7, extraLengthMm: 3, curl: 'CC', thicknessMm: 0.07});
});

test('opening a layer that is on keeps its values', () => {
  expect(enableLayer(STATE, 'spikes').map.spikes.curl).toBe('D');
});

test('a layer that is turned off leaves no property', () => {
  expect(setLayer(STATE, 'bottom', null).map).not.toHaveProperty('bottom');
});

test.each([
  ['spikes', 'count', 3, 12],
  ['spikes', 'extraLengthMm', 1, 5],
  ['bottom', 'lengthMm', 4, 9],
  ['classics', 'thicknessMm', 0.03, 0.25],
  ['accent', 'startIndex', 1, 8],
])('%s.%s steps from %d to %d', (layerKey, property, expectedMinimum, expectedMaximum) => {
  const stepToLimit = direction =>
    Array(20)
      .fill(direction)
      .reduce(state => stepLayer(state, layerKey, property, direction), STATE).map[layerKey][property];
  expect([stepToLimit(-1), stepToLimit(1)]).toEqual([expectedMinimum, expectedMaximum]);
});

test('the end of an accent pushes its start inward', () => {
  const state = stepLayer(stepLayer(STATE, 'accent', 'endIndex', -1), 'accent', 'endIndex', -1);
  expect(state.map.accent).toEqual({color: 'purple', startIndex: 6, endIndex: 6});
});
