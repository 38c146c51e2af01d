import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, RADII} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/**
 * @param {object} props Also takes the props of `Pressable`.
 * @param {string} props.icon
 * @param {string} props.label The accessibility label.
 * @param {string} [props.color] A color token of the theme.
 * @param {boolean} [props.isDisabled]
 */
export function IconButton({icon, label, color, isDisabled, style, ...pressableProps}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
      {...pressableProps}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
  },
  disabled: {opacity: 0.35},
});
