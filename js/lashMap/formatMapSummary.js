import {strings} from '../strings';
import {formatThickness, listDistinctCurls, listDistinctValues} from './zones';

function formatRange(sortedValues) {
  return sortedValues.length === 1 ? `${sortedValues[0]}` : `${sortedValues[0]}–${sortedValues.at(-1)}`;
}

/**
 * @param {import('./zones').LashMap | null | undefined} map
 * @returns {string | null} For example "8–14 mm · C, CC · 0.07", or null when no zone is filled.
 */
export function formatMapSummary(map) {
  if (!map || map.zones.length === 0) {
    return null;
  }
  return [
    strings.lashMap.formatMillimeters(formatRange(listDistinctValues(map.zones, 'lengthMm'))),
    listDistinctCurls(map.zones).join(', '),
    formatRange(listDistinctValues(map.zones, 'thicknessMm').map(formatThickness)),
  ].join(' · ');
}
