import {getDefaultThickness} from '../../lashMap/presets';

/** @typedef {import('../../Types').LashMap} LashMap */

/**
 * @param {{map: LashMap | null, type: string, previousTypes: string[]}} options `previousTypes` are the types that the
 *   open editor had before `type`.
 * @returns {number | null} The usual thickness of `type`, while every zone still has that of a previous type.
 */
export function findThicknessOffer({map, type, previousTypes}) {
  const [thicknessMm, ...otherThicknesses] = new Set(map?.zones.map(zone => zone.thicknessMm));
  const hasOldDefault = otherThicknesses.length === 0 && previousTypes.map(getDefaultThickness).includes(thicknessMm);
  const offeredMm = getDefaultThickness(type);
  return hasOldDefault && offeredMm !== thicknessMm && type !== 'other' ? offeredMm : null;
}

/** @returns {LashMap} `map` with `thicknessMm` in every zone. */
export function applyThickness(map, thicknessMm) {
  return {...map, zones: map.zones.map(zone => ({...zone, thicknessMm}))};
}
