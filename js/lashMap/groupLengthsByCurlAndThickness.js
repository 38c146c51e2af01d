import {strings} from '../strings';
import {formatThickness, listDistinctCurls, listDistinctValues} from './zones';

function formatGroup(zones) {
  const [{curl, thicknessMm}] = zones;
  return {
    label: `${curl} · ${formatThickness(thicknessMm)}`,
    value: strings.lashMap.formatMillimeters(listDistinctValues(zones, 'lengthMm').join(', ')),
  };
}

/**
 * @param {import('./zones').Zone[]} zones
 * @returns {{label: string, value: string}[]} For example `[{label: 'C · 0.07', value: '8, 9, 12 mm'}]`.
 */
export function groupLengthsByCurlAndThickness(zones) {
  return listDistinctCurls(zones).flatMap(curl => {
    const curlZones = zones.filter(zone => zone.curl === curl);
    return listDistinctValues(curlZones, 'thicknessMm').map(thicknessMm =>
      formatGroup(curlZones.filter(zone => zone.thicknessMm === thicknessMm)),
    );
  });
}
