import {compact, isNil} from 'es-toolkit';
import {strings} from '../strings';

/** @typedef {import('../Types').LashSet} LashSet */

function formatDurations(liftingMin, settingMin) {
  const {formatBothTimes, formatLiftingTime, formatSettingTime} = strings.sets.lift;
  if (isNil(liftingMin)) {
    return isNil(settingMin) ? null : formatSettingTime(settingMin);
  }
  return isNil(settingMin) ? formatLiftingTime(liftingMin) : formatBothTimes(liftingMin, settingMin);
}

/**
 * @param {LashSet['lift']} lift
 * @returns {string} For example "Shield M1 · 9 + 7 min": the lifting time, then the setting time.
 */
export function formatLift({shieldSize, liftingDurationMin, settingDurationMin}) {
  const shield = shieldSize && strings.sets.lift.formatShield(shieldSize);
  return compact([shield, formatDurations(liftingDurationMin, settingDurationMin)]).join(' · ');
}

/**
 * @param {LashSet['tint']} tint
 * @returns {string} For example "Blue-black · 6 min".
 */
export function formatTint({shade, durationMin}) {
  const duration = !isNil(durationMin) && strings.sets.formatMinutes(durationMin);
  return compact([shade, duration]).join(' · ') || strings.sets.lift.tinted;
}
