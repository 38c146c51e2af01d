import {StyleSheet, View} from 'react-native';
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

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});
