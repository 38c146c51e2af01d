import {useTheme} from '../../theme';
import {DARK_MAP_COLORS, LIGHT_MAP_COLORS} from '../../theme/lashMapColors';

/** @returns {import('../../theme/lashMapColors').MapColors} */
export function useMapColors() {
  return useTheme().dark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
