import {StyleSheet, useWindowDimensions} from 'react-native';
import {RADII, SPACING, TEXT_VARIANTS, useTheme} from '../theme';

const BORDER_WIDTH = 1;

/**
 * @param {{isFocused: boolean, hasError: boolean}} state
 * @returns {object[]} The style of the outlined box around an input. It is one line high at the user's text size.
 */
export function useInputFrameStyle({isFocused, hasError}) {
  const {colors} = useTheme();
  const lineHeight = TEXT_VARIANTS.input.lineHeight * Math.max(useWindowDimensions().fontScale, 1);
  const minHeight = lineHeight + 2 * (SPACING.md + BORDER_WIDTH);
  const frameStyle = [styles.frame, {minHeight, backgroundColor: colors.surface, borderColor: colors.outline}];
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
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.input,
  },
});
