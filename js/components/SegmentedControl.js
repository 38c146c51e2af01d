import {Pressable, StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING, useTheme} from '../theme';
import {useIsLargeText} from './Screen';
import {Text} from './Text';

const TRACK_PADDING = 3;
// Three labels still fit on one line of a phone.
const MAX_UNWRAPPED_FONT_SCALE = 1.5;

/**
 * @template Value
 * @param {object} props
 * @param {string} props.label The accessibility label of the group.
 * @param {{value: Value, label: string}[]} props.options
 * @param {Value | null} props.value
 * @param {(value: Value) => void} props.onChange
 * @param {boolean} [props.canWrap] With large text, the options wrap onto more lines instead of shrinking their labels.
 * @param {boolean} [props.isCompact] Gives a longer label more of the width, instead of an equal share.
 */
export function SegmentedControl({label, options, value, onChange, canWrap = false, isCompact = false, style}) {
  const {colors} = useTheme();
  const isWrapped = useIsLargeText() && canWrap;
  const unwrappedStyle = isCompact ? styles.compactOption : styles.option;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isWrapped && styles.wrappedTrack, {backgroundColor: colors.surfaceVariant}, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({pressed}) => [
              styles.touchTarget,
              isWrapped ? styles.wrappedOption : unwrappedStyle,
              pressed && styles.pressed,
            ]}>
            <View
              style={[styles.segment, isSelected && {backgroundColor: colors.surfaceSelected, boxShadow: SHADOWS.low}]}>
              <Text
                variant="chip"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                isCentered
                numberOfLines={1}
                maxFontSizeMultiplier={canWrap ? undefined : MAX_UNWRAPPED_FONT_SCALE}
                adjustsFontSizeToFit>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: RADII.input + TRACK_PADDING},
  wrappedTrack: {flexWrap: 'wrap'},
  touchTarget: {minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING},
  option: {flex: 1},
  compactOption: {flexGrow: 1, flexShrink: 1},
  wrappedOption: {flexGrow: 1, minWidth: '48%'},
  pressed: {opacity: 0.6},
  segment: {flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.input},
});
