import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useIsLargeText} from '../../components/Screen';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

/**
 * An image beside a title and its caption. With large text, the image is omitted.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.leading
 * @param {import('react').ReactNode} props.children The title.
 * @param {string} props.caption
 * @param {{label: string, onPress: () => void}} [props.action] A text button, which moves under the caption with large text.
 */
export function SummaryRow({leading, children, caption, action, style}) {
  const isLargeText = useIsLargeText();
  const button = action && <Button variant="text" isCompact style={styles.action} {...action} />;
  return (
    <View style={[styles.row, style]}>
      {!isLargeText && leading}
      <View style={styles.text}>
        {children}
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
        {isLargeText && <View style={styles.row}>{button}</View>}
      </View>
      {!isLargeText && button}
    </View>
  );
}

/** A row of a `ListCard` with one text button. `action` is its `label` and `onPress`. */
export function ActionRow({leading, title, caption, action}) {
  return (
    <SummaryRow leading={leading} caption={caption} action={action} style={styles.actionRow}>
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
