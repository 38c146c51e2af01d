import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';

/**
 * One line of chips that scrolls into its parent's 16 pt side padding.
 *
 * @param {object} props Also takes the props of `View`.
 * @param {boolean} [props.isWrapped] Wraps onto more lines instead.
 * @param {boolean} [props.isCentered] Centers a line that needs no scrolling.
 */
export function ChipRow({isWrapped, isCentered, ...viewProps}) {
  if (isWrapped) {
    return <View style={styles.wrapped} {...viewProps} />;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  centered: {flexGrow: 1, justifyContent: 'center'},
});
