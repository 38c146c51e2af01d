import {strings} from '../strings';
import {findZone} from './zones';

/**
 * @param {import('./zones').Zone[]} zones
 * @param {import('./zones').ZoneId} zoneId
 * @returns {string} The eye, index and values of the zone, for screen readers.
 */
export function describeZone(zones, zoneId) {
  const zone = findZone(zones, zoneId);
  return zone ? strings.lashMap.describeZone(zone) : strings.lashMap.describeEmptyZone(zoneId);
}
