import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME} from './themes';

/** Provides the theme that matches the system's light or dark setting. */
export function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
