import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {SPACING, useTheme} from '../theme';
import {useDoubleTapGuard} from './DoubleTapGuard';
import {useBottomInset, useColumnStyle, useIsSmallPhone} from './Screen';

/** Holds a screen's main actions within thumb reach, above the keyboard. `style` applies to the column of children. */
export function Footer({style, children}) {
  const {colors} = useTheme();
  const columnStyle = useColumnStyle();
  const paddingVertical = useIsSmallPhone() ? SPACING.sm : SPACING.md;
  const paddingBottom = useBottomInset(paddingVertical);
  useDoubleTapGuard();
  return (
    <KeyboardStickyView
      offset={{opened: paddingBottom}}
      style={[styles.footer, {paddingBottom, backgroundColor: colors.surface, borderColor: colors.outlineVariant}]}>
      <View style={[columnStyle, styles.content, {paddingVertical}, style]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {borderTopWidth: 1},
  content: {gap: SPACING.sm},
});
