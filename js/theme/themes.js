import {useColorScheme} from 'react-native';
import {configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider, useTheme} from 'react-native-paper';
import {DARK_COLORS, FIXED_COLORS, LIGHT_COLORS} from './colors';
import {DARK_MAP_COLORS, LIGHT_MAP_COLORS} from './lashMapColors';
import {FONT_FAMILIES, TEXT_VARIANTS} from './typography';

const FONTS = {
  ...configureFonts({config: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0}}),
  ...TEXT_VARIANTS,
};

/** Maps Material's remaining roles onto our tokens, so that none of Paper's default purple shows. */
function deriveMaterialColors(colors) {
  const {surface} = colors;
  return {
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.onPrimaryContainer,
    tertiary: colors.primary,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.primaryContainer,
    onTertiaryContainer: colors.onPrimaryContainer,
    onBackground: colors.onSurface,
    onErrorContainer: colors.error,
    inverseSurface: colors.onSurface,
    inverseOnSurface: colors.background,
    inversePrimary: colors.primaryContainer,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: FONTS,
    colors: {...baseTheme.colors, ...deriveMaterialColors(colors), ...FIXED_COLORS, ...colors},
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);

export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

/** Provides the theme that matches the system's light or dark setting. */
export function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}

/** @returns {import('./lashMapColors').MapColors} */
export function useMapColors() {
  return useTheme().dark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
