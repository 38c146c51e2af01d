// Each exported edit takes an EditorState and returns the next one.
import {sortBy} from 'es-toolkit';
import {SCHEMAS} from '../../api/generated/constants';
import {getDefaultThickness} from '../presets';
import {findZone, ZONE_COUNT_PER_EYE, ZONE_INDEXES} from '../zones';
import {DEFAULT_CURL, listSelectedEyes, replaceMap} from './editorState';
import {stepValue} from './valueSteps';

const DEFAULT_LENGTH_MM = 10;

/** @returns {number} The offset of the entered length that the zone at `index` takes. */
function getLengthOffset(index, lengthCount) {
  return Math.floor(((index - 0.5) * lengthCount) / ZONE_COUNT_PER_EYE);
}

/** @returns {number[]} The selected zones of `eye`. During an entry, they are the zones of its last length. */
export function listSelectedIndexes(state, eye) {
  const {entry, isAllZones, zoneId} = state;
  if (!listSelectedEyes(state).includes(eye)) {
    return [];
  }
  if (entry) {
    const lengthCount = entry.lengthsMm.length;
    return ZONE_INDEXES.filter(index => getLengthOffset(index, lengthCount) === lengthCount - 1);
  }
  return isAllZones ? ZONE_INDEXES : [zoneId.index];
}

/** @returns {import('../zones').ZoneId[]} */
export function listSelectedZoneIds(state) {
  return listSelectedEyes(state).flatMap(eye => listSelectedIndexes(state, eye).map(index => ({eye, index})));
}

function mergeZones(state, changedZones) {
  const {zones} = state.map;
  const updatedZones = zones.map(zone => findZone(changedZones, zone) ?? zone);
  const addedZones = changedZones.filter(zone => !findZone(zones, zone));
  return {...state, map: {...state.map, zones: [...updatedZones, ...addedZones]}};
}

/** Replaces every zone of the selected eyes. */
function changeEntry(state, changes) {
  const entry = {...state.entry, ...changes};
  const {lengthsMm, curl, thicknessMm} = entry;
  const eyes = listSelectedEyes(state);
  const indexes = lengthsMm.length === 0 ? [] : ZONE_INDEXES;
  const enteredZones = eyes.flatMap(eye =>
    indexes.map(index => ({
      eye,
      index,
      lengthMm: lengthsMm[getLengthOffset(index, lengthsMm.length)],
      curl,
      thicknessMm,
    })),
  );
  const otherZones = state.map.zones.filter(zone => !eyes.includes(zone.eye));
  return {...state, entry, map: {...state.map, zones: [...otherZones, ...enteredZones]}};
}

/** An empty zone takes the values of the nearest filled zone of its eye, and of the inner one when two are as near. */
function getFilledZone({map, lashSetType}, {eye, index}) {
  const eyeZones = map.zones.filter(zone => zone.eye === eye);
  const [nearestZone] = sortBy(eyeZones, [zone => Math.abs(zone.index - index), 'index']);
  const defaultValues = {
    lengthMm: DEFAULT_LENGTH_MM,
    curl: DEFAULT_CURL,
    thicknessMm: getDefaultThickness(lashSetType),
  };
  return {...(nearestZone ?? defaultValues), eye, index};
}

function moveSelection(state, direction) {
  const index = state.zoneId.index + direction;
  return state.isAllZones || !ZONE_INDEXES.includes(index) ? state : {...state, zoneId: {...state.zoneId, index}};
}

/** @returns {boolean} False when an entry already has a length for every zone. */
export function canEnterLength({entry}) {
  return !entry || entry.lengthsMm.length < ZONE_COUNT_PER_EYE;
}

/** Adds a length to the entry, or sets the selected zones and moves outward. */
export function enterLength(state, lengthMm) {
  if (state.entry) {
    return canEnterLength(state) ? changeEntry(state, {lengthsMm: [...state.entry.lengthsMm, lengthMm]}) : state;
  }
  const changedZones = listSelectedZoneIds(state).map(zoneId => ({...getFilledZone(state, zoneId), lengthMm}));
  return moveSelection(mergeZones(state, changedZones), 1);
}

/** Removes the entry's last length, or empties the selected zones and moves inward. Without zones, an entry begins. */
export function deleteLength(state) {
  if (state.entry) {
    return changeEntry(state, {lengthsMm: state.entry.lengthsMm.slice(0, -1)});
  }
  const selectedZoneIds = listSelectedZoneIds(state);
  const zones = state.map.zones.filter(zone => !findZone(selectedZoneIds, zone));
  if (zones.length === 0) {
    return replaceMap({...state, mapName: undefined}, {...state.map, presetKey: null, zones});
  }
  return moveSelection({...state, map: {...state.map, zones}}, -1);
}

function stepEntry(state, property, direction) {
  const {entry} = state;
  if (property !== 'lengthMm') {
    return changeEntry(state, {[property]: stepValue(entry, SCHEMAS.LashMapZone, property, direction)});
  }
  const lastLengthMm = entry.lengthsMm.at(-1);
  const lengthMm = lastLengthMm
    ? stepValue({lengthMm: lastLengthMm}, SCHEMAS.LashMapZone, property, direction)
    : DEFAULT_LENGTH_MM;
  return changeEntry(state, {lengthsMm: [...entry.lengthsMm.slice(0, -1), lengthMm]});
}

/**
 * A length step moves each selected zone from its own length. A curl or thickness step gives them all one value, and
 * during an entry it applies to every zone. The first step on an empty zone only fills it.
 *
 * @param {import('./editorState').EditorState} state
 * @param {'lengthMm' | 'curl' | 'thicknessMm'} property
 * @param {1 | -1} direction
 */
export function stepZones(state, property, direction) {
  if (state.entry) {
    return stepEntry(state, property, direction);
  }
  function getSteppedValue(zoneId) {
    const zone = findZone(state.map.zones, zoneId);
    return zone ? stepValue(zone, SCHEMAS.LashMapZone, property, direction) : getFilledZone(state, zoneId)[property];
  }
  const changedZones = listSelectedZoneIds(state).map(zoneId => ({
    ...getFilledZone(state, zoneId),
    [property]: getSteppedValue(property === 'lengthMm' ? zoneId : state.zoneId),
  }));
  return mergeZones(state, changedZones);
}
