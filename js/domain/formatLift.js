import {compact, isNotNil} from 'es-toolkit';
import {strings} from '../strings';

/** @typedef {import('../Types').LashSet} LashSet */

/**
 * @param {LashSet['lift']} lift
 * @returns {string} For example "Shield M1 · 9 + 7 min": the lifting time, then the setting time.
 */
export function formatLift({shieldSize, liftingDurationMin, settingDurationMin}) {
  const {formatShield, formatDurations} = strings.sets.lift;
  const hasDuration = [liftingDurationMin, settingDurationMin].some(isNotNil);
  return compact([
    shieldSize && formatShield(shieldSize),
    hasDuration && formatDurations(liftingDurationMin, settingDurationMin),
  ]).join(' · ');
}

/**
 * @param {LashSet['tint']} tint
 * @returns {string} For example "Blue-black · 6 min".
 */
export function formatTint({shade, durationMin}) {
  const duration = isNotNil(durationMin) && strings.sets.formatMinutes(durationMin);
  return compact([shade, duration]).join(' · ') || strings.sets.lift.tinted;
}
