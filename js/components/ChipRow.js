import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';

/**
 * One line of chips that scrolls into its parent's 16 pt side padding.
 *
 * @param {{isWrapped?: boolean}} props `isWrapped` wraps onto more lines instead. Also takes the props of `View`.
 */
export function ChipRow({isWrapped, ...viewProps}) {
  if (isWrapped) {
    return <View style={styles.wrapped} {...viewProps} />;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
