import {maxBy, omit} from 'es-toolkit';
import {SCHEMAS} from '../../api/generated/constants';
import {DEFAULT_CLASSICS} from '../presets';
import {DEFAULT_CURL} from './editorState';
import {stepValue} from './valueSteps';

/** @typedef {keyof typeof LAYER_DEFINITIONS} SwitchedLayerKey */

/** The layers that have a switch: the values with which each turns on, and the properties that have a stepper. */
export const LAYER_DEFINITIONS = {
  spikes: {
    schema: SCHEMAS.LashMapSpikes,
    steppedProperties: ['count', 'extraLengthMm', 'curl', 'thicknessMm'],
    createDefault: ({zones}) => ({count: 7, extraLengthMm: 3, curl: findCommonCurl(zones), thicknessMm: 0.07}),
  },
  classics: {
    schema: SCHEMAS.LashMapClassics,
    steppedProperties: ['thicknessMm'],
    createDefault: () => DEFAULT_CLASSICS,
  },
  accent: {
    schema: SCHEMAS.LashMapAccent,
    steppedProperties: ['startIndex', 'endIndex'],
    createDefault: () => ({color: 'purple', startIndex: 7, endIndex: 8}),
  },
  bottom: {
    schema: SCHEMAS.LashMapBottom,
    steppedProperties: ['lengthMm', 'curl', 'thicknessMm'],
    createDefault: () => ({lengthMm: 6, curl: 'B', thicknessMm: 0.1}),
  },
};

function findCommonCurl(zones) {
  const countZones = ({curl}) => zones.filter(zone => zone.curl === curl).length;
  return maxBy(zones, countZones)?.curl ?? DEFAULT_CURL;
}

/**
 * @param {import('./editorState').EditorState} state
 * @param {SwitchedLayerKey | 'fanSize'} layerKey
 * @param {import('../../Types').LashMap[SwitchedLayerKey | 'fanSize'] | null} layer Null turns the layer off, which
 *   leaves no property in the map.
 */
export function setLayer(state, layerKey, layer) {
  return {...state, map: layer ? {...state.map, [layerKey]: layer} : omit(state.map, [layerKey])};
}

/** Turns a layer on with its default values. A layer that is already on keeps its own. */
export function enableLayer(state, layerKey) {
  return setLayer(state, layerKey, state.map[layerKey] ?? LAYER_DEFINITIONS[layerKey].createDefault(state.map));
}

/** Steps one value of a layer that is on. One end of an accent pushes the other, so that they never cross. */
export function stepLayer(state, layerKey, property, direction) {
  const layer = state.map[layerKey];
  const value = stepValue(layer, LAYER_DEFINITIONS[layerKey].schema, property, direction);
  const steppedLayer = {...layer, [property]: value};
  const hasCrossed = steppedLayer.startIndex > steppedLayer.endIndex;
  return setLayer(state, layerKey, hasCrossed ? {...layer, startIndex: value, endIndex: value} : steppedLayer);
}
