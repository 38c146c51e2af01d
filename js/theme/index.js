export {useTheme} from 'react-native-paper';
export {AVATAR_COLORS, GOOGLE_COLORS, SHADOWS} from './colors';
export {
  ANIMATION_DURATION_MS,
  CONTENT_COLUMN_STYLE,
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  MAX_PINNED_WARNING_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from './metrics';
export {DARK_THEME, LIGHT_THEME, ThemeProvider, useMapColors} from './themes';
export {FONT_FAMILIES, TEXT_VARIANTS} from './typography';
