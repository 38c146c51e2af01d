import {clamp} from 'es-toolkit';
import {CURLS} from '../zones';

// The diameters that are on sale.
const THICKNESSES_MM = [0.03, 0.04, 0.05, 0.06, 0.07, 0.1, 0.12, 0.15, 0.18, 0.2, 0.25];

function stepThickness(thicknessMm, direction) {
  const adjacentThickness =
    direction > 0
      ? THICKNESSES_MM.find(candidate => candidate > thicknessMm)
      : THICKNESSES_MM.findLast(candidate => candidate < thicknessMm);
  return adjacentThickness ?? thicknessMm;
}

/**
 * @param {Record<string, number | string>} values A zone or a layer.
 * @param {{properties: Record<string, {minimum?: number, maximum?: number, multipleOf?: number}>}} schema Of `values`.
 * @param {string} property
 * @param {1 | -1} direction
 * @returns {number | string} The next value of `property`, or the same one at its limit.
 */
export function stepValue(values, schema, property, direction) {
  const value = values[property];
  if (property === 'curl') {
    return CURLS[CURLS.indexOf(value) + direction] ?? value;
  }
  if (property === 'thicknessMm') {
    return stepThickness(value, direction);
  }
  const {minimum, maximum, multipleOf = 1} = schema.properties[property];
  return clamp(value + direction * multipleOf, minimum, maximum);
}
