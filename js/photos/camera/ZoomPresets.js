import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {strings} from '../../strings';
import {MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../../theme';
import {PHOTO_COLORS} from '../../theme/photoColors';

const ZOOM_PRESETS = [1, 2, 3];

/** One-handed zoom. The highest preset at or below `zoom` is selected, and shows the exact value. */
export function ZoomPresets({zoom, maxZoom, onChange}) {
  const {colors} = useTheme();
  const presets = ZOOM_PRESETS.filter(preset => preset <= maxZoom);
  const selectedPreset = presets.findLast(preset => preset <= zoom);

  if (presets.length < 2) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={strings.photos.camera.zoom} style={styles.group}>
      {presets.map(preset => {
        const isSelected = preset === selectedPreset;
        return (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(preset)}
            style={[styles.preset, isSelected && {backgroundColor: colors.primary}]}>
            <Text variant="chip" color={isSelected ? 'onPrimary' : 'onSurface'} maxFontSizeMultiplier={1.2}>
              {strings.photos.camera.formatZoom(isSelected ? zoom : preset)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_COLORS.scrim,
  },
  preset: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
  },
});
