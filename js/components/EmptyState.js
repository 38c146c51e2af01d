import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {IconTile} from './IconTile';
import {ScrollContent} from './ScrollContent';
import {Text} from './Text';

/**
 * Fills the rest of a screen that has nothing to show, or that failed.
 *
 * @param {object} props Also takes the props of `ScrollView`.
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} [props.icon]
 * @param {import('./tones').Tone} [props.tone]
 * @param {import('react').ReactNode} [props.illustration] Takes the position of the icon.
 * @param {import('react').ReactNode} [props.children] The buttons that say what to do next.
 */
export function EmptyState({title, message, icon, tone, illustration, children, ...scrollViewProps}) {
  return (
    <ScrollContent contentContainerStyle={styles.content} {...scrollViewProps}>
      <View style={styles.topSpacer} />
      {illustration ?? <IconTile icon={icon} tone={tone} size={88} />}
      <Text role="heading" variant="headline" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
      <View style={styles.bottomSpacer} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center'},
  topSpacer: {flexGrow: 1},
  message: {maxWidth: 320},
  actions: {maxWidth: '100%', gap: SPACING.xs, marginTop: SPACING.sm},
  bottomSpacer: {flexGrow: 3},
});
