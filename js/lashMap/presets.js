import {EMPTY_MAP, EYES, listZoneIds} from './zones';

// Each list runs from zone 1, the inner corner, to zone 8.
const PRESETS = {
  natural: {lengthsMm: [7, 8, 9, 10, 10, 10, 9, 8], curls: ['C', 'C', 'C', 'C', 'C', 'C', 'C', 'C']},
  doll: {lengthsMm: [9, 10, 12, 13, 13, 12, 12, 11], curls: ['CC', 'CC', 'CC', 'CC', 'CC', 'CC', 'CC', 'CC']},
  cat: {lengthsMm: [8, 9, 10, 11, 12, 13, 14, 12], curls: ['C', 'C', 'CC', 'CC', 'CC', 'CC', 'CC', 'C']},
  squirrel: {lengthsMm: [8, 9, 10, 11, 12, 13, 12, 10], curls: ['C', 'C', 'C', 'C', 'D', 'D', 'D', 'C']},
  open_eye: {lengthsMm: [8, 9, 11, 13, 13, 11, 9, 8], curls: ['D', 'D', 'D', 'D', 'D', 'D', 'D', 'D']},
};

const THICKNESS_MM_BY_SET_TYPE = {hybrid: 0.07, volume: 0.07, mega: 0.03};
const CLASSIC_THICKNESS_MM = 0.15;

export const DEFAULT_CLASSICS = {thicknessMm: CLASSIC_THICKNESS_MM};

const LAYERS_BY_SET_TYPE = {
  hybrid: {fanSize: 3, classics: DEFAULT_CLASSICS},
  volume: {fanSize: 4},
  mega: {fanSize: 10},
};

export const PRESET_KEYS = Object.keys(PRESETS);

/** @returns {number} The usual lash diameter for `lashSetType`, in millimeters. */
export function getDefaultThickness(lashSetType) {
  return THICKNESS_MM_BY_SET_TYPE[lashSetType] ?? CLASSIC_THICKNESS_MM;
}

/** @returns {Partial<import('./zones').LashMap>} The layers with which a new map of `lashSetType` starts. */
export function getDefaultLayers(lashSetType) {
  return LAYERS_BY_SET_TYPE[lashSetType] ?? {};
}

/**
 * @param {import('./zones').LashMap | null} map
 * @param {string} presetKey One of `PRESET_KEYS`.
 * @param {string} lashSetType Determines the thickness.
 * @returns {import('./zones').LashMap} Every zone filled from the preset, with the layers and strokes of `map`.
 */
export function applyPreset(map, presetKey, lashSetType) {
  const {lengthsMm, curls} = PRESETS[presetKey];
  const zones = listZoneIds(EYES).map(({eye, index}) => ({
    eye,
    index,
    lengthMm: lengthsMm[index - 1],
    curl: curls[index - 1],
    thicknessMm: getDefaultThickness(lashSetType),
  }));
  return {...EMPTY_MAP, ...map, presetKey, zones};
}
