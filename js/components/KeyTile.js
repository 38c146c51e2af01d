import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {FONT_FAMILIES, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {TONES} from './tones';

/** The gap between tiles is inside their touch targets, so that seven of 44 pt fit the narrowest phone. */
export const TILE_INSET = 2.5;

const PLAIN_COLORS = {background: 'surfaceVariant', foreground: 'onSurface'};
const SELECTED_COLORS = {background: 'primary', foreground: 'onPrimary'};

/**
 * A large key that shares the width of a `KeyRow`. It is a radio button when `isSelected` is given.
 *
 * @param {object} props Also takes the props of `Pressable`.
 * @param {string} [props.label]
 * @param {string} [props.icon] Takes the position of the label. It needs an `aria-label`.
 * @param {boolean} [props.isSelected]
 * @param {boolean} [props.isTonal]
 * @param {boolean} [props.isDisabled]
 * @param {unknown} [props.value] Passed to `onPress`, so that many keys can share one callback.
 * @param {(value: unknown) => void} props.onPress
 */
export const KeyTile = memo(function KeyTile({
  label,
  icon,
  isSelected,
  isTonal,
  isDisabled,
  value,
  onPress,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const restingColors = isTonal ? TONES.primary : PLAIN_COLORS;
  const {background, foreground} = isSelected ? SELECTED_COLORS : restingColors;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(value)}
      style={({pressed}) => [styles.touchTarget, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}>
      <View style={[styles.tile, {backgroundColor: colors[background]}]}>
        {icon ? (
          <Icon name={icon} color={foreground} />
        ) : (
          <Text
            variant="rowTitle"
            color={foreground}
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
});

/** @param {{label?: string}} props With `label`, the row is a radio group. Also takes the props of `View`. */
export function KeyRow({label, style, ...viewProps}) {
  return <View role={label ? 'radiogroup' : undefined} aria-label={label} style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginHorizontal: -TILE_INSET},
  touchTarget: {flex: 1, minHeight: MIN_TOUCH_SIZE + 2, padding: TILE_INSET},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
  tile: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input},
  label: {fontFamily: FONT_FAMILIES.bold},
});
