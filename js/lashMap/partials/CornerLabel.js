import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useIsTablet} from '../../components/Screen';
import {Text} from '../../components/Text';
import {FONT_FAMILIES, SPACING, useMapColors} from '../../theme';

/**
 * A caption in a corner of a map drawing. Like the drawing, it does not grow with the system's text size.
 *
 * @type {import('react').FC<{corner: 'topLeft' | 'bottomLeft' | 'bottomRight', text: string, isPrimary?: boolean}>}
 */
export const CornerLabel = memo(({corner, text, isPrimary}) => {
  const {label, secondaryLabel} = useMapColors();
  const isTablet = useIsTablet();
  return (
    <Text
      aria-hidden
      variant={isTablet ? 'chip' : 'badge'}
      allowFontScaling={false}
      style={[styles.label, styles[corner], {color: isPrimary ? label : secondaryLabel}]}>
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  label: {position: 'absolute', fontFamily: FONT_FAMILIES.semiBold},
  topLeft: {top: SPACING.sm, left: SPACING.md},
  bottomLeft: {bottom: 6, left: SPACING.md},
  bottomRight: {bottom: 6, right: SPACING.md},
});
