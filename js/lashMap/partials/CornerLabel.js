import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {FONT_FAMILIES, SPACING} from '../../theme';
import {LASH_MAP_COLORS} from '../../theme/lashMapColors';

/**
 * A caption in a corner of a map drawing. Like the drawing, it does not grow with the system's text size.
 *
 * @param {{corner: 'topLeft' | 'bottomLeft' | 'bottomRight', text: string, isPrimary?: boolean}} props
 */
export function CornerLabel({corner, text, isPrimary}) {
  return (
    <Text
      aria-hidden
      variant="badge"
      allowFontScaling={false}
      style={[styles.label, styles[corner], isPrimary && styles.primary]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {position: 'absolute', fontFamily: FONT_FAMILIES.semiBold, color: LASH_MAP_COLORS.secondaryLabel},
  primary: {color: LASH_MAP_COLORS.label},
  topLeft: {top: SPACING.sm, left: SPACING.md},
  bottomLeft: {bottom: 6, left: SPACING.md},
  bottomRight: {bottom: 6, right: SPACING.md},
});
