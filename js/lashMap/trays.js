import {compact, partition} from 'es-toolkit';
import {strings} from '../strings';
import {getAccentName} from './formatMapSummary';
import {formatThickness, isInAccent, listDistinctCurls, listDistinctValues} from './zones';

/** @typedef {{label: string, value: string}} LengthGroup For example `{label: 'C · 0.07', value: '8, 9, 12'}`. */

function formatGroup(lashes) {
  const [{curl, thicknessMm}] = lashes;
  return {label: `${curl} · ${formatThickness(thicknessMm)}`, value: listDistinctValues(lashes, 'lengthMm').join(', ')};
}

/** @returns {LengthGroup[]} */
function groupLengthsByCurlAndThickness(lashes) {
  return listDistinctCurls(lashes).flatMap(curl => {
    const curlLashes = lashes.filter(lash => lash.curl === curl);
    return listDistinctValues(curlLashes, 'thicknessMm').map(thicknessMm =>
      formatGroup(curlLashes.filter(lash => lash.thicknessMm === thicknessMm)),
    );
  });
}

/**
 * @param {import('./zones').LashMap} map
 * @returns {{name: string, groups: LengthGroup[]}[]} The lashes that the map needs, for each layer that has any.
 */
export function listTrays({zones, fanSize, spikes, classics, accent, bottom}) {
  const {layers} = strings.lashMap;
  const [accentZones, plainZones] = partition(zones, zone => isInAccent(zone.index, accent));
  const createSpike = zone => ({...spikes, lengthMm: zone.lengthMm + spikes.extraLengthMm});
  return compact([
    {name: fanSize ? layers.formatFans(fanSize) : layers.singles, lashes: plainZones},
    accent && {name: layers.formatAccent(getAccentName(accent), fanSize), lashes: accentZones},
    classics && {name: layers.names.classics, lashes: zones.map(zone => ({...zone, ...classics}))},
    spikes && {name: layers.formatSpikeCount(spikes.count), lashes: zones.map(createSpike)},
    bottom && {name: layers.bottom, lashes: [bottom]},
  ])
    .filter(({lashes}) => lashes.length > 0)
    .map(({name, lashes}) => ({name, groups: groupLengthsByCurlAndThickness(lashes)}));
}
