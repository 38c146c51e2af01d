import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Avatar} from '../../components/Avatar';
import {useIsLargeText} from '../../components/Screen';
import {Touchable} from '../../components/Touchable';
import {RADII, SPACING, useTheme} from '../../theme';
import {useIsAvatarVisible} from '../useIsAvatarVisible';
import {ArchivedBadge} from './ArchivedBadge';

const SIDE_PADDING = 14;

const RowDivider = memo(() => <Divider bold style={styles.divider} />);

/**
 * A client's row in a card that spans a virtualized list, as a button.
 *
 * @param {object} props Also takes the props of `Pressable`.
 * @param {import('../../Types').Client} props.client
 * @param {import('react').ReactNode} props.title
 * @param {import('react').ReactNode} props.badge Follows `title`.
 * @param {import('react').ReactNode} props.subtitle
 * @param {import('react').ReactNode} props.trailing Moves below `subtitle` with large text.
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 */
export function ClientCardRow({client, title, badge, subtitle, trailing, isFirst, isLast, ...pressableProps}) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const isAvatarVisible = useIsAvatarVisible();
  const colorStyle = {backgroundColor: colors.surface, borderColor: colors.outlineVariant};
  return (
    <Touchable style={[styles.row, isFirst && styles.first, isLast && styles.last, colorStyle]} {...pressableProps}>
      {isAvatarVisible && <Avatar id={client.id} name={client.name} />}
      <View style={styles.text}>
        <View style={styles.title}>{title}</View>
        {badge}
        {client.isArchived && <ArchivedBadge />}
        <View style={styles.subtitle}>{subtitle}</View>
        {isLargeText && trailing}
      </View>
      {!isLargeText && trailing}
      {!isLast && <RowDivider />}
    </Touchable>
  );
}

// FlashList ignores a height change of 1 pt, which would leave a gap or cover a divider. So a row has the same height
// with or without a border, and its two lines of text are as high as its avatar.
const styles = StyleSheet.create({
  row: {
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
  text: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 3},
  title: {flexShrink: 1},
  subtitle: {width: '100%'},
  divider: {position: 'absolute', right: SIDE_PADDING, bottom: 0, left: SIDE_PADDING},
});
