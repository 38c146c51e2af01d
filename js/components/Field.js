import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/**
 * Puts a label above a form control and its error below it.
 *
 * @param {{label: string, error?: string, style?: object, children: import('react').ReactNode}} props
 */
export function Field({label, error, style, children}) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle-outline" size={17} color="error" />
          <Text role="alert" variant="caption" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  error: {flexDirection: 'row', gap: SPACING.xs},
  errorText: {flex: 1},
});
