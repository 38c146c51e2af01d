import {Pressable, StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../theme';
import {Icon} from './Icon';
import {useIsLargeText} from './Screen';
import {Text} from './Text';
import {TONES} from './tones';

const PLAIN_COLORS = {background: 'surface', foreground: 'onSurface', border: 'outlineVariant'};
const SELECTED_COLORS = {background: 'primary', foreground: 'onPrimary'};

/**
 * A radio button when `isSelected` is given, and a plain button otherwise.
 *
 * @param {{label: string, icon?: string, isSelected?: boolean, isCompact?: boolean, tone?: import('./tones').Tone}} props
 *   Compact chips share the width of their row. Also takes the props of `Pressable`, and `maxFontSizeMultiplier`.
 */
export function Chip({label, icon, isSelected, isCompact, tone, maxFontSizeMultiplier, ...pressableProps}) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {background, foreground, border = background} = isSelected ? SELECTED_COLORS : (TONES[tone] ?? PLAIN_COLORS);
  const colorStyle = {backgroundColor: colors[background], borderColor: colors[border]};
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={({pressed}) => [
        styles.touchTarget,
        isLargeText && styles.largeTouchTarget,
        isCompact && styles.compactTouchTarget,
        pressed && styles.pressed,
      ]}
      {...pressableProps}>
      <View style={[styles.chip, isCompact && styles.compactChip, colorStyle]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text
          variant={isCompact ? 'label' : 'chip'}
          color={foreground}
          numberOfLines={isLargeText ? 2 : 1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minWidth: MIN_TOUCH_SIZE, maxWidth: 280, paddingVertical: SPACING.xs},
  largeTouchTarget: {maxWidth: '100%'},
  compactTouchTarget: {flexGrow: 1, maxWidth: '100%'},
  pressed: {opacity: 0.6},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  compactChip: {justifyContent: 'center', paddingHorizontal: 6},
  label: {flexShrink: 1},
});
