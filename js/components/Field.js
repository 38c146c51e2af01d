import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {RADII, SPACING, TEXT_VARIANTS, useTheme} from '../theme';
import {CaptionIcon} from './IconCaption';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const BORDER_WIDTH = 1;

/**
 * Puts a label above a form control and its error below it.
 *
 * @param {{label: string, error?: string, style?: import('../Types').Style, children: import('react').ReactNode}} props
 */
export function Field({label, error, style, children}) {
  const {fontScale} = useWindowDimensions();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
      {error ? (
        <View style={styles.error}>
          <CaptionIcon name="alert-circle-outline" color="error" fontScale={fontScale} />
          <Text role="alert" variant="caption" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/**
 * @param {{isFocused: boolean, hasError: boolean}} state
 * @returns {import('../Types').Style} The outlined box around an input. It is one line high at the user's text size.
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
  field: {gap: 6},
  error: {flexDirection: 'row', gap: SPACING.xs},
  errorText: {flex: 1},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.input,
  },
});
