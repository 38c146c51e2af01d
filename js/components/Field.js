import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../theme';
import {CaptionIcon} from './IconCaption';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/**
 * Puts a label above a form control and its error below it.
 *
 * @param {{label: string, error?: string, style?: object, children: import('react').ReactNode}} props
 */
export function Field({label, error, style, children}) {
  const {fontScale} = useWindowDimensions();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
      {error ? (
        <View style={styles.error}>
          <CaptionIcon name="alert-circle-outline" color="error" fontScale={fontScale} />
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
