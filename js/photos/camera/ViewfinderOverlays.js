import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {ReduceMotion, useAnimatedStyle, useSharedValue, withDelay, withTiming} from 'react-native-reanimated';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {strings} from '../../strings';
import {ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING, useTheme} from '../../theme';
import {PHOTO_COLORS} from '../../theme/photoColors';

const ZOOM_PRESETS = [1, 2, 3];
const RING_SIZE = 72;
const RING_VISIBLE_MS = 1500;
const TIMING = {duration: ANIMATION_DURATION_MS};

/** Guides that help to frame the eye the same way at every visit. */
export function ThirdsGrid() {
  return (
    <>
      <View style={[styles.gridBand, styles.middleColumn]} />
      <View style={[styles.gridBand, styles.middleRow]} />
    </>
  );
}

/** Marks each new `point` for a moment. */
export function FocusRing({point}) {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const scale = useSharedValue(1);

  useEffect(() => {
    opacity.value = 1;
    opacity.value = withDelay(RING_VISIBLE_MS, withTiming(0, TIMING), ReduceMotion.Never);
    scale.value = 1.4;
    scale.value = withTiming(1, TIMING);
  }, [opacity, point, scale]);

  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.value, transform: [{scale: scale.value}]}));
  return (
    <Animated.View style={[styles.ring, {left: point.x, top: point.y, borderColor: colors.onBrand}, animatedStyle]} />
  );
}

/** Fades from black when it mounts. */
export function ShutterFlash() {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.value = withTiming(0, TIMING);
  }, [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  return <Animated.View style={[StyleSheet.absoluteFill, {backgroundColor: colors.background}, animatedStyle]} />;
}

/** One-handed zoom. The highest preset at or below `zoom` is selected, and shows the exact value. */
export function ZoomPresets({zoom, maxZoom, onChange}) {
  const {colors} = useTheme();
  const presets = ZOOM_PRESETS.filter(preset => preset <= maxZoom);
  const selectedPreset = presets.findLast(preset => preset <= zoom);

  if (presets.length < 2) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={strings.photos.camera.zoom} style={styles.presets}>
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
  presets: {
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
  gridBand: {position: 'absolute', borderColor: PHOTO_COLORS.gridLine},
  middleColumn: {top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1},
  middleRow: {top: '33.3%', bottom: '33.3%', left: 0, right: 0, borderTopWidth: 1, borderBottomWidth: 1},
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.low,
  },
});
