import {ActivityIndicator, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../theme';
import {Icon} from './Icon';
import {useIsLargeText} from './Screen';
import {Text} from './Text';
import {TONES} from './tones';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  tonal: TONES.primary,
  destructive: TONES.allergy,
  text: {foreground: 'primary'},
  destructiveText: {foreground: 'error'},
};

/** A disabled button is gray instead of translucent, because its label may say what is missing. */
function getButtonColors(variant, isDisabled) {
  const variantColors = VARIANT_COLORS[variant];
  if (!isDisabled) {
    return variantColors;
  }
  return variantColors.background ? TONES.neutral : {foreground: 'outline'};
}

/**
 * @param {object} props Also takes the props of `Pressable`.
 * @param {string} props.label
 * @param {keyof typeof VARIANT_COLORS} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.isCompact] 44 pt high instead of 52.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 * @param {number} [props.maxFontScale]
 */
export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  maxFontScale,
  style,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {background, foreground} = getButtonColors(variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLargeText && styles.wrapping,
        {backgroundColor: colors[background]},
        style,
      ]}
      {...pressableProps}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="button" color={foreground} isCentered maxFontSizeMultiplier={maxFontScale} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md},
  // With large text, a label that needs the whole width goes below its icon or spinner.
  wrapping: {flexWrap: 'wrap', alignContent: 'center'},
  label: {flexShrink: 1},
});
