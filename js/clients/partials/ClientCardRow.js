import {memo} from 'react';
import {StyleSheet, Text as NestedText, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {useIsLargeText, useIsSmallPhone} from '../../components/Screen';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {strings} from '../../strings';
import {RADII, SPACING, useTheme} from '../../theme';

/** @typedef {import('../search/highlightMatches').TextSegment} TextSegment */

const SIDE_PADDING = 14;

const RowDivider = memo(() => <Divider bold style={styles.divider} />);

/** Whether a client's row has room for an avatar beside its text. */
export function useIsAvatarVisible() {
  const isLargeText = useIsLargeText();
  const isSmallPhone = useIsSmallPhone();
  return !isLargeText && !isSmallPhone;
}

export function ArchivedBadge() {
  return <Badge label={strings.clients.archive.badge} tone="neutral" icon="archive-outline" />;
}

/** @param {{segments: TextSegment[]}} props Also takes the props of `Text`. */
function HighlightedText({segments, ...textProps}) {
  const {colors} = useTheme();
  const matchStyle = {color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer};
  return (
    <Text {...textProps}>
      {segments.map(({text, isMatch}, segmentIndex) =>
        isMatch ? (
          <NestedText key={segmentIndex} style={matchStyle}>
            {text}
          </NestedText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/**
 * A client's row in a card that spans a virtualized list, as a button.
 *
 * @param {object} props Also takes the props of `Pressable`.
 * @param {import('../../Types').Client} props.client
 * @param {TextSegment[]} [props.nameSegments] The name without highlights by default.
 * @param {string | false} props.warningLabel The text of a red badge after the name.
 * @param {TextSegment[]} props.subtitleSegments
 * @param {number} props.subtitleLineCount
 * @param {import('react').ReactNode} props.trailing Moves below the subtitle with large text.
 * @param {(string | false | undefined)[]} props.trailingLabels What a screen reader says for `trailing`.
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 */
export function ClientCardRow({
  client,
  nameSegments = [{text: client.name, isMatch: false}],
  warningLabel,
  subtitleSegments,
  subtitleLineCount,
  trailing,
  trailingLabels,
  isFirst,
  isLast,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const isAvatarVisible = useIsAvatarVisible();
  const colorStyle = {backgroundColor: colors.surface, borderColor: colors.outlineVariant};
  const labelParts = [
    client.name,
    warningLabel,
    client.isArchived && strings.clients.archive.badge,
    subtitleSegments.map(segment => segment.text).join(''),
    ...trailingLabels,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.row, isFirst && styles.first, isLast && styles.last, colorStyle]}
      {...pressableProps}>
      {isAvatarVisible && <Avatar id={client.id} name={client.name} />}
      <View style={styles.text}>
        <View style={styles.title}>
          <HighlightedText segments={nameSegments} variant="rowTitle" numberOfLines={2} />
        </View>
        {warningLabel && <Badge label={warningLabel} tone="allergy" icon="alert" />}
        {client.isArchived && <ArchivedBadge />}
        <View style={styles.subtitle}>
          <HighlightedText segments={subtitleSegments} color="onSurfaceVariant" numberOfLines={subtitleLineCount} />
        </View>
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
