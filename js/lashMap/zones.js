import {pickBy, range, uniq} from 'es-toolkit';
import {SCHEMAS} from '../api/generated/constants';
import {strings} from '../strings';

/** @typedef {import('../api/generated/types').components['schemas']['LashMap']} LashMap */
/** @typedef {LashMap['zones'][number]} Zone */
/** @typedef {LashMap['strokes'][number]} Stroke */
/** @typedef {Zone['eye']} Eye The client's own left or right. */
/** @typedef {{eye: Eye, index: number}} ZoneId Index 1 is the inner corner. */

/** In the order in which they appear when facing the client. */
export const EYES = ['R', 'L'];

export const CURLS = SCHEMAS.LashMapZone.properties.curl.enum;

export const ZONE_COUNT_PER_EYE = SCHEMAS.LashMapZone.properties.index.maximum;

export const ZONE_INDEXES = range(1, ZONE_COUNT_PER_EYE + 1);

/** The optional properties of a map. Each applies to both eyes. */
const LAYER_KEYS = ['fanSize', 'spikes', 'classics', 'accent', 'bottom'];

/** @type {LashMap} */
export const EMPTY_MAP = {presetKey: null, zones: [], strokes: []};

/**
 * @param {Eye[]} eyes
 * @returns {ZoneId[]} The zones of each eye, from the inner corner to the outer.
 */
export function listZoneIds(eyes) {
  return eyes.flatMap(eye => ZONE_INDEXES.map(index => ({eye, index})));
}

export function isSameZone(firstZoneId, secondZoneId) {
  return firstZoneId.eye === secondZoneId.eye && firstZoneId.index === secondZoneId.index;
}

/** @returns {boolean} Whether two zones have the same length, curl and thickness, or are both empty. */
export function hasSameValues(firstZone, secondZone) {
  return ['lengthMm', 'curl', 'thicknessMm'].every(property => firstZone?.[property] === secondZone?.[property]);
}

/** @returns {(Zone | undefined)[]} The eight zones of `eye` from the inner corner, with undefined for an empty one. */
export function listEyeZones(zones, eye) {
  return listZoneIds([eye]).map(zoneId => findZone(zones, zoneId));
}

/** @returns {Zone | undefined} Undefined when the zone is not filled. */
export function findZone(zones, zoneId) {
  return zones.find(zone => isSameZone(zone, zoneId));
}

/** @returns {Pick<LashMap, 'fanSize' | 'spikes' | 'classics' | 'accent' | 'bottom'>} The layers that are on. */
export function pickLayers(map) {
  return pickBy(map, (value, key) => LAYER_KEYS.includes(key) && Boolean(value));
}

/** @returns {boolean} Whether the base lashes of the zone at `index` have the color of `accent`. */
export function isInAccent(index, accent) {
  return Boolean(accent) && index >= accent.startIndex && index <= accent.endIndex;
}

/** @param {LashMap | null | undefined} map */
export function isMapEmpty(map) {
  return !map || (map.zones.length === 0 && map.strokes.length === 0 && LAYER_KEYS.every(key => !map[key]));
}

/** @returns {string} Two decimals, as printed on a lash tray: "0.10". */
export function formatThickness(thicknessMm) {
  return thicknessMm.toFixed(2);
}

/**
 * @param {Zone[]} zones
 * @param {'lengthMm' | 'thicknessMm'} property
 * @returns {number[]} The distinct values of `property`, ascending.
 */
export function listDistinctValues(zones, property) {
  return uniq(zones.map(zone => zone[property])).sort((first, second) => first - second);
}

/** @returns {string[]} The distinct curls of `zones`, in the order of `CURLS`. */
export function listDistinctCurls(zones) {
  return uniq(zones.map(zone => zone.curl)).sort((first, second) => CURLS.indexOf(first) - CURLS.indexOf(second));
}

/**
 * @param {Zone[]} zones
 * @param {ZoneId} zoneId
 * @returns {string} The eye, index and values of the zone, for screen readers.
 */
export function describeZone(zones, zoneId) {
  const zone = findZone(zones, zoneId);
  return zone ? strings.lashMap.describeZone(zone) : strings.lashMap.describeEmptyZone(zoneId);
}
