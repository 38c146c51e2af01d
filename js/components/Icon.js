import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {memo} from 'react';
import {useTheme} from '../theme';

/**
 * A decorative icon, hidden from screen readers.
 *
 * @param {object} props
 * @param {string} props.name A Material Design icon name.
 * @param {number} [props.size]
 * @param {string} [props.color] A color token of the theme.
 */
export const Icon = memo(function Icon({name, size = 22, color = 'onSurface'}) {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
});
