import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, useTheme} from '../../theme';

/**
 * A decorative bar with `limitCount` segments, of which the first `usedCount` are filled.
 *
 * @param {{usedCount: number, limitCount: number, style?: import('../../Types').Style}} props
 */
export function UsageMeter({usedCount, limitCount, style}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.meter, style]}>
      {Array.from({length: limitCount}, (_, segmentIndex) => (
        <View
          key={segmentIndex}
          style={[styles.segment, {backgroundColor: segmentIndex < usedCount ? colors.primary : colors.outlineVariant}]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flexDirection: 'row', gap: SPACING.xs},
  segment: {flex: 1, height: 6, borderRadius: RADII.pill},
});
