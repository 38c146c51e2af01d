import {applyPreset, getDefaultLayers} from '../../js/lashMap/presets';

const SPIKES = {count: 7, extraLengthMm: 3, curl: 'D', thicknessMm: 0.07};
const BOTTOM = {lengthMm: 6, curl: 'B', thicknessMm: 0.1};

const LAYERS_BY_STYLE_NAME = {
  'Wispy cat': {fanSize: 4, spikes: SPIKES},
  'Wispy doll': {spikes: {...SPIKES, count: 9, extraLengthMm: 2}},
  'Wispy squirrel': {spikes: {...SPIKES, count: 9}, accent: {color: 'purple', startIndex: 7, endIndex: 8}},
  'Soft doll': {fanSize: 3},
  'Open eye': {bottom: BOTTOM},
  Manga: {spikes: {...SPIKES, count: 6, extraLengthMm: 4}, bottom: BOTTOM},
  'Full glam': {fanSize: 14, bottom: BOTTOM},
  'Holiday set': {accent: {color: 'blue', startIndex: 6, endIndex: 8}},
  'Brown classic': {accent: {color: 'brown', startIndex: 1, endIndex: 8}},
};

/** @returns {import('../../js/Types').LashMap} A preset with the layers of the set's type and style. */
export function createSampleMap({type, presetKey, styleName}) {
  return {...applyPreset(null, presetKey, type), ...getDefaultLayers(type), ...LAYERS_BY_STYLE_NAME[styleName]};
}
