import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {strings} from '../strings';
import {SPACING, useTheme} from '../theme';
import {Text} from './Text';

/**
 * Fills the rest of a screen with a spinner.
 *
 * @param {{title?: string, message?: string}} props
 */
export function LoadingState({title, message}) {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={title ?? strings.common.loading} size="large" color={colors.primary} />
      {title && (
        <Text variant="headline" isCentered>
          {title}
        </Text>
      )}
      {message && (
        <Text color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl},
});
