import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {RADII, SPACING} from '../../theme';
import {PHOTO_COLORS} from '../../theme/photoColors';

/** A short message that floats at the top of a photo. */
export function OverlayLabel({text}) {
  return (
    <View style={styles.label}>
      <Text variant="label" isCentered maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_COLORS.scrim,
    pointerEvents: 'none',
  },
});
