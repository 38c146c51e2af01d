import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN_STYLE, SPACING, useTheme} from '../theme';

/** Holds a screen's main actions within thumb reach, above the keyboard. `style` applies to the column of children. */
export function Footer({style, children}) {
  const {colors} = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom - SPACING.md, 0);
  return (
    <KeyboardStickyView
      offset={{opened: paddingBottom}}
      style={[styles.footer, {paddingBottom, backgroundColor: colors.surface, borderColor: colors.outlineVariant}]}>
      <View style={[styles.content, style]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {borderTopWidth: 1},
  content: {...CONTENT_COLUMN_STYLE, gap: SPACING.sm, paddingVertical: SPACING.md},
});
