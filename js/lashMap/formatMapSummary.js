import {compact} from 'es-toolkit';
import {strings} from '../strings';
import {EMPTY_MAP, formatThickness, listDistinctCurls, listDistinctValues, pickLayers} from './zones';

// Keeps a fan size, such as "4D", from wrapping onto a line of its own.
const NO_BREAK_SEPARATOR = '\u00A0·\u00A0';

/** @returns {string} The first and the last of `sortedValues`, such as "9–13", or the only one. */
export function formatRange(sortedValues) {
  return sortedValues.length === 1 ? `${sortedValues[0]}` : `${sortedValues[0]}–${sortedValues.at(-1)}`;
}

/**
 * @param {import('./zones').LashMap | null | undefined} map
 * @returns {string | null} For example "9–13 · D · 0.05 · 4D", or null when no zone is filled.
 */
export function formatMapSummary(map) {
  if (!map || map.zones.length === 0) {
    return null;
  }
  const thicknessAndFanSize = compact([
    formatRange(listDistinctValues(map.zones, 'thicknessMm').map(formatThickness)),
    map.fanSize && strings.lashMap.layers.formatFanSize(map.fanSize),
  ]).join(NO_BREAK_SEPARATOR);
  const lengths = formatRange(listDistinctValues(map.zones, 'lengthMm'));
  return [lengths, listDistinctCurls(map.zones).join(', '), thicknessAndFanSize].join(' · ');
}

/** @returns {string} The name of the color of `accent`. A color from a newer release is shown as stored. */
export function getAccentName({color}) {
  return strings.lashMap.layers.accentColors[color] ?? color;
}

/**
 * @param {import('./zones').LashMap | null | undefined} map
 * @returns {string | null} The layers that `formatMapSummary` omits, such as "7 spikes · Purple", or null without any.
 */
export function formatLayerSummary(map) {
  const {spikes, classics, accent, bottom} = map ?? EMPTY_MAP;
  const {layers} = strings.lashMap;
  const names = compact([
    spikes && layers.formatSpikeCount(spikes.count),
    classics && layers.names.classics,
    accent && getAccentName(accent),
    bottom && layers.names.bottom,
  ]);
  return names.length === 0 ? null : names.join(' · ');
}

/** @returns {string[]} A sentence for each layer of `map` with all its values, for screen readers. */
export function describeLayers(map) {
  const {descriptions} = strings.lashMap.layers;
  return Object.entries(pickLayers(map)).map(([layerKey, layer]) => descriptions[layerKey](layer));
}
