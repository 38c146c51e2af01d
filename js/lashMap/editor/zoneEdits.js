import {clamp} from 'es-toolkit';
import {SCHEMAS} from '../../api/generated/constants';
import {getDefaultThickness} from '../presets';
import {CURLS, EYES, findZone, isZoneInScope, listZoneIds} from '../zones';

/**
 * @typedef {object} ZoneStep
 * @property {import('../zones').Selection} selection
 * @property {'lengthMm' | 'curl' | 'thicknessMm'} property
 * @property {1 | -1} direction
 * @property {string} lashSetType Determines the thickness of a zone that has no filled neighbor.
 */

const LENGTH_SCHEMA = SCHEMAS.LashMapZone.properties.lengthMm;
const DEFAULT_ZONE_VALUES = {lengthMm: 10, curl: 'C'};

// The diameters that are on sale.
const THICKNESSES_MM = [0.03, 0.04, 0.05, 0.06, 0.07, 0.1, 0.12, 0.15, 0.18, 0.2, 0.25];

function stepLength(lengthMm, direction) {
  return clamp(lengthMm + direction * LENGTH_SCHEMA.multipleOf, LENGTH_SCHEMA.minimum, LENGTH_SCHEMA.maximum);
}

function stepCurl(curl, direction) {
  return CURLS[CURLS.indexOf(curl) + direction] ?? curl;
}

function stepThickness(thicknessMm, direction) {
  const adjacentThickness =
    direction > 0
      ? THICKNESSES_MM.find(candidate => candidate > thicknessMm)
      : THICKNESSES_MM.findLast(candidate => candidate < thicknessMm);
  return adjacentThickness ?? thicknessMm;
}

const STEP_FUNCTIONS = {lengthMm: stepLength, curl: stepCurl, thicknessMm: stepThickness};

/** Of two neighbors at the same distance, returns the inner one. */
function findNearestFilledZone(zones, {eye, index}) {
  const getDistance = zone => Math.abs(zone.index - index);
  return zones
    .filter(zone => zone.eye === eye)
    .sort((first, second) => getDistance(first) - getDistance(second) || first.index - second.index)[0];
}

function fillZone(zones, zoneId, lashSetType) {
  const defaultValues = {...DEFAULT_ZONE_VALUES, thicknessMm: getDefaultThickness(lashSetType)};
  return {...(findNearestFilledZone(zones, zoneId) ?? defaultValues), ...zoneId};
}

/** The first step on an empty zone only fills it. */
function stepZone(zones, zoneId, {property, direction, lashSetType}) {
  const zone = findZone(zones, zoneId);
  if (!zone) {
    return fillZone(zones, zoneId, lashSetType);
  }
  return {...zone, [property]: STEP_FUNCTIONS[property](zone[property], direction)};
}

function mergeZones(map, changedZones) {
  const updatedZones = map.zones.map(zone => findZone(changedZones, zone) ?? zone);
  const addedZones = changedZones.filter(zone => !findZone(map.zones, zone));
  return {...map, zones: [...updatedZones, ...addedZones]};
}

/**
 * A length step moves each zone of the scope. A curl or thickness step gives each the selected zone's new value.
 *
 * @param {import('../zones').LashMap} map
 * @param {ZoneStep} step
 * @returns {import('../zones').LashMap}
 */
export function applyZoneStep(map, step) {
  const {selection, property, lashSetType} = step;
  const selectedValue = stepZone(map.zones, selection.zoneId, step)[property];
  const targetZoneIds = listZoneIds(EYES).filter(zoneId => isZoneInScope(zoneId, selection));
  const changedZones = targetZoneIds.map(zoneId => {
    if (property === 'lengthMm') {
      return stepZone(map.zones, zoneId, step);
    }
    const zone = findZone(map.zones, zoneId) ?? fillZone(map.zones, zoneId, lashSetType);
    return {...zone, [property]: selectedValue};
  });
  return mergeZones(map, changedZones);
}

/** @returns {import('../zones').LashMap} `map` with the zones of `sourceEye` on both eyes. */
export function copyEyeZones(map, sourceEye) {
  const sourceZones = map.zones.filter(zone => zone.eye === sourceEye);
  return {...map, zones: EYES.flatMap(eye => sourceZones.map(zone => ({...zone, eye})))};
}
