import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {strings} from '../../strings';
import {RADII, useTheme} from '../../theme';

/** A square button that opens the camera or the library. */
export function SourceTile({icon, label, isLabelHidden = false, size, onPress}) {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, {width: size, height: size, backgroundColor: colors.primaryContainer}]}>
      <Icon name={icon} size={24} color="onPrimaryContainer" />
      {!isLabelHidden && (
        <Text variant="label" color="onPrimaryContainer" maxFontSizeMultiplier={1.25}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** A placeholder for a photo that is being resized. */
export function ImportingTile({size}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {width: size, height: size, backgroundColor: colors.surfaceVariant}]}>
      <ActivityIndicator aria-label={strings.photos.field.adding} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADII.photo},
});
