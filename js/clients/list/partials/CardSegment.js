import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Touchable} from '../../../components/Touchable';
import {RADII, SPACING, useTheme} from '../../../theme';

const SIDE_PADDING = 14;

const SegmentDivider = memo(() => <Divider bold style={styles.divider} />);

/**
 * One row's part of a card that spans a virtualized list, as a button.
 *
 * @param {{isFirst: boolean, isLast: boolean}} props Also takes the props of `Pressable`.
 */
export function CardSegment({isFirst, isLast, children, ...pressableProps}) {
  const {colors} = useTheme();
  const colorStyle = {backgroundColor: colors.surface, borderColor: colors.outlineVariant};
  return (
    <Touchable style={[styles.segment, isFirst && styles.first, isLast && styles.last, colorStyle]} {...pressableProps}>
      {children}
      {!isLast && <SegmentDivider />}
    </Touchable>
  );
}

// Every row has the same height with or without a border: FlashList ignores a change of 1 pt, which would leave a gap.
const styles = StyleSheet.create({
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SIDE_PADDING,
    paddingVertical: SPACING.md + 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {paddingTop: SPACING.md, borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  last: {
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: {position: 'absolute', right: SIDE_PADDING, bottom: 0, left: SIDE_PADDING},
});
