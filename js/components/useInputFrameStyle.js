import {StyleSheet} from 'react-native';
import {RADII, SPACING, useTheme} from '../theme';

/**
 * @param {{isFocused: boolean, hasError: boolean}} state
 * @returns {object[]} The style of the outlined box around an input.
 */
export function useInputFrameStyle({isFocused, hasError}) {
  const {colors} = useTheme();
  const frameStyle = [styles.frame, {backgroundColor: colors.surface, borderColor: colors.outline}];
  if (!isFocused && !hasError) {
    return frameStyle;
  }
  // The inset shadow thickens the border without moving the text.
  const borderColor = hasError ? colors.error : colors.primary;
  return [frameStyle, {borderColor, boxShadow: `inset 0 0 0 1px ${borderColor}`}];
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
