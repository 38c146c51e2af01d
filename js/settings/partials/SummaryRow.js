import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

/**
 * An image beside a title and its caption.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.leading
 * @param {import('react').ReactNode} props.children The title.
 * @param {string} props.caption
 * @param {import('react').ReactNode} [props.trailing]
 */
export function SummaryRow({leading, children, caption, trailing, style}) {
  return (
    <View style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        {children}
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

/** A row of a `ListCard` with one text button. `action` is its `label` and `onPress`. */
export function ActionRow({leading, title, caption, action}) {
  return (
    <SummaryRow
      leading={leading}
      caption={caption}
      trailing={<Button variant="text" isCompact style={styles.action} {...action} />}
      style={styles.actionRow}>
      <Text variant="bodyStrong">{title}</Text>
    </SummaryRow>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
  actionRow: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  action: {marginHorizontal: -SPACING.md},
});
