import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from '../../components/Screen';
import {useLightStatusBar} from '../../components/StatusBarProvider';
import {SPACING} from '../../theme';
import {PHOTO_THEME} from '../../theme/photoColors';

/** The root of a screen that is black in both themes, inside all four safe areas. */
export function BlackScreen({children}) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  useLightStatusBar();
  return (
    <ThemeProvider theme={PHOTO_THEME}>
      <Screen isWide>
        <View style={[styles.content, {paddingBottom}]}>{children}</View>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
